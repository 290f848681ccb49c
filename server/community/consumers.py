import logging
from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError

logger = logging.getLogger(__name__)

EVENT_GROUP = "community"
BROADCAST_MESSAGE_TYPE = "event.broadcast"


class EventConsumer(AsyncWebsocketConsumer):
    """Forwards every community event to the client and ignores what the client sends."""

    groups = [EVENT_GROUP]

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            logger.warning("Redis is unavailable; a WebSocket was refused or closed.")

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method cleans up database connections in a thread before every handler, which
        # would run once per socket and event. A broadcast uses no database connection.
        if message["type"] == BROADCAST_MESSAGE_TYPE:
            await self.send(text_data=message["text"])
        else:
            await super().dispatch(message)
