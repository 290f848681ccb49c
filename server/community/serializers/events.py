"""WebSocket messages. Every client receives the same text, so they hold only public fields."""

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from community.models import Post
from community.serializers.outputs import PublicPostSerializer, PublicReactionStateSerializer


def build_type_field(event_type: str) -> serializers.SerializerMethodField:
    """Return a field whose value, and whose only value in the schema, is `event_type`."""

    @extend_schema_field({"type": "string", "const": event_type})
    class EventTypeField(serializers.SerializerMethodField):
        def to_representation(self, post: Post) -> str:
            return event_type

    return EventTypeField()


class ThreadEventSerializer(serializers.Serializer[Post]):
    parentReplyCount = serializers.IntegerField(
        source="reply_to.reply_count",
        allow_null=True,
        help_text="For a reply, the new replyCount of its parent; otherwise null.",
    )


class PostCreatedEventSerializer(ThreadEventSerializer):
    """A post or reply was created."""

    type = build_type_field("post.created")
    post = PublicPostSerializer(source="*")


class ReactionChangedEventSerializer(PublicReactionStateSerializer):
    """A reaction was added or removed."""

    type = build_type_field("reaction.changed")


class PostHiddenEventSerializer(ThreadEventSerializer):
    """A post or reply was hidden by reports, removed by a moderator or deleted by its author."""

    type = build_type_field("post.hidden")
    postId = serializers.UUIDField(source="id")
    replyTo = serializers.UUIDField(source="reply_to_id", allow_null=True)


COMMUNITY_EVENT_SCHEMA = PolymorphicProxySerializer(
    component_name="CommunityEvent",
    resource_type_field_name="type",
    serializers={
        "post.created": PostCreatedEventSerializer,
        "reaction.changed": ReactionChangedEventSerializer,
        "post.hidden": PostHiddenEventSerializer,
    },
)
