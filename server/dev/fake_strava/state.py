"""The athletes, tokens and request quota of the fake Strava server. They last until it stops."""

import secrets
import time
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

from roost.providers.strava.quota import WINDOW_SECONDS

CLIENT_ID = "1"
CLIENT_SECRET = "fake-strava-client-secret"
TOKEN_REUSE_SECONDS = 3600

JsonObject = dict[str, Any]

# An invented loop.
SAMPLE_POLYLINE = (
    "srsqGuqaj@cR_xAaf@qVwi@fnAwv@puB}NdgAtG`f@yXdd@ui@rK_LtyAfJncBhIhX|q@tcA~~@t_@`[p`@l[v[tFq"
    "YcCfP|Spg@~UcJpa@ba@h|@xeApi@ha@x_AmdArx@kaCmLwfAoq@ikAa`@yQaVqe@q`@u`BaIafA}BweAk]eR{L@}P"
    "g|@kYq]Fe]"
)


class FaultError(Exception):
    """Becomes a response with Strava's error body."""

    def __init__(self, status: HTTPStatus, resource: str, field_name: str, code: str) -> None:
        self.status = status
        self.detail = {"resource": resource, "field": field_name, "code": code}


def create_activity(activity_id: int, days_ago: int = 1, **overrides: object) -> JsonObject:
    """Return an activity that starts at 10:05 local time."""
    start = (datetime.now().astimezone() - timedelta(days=days_ago)).replace(hour=10, minute=5)
    return {
        "id": activity_id,
        "name": "Morning enduro",
        "sport_type": "EMountainBikeRide",
        "start_date": start.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:00Z"),
        "elapsed_time": 9300,
        "moving_time": 8400,
        "distance": 38400.0,
        "total_elevation_gain": 1120,
        "average_heartrate": 152.4,
        "map": {"summary_polyline": SAMPLE_POLYLINE},
        "trainer": False,
        "private": False,
    } | overrides


def _create_sample_activities() -> list[JsonObject]:
    return [
        create_activity(1, days_ago=5, name="Hill climbs", distance=21700.0, private=True),
        create_activity(2, days_ago=2, name="Long run", sport_type="Run", distance=24000.0),
        create_activity(3),
    ]


@dataclass
class FakeAthlete:
    activities: list[JsonObject] = field(default_factory=_create_sample_activities)
    scopes: list[str] = field(default_factory=list)
    refresh_token: str | None = None
    expiry_by_access_token: dict[str, int] = field(default_factory=dict)

    def revoke_tokens(self) -> None:
        self.refresh_token = None
        self.expiry_by_access_token.clear()

    def list_visible_activities(self) -> list[JsonObject]:
        if "activity:read_all" in self.scopes:
            return self.activities
        if "activity:read" in self.scopes:
            return [activity for activity in self.activities if not activity["private"]]
        raise FaultError(
            HTTPStatus.UNAUTHORIZED, "AccessToken", "activity:read_permission", "missing"
        )


class FakeStrava:
    def __init__(self) -> None:
        self.athletes: defaultdict[int, FakeAthlete] = defaultdict(FakeAthlete)
        self.token_lifetime_seconds = 6 * 3600
        self.read_limits = (10_000, 100_000)
        # The number of upcoming requests that fail with HTTP 500.
        self.failure_count = 0
        self.request_paths: list[str] = []
        self._athlete_ids_by_code: dict[str, int] = {}
        self._read_counts: Counter[tuple[int, float]] = Counter()

    def issue_code(self, athlete_id: int, scopes: list[str]) -> str:
        self.athletes[athlete_id].scopes = scopes
        code = secrets.token_hex(20)
        self._athlete_ids_by_code[code] = athlete_id
        return code

    def exchange_code(self, code: str) -> JsonObject:
        if code not in self._athlete_ids_by_code:
            raise FaultError(HTTPStatus.BAD_REQUEST, "AuthorizationCode", "code", "invalid")
        athlete_id = self._athlete_ids_by_code.pop(code)
        return self._issue_tokens(self.athletes[athlete_id]) | {"athlete": {"id": athlete_id}}

    def refresh_tokens(self, refresh_token: str) -> JsonObject:
        for athlete in self.athletes.values():
            if athlete.refresh_token == refresh_token:
                return self._issue_tokens(athlete)
        raise FaultError(HTTPStatus.BAD_REQUEST, "RefreshToken", "refresh_token", "invalid")

    def revoke_token(self, token: str) -> None:
        for athlete in self.athletes.values():
            if token == athlete.refresh_token or token in athlete.expiry_by_access_token:
                athlete.revoke_tokens()

    def get_athlete_id(self, access_token: str) -> int:
        for athlete_id, athlete in self.athletes.items():
            if athlete.expiry_by_access_token.get(access_token, 0) > time.time():
                return athlete_id
        raise FaultError(HTTPStatus.UNAUTHORIZED, "Athlete", "access_token", "invalid")

    def count_read(self) -> list[int]:
        """Return the usage of each window, including this read."""
        windows = [(seconds, time.time() // seconds) for seconds in WINDOW_SECONDS]
        self._read_counts.update(windows)
        return [self._read_counts[window] for window in windows]

    def _issue_tokens(self, athlete: FakeAthlete) -> JsonObject:
        """Rotate both tokens, unless the current access token has over an hour left."""
        now = int(time.time())
        access_token, expires_at = next(reversed(athlete.expiry_by_access_token.items()), ("", 0))
        if expires_at <= now + TOKEN_REUSE_SECONDS:
            access_token, expires_at = secrets.token_hex(20), now + self.token_lifetime_seconds
            athlete.expiry_by_access_token[access_token] = expires_at
            athlete.refresh_token = secrets.token_hex(20)
        return {
            "token_type": "Bearer",
            "access_token": access_token,
            "refresh_token": athlete.refresh_token,
            "expires_at": expires_at,
            "expires_in": expires_at - now,
        }
