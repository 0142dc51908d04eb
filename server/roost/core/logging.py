"""One JSON object per log line, free of tokens and health data."""

import json
import logging
import traceback
from datetime import UTC, datetime

from roost.core.errors import AppError

# At INFO these log URLs with their query strings, or job arguments.
VERBOSE_LOGGER_NAMES = ("arq", "httpx", "uvicorn.access")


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
            "message": record.getMessage(),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
