from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.authentication import require_identity
from community.errors import ErrorCode
from community.openapi import POST_PATH_ERRORS, document_operation
from community.selectors import get_viewer_state
from community.serializers.inputs import ReactionPathSerializer, validate_input
from community.serializers.outputs import ReactionStateSerializer
from community.services.reactions import set_reaction

REACTION_ERRORS = [ErrorCode.INVALID_REQUEST, ErrorCode.IDENTITY_BANNED, *POST_PATH_ERRORS]
KIND_PARAMETER = OpenApiParameter(
    "kind", {"$ref": "#/components/schemas/ReactionKind"}, OpenApiParameter.PATH
)


def handle_reaction(request: Request, post_id: UUID, kind: str, *, is_present: bool) -> Response:
    validate_input(ReactionPathSerializer, {"kind": kind})
    identity = require_identity(request)
    post = set_reaction(identity, post_id, kind, is_present=is_present)
    viewer = get_viewer_state(identity, [post])
    return Response(ReactionStateSerializer(post, context={"viewer": viewer}).data)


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
