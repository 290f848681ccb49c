"""The production settings with in-process replacements for Redis."""

import os
import secrets

from tests.environment import SERVER_ENVIRONMENT

os.environ.update(SERVER_ENVIRONMENT)

from config.settings import *  # noqa: F403
from config.settings import CACHES, DATABASES

# A unique name lets several checkouts run their tests against one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"test_evenkeel_{secrets.token_hex(6)}"}
CACHES["default"] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "LOCATION": "test"}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
