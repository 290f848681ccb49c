"""The production settings with stand-ins for Redis, Celery and mail. Needs only PostgreSQL."""

import os

os.environ.update(
    SECRET_KEY="development-only-0123456789-abcdefghijklmnopqrstuvwxyz",
    # A phone reaches the server by this computer's LAN address.
    ALLOWED_HOSTS="*",
    NUM_PROXIES="0",
    REDIS_URL="redis://unused",
    EMAIL_URL="consolemail://",
    DEFAULT_FROM_EMAIL="community@example.com",
    MODERATOR_EMAIL="moderator@example.com",
)
os.environ.setdefault("IDENTITIES_PER_HOUR", "10000")

from config.settings import *  # noqa: F403
from config.settings import CACHES, MIDDLEWARE

CACHES["default"] = CACHES["process"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channel_layer.ThreadSafeChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True

SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False

# The browser preview runs on another localhost port.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]
