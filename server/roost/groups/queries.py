from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from roost.auth.models import User
from roost.groups.models import Group, GroupMember, GroupRide, MemberStatus
from roost.groups.schemas import (
    GroupResponse,
    GroupRideResponse,
    GroupScheduleResponse,
    MemberResponse,
    RideSummaryResponse,
)

# Exceeds the longest ride, so that a ride in progress is always listed.
PAST_RIDE_WINDOW = timedelta(days=2)


def _get_rides_since() -> datetime:
    # Counted from midnight, so that an unchanged group gives an equal response.
    return datetime.combine(datetime.now(UTC), time.min, UTC) - PAST_RIDE_WINDOW


async def list_user_groups(session: AsyncSession, user_id: UUID) -> Sequence[Group]:
    statement = select(Group).join(GroupMember).where(GroupMember.user_id == user_id)
    return (await session.scalars(statement.order_by(GroupMember.joined_at))).all()


async def list_user_group_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """The ids are sorted, so that callers lock several groups in the same order."""
    statement = select(GroupMember.group_id).where(GroupMember.user_id == user_id)
    return (await session.scalars(statement.order_by(GroupMember.group_id))).all()


async def describe_groups(
    session: AsyncSession, groups: Sequence[Group], user_id: UUID
) -> list[GroupResponse]:
    """Add members and rides to `groups`, in a constant number of queries."""
    rides_since = _get_rides_since()
    responses = {
        group.id: GroupResponse(
            id=group.id,
            name=group.name,
            owner_id=group.owner_id,
            code=group.code if group.owner_id == user_id else None,
            members=[],
            rides=[],
            rides_since=rides_since,
        )
        for group in groups
    }
    select_members = (
        select(
            GroupMember.group_id,
            GroupMember.user_id,
            User.display_name,
            MemberStatus.band,
            MemberStatus.last_workout_date,
            MemberStatus.updated_at,
        )
        .join_from(GroupMember, User)
        .outerjoin(MemberStatus)
        .where(GroupMember.group_id.in_(responses))
        .order_by(GroupMember.joined_at)
    )
    for row in await session.execute(select_members):
        responses[row.group_id].members.append(MemberResponse.from_row(row))
    select_rides = (
        select(GroupRide)
        .options(selectinload(GroupRide.answers))
        .where(GroupRide.group_id.in_(responses), GroupRide.starts_at >= rides_since)
        .order_by(GroupRide.starts_at)
    )
    for ride in await session.scalars(select_rides):
        responses[ride.group_id].rides.append(GroupRideResponse.from_row(ride))
    return list(responses.values())


async def describe_group(session: AsyncSession, group: Group, user_id: UUID) -> GroupResponse:
    return (await describe_groups(session, [group], user_id))[0]


async def list_schedules(session: AsyncSession, user_id: UUID) -> list[GroupScheduleResponse]:
    rides_since = _get_rides_since()
    schedules = {
        group.id: GroupScheduleResponse(
            id=group.id, name=group.name, rides=[], rides_since=rides_since
        )
        for group in await list_user_groups(session, user_id)
    }
    is_going = GroupRide.answers.any(user_id=user_id, attendance="going")
    statement = select(
        GroupRide.id,
        GroupRide.group_id,
        GroupRide.date_time,
        GroupRide.planned_min,
        case((is_going, GroupRide.meet_point)).label("meet_point"),
    ).where(GroupRide.group_id.in_(schedules), GroupRide.starts_at >= rides_since)
    for row in await session.execute(statement.order_by(GroupRide.starts_at)):
        schedules[row.group_id].rides.append(RideSummaryResponse.from_row(row))
    return list(schedules.values())
