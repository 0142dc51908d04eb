"""Notices tell the riders who were going that a ride was moved or cancelled."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from roost.groups.models import Group, GroupRide, RideNotice
from roost.groups.schemas import RideChange, RideNoticeResponse

REPLACED_COLUMNS = ("id", "group_name", "kind", "date_time", "meet_point")
PREVIOUS_COLUMNS = ("previous_date_time", "previous_meet_point")


async def notify_going_riders(
    session: AsyncSession, group: Group, ride: GroupRide, change: RideChange
) -> None:
    """A rider has one notice per ride, which each change replaces."""
    values = {
        **dict(change),
        "ride_id": ride.id,
        "group_id": group.id,
        "group_name": group.name,
        "expires_at": change.get_latest_start() + timedelta(minutes=ride.planned_min),
    }
    rows = [
        {**values, "id": uuid4(), "user_id": answer.user_id}
        for answer in ride.answers
        if answer.attendance == "going" and answer.user_id != group.owner_id
    ]
    if not rows:
        return
    # An expired notice is no longer listed, so a new one must not inherit its previous values.
    is_expired = RideNotice.expires_at <= func.now()
    await session.execute(delete(RideNotice).where(RideNotice.ride_id == ride.id, is_expired))
    statement = insert(RideNotice).values(rows)
    # A rider who missed a move knows the cancelled ride only by its previous values.
    column_names = REPLACED_COLUMNS + (PREVIOUS_COLUMNS if change.kind == "moved" else ())
    expires_at = func.greatest(RideNotice.expires_at, statement.excluded.expires_at)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[RideNotice.user_id, RideNotice.ride_id],
            set_={
                "expires_at": expires_at,
                **{name: statement.excluded[name] for name in column_names},
            },
        )
    )


async def notify_group_deletion(session: AsyncSession, group: Group) -> None:
    statement = (
        select(GroupRide)
        .options(selectinload(GroupRide.answers))
        .where(GroupRide.group_id == group.id, GroupRide.starts_at > func.now())
    )
    for ride in await session.scalars(statement):
        await notify_going_riders(session, group, ride, RideChange.from_ride("cancelled", ride))


async def list_notices(session: AsyncSession, user_id: UUID) -> list[RideNoticeResponse]:
    statement = (
        select(RideNotice)
        .where(RideNotice.user_id == user_id, RideNotice.expires_at > func.now())
        .order_by(RideNotice.expires_at)
    )
    return [RideNoticeResponse.from_row(notice) for notice in await session.scalars(statement)]


async def dismiss_notice(session: AsyncSession, user_id: UUID, notice_id: UUID) -> None:
    await session.execute(delete(RideNotice).filter_by(user_id=user_id, id=notice_id))
