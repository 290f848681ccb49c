import uuid
from collections.abc import Sequence

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.utils import timezone

MAX_BODY_LENGTH = 500
MAX_HANDLE_LENGTH = 40
DELETED_HANDLE = "deleted user"


class IdentityManager(BaseUserManager["Identity"]):
    def create_superuser(self, handle: str, password: str) -> "Identity":
        moderator = Identity(handle=handle, is_staff=True)
        moderator.set_password(password)
        moderator.save()
        return moderator


class Identity(AbstractBaseUser):
    """An anonymous member (a token, no password) or a moderator (`is_staff`, a password)."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH, unique=True)
    # False from the deletion request until the purge task removes the row.
    is_active = models.BooleanField(default=True)
    is_banned = models.BooleanField("banned", default=False)
    is_staff = models.BooleanField("moderator", default=False)

    objects = IdentityManager()

    USERNAME_FIELD = "handle"

    class Meta:
        verbose_name_plural = "identities"
        indexes = [models.Index(name="identity_purge", fields=["id"], condition=Q(is_active=False))]

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class PostTag(models.TextChoices):
    WIN = "win"
    STRUGGLE = "struggle"
    QUESTION = "question"


class PostStatus(models.TextChoices):
    VISIBLE = "visible"
    HIDDEN = "hidden", "Hidden, awaiting review"
    REMOVED = "removed", "Removed by a moderator"
    # The row stays, without its body, so that it still counts toward the rate limit.
    DELETED = "deleted", "Deleted by its author"


class ReactionKind(models.TextChoices):
    HEART = "heart"
    CLAP = "clap"
    STRONG = "strong"


class Post(models.Model):
    """A feed post, or a reply when `reply_to` is set."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    author = models.ForeignKey(
        Identity, null=True, on_delete=models.PROTECT, related_name="posts", db_index=False
    )
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH)
    body = models.CharField(max_length=MAX_BODY_LENGTH)
    tag = models.CharField(max_length=10, choices=PostTag, null=True)  # noqa: DJ001
    reply_to = models.ForeignKey(
        "self", null=True, on_delete=models.PROTECT, related_name="replies", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now)

    # Counters change under the row lock, so reading a page aggregates nothing.
    heart_count = models.PositiveIntegerField(default=0)
    clap_count = models.PositiveIntegerField(default=0)
    strong_count = models.PositiveIntegerField(default=0)
    reaction_version = models.PositiveBigIntegerField(default=0)
    reply_count = models.PositiveIntegerField(default=0)

    status = models.CharField(max_length=10, choices=PostStatus, default=PostStatus.VISIBLE)
    is_approved = models.BooleanField("approved by a moderator", default=False)
    moderator_notified_at = models.DateTimeField(null=True)

    # Not a column: `annotate_viewer_reactions` sets it when the request has a token.
    viewer_reaction_kinds: Sequence[str] = ()

    class Meta:
        indexes = [
            models.Index(
                name="post_feed",
                fields=["-created_at", "-id"],
                condition=Q(status="visible", reply_to=None),
            ),
            models.Index(
                name="post_thread",
                fields=["reply_to", "created_at", "id"],
                condition=Q(reply_to__isnull=False),
            ),
            models.Index(name="post_author_history", fields=["author", "-created_at"]),
            models.Index(
                name="post_moderation_queue", fields=["created_at"], condition=Q(status="hidden")
            ),
        ]
        constraints = [
            models.CheckConstraint(name="post_tag", condition=Q(tag__in=PostTag.values)),
            models.CheckConstraint(name="post_status", condition=Q(status__in=PostStatus.values)),
            models.CheckConstraint(
                name="post_deleted_has_no_body", condition=~Q(status="deleted") | Q(body="")
            ),
        ]

    def __str__(self) -> str:
        return f"Post {self.id}"

    @property
    def reaction_counts(self) -> dict[str, int]:
        return {"heart": self.heart_count, "clap": self.clap_count, "strong": self.strong_count}


class Reaction(models.Model):
    identity = models.ForeignKey(
        Identity, on_delete=models.PROTECT, related_name="reactions", db_index=False
    )
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="reactions")
    kind = models.CharField(max_length=10, choices=ReactionKind)

    class Meta:
        constraints = [
            # Its index also serves the lookup of a viewer's reactions to a post.
            models.UniqueConstraint(name="reaction_unique", fields=["identity", "post", "kind"]),
            models.CheckConstraint(name="reaction_kind", condition=Q(kind__in=ReactionKind.values)),
        ]

    def __str__(self) -> str:
        return f"{self.kind} on post {self.post_id}"


class Report(models.Model):
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="reports", db_index=False)
    # A report outlives its reporter.
    reporter = models.ForeignKey(
        Identity, null=True, on_delete=models.SET_NULL, related_name="reports"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="report_unique", fields=["post", "reporter"])]

    def __str__(self) -> str:
        return f"Report of post {self.post_id}"


class Mute(models.Model):
    identity = models.ForeignKey(
        Identity, on_delete=models.CASCADE, related_name="mutes", db_index=False
    )
    muted_identity = models.ForeignKey(Identity, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="mute_unique", fields=["identity", "muted_identity"])
        ]

    def __str__(self) -> str:
        return f"Mute {self.pk}"
