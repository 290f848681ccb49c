from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from community.errors import CommunityError, ErrorCode
from community.models import Identity, Post, PostStatus, Reaction


@dataclass(frozen=True)
class ViewerState:
    """The parts of a response that depend on who asks."""

    identity_id: UUID | None
    reaction_kinds_by_post: dict[UUID, list[str]]

    def is_author(self, post: Post) -> bool:
        return self.identity_id is not None and post.author_id == self.identity_id

    def get_reaction_kinds(self, post: Post) -> list[str]:
        return self.reaction_kinds_by_post.get(post.id, [])


def get_visible_posts() -> QuerySet[Post]:
    return Post.objects.filter(status=PostStatus.VISIBLE)


def get_feed_posts() -> QuerySet[Post]:
    return Post.objects.filter(status=PostStatus.VISIBLE, reply_to=None)


def get_post(posts: QuerySet[Post], post_id: UUID) -> Post:
    try:
        return posts.get(id=post_id)
    except Post.DoesNotExist:
        raise CommunityError(ErrorCode.POST_NOT_FOUND) from None


def get_viewer_state(viewer: Identity | None, posts: list[Post]) -> ViewerState:
    if viewer is None:
        return ViewerState(None, {})
    kinds_by_post: dict[UUID, list[str]] = {}
    reactions = Reaction.objects.filter(identity=viewer, post__in=[post.id for post in posts])
    for post_id, kind in sorted(reactions.values_list("post_id", "kind")):
        kinds_by_post.setdefault(post_id, []).append(kind)
    return ViewerState(viewer.id, kinds_by_post)


def get_muted_identities(identity: Identity) -> QuerySet[Identity]:
    muted_ids = identity.mutes.values("muted_identity")
    return Identity.objects.filter(id__in=muted_ids, is_active=True).order_by("handle")
