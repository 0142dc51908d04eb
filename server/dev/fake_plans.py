"""The fake model's plans: the template's main blocks, from nothing but the prompt."""

import json
from datetime import date

from roost.plans.dosage import Dosage
from roost.plans.schemas import PlanWeek
from roost.plans.template.exercises import create_main_block
from roost.providers.language_model import Prompt


def create_fake_plan_json(prompt: Prompt) -> str:
    rider = json.loads(prompt.input_json)
    offered_ids = {exercise["id"] for exercise in rider["exercises"]}
    sessions = []
    for workout_day in rider["workoutDays"]:
        day = date.fromisoformat(workout_day["date"])
        week = PlanWeek(
            start_date=day,
            phase=workout_day["phase"],
            progression_index=workout_day["step"],
            is_deload=False,
        )
        dosage = Dosage(rider["discipline"], rider["skill"], week)
        main_block = create_main_block(workout_day["focus"], offered_ids, dosage, day)
        exercises = [exercise.model_dump(exclude={"block"}) for exercise in main_block]
        sessions.append({"date": workout_day["date"], "exercises": exercises})
    return json.dumps({"sessions": sessions})
