import json
from collections.abc import Awaitable, Callable
from typing import Any

from community.errors import ErrorCode, build_error_body

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    """ASGI middleware that buffers a request body and responds 413 once it exceeds `max_bytes`.

    Buffering in the event loop also keeps a slow upload from occupying an HTTP thread.
    """

    def __init__(self, application: Callable[..., Awaitable[None]], max_bytes: int) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        body = b""
        has_more_body = True
        while has_more_body:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            if len(body) > self.max_bytes:
                await send_too_large_response(send)
                return
            has_more_body = message.get("more_body", False)

        async def receive_buffered_body() -> Message:
            return {"type": "http.request", "body": body}

        await self.application(scope, receive_buffered_body, send)


async def send_too_large_response(send: Send) -> None:
    body = json.dumps(build_error_body(ErrorCode.BODY_TOO_LARGE)).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
