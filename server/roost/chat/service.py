from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import User
from roost.chat.models import ChatMessage, UserBlock
from roost.chat.schemas import (
    ChatResponse,
    MessagePage,
    MessageResponse,
)
from roost.core.errors import NotFoundError
from roost.groups.models import GroupMember

PAGE_SIZE = 50
RECENT_MESSAGE_COUNT = 20
MAX_UNREAD_COUNT = 100

SELECT_MESSAGES = select(ChatMessage.__table__, User.display_name).join_from(ChatMessage, User)


class MessageNotFoundError(NotFoundError):
    code = "message_not_found"


def _is_visible_to(member: GroupMember) -> ColumnElement[bool]:
    is_author_blocked = exists().where(
        UserBlock.user_id == member.user_id, UserBlock.blocked_user_id == ChatMessage.user_id
    )
    return and_(
        ChatMessage.group_id == member.group_id,
        ~ChatMessage.is_deleted,
        or_(~is_author_blocked, ChatMessage.ride_change.is_not(None)),
    )


async def list_messages(
    session: AsyncSession, member: GroupMember, before_id: int | None, page_size: int = PAGE_SIZE
) -> MessagePage:
    statement = SELECT_MESSAGES.where(_is_visible_to(member)).order_by(ChatMessage.id.desc())
    if before_id is not None:
        statement = statement.where(ChatMessage.id < before_id)
    rows = (await session.execute(statement.limit(page_size + 1))).all()
    messages = [MessageResponse.from_row(row) for row in rows[:page_size]]
    return MessagePage(messages=messages, has_more=len(rows) > page_size)


async def _count_unread_messages(session: AsyncSession, member: GroupMember) -> int:
    # The inner limit bounds the scan for a new member of a long chat.
    newest_messages = (
        select(ChatMessage.user_id, ChatMessage.created_at)
        .where(_is_visible_to(member), ChatMessage.id > member.last_read_message_id)
        .order_by(ChatMessage.id.desc())
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    statement = select(func.count()).where(
        newest_messages.c.user_id != member.user_id, newest_messages.c.created_at > member.joined_at
    )
    return (await session.execute(statement)).scalar_one()


async def list_chats(session: AsyncSession, user_id: UUID) -> list[ChatResponse]:
    chats = []
    for member in await session.scalars(select(GroupMember).where(GroupMember.user_id == user_id)):
        page = await list_messages(session, member, None, RECENT_MESSAGE_COUNT)
        unread_count = await _count_unread_messages(session, member)
        chats.append(
            ChatResponse(group_id=member.group_id, unread_count=unread_count, **dict(page))
        )
    return chats


async def advance_read_marker(session: AsyncSession, member: GroupMember, message_id: int) -> None:
    await session.execute(
        update(GroupMember)
        .where(GroupMember.group_id == member.group_id, GroupMember.user_id == member.user_id)
        .where(GroupMember.last_read_message_id < message_id)
        .values(last_read_message_id=message_id)
    )


async def get_message(session: AsyncSession, group_id: UUID, message_id: int) -> ChatMessage:
    message = await session.get(ChatMessage, (group_id, message_id))
    if message is None or message.is_deleted:
        raise MessageNotFoundError(f"messageId {message_id} does not exist in group {group_id}")
    return message
