import json
from collections.abc import Awaitable, Callable
from typing import Any

from community.errors import ErrorCode, build_error_body

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """ASGI middleware that responds 413 once a request body exceeds `max_bytes`.

    Django's own limit applies only after it has spooled the complete body to disk.
    """

    def __init__(self, application: Callable[..., Awaitable[None]], max_bytes: int) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > self.max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            body = json.dumps(build_error_body(ErrorCode.BODY_TOO_LARGE)).encode()
            headers = [(b"content-type", b"application/json")]
            await send({"type": "http.response.start", "status": 413, "headers": headers})
            await send({"type": "http.response.body", "body": body})
