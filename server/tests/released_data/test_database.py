"""Loads the database that each release wrote, migrates it and reads it through the API."""

import asyncio
import json
import re
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

import asyncpg
import pytest
from sqlalchemy import func, select, table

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

PHONE_STORAGE_DIRECTORY = Path(__file__).parents[3] / "test/fixtures"
USER_ID = UUID("5e5f3066-6d16-44a5-82f3-e28e0762c411")


@dataclass
class Release:
    version: str
    session_id: UUID
    deleted_user_id: UUID
    group_code: str
    group_owner_name: str
    record_count: int
    outbox_count: int

    def read_dump(self):
        return Path(__file__).with_name(f"database-{self.version}.sql").read_text(encoding="utf-8")

    def read_phone_values(self, key_prefix):
        """Return what the phone of USER_ID stored when the dump was taken."""
        path = PHONE_STORAGE_DIRECTORY / f"phoneStorage-{self.version}.json"
        values = json.loads(path.read_bytes())["databases"][f"roost-{USER_ID}"]
        return [
            json.loads(value)["data"] for key, value in values.items() if key.startswith(key_prefix)
        ]


RELEASES = {
    "0.1.0": Release(
        version="0.1.0",
        session_id=UUID("265e24a9-073e-4d35-a276-be12c4dec7d6"),
        deleted_user_id=UUID("ba2c4230-aa83-4166-a078-337345fd8401"),
        group_code="M34CC4",
        group_owner_name="Sam",
        record_count=47,
        outbox_count=8,
    ),
    "0.2.0": Release(
        version="0.2.0",
        session_id=UUID("76a68d64-3f4c-47c6-afb9-e429b1fcb0a3"),
        deleted_user_id=UUID("699cc053-0fc1-44ce-8c57-72a8fc78f9d4"),
        group_code="PCJHPW",
        group_owner_name="Jo",
        record_count=40,
        outbox_count=8,
    ),
}


def select_release(version):
    return pytest.mark.parametrize("release", [version], indirect=True)


def create_token(settings, user_id, session_id):
    user = AuthenticatedUser(user_id, session_id, token_issued_at=datetime.now(UTC))
    return encode_session_token(user, settings.session_secret)


async def load_dump(database_url, dump):
    await create_database_if_missing(database_url)
    connection = await asyncpg.connect(database_url)
    await connection.execute(dump)
    await connection.close()


@pytest.fixture(params=RELEASES)
def release(request):
    return RELEASES[request.param]


@pytest.fixture
def database_url(release):
    url = replace_database_name(DevSettings().database_url, f"roost_test_{uuid4().hex}")
    database_settings = DatabaseSettings(database_url=url)
    asyncio.run(load_dump(url, release.read_dump()))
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


async def test_every_table_keeps_its_rows(database, release):
    expected_counts = Counter(re.findall(r"^INSERT INTO public\.(\w+)", release.read_dump(), re.M))

    async with database.open_session() as session:
        row_counts = {
            name: await session.scalar(select(func.count()).select_from(table(name)))
            for name in expected_counts
        }

    assert row_counts == expected_counts


async def test_pull_returns_every_record(rider, release):
    shards = release.read_phone_values(("shard:", "onDemand:"))
    expected_records = sorted(
        (record for shard in shards for record in shard), key=lambda record: record["version"]
    )

    records = (await post_sync(rider))["records"]

    assert len(records) == release.record_count
    for record, expected_record in zip(records, expected_records, strict=True):
        assert {key: record[key] for key in expected_record} == expected_record


async def test_phone_sends_its_outbox_from_its_checkpoint(rider, release):
    [checkpoint] = release.read_phone_values("checkpoint")
    mutations = [
        {name: value for name, value in mutation.items() if name != "savedAt"}
        for segment in release.read_phone_values("outbox:")
        for mutation in segment
    ]
    del checkpoint["hasCompletedFirstPull"]

    response = (await rider.post("/sync", json={**checkpoint, "mutations": mutations})).json()

    assert get_statuses(response) == ["applied"] * release.outbox_count
    assert response["epoch"] == checkpoint["epoch"]


async def test_sign_in_stays_valid(rider, settings, release):
    rider.set_token(create_token(settings, USER_ID, release.session_id))

    assert await get_json(rider, "/account/display-name") == {"displayName": "Sam"}


async def test_deleted_account_stays_deleted(rider, settings, release):
    rider.set_token(create_token(settings, release.deleted_user_id, uuid4()))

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


@select_release("0.1.0")
async def test_consent_does_not_cover_the_second_disclosure(rider):
    response = await rider.get("/ai/consent", params={"disclosureVersion": 2})

    assert response.json()["isGranted"] is False


@select_release("0.2.0")
async def test_consent_covers_the_second_disclosure(rider):
    response = await rider.get("/ai/consent", params={"disclosureVersion": 2})

    assert response.json()["isGranted"] is True


async def test_strava_stays_connected(rider):
    assert (await get_json(rider, "/strava/connection"))["status"] == "connected"


async def test_group_keeps_its_code_members_and_statuses(create_rider, release):
    group = await get_only_group(await create_rider(release.group_owner_name))

    assert (group["name"], group["code"]) == ("Mud Hounds", release.group_code)
    dates = {member["displayName"]: member["lastWorkoutDate"] for member in group["members"]}
    assert (dates.keys(), dates["Jo"]) == ({"Sam", "Jo", "Kim"}, "2027-01-08")


@pytest.mark.parametrize(
    ("release", "expected_answers"),
    [("0.1.0", ["going", "not_going"]), ("0.2.0", ["going", "going"])],
    indirect=["release"],
)
async def test_group_ride_keeps_its_answers(rider, monkeypatch, expected_answers):
    monkeypatch.setattr("roost.groups.queries.PAST_RIDE_WINDOW", timedelta(days=36_500))

    [ride] = (await get_only_group(rider))["rides"]

    assert ride["dateTime"] == "2027-01-16T09:00:00+00:00"
    assert sorted(answer["attendance"] for answer in ride["answers"]) == expected_answers


async def test_chat_keeps_its_read_marker_and_hides_deleted_and_blocked_messages(rider):
    [chat] = await get_json(rider, "/chats")

    texts = [message["text"] for message in chat["messages"] if not message.get("rideChange")]
    assert texts == ["River crossing is washed out.", "Saturday is on."]
    assert chat["unreadCount"] == 1


async def test_report_stays_open(database):
    async with database.open_session() as session:
        assert [report.text for report in await list_reports(session)] == ["Cheap tyres for sale"]


async def test_food_is_found_by_a_prefix(rider):
    foods = await get_json(rider, "/food/search", q="isoto")

    assert [food["name"] for food in foods] == ["Lemon isotonic drink"]
