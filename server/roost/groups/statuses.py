from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from roost.auth.tokens import AuthenticatedUser
from roost.context import AppContext
from roost.groups.access import require_socket_access
from roost.groups.events import emit_after_commit
from roost.groups.models import MemberStatus
from roost.groups.queries import list_user_group_ids
from roost.groups.schemas import StatusEvent, StatusRequest, StatusResponse


async def update_status(
    context: AppContext, user: AuthenticatedUser, request: StatusRequest
) -> StatusResponse:
    """Handle `status:update`: store the status and relay it to each of the user's groups."""
    await require_socket_access(context, user)
    values = {"user_id": user.id, **request.model_dump(by_alias=False, exclude_unset=True)}
    # A workout alone must not make an old band look recent.
    if "band" in values:
        values["updated_at"] = func.now()
    upsert = (
        insert(MemberStatus)
        .values(values)
        .on_conflict_do_update(index_elements=[MemberStatus.user_id], set_=values)
        .returning(MemberStatus)
    )
    async with context.database.open_session() as session:
        status = StatusResponse.from_row(await session.scalar(upsert))
        for group_id in await list_user_group_ids(session, user.id):
            payload = StatusEvent(group_id=group_id, **dict(status))
            await emit_after_commit(context, session, group_id, "status:update", payload)
    return status
