from typing import Any

from rest_framework import serializers

from community.content_filter import normalize_text
from community.models import MAX_BODY_LENGTH, PostTag, ReactionKind
from community.pagination import CURSOR_PATTERN


class StrictCharField(serializers.CharField):
    """Rejects the JSON numbers that CharField converts to text."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class StrictUUIDField(serializers.UUIDField):
    """Rejects the JSON numbers and booleans that UUIDField converts to a UUID."""

    def to_internal_value(self, data: Any) -> Any:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class NewPostSerializer(serializers.Serializer[None]):
    id = StrictUUIDField(
        required=False, help_text="Client-generated. A retry with the same id stores one post."
    )
    body = StrictCharField(max_length=MAX_BODY_LENGTH, min_length=1, trim_whitespace=False)
    tag = serializers.ChoiceField(PostTag.choices, required=False, allow_null=True)

    def validate_body(self, body: str) -> str:
        if not normalize_text(body):
            raise serializers.ValidationError("body has no visible character.", code="blank")
        return body.strip()


def build_cursor_field() -> serializers.RegexField:
    return serializers.RegexField(
        f"^({CURSOR_PATTERN})?$",
        required=False,
        allow_blank=True,
        help_text="`next` of the previous page. Absent or empty for the first page.",
    )


class FeedQuerySerializer(serializers.Serializer[None]):
    before = build_cursor_field()


class RepliesQuerySerializer(serializers.Serializer[None]):
    after = build_cursor_field()


class ReactionPathSerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(ReactionKind.choices)


def validate_input(serializer_class: type[serializers.Serializer[None]], data: Any) -> Any:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
