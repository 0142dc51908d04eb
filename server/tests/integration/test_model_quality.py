"""Each test prints its share; `pytest -rP` shows it. The calls are sequential for rate limits."""

from functools import partial
from itertools import product
from typing import get_args

import pytest

from roost.meals.model_output import convert_meal_output
from roost.meals.prompt import create_meal_prompt
from roost.plans.model_output import convert_plan_output
from roost.plans.prompt import create_plan_prompt
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.template.week import create_template_workouts
from roost.providers.language_model import (
    InvalidModelOutputError,
    ModelRefusedError,
    ModelTimeoutError,
)
from roost.providers.structured_output import generate_valid_output
from roost.sync.records.profile import Discipline
from tests.support.language_model import PLAN_BODY
from tests.support.photos import create_photo

MIN_VALID_PLAN_SHARE = 0.9
MIN_SENSIBLE_MEAL_SHARE = 0.8
RIDER_VARIANTS = {
    "novice": {"skill": "novice"},
    "dumbbells": {"trainDaysPerWeek": 3, "equipment": ["dumbbell"]},
    "gym": {"skill": "pro", "trainDaysPerWeek": 5, "equipment": ["barbell", "kettlebell"]},
    "midweek ride": {"trainDaysPerWeek": 4, "rides": [{"date": "2027-06-16", "type": "training"}]},
    "race week": {"skill": "expert", "rides": [{"date": "2027-06-20", "type": "race"}]},
}
# Wide, model-labelled ranges that only a wrong food or amount falls outside.
KCAL_RANGES = {
    "one banana": (70, 140),
    "an apple": (50, 130),
    "two boiled eggs": (110, 200),
    "200 g cooked white rice": (210, 320),
    "150 g grilled chicken breast": (180, 320),
    "500 ml beer": (170, 280),
    "250 ml whole milk": (130, 190),
    "30 g peanut butter on two toasts": (300, 480),
    "250 g cooked pasta with bolognese": (480, 850),
    "140 g salmon, 200 g boiled potatoes and broccoli": (380, 640),
}


@pytest.fixture
def generate_output(providers, settings):
    """Call the model as a route does. Returns None if it gives no usable output in time."""
    model = providers.language_model or pytest.skip("LANGUAGE_MODEL_URL is not set")
    timeout_seconds = settings.language_model_timeout_seconds

    async def generate_output(prompt, convert_output):
        try:
            return await generate_valid_output(model, prompt, convert_output, timeout_seconds)
        except (InvalidModelOutputError, ModelRefusedError, ModelTimeoutError):
            return None

    return generate_output


def report_passed_share(failures, case_count):
    share = 1 - len(failures) / case_count
    print(f"{share:.0%} of {case_count} cases passed. Failures: {failures}")  # noqa: T201
    return share


async def test_nine_in_ten_plans_are_valid(generate_output):
    cases = list(product(get_args(Discipline), RIDER_VARIANTS))
    failures = []
    for discipline, variant in cases:
        request = PlanRequest(**PLAN_BODY | RIDER_VARIANTS[variant] | {"discipline": discipline})
        schedule = Schedule(request)
        templates = create_template_workouts(request, schedule)
        prompt = create_plan_prompt(request, schedule, templates)
        convert_output = partial(convert_plan_output, request=request, templates=templates)
        if not await generate_output(prompt, convert_output):
            failures.append((discipline, variant))

    assert report_passed_share(failures, len(cases)) >= MIN_VALID_PLAN_SHARE


async def test_eight_in_ten_meal_estimates_are_sensible(generate_output):
    failures = []
    for description, (min_kcal, max_kcal) in KCAL_RANGES.items():
        items = await generate_output(create_meal_prompt(description, None), convert_meal_output)
        kcal = sum(item.kcal for item in items or [])
        if not min_kcal <= kcal <= max_kcal:
            failures.append((description, kcal))

    assert report_passed_share(failures, len(KCAL_RANGES)) >= MIN_SENSIBLE_MEAL_SHARE


async def test_model_accepts_a_photo(generate_output):
    prompt = create_meal_prompt(None, create_photo(size=(1024, 768)))

    assert await generate_output(prompt, convert_meal_output) is not None
