from fastapi import APIRouter

from roost.auth.dependencies import CurrentUser
from roost.entitlements import service
from roost.entitlements.schemas import EntitlementRequest, EntitlementResponse
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement")
async def get_entitlement(user: CurrentUser, session: DatabaseSession) -> EntitlementResponse:
    return await service.get_entitlement(session, user.id)


@router.put("/entitlement")
async def update_entitlement(
    body: EntitlementRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> EntitlementResponse:
    """Start the account's one trial, or copy the state of a verified store receipt."""
    return await service.update_entitlement(context, session, user.id, body)
