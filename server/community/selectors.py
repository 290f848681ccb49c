from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet

from community.errors import CommunityError, ErrorCode
from community.models import Identity, Post, PostStatus, Reaction

# Built once, because resolving a filter's field names is a large part of a request. The functions
# below return copies, so these never hold results.
_VISIBLE_POSTS = Post.objects.filter(status=PostStatus.VISIBLE)
_FEED_POSTS = _VISIBLE_POSTS.filter(reply_to=None)
_REACTION_KINDS = Reaction.objects.filter(post=OuterRef("id")).values("kind")


def get_visible_posts() -> QuerySet[Post]:
    return _VISIBLE_POSTS.all()


def get_feed_posts() -> QuerySet[Post]:
    return _FEED_POSTS.all()


def get_post(posts: QuerySet[Post], post_id: UUID) -> Post:
    try:
        return posts.get(id=post_id)
    except Post.DoesNotExist:
        raise CommunityError(ErrorCode.POST_NOT_FOUND) from None


def annotate_viewer_reactions(posts: QuerySet[Post], viewer: Identity | None) -> QuerySet[Post]:
    """Read `viewer_reaction_kinds` in the same query as the counts, so that the two agree."""
    if viewer is None:
        return posts
    kinds = ArraySubquery(_REACTION_KINDS.filter(identity_id=viewer.id))
    return posts.annotate(viewer_reaction_kinds=kinds)  # type: ignore[no-redef]


def get_post_for_viewer(posts: QuerySet[Post], post_id: UUID, viewer: Identity | None) -> Post:
    return get_post(annotate_viewer_reactions(posts, viewer), post_id)


def get_muted_identities(identity: Identity) -> QuerySet[Identity]:
    muted_ids = identity.mutes.values("muted_identity")
    return Identity.objects.filter(id__in=muted_ids, is_active=True).order_by("handle")
