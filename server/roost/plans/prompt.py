import json

from roost.plans.catalog import list_suitable_exercises
from roost.plans.model_output import MAX_EXERCISE_COUNT, MAX_REPS, MAX_SETS, PlanOutput
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest
from roost.plans.taper import STRENGTH_FREE_DAYS
from roost.plans.workout import KIND_BY_FOCUS
from roost.providers.language_model import Prompt

REQUEST_FIELDS = {
    "start_date",
    "discipline",
    "skill",
    "train_days_per_week",
    "rides",
    "equipment",
    "previous_days",
    "kept_days",
}
CATALOG_FIELDS = {"id", "category", "equipment", "measure", "is_per_side", "difficulty"}
INSTRUCTIONS = f"""\
You are a strength and conditioning coach for off-road motorcycle riders. The user message is a
JSON description of one rider's week. Answer in JSON with one session for each of its workoutDays.

Demands by discipline:
- hard_enduro: lifting and pushing the bike, slow balance, grip, repeated all-out efforts.
- enduro: timed tests over a long day; all-round strength and sprints on an aerobic base.
- cross_country: two to three hours without a stop; aerobic and muscular endurance.
- motocross: short motos near maximum heart rate; leg power, trunk strength, intervals.

Rules:
- Use only ids from the exercises list. Set the field that an exercise's measure names, reps or
  seconds, and set the other to null. Where isPerSide is true, the amount is for one side.
- Order each session in blocks: warm_up, main, cool_down. Keep it to 20-75 minutes and at most
  {MAX_EXERCISE_COUNT} exercises, with at most {MAX_SETS} sets of {MAX_REPS} reps each.
- Scale the volume to the rider's skill, and use their equipment for the main lifts.
- Cover legs, pulling, pushing, grip and core over the week. Rides already supply cardio.
- Avoid strength on consecutive days, and hard legs or grip work on the day before a ride.
- When daysToRace is {STRENGTH_FREE_DAYS} or less, use only cardio and mobility, as kind and as
  exercise category.
- Write every session at full volume, even before a race. The taper is applied afterwards.
- Give each session the focus that describes it, and that focus's kind: {json.dumps(KIND_BY_FOCUS)}
"""


def create_plan_prompt(request: PlanRequest, schedule: Schedule) -> Prompt:
    week = request.model_copy(update={"rides": schedule.nearby_rides}).model_dump(
        mode="json", include=REQUEST_FIELDS
    )
    week["workoutDays"] = [
        {"date": day.isoformat(), "daysToRace": schedule.count_days_to_race(day)}
        for day in schedule.workout_dates
    ]
    week["exercises"] = [
        exercise.model_dump(include=CATALOG_FIELDS)
        for exercise in list_suitable_exercises(request.skill, request.equipment)
    ]
    return Prompt(
        instructions=INSTRUCTIONS,
        input_json=json.dumps(week, separators=(",", ":")),
        output_type=PlanOutput,
    )
