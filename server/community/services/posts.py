from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction

from community.content_filter import check_content
from community.errors import CommunityError, ErrorCode
from community.events import publish_event
from community.models import Identity, Post, PostStatus
from community.selectors import annotate_viewer_reactions, get_feed_posts
from community.serializers.events import PostCreatedEventSerializer, PostHiddenEventSerializer
from community.services.locks import lock_identity, lock_post, lock_unbanned_identity
from community.throttling import PostRateThrottle


@dataclass(frozen=True)
class NewPost:
    body: str
    tag: str | None = None
    reply_to_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


@transaction.atomic
def create_post(author: Identity, new_post: NewPost) -> tuple[Post, bool]:
    """Return the post, and False when an earlier attempt with the same id already stored it."""
    lock_unbanned_identity(author)
    identical_posts = author.posts.filter(**vars(new_post))
    if stored_post := annotate_viewer_reactions(identical_posts, author).first():
        return stored_post, False

    check_content(new_post.body)
    PostRateThrottle().enforce_limit(author.posts.all())

    post = Post(author=author, handle=author.handle, **vars(new_post))
    if new_post.reply_to_id:
        post.reply_to = lock_post(get_feed_posts(), new_post.reply_to_id)
        change_reply_count(post.reply_to, +1)
    try:
        post.save(force_insert=True)
    except IntegrityError:
        raise CommunityError(ErrorCode.POST_ID_CONFLICT) from None
    publish_event(PostCreatedEventSerializer(post))
    return post, True


@transaction.atomic
def delete_post(author: Identity, post_id: UUID) -> None:
    lock_identity(author)
    post = lock_post(Post.objects.all(), post_id)
    if post.author_id != author.id:
        raise CommunityError(ErrorCode.NOT_POST_AUTHOR)
    post.body = ""
    post.tag = None
    save_with_status(post, PostStatus.DELETED)


def save_with_status(locked_post: Post, status: PostStatus) -> None:
    """Save the post, keep its parent's reply count in step, and announce a disappearance."""
    was_visible = locked_post.status == PostStatus.VISIBLE
    is_visible = status == PostStatus.VISIBLE
    locked_post.status = status
    locked_post.save()
    if was_visible == is_visible:
        return
    if locked_post.reply_to_id:
        locked_post.reply_to = lock_post(Post.objects.all(), locked_post.reply_to_id)
        change_reply_count(locked_post.reply_to, +1 if is_visible else -1)
    if was_visible:
        publish_event(PostHiddenEventSerializer(locked_post))


def change_reply_count(locked_parent: Post, delta: int) -> None:
    locked_parent.reply_count += delta
    locked_parent.save(update_fields=["reply_count"])
