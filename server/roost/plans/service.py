import logging
from functools import partial
from uuid import UUID

from roost.consent.schemas import DisclosureVersion
from roost.consent.service import has_consent
from roost.context import AppContext
from roost.plans.model_output import convert_plan_output
from roost.plans.prompt import create_plan_prompt
from roost.plans.rules import create_sessions
from roost.plans.schedule import Schedule
from roost.plans.schemas import PlanRequest, PlanResponse
from roost.plans.template.week import create_template_workouts
from roost.plans.workout import Workout
from roost.providers.language_model import InvalidModelOutputError
from roost.providers.structured_output import generate_valid_output

logger = logging.getLogger(__name__)


async def generate_plan(context: AppContext, user_id: UUID, request: PlanRequest) -> PlanResponse:
    await _enforce_rate_limit(context, user_id, request)
    schedule = Schedule(request)
    templates = create_template_workouts(request, schedule)
    model_workouts = await _request_model_workouts(context, user_id, request, schedule, templates)
    return PlanResponse(
        source="ai" if model_workouts else "template",
        sessions=create_sessions(request, schedule, model_workouts or templates),
    )


async def _enforce_rate_limit(context: AppContext, user_id: UUID, request: PlanRequest) -> None:
    settings = context.settings
    limit, scope = (
        (settings.template_plan_rate_limit, "template_plan")
        if request.source == "template"
        else (settings.plan_rate_limit, "plan")
    )
    await context.rate_limiter.enforce_limit(limit, scope=scope, key=user_id)


def _get_required_disclosure(request: PlanRequest) -> DisclosureVersion:
    has_season_data = request.weeks or request.recent_workouts or request.injured_areas
    return DisclosureVersion.SEASON if has_season_data else DisclosureVersion.INITIAL


async def _request_model_workouts(
    context: AppContext,
    user_id: UUID,
    request: PlanRequest,
    schedule: Schedule,
    templates: list[Workout],
) -> list[Workout] | None:
    """Return the model's version of `templates`, or None when the template is to be used."""
    model = context.providers.language_model
    if request.source == "template" or model is None or not templates:
        return None
    if not await has_consent(context, user_id, _get_required_disclosure(request)):
        return None
    try:
        return await generate_valid_output(
            model,
            create_plan_prompt(request, schedule, templates),
            partial(convert_plan_output, request=request, templates=templates),
            context.settings.language_model_timeout_seconds,
        )
    except InvalidModelOutputError as error:
        logger.warning("Using the template after two invalid model outputs: %s", error.message)
        return None
