"""A fake Strava server, which the real client reaches over HTTP on loopback."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse
from starlette.middleware.base import RequestResponseEndpoint

from dev.fake_strava.routes import get_strava, router
from dev.fake_strava.state import CLIENT_ID, CLIENT_SECRET, FakeStrava, FaultError
from roost.providers.strava.client import StravaConfig

MOUNT_PATH = "/fake-strava"


def create_fake_strava_config(port: int) -> StravaConfig:
    """Address the fake inside the dev server on `port`, so that the worker shares its state."""
    server_url = f"http://127.0.0.1:{port}"
    return StravaConfig(
        oauth_url=f"{server_url}{MOUNT_PATH}/oauth",
        api_url=f"{server_url}{MOUNT_PATH}/api",
        callback_url=f"{server_url}/strava/callback",
        client_id=CLIENT_ID,
        client_secret=CLIENT_SECRET,
        webhook_verify_token="fake-verify-token",
    )


async def _render_fault(request: Request, fault: FaultError) -> Response:
    return JSONResponse({"message": fault.status.phrase, "errors": [fault.detail]}, fault.status)


async def _apply_limits(request: Request, call_next: RequestResponseEndpoint) -> Response:
    strava = await get_strava(request)
    path = request.url.path.removeprefix(MOUNT_PATH)
    strava.request_paths.append(path)
    if strava.failure_count > 0:
        strava.failure_count -= 1
        return Response(status_code=HTTPStatus.INTERNAL_SERVER_ERROR)
    if not path.startswith("/api/"):
        return await call_next(request)

    usage = strava.count_read()
    if any(count > limit for count, limit in zip(usage, strava.read_limits, strict=True)):
        fault = FaultError(HTTPStatus.TOO_MANY_REQUESTS, "Application", "rate limit", "exceeded")
        response = await _render_fault(request, fault)
    else:
        response = await call_next(request)
    response.headers["X-ReadRateLimit-Limit"] = ",".join(map(str, strava.read_limits))
    response.headers["X-ReadRateLimit-Usage"] = ",".join(map(str, usage))
    return response


def mount_fake_strava(parent_app: FastAPI) -> FastAPI:
    """Return the mounted application, whose `state.strava` is its `FakeStrava`."""
    app = FastAPI(openapi_url=None, exception_handlers={FaultError: _render_fault})
    app.state.strava = FakeStrava()
    app.include_router(router)
    app.middleware("http")(_apply_limits)
    parent_app.mount(MOUNT_PATH, app)
    return app
