"""Builds the server with stand-ins for its external services."""

from contextlib import AsyncExitStack

from fastapi import FastAPI

from dev.fake_identity import FakeIdentityProvider
from dev.fake_job_queue import FakeJobQueue
from dev.fake_language_model import FakeLanguageModel, FakeModelModeMiddleware
from dev.fake_mailer import FakeMailer
from dev.fake_receipts import FakeReceiptVerifier
from dev.settings import DevSettings
from roost.main import create_app
from roost.providers.container import Providers
from roost.providers.job_queue import ArqJobQueue, JobQueue
from roost.providers.language_model import create_language_model
from roost.providers.mail import create_mailer


def _create_job_queue(settings: DevSettings, exit_stack: AsyncExitStack) -> JobQueue:
    if settings.redis_url is None:
        return FakeJobQueue()
    job_queue = ArqJobQueue(settings.redis_url)
    exit_stack.push_async_callback(job_queue.close)
    return job_queue


def create_fake_providers(settings: DevSettings) -> Providers:
    exit_stack = AsyncExitStack()
    return Providers(
        apple_identity=FakeIdentityProvider(),
        google_identity=FakeIdentityProvider(),
        receipt_verifier=FakeReceiptVerifier(),
        job_queue=_create_job_queue(settings, exit_stack),
        language_model=create_language_model(settings, exit_stack) or FakeLanguageModel(),
        mailer=create_mailer(settings) or FakeMailer(),
        exit_stack=exit_stack,
    )


def create_dev_app(settings: DevSettings, providers: Providers) -> FastAPI:
    app = create_app(settings, providers)
    app.add_middleware(FakeModelModeMiddleware)
    if isinstance(providers.job_queue, FakeJobQueue):
        providers.job_queue.context = app.state.context
        providers.exit_stack.push_async_callback(providers.job_queue.wait_until_idle)
    return app
