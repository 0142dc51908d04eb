"""Builds the server with stand-ins for its external services."""

import ssl
from contextlib import AsyncExitStack

import httpx
from fastapi import FastAPI

from dev.deep_links import FramedCallbackMiddleware
from dev.fake_identity import FakeIdentityProvider
from dev.fake_job_queue import FakeJobQueue
from dev.fake_language_model import FakeLanguageModel, FakeModelModeMiddleware
from dev.fake_mailer import FakeMailer
from dev.fake_receipts import FakeReceiptVerifier
from dev.fake_strava.app import create_fake_strava_config, mount_fake_strava
from dev.settings import DevSettings
from roost.main import create_app
from roost.providers.container import Providers
from roost.providers.job_queue import ArqJobQueue, JobQueue
from roost.providers.language_model import create_language_model
from roost.providers.mail import create_mailer
from roost.providers.strava.client import StravaClient


def _create_job_queue(settings: DevSettings, exit_stack: AsyncExitStack) -> JobQueue:
    if settings.redis_url is None:
        return FakeJobQueue()
    job_queue = ArqJobQueue(settings.redis_url)
    exit_stack.push_async_callback(job_queue.close)
    return job_queue


def _create_strava_client(settings: DevSettings, exit_stack: AsyncExitStack) -> StravaClient:
    # The fake is plain HTTP on loopback, so the client uses no proxy and trusts no certificate.
    http_client = httpx.AsyncClient(trust_env=False, verify=ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT))
    exit_stack.push_async_callback(http_client.aclose)
    return StravaClient(http_client, create_fake_strava_config(settings.port))


def create_fake_providers(settings: DevSettings) -> Providers:
    exit_stack = AsyncExitStack()
    return Providers(
        apple_identity=FakeIdentityProvider(),
        google_identity=FakeIdentityProvider(),
        receipt_verifier=FakeReceiptVerifier(),
        job_queue=_create_job_queue(settings, exit_stack),
        language_model=create_language_model(settings, exit_stack) or FakeLanguageModel(),
        mailer=create_mailer(settings) or FakeMailer(),
        strava=_create_strava_client(settings, exit_stack),
        exit_stack=exit_stack,
    )


def create_dev_app(settings: DevSettings, providers: Providers) -> FastAPI:
    app = create_app(settings, providers)
    app.add_middleware(FakeModelModeMiddleware)
    app.add_middleware(FramedCallbackMiddleware)
    mount_fake_strava(app)
    if isinstance(providers.job_queue, FakeJobQueue):
        providers.job_queue.context = app.state.context
        providers.exit_stack.push_async_callback(providers.job_queue.wait_until_idle)
    return app
