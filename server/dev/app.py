"""Builds the server with stand-ins for its external services."""

from fastapi import FastAPI

from dev.fake_identity import FakeIdentityProvider
from dev.fake_job_queue import FakeJobQueue
from dev.fake_receipts import FakeReceiptVerifier
from dev.settings import DevSettings
from roost.main import create_app
from roost.providers.container import Providers


def create_fake_providers(settings: DevSettings) -> Providers:
    return Providers(
        apple_identity=FakeIdentityProvider(),
        google_identity=FakeIdentityProvider(),
        receipt_verifier=FakeReceiptVerifier(),
        job_queue=FakeJobQueue(),
    )


def create_dev_app(settings: DevSettings, providers: Providers) -> FastAPI:
    app = create_app(settings, providers)
    if isinstance(providers.job_queue, FakeJobQueue):
        providers.job_queue.context = app.state.context
        providers.exit_stack.push_async_callback(providers.job_queue.wait_until_idle)
    return app
