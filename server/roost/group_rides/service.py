from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from roost.chat.ride_lines import post_ride_line
from roost.context import AppContext
from roost.groups.errors import RideDateError, RideNotFoundError, TooManyRidesError
from roost.groups.events import emit_after_commit
from roost.groups.models import Attendance, Group, GroupRide, GroupRideAnswer
from roost.groups.notices import notify_going_riders
from roost.groups.schemas import GroupRideEvent, GroupRideRequest, RideChange

MAX_UPCOMING_RIDE_COUNT = 50
MAX_LEAD_TIME = timedelta(days=731)


async def get_ride(session: AsyncSession, group: Group, ride_id: UUID) -> GroupRide:
    ride = await session.get(GroupRide, ride_id, options=[selectinload(GroupRide.answers)])
    if ride is None or ride.group_id != group.id:
        raise RideNotFoundError(f"rideId {ride_id} does not exist in group {group.id}")
    return ride


async def schedule_ride(
    context: AppContext,
    session: AsyncSession,
    group: Group,
    request: GroupRideRequest,
    idempotency_key: str | None,
) -> GroupRide:
    statement = select(GroupRide.id).filter_by(group_id=group.id, idempotency_key=idempotency_key)
    if idempotency_key and (existing_ride_id := await session.scalar(statement)):
        return await get_ride(session, group, existing_ride_id)
    await _enforce_ride_limit(session, group)
    ride = GroupRide(
        group_id=group.id, created_by=group.owner_id, idempotency_key=idempotency_key, answers=[]
    )
    _apply_request(ride, request)
    session.add(ride)
    await session.flush()
    await _announce_ride(context, session, ride)
    await post_ride_line(context, session, group, RideChange.from_ride("scheduled", ride))
    return ride


async def update_ride(
    context: AppContext,
    session: AsyncSession,
    group: Group,
    ride: GroupRide,
    request: GroupRideRequest,
) -> None:
    change = RideChange.from_ride("moved", ride, request)
    previous_values = (ride.starts_at, ride.meet_point)
    _apply_request(ride, request)
    await _announce_ride(context, session, ride)
    if (ride.starts_at, ride.meet_point) != previous_values:
        await post_ride_line(context, session, group, change)
        await notify_going_riders(session, group, ride, change)


async def cancel_ride(
    context: AppContext, session: AsyncSession, group: Group, ride: GroupRide
) -> None:
    change = RideChange.from_ride("cancelled", ride)
    await _announce_ride(context, session, ride, is_cancelled=True)
    await post_ride_line(context, session, group, change)
    await notify_going_riders(session, group, ride, change)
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


async def _enforce_ride_limit(session: AsyncSession, group: Group) -> None:
    count_upcoming = select(func.count()).where(
        GroupRide.group_id == group.id, GroupRide.starts_at > func.now()
    )
    if (await session.execute(count_upcoming)).scalar_one() >= MAX_UPCOMING_RIDE_COUNT:
        raise TooManyRidesError(
            f"Group {group.id} already has {MAX_UPCOMING_RIDE_COUNT} upcoming rides",
            {"limit": MAX_UPCOMING_RIDE_COUNT},
        )


def _apply_request(ride: GroupRide, request: GroupRideRequest) -> None:
    starts_at = datetime.fromisoformat(request.date_time)
    now = datetime.now(UTC)
    if not now - timedelta(minutes=request.planned_min) < starts_at < now + MAX_LEAD_TIME:
        raise RideDateError(
            f"dateTime {request.date_time} must be less than plannedMin={request.planned_min} "
            f"minutes in the past and less than {MAX_LEAD_TIME.days} days in the future"
        )
    ride.date_time = request.date_time
    ride.starts_at = starts_at
    ride.meet_point = request.meet_point
    ride.planned_min = request.planned_min
    ride.intensity = request.intensity


async def _announce_ride(
    context: AppContext, session: AsyncSession, ride: GroupRide, *, is_cancelled: bool = False
) -> None:
    payload = GroupRideEvent.from_row(ride)
    payload.is_cancelled = is_cancelled
    await emit_after_commit(context, session, ride.group_id, "group:ride", payload)
