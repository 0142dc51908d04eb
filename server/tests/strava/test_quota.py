from datetime import UTC, datetime

import httpx
import pytest

from roost.providers.strava.errors import StravaRateLimitedError
from roost.providers.strava.quota import RequestQuota

NOW = datetime(2027, 6, 15, 23, 5, tzinfo=UTC).timestamp()


def get_wait_seconds(status, headers, elapsed_seconds=0):
    quota = RequestQuota()
    limits = {"X-RateLimit-Limit": "200,2000", "X-ReadRateLimit-Limit": "100,1000"}
    quota.record_response(httpx.Response(status, headers=limits | headers), NOW)
    try:
        quota.raise_if_exhausted(NOW + elapsed_seconds)
    except StravaRateLimitedError as error:
        return error.retry_after_seconds
    return 0


@pytest.mark.parametrize(
    ("status", "headers", "expected_seconds"),
    [
        (200, {"X-ReadRateLimit-Usage": "99,999"}, 0),
        (200, {"X-ReadRateLimit-Usage": "100,500"}, 600),
        (200, {"X-ReadRateLimit-Usage": "100,1000"}, 3300),
        (429, {"X-RateLimit-Usage": "12,2001"}, 3300),
        (429, {}, 600),
    ],
)
def test_wait_lasts_until_the_exhausted_window_resets(status, headers, expected_seconds):
    assert get_wait_seconds(status, headers) == expected_seconds


def test_requests_resume_after_the_reset():
    assert get_wait_seconds(429, {}, elapsed_seconds=600) == 0
