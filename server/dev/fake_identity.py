from roost.core.errors import UnauthorizedError
from roost.providers.identity.protocols import IdentityCredential, VerifiedIdentity

MAX_NAME_LENGTH = 200


class FakeIdentityProvider:
    """Accepts `dev:<name>` as the identity token of the user called <name>."""

    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    async def verify_credential(self, credential: IdentityCredential) -> VerifiedIdentity:
        prefix, _, name = credential.identity_token.partition(":")
        if prefix != "dev" or not 0 < len(name) <= MAX_NAME_LENGTH:
            raise UnauthorizedError("identityToken must have the form dev:<name>")
        refresh_token = f"refresh-token-{name}" if credential.authorization_code else None
        return VerifiedIdentity(subject=name, display_name=name, refresh_token=refresh_token)

    async def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
