from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from roost.core.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_RENEWAL_AGE = timedelta(days=1)
DECODED_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class AuthenticatedUser:
    """The claims of a session token."""

    id: UUID
    session_id: UUID
    token_issued_at: datetime


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), "HS256")


def encode_session_token(user: AuthenticatedUser, secret: SecretStr) -> str:
    claims = {
        "sub": str(user.id),
        "sid": str(user.session_id),
        "iat": user.token_issued_at,
        "exp": user.token_issued_at + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_key(secret))


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_token(token: str, secret: SecretStr) -> AuthenticatedUser:
    """Verify the signature only. `authenticate_token` checks expiry and revocation."""
    try:
        claims = jwt.decode(
            token,
            _load_key(secret),
            options={"require": ["sub", "sid", "iat"], "verify_exp": False, "verify_iat": False},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError(f"The session token failed with {type(error).__name__}") from error
    return AuthenticatedUser(
        id=UUID(claims["sub"]),
        session_id=UUID(claims["sid"]),
        token_issued_at=datetime.fromtimestamp(claims["iat"], UTC),
    )
