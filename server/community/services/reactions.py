from uuid import UUID

from django.db import transaction

from community.events import publish_event
from community.models import Identity, Post
from community.selectors import get_post_for_viewer, get_visible_posts
from community.serializers.events import ReactionChangedEventSerializer
from community.services.locks import lock_post, lock_unbanned_identity


@transaction.atomic
def set_reaction(identity: Identity, post_id: UUID, kind: str, *, is_present: bool) -> Post:
    lock_unbanned_identity(identity)
    post = lock_post(get_visible_posts(), post_id)
    if is_present:
        add_reaction(post, identity.id, kind)
    else:
        remove_reaction(post, identity.id, kind)
    return get_post_for_viewer(get_visible_posts(), post_id, identity)


def add_reaction(locked_post: Post, identity_id: UUID, kind: str) -> None:
    _, is_created = locked_post.reactions.get_or_create(identity_id=identity_id, kind=kind)
    if is_created:
        change_reaction_count(locked_post, kind, +1)


def remove_reaction(locked_post: Post, identity_id: UUID, kind: str) -> None:
    row_count, _ = locked_post.reactions.filter(identity_id=identity_id, kind=kind).delete()
    if row_count:
        change_reaction_count(locked_post, kind, -1)


def change_reaction_count(locked_post: Post, kind: str, delta: int) -> None:
    field_name = f"{kind}_count"
    setattr(locked_post, field_name, locked_post.reaction_counts[kind] + delta)
    locked_post.reaction_version += 1
    locked_post.save(update_fields=[field_name, "reaction_version"])
    publish_event(ReactionChangedEventSerializer(locked_post))
