"""Validated readers for environment variables. An invalid value stops the process at start."""

import os
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured


def read_string(name: str, default: str = "", *, min_length: int = 1) -> str:
    value = os.environ.get(name) or default
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    if len(value) < min_length:
        raise ImproperlyConfigured(f"{name} must have at least {min_length} characters.")
    return value


def read_integer(name: str, default: str = "", *, minimum: int = 1) -> int:
    value = read_string(name, default)
    if not value.isdecimal() or int(value) < minimum:
        raise ImproperlyConfigured(f"{name} must be an integer >= {minimum}, got {value!r}.")
    return int(value)


def read_url(name: str, *schemes: str) -> str:
    value = read_string(name)
    if urlsplit(value).scheme not in schemes:
        # The value is left out of the message because it can contain a password.
        raise ImproperlyConfigured(f"{name} must be a URL with scheme {' or '.join(schemes)}.")
    return value


def read_email_address(name: str) -> str:
    value = read_string(name)
    if "@" not in value:
        raise ImproperlyConfigured(f"{name} must be an e-mail address, got {value!r}.")
    return value
