from fastapi import APIRouter

from roost.auth.dependencies import CurrentUser
from roost.http.dependencies import Context
from roost.sync import service
from roost.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_records(body: SyncRequest, user: CurrentUser, context: Context) -> SyncResponse:
    """Apply `mutations` in order, then return one page of the records changed after `cursor`."""
    return await service.sync_records(context.database, user.id, body)
