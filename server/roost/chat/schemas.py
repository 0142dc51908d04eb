from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from roost.core.schemas import MAX_SAFE_INTEGER, RowSchema, Schema, is_none
from roost.groups.schemas import RideChange


class MessageKey(Schema):
    """The payload of `chat:delete` from the app."""

    group_id: UUID
    client_id: str = Field(min_length=1, max_length=64)


class MessageRequest(MessageKey):
    """The payload of `chat:send`."""

    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]


class MessageResponse(RowSchema):
    id: int
    group_id: UUID
    user_id: UUID
    display_name: str | None
    client_id: str
    text: str
    created_at: datetime
    ride_change: RideChange | None = Field(default=None, exclude_if=is_none)


class MessageDeletionEvent(RowSchema):
    id: int
    group_id: UUID


class MessagePage(Schema):
    messages: list[MessageResponse] = Field(description="Newest first.")
    has_more: bool


class ChatResponse(MessagePage):
    group_id: UUID
    unread_count: int


class ReadMarkerRequest(Schema):
    message_id: int = Field(ge=1, le=MAX_SAFE_INTEGER)


class OwnMessageResponse(RowSchema):
    group_id: UUID
    group_name: str | None = Field(description="Null once the user has left the group.")
    text: str
    created_at: datetime


class BlockResponse(RowSchema):
    user_id: UUID
    display_name: str | None


class ReportResponse(RowSchema):
    message_id: int
    reported_at: datetime
    reporter_id: UUID
    author_id: UUID
    text: str
