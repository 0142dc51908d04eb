import json
from dataclasses import replace

import pytest

from roost.providers.language_model import ModelRefusedError, ModelUnavailableError
from tests.support.http import get_error
from tests.support.language_model import (
    create_plan_json,
    create_session_output,
    post_plan,
)
from tests.support.plans import create_races
from tests.support.sync import create_mutation, get_statuses, post_sync

VALID_OUTPUT = create_plan_json(create_session_output(focus="full_body"))


async def test_plan_needs_an_entitlement(rider):
    response = await post_plan(rider)

    assert get_error(response) == (402, "entitlement_required")


async def test_valid_output_becomes_the_plan(consenting_rider, scripted_model):
    scripted_model.outputs = [VALID_OUTPUT]

    plan = (await post_plan(consenting_rider)).json()

    assert plan["source"] == "ai"
    assert plan["sessions"][0] == {
        "date": "2027-06-14",
        "kind": "strength",
        "taper": False,
        "focus": "full_body",
        "volumeReductionPct": 0,
        "restRecommendation": None,
        "restReason": None,
        "isDeload": None,
        "rideSession": None,
        "exercises": [
            {"exerciseId": "push_up", "block": "main", "sets": 5, "reps": 10, "restSec": 60}
        ],
    }


async def test_invalid_output_is_retried_with_the_reason(consenting_rider, scripted_model):
    scripted_model.outputs = ["{}", VALID_OUTPUT]

    response = await post_plan(consenting_rider)

    assert response.json()["source"] == "ai"
    assert scripted_model.prompts[1].instructions.endswith("rejected: sessions: Field required")


@pytest.mark.parametrize("output", ["", "Sure!", "null", '{"sessions": []}', '{"sessions": [1]}'])
async def test_two_invalid_outputs_give_the_template(consenting_rider, scripted_model, output):
    scripted_model.outputs = [output, output]

    response = await post_plan(consenting_rider)

    assert (response.json()["source"], len(scripted_model.prompts)) == ("template", 2)


@pytest.mark.parametrize(
    ("error_type", "expected"),
    [
        (ModelRefusedError, (422, "model_refused")),
        (ModelUnavailableError, (503, "model_unavailable")),
    ],
)
async def test_failed_call_returns_no_plan(consenting_rider, scripted_model, error_type, expected):
    scripted_model.outputs = [error_type("The call failed")]

    response = await post_plan(consenting_rider)

    assert get_error(response) == expected


async def test_rider_without_consent_gets_the_template_without_a_model_call(
    entitled_rider, scripted_model
):
    response = await post_plan(entitled_rider)

    assert (response.json()["source"], scripted_model.prompts) == ("template", [])


async def test_server_without_a_model_returns_the_template(consenting_rider, context):
    context.providers = replace(context.providers, language_model=None)

    assert (await post_plan(consenting_rider)).json()["source"] == "template"


async def test_week_without_a_free_training_day_needs_no_model_call(
    consenting_rider, scripted_model
):
    response = await post_plan(consenting_rider, rides=create_races(1, 5))

    assert (response.status_code, scripted_model.prompts) == (200, [])


async def test_prompt_offers_only_exercises_for_the_riders_equipment(
    consenting_rider, scripted_model
):
    scripted_model.outputs = [VALID_OUTPUT]

    await post_plan(consenting_rider, equipment=["band"])

    exercises = json.loads(scripted_model.prompts[0].input_json)["exercises"]
    assert {exercise["equipment"] for exercise in exercises} == {"none", "band"}


async def test_prompt_holds_only_the_date_and_type_of_a_ride(consenting_rider, scripted_model):
    scripted_model.outputs = [VALID_OUTPUT]
    ride = {"date": "2027-06-19", "type": "race"}

    await post_plan(consenting_rider, rides=[ride | {"name": "Black Ridge", "avgHr": 160}])

    assert json.loads(scripted_model.prompts[0].input_json)["rides"] == [ride]


async def test_generated_sessions_are_accepted_by_sync(entitled_rider):
    plan = (await post_plan(entitled_rider, trainDaysPerWeek=5, rides=create_races(5))).json()
    mutations = [
        create_mutation(
            "create", "sessions", session["date"], session | {"planId": "plan", "status": "planned"}
        )
        for session in plan["sessions"]
    ]

    assert get_statuses(await post_sync(entitled_rider, *mutations)) == ["applied"] * 7


async def test_rate_limit_counts_each_rider_separately(create_rider, settings):
    settings.plan_rate_limit = "1/day"
    first_rider = await create_rider(is_entitled=True)
    second_rider = await create_rider(is_entitled=True)

    responses = [await post_plan(rider) for rider in (first_rider, first_rider, second_rider)]

    assert [response.status_code for response in responses] == [200, 429, 200]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("trainDaysPerWeek", 7),
        ("discipline", "trials"),
        ("startDate", "2027-02-30"),
        ("startDate", "9999-12-31"),
    ],
)
async def test_invalid_request_names_its_field(entitled_rider, field, value):
    response = await post_plan(entitled_rider, **{field: value})

    assert (response.status_code, response.json()["details"]["fields"][0]["field"]) == (422, field)
