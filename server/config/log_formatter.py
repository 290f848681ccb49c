import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's class and stack without its message.

    A message can quote user data: PostgreSQL's constraint errors include the whole row.
    """

    def formatException(self, exc_info: Any) -> str:
        exception_class, _, stack = exc_info
        frames = "".join(traceback.format_tb(stack))
        return f"Traceback (most recent call last):\n{frames}{exception_class!r}"
