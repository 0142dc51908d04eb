from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from roost.entitlements.dependencies import EntitledUser
from roost.groups import rides
from roost.groups.dependencies import JoinedGroup, OwnedGroup
from roost.groups.schemas import AnswerRequest, GroupRideRequest, GroupRideResponse
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(prefix="/groups/{groupId}/rides")

RideId = Annotated[UUID, Path(alias="rideId")]


@router.post("", status_code=HTTPStatus.CREATED)
async def schedule_group_ride(
    body: GroupRideRequest, group: OwnedGroup, context: Context, session: DatabaseSession
) -> GroupRideResponse:
    ride = await rides.schedule_ride(context, session, group, body)
    return GroupRideResponse.from_row(ride)


@router.put("/{rideId}", status_code=HTTPStatus.NO_CONTENT)
async def update_group_ride(
    ride_id: RideId,
    body: GroupRideRequest,
    group: OwnedGroup,
    context: Context,
    session: DatabaseSession,
) -> None:
    await rides.update_ride(context, session, await rides.get_ride(session, group, ride_id), body)


@router.delete("/{rideId}", status_code=HTTPStatus.NO_CONTENT)
async def cancel_group_ride(
    ride_id: RideId, group: OwnedGroup, context: Context, session: DatabaseSession
) -> None:
    await rides.cancel_ride(context, session, await rides.get_ride(session, group, ride_id))


@router.put("/{rideId}/answer", status_code=HTTPStatus.NO_CONTENT)
async def answer_group_ride(
    ride_id: RideId,
    body: AnswerRequest,
    user: EntitledUser,
    group: JoinedGroup,
    context: Context,
    session: DatabaseSession,
) -> None:
    ride = await rides.get_ride(session, group, ride_id)
    await rides.answer_ride(context, session, ride, user.id, body.attendance)
