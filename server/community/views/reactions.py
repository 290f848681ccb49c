from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.authentication import require_identity
from community.errors import ErrorCode
from community.openapi import POST_PATH_ERRORS, document_operation
from community.serializers.inputs import ReactionPathSerializer, validate_input
from community.serializers.outputs import ReactionStateSerializer
from community.services.reactions import set_reaction

REACTION_ERRORS = [ErrorCode.INVALID_REQUEST, ErrorCode.IDENTITY_BANNED, *POST_PATH_ERRORS]
KIND_PARAMETER = OpenApiParameter(
    "kind", {"$ref": "#/components/schemas/ReactionKind"}, OpenApiParameter.PATH
)


def handle_reaction(request: Request, post_id: UUID, kind: str, *, is_present: bool) -> Response:
    validate_input(ReactionPathSerializer, {"kind": kind})
    post = set_reaction(require_identity(request), post_id, kind, is_present=is_present)
    return Response(ReactionStateSerializer(post).data)


@extend_schema(parameters=[KIND_PARAMETER])
class ReactionView(APIView):
    @document_operation("addReaction", {200: ReactionStateSerializer}, REACTION_ERRORS)
    def put(self, request: Request, id: UUID, kind: str) -> Response:
        """Add a reaction. Idempotent."""
        return handle_reaction(request, id, kind, is_present=True)

    @document_operation("removeReaction", {200: ReactionStateSerializer}, REACTION_ERRORS)
    def delete(self, request: Request, id: UUID, kind: str) -> Response:
        """Remove a reaction. Idempotent."""
        return handle_reaction(request, id, kind, is_present=False)
