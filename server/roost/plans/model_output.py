"""Holds a model's main blocks to the bounds of the template's workouts for the same days."""

import datetime
from collections.abc import Mapping
from dataclasses import replace

from roost.plans.catalog import (
    COVERED_CATEGORIES,
    EXERCISE_CATALOG,
    LIFT_CATEGORIES,
    CatalogExercise,
    filter_catalog,
)
from roost.plans.dosage import Dosage, Role, clamp_to_range, get_dosage
from roost.plans.schemas import PlanRequest
from roost.plans.volume import LEADING_EXERCISE_COUNT
from roost.plans.workout import (
    KIND_BY_FOCUS,
    MIN_MAIN_EXERCISE_COUNTS,
    Workout,
    calculate_steady_seconds,
    create_exercise,
    estimate_duration_seconds,
    get_category,
    get_set_length,
    is_steady_cardio,
    list_block,
    list_set_work,
    replace_main_block,
)
from roost.providers.language_model import InvalidModelOutputError
from roost.providers.structured_output import ModelOutput
from roost.sync.records.training import Exercise, SessionKind

MAX_EXERCISE_COUNT = 8
MAX_EXTRA_REST_SEC = 60
# A main block shorter than this share of the template's is no workout.
MIN_DURATION_SHARE = 0.3


class ExerciseOutput(ModelOutput):
    exercise_id: str
    sets: int
    reps: int | None = None
    seconds: int | None = None
    rest_sec: int


class SessionOutput(ModelOutput):
    date: datetime.date
    exercises: list[ExerciseOutput]


class PlanOutput(ModelOutput):
    sessions: list[SessionOutput]


def convert_plan_output(
    output_json: str, request: PlanRequest, templates: list[Workout]
) -> list[Workout]:
    """Return `templates`, each with the model's main block for its date if that is usable."""
    outputs_by_date = {
        session.date: session.exercises for session in PlanOutput.parse_output(output_json).sessions
    }
    catalog = filter_catalog(request.skill, request.equipment, request.injured_areas)
    workouts = []
    unusable_dates = []
    for template in templates:
        outputs = outputs_by_date.get(template.date, [])
        dosage = get_dosage(request, template.date)
        exercises = _convert_exercises(outputs, template, catalog, dosage)
        if main_block := _fit_to_template(exercises, template):
            exercises = replace_main_block(template.exercises, main_block)
            workouts.append(replace(template, exercises=exercises))
        else:
            workouts.append(template)
            unusable_dates.append(template.date.isoformat())
    if len(unusable_dates) > len(templates) / 2:
        raise InvalidModelOutputError(
            f"The sessions on {', '.join(unusable_dates)} are missing, have too few exercises "
            "of their kind, or are far from their minutes"
        )
    return workouts


def list_required_categories(template: Workout) -> list[str]:
    categories = {get_category(exercise) for exercise in list_block(template.exercises, "main")}
    is_strength = KIND_BY_FOCUS[template.focus] == "strength"
    return [category for category in COVERED_CATEGORIES if is_strength and category in categories]


def _convert_exercises(
    outputs: list[ExerciseOutput],
    template: Workout,
    catalog: Mapping[str, CatalogExercise],
    dosage: Dosage,
) -> list[Exercise]:
    """Return the offered exercises that suit the template's kind, with their dosage clamped."""
    outputs_by_id = {
        output.exercise_id: output
        for output in outputs
        if output.exercise_id in catalog and output.sets > 0 and _get_set_length(output) > 0
    }
    if outputs and not outputs_by_id:
        raise InvalidModelOutputError(
            f"The session on {template.date} has no exercise with a listed id and measure"
        )
    entries = [catalog[item] for item in outputs_by_id if _suits_workout(catalog[item], template)]
    exercises = []
    for index, entry in enumerate(entries[:MAX_EXERCISE_COUNT]):
        output = outputs_by_id[entry.id]
        role = _get_role(entry, KIND_BY_FOCUS[template.focus], index)
        length_range = dosage.get_length_range(entry, role)
        min_rest_sec = dosage.get_rest_sec(entry, role)
        rest_range = (min_rest_sec, min_rest_sec + MAX_EXTRA_REST_SEC)
        exercises.append(
            create_exercise(
                entry.id,
                "main",
                sets=min(output.sets, dosage.get_set_range(role)[1]),
                set_length=clamp_to_range(_get_set_length(output), length_range),
                rest_sec=clamp_to_range(output.rest_sec, rest_range),
            )
        )
    return exercises


def _get_set_length(output: ExerciseOutput) -> int:
    is_counted = EXERCISE_CATALOG[output.exercise_id].measure == "reps"
    return (output.reps if is_counted else output.seconds) or 0


def _suits_workout(entry: CatalogExercise, template: Workout) -> bool:
    kind = KIND_BY_FOCUS[template.focus]
    if kind == "strength":
        return entry.is_strength_work
    main_block = list_block(template.exercises, "main")
    if all(map(is_steady_cardio, main_block)):
        return entry.is_steady_cardio
    return entry.category == kind or any(item.exercise_id == entry.id for item in main_block)


def _get_role(entry: CatalogExercise, kind: SessionKind, index: int) -> Role:
    if kind == "mobility":
        return "stretch"
    if kind == "cardio":
        return "steady_cardio" if entry.is_steady_cardio else "interval"
    is_primary = index < LEADING_EXERCISE_COUNT and entry.category in LIFT_CATEGORIES
    return "primary" if is_primary else "accessory"


def _fit_to_template(exercises: list[Exercise], template: Workout) -> list[Exercise] | None:
    """Return a main block with the template's coverage and at most its duration, if possible."""
    if len(exercises) < MIN_MAIN_EXERCISE_COUNTS[KIND_BY_FOCUS[template.focus]]:
        return None
    exercises = _add_missing_categories(exercises, template)
    template_block = list_block(template.exercises, "main")
    # The two parts are limited separately, so that easy minutes never become hard ones.
    max_steady_seconds = calculate_steady_seconds(template_block)
    max_set_seconds = estimate_duration_seconds(list_set_work(template_block))
    steady_work = [
        exercise.model_copy(update={"seconds": min(get_set_length(exercise), max_steady_seconds)})
        for exercise in filter(is_steady_cardio, exercises)
    ]
    set_work = _remove_excess_sets(list_set_work(exercises), max_set_seconds)
    main_block = [*steady_work[:1], *set_work]
    min_seconds = estimate_duration_seconds(template_block) * MIN_DURATION_SHARE
    is_too_long = estimate_duration_seconds(set_work) > max_set_seconds
    is_too_short = estimate_duration_seconds(main_block) < min_seconds
    return None if is_too_long or is_too_short else main_block


def _add_missing_categories(exercises: list[Exercise], template: Workout) -> list[Exercise]:
    main_block = list_block(template.exercises, "main")
    return exercises + [
        next(exercise for exercise in main_block if get_category(exercise) == category)
        for category in list_required_categories(template)
        if category not in map(get_category, exercises)
    ]


def _remove_excess_sets(exercises: list[Exercise], max_seconds: int) -> list[Exercise]:
    """Take sets from the last exercise that has the most, leaving each at least one."""
    exercises = exercises.copy()
    while estimate_duration_seconds(exercises) > max_seconds:
        sets, index = max((exercise.sets, index) for index, exercise in enumerate(exercises))
        if sets == 1:
            break
        exercises[index] = exercises[index].model_copy(update={"sets": sets - 1})
    return exercises
