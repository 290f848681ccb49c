import asyncio
from typing import Any

from channels.layers import InMemoryChannelLayer


class ThreadSafeChannelLayer(InMemoryChannelLayer):
    """Hands an event from an HTTP thread to the event loop that owns the WebSocket queues."""

    socket_loop: asyncio.AbstractEventLoop | None = None

    async def group_add(self, group: str, channel: str) -> None:
        self.socket_loop = asyncio.get_running_loop()
        await super().group_add(group, channel)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        if self.socket_loop:
            delivery = super().group_send(group, message)
            await asyncio.wrap_future(asyncio.run_coroutine_threadsafe(delivery, self.socket_loop))
