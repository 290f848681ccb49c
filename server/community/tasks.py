from uuid import UUID

from celery import shared_task

from community.models import Identity
from community.services import cleanup, notifications


# SMTP and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=3)
def notify_moderator(post_id: str) -> None:
    notifications.send_hidden_post_notice(UUID(post_id))


@shared_task
def sweep_moderation_queue() -> None:
    notifications.send_hidden_post_notice()
    notifications.send_review_reminder()


@shared_task
def purge_identity(identity_id: str) -> None:
    cleanup.purge_identity(UUID(identity_id))


@shared_task
def purge_deleted_identities() -> None:
    for identity_id in Identity.objects.filter(is_active=False).values_list("id", flat=True):
        cleanup.purge_identity(identity_id)
