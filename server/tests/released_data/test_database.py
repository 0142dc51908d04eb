"""Loads the database that release 0.1.0 wrote, migrates it and reads it through the API."""

import asyncio
import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import asyncpg
import pytest

from dev.app import create_dev_app
from dev.database import create_database_if_missing, drop_database, replace_database_name
from dev.settings import DevSettings
from roost.auth.tokens import AuthenticatedUser, encode_session_token
from roost.chat.moderation import list_reports
from roost.core.settings import DatabaseSettings
from roost.migrations.runner import upgrade_database
from tests.support.groups import get_json, get_only_group
from tests.support.http import get_error
from tests.support.riders import create_receipt_body
from tests.support.sync import get_statuses, post_sync

DUMP_PATH = Path(__file__).with_name("database-0.1.0.sql")
PHONE_STORAGE_PATH = Path(__file__).parents[3] / "test/fixtures/phoneStorage-0.1.0.json"
USER_ID = UUID("5e5f3066-6d16-44a5-82f3-e28e0762c411")
SESSION_ID = UUID("265e24a9-073e-4d35-a276-be12c4dec7d6")
DELETED_USER_ID = UUID("ba2c4230-aa83-4166-a078-337345fd8401")


def read_phone_values(key_prefix):
    """Return what the phone of the same account stored when the dump was taken."""
    values = json.loads(PHONE_STORAGE_PATH.read_bytes())["databases"][f"roost-{USER_ID}"]
    return [json.loads(text)["data"] for key, text in values.items() if key.startswith(key_prefix)]


def create_token(settings, user_id, session_id):
    user = AuthenticatedUser(user_id, session_id, token_issued_at=datetime.now(UTC))
    return encode_session_token(user, settings.session_secret)


async def load_dump(database_url, dump):
    await create_database_if_missing(database_url)
    connection = await asyncpg.connect(database_url)
    await connection.execute(dump)
    await connection.close()


@pytest.fixture
def database_url():
    url = replace_database_name(DevSettings().database_url, f"roost_test_{uuid4().hex}")
    database_settings = DatabaseSettings(database_url=url)
    asyncio.run(load_dump(url, DUMP_PATH.read_text(encoding="utf-8")))
    upgrade_database(database_settings)
    yield url
    drop_database(database_settings)


@pytest.fixture
async def app(settings, providers):
    app = create_dev_app(settings, providers)
    yield app
    await app.state.context.close()


@pytest.fixture
async def rider(create_rider):
    return await create_rider("Sam")


async def test_pull_returns_every_record(rider):
    expected_records = [record for shard in read_phone_values("shard:") for record in shard]

    records = (await post_sync(rider))["records"]

    assert len(records) == 47
    assert [{key: record[key] for key in expected_records[0]} for record in records] == sorted(
        expected_records, key=lambda record: record["version"]
    )


async def test_phone_sends_its_outbox_from_its_checkpoint(rider):
    [checkpoint] = read_phone_values("checkpoint")
    mutations = [mutation for segment in read_phone_values("outbox:") for mutation in segment]

    response = await post_sync(
        rider, *mutations, cursor=checkpoint["cursor"], epoch=checkpoint["epoch"]
    )

    assert get_statuses(response) == ["applied"] * 8
    assert response["epoch"] == checkpoint["epoch"]


async def test_sign_in_stays_valid(rider, settings):
    rider.set_token(create_token(settings, USER_ID, SESSION_ID))

    assert await get_json(rider, "/account/display-name") == {"displayName": "Sam"}


async def test_deleted_account_stays_deleted(rider, settings):
    rider.set_token(create_token(settings, DELETED_USER_ID, uuid4()))

    assert get_error(await rider.get("/entitlement")) == (401, "account_deleted")


async def test_subscription_and_used_trial_are_kept(rider):
    assert await get_json(rider, "/entitlement") == {
        "state": "active",
        "expiresAt": "2100-01-01T00:00:00Z",
        "isTrialAvailable": False,
    }


async def test_receipt_stays_with_its_account(rider):
    body = create_receipt_body("active", transaction_id="transaction-jo")

    assert get_error(await rider.put("/entitlement", json=body)) == (403, "receipt_invalid")


async def test_consent_is_kept(rider):
    assert (await get_json(rider, "/ai/consent"))["isGranted"] is True


async def test_consent_does_not_cover_the_second_disclosure(rider):
    response = await rider.get("/ai/consent", params={"disclosureVersion": 2})

    assert response.json()["isGranted"] is False


async def test_strava_stays_connected(rider):
    assert (await get_json(rider, "/strava/connection"))["status"] == "connected"


async def test_group_keeps_its_code_members_and_statuses(rider):
    group = await get_only_group(rider)

    assert (group["name"], group["code"]) == ("Mud Hounds", "M34CC4")
    assert {member["displayName"]: member["lastWorkoutDate"] for member in group["members"]} == {
        "Sam": None,
        "Jo": "2027-01-08",
        "Kim": None,
    }


async def test_group_ride_keeps_its_answers(rider, monkeypatch):
    monkeypatch.setattr("roost.groups.queries.PAST_RIDE_WINDOW", timedelta(days=36_500))

    [ride] = (await get_only_group(rider))["rides"]

    assert ride["dateTime"] == "2027-01-16T09:00:00+00:00"
    assert sorted(answer["attendance"] for answer in ride["answers"]) == ["going", "not_going"]


async def test_chat_keeps_its_read_marker_and_hides_deleted_and_blocked_messages(rider):
    [chat] = await get_json(rider, "/chats")

    texts = [message["text"] for message in chat["messages"]]
    assert texts == ["River crossing is washed out.", "Saturday is on."]
    assert chat["unreadCount"] == 1


async def test_report_stays_open(database):
    async with database.open_session() as session:
        assert [report.text for report in await list_reports(session)] == ["Cheap tyres for sale"]


async def test_food_is_found_by_a_prefix(rider):
    foods = await get_json(rider, "/food/search", q="isoto")

    assert [food["name"] for food in foods] == ["Lemon isotonic drink"]
