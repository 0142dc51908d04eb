"""Streams a user's messages in batches, so that their count affects neither memory nor others."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import Text, and_, bindparam, exists, func, select

from roost.chat.models import ChatMessage
from roost.context import AppContext
from roost.core.scheduling import release_request_permits
from roost.groups.models import Group, GroupMember

BATCH_MESSAGE_COUNT = 1000
UTC_TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'

# An `OwnMessageResponse`. PostgreSQL serializes it, which keeps that work off the event loop.
MESSAGE_JSON = func.json_build_object(
    *("groupId", ChatMessage.group_id),
    *("groupName", Group.name),
    *("text", ChatMessage.text),
    *("createdAt", func.to_char(func.timezone("UTC", ChatMessage.created_at), UTC_TIME_FORMAT)),
)
IS_MEMBER = exists().where(
    GroupMember.group_id == Group.id, GroupMember.user_id == bindparam("user_id")
)
SELECT_BATCH = (
    select(ChatMessage.id, MESSAGE_JSON.cast(Text))
    .outerjoin(Group, and_(Group.id == ChatMessage.group_id, IS_MEMBER))
    .where(ChatMessage.user_id == bindparam("user_id"), ChatMessage.id > bindparam("after_id"))
    .where(~ChatMessage.is_deleted, ChatMessage.ride_change.is_(None))
    .order_by(ChatMessage.id)
    .limit(BATCH_MESSAGE_COUNT)
)


async def stream_own_messages(context: AppContext, user_id: UUID) -> AsyncIterator[str]:
    """Yield the parts of one JSON array."""
    # The account is locked for each batch instead, so that a slow download does not block it.
    await release_request_permits()
    yield "["
    after_id = 0
    while True:
        async with (
            context.scheduler.lock_account(user_id),
            context.database.connect_autocommit() as connection,
        ):
            parameters = {"user_id": user_id, "after_id": after_id}
            rows = (await connection.execute(SELECT_BATCH, parameters)).all()
        if not rows:
            break
        separator = "," if after_id else ""
        yield separator + ",".join(message_json for _, message_json in rows)
        after_id = rows[-1].id
    yield "]"
