import asyncio
import time
from dataclasses import dataclass, field
from datetime import datetime
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, RootModel, ValidationError

from roost.providers.strava.errors import StravaExpiredError, StravaUnavailableError
from roost.providers.strava.quota import RequestQuota
from roost.providers.strava.responses import Activity, Athlete, Fault, Grant, Tokens

PUBLIC_SCOPE = "activity:read"
PRIVATE_SCOPE = "activity:read_all"
PAGE_SIZE = 200
MAX_PAGE_COUNT = 10

BodyT = TypeVar("BodyT", bound=BaseModel)


@dataclass(frozen=True, kw_only=True)
class StravaConfig:
    oauth_url: str
    api_url: str
    callback_url: str
    client_id: str
    client_secret: str = field(repr=False)
    webhook_verify_token: str = field(repr=False)


def _create_response_error(response: httpx.Response) -> StravaUnavailableError:
    path, status_code = response.url.path, response.status_code
    return StravaUnavailableError(f"Strava sent an unusable HTTP {status_code} response for {path}")


def _parse_body(response: httpx.Response, model: type[BodyT]) -> BodyT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise _create_response_error(response) from error


class StravaClient:
    """Its methods raise the errors of `roost.providers.strava.errors`."""

    def __init__(self, http_client: httpx.AsyncClient, config: StravaConfig) -> None:
        self.config = config
        self.refresh_lock = asyncio.Lock()
        self._http_client = http_client
        self._quota = RequestQuota()

    def create_authorization_url(self, state: str) -> str:
        parameters = {
            "client_id": self.config.client_id,
            "redirect_uri": self.config.callback_url,
            "response_type": "code",
            # With "auto", a rider who unticked a scope might not be asked again.
            "approval_prompt": "force",
            "scope": f"{PUBLIC_SCOPE},{PRIVATE_SCOPE}",
            "state": state,
        }
        return str(httpx.URL(f"{self.config.oauth_url}/mobile/authorize", params=parameters))

    async def exchange_code(self, code: str) -> Grant:
        return await self._request_tokens(Grant, grant_type="authorization_code", code=code)

    async def refresh_tokens(self, token: str) -> Tokens:
        return await self._request_tokens(Tokens, grant_type="refresh_token", refresh_token=token)

    async def revoke_token(self, token: str) -> None:
        response = await self._send_request(
            "POST",
            f"{self.config.oauth_url}/revoke",
            auth=(self.config.client_id, self.config.client_secret),
            data={"token": token},
        )
        if not response.is_success:
            raise _create_response_error(response)

    async def get_athlete(self, access_token: str) -> Athlete:
        return _parse_body(await self._get_resource(access_token, "/athlete"), Athlete)

    async def find_activity(self, access_token: str, activity_id: int) -> Activity | None:
        response = await self._get_resource(access_token, f"/activities/{activity_id}")
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        return _parse_body(response, Activity)

    async def list_activities(self, access_token: str, after: datetime) -> list[Activity]:
        activities: list[Activity] = []
        parameters = {"after": int(after.timestamp()), "per_page": PAGE_SIZE}
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            response = await self._get_resource(
                access_token, "/athlete/activities", page=page_number, **parameters
            )
            page = _parse_body(response, RootModel[list[Activity]]).root
            # A page can be short without being the last, so only an empty one ends the list.
            if not page:
                break
            activities.extend(page)
        return activities

    async def _request_tokens(self, model: type[BodyT], **fields: str) -> BodyT:
        fields |= {"client_id": self.config.client_id, "client_secret": self.config.client_secret}
        response = await self._send_request("POST", f"{self.config.oauth_url}/token", data=fields)
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
            resources = [detail.resource for detail in _parse_body(response, Fault).errors]
            if "Application" in resources:
                raise StravaUnavailableError(
                    "Strava refused STRAVA_CLIENT_ID or STRAVA_CLIENT_SECRET"
                )
            raise StravaExpiredError(f"Strava refused the {fields['grant_type']} grant")
        return _parse_body(response, model)

    async def _get_resource(self, access_token: str, path: str, **params: int) -> httpx.Response:
        self._quota.raise_if_exhausted(time.time())
        headers = {"Authorization": f"Bearer {access_token}"}
        url = self.config.api_url + path
        response = await self._send_request("GET", url, headers=headers, params=params)
        now = time.time()
        self._quota.record_response(response, now)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            self._quota.raise_if_exhausted(now)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            raise StravaExpiredError(f"Strava refused the access token for GET {path}")
        return response

    async def _send_request(self, method: str, url: str, **options: Any) -> httpx.Response:  # noqa: ANN401
        try:
            return await self._http_client.request(method, url, **options)
        except httpx.HTTPError as error:
            raise StravaUnavailableError(
                f"{method} to Strava failed with {type(error).__name__}"
            ) from error
