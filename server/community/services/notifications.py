"""Moderator mail. It links to the admin and never quotes a post."""

from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.urls import reverse
from django.utils import timezone

from community.models import Post, PostStatus


def send_hidden_post_notice(post_id: UUID | None = None) -> None:
    """Mail the first notice for `post_id`, or for every hidden post that has had none."""
    posts = Post.objects.filter(moderator_notified_at=None)
    mail_moderator(posts.filter(id=post_id) if post_id else posts, "Reported posts need review")


def send_review_reminder() -> None:
    cutoff = timezone.now() - settings.MODERATION_REMINDER_INTERVAL
    posts = Post.objects.filter(moderator_notified_at__lt=cutoff)
    mail_moderator(posts, "Reminder: reported posts still need review")


@transaction.atomic
def mail_moderator(posts: QuerySet[Post], subject: str) -> None:
    # The lock keeps a concurrent task from mailing the same posts. If sending fails, the
    # transaction rolls back and the next sweep selects them again.
    hidden_posts = posts.filter(status=PostStatus.HIDDEN)
    locked_posts = hidden_posts.select_for_update(no_key=True, skip_locked=True)
    post_ids = list(locked_posts.values_list("id", flat=True))
    if not post_ids:
        return
    Post.objects.filter(id__in=post_ids).update(moderator_notified_at=timezone.now())

    queue_url = settings.PUBLIC_URL + reverse("admin:community_post_changelist")
    lines = [
        "These posts are hidden until you restore or remove them:",
        "",
        *(f"{queue_url}?id={post_id}" for post_id in post_ids),
        "",
        f"The whole queue: {queue_url}",
    ]
    send_mail(f"[Evenkeel] {subject}", "\n".join(lines), None, [settings.MODERATOR_EMAIL])
