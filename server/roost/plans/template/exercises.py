"""Fills a routine with the exercises and dosage that suit one rider."""

from roost.plans.catalog import EXERCISE_CATALOG, CatalogExercise, list_suitable_exercises
from roost.plans.schemas import PlanRequest
from roost.plans.template.dosage import DISCIPLINE_DOSAGES, SKILL_DOSAGES, round_set_length
from roost.plans.template.movements import REGRESSION_IDS, STEADY_CARDIO, Movement
from roost.plans.template.routines import Drills, Routine
from roost.plans.workout import create_exercise
from roost.sync.records.training import Exercise, ExerciseBlock

DRILL_REST_SEC = 10
STEADY_CARDIO_REST_SEC = 60
MAX_BODYWEIGHT_REST_SEC = 60
STRETCH_SETS = 2
# Later choices of a movement are too easy for a rider who can do the earlier ones.
ROTATED_CHOICE_COUNT = 2


def create_routine_exercises(
    routine: Routine, request: PlanRequest, rotation_index: int
) -> list[Exercise]:
    main_block = [
        *_create_main_movements(routine, request, rotation_index),
        *_create_drills(routine.stretches, "main", sets=STRETCH_SETS),
    ]
    main_ids = {exercise.exercise_id for exercise in main_block}
    warm_up = _create_drills(routine.warm_up, "warm_up", sets=1)
    return [
        *(exercise for exercise in warm_up if exercise.exercise_id not in main_ids),
        *main_block,
        *_create_drills(routine.cool_down, "cool_down", sets=1),
    ]


def _create_drills(drills: Drills, block: ExerciseBlock, *, sets: int) -> list[Exercise]:
    return [
        create_exercise(exercise_id, block, sets=sets, set_length=length, rest_sec=DRILL_REST_SEC)
        for exercise_id, length in drills.items()
    ]


def _create_main_movements(
    routine: Routine, request: PlanRequest, rotation_index: int
) -> list[Exercise]:
    skill = SKILL_DOSAGES[request.skill]
    discipline = DISCIPLINE_DOSAGES[request.discipline]
    unused_ids = {entry.id for entry in list_suitable_exercises(request.skill, request.equipment)}
    exercises = []

    def add_exercise(
        movement: Movement, choice_index: int, sets: int, rest_sec: int, length_factor: float = 1
    ) -> None:
        entry = _choose_exercise(movement, unused_ids, choice_index)
        unused_ids.remove(entry.id)
        set_length = entry.set_length * length_factor * discipline.set_length_factor
        # With free weights a stronger rider adds load, not reps.
        if not entry.weight_count:
            set_length *= skill.set_length_factor
        if entry.equipment == "none":
            rest_sec = min(rest_sec, MAX_BODYWEIGHT_REST_SEC)
        length = round_set_length(entry, set_length)
        exercises.append(
            create_exercise(entry.id, "main", sets=sets, set_length=length, rest_sec=rest_sec)
        )

    if factor := routine.steady_cardio_factor:
        add_exercise(STEADY_CARDIO, rotation_index, 1, STEADY_CARDIO_REST_SEC, factor)
    for movement in routine.primary:
        # Primary lifts do not rotate, so that the rider can add load from week to week.
        add_exercise(movement, 0, skill.primary_sets, discipline.primary_rest_sec)
    for movement in routine.intervals:
        add_exercise(movement, 0, skill.interval_sets, discipline.interval_rest_sec)
    for movement in routine.accessories:
        add_exercise(movement, rotation_index, skill.accessory_sets, discipline.accessory_rest_sec)
    return exercises


def _choose_exercise(
    movement: Movement, allowed_ids: set[str], choice_index: int
) -> CatalogExercise:
    choices = [exercise_id for exercise_id in movement if exercise_id in allowed_ids]
    preferred_choices = [choice for choice in choices if choice not in REGRESSION_IDS] or choices
    rotated_choices = preferred_choices[:ROTATED_CHOICE_COUNT]
    return EXERCISE_CATALOG[rotated_choices[choice_index % len(rotated_choices)]]
