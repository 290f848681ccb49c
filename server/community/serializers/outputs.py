"""Response bodies. Fields are listed explicitly, so an author's id cannot reach a response."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.authtoken.models import Token

from community.errors import ErrorCode
from community.models import Identity, Post, PostTag, ReactionKind
from community.pagination import Page

REACTION_VERSION_HELP = "Increases with every change to reactionCounts; ignore a lower value."


class IdentitySerializer(serializers.Serializer[Token]):
    anonId = serializers.UUIDField(source="user.id")
    handle = serializers.CharField(source="user.handle")
    token = serializers.CharField(source="key")


class ReactionCountsSerializer(serializers.Serializer[dict[str, int]]):
    heart = serializers.IntegerField()
    clap = serializers.IntegerField()
    strong = serializers.IntegerField()


class PublicPostSerializer(serializers.Serializer[Post]):
    """The fields of a post that are the same for every viewer."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    isAuthorDeleted = serializers.BooleanField()
    body = serializers.CharField()
    tag = serializers.ChoiceField(PostTag.choices, allow_null=True)
    createdAt = serializers.DateTimeField()
    replyTo = serializers.UUIDField(allow_null=True)
    replyCount = serializers.IntegerField(help_text="Visible replies.")
    reactionCounts = ReactionCountsSerializer()
    reactionVersion = serializers.IntegerField(help_text=REACTION_VERSION_HELP)

    # DRF's field-by-field conversion took a quarter of a feed request's profile. The fields
    # above define the schema, and test_openapi.py checks this dictionary against it.
    def to_representation(self, post: Post) -> dict[str, Any]:
        return {
            "id": str(post.id),
            "handle": post.handle,
            "isAuthorDeleted": post.author_id is None,
            "body": post.body,
            "tag": post.tag,
            "createdAt": post.created_at.isoformat(timespec="microseconds").replace("+00:00", "Z"),
            "replyTo": str(post.reply_to_id) if post.reply_to_id else None,
            "replyCount": post.reply_count,
            "reactionCounts": post.reaction_counts,
            "reactionVersion": post.reaction_version,
        }


class PostSerializer(PublicPostSerializer):
    """A post or reply, with the viewer's relation to it."""

    isMine = serializers.BooleanField()
    myReactions = serializers.ListField(child=serializers.ChoiceField(ReactionKind.choices))

    def to_representation(self, post: Post) -> dict[str, Any]:
        viewer: Identity | None = self.context["viewer"]
        return super().to_representation(post) | {
            "isMine": viewer is not None and post.author_id == viewer.id,
            "myReactions": sorted(post.viewer_reaction_kinds),
        }


class PostPageSerializer(serializers.Serializer[Page]):
    results = PostSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Opaque cursor; null on the last page.")


class PublicReactionStateSerializer(serializers.Serializer[Post]):
    postId = serializers.UUIDField(source="id")
    reactionCounts = ReactionCountsSerializer(source="reaction_counts")
    reactionVersion = serializers.IntegerField(
        source="reaction_version", help_text=REACTION_VERSION_HELP
    )


class ReactionStateSerializer(PublicReactionStateSerializer):
    myReactions = serializers.SerializerMethodField("get_my_reactions")

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(ReactionKind.choices)))
    def get_my_reactions(self, post: Post) -> list[str]:
        return sorted(post.viewer_reaction_kinds)


class MuteSerializer(serializers.Serializer[Identity]):
    handle = serializers.CharField()


class MuteListSerializer(serializers.Serializer[dict[str, Any]]):
    results = MuteSerializer(many=True)


class HealthSerializer(serializers.Serializer[dict[str, str]]):
    status = serializers.CharField(help_text='Always "ok".')


class ApiErrorSerializer(serializers.Serializer[None]):
    """The body of every 4xx and 5xx response."""

    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="For developers. Match on code.")
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="With invalid_request: validation codes by field name.",
    )
    retryAfterSeconds = serializers.IntegerField(
        required=False, help_text="With every 429: seconds until the request is allowed again."
    )
