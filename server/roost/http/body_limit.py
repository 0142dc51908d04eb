import asyncio
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import Message, Receive, Scope

CHUNK_TIMEOUT_SECONDS = 30


def limit_request_body(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    """Return a `receive` that refuses a stalled body, and one that declares or exceeds `max_bytes`.

    It raises `HTTPException`, because FastAPI reports any other type as a parse error. FastAPI's
    own `max_body_size` responds in plain text, bypassing the error handler.
    """
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0
    has_more_body = True

    async def receive_within_limits() -> Message:
        nonlocal received_bytes, has_more_body
        if not has_more_body:
            # A streaming response waits here for the client to disconnect.
            return await receive()
        _check_body_size(declared_bytes, max_bytes)
        message = await _receive_chunk(receive)
        received_bytes += len(message.get("body", b""))
        has_more_body = message.get("more_body", False)
        _check_body_size(received_bytes, max_bytes)
        return message

    return receive_within_limits


async def _receive_chunk(receive: Receive) -> Message:
    try:
        async with asyncio.timeout(CHUNK_TIMEOUT_SECONDS):
            return await receive()
    except TimeoutError as error:
        message = f"The request body stalled for {CHUNK_TIMEOUT_SECONDS} seconds"
        raise HTTPException(HTTPStatus.REQUEST_TIMEOUT, message, {"Connection": "close"}) from error


def _check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes"
        )
