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
    body = {"isGranted": True, "disclosureVersion": 2}
    (await rider.put("/ai/consent", json=body)).raise_for_status()


async def post_plan(rider, **overrides):
    return await rider.post("/ai/plan", json=PLAN_BODY | overrides)


def create_exercise_output(exercise_id="push_up", **overrides):
    return {"exerciseId": exercise_id, "sets": 3, "reps": 10, "restSec": 60} | overrides


# One exercise of each category that a full-body workout covers.
FULL_BODY_OUTPUTS = [
    create_exercise_output("push_up"),
    create_exercise_output("glute_bridge"),
    create_exercise_output("superman"),
    create_exercise_output("plank", sets=2, reps=None, seconds=30),
    create_exercise_output("towel_wring", sets=2, reps=None, seconds=30),
]


def create_session_output(*exercises, **overrides):
    return {"date": "2027-06-14", "exercises": exercises or FULL_BODY_OUTPUTS} | overrides


def create_plan_json(*sessions):
    return json.dumps({"sessions": sessions})


def create_meal_json(**overrides):
    item = {"name": "Rice", "grams": 200, "kcal": 260, "proteinG": 5.4, "carbsG": 56, "fatG": 0.6}
    return json.dumps({"items": [item | overrides]})
