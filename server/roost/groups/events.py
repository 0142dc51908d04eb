"""Recipients are read from PostgreSQL for each event, so no room can hold a stale member."""

from functools import partial
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import AuthSession
from roost.context import AppContext
from roost.core.database import run_after_commit
from roost.entitlements.models import Entitlement
from roost.entitlements.service import IS_ENTITLED
from roost.groups.models import GroupMember
from roost.groups.schemas import GroupEvent

SELECT_RECIPIENT_SESSIONS = (
    select(AuthSession.id)
    .select_from(GroupMember)
    .join(Entitlement, Entitlement.user_id == GroupMember.user_id)
    .join(AuthSession, AuthSession.user_id == GroupMember.user_id)
    .where(GroupMember.group_id == bindparam("group_id"), IS_ENTITLED)
)


async def emit_after_commit(
    context: AppContext, session: AsyncSession, group_id: UUID, event: str, payload: BaseModel
) -> None:
    """Send `event` to the riders who are entitled members at the time of this call."""
    session_ids = (await session.scalars(SELECT_RECIPIENT_SESSIONS, {"group_id": group_id})).all()
    run_after_commit(session, partial(context.sockets.emit_event, event, payload, session_ids))


async def announce_group_update(context: AppContext, session: AsyncSession, group_id: UUID) -> None:
    """Make phones refetch the group. Call it before a removal, to reach the removed rider too."""
    payload = GroupEvent(group_id=group_id)
    await emit_after_commit(context, session, group_id, "group:update", payload)
