from uuid import UUID

from django.db import transaction

from community import tasks
from community.errors import CommunityError, ErrorCode
from community.models import Identity, Post, PostStatus
from community.services.locks import lock_post, lock_unbanned_identity
from community.services.posts import save_with_status
from community.throttling import ReportRateThrottle

REPORT_COUNT_TO_HIDE = 3


@transaction.atomic
def report_post(reporter: Identity, post_id: UUID) -> None:
    lock_unbanned_identity(reporter)
    # A hidden post accepts reports, so a retry of the report that hid it succeeds.
    reportable_posts = Post.objects.filter(status__in=[PostStatus.VISIBLE, PostStatus.HIDDEN])
    post = lock_post(reportable_posts, post_id)
    if post.author_id == reporter.id:
        raise CommunityError(ErrorCode.OWN_POST)
    if post.reports.filter(reporter=reporter).exists():
        return

    ReportRateThrottle().enforce_limit(reporter.reports.all())
    post.reports.create(reporter=reporter)

    can_hide = post.status == PostStatus.VISIBLE and not post.is_approved
    if can_hide and post.reports.count() >= REPORT_COUNT_TO_HIDE:
        save_with_status(post, PostStatus.HIDDEN)
        transaction.on_commit(lambda: tasks.notify_moderator.delay(str(post_id)), robust=True)


@transaction.atomic
def review_post(post_id: UUID, *, is_approved: bool) -> bool:
    """Restore or remove a post, or return False if its author deleted it.

    Reports never hide an approved post again.
    """
    post = lock_post(Post.objects.all(), post_id)
    if post.status == PostStatus.DELETED:
        return False
    post.is_approved = is_approved
    save_with_status(post, PostStatus.VISIBLE if is_approved else PostStatus.REMOVED)
    return True


def ban_identity(identity_id: UUID) -> None:
    """Stop an identity from posting, reacting and reporting, and remove all of its posts."""
    Identity.objects.filter(id=identity_id).update(is_banned=True)
    for post_id in Post.objects.filter(author_id=identity_id).values_list("id", flat=True):
        review_post(post_id, is_approved=False)
