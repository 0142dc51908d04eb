import hashlib
import time
from dataclasses import dataclass
from typing import Any

import httpx
import jwt

from roost.core.errors import ServiceUnavailableError, UnauthorizedError
from roost.providers.identity.protocols import (
    CLOCK_SKEW_SECONDS,
    IdentityCredential,
    VerifiedIdentity,
)
from roost.providers.identity.signing_keys import SigningKeyCache

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


@dataclass(frozen=True, repr=False)
class AppleClientConfig:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: str


def _parse_key_set(document: dict[str, Any]) -> dict[str, jwt.PyJWK]:
    return {key.key_id: key for key in jwt.PyJWKSet.from_dict(document).keys if key.key_id}


class AppleIdentityProvider:
    def __init__(self, http_client: httpx.AsyncClient, config: AppleClientConfig) -> None:
        self._http_client = http_client
        self._config = config
        self._keys = SigningKeyCache(http_client, f"{APPLE_ISSUER}/auth/keys", _parse_key_set)

    async def verify_credential(self, credential: IdentityCredential) -> VerifiedIdentity:
        claims = await self._decode_token(credential.identity_token)
        if not credential.nonce or not credential.authorization_code:
            raise UnauthorizedError("Sign in with Apple requires nonce and authorizationCode")
        # The phone's sign-in library sends Apple the SHA-256 digest of the nonce.
        if claims.get("nonce") != hashlib.sha256(credential.nonce.encode()).hexdigest():
            raise UnauthorizedError("nonce does not match identityToken")
        refresh_token = await self._exchange_code(credential.authorization_code, claims["sub"])
        return VerifiedIdentity(subject=claims["sub"], refresh_token=refresh_token)

    async def revoke_token(self, refresh_token: str) -> None:
        await self._post_form("revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _decode_token(self, token: str) -> dict[str, Any]:
        key = await self._keys.get_key(token)
        try:
            return jwt.decode(
                token,
                key,
                algorithms=["RS256", "ES256"],
                issuer=APPLE_ISSUER,
                audience=self._config.bundle_id,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError("identityToken is not a valid Apple token") from error

    async def _exchange_code(self, code: str, subject: str) -> str:
        tokens = await self._post_form("token", code=code, grant_type="authorization_code")
        if (await self._decode_token(tokens["id_token"]))["sub"] != subject:
            raise UnauthorizedError("authorizationCode and identityToken name different users")
        return str(tokens["refresh_token"])

    async def _post_form(self, endpoint: str, **fields: str) -> dict[str, Any]:
        form = {"client_id": self._config.bundle_id, "client_secret": self._create_client_secret()}
        url = f"{APPLE_ISSUER}/auth/{endpoint}"
        try:
            response = await self._http_client.post(url, data=form | fields)
            body: dict[str, Any] = response.json() if response.content else {}
        except (httpx.HTTPError, ValueError) as error:
            raise ServiceUnavailableError(f"The request to {url} failed") from error
        if body.get("error") == "invalid_grant":
            raise UnauthorizedError(f"{url} returned invalid_grant: the grant is expired or used")
        if not response.is_success:
            raise ServiceUnavailableError(
                f"{url} returned status {response.status_code}, error {body.get('error')}"
            )
        return body

    def _create_client_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._config.team_id,
            "sub": self._config.bundle_id,
            "aud": APPLE_ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        key = jwt.Key.load(self._config.private_key, "ES256")
        return jwt.encode(claims, key, headers={"kid": self._config.key_id})
