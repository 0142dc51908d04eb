"""The OAuth flow. Only the rider who started it can complete it."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import Insert, insert

from roost.context import AppContext
from roost.core.database import Base
from roost.providers.strava.client import PRIVATE_SCOPE, PUBLIC_SCOPE
from roost.providers.strava.errors import StravaExpiredError
from roost.strava.errors import StravaAuthorizationInvalidError, StravaScopeMissingError
from roost.strava.models import StravaAuthorization, StravaConnection
from roost.strava.schemas import StravaConnectionRequest
from roost.strava.service import revoke_strava_access
from roost.strava.tokens import encrypt_tokens, get_client

STATE_LIFETIME = timedelta(minutes=30)


def _create_upsert(model: type[Base], user_id: UUID, **values: object) -> Insert:
    statement = insert(model).values(user_id=user_id, **values)
    return statement.on_conflict_do_update(index_elements=["user_id"], set_=values)


async def start_authorization(context: AppContext, user_id: UUID) -> str:
    """Return the URL of Strava's authorization page."""
    state = secrets.token_urlsafe()
    url = get_client(context).create_authorization_url(state)
    expires_at = func.now() + STATE_LIFETIME
    async with context.database.open_session() as session:
        await session.execute(
            _create_upsert(StravaAuthorization, user_id, state=state, expires_at=expires_at)
        )
    return url


async def _consume_state(context: AppContext, user_id: UUID, state: str) -> None:
    async with context.database.open_session() as session:
        is_valid = await session.scalar(
            delete(StravaAuthorization)
            .where(StravaAuthorization.user_id == user_id, StravaAuthorization.state == state)
            .returning(StravaAuthorization.expires_at > func.now())
        )
    if not is_valid:
        raise StravaAuthorizationInvalidError("state is used, expired or another account's")


async def complete_authorization(
    context: AppContext, user_id: UUID, request: StravaConnectionRequest
) -> None:
    await _consume_state(context, user_id, request.state)
    # OAuth separates scopes with spaces, and Strava's callback with commas.
    scopes = request.scope.replace(",", " ").split()
    if PUBLIC_SCOPE not in scopes and PRIVATE_SCOPE not in scopes:
        raise StravaScopeMissingError(f"scope must include {PUBLIC_SCOPE} or {PRIVATE_SCOPE}")
    try:
        grant = await get_client(context).exchange_code(request.code)
    except StravaExpiredError as error:
        raise StravaAuthorizationInvalidError("code is invalid, expired or used") from error

    async with context.database.open_session() as session:
        previous_connection = await session.get(StravaConnection, user_id)
        if previous_connection and previous_connection.athlete_id != grant.athlete.id:
            await revoke_strava_access(context, session, user_id)
        # Strava keeps one refresh token per athlete, so two accounts cannot both use it.
        await session.execute(
            update(StravaConnection)
            .where(StravaConnection.athlete_id == grant.athlete.id)
            .values(is_expired=True)
        )
        await session.execute(
            _create_upsert(
                StravaConnection,
                user_id,
                grant_id=uuid4(),
                athlete_id=grant.athlete.id,
                has_private_access=PRIVATE_SCOPE in scopes,
                is_expired=False,
                **encrypt_tokens(context, grant),
            )
        )
