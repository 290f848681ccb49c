"""Row locks. To avoid deadlocks, a transaction locks the identity, then posts from newest to
oldest (so a reply before its parent).
"""

from uuid import UUID

from django.db.models import QuerySet

from community.errors import CommunityError, ErrorCode
from community.models import Identity, Post
from community.selectors import get_post


def lock_identity(identity: Identity) -> Identity:
    """Serialize the writes of one identity, and refuse those that follow its deletion."""
    try:
        return Identity.objects.select_for_update(no_key=True).get(id=identity.id, is_active=True)
    except Identity.DoesNotExist:
        raise CommunityError(ErrorCode.NOT_AUTHENTICATED) from None


def lock_unbanned_identity(identity: Identity) -> None:
    if lock_identity(identity).is_banned:
        raise CommunityError(ErrorCode.IDENTITY_BANNED)


def lock_post(posts: QuerySet[Post], post_id: UUID) -> Post:
    return get_post(posts.select_for_update(no_key=True), post_id)
