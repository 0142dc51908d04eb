import logging
import time
from http import HTTPMethod, HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roost.core.logging import assign_request_id
from roost.core.metrics import REQUEST_DURATION

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"


class AccessLogMiddleware:
    """Gives each request an id, and records its outcome in the log and the metrics."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = assign_request_id()
        started_at = time.perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            _record_request(scope, int(status_code), time.perf_counter() - started_at)


def _record_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    labels = {
        "method": scope["method"] if scope["method"] in HTTPMethod.__members__ else "(other)",
        # The template, never the URL, which can hold search text or an OAuth code.
        "route": getattr(scope.get("route"), "path", "(unmatched)"),
        "status": status_code,
    }
    REQUEST_DURATION.labels(**labels).observe(duration_seconds)
    fields = labels | {"durationMs": round(duration_seconds * 1000, 1)}
    logger.info("%(method)s %(route)s %(status)d %(durationMs).1f ms", fields)
