from contextlib import suppress
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roost.auth.models import User
from roost.context import AppContext
from roost.core.errors import NotFoundError
from roost.entitlements.models import Entitlement
from roost.entitlements.service import IS_ENTITLED
from roost.groups.access import lock_group_as_member
from roost.groups.codes import generate_code
from roost.groups.errors import (
    GroupFullError,
    GroupNotFoundError,
    TooManyGroupsError,
    UnknownCodeError,
)
from roost.groups.events import announce_group_update
from roost.groups.models import Group, GroupMember, GroupRide, GroupRideAnswer, RideNotice
from roost.groups.notices import notify_group_deletion
from roost.groups.queries import list_user_group_ids

MAX_MEMBER_COUNT = 100
MAX_GROUPS_PER_USER = 20


async def create_group(
    context: AppContext,
    session: AsyncSession,
    user_id: UUID,
    name: str,
    idempotency_key: str | None = None,
) -> Group:
    await _lock_user(session, user_id)
    statement = select(Group).filter_by(owner_id=user_id, idempotency_key=idempotency_key)
    if idempotency_key and (existing_group := await session.scalar(statement)):
        return existing_group
    code = await _generate_unused_code(session)
    group = Group(name=name, owner_id=user_id, code=code, idempotency_key=idempotency_key)
    session.add(group)
    await session.flush()
    await _add_member(context, session, group, user_id)
    return group


async def join_group(context: AppContext, session: AsyncSession, user_id: UUID, code: str) -> Group:
    """Joining again succeeds, so that a retry after a lost response does."""
    await context.rate_limiter.enforce_limit(
        context.settings.join_rate_limit, scope="join", key=user_id
    )
    statement = select(Group).where(Group.code == code).with_for_update(key_share=True)
    group = await session.scalar(statement)
    if group is None:
        raise UnknownCodeError(f"code {code!r} matches no group")
    await _lock_user(session, user_id)
    if await session.get(GroupMember, (group.id, user_id)) is None:
        await _add_member(context, session, group, user_id)
    return group


async def rename_group(context: AppContext, session: AsyncSession, group: Group, name: str) -> None:
    group.name = name
    await announce_group_update(context, session, group.id)


async def delete_group(context: AppContext, session: AsyncSession, group: Group) -> None:
    await announce_group_update(context, session, group.id)
    await notify_group_deletion(session, group)
    await session.delete(group)


async def remove_member(
    context: AppContext, session: AsyncSession, group: Group, user_id: UUID
) -> None:
    if await session.get(GroupMember, (group.id, user_id)) is None:
        raise NotFoundError(f"userId {user_id} is not a member of group {group.id}")
    # The previous code would let the removed rider rejoin.
    group.code = await _generate_unused_code(session)
    await _delete_membership(context, session, group, user_id)


async def leave_group(
    context: AppContext, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    group = await lock_group_as_member(session, group_id, user_id)
    await _delete_membership(context, session, group, user_id)


async def lock_user_groups(session: AsyncSession, user_id: UUID) -> None:
    statement = select(Group.id).join(GroupMember).where(GroupMember.user_id == user_id)
    await session.execute(statement.order_by(Group.id).with_for_update(of=Group, key_share=True))


async def leave_all_groups(context: AppContext, session: AsyncSession, user_id: UUID) -> None:
    for group_id in await list_user_group_ids(session, user_id):
        # The owner may have removed the user since the list was read.
        with suppress(GroupNotFoundError):
            await leave_group(context, session, group_id, user_id)
    await session.flush()


async def _lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the user's new memberships. To avoid deadlocks, lock an existing group first."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def _generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = generate_code()
        if not await session.scalar(select(exists().where(Group.code == code))):
            return code


async def _count_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(condition))).scalar_one()


async def _add_member(
    context: AppContext, session: AsyncSession, group: Group, user_id: UUID
) -> None:
    if await _count_memberships(session, GroupMember.group_id == group.id) >= MAX_MEMBER_COUNT:
        raise GroupFullError(
            f"Group {group.id} already has {MAX_MEMBER_COUNT} members", {"limit": MAX_MEMBER_COUNT}
        )
    if await _count_memberships(session, GroupMember.user_id == user_id) >= MAX_GROUPS_PER_USER:
        raise TooManyGroupsError(
            f"User {user_id} is already in {MAX_GROUPS_PER_USER} groups",
            {"limit": MAX_GROUPS_PER_USER},
        )
    session.add(GroupMember(group_id=group.id, user_id=user_id))
    await announce_group_update(context, session, group.id)


async def _delete_membership(
    context: AppContext, session: AsyncSession, group: Group, user_id: UUID
) -> None:
    await announce_group_update(context, session, group.id)
    is_in_group = GroupMember.group_id == group.id
    await session.execute(delete(GroupMember).where(is_in_group, GroupMember.user_id == user_id))
    ride_ids = select(GroupRide.id).where(GroupRide.group_id == group.id)
    await session.execute(
        delete(GroupRideAnswer).where(
            GroupRideAnswer.user_id == user_id, GroupRideAnswer.ride_id.in_(ride_ids)
        )
    )
    await session.execute(
        delete(RideNotice).filter_by(user_id=user_id, group_id=group.id, kind="moved")
    )
    if group.owner_id == user_id:
        await _transfer_ownership(session, group)


async def _transfer_ownership(session: AsyncSession, group: Group) -> None:
    """Prefer an entitled member, because a lapsed owner can neither invite nor schedule."""
    is_entitled = exists().where(Entitlement.user_id == GroupMember.user_id, IS_ENTITLED)
    successor_id = await session.scalar(
        select(GroupMember.user_id)
        .where(GroupMember.group_id == group.id)
        .order_by(is_entitled.desc(), GroupMember.joined_at)
        .limit(1)
    )
    if successor_id is None:
        await session.delete(group)
    else:
        group.owner_id = successor_id
