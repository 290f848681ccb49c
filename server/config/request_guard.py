import json
from collections.abc import Awaitable, Callable
from typing import Any

from community.errors import HTTP_STATUS_BY_CODE, ErrorCode, build_error_body

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class RequestGuardMiddleware:
    """ASGI middleware for the checks that must run before Django builds a request.

    It buffers the body, up to `max_body_bytes`, so a slow upload occupies no HTTP thread.
    """

    def __init__(self, application: Callable[..., Awaitable[None]], max_body_bytes: int) -> None:
        self.application = application
        self.max_body_bytes = max_body_bytes

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        # PostgreSQL cannot compare text with a NUL, which the admin's filters would pass to it.
        if b"%00" in scope["query_string"]:
            await send_error(send, ErrorCode.INVALID_REQUEST)
            return

        body = b""
        has_more_body = True
        while has_more_body:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            if len(body) > self.max_body_bytes:
                await send_error(send, ErrorCode.BODY_TOO_LARGE)
                return
            has_more_body = message.get("more_body", False)

        async def receive_buffered_body() -> Message:
            return {"type": "http.request", "body": body}

        headers = sanitize_headers(scope["headers"])
        await self.application(scope | {"headers": headers}, receive_buffered_body, send)


def sanitize_headers(headers: list[tuple[bytes, bytes]]) -> list[tuple[bytes, bytes]]:
    """Drop the headers with an underscore in their name, and the parameters of Content-Type.

    WSGI would merge a client's X_Forwarded_For into the proxy's X-Forwarded-For. Django applies
    Content-Type's parameters outside its error handling, so a bad charset would be a 500; every
    body that the server accepts is UTF-8.
    """
    return [
        (name, value.partition(b";")[0] if name == b"content-type" else value)
        for name, value in headers
        if b"_" not in name
    ]


async def send_error(send: Send, code: ErrorCode) -> None:
    status, headers = HTTP_STATUS_BY_CODE[code], [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(build_error_body(code)).encode()})
