import json

PLAN_BODY = {
    "startDate": "2027-06-14",
    "discipline": "enduro",
    "skill": "intermediate",
    "trainDaysPerWeek": 2,
    "rides": [],
}


class FakeScriptedModel:
    """Returns or raises `outputs` in order, and records the prompts that it receives."""

    def __init__(self):
        self.outputs = []
        self.prompts = []

    async def generate_json(self, prompt):
        self.prompts.append(prompt)
        output = self.outputs.pop(0)
        if isinstance(output, Exception):
            raise output
        return output


async def grant_consent(rider):
    (await rider.put("/ai/consent", json={"isGranted": True})).raise_for_status()


async def post_plan(rider, **overrides):
    return await rider.post("/ai/plan", json=PLAN_BODY | overrides)


def create_exercise_output(**overrides):
    return {"exerciseId": "push_up", "sets": 5, "reps": 10, "restSec": 60} | overrides


def create_session_output(*exercises, **overrides):
    exercises = exercises or [create_exercise_output()]
    return {"date": "2027-06-14", "kind": "strength", "exercises": exercises} | overrides


def create_plan_json(*sessions):
    return json.dumps({"sessions": sessions})


def create_meal_json(**overrides):
    item = {"name": "Rice", "grams": 200, "kcal": 260, "proteinG": 5.4, "carbsG": 56, "fatG": 0.6}
    return json.dumps({"items": [item | overrides]})
