import logging
from functools import partial
from uuid import UUID

from roost.consent.service import has_consent
from roost.context import AppContext
from roost.plans.model_output import convert_plan_output
from roost.plans.prompt import create_plan_prompt
from roost.plans.rules import create_sessions
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest, PlanResponse
from roost.plans.template.week import create_template_workouts
from roost.providers.language_model import InvalidModelOutputError
from roost.providers.structured_output import generate_valid_output

logger = logging.getLogger(__name__)


async def generate_plan(context: AppContext, user_id: UUID, request: PlanRequest) -> PlanResponse:
    settings = context.settings
    await context.rate_limiter.enforce_limit(settings.plan_rate_limit, scope="plan", key=user_id)
    schedule = Schedule(request)
    model = context.providers.language_model
    if model is None or not schedule.workout_dates or not await has_consent(context, user_id):
        return create_template_plan(request, schedule)
    try:
        return await generate_valid_output(
            model,
            create_plan_prompt(request, schedule),
            partial(create_model_plan, request, schedule),
            settings.language_model_timeout_seconds,
        )
    except InvalidModelOutputError as error:
        logger.warning("Using the template after two invalid model outputs: %s", error.message)
        return create_template_plan(request, schedule)


def create_template_plan(request: PlanRequest, schedule: Schedule) -> PlanResponse:
    workouts = create_template_workouts(request, schedule)
    return PlanResponse(source="template", sessions=create_sessions(schedule, workouts))


def create_model_plan(request: PlanRequest, schedule: Schedule, output_json: str) -> PlanResponse:
    sessions = create_sessions(schedule, convert_plan_output(output_json, request.equipment))
    workout_count = sum(1 for session in sessions if session.exercises)
    requested_count = len(schedule.workout_dates)
    if workout_count < requested_count / 2:
        raise InvalidModelOutputError(
            f"Only {workout_count} of the {requested_count} workoutDays have a usable session"
        )
    return PlanResponse(source="ai", sessions=sessions)
