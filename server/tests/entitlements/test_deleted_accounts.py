import pytest

from tests.support.http import get_error
from tests.support.riders import create_receipt_body

RECEIPT_BODY = create_receipt_body("active")
RESTORE_BODY = RECEIPT_BODY | {"isRestore": True}


async def recreate_account(rider):
    (await rider.delete("/account")).raise_for_status()
    await rider.sign_in("rider")


@pytest.fixture
async def rider(create_rider):
    return await create_rider("rider")


@pytest.fixture
async def former_subscriber(rider):
    (await rider.put("/entitlement", json=RECEIPT_BODY)).raise_for_status()
    await recreate_account(rider)
    return rider


async def test_new_account_gets_no_second_trial(rider):
    await rider.start_trial()
    await recreate_account(rider)

    response = await rider.put("/entitlement", json={"state": "trial"})

    assert get_error(response) == (409, "trial_already_used")


async def test_used_trial_is_not_offered_after_two_deletions(rider):
    await rider.start_trial()
    await recreate_account(rider)
    await recreate_account(rider)

    assert (await rider.get("/entitlement")).json()["isTrialAvailable"] is False


async def test_unused_trial_survives_a_deletion(rider):
    await recreate_account(rider)

    assert (await rider.put("/entitlement", json={"state": "trial"})).json()["state"] == "trial"


async def test_reported_receipt_does_not_move_the_subscription(former_subscriber):
    response = await former_subscriber.put("/entitlement", json=RECEIPT_BODY)

    assert get_error(response) == (403, "restore_required")


async def test_restore_moves_the_subscription(former_subscriber):
    response = await former_subscriber.put("/entitlement", json=RESTORE_BODY)

    assert response.json()["state"] == "active"


async def test_restore_takes_no_subscription_from_an_existing_account(
    former_subscriber, create_rider
):
    await former_subscriber.put("/entitlement", json=RESTORE_BODY)

    response = await (await create_rider()).put("/entitlement", json=RESTORE_BODY)

    assert get_error(response) == (403, "receipt_invalid")
