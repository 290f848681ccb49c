from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.authentication import require_identity
from community.errors import ErrorCode
from community.openapi import POST_PATH_ERRORS, TOKEN_ERRORS, document_operation
from community.selectors import get_muted_identities
from community.serializers.outputs import MuteListSerializer, MuteSerializer
from community.services.mutes import mute_author, unmute_handle


class MuteAuthorView(APIView):
    @document_operation(
        "muteAuthor",
        {200: MuteSerializer},
        [*POST_PATH_ERRORS, ErrorCode.OWN_POST, ErrorCode.AUTHOR_DELETED],
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Mute the author of a post. Idempotent. The app, not the server, hides their posts."""
        return Response(MuteSerializer(mute_author(require_identity(request), id)).data)


class MuteListView(APIView):
    @document_operation("listMutes", {200: MuteListSerializer}, TOKEN_ERRORS)
    def get(self, request: Request) -> Response:
        """List the muted handles in alphabetical order."""
        muted_identities = get_muted_identities(require_identity(request))
        return Response(MuteListSerializer({"results": muted_identities}).data)


class UnmuteView(APIView):
    @document_operation("unmuteHandle", {204: None}, [*TOKEN_ERRORS, ErrorCode.NOT_FOUND])
    def delete(self, request: Request, handle: str) -> Response:
        """Remove a mute. Idempotent."""
        unmute_handle(require_identity(request), handle)
        return Response(status=204)
