from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.authentication import require_identity
from community.errors import ErrorCode
from community.openapi import POST_PATH_ERRORS, document_operation
from community.services.moderation import report_post

REPORT_ERRORS = [ErrorCode.IDENTITY_BANNED, ErrorCode.OWN_POST, ErrorCode.REPORT_RATE_LIMITED]


class ReportView(APIView):
    @document_operation("reportPost", {204: None}, REPORT_ERRORS + POST_PATH_ERRORS)
    def post(self, request: Request, id: UUID) -> Response:
        """Report a post or reply. Idempotent. Reports from three identities hide it."""
        report_post(require_identity(request), id)
        return Response(status=204)
