from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import User
from roost.chat.deletion import erase_message
from roost.chat.models import ChatMessage, MessageReport, UserBlock
from roost.chat.schemas import BlockResponse, ReportResponse
from roost.chat.service import MessageNotFoundError, get_message
from roost.core.errors import ForbiddenError
from roost.groups.models import GroupMember


async def report_message(session: AsyncSession, member: GroupMember, message_id: int) -> None:
    message = await get_message(session, member.group_id, message_id)
    statement = insert(MessageReport).values(
        message_id=message.id,
        reporter_id=member.user_id,
        author_id=message.user_id,
        text=message.text,
    )
    await session.execute(statement.on_conflict_do_nothing())


async def list_reports(session: AsyncSession) -> list[ReportResponse]:
    reports = await session.scalars(select(MessageReport).order_by(MessageReport.reported_at))
    return [ReportResponse.from_row(report) for report in reports]


async def resolve_reports(session: AsyncSession, message_id: int, *, should_delete: bool) -> int:
    """Remove the reports of a message and return their count."""
    statement = delete(MessageReport).where(MessageReport.message_id == message_id)
    reporter_ids = (await session.scalars(statement.returning(MessageReport.reporter_id))).all()
    message = await session.scalar(select(ChatMessage).where(ChatMessage.id == message_id))
    if should_delete and reporter_ids and message:
        erase_message(message)
    return len(reporter_ids)


async def block_user(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise ForbiddenError(f"userId {blocked_user_id} is the authenticated user")
    # The list of blocks shows names, so it accepts only riders whose name the user already sees.
    has_visible_message = exists().where(
        GroupMember.user_id == user_id,
        ChatMessage.group_id == GroupMember.group_id,
        ChatMessage.user_id == blocked_user_id,
    )
    if not await session.scalar(select(has_visible_message)):
        raise MessageNotFoundError(f"userId {blocked_user_id} has no message in the user's groups")
    statement = insert(UserBlock).values(user_id=user_id, blocked_user_id=blocked_user_id)
    await session.execute(statement.on_conflict_do_nothing())


async def unblock_user(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.execute(
        delete(UserBlock).filter_by(user_id=user_id, blocked_user_id=blocked_user_id)
    )


async def list_blocks(session: AsyncSession, user_id: UUID) -> list[BlockResponse]:
    statement = (
        select(User.id.label("user_id"), User.display_name)
        .join(UserBlock, UserBlock.blocked_user_id == User.id)
        .where(UserBlock.user_id == user_id)
        .order_by(User.display_name)
    )
    return [BlockResponse.from_row(row) for row in await session.execute(statement)]
