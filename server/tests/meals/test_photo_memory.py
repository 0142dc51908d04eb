import asyncio

import psutil
import pytest

from tests.support.language_model import grant_consent
from tests.support.photos import create_photo
from tests.support.processes import create_api_process
from tests.support.riders import Rider

MAX_RESIDENT_BYTES = 500_000_000
SAMPLE_INTERVAL_SECONDS = 0.005


async def post_photo_as_new_rider(server_url, name, photo):
    async with Rider(base_url=server_url, trust_env=False, timeout=None) as rider:
        await rider.sign_in(name)
        await rider.start_trial()
        await grant_consent(rider)
        return (await rider.post("/ai/meal", files={"photo": photo})).status_code


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(
    ("image_format", "options", "expected_status"),
    [
        ("JPEG", {"size": (8000, 8000), "progressive": True, "subsampling": "4:2:2"}, 200),
        ("PNG", {"size": (8000, 8000), "mode": "RGBA"}, 413),
        ("WEBP", {"size": (4000, 3250), "mode": "RGBA", "lossless": True, "method": 0}, 200),
    ],
)
async def test_four_large_photos_take_under_500_megabytes(
    database_url, image_format, options, expected_status
):
    photo = create_photo(image_format, **options)
    async with create_api_process(database_url) as server:
        statuses = asyncio.gather(
            *(post_photo_as_new_rider(server.url, name, photo) for name in "abcd")
        )
        peak_bytes = 0
        while not statuses.done():
            peak_bytes = max(peak_bytes, psutil.Process(server.pid).memory_info().rss)
            await asyncio.wait([statuses], timeout=SAMPLE_INTERVAL_SECONDS)

    assert statuses.result() == [expected_status] * 4
    assert peak_bytes < MAX_RESIDENT_BYTES
