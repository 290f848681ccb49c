from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from rest_framework.authtoken.models import Token

from community import tasks
from community.handles import generate_handle
from community.models import DELETED_HANDLE, Identity
from community.services.locks import lock_identity

# One entry per attempt: the number grows when short handles collide.
HANDLE_DIGIT_COUNTS = (2, 2, 3, 4, 6, 9)


@transaction.atomic
def create_identity() -> Token:
    for digit_count in HANDLE_DIGIT_COUNTS:
        try:
            with transaction.atomic():
                identity = Identity.objects.create(
                    handle=generate_handle(digit_count), password=make_password(None)
                )
        except IntegrityError:
            continue
        return Token.objects.create(user=identity)
    raise RuntimeError(f"No unique handle after {len(HANDLE_DIGIT_COUNTS)} attempts.")


@transaction.atomic
def delete_identity(identity: Identity) -> None:
    """Revoke the token and detach the posts now; a task removes the remaining rows."""
    identity = lock_identity(identity)
    identity.is_active = False
    identity.save(update_fields=["is_active"])
    Token.objects.filter(user=identity).delete()

    locked_posts = identity.posts.select_for_update(no_key=True).order_by("-created_at")
    post_ids = list(locked_posts.values_list("id", flat=True))
    identity.posts.filter(id__in=post_ids).update(author=None, handle=DELETED_HANDLE)

    transaction.on_commit(lambda: tasks.purge_identity.delay(str(identity.id)), robust=True)
