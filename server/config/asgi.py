from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.urls import path, re_path

from community.consumers import EventConsumer
from config.request_guard import RequestGuardMiddleware

# Every view is synchronous. Django's ASGI handler would start a thread per request, without a
# bound, and switch threads around each middleware; a fixed pool does neither.
http_application = WSGIMiddleware(
    get_wsgi_application(),  # type: ignore[arg-type]
    workers=settings.HTTP_THREAD_COUNT,
)

# The WebSocket has no origin check: it reads no cookie and sends only public data.
websocket_application = URLRouter(
    [path("events", EventConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)

application = ProtocolTypeRouter(
    {
        "http": RequestGuardMiddleware(http_application, settings.MAX_REQUEST_BODY_BYTES),
        "websocket": websocket_application,
    }
)
