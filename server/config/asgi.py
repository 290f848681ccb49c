from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

from community.consumers import EventConsumer
from config.body_limit import BodyLimitMiddleware

# The WebSocket has no origin check: it reads no cookie and sends only public data.
application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(get_asgi_application(), settings.MAX_REQUEST_BODY_BYTES),
        "websocket": URLRouter(
            [path("events", EventConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
        ),
    }
)
