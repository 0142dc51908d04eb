"""Chat messages that report a scheduled, moved or cancelled ride."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from roost.chat.delivery import INSERT_MESSAGE
from roost.chat.schemas import MessageResponse
from roost.context import AppContext
from roost.groups.events import emit_after_commit
from roost.groups.models import Group
from roost.groups.schemas import RideChange


def _format_text(change: RideChange) -> str:
    start = datetime.fromisoformat(change.date_time)
    return f"Ride {change.kind}: {start:%a} {start.day} {start:%b, %H:%M %Z}, {change.meet_point}"


async def post_ride_line(
    context: AppContext, session: AsyncSession, group: Group, change: RideChange
) -> None:
    """Post `change` as a message of the owner, whose `text` is complete without `rideChange`."""
    parameters = {
        "group_id": group.id,
        "user_id": group.owner_id,
        "author_id": group.owner_id,
        "client_id": str(uuid4()),
        "text": _format_text(change),
        "ride_change": change.model_dump(by_alias=False),
    }
    message = MessageResponse.from_row((await session.execute(INSERT_MESSAGE, parameters)).one())
    await emit_after_commit(context, session, group.id, "chat:message", message)
