"""src/domain/training/sharedRules.test.js runs the same cases against the app's rules."""

import json
from datetime import date, timedelta
from pathlib import Path

import pytest

from roost.plans.catalog import EXERCISE_CATALOG
from roost.plans.recovery import is_recovery_day
from roost.plans.rest_limits import find_exceeded_limit
from roost.plans.schemas import PlanRide
from roost.plans.taper import get_volume_reduction_pct, is_strength_allowed
from roost.plans.workout import estimate_duration_seconds
from roost.sync.records.training import Exercise

CASES = json.loads(Path(__file__).with_name("shared_rule_cases.json").read_text())
TODAY = date(2027, 6, 15)


def create_race(day_offset, **fields):
    race_date = TODAY + timedelta(days=day_offset)
    return PlanRide.model_validate({"date": race_date, "type": "race", **fields})


@pytest.mark.parametrize("case", CASES["taper"], ids=str)
def test_taper(case):
    race = create_race(case["daysToRace"], priority=case["priority"])

    assert get_volume_reduction_pct(TODAY, [race]) == case["reductionPct"]


@pytest.mark.parametrize("case", CASES["strengthBeforeRace"], ids=str)
def test_strength_before_a_race(case):
    assert is_strength_allowed(case["daysToRace"]) == case["isAllowed"]


@pytest.mark.parametrize("case", CASES["raceRecovery"], ids=str)
def test_rest_after_races(case):
    races = [create_race(offset, plannedMin=case["plannedMin"]) for offset in case["raceOffsets"]]

    assert is_recovery_day(TODAY, races) == case["isRestDay"]


@pytest.mark.parametrize("case", CASES["trainingDayLimits"], ids=str)
def test_training_day_limits(case):
    training_dates = [TODAY + timedelta(days=offset) for offset in case["trainingOffsets"]]

    assert find_exceeded_limit(TODAY, training_dates) == case["exceededLimit"]


@pytest.mark.parametrize("case", CASES["duration"], ids=str)
def test_workout_duration(case):
    exercise = Exercise.model_validate(case["exercise"])

    assert estimate_duration_seconds([exercise]) == 60 * case["durationMin"]


@pytest.mark.parametrize("case", CASES["equipment"], ids=str)
def test_required_equipment(case):
    entry = EXERCISE_CATALOG[case["exerciseId"]]

    assert entry.is_possible_with(case["equipment"]) == case["isPossible"]


@pytest.mark.parametrize("case", CASES["injuries"], ids=str)
def test_injured_areas(case):
    entry = EXERCISE_CATALOG[case["exerciseId"]]

    assert entry.is_safe_with(case["injuredAreas"]) == case["isSafe"]
