from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from roost.entitlements.dependencies import EntitledUser
from roost.group_rides import service
from roost.groups.dependencies import IdempotencyKey, JoinedGroup, OwnedGroup
from roost.groups.schemas import AnswerRequest, GroupRideRequest, GroupRideResponse
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(prefix="/groups/{groupId}/rides", tags=["groups"])

RideId = Annotated[UUID, Path(alias="rideId")]


@router.post("", status_code=HTTPStatus.CREATED)
async def schedule_group_ride(
    body: GroupRideRequest,
    group: OwnedGroup,
    context: Context,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> GroupRideResponse:
    ride = await service.schedule_ride(context, session, group, body, idempotency_key)
    return GroupRideResponse.from_row(ride)


@router.put("/{rideId}", status_code=HTTPStatus.NO_CONTENT)
async def update_group_ride(
    ride_id: RideId,
    body: GroupRideRequest,
    group: OwnedGroup,
    context: Context,
    session: DatabaseSession,
) -> None:
    ride = await service.get_ride(session, group, ride_id)
    await service.update_ride(context, session, group, ride, body)


@router.delete("/{rideId}", status_code=HTTPStatus.NO_CONTENT)
async def cancel_group_ride(
    ride_id: RideId, group: OwnedGroup, context: Context, session: DatabaseSession
) -> None:
    ride = await service.get_ride(session, group, ride_id)
    await service.cancel_ride(context, session, group, ride)


@router.put("/{rideId}/answer", status_code=HTTPStatus.NO_CONTENT)
async def answer_group_ride(
    ride_id: RideId,
    body: AnswerRequest,
    user: EntitledUser,
    group: JoinedGroup,
    context: Context,
    session: DatabaseSession,
) -> None:
    ride = await service.get_ride(session, group, ride_id)
    await service.answer_ride(context, session, ride, user.id, body.attendance)
