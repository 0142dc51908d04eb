"""How a main block grows from one step of a phase to the next."""

from roost.plans.catalog import EXERCISE_CATALOG
from roost.plans.dosage import SKILL_DOSAGES, STEADY_CARDIO_SECOND_RANGE, Dosage, Role
from roost.plans.volume import calculate_volume
from roost.plans.workout import get_set_length
from roost.sync.records.training import Exercise

# Heavy lifts start `build` with few sets again. All other work continues from a block of `base`.
BASE_BLOCK_STEP_COUNT = 3
MAX_STEP_GROWTH = 0.1
MAX_STEADY_CARDIO_STEP_MINUTES = 3


def progress_main_block(
    exercises: list[Exercise], roles: list[Role], dosage: Dosage
) -> list[Exercise]:
    """Return the first step's `exercises`, which have `roles`, at the step of `dosage.week`."""
    for _ in range(_count_steps(exercises, roles, dosage)):
        if roles == ["steady_cardio"]:
            exercises = [_lengthen_steady_cardio(exercises[0])]
        else:
            exercises = _add_set(exercises, [dosage.get_set_range(role) for role in roles])
    return exercises


def _count_steps(exercises: list[Exercise], roles: list[Role], dosage: Dosage) -> int:
    if dosage.week.is_peaking:
        return 0
    step_count = min(dosage.week.progression_index, SKILL_DOSAGES[dosage.skill].last_step)
    has_heavy_lift = any(
        dosage.is_heavy(EXERCISE_CATALOG[exercise.exercise_id], role)
        for exercise, role in zip(exercises, roles, strict=True)
    )
    if dosage.week.phase == "build" and not has_heavy_lift:
        return BASE_BLOCK_STEP_COUNT + step_count
    return step_count


def _lengthen_steady_cardio(exercise: Exercise) -> Exercise:
    seconds = get_set_length(exercise)
    added_minutes = min(int(seconds * MAX_STEP_GROWTH / 60), MAX_STEADY_CARDIO_STEP_MINUTES)
    max_seconds = STEADY_CARDIO_SECOND_RANGE[1]
    return exercise.model_copy(update={"seconds": min(seconds + added_minutes * 60, max_seconds)})


def _add_set(exercises: list[Exercise], set_ranges: list[tuple[int, int]]) -> list[Exercise]:
    """Add a set to the first of the exercises that have gained the fewest, if any may grow."""
    max_set_length = calculate_volume(exercises) * MAX_STEP_GROWTH
    gained_sets_by_index = {
        index: exercise.sets - set_ranges[index][0]
        for index, exercise in enumerate(exercises)
        if exercise.sets < set_ranges[index][1] and get_set_length(exercise) <= max_set_length
    }
    chosen_index = min(gained_sets_by_index, key=gained_sets_by_index.__getitem__, default=None)
    return [
        item.model_copy(update={"sets": item.sets + 1}) if index == chosen_index else item
        for index, item in enumerate(exercises)
    ]
