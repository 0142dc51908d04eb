from typing import Literal
from uuid import UUID

from pydantic import Field

from roost.core.schemas import Schema

MAX_DISPLAY_NAME_LENGTH = 40


class SignInRequest(Schema):
    provider: Literal["apple", "google"]
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: str | None = Field(default=None, max_length=256)
    authorization_code: str | None = Field(default=None, max_length=1024)
    display_name: str | None = Field(default=None, max_length=200)


class SignInResponse(Schema):
    token: str
    user_id: UUID
