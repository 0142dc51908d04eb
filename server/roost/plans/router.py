from fastapi import APIRouter

from roost.entitlements.dependencies import EntitledUser
from roost.http.dependencies import Context
from roost.plans import service
from roost.plans.schemas import PlanRequest, PlanResponse

router = APIRouter(tags=["ai"])


@router.post("/ai/plan")
async def generate_plan(body: PlanRequest, user: EntitledUser, context: Context) -> PlanResponse:
    """Plan a week, storing nothing. Without consent or a model, the plan is the template."""
    return await service.generate_plan(context, user.id, body)
