from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import User
from roost.context import AppContext
from roost.groups.events import announce_group_update
from roost.groups.queries import list_user_group_ids


async def get_display_name(session: AsyncSession, user_id: UUID) -> str | None:
    return await session.scalar(select(User.display_name).where(User.id == user_id))


async def set_display_name(
    context: AppContext, session: AsyncSession, user_id: UUID, display_name: str
) -> None:
    if display_name == await get_display_name(session, user_id):
        return
    await session.execute(update(User).where(User.id == user_id).values(display_name=display_name))
    for group_id in await list_user_group_ids(session, user_id):
        await announce_group_update(context, session, group_id)
