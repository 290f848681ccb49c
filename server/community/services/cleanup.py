from uuid import UUID

from django.db import transaction

from community.models import Identity, Post, Reaction
from community.services.locks import lock_post
from community.services.reactions import remove_reaction


def purge_identity(identity_id: UUID) -> None:
    """Remove a deleted identity with its reactions and mutes. Idempotent."""
    deleted_identity = Identity.objects.filter(id=identity_id, is_active=False)
    reactions = Reaction.objects.filter(identity__in=deleted_identity)
    for post_id, kind in reactions.values_list("post_id", "kind"):
        # One transaction per reaction holds each post's lock briefly.
        with transaction.atomic():
            remove_reaction(lock_post(Post.objects.all(), post_id), identity_id, kind)
    deleted_identity.delete()
