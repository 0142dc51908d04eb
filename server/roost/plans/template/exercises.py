"""Fills a routine with the exercises and dosage that suit one rider."""

import math
from collections.abc import Collection
from datetime import date

from roost.plans.catalog import EXERCISE_CATALOG, CatalogExercise
from roost.plans.dates import DAYS_PER_WEEK
from roost.plans.dosage import STRETCH_REST_SEC, STRETCH_SETS, Dosage, Role
from roost.plans.template.movements import REGRESSION_IDS, STEADY_CARDIO, SUBSTITUTES, Movement
from roost.plans.template.progression import progress_main_block
from roost.plans.template.routines import (
    ROUTINES,
    SUBSTITUTE_COOL_DOWN,
    SUBSTITUTE_WARM_UP,
    Drills,
)
from roost.plans.workout import (
    KIND_BY_FOCUS,
    MIN_MAIN_EXERCISE_COUNTS,
    create_exercise,
    get_set_length,
)
from roost.sync.records.training import Exercise, ExerciseBlock, SessionFocus

# Later choices of a movement are too easy for a rider who can do the earlier ones.
ROTATED_CHOICE_COUNT = 2
SET_LENGTH_TOLERANCE = 0.25


def is_focus_possible(focus: SessionFocus, allowed_ids: Collection[str]) -> bool:
    """Return whether `allowed_ids` hold the routine's essential movements and enough others."""
    slots = _list_slots(focus)
    essential_count = sum(role != "accessory" for role, _ in slots)
    roles = [role for role, _ in _choose_exercises(focus, allowed_ids)]
    stretch_count = sum(exercise_id in allowed_ids for exercise_id in ROUTINES[focus].stretches)
    return (
        sum(role != "accessory" for role in roles) == essential_count
        and len(roles) + stretch_count >= MIN_MAIN_EXERCISE_COUNTS[KIND_BY_FOCUS[focus]]
    )


def create_main_block(
    focus: SessionFocus, allowed_ids: Collection[str], dosage: Dosage, day: date
) -> list[Exercise]:
    routine = ROUTINES[focus]
    if routine.stretches:
        return _create_drills(routine.stretches, {}, "main", allowed_ids)
    # Ordinal 1 is a Monday, so the rotation follows the calendar week.
    week_index = (day.toordinal() - 1) // DAYS_PER_WEEK
    choices = _choose_exercises(focus, allowed_ids)
    exercises = []
    for role, entries in choices:
        options = [
            dosage.prescribe_steady_cardio(entry, routine.steady_cardio_factor)
            if role == "steady_cardio"
            else dosage.prescribe_exercise(entry, role)
            for entry in entries
        ]
        # With one set length for all options, the rotation does not change the volume.
        set_length = min(map(get_set_length, options))
        option = options[week_index % len(options)]
        exercises.append(option.model_copy(update={entries[0].measure: set_length}))
    if not routine.is_progressive:
        return exercises
    return progress_main_block(exercises, [role for role, _ in choices], dosage)


def add_drills(
    focus: SessionFocus, allowed_ids: Collection[str], main_block: list[Exercise]
) -> list[Exercise]:
    """Return `main_block` between the warm-up and the cool-down of `focus`."""
    routine = ROUTINES[focus]
    unused_ids = set(allowed_ids).difference(exercise.exercise_id for exercise in main_block)
    return [
        *_create_drills(routine.warm_up, SUBSTITUTE_WARM_UP, "warm_up", unused_ids),
        *main_block,
        *_create_drills(routine.cool_down, SUBSTITUTE_COOL_DOWN, "cool_down", unused_ids),
    ]


def _create_drills(
    drills: Drills, substitutes: Drills, block: ExerciseBlock, allowed_ids: Collection[str]
) -> list[Exercise]:
    kept_ids = [exercise_id for exercise_id in drills if exercise_id in allowed_ids]
    substitute_ids = [item for item in substitutes if item in allowed_ids and item not in drills]
    set_lengths = {**substitutes, **drills}
    return [
        create_exercise(
            exercise_id,
            block,
            sets=STRETCH_SETS if block == "main" else 1,
            set_length=set_lengths[exercise_id],
            rest_sec=STRETCH_REST_SEC,
        )
        for exercise_id in (*substitute_ids[: len(drills) - len(kept_ids)], *kept_ids)
    ]


def _list_slots(focus: SessionFocus) -> list[tuple[Role, Movement]]:
    routine = ROUTINES[focus]
    movements_by_role: dict[Role, tuple[Movement, ...]] = {
        "steady_cardio": (STEADY_CARDIO,) if routine.steady_cardio_factor else (),
        "primary": routine.primary,
        "interval": routine.intervals,
        "accessory": routine.accessories,
    }
    return [(role, item) for role, movements in movements_by_role.items() for item in movements]


def _choose_exercises(
    focus: SessionFocus, allowed_ids: Collection[str]
) -> list[tuple[Role, list[CatalogExercise]]]:
    """Return the role of each slot that can be filled, and the exercises that rotate in it."""
    slots = _list_slots(focus)
    slot_count = len(slots)
    if KIND_BY_FOCUS[focus] == "strength":
        own_movements = {movement for _, movement in slots}
        slots += [("accessory", item) for item in SUBSTITUTES if item not in own_movements]
    unused_ids = set(allowed_ids)
    choices = []
    for role, movement in slots:
        # Primary lifts and intervals do not rotate, so that the rider can measure progress.
        choice_count = 1 if role in ("primary", "interval") else ROTATED_CHOICE_COUNT
        if entries := _list_choices(movement, unused_ids)[:choice_count]:
            unused_ids.difference_update(entry.id for entry in entries)
            choices.append((role, entries))
    return sorted(choices[:slot_count], key=lambda choice: choice[1][0].category == "grip")


def _list_choices(movement: Movement, allowed_ids: Collection[str]) -> list[CatalogExercise]:
    entries = [EXERCISE_CATALOG[item] for item in movement if item in allowed_ids]
    entries = [entry for entry in entries if entry.id not in REGRESSION_IDS] or entries
    return [entry for entry in entries if _can_alternate_with(entry, entries[0])]


def _can_alternate_with(entry: CatalogExercise, best_entry: CatalogExercise) -> bool:
    if best_entry.is_lift and entry.equipment == "none":
        return False
    return entry.is_steady_cardio or (
        entry.measure == best_entry.measure
        and math.isclose(entry.set_length, best_entry.set_length, rel_tol=SET_LENGTH_TOLERANCE)
    )
