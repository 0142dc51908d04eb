import json

import pytest
from sqlalchemy import Engine, event

from tests.support.sync import (
    DRINK,
    RIDE,
    create_drink_mutations,
    create_mutation,
    get_statuses,
    post_sync,
)


def create_ride_mutation(operation, **fields):
    return create_mutation(operation, "rides", "ride", fields)


@pytest.fixture
async def rider_with_ride(rider):
    await post_sync(rider, create_ride_mutation("create", **RIDE, notes="Muddy"))
    return rider


async def test_updates_of_different_fields_both_win(rider_with_ride):
    await post_sync(rider_with_ride, create_ride_mutation("update", intensity=5))

    response = await post_sync(rider_with_ride, create_ride_mutation("update", notes="Dry"))

    assert response["records"][0]["fields"] == RIDE | {"intensity": 5, "notes": "Dry"}


async def test_null_clears_a_field(rider_with_ride):
    response = await post_sync(rider_with_ride, create_ride_mutation("update", notes=None))

    assert response["records"][0]["fields"] == RIDE


async def test_create_on_a_live_id_merges(rider_with_ride):
    response = await post_sync(rider_with_ride, create_ride_mutation("create", **RIDE, tempC=30))

    assert response["records"][0]["fields"] == RIDE | {"notes": "Muddy", "tempC": 30}


async def test_stale_update_does_not_restore_a_deleted_record(rider_with_ride):
    await post_sync(rider_with_ride, create_ride_mutation("delete"))

    response = await post_sync(rider_with_ride, create_ride_mutation("update", **RIDE))

    assert get_statuses(response) == ["applied"]
    [record] = response["records"]
    assert (record["version"], record["isDeleted"], record["fields"]) == (2, True, {})


async def test_create_restores_a_deleted_record_without_its_old_fields(rider_with_ride):
    mutations = [create_ride_mutation("delete"), create_ride_mutation("create", **RIDE)]

    [record] = (await post_sync(rider_with_ride, *mutations))["records"]

    assert (record["isDeleted"], record["fields"]) == (False, RIDE)


async def test_update_of_an_unknown_record_is_rejected(rider):
    response = await post_sync(rider, create_ride_mutation("update", intensity=5))

    assert response["mutationResults"][0]["error"]["code"] == "not_found"


async def test_mutation_resent_after_a_lost_response_is_not_applied_again(rider_with_ride):
    resent_mutation = create_ride_mutation("update", notes="Earlier")
    await post_sync(rider_with_ride, resent_mutation)
    await post_sync(rider_with_ride, create_ride_mutation("update", notes="Later"))

    response = await post_sync(rider_with_ride, resent_mutation)

    assert get_statuses(response) == ["applied"]
    assert response["records"][0]["fields"]["notes"] == "Later"


async def test_resent_rejected_mutation_returns_its_stored_result(rider):
    mutation = create_ride_mutation("update", intensity=5)
    first_response = await post_sync(rider, mutation, create_ride_mutation("create", **RIDE))

    second_response = await post_sync(rider, mutation)

    assert get_statuses(second_response) == ["rejected"]
    assert second_response["mutationResults"][0] == first_response["mutationResults"][0]


async def test_mutation_repeated_within_a_request_is_applied_once(rider):
    mutation = create_ride_mutation("create", **RIDE)

    response = await post_sync(rider, mutation, mutation)

    assert (get_statuses(response), response["cursor"]) == (["applied", "applied"], 1)


@pytest.mark.parametrize(
    "invalid_mutation",
    [
        pytest.param(create_ride_mutation("create", **RIDE, tempC=99), id="out of range"),
        pytest.param(create_ride_mutation("create", **RIDE, tempC=float("nan")), id="NaN"),
        pytest.param(create_ride_mutation("create", **RIDE, tempC=10**400), id="huge number"),
        pytest.param(create_ride_mutation("create", **RIDE, notes="a\0"), id="NUL"),
        pytest.param(create_ride_mutation("create", **RIDE, notes="\ud83d"), id="lone surrogate"),
        pytest.param(create_ride_mutation("create", **RIDE, **{"\0": 1}), id="NUL key"),
        pytest.param(create_ride_mutation("create", **RIDE, **{"\ud83d": 1}), id="surrogate key"),
        pytest.param(create_mutation("create", "bikes", "id", DRINK), id="unknown collection"),
        pytest.param(create_mutation("upsert", "drinks", "id", DRINK), id="unknown operation"),
        pytest.param(create_mutation("create", "drinks", "\0", DRINK), id="NUL id"),
        pytest.param(create_mutation("create", "drinks", "id", [1]), id="fields not an object"),
        pytest.param({"collection": "drinks"}, id="missing mutationId"),
        pytest.param("text", id="not an object"),
    ],
)
async def test_invalid_mutation_is_rejected_alone(rider, invalid_mutation):
    first_mutation, last_mutation = create_drink_mutations(2)
    body = {"cursor": 0, "mutations": [first_mutation, invalid_mutation, last_mutation]}
    headers = {"Content-Type": "application/json"}

    response = (await rider.post("/sync", content=json.dumps(body), headers=headers)).json()

    assert get_statuses(response) == ["applied", "rejected", "applied"]
    assert response["mutationResults"][1]["error"]["code"] == "validation_failed"
    assert len(response["records"]) == 2


@pytest.fixture
def statements():
    """The SQL that any engine runs during the test."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_500_mutations_take_three_statements(rider, statements):
    await post_sync(rider, *create_drink_mutations(1))
    statements.clear()

    response = await post_sync(rider, *create_drink_mutations(500), cursor=1)

    assert get_statuses(response) == ["applied"] * 500
    assert len(statements) == 3


async def test_501_mutations_are_refused(rider):
    body = {"cursor": 0, "mutations": create_drink_mutations(501)}

    response = await rider.post("/sync", json=body)

    assert response.status_code == 422
    assert "at most 500 items" in response.json()["message"]
