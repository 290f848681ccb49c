from django.db import connection
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.errors import CommunityError, ErrorCode
from community.openapi import document_operation
from community.serializers.events import COMMUNITY_EVENT_SCHEMA
from community.serializers.outputs import HealthSerializer


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @document_operation("getHealth", {200: HealthSerializer}, [])
    def get(self, request: Request) -> Response:
        """Check the database connection. Redis is not checked: the API works without it."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


class EventsView(PublicView):
    """The HTTP side of the WebSocket path. `EventConsumer` handles the upgraded connection."""

    @document_operation("openEvents", {101: COMMUNITY_EVENT_SCHEMA}, [ErrorCode.UPGRADE_REQUIRED])
    def get(self, request: Request) -> Response:
        """Open a WebSocket, without a token. Each text message is one CommunityEvent."""
        raise CommunityError(ErrorCode.UPGRADE_REQUIRED)
