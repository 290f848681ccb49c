"""Production settings, read from the environment. docs/server.md lists every variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from environ import Env

from config.environment import read_email_address, read_integer, read_string, read_url

BASE_DIR = Path(__file__).resolve().parent.parent

# Security

DEBUG = False
SECRET_KEY = read_string("SECRET_KEY", min_length=50)
PUBLIC_URL = read_url("PUBLIC_URL", "https", "http").rstrip("/")
ALLOWED_HOSTS = [
    host.strip()
    for host in read_string("ALLOWED_HOSTS", urlsplit(PUBLIC_URL).hostname or "").split(",")
]
NUM_PROXIES = read_integer("NUM_PROXIES", minimum=0)

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
MAX_REQUEST_BODY_BYTES = 16 * 1024

AUTH_USER_MODEL = "community.Identity"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Application

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rest_framework",
    "rest_framework.authtoken",
    "community",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
# The only static files are the admin's. WhiteNoise serves them from the installed package, so a
# deployment has no collectstatic step.
STATIC_URL = "static/"
WHITENOISE_USE_FINDERS = True
TIME_ZONE = "UTC"
USE_I18N = False

# PostgreSQL. A worker has a fixed number of HTTP threads (config/asgi.py), and each thread keeps
# one connection, which it checks before a request and reopens when it is broken.

HTTP_THREAD_COUNT = read_integer("HTTP_THREAD_COUNT", "8")
DATABASES = {"default": Env.db_url_config(read_url("DATABASE_URL", "postgres", "postgresql"))}
DATABASES["default"].update(CONN_MAX_AGE=600, CONN_HEALTH_CHECKS=True)
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis holds nothing durable. Short timeouts keep requests working while it is unreachable.

REDIS_URL = read_url("REDIS_URL", "redis", "rediss")
REDIS_KEY_PREFIX = read_string("REDIS_KEY_PREFIX", "evenkeel")
REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": REDIS_TIMEOUTS,
    },
    "process": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
}

# RedisChannelLayer drops messages in bursts and expires group membership after 24 hours.
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}], "prefix": REDIS_KEY_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "max_retries": 0,
    **REDIS_TIMEOUTS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# The periodic tasks also do the work of any task that could not be queued.
CELERY_BEAT_SCHEDULE = {
    "sweep-moderation-queue": {
        "task": "community.tasks.sweep_moderation_queue",
        "schedule": timedelta(minutes=5),
    },
    "purge-deleted-identities": {
        "task": "community.tasks.purge_deleted_identities",
        "schedule": timedelta(minutes=15),
    },
}

# Mail

_email = Env.email_url_config(
    read_url("EMAIL_URL", "smtp", "smtp+tls", "smtp+ssl", "consolemail", "filemail")
)
EMAIL_BACKEND = _email["EMAIL_BACKEND"]
EMAIL_HOST = _email["EMAIL_HOST"]
EMAIL_PORT = _email["EMAIL_PORT"]
EMAIL_HOST_USER = _email["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email["EMAIL_HOST_PASSWORD"]
EMAIL_FILE_PATH = _email["EMAIL_FILE_PATH"]
EMAIL_USE_TLS = _email.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = read_email_address("DEFAULT_FROM_EMAIL")

# Moderation

MODERATOR_EMAIL = read_email_address("MODERATOR_EMAIL")
MODERATION_REMINDER_INTERVAL = timedelta(hours=read_integer("MODERATION_REMINDER_HOURS", "12"))
BLOCKED_TERMS_FILE = Path(
    read_string("BLOCKED_TERMS_FILE", str(BASE_DIR / "community" / "blocked_terms.txt"))
)

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["community.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["community.parsers.NestingSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "identities": f"{read_integer('IDENTITIES_PER_HOUR', '20')}/hour",
        "logins": "20/hour",
        "posts": "5/hour",
        "reports": f"{read_integer('REPORTS_PER_DAY', '10')}/day",
    },
    "EXCEPTION_HANDLER": "community.error_handlers.handle_api_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Evenkeel community API",
    "DESCRIPTION": "The anonymous community of the Evenkeel app. It holds no health data.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "community.errors.ErrorCode",
        "PostTag": "community.models.PostTag",
        "ReactionKind": "community.models.ReactionKind",
    },
}

# Logs contain no client address, token or post text.

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacted": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacted"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Below ERROR, Django logs the client-supplied path of every 4xx response.
        "django": {"handlers": [], "level": "ERROR"},
        # These messages quote request headers.
        "django.security": {"level": "CRITICAL"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"handlers": [], "propagate": False},
        # At INFO, Uvicorn logs the client address of every WebSocket handshake.
        "uvicorn.error": {"level": "WARNING"},
    },
}
