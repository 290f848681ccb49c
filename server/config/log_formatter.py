import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's class and stack without its message.

    A message can quote user data: PostgreSQL's constraint errors include the whole row.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Celery also interpolates the message into the log line, as `exc`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": "(message omitted)"}
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:
        exception_class, _, stack = exc_info
        frames = "".join(traceback.format_tb(stack))
        return f"Traceback (most recent call last):\n{frames}{exception_class!r}"
