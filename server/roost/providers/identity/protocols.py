from dataclasses import dataclass
from typing import Protocol

CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True, repr=False)
class IdentityCredential:
    identity_token: str
    nonce: str | None = None
    authorization_code: str | None = None


@dataclass(frozen=True, repr=False)
class VerifiedIdentity:
    subject: str
    display_name: str | None = None
    refresh_token: str | None = None


class IdentityProvider(Protocol):
    async def verify_credential(self, credential: IdentityCredential) -> VerifiedIdentity:
        """Raise `UnauthorizedError` if invalid, or `ServiceUnavailableError` during an outage."""


class RevocableIdentityProvider(IdentityProvider, Protocol):
    async def revoke_token(self, refresh_token: str) -> None:
        """Raise `ServiceUnavailableError` unless the provider confirms the revocation."""
