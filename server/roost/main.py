"""Wires the features into one ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from roost.accounts.router import router as accounts_router
from roost.auth.admission import AdmissionMiddleware, lock_current_account
from roost.auth.router import router as auth_router
from roost.auth.sockets import register_event, register_handshake
from roost.chat.deletion import delete_message_by_client_id
from roost.chat.delivery import send_message
from roost.chat.router import router as chat_router
from roost.chat.schemas import MessageKey, MessageRequest
from roost.consent.router import router as consent_router
from roost.context import AppContext
from roost.core.errors import ErrorBody
from roost.core.garbage_collection import configure_garbage_collector
from roost.core.logging import configure_logging
from roost.core.settings import ProductionSettings, Settings, load_settings
from roost.entitlements.router import router as entitlements_router
from roost.foods.router import router as foods_router
from roost.group_rides.router import router as group_rides_router
from roost.groups.router import router as groups_router
from roost.groups.schemas import StatusRequest
from roost.groups.statuses import update_status
from roost.health.monitor import monitor_dependencies
from roost.health.router import router as health_router
from roost.http.access_log import AccessLogMiddleware
from roost.http.error_handler import register_error_handler
from roost.meals.router import MAX_MEAL_BODY_BYTES, MEAL_PATH
from roost.meals.router import router as meals_router
from roost.plans.router import router as plans_router
from roost.providers.container import Providers
from roost.providers.production import create_production_providers
from roost.strava.router import router as strava_router
from roost.sync.records.collections import RECORD_SCHEMAS
from roost.sync.router import router as sync_router

ROUTERS = [
    # Routes are matched in order, and sync is the most frequent.
    sync_router,
    accounts_router,
    auth_router,
    chat_router,
    consent_router,
    entitlements_router,
    foods_router,
    group_rides_router,
    groups_router,
    health_router,
    meals_router,
    plans_router,
    strava_router,
]
# Overrides of the default body size limit.
MAX_BODY_BYTES_BY_PATH: dict[str, int] = {MEAL_PATH: MAX_MEAL_BODY_BYTES}
# On a page of records, the default of 9 takes six times as long for 15% fewer bytes.
GZIP_LEVEL = 3


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    monitor_task = asyncio.create_task(monitor_dependencies(app.state.context))
    yield
    monitor_task.cancel()
    await app.state.context.close()


def _create_api() -> FastAPI:
    app = FastAPI(
        title="Roost API",
        openapi_url=None,
        lifespan=_run_lifespan,
        dependencies=[Depends(lock_current_account)],
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # OpenTelemetry would record URLs and exception messages, which the log omits.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    context = AppContext(settings, providers)
    register_handshake(context)
    register_event(context, "chat:send", MessageRequest, send_message)
    register_event(context, "chat:delete", MessageKey, delete_message_by_client_id)
    register_event(context, "status:update", StatusRequest, update_status)

    app = _create_api()
    app.state.context = context
    app.router.add_websocket_route("/socket.io/", context.sockets.limiter)  # type: ignore[arg-type]
    app.add_middleware(
        AdmissionMiddleware, context=context, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(AccessLogMiddleware)
    register_error_handler(app)
    return app


def create_production_app() -> FastAPI:
    """The factory that uvicorn calls in each server process."""
    configure_logging()
    settings = load_settings(ProductionSettings)
    app = create_app(settings, create_production_providers(settings))
    configure_garbage_collector()
    return app


def create_openapi_document() -> dict[str, Any]:
    """Describe the routes, the socket payloads and the records that /sync carries as `fields`."""
    document = _create_api().openapi()
    payload_models: list[type[BaseModel]] = [
        *RECORD_SCHEMAS.values(),
        MessageRequest,
        StatusRequest,
    ]
    _, payload_schemas = models_json_schema(
        [(model, "validation") for model in payload_models],
        ref_template="#/components/schemas/{model}",
    )
    schemas = document["components"]["schemas"] | payload_schemas["$defs"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
