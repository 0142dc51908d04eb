from dataclasses import replace
from datetime import UTC, datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.errors import AccountDeletedError
from roost.auth.identities import Identity, lock_identity
from roost.auth.models import AuthSession, DeletedAccount, User
from roost.auth.schemas import MAX_DISPLAY_NAME_LENGTH, SignInRequest, SignInResponse
from roost.auth.stored_accounts import create_owner, get_statuses
from roost.auth.tokens import (
    TOKEN_LIFETIME,
    TOKEN_RENEWAL_AGE,
    AuthenticatedUser,
    decode_session_token,
    encode_session_token,
)
from roost.auth.user_ids import allocate_user_id, hash_user_id
from roost.context import AppContext
from roost.core.database import run_after_commit
from roost.core.errors import UnauthorizedError
from roost.core.schemas import collapse_whitespace
from roost.providers.identity.protocols import IdentityCredential, VerifiedIdentity

# Built once, because every request runs it.
SELECT_AUTH_SESSION = select(AuthSession.id).where(AuthSession.id == bindparam("session_id"))


async def sign_in(context: AppContext, request: SignInRequest) -> SignInResponse:
    providers = context.providers
    provider = (
        providers.apple_identity if request.provider == "apple" else providers.google_identity
    )
    verified_identity = await provider.verify_credential(
        IdentityCredential(request.identity_token, request.nonce, request.authorization_code)
    )
    identity = Identity(request.provider, verified_identity.subject)
    secret = context.settings.session_secret
    session_id = uuid4()
    async with context.database.open_session() as session:
        await lock_identity(session, identity)
        user_id = await _upsert_user(context, session, request, verified_identity)
        session.add(AuthSession(id=session_id, user_id=user_id))
        owner = await create_owner(session, identity)
        statuses = await get_statuses(session, request.stored_accounts, identity, secret)
    user = AuthenticatedUser(user_id, session_id, token_issued_at=datetime.now(UTC))
    token = encode_session_token(user, secret)
    return SignInResponse(
        token=token, user_id=user_id, owner=owner, stored_account_statuses=statuses
    )


async def _upsert_user(
    context: AppContext,
    session: AsyncSession,
    request: SignInRequest,
    verified_identity: VerifiedIdentity,
) -> UUID:
    refresh_token = verified_identity.refresh_token
    encrypted_token = context.token_cipher.encrypt_token(refresh_token) if refresh_token else None
    display_name = collapse_whitespace(request.display_name or verified_identity.display_name or "")
    secret = context.settings.session_secret
    statement = insert(User).values(
        id=await allocate_user_id(
            session, secret, Identity(request.provider, verified_identity.subject)
        ),
        provider=request.provider,
        subject=verified_identity.subject,
        display_name=display_name[:MAX_DISPLAY_NAME_LENGTH] or None,
        encrypted_apple_refresh_token=encrypted_token,
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[User.provider, User.subject],
        set_={
            # Apple supplies the name only at the first authorization.
            User.display_name: func.coalesce(User.display_name, statement.excluded.display_name),
            User.encrypted_apple_refresh_token: func.coalesce(
                statement.excluded.encrypted_apple_refresh_token, User.encrypted_apple_refresh_token
            ),
        },
    )
    return (await session.execute(upsert.returning(User.id))).scalar_one()


async def authenticate_token(context: AppContext, token: str) -> AuthenticatedUser:
    """Check the session token of a request or socket handshake. Holds no connection afterwards."""
    user = decode_session_token(token, context.settings.session_secret)
    is_expired = datetime.now(UTC) >= user.token_issued_at + TOKEN_LIFETIME
    async with context.database.connect_autocommit() as connection:
        parameters = {"session_id": user.session_id}
        if not is_expired and await connection.scalar(SELECT_AUTH_SESSION, parameters):
            return user
        is_deleted = exists().where(DeletedAccount.user_id_digest == hash_user_id(user.id))
        if await connection.scalar(select(is_deleted)):
            raise AccountDeletedError(f"User {user.id} was deleted")
    raise UnauthorizedError(f"The session token of user {user.id} is expired or revoked")


async def renew_token_if_due(context: AppContext, user: AuthenticatedUser) -> str | None:
    now = datetime.now(UTC)
    if now - user.token_issued_at < TOKEN_RENEWAL_AGE:
        return None
    statement = update(AuthSession).where(AuthSession.id == user.session_id).values(renewed_at=now)
    async with context.database.connect_autocommit() as connection:
        await connection.execute(statement)
    return encode_session_token(replace(user, token_issued_at=now), context.settings.session_secret)


async def sign_out(context: AppContext, session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    # Withholds even the events whose recipients were read before this commit.
    run_after_commit(session, partial(context.sockets.close_session, session_id))
