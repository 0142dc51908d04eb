"""Two phones that both have RIDE change it without seeing each other."""

import pytest
from sqlalchemy import update

from roost.sync import clock
from roost.sync.models import Record
from tests.support.sync import (
    RIDE,
    create_mutation,
    create_ride_change,
    get_conflict,
    get_record,
    get_statuses,
    post_sync,
)

HOUR_MS = 3_600_000
SCORE = {"date": "2027-06-15", "slot": "morning", "total": 80, "band": "push"}


@pytest.fixture(autouse=True)
async def create_ride(rider):
    await post_sync(rider, create_ride_change("create", {}, RIDE, ageMs=24 * HOUR_MS))


def create_notes_change(notes, **options):
    return create_ride_change("update", RIDE, {"notes": notes}, **options)


@pytest.mark.parametrize(
    ("age_hours", "expected_conflict"),
    [
        ([1, 5], {"lostFieldNames": ["notes"], "replacedFields": {}}),
        ([5, 1], {"lostFieldNames": [], "replacedFields": {"notes": "5 h ago"}}),
    ],
)
async def test_later_edit_wins_and_the_other_is_reported(rider, age_hours, expected_conflict):
    changes = [create_notes_change(f"{hours} h ago", ageMs=hours * HOUR_MS) for hours in age_hours]

    response = await post_sync(rider, *changes)

    assert response["records"][0]["fields"]["notes"] == "1 h ago"
    assert get_conflict(response) == expected_conflict


@pytest.mark.parametrize(
    ("options", "expected_time"), [({"ageMs": 1500}, 8500), ({"ageMs": -5}, 10_000), ({}, 10_000)]
)
async def test_edit_time_is_arrival_minus_age(rider, monkeypatch, options, expected_time):
    monkeypatch.setattr(clock, "get_time_ms", lambda: 10_000)

    await post_sync(rider, create_notes_change("Muddy", **options))

    assert (await get_record(rider))["fieldEdits"]["notes"]["editedAt"] == expected_time


async def test_edit_of_a_seen_value_wins_whatever_its_age(rider):
    response = await post_sync(rider, create_notes_change("Muddy", ageMs=10**15))

    assert (response["records"][0]["fields"]["notes"], get_conflict(response)) == ("Muddy", None)


async def test_field_without_an_edit_time_counts_as_oldest(rider, database):
    async with database.open_session() as session:
        await session.execute(update(Record).values(fields=RIDE | {"notes": "Old"}, edit=None))

    response = await post_sync(rider, create_notes_change("New", ageMs=1000 * HOUR_MS))

    assert get_conflict(response)["replacedFields"] == {"notes": "Old"}


async def test_resent_mutation_returns_its_conflict_again(rider):
    later_change = create_notes_change("Later")
    await post_sync(rider, create_notes_change("Earlier", ageMs=HOUR_MS), later_change)

    response = await post_sync(rider, later_change)

    assert get_conflict(response)["replacedFields"] == {"notes": "Earlier"}


async def test_position_beyond_the_field_size_is_the_only_lost_field(rider):
    result = {"position": 25, "distanceKm": 61.5, "notes": "Muddy"}
    await post_sync(rider, create_ride_change("update", RIDE, {"fieldSize": 20}))

    response = await post_sync(rider, create_ride_change("update", RIDE, result))

    assert get_conflict(response)["lostFieldNames"] == ["position"]
    expected_fields = RIDE | {"fieldSize": 20, "distanceKm": 61.5, "notes": "Muddy"}
    assert response["records"][0]["fields"] == expected_fields


async def test_edit_of_a_deleted_record_is_reported(rider):
    response = await post_sync(
        rider, create_ride_change("delete", RIDE), create_notes_change("Muddy")
    )

    assert response["records"][0]["isDeleted"] is True
    assert get_conflict(response)["lostFieldNames"] == ["notes"]


async def test_deletion_reports_the_typed_values_that_it_had_not_seen(rider):
    response = await post_sync(
        rider, create_notes_change("Muddy"), create_ride_change("delete", RIDE)
    )

    assert response["records"][0]["isDeleted"] is True
    assert get_conflict(response)["replacedFields"] == {"notes": "Muddy"}


@pytest.mark.parametrize("step", [1, -1], ids=["automatic first", "typed first"])
@pytest.mark.parametrize(
    ("operation", "fields"), [("delete", {}), ("update", {"notes": "Automatic", "intensity": 5})]
)
async def test_typed_edit_outranks_a_later_automatic_change(rider, step, operation, fields):
    typed_fields = {"notes": "Typed", "intensity": RIDE["intensity"]}
    changes = [
        create_ride_change(operation, RIDE, fields, isAutomatic=True),
        create_ride_change("update", RIDE, typed_fields, ageMs=HOUR_MS),
    ]

    response = await post_sync(rider, *changes[::step])

    assert response["records"][0]["fields"] == RIDE | {"notes": "Typed"}
    assert get_conflict(response) is None


async def test_stored_values_of_a_newer_release_do_not_block_an_edit(rider, database):
    stored_fields = RIDE | {"tyrePressureBar": 0.6, "type": "sprint"}
    async with database.open_session() as session:
        await session.execute(update(Record).values(fields=stored_fields))

    await post_sync(rider, create_mutation("update", "rides", "ride", {"notes": "Muddy"}))

    assert (await get_record(rider))["fields"] == stored_fields | {"notes": "Muddy"}


async def test_unknown_stored_field_does_not_disable_the_position_rule(rider, database):
    stored_fields = RIDE | {"tyrePressureBar": 0.6, "fieldSize": 10}
    async with database.open_session() as session:
        await session.execute(update(Record).values(fields=stored_fields))

    response = await post_sync(rider, create_mutation("update", "rides", "ride", {"position": 12}))

    assert get_statuses(response) == ["rejected"]


async def test_unknown_field_of_a_mutation_is_lost_alone(rider):
    change = create_ride_change("update", RIDE, {"tyrePressureBar": 0.6, "notes": "Muddy"})

    response = await post_sync(rider, change)

    assert response["records"][0]["fields"] == RIDE | {"notes": "Muddy"}
    assert get_conflict(response)["lostFieldNames"] == ["tyrePressureBar"]


@pytest.mark.parametrize(
    ("version_fields", "expected_total"),
    [({}, 80), ({"formulaVersion": 2}, 80), ({"formulaVersion": 3}, 70)],
)
async def test_older_formula_does_not_replace_a_score(rider, version_fields, expected_total):
    response = await post_sync(
        rider,
        create_mutation("create", "scores", "score", SCORE | {"formulaVersion": 3}),
        create_mutation("update", "scores", "score", {"total": 70} | version_fields),
    )

    assert response["records"][-1]["fields"]["total"] == expected_total
