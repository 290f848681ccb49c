"""Response bodies. Fields are listed explicitly, so an author's id cannot reach a response."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.authtoken.models import Token

from community.errors import ErrorCode
from community.models import Identity, Post, PostTag, ReactionKind
from community.pagination import Page
from community.selectors import ViewerState

REACTION_VERSION_HELP = "Increases with every change to reactionCounts; ignore a lower value."


class IdentitySerializer(serializers.Serializer[Token]):
    anonId = serializers.UUIDField(source="user.id")
    handle = serializers.CharField(source="user.handle")
    token = serializers.CharField(source="key")


class ReactionCountsSerializer(serializers.Serializer[dict[str, int]]):
    heart = serializers.IntegerField()
    clap = serializers.IntegerField()
    strong = serializers.IntegerField()


@extend_schema_field(serializers.ListField(child=serializers.ChoiceField(ReactionKind.choices)))
class MyReactionsField(serializers.Field[Post, Any, list[str], Any]):
    def to_representation(self, post: Post) -> list[str]:
        viewer: ViewerState = self.context["viewer"]
        return viewer.reaction_kinds_by_post.get(post.id, [])


@extend_schema_field(bool)
class IsMineField(serializers.Field[Post, Any, bool, Any]):
    def to_representation(self, post: Post) -> bool:
        viewer: ViewerState = self.context["viewer"]
        return viewer.identity_id is not None and post.author_id == viewer.identity_id


class PublicPostSerializer(serializers.Serializer[Post]):
    """The fields of a post that are the same for every viewer."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    isAuthorDeleted = serializers.BooleanField(source="is_author_deleted")
    body = serializers.CharField()
    tag = serializers.ChoiceField(PostTag.choices, allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at")
    replyTo = serializers.UUIDField(source="reply_to_id", allow_null=True)
    replyCount = serializers.IntegerField(source="reply_count", help_text="Visible replies.")
    reactionCounts = ReactionCountsSerializer(source="reaction_counts")
    reactionVersion = serializers.IntegerField(
        source="reaction_version", help_text=REACTION_VERSION_HELP
    )


class PostSerializer(PublicPostSerializer):
    """A post or reply, with the viewer's relation to it."""

    isMine = IsMineField(source="*")
    myReactions = MyReactionsField(source="*")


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
    myReactions = MyReactionsField(source="*")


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
