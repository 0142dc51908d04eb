from aiohttp import web

from dev.fake_language_model import FakeLanguageModel
from roost.meals.model_output import MealOutput
from roost.plans.model_output import PlanOutput
from roost.providers.language_model import Prompt

OUTPUT_TYPES = {"MealOutput": MealOutput, "PlanOutput": PlanOutput}


async def complete_chat(request):
    """An aiohttp handler that serves the fake language model as a chat completions API."""
    body = await request.json()
    prompt = Prompt(
        instructions="",
        input_json=body["messages"][-1]["content"][0]["text"],
        output_type=OUTPUT_TYPES[body["response_format"]["json_schema"]["name"]],
    )
    content = await FakeLanguageModel().generate_json(prompt)
    return web.json_response({"choices": [{"message": {"content": content}}]})
