import math
from http import HTTPStatus

import httpx

from roost.providers.strava.errors import StravaRateLimitedError

# Each header holds one value per window. The windows reset on the quarter hour and at midnight UTC.
WINDOW_SECONDS = (900, 86_400)
HEADER_PREFIXES = ("X-RateLimit", "X-ReadRateLimit")


def _parse_counts(response: httpx.Response, header_name: str) -> list[int]:
    return [int(count) for count in response.headers.get_list(header_name, split_commas=True)]


class RequestQuota:
    """Stops requests until an exhausted window resets, since Strava also counts rejected ones.

    `now` is in seconds since the epoch.
    """

    def __init__(self) -> None:
        self._reset_time = 0.0

    def record_response(self, response: httpx.Response, now: float) -> None:
        exhausted_windows = [
            window_seconds
            for prefix in HEADER_PREFIXES
            for window_seconds, usage, limit in zip(
                WINDOW_SECONDS,
                _parse_counts(response, f"{prefix}-Usage"),
                _parse_counts(response, f"{prefix}-Limit"),
                strict=False,
            )
            if usage >= limit
        ]
        if exhausted_windows or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            window_seconds = max(exhausted_windows, default=WINDOW_SECONDS[0])
            self._reset_time = (now // window_seconds + 1) * window_seconds

    def raise_if_exhausted(self, now: float) -> None:
        if now < self._reset_time:
            retry_after_seconds = math.ceil(self._reset_time - now)
            raise StravaRateLimitedError(
                f"Strava's request quota resets in {retry_after_seconds} s", retry_after_seconds
            )
