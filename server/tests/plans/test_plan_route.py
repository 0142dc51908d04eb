from dataclasses import replace

import pytest

from roost.providers.language_model import ModelRefusedError, ModelUnavailableError
from tests.support.http import get_error
from tests.support.language_model import (
    create_plan_json,
    create_session_output,
    post_plan,
)
from tests.support.plans import create_races, create_weeks
from tests.support.sync import create_mutation, get_statuses, post_sync

VALID_OUTPUT = create_plan_json(create_session_output())


async def test_plan_needs_an_entitlement(rider):
    response = await post_plan(rider)

    assert get_error(response) == (402, "entitlement_required")


async def test_valid_output_becomes_the_plan(consenting_rider, scripted_model):
    scripted_model.outputs = [VALID_OUTPUT]

    plan = (await post_plan(consenting_rider)).json()

    assert plan["source"] == "ai"
    assert plan["sessions"][0]["exercises"][4] == {
        "exerciseId": "push_up",
        "block": "main",
        "sets": 3,
        "reps": 10,
        "restSec": 60,
    }


async def test_request_without_season_fields_gets_null_for_their_session_fields(entitled_rider):
    response = await post_plan(entitled_rider, rides=[{"date": "2027-06-14", "type": "group"}])

    assert response.json()["sessions"][1] == {
        "date": "2027-06-15",
        "kind": "rest",
        "taper": False,
        "focus": None,
        "volumeReductionPct": 0,
        "restRecommendation": "light_stretching",
        "restReason": None,
        "isDeload": None,
        "rideSession": None,
        "exercises": [],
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


async def test_first_disclosure_keeps_recent_workouts_from_the_model(
    entitled_rider, scripted_model
):
    await entitled_rider.put("/ai/consent", json={"isGranted": True})

    response = await post_plan(
        entitled_rider, recentWorkouts=[{"date": "2027-02-27", "kind": "strength"}]
    )

    assert (response.json()["source"], scripted_model.prompts) == ("template", [])


async def test_server_without_a_model_returns_the_template(consenting_rider, context):
    context.providers = replace(context.providers, language_model=None)

    assert (await post_plan(consenting_rider)).json()["source"] == "template"


async def test_week_without_a_free_training_day_needs_no_model_call(
    consenting_rider, scripted_model
):
    response = await post_plan(consenting_rider, rides=create_races(1, 5))

    assert (response.status_code, scripted_model.prompts) == (200, [])


async def test_generated_sessions_are_accepted_by_sync(entitled_rider):
    week = {"workoutWeekdays": [1, 4, 7], "rideWeekdays": [2], "rides": create_races(5)}
    weeks = create_weeks("build", is_deload=True)
    plan = (await post_plan(entitled_rider, **week, weeks=weeks)).json()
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


async def test_failed_calls_count_towards_the_daily_limit(
    consenting_rider, scripted_model, settings
):
    settings.plan_rate_limit = "2/day"
    scripted_model.outputs = [ModelUnavailableError("The call failed"), VALID_OUTPUT]

    responses = [await post_plan(consenting_rider) for _ in range(3)]

    assert [response.status_code for response in responses] == [503, 200, 429]


async def test_requested_template_is_served_after_the_daily_limit(entitled_rider, settings):
    settings.plan_rate_limit = "1/day"
    await post_plan(entitled_rider)

    assert (await post_plan(entitled_rider, source="template")).status_code == 200


async def test_requested_template_needs_no_model_call(consenting_rider, scripted_model):
    response = await post_plan(consenting_rider, source="template")

    assert (response.json()["source"], scripted_model.prompts) == ("template", [])


async def test_requested_template_has_its_own_rate_limit(entitled_rider, settings):
    settings.template_plan_rate_limit = "1/day"

    responses = [await post_plan(entitled_rider, source="template") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
async def test_dates_far_from_the_plan_do_not_fail_it(entitled_rider, date):
    days = [{"date": date, "kind": "strength", "focus": "full_body"}]
    fields = dict.fromkeys(("previousDays", "keptDays", "keptWorkouts", "recentWorkouts"), days)

    response = await post_plan(entitled_rider, **fields, rides=[{"date": date, "type": "race"}])

    assert len(response.json()["sessions"]) == 7


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("trainDaysPerWeek", 7),
        ("discipline", "trials"),
        ("startDate", "2027-02-30"),
        ("startDate", "9999-12-31"),
        ("endDate", "2027-06-13"),
        ("endDate", "2027-06-21"),
        ("source", "ai"),
        ("longestRecentRideMin", 0),
    ],
)
async def test_invalid_request_names_its_field(entitled_rider, field, value):
    response = await post_plan(entitled_rider, **{field: value})

    assert (response.status_code, response.json()["details"]["fields"][0]["field"]) == (422, field)
