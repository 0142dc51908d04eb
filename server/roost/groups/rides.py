from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from roost.context import AppContext
from roost.groups.errors import RideDateError, RideNotFoundError, TooManyRidesError
from roost.groups.events import emit_after_commit
from roost.groups.models import Attendance, Group, GroupRide, GroupRideAnswer
from roost.groups.schemas import GroupRideEvent, GroupRideRequest

MAX_UPCOMING_RIDE_COUNT = 50
MAX_LEAD_TIME = timedelta(days=731)


async def get_ride(session: AsyncSession, group: Group, ride_id: UUID) -> GroupRide:
    ride = await session.get(GroupRide, ride_id, options=[selectinload(GroupRide.answers)])
    if ride is None or ride.group_id != group.id:
        raise RideNotFoundError("The group has no ride with this rideId")
    return ride


async def schedule_ride(
    context: AppContext, session: AsyncSession, group: Group, request: GroupRideRequest
) -> GroupRide:
    """Update the ride with this start and meeting point if it exists, so a retry adds none."""
    same_ride_id = await session.scalar(
        select(GroupRide.id).where(
            GroupRide.group_id == group.id,
            GroupRide.date_time == request.date_time,
            GroupRide.meet_point == request.meet_point,
        )
    )
    if same_ride_id:
        ride = await get_ride(session, group, same_ride_id)
    else:
        ride = await _add_ride(session, group)
    await update_ride(context, session, ride, request)
    return ride


async def _add_ride(session: AsyncSession, group: Group) -> GroupRide:
    count_upcoming = select(func.count()).where(
        GroupRide.group_id == group.id, GroupRide.starts_at > func.now()
    )
    if (await session.execute(count_upcoming)).scalar_one() >= MAX_UPCOMING_RIDE_COUNT:
        raise TooManyRidesError(
            f"A group has at most {MAX_UPCOMING_RIDE_COUNT} upcoming rides",
            {"limit": MAX_UPCOMING_RIDE_COUNT},
        )
    ride = GroupRide(group_id=group.id, created_by=group.owner_id, answers=[])
    session.add(ride)
    return ride


async def update_ride(
    context: AppContext, session: AsyncSession, ride: GroupRide, request: GroupRideRequest
) -> None:
    starts_at = datetime.fromisoformat(request.date_time)
    now = datetime.now(UTC)
    if not now - timedelta(minutes=request.planned_min) < starts_at < now + MAX_LEAD_TIME:
        raise RideDateError(
            f"The ride must end in the future and start within {MAX_LEAD_TIME.days} days"
        )
    ride.date_time = request.date_time
    ride.starts_at = starts_at
    ride.meet_point = request.meet_point
    ride.planned_min = request.planned_min
    ride.intensity = request.intensity
    await session.flush()
    await _announce_ride(context, session, ride)


async def cancel_ride(context: AppContext, session: AsyncSession, ride: GroupRide) -> None:
    await _announce_ride(context, session, ride, is_cancelled=True)
    await session.delete(ride)


async def answer_ride(
    context: AppContext,
    session: AsyncSession,
    ride: GroupRide,
    user_id: UUID,
    attendance: Attendance,
) -> None:
    answer = next((answer for answer in ride.answers if answer.user_id == user_id), None)
    if answer is None:
        ride.answers.append(GroupRideAnswer(user_id=user_id, attendance=attendance))
    else:
        answer.attendance = attendance
    await _announce_ride(context, session, ride)


async def _announce_ride(
    context: AppContext, session: AsyncSession, ride: GroupRide, *, is_cancelled: bool = False
) -> None:
    payload = GroupRideEvent.from_row(ride)
    payload.is_cancelled = is_cancelled
    await emit_after_commit(context, session, ride.group_id, "group:ride", payload)
