import asyncio

import pytest

from tests.support.language_model import PLAN_BODY


def create_mode_header(mode):
    return {"X-Dev-Model-Mode": mode}


async def test_normal_mode_gives_a_model_plan(consenting_rider):
    response = await consenting_rider.post("/ai/plan", json=PLAN_BODY)

    assert response.json()["source"] == "ai"


@pytest.mark.parametrize(
    "change", [{"discipline": "motocross"}, {"skill": "pro"}, {"equipment": ["dumbbell"]}]
)
async def test_plans_differ_by_rider(consenting_rider, change):
    first_response = await consenting_rider.post("/ai/plan", json=PLAN_BODY)
    second_response = await consenting_rider.post("/ai/plan", json=PLAN_BODY | change)

    assert first_response.json()["sessions"] != second_response.json()["sessions"]


async def test_meal_follows_the_foods_and_amounts_of_the_description(consenting_rider):
    text = "Two eggs, toast with peanut butter and 150 g rice"

    response = await consenting_rider.post("/ai/meal", data={"text": text})

    assert [(item["name"], item["grams"]) for item in response.json()["items"]] == [
        ("Egg", 100),
        ("Toast", 35),
        ("Peanut butter", 30),
        ("Rice", 150),
    ]


async def test_unlisted_food_becomes_one_dish_named_after_the_description(consenting_rider):
    response = await consenting_rider.post("/ai/meal", data={"text": "lamb tagine"})

    assert [item["name"] for item in response.json()["items"]] == ["Lamb tagine"]


@pytest.mark.parametrize(
    ("mode", "expected_code"),
    [
        ("invalid", "model_output_invalid"),
        ("refusing", "model_refused"),
        ("unavailable", "model_unavailable"),
        ("no_food", "no_food_found"),
        ("misspelled", "validation_failed"),
    ],
)
async def test_mode_header_selects_the_failure(consenting_rider, mode, expected_code):
    response = await consenting_rider.post(
        "/ai/meal", data={"text": "rice"}, headers=create_mode_header(mode)
    )

    assert response.json()["code"] == expected_code


async def test_concurrent_requests_keep_their_own_modes(consenting_rider):
    responses = await asyncio.gather(
        *(
            consenting_rider.post("/ai/plan", json=PLAN_BODY, headers=create_mode_header(mode))
            for mode in ("invalid", "normal", "invalid")
        )
    )

    assert [response.json()["source"] for response in responses] == ["template", "ai", "template"]
