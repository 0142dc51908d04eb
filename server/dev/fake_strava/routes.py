from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Header, Request
from fastapi.responses import FileResponse, RedirectResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel

from dev.fake_strava.state import (
    CLIENT_ID,
    CLIENT_SECRET,
    FakeStrava,
    FaultError,
    JsonObject,
    create_activity,
)

MAX_PAGE_SIZE = 200

router = APIRouter()


class AuthorizationForm(BaseModel):
    is_approved: bool
    athlete_id: int
    scopes: list[str] = []


class TokenForm(BaseModel):
    client_id: str
    client_secret: str
    grant_type: str
    code: str = ""
    refresh_token: str = ""


async def get_strava(request: Request) -> FakeStrava:
    strava: FakeStrava = request.app.state.strava
    return strava


Strava = Annotated[FakeStrava, Depends(get_strava)]


async def get_athlete_id(strava: Strava, authorization: Annotated[str, Header()] = "") -> int:
    return strava.get_athlete_id(authorization.removeprefix("Bearer "))


AthleteId = Annotated[int, Depends(get_athlete_id)]


def _check_client(client_id: str, client_secret: str) -> None:
    if (client_id, client_secret) != (CLIENT_ID, CLIENT_SECRET):
        raise FaultError(HTTPStatus.UNAUTHORIZED, "Application", "", "invalid")


@router.get("/oauth/mobile/authorize")
async def show_authorization_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("authorize.html"))


@router.post("/oauth/mobile/authorize")
async def answer_authorization(
    strava: Strava, redirect_uri: str, state: str, form: Annotated[AuthorizationForm, Form()]
) -> RedirectResponse:
    answer = {"error": "access_denied"}
    if form.is_approved:
        code = strava.issue_code(form.athlete_id, form.scopes)
        answer = {"code": code, "scope": ",".join(["read", *form.scopes])}
    query = urlencode({"state": state} | answer)
    return RedirectResponse(f"{redirect_uri}?{query}", HTTPStatus.FOUND)


@router.post("/oauth/token")
async def issue_tokens(strava: Strava, form: Annotated[TokenForm, Form()]) -> JsonObject:
    _check_client(form.client_id, form.client_secret)
    if form.grant_type == "authorization_code":
        return strava.exchange_code(form.code)
    return strava.refresh_tokens(form.refresh_token)


@router.post("/oauth/revoke")
async def revoke_token(
    strava: Strava,
    credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    token: Annotated[str, Form()],
) -> None:
    _check_client(credentials.username, credentials.password)
    strava.revoke_token(token)


@router.get("/api/athlete")
async def get_athlete(athlete_id: AthleteId) -> JsonObject:
    return {"id": athlete_id}


@router.get("/api/athlete/activities")
async def list_activities(
    strava: Strava, athlete_id: AthleteId, after: int = 0, page: int = 1, per_page: int = 30
) -> list[JsonObject]:
    activities = [
        activity
        for activity in strava.athletes[athlete_id].list_visible_activities()
        if datetime.fromisoformat(activity["start_date"]).timestamp() > after
    ]
    page_size = min(per_page, MAX_PAGE_SIZE)
    return activities[(page - 1) * page_size : page * page_size]


@router.get("/api/activities/{activity_id}")
async def get_activity(strava: Strava, athlete_id: AthleteId, activity_id: int) -> JsonObject:
    for activity in strava.athletes[athlete_id].list_visible_activities():
        if activity["id"] == activity_id:
            return activity
    raise FaultError(HTTPStatus.NOT_FOUND, "Activity", "id", "invalid")


@router.put("/dev/athletes/{athlete_id}/activities")
async def replace_activities(strava: Strava, athlete_id: int, activities: list[JsonObject]) -> None:
    """Each activity needs an `id`. Its other fields default to those of `create_activity`."""
    strava.athletes[athlete_id].activities = [
        create_activity(activity["id"]) | activity for activity in activities
    ]


@router.delete("/dev/athletes/{athlete_id}/tokens")
async def revoke_athlete_tokens(strava: Strava, athlete_id: int) -> None:
    """Act as the athlete revoking Roost's access in Strava's settings."""
    strava.athletes[athlete_id].revoke_tokens()
