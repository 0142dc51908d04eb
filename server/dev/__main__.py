"""`python -m dev` prepares the dev database and serves the API, by default on loopback."""

import asyncio
import logging

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.app import create_dev_app, create_fake_providers
from dev.database import prepare_database
from dev.food_seed import seed_foods
from dev.settings import DevSettings
from roost.auth.dependencies import SESSION_TOKEN_HEADER
from roost.cli import UVICORN_OPTIONS
from roost.core.settings import load_settings

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def run_dev_server() -> None:
    settings = load_settings(DevSettings)
    prepare_database(settings)
    asyncio.run(seed_foods(settings))
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")
    # Wraps the whole application, so that the browser preview can also read a 500 response.
    app = CORSMiddleware(
        create_dev_app(settings, create_fake_providers(settings)),
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SESSION_TOKEN_HEADER, "Retry-After"],
    )
    uvicorn.run(app, host=settings.dev_host, port=settings.port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    run_dev_server()
