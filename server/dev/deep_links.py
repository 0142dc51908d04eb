"""Lets the browser preview receive a redirect to roost://, which only a phone can follow."""

from html import escape

from starlette.datastructures import Headers
from starlette.responses import HTMLResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MESSAGE_PAGE = """<!doctype html>
<a href="{url}">Return to Roost</a>
<script>parent.postMessage(document.querySelector("a").href, "*")</script>"""


class FramedCallbackMiddleware:
    """In a frame, replaces the callback's redirect with a page that posts its URL to the parent."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_page(message: Message) -> None:
            if message["type"] == "http.response.start":
                url = Headers(raw=message["headers"]).get("location", "")
                await HTMLResponse(MESSAGE_PAGE.format(url=escape(url)))(scope, receive, send)

        is_framed_callback = (
            scope.get("path") == "/strava/callback"
            and Headers(scope=scope).get("sec-fetch-dest") == "iframe"
        )
        await self._app(scope, receive, send_page if is_framed_callback else send)
