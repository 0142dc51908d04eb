from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from roost.context import AppContext
from roost.providers.strava.client import StravaClient
from roost.providers.strava.errors import StravaExpiredError, StravaUnavailableError
from roost.providers.strava.responses import Tokens
from roost.strava.errors import StravaNotConnectedError
from roost.strava.models import StravaConnection

REFRESH_MARGIN = timedelta(minutes=10)


def get_client(context: AppContext) -> StravaClient:
    if context.providers.strava is None:
        raise StravaUnavailableError("STRAVA_CLIENT_ID is not set")
    return context.providers.strava


def encrypt_tokens(context: AppContext, tokens: Tokens) -> dict[str, object]:
    """Return the token columns of a `StravaConnection`."""
    return {
        "encrypted_access_token": context.token_cipher.encrypt(tokens.access_token),
        "encrypted_refresh_token": context.token_cipher.encrypt(tokens.refresh_token),
        "access_token_expires_at": tokens.expires_at,
    }


@asynccontextmanager
async def use_access_token(context: AppContext, user_id: UUID) -> AsyncIterator[str]:
    """Yield a current access token. A `StravaExpiredError` marks the connection expired."""
    update_connection = update(StravaConnection).where(StravaConnection.user_id == user_id)
    try:
        # A refresh invalidates the previous refresh token, so the lock lasts until the commit.
        async with context.database.open_session() as session:
            connection = await session.get(StravaConnection, user_id, with_for_update=True)
            if connection is None:
                raise StravaNotConnectedError("The account has no Strava connection")
            grant_id = connection.grant_id
            if connection.is_expired:
                raise StravaExpiredError("The Strava connection has expired")
            access_token = context.token_cipher.decrypt(connection.encrypted_access_token)
            if connection.access_token_expires_at < datetime.now(UTC) + REFRESH_MARGIN:
                refresh_token = context.token_cipher.decrypt(connection.encrypted_refresh_token)
                tokens = await get_client(context).refresh_tokens(refresh_token)
                await session.execute(update_connection.values(encrypt_tokens(context, tokens)))
                access_token = tokens.access_token
        yield access_token
    except StravaExpiredError:
        async with context.database.open_session() as session:
            update_grant = update_connection.where(StravaConnection.grant_id == grant_id)
            await session.execute(update_grant.values(is_expired=True))
        raise
