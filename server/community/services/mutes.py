from uuid import UUID

from django.db import transaction

from community.errors import CommunityError, ErrorCode
from community.models import Identity, Post
from community.services.locks import lock_identity, lock_post


@transaction.atomic
def mute_author(identity: Identity, post_id: UUID) -> Identity:
    lock_identity(identity)
    # The post's lock delays a concurrent deletion of its author until the mute is stored.
    author = lock_post(Post.objects.all(), post_id).author
    if author is None:
        raise CommunityError(ErrorCode.AUTHOR_DELETED)
    if author == identity:
        raise CommunityError(ErrorCode.OWN_POST)
    identity.mutes.get_or_create(muted_identity=author)
    return author


def unmute_handle(identity: Identity, handle: str) -> None:
    identity.mutes.filter(muted_identity__handle=handle).delete()
