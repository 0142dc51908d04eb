from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from roost.context import AppContext
from roost.core.scheduling import release_request_permits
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
        "encrypted_access_token": context.token_cipher.encrypt_token(tokens.access_token),
        "encrypted_refresh_token": context.token_cipher.encrypt_token(tokens.refresh_token),
        "access_token_expires_at": tokens.expires_at,
    }


@asynccontextmanager
async def use_access_token(context: AppContext, user_id: UUID) -> AsyncIterator[str]:
    """Yield a current access token. A `StravaExpiredError` marks the connection expired."""
    async with context.database.open_session() as session:
        connection = _check_connection(await session.get(StravaConnection, user_id), user_id)
    await release_request_permits()
    try:
        if _is_refresh_due(connection):
            # A refresh waits for Strava on a pooled connection, so only one runs at a time.
            async with get_client(context).refresh_lock, context.database.open_session() as session:
                connection = await _refresh_tokens(context, session, user_id)
        yield context.token_cipher.decrypt_token(connection.encrypted_access_token)
    except StravaExpiredError:
        statement = update(StravaConnection).filter_by(
            user_id=user_id, grant_id=connection.grant_id
        )
        async with context.database.open_session() as session:
            await session.execute(statement.values(is_expired=True))
        raise


async def _refresh_tokens(
    context: AppContext, session: AsyncSession, user_id: UUID
) -> StravaConnection:
    # A refresh invalidates the previous refresh token, so the row lock lasts until the commit.
    connection = _check_connection(
        await session.get(StravaConnection, user_id, with_for_update=True), user_id
    )
    if _is_refresh_due(connection):
        refresh_token = context.token_cipher.decrypt_token(connection.encrypted_refresh_token)
        tokens = await get_client(context).refresh_tokens(refresh_token)
        for column_name, value in encrypt_tokens(context, tokens).items():
            setattr(connection, column_name, value)
    return connection


def _check_connection(connection: StravaConnection | None, user_id: UUID) -> StravaConnection:
    if connection is None:
        raise StravaNotConnectedError(f"User {user_id} has no Strava connection")
    if connection.is_expired:
        raise StravaExpiredError(f"The Strava connection of user {user_id} has expired")
    return connection


def _is_refresh_due(connection: StravaConnection) -> bool:
    return connection.access_token_expires_at < datetime.now(UTC) + REFRESH_MARGIN
