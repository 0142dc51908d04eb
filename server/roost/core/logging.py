"""One JSON object per log line, free of tokens and health data.

A dict of arguments, as in `logger.info("Ran %(job)s", {"job": name})`, also becomes JSON keys.
"""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import uuid4

from roost.core.errors import AppError

# At INFO these log URLs with their query strings, or job arguments.
VERBOSE_LOGGER_NAMES = ("arq", "httpx", "uvicorn.access")

# Never reset, since each request, socket and job has its own task, whose last error is logged late.
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def assign_request_id() -> str:
    request_id = uuid4().hex
    current_request_id.set(request_id)
    return request_id


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error` and of its causes.

    Library messages are omitted, because PostgreSQL, pydantic and httpx quote their input.
    """
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, AppError):
        description["message"] = error.message
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "requestId": current_request_id.get(),
            "message": record.getMessage(),
        }
        if isinstance(record.args, dict):
            entry |= record.args
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def _omit_socket_access_log(record: logging.LogRecord) -> bool:
    """uvicorn logs each WebSocket's client address and URL even with `access_log=False`."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    logging.getLogger("uvicorn.error").addFilter(_omit_socket_access_log)
