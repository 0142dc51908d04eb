"""The model's input, built field by field: no injury, age or past ride may reach it."""

import json
from collections.abc import Collection

from roost.plans.catalog import filter_catalog
from roost.plans.dates import ONE_DAY
from roost.plans.dosage import get_dosage
from roost.plans.model_output import MAX_EXERCISE_COUNT, PlanOutput, list_required_categories
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest, WorkoutSummary
from roost.plans.volume import LEADING_EXERCISE_COUNT
from roost.plans.workout import (
    KIND_BY_FOCUS,
    MIN_MAIN_EXERCISE_COUNTS,
    Workout,
    calculate_steady_seconds,
    estimate_duration_seconds,
    list_block,
    list_set_work,
)
from roost.providers.language_model import Prompt

CATALOG_FIELDS = {
    "id",
    "category",
    "equipment",
    "measure",
    "is_per_side",
    "difficulty",
    "set_length",
    "is_steady_cardio",
}
INSTRUCTIONS = f"""\
You are a strength and conditioning coach for off-road motorcycle riders. The user message is a
JSON description of one rider's week. Answer in JSON with one session for each of its workoutDays.
Write only the main work: the warm-up and the cool-down are added afterwards.

Demands by discipline:
- hard_enduro: lifting and pushing the bike, slow balance, grip, repeated all-out efforts.
- enduro: timed tests over a long day; all-round strength and sprints on an aerobic base.
- cross_country: two to three hours without a stop; aerobic and muscular endurance.
- motocross: short motos near maximum heart rate; leg power, trunk strength, intervals.

Phases, in which step counts the weeks that the rider has completed:
- base: aerobic time and lifts with moderate loads.
- build: heavier lifts and growing intervals.
- peak and race: race-specific work with less volume, and no unfamiliar exercise.

Rules:
- Use only ids from the exercises list, each once in a session. Set the field that an exercise's
  measure names, reps or seconds, and set the other to null. setLength is the usual amount. Where
  isPerSide is true, the amount is for one side.
- Follow each day's kind and focus. A cardio or mobility day uses only that category. A strength
  day uses neither, has {MIN_MAIN_EXERCISE_COUNTS["strength"]} to {MAX_EXERCISE_COUNT} exercises,
  and trains each of its requiredCategories.
- Open a strength day with up to {LEADING_EXERCISE_COUNT} main lifts within liftRepRange, on the
  rider's equipment, and put grip work last.
- Keep the main lifts of recentWorkouts that are in the exercises list, so that the rider can add
  load. Vary the accessories.
- Give an exercise with isSteadyCardio one set of steadyMinutes. All other sets, with their rests,
  fill setMinutes. No exercise has more than maxSets.
- When isBeforeRide is true, go easy on the legs and the grip.
- Write every session at full volume. Tapers and lighter weeks are applied afterwards.
"""


def create_plan_prompt(
    request: PlanRequest, schedule: Schedule, templates: list[Workout]
) -> Prompt:
    catalog = filter_catalog(request.skill, request.equipment, request.injured_areas)
    week = {
        "discipline": request.discipline,
        "skill": request.skill,
        "workoutDays": [_describe_day(request, schedule, template) for template in templates],
        "recentWorkouts": [_describe_workout(item, catalog) for item in request.recent_workouts],
        "exercises": [
            entry.model_dump(include=CATALOG_FIELDS, exclude_defaults=True)
            for entry in catalog.values()
        ],
    }
    return Prompt(
        instructions=INSTRUCTIONS,
        input_json=json.dumps(week, separators=(",", ":")),
        output_type=PlanOutput,
    )


def _describe_day(request: PlanRequest, schedule: Schedule, template: Workout) -> dict[str, object]:
    day = template.date
    dosage = get_dosage(request, day)
    kind = KIND_BY_FOCUS[template.focus]
    main_block = list_block(template.exercises, "main")
    return {
        "date": day.isoformat(),
        "kind": kind,
        "focus": template.focus,
        "phase": dosage.week.phase,
        "step": dosage.week.progression_index,
        "daysToRace": schedule.count_days_to_race(day),
        "isBeforeRide": schedule.is_ride_expected(day + ONE_DAY),
        "requiredCategories": list_required_categories(template),
        "liftRepRange": dosage.primary_rep_range,
        "maxSets": max(exercise.sets for exercise in main_block),
        "steadyMinutes": calculate_steady_seconds(main_block) // 60,
        "setMinutes": estimate_duration_seconds(list_set_work(main_block)) // 60,
    }


def _describe_workout(workout: WorkoutSummary, offered_ids: Collection[str]) -> dict[str, object]:
    return {
        "date": workout.date.isoformat(),
        "focus": workout.focus,
        # An id is free text from the phone until it is found in the catalog.
        "exerciseIds": [item for item in workout.exercise_ids if item in offered_ids],
    }
