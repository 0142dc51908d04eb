from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Path, Query
from fastapi.responses import RedirectResponse

from roost.auth.dependencies import CurrentUser
from roost.entitlements.dependencies import EntitledUser
from roost.http.dependencies import Context, DatabaseSession
from roost.strava import activities, authorization, service
from roost.strava.schemas import (
    RecordingResponse,
    StravaAuthorizationResponse,
    StravaCallbackQuery,
    StravaConnectionRequest,
    StravaConnectionResponse,
    StravaEvent,
)

DEEP_LINK_URL = "roost://connections"

router = APIRouter(tags=["strava"])

# Events carry no signature or token, so the secret is part of the subscribed URL.
VerifyToken = Annotated[str, Path(alias="verifyToken")]


@router.post("/strava/authorization")
async def start_strava_authorization(
    user: EntitledUser, context: Context
) -> StravaAuthorizationResponse:
    url = await authorization.start_authorization(context, user.id)
    return StravaAuthorizationResponse(url=url)


@router.get("/strava/callback", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def redirect_strava_callback(query: Annotated[StravaCallbackQuery, Query()]) -> str:
    """Pass Strava's answer to the app. It stores nothing, since any browser can call it."""
    return f"{DEEP_LINK_URL}?{urlencode(query.model_dump(exclude_none=True))}"


@router.get("/strava/connection")
async def get_strava_connection(user: CurrentUser, context: Context) -> StravaConnectionResponse:
    return await service.get_connection(context, user.id)


@router.put("/strava/connection")
async def connect_strava(
    body: StravaConnectionRequest, user: EntitledUser, context: Context
) -> StravaConnectionResponse:
    """Complete the authorization that this account started."""
    await authorization.complete_authorization(context, user.id, body)
    return await service.get_connection(context, user.id)


@router.delete("/strava/connection", status_code=HTTPStatus.NO_CONTENT)
async def disconnect_strava(user: CurrentUser, context: Context, session: DatabaseSession) -> None:
    """Revoke the tokens and remove Strava's values from every ride."""
    await service.disconnect_strava(context, session, user.id)


@router.get("/strava/activities")
async def list_strava_activities(
    user: EntitledUser,
    context: Context,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=90)] = 30,
) -> list[RecordingResponse]:
    return await activities.list_recordings(context, user.id, day_count)


@router.get("/strava/webhook/{verifyToken}")
async def validate_strava_webhook(
    verify_token: VerifyToken,
    challenge: Annotated[str, Query(alias="hub.challenge")],
    context: Context,
) -> dict[str, str]:
    service.check_verify_token(context, verify_token)
    return {"hub.challenge": challenge}


@router.post("/strava/webhook/{verifyToken}")
async def receive_strava_event(
    verify_token: VerifyToken, body: StravaEvent, context: Context
) -> None:
    service.check_verify_token(context, verify_token)
    await service.enqueue_event(context, body)
