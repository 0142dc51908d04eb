import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from roost.entitlements.dependencies import EntitledUser
from roost.entitlements.models import Entitlement
from tests.support.http import get_error
from tests.support.riders import create_receipt_body


@pytest.fixture(autouse=True)
def add_locked_route(app, database):
    @app.get("/locked")
    async def count_held_connections(user: EntitledUser) -> int:
        return database.engine.pool.checkedout()


async def move_expiry_to_the_past(database):
    async with database.open_session() as session:
        expires_at = datetime.now(UTC) - timedelta(seconds=1)
        await session.execute(update(Entitlement).values(expires_at=expires_at))


async def get_state(rider):
    return (await rider.get("/entitlement")).json()["state"]


async def test_new_account_is_expired_with_a_trial_available(rider):
    response = await rider.get("/entitlement")

    assert response.json() == {"state": "expired", "expiresAt": None, "isTrialAvailable": True}


async def test_trial_lasts_seven_days_whatever_the_app_claims(rider):
    earliest_expiry = datetime.now(UTC) + timedelta(days=7)
    body = {"state": "trial", "expiresAt": "2100-01-01T00:00:00Z"}

    entitlement = (await rider.put("/entitlement", json=body)).json()

    latest_expiry = datetime.now(UTC) + timedelta(days=7)
    assert (entitlement["state"], entitlement["isTrialAvailable"]) == ("trial", False)
    assert earliest_expiry <= datetime.fromisoformat(entitlement["expiresAt"]) <= latest_expiry


@pytest.mark.usefixtures("overlapping_requests")
async def test_repeated_trial_requests_do_not_extend_the_trial(rider):
    requests = [rider.put("/entitlement", json={"state": "trial"}) for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert len({response.json()["expiresAt"] for response in responses}) == 1


async def test_trial_expires_by_the_server_clock(entitled_rider, database):
    await move_expiry_to_the_past(database)

    assert await get_state(entitled_rider) == "expired"


async def test_second_trial_is_refused(entitled_rider, database):
    await move_expiry_to_the_past(database)

    response = await entitled_rider.put("/entitlement", json={"state": "trial"})

    assert get_error(response) == (409, "trial_already_used")


async def test_trial_request_does_not_replace_a_subscription(rider):
    await rider.put("/entitlement", json=create_receipt_body("active"))

    await rider.start_trial()

    assert await get_state(rider) == "active"


@pytest.mark.parametrize("state", ["active", "expired"])
@pytest.mark.parametrize("receipt", [None, "forged"])
async def test_change_without_a_confirmed_receipt_is_refused(entitled_rider, state, receipt):
    response = await entitled_rider.put("/entitlement", json={"state": state, "receipt": receipt})

    assert get_error(response) == (403, "receipt_invalid")
    assert await get_state(entitled_rider) == "trial"


async def test_receipt_decides_the_expiry(rider):
    body = create_receipt_body("active", expires_at="2090-01-01T00:00:00Z")

    response = await rider.put("/entitlement", json=body | {"expiresAt": "2200-01-01T00:00:00Z"})

    assert response.json()["expiresAt"] == "2090-01-01T00:00:00Z"


async def test_receipt_can_expire_a_subscription_early(rider):
    await rider.put("/entitlement", json=create_receipt_body("active", transaction_id="1"))

    await rider.put("/entitlement", json=create_receipt_body("expired", transaction_id="1"))

    assert await get_state(rider) == "expired"


@pytest.mark.parametrize("later_body", [{"state": "trial"}, create_receipt_body("active")])
async def test_expired_earlier_subscription_does_not_end_a_later_entitlement(rider, later_body):
    expired_body = create_receipt_body("expired")
    await rider.put("/entitlement", json=expired_body)
    await rider.put("/entitlement", json=later_body)

    await rider.put("/entitlement", json=expired_body)

    assert await get_state(rider) == later_body["state"]


async def test_receipt_belongs_to_one_account(rider, create_rider):
    body = create_receipt_body("active")
    await rider.put("/entitlement", json=body)
    other_rider = await create_rider()

    response = await other_rider.put("/entitlement", json=body)

    assert response.json()["code"] == "receipt_invalid"
    assert [await get_state(rider), await get_state(other_rider)] == ["active", "expired"]


async def test_one_riders_trial_does_not_unlock_another(entitled_rider, rider):
    response = await rider.get("/locked")

    assert get_error(response) == (402, "entitlement_required")


async def test_locked_route_refuses_an_elapsed_trial(entitled_rider, database):
    await move_expiry_to_the_past(database)

    assert (await entitled_rider.get("/locked")).status_code == 402


async def test_locked_route_runs_without_holding_a_connection(entitled_rider):
    assert (await entitled_rider.get("/locked")).json() == 0
