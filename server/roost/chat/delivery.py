"""The `chat:send` event. Its statements are built once, and a new message runs one of them."""

from sqlalchemy import Text, Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from roost.auth.models import User
from roost.auth.tokens import AuthenticatedUser
from roost.chat.models import ChatMessage, UserBlock
from roost.chat.schemas import MessageKey, MessageRequest, MessageResponse
from roost.chat.service import SELECT_MESSAGES
from roost.context import AppContext
from roost.core.errors import ServiceUnavailableError
from roost.groups.access import require_membership, require_socket_access
from roost.groups.events import SELECT_RECIPIENT_SESSIONS
from roost.groups.models import GroupMember

SELECT_MESSAGE_RECIPIENTS = SELECT_RECIPIENT_SESSIONS.where(
    ~exists().where(
        UserBlock.user_id == GroupMember.user_id,
        UserBlock.blocked_user_id == bindparam("author_id"),
    )
)
SELECT_AUTHOR_NAME = select(User.display_name).where(User.id == bindparam("author_id"))
INSERT_MESSAGE = (
    insert(ChatMessage)
    .on_conflict_do_nothing(index_elements=[ChatMessage.user_id, ChatMessage.client_id])
    .returning(ChatMessage.__table__, SELECT_AUTHOR_NAME.label("display_name"))
)
RECIPIENTS = SELECT_MESSAGE_RECIPIENTS.cte()
# The sender is a recipient exactly when signed in, entitled and a member.
PERMITTED_VALUES = select(
    bindparam("group_id", type_=Uuid),
    bindparam("author_id", type_=Uuid),
    bindparam("client_id", type_=Text),
    bindparam("text", type_=Text),
).where(RECIPIENTS.c.id == bindparam("session_id"))
NEW_MESSAGE = INSERT_MESSAGE.from_select(
    ["group_id", "user_id", "client_id", "text"], PERMITTED_VALUES
).cte()
INSERT_MESSAGE_IF_PERMITTED = select(
    NEW_MESSAGE, select(func.array_agg(RECIPIENTS.c.id)).label("session_ids")
)
SELECT_STORED_MESSAGE = SELECT_MESSAGES.where(
    ChatMessage.user_id == bindparam("author_id"), ChatMessage.client_id == bindparam("client_id")
)


async def send_message(
    context: AppContext, user: AuthenticatedUser, request: MessageRequest
) -> MessageResponse:
    """Commit the message, then broadcast it. A known `client_id` only returns the stored one."""
    parameters = {"author_id": user.id, "session_id": user.session_id, **dict(request)}
    async with context.database.connect_autocommit() as connection:
        row = (await connection.execute(INSERT_MESSAGE_IF_PERMITTED, parameters)).one_or_none()
    if row is None:
        return await _get_repeated_message(context, user, request)
    message = MessageResponse.from_row(row)
    await context.sockets.emit_event("chat:message", message, row.session_ids)
    return message


async def _get_repeated_message(
    context: AppContext, user: AuthenticatedUser, key: MessageKey
) -> MessageResponse:
    """Return the stored message with `key`, or raise the reason that `user` may not send it."""
    await require_socket_access(context, user)
    parameters = {"author_id": user.id, "client_id": key.client_id}
    async with context.database.open_session() as session:
        await require_membership(session, key.group_id, user.id)
        row = (await session.execute(SELECT_STORED_MESSAGE, parameters)).one_or_none()
    if row is None:
        raise ServiceUnavailableError(
            f"Access to groupId={key.group_id} was granted during the event; retry it"
        )
    return MessageResponse.from_row(row)
