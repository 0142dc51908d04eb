import pytest
from socketio import exceptions

from tests.support.groups import RecordingSocket
from tests.support.http import get_error
from tests.support.sync import create_drink_mutations, post_sync

OUTDATED_HEADERS = {"X-App-Version": "1.9.9"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"minimum_app_version": "1.10.0"})


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [("1.9.9", 426), ("1.10.0", 200), ("2.0.0", 200), ("latest", 422), ("1.10", 422)],
)
async def test_version_is_compared_with_the_minimum(rider, version, expected_status):
    response = await rider.get("/entitlement", headers={"X-App-Version": version})

    assert response.status_code == expected_status


async def test_request_without_a_version_is_served(rider):
    assert (await rider.get("/entitlement")).status_code == 200


async def test_outdated_app_changes_no_record(rider):
    body = {"cursor": 0, "mutations": create_drink_mutations(1)}

    response = await rider.post("/sync", json=body, headers=OUTDATED_HEADERS)

    assert get_error(response) == (426, "update_required")
    assert (await post_sync(rider))["records"] == []


async def test_outdated_app_can_sign_out(rider):
    assert (await rider.delete("/auth/session", headers=OUTDATED_HEADERS)).status_code == 204


async def test_outdated_app_learns_of_a_deletion(rider):
    await rider.delete("/account")

    response = await rider.get("/entitlement", headers=OUTDATED_HEADERS)

    assert get_error(response) == (401, "account_deleted")


async def test_handshake_of_an_outdated_app_is_refused(rider, server_url):
    socket = RecordingSocket()

    with pytest.raises(exceptions.ConnectionError):
        await socket.open(server_url, rider.token, appVersion="1.9.9")

    assert socket.refusal["data"]["code"] == "update_required"
