from dataclasses import dataclass
from datetime import date

from roost.plans.catalog import EXERCISE_CATALOG
from roost.sync.records.training import Exercise, ExerciseBlock, SessionFocus, SessionKind

KIND_BY_FOCUS: dict[SessionFocus, SessionKind] = {
    "full_body": "strength",
    "legs_and_grip": "strength",
    "upper_body_and_core": "strength",
    "power": "strength",
    "balance_and_core": "strength",
    "steady_endurance": "cardio",
    "intervals": "cardio",
    "race_simulation": "cardio",
    "race_openers": "cardio",
    "hips_and_forearms": "mobility",
    "back_and_shoulders": "mobility",
}


@dataclass(frozen=True)
class Workout:
    """A proposal from the model or the template, before the rest and taper rules."""

    date: date
    kind: SessionKind
    focus: SessionFocus | None
    exercises: list[Exercise]


def create_exercise(
    exercise_id: str, block: ExerciseBlock, *, sets: int, set_length: int, rest_sec: int
) -> Exercise:
    """Create an exercise whose `set_length` is in the catalog's measure, reps or seconds."""
    return Exercise.model_validate(
        {
            "exerciseId": exercise_id,
            "block": block,
            "sets": sets,
            EXERCISE_CATALOG[exercise_id].measure: set_length,
            "restSec": rest_sec,
        }
    )


def has_main_block(exercises: list[Exercise]) -> bool:
    return any(exercise.block == "main" for exercise in exercises)


def estimate_duration_seconds(exercises: list[Exercise]) -> int:
    duration_seconds = 0
    for exercise in exercises:
        entry = EXERCISE_CATALOG[exercise.exercise_id]
        side_count = 2 if entry.is_per_side else 1
        work_seconds = (exercise.seconds or 0) + (exercise.reps or 0) * entry.seconds_per_rep
        duration_seconds += exercise.sets * (side_count * work_seconds + exercise.rest_sec)
    return duration_seconds
