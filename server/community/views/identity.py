from typing import NoReturn

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from community.authentication import require_identity
from community.errors import ErrorCode
from community.openapi import TOKEN_ERRORS, document_operation
from community.serializers.outputs import IdentitySerializer
from community.services.identities import create_identity, delete_identity
from community.throttling import IdentityRateThrottle, RateLimitError


class IdentityView(APIView):
    permission_classes = [AllowAny]

    def perform_authentication(self, request: Request) -> None:
        """Defer authentication to `delete`, so that a stale token does not block `post`."""

    def get_throttles(self) -> list[BaseThrottle]:
        return [IdentityRateThrottle()] if self.request.method == "POST" else []

    def throttled(self, request: Request, wait: float) -> NoReturn:
        raise RateLimitError(ErrorCode.IDENTITY_RATE_LIMITED, wait)

    @document_operation(
        "createIdentity", {201: IdentitySerializer}, [ErrorCode.IDENTITY_RATE_LIMITED], auth=[]
    )
    def post(self, request: Request) -> Response:
        """Create an anonymous identity. An Authorization header is ignored."""
        body = IdentitySerializer(create_identity()).data
        # The token belongs in the keychain, not in the client's HTTP cache on disk.
        return Response(body, status=201, headers={"Cache-Control": "no-store"})

    @document_operation("deleteIdentity", {204: None}, TOKEN_ERRORS, auth=[{"tokenAuth": []}])
    def delete(self, request: Request) -> Response:
        """Delete the identity, its reactions and its mutes. Its posts show "deleted user"."""
        delete_identity(require_identity(request))
        return Response(status=204)
