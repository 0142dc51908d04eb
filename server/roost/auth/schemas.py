from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from roost.core.schemas import Schema

MAX_DISPLAY_NAME_LENGTH = 40
MAX_STORED_ACCOUNT_COUNT = 20

StoredAccountStatus = Literal["owned", "deleted", "unrelated"]


class AccountOwner(Schema):
    """The identity that held an account at `verifiedAt`. A phone stores it with the records."""

    identity_digest: str = Field(pattern=r"^[0-9a-f]{64}$")
    verified_at: AwareDatetime


class StoredAccount(Schema):
    user_id: UUID
    owner: AccountOwner | None = None


class SignInRequest(Schema):
    provider: Literal["apple", "google"]
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: str | None = Field(default=None, max_length=256)
    authorization_code: str | None = Field(default=None, max_length=1024)
    display_name: str | None = Field(default=None, max_length=200)
    stored_accounts: list[StoredAccount] = Field(
        default=[],
        max_length=MAX_STORED_ACCOUNT_COUNT,
        description="The accounts whose records the phone holds.",
    )


class SignInResponse(Schema):
    token: str
    user_id: UUID
    owner: AccountOwner
    stored_account_statuses: dict[UUID, StoredAccountStatus]
