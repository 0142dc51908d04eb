from contextlib import AsyncExitStack

import httpx

from roost.core.settings import ProductionSettings
from roost.providers.container import Providers
from roost.providers.identity.apple import AppleClientConfig, AppleIdentityProvider
from roost.providers.identity.google import GoogleIdentityProvider
from roost.providers.job_queue import ArqJobQueue
from roost.providers.language_model import create_language_model
from roost.providers.mail import create_mailer
from roost.providers.receipts import RejectingReceiptVerifier
from roost.providers.strava.client import StravaClient, StravaConfig

# Two sequential provider calls fit inside the app's 10-second request timeout.
HTTP_TIMEOUT_SECONDS = 4


def _create_strava_client(
    settings: ProductionSettings, http_client: httpx.AsyncClient
) -> StravaClient | None:
    if not settings.strava_client_id:
        return None
    config = StravaConfig(
        oauth_url=str(settings.strava_oauth_url).rstrip("/"),
        api_url=str(settings.strava_api_url).rstrip("/"),
        callback_url=str(settings.strava_callback_url),
        client_id=settings.strava_client_id,
        client_secret=settings.strava_client_secret.get_secret_value(),
        webhook_verify_token=settings.strava_webhook_verify_token.get_secret_value(),
    )
    return StravaClient(http_client, config)


def create_production_providers(settings: ProductionSettings) -> Providers:
    exit_stack = AsyncExitStack()
    http_client = httpx.AsyncClient(timeout=HTTP_TIMEOUT_SECONDS)
    exit_stack.push_async_callback(http_client.aclose)
    job_queue = ArqJobQueue(settings.redis_url)
    exit_stack.push_async_callback(job_queue.close)
    apple_config = AppleClientConfig(
        bundle_id=settings.apple_bundle_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key.get_secret_value(),
    )
    return Providers(
        apple_identity=AppleIdentityProvider(http_client, apple_config),
        google_identity=GoogleIdentityProvider(http_client, settings.google_client_ids),
        receipt_verifier=RejectingReceiptVerifier(),
        job_queue=job_queue,
        language_model=create_language_model(settings, exit_stack),
        mailer=create_mailer(settings),
        strava=_create_strava_client(settings, http_client),
        exit_stack=exit_stack,
    )
