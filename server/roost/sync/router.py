from fastapi import APIRouter, Response

from roost.auth.dependencies import CurrentUser
from roost.http.dependencies import Context
from roost.sync import service
from roost.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse)
async def sync_records(
    body: SyncRequest, user: CurrentUser, context: Context, response: Response
) -> Response:
    """Apply `mutations` in order, then return one page of the records changed after `cursor`."""
    content = await service.sync_records(context.database, user.id, body)
    return Response(content, headers=response.headers, media_type="application/json")
