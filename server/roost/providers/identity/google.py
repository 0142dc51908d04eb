import httpx
from google.auth import exceptions, jwt

from roost.core.errors import UnauthorizedError
from roost.providers.identity.protocols import (
    CLOCK_SKEW_SECONDS,
    IdentityCredential,
    VerifiedIdentity,
)
from roost.providers.identity.signing_keys import SigningKeyCache

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")


class GoogleIdentityProvider:
    """Uses `google.auth.jwt`, since `verify_oauth2_token` blocks on a download at every call."""

    def __init__(self, http_client: httpx.AsyncClient, client_ids: list[str]) -> None:
        self._client_ids = client_ids
        self._certificates = SigningKeyCache[str](http_client, CERTIFICATES_URL, dict)

    async def verify_credential(self, credential: IdentityCredential) -> VerifiedIdentity:
        certificate = await self._certificates.get_key(credential.identity_token)
        try:
            claims = jwt.decode(  # type: ignore[no-untyped-call]
                credential.identity_token,
                certs=certificate,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (ValueError, exceptions.GoogleAuthError) as error:
            raise UnauthorizedError("identityToken is not a valid Google token") from error
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise UnauthorizedError("identityToken was not issued by Google")
        return VerifiedIdentity(subject=claims["sub"], display_name=claims.get("name"))
