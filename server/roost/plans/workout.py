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
MIN_MAIN_EXERCISE_COUNTS: dict[SessionKind, int] = {"strength": 3, "cardio": 1, "mobility": 2}


@dataclass(frozen=True)
class Workout:
    """A proposal from the model or the template, before a taper or a deload reduces it."""

    date: date
    focus: SessionFocus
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


def get_set_length(exercise: Exercise) -> int:
    return exercise.reps or exercise.seconds or 0


def get_category(exercise: Exercise) -> str:
    return EXERCISE_CATALOG[exercise.exercise_id].category


def list_block(exercises: list[Exercise], block: ExerciseBlock) -> list[Exercise]:
    return [exercise for exercise in exercises if exercise.block == block]


def replace_main_block(exercises: list[Exercise], main_block: list[Exercise]) -> list[Exercise]:
    """Return `main_block` between the warm-up and cool-down drills that it does not repeat."""
    main_ids = {exercise.exercise_id for exercise in main_block}
    drills = [exercise for exercise in exercises if exercise.exercise_id not in main_ids]
    return [*list_block(drills, "warm_up"), *main_block, *list_block(drills, "cool_down")]


def is_steady_cardio(exercise: Exercise) -> bool:
    return EXERCISE_CATALOG[exercise.exercise_id].is_steady_cardio


def list_set_work(exercises: list[Exercise]) -> list[Exercise]:
    return [exercise for exercise in exercises if not is_steady_cardio(exercise)]


def calculate_steady_seconds(exercises: list[Exercise]) -> int:
    return sum(map(get_set_length, filter(is_steady_cardio, exercises)))


def estimate_duration_seconds(exercises: list[Exercise]) -> int:
    duration_seconds = 0
    for exercise in exercises:
        entry = EXERCISE_CATALOG[exercise.exercise_id]
        side_count = 2 if entry.is_per_side else 1
        work_seconds = (exercise.seconds or 0) + (exercise.reps or 0) * entry.seconds_per_rep
        duration_seconds += exercise.sets * (side_count * work_seconds + exercise.rest_sec)
    return duration_seconds
