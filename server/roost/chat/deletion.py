from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.tokens import AuthenticatedUser
from roost.chat.models import ChatMessage
from roost.chat.schemas import MessageDeletionEvent, MessageKey
from roost.chat.service import get_message
from roost.context import AppContext
from roost.core.errors import ForbiddenError
from roost.groups.access import require_membership, require_socket_access
from roost.groups.events import emit_after_commit
from roost.groups.models import Group

ERASED_VALUES = {"text": "", "ride_change": None, "is_deleted": True}


def erase_message(message: ChatMessage) -> None:
    for name, value in ERASED_VALUES.items():
        setattr(message, name, value)


async def delete_message(
    context: AppContext, session: AsyncSession, group: Group, user_id: UUID, message_id: int
) -> None:
    message = await get_message(session, group.id, message_id)
    if user_id not in (message.user_id, group.owner_id):
        raise ForbiddenError(
            f"Only the author or the group owner can delete messageId {message_id}"
        )
    erase_message(message)
    payload = MessageDeletionEvent.from_row(message)
    await emit_after_commit(context, session, group.id, "chat:delete", payload)


async def delete_message_by_client_id(
    context: AppContext, user: AuthenticatedUser, key: MessageKey
) -> MessageDeletionEvent:
    """Handle `chat:delete`. A message that has not arrived is stored as deleted, to discard it."""
    await require_socket_access(context, user)
    upsert = (
        insert(ChatMessage)
        .values(user_id=user.id, **dict(key), **ERASED_VALUES)
        .on_conflict_do_update(
            index_elements=[ChatMessage.user_id, ChatMessage.client_id], set_=ERASED_VALUES
        )
        .returning(ChatMessage.id, ChatMessage.group_id)
    )
    async with context.database.open_session() as session:
        await require_membership(session, key.group_id, user.id)
        payload = MessageDeletionEvent.from_row((await session.execute(upsert)).one())
        await emit_after_commit(context, session, payload.group_id, "chat:delete", payload)
    return payload
