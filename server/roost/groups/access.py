"""Access checks. A non-member gets the same error as for a group that does not exist."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.service import SELECT_AUTH_SESSION
from roost.auth.tokens import AuthenticatedUser
from roost.context import AppContext
from roost.core.errors import ForbiddenError, UnauthorizedError
from roost.entitlements.service import require_entitlement
from roost.groups.errors import GroupNotFoundError
from roost.groups.models import Group, GroupMember


async def require_membership(session: AsyncSession, group_id: UUID, user_id: UUID) -> GroupMember:
    member = await session.get(GroupMember, (group_id, user_id))
    if member is None:
        raise GroupNotFoundError(group_id, user_id)
    return member


async def lock_group_as_member(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    """Serialize changes to one group. FOR NO KEY UPDATE does not block new chat messages."""
    group = await session.get(Group, group_id, with_for_update={"key_share": True})
    if group is None:
        raise GroupNotFoundError(group_id, user_id)
    await require_membership(session, group_id, user_id)
    return group


async def lock_group_as_owner(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    group = await lock_group_as_member(session, group_id, user_id)
    if group.owner_id != user_id:
        raise ForbiddenError(f"User {user_id} is not the owner of group {group_id}")
    return group


async def require_socket_access(context: AppContext, user: AuthenticatedUser) -> None:
    """Raise if `user` has signed out or lapsed since the handshake."""
    async with context.database.connect_autocommit() as connection:
        if not await connection.scalar(SELECT_AUTH_SESSION, {"session_id": user.session_id}):
            raise UnauthorizedError(f"The session token of user {user.id} is revoked")
    await require_entitlement(context, user.id)
