"""The environment variables of a server under test or benchmark."""

import os

SERVER_ENVIRONMENT = {
    "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJ",
    "PUBLIC_URL": "https://community.example.com",
    "ALLOWED_HOSTS": "127.0.0.1",
    "DATABASE_URL": os.environ.get("DATABASE_URL", "postgres:///postgres"),
    "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
    "NUM_PROXIES": "1",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "community@example.com",
    "MODERATOR_EMAIL": "moderator@example.com",
}
