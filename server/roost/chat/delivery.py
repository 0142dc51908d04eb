"""The `chat:send` event. Its statements are built once, and a new message runs two of them."""

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from roost.auth.models import User
from roost.auth.tokens import AuthenticatedUser
from roost.chat.models import ChatMessage, UserBlock
from roost.chat.schemas import MessageRequest, MessageResponse
from roost.chat.service import SELECT_MESSAGES
from roost.context import AppContext
from roost.groups.access import require_socket_access
from roost.groups.errors import GroupNotFoundError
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
    .values(user_id=bindparam("author_id"))
    .on_conflict_do_nothing(index_elements=[ChatMessage.user_id, ChatMessage.client_id])
    .returning(ChatMessage.__table__, SELECT_AUTHOR_NAME.label("display_name"))
)
SELECT_STORED_MESSAGE = SELECT_MESSAGES.where(
    ChatMessage.user_id == bindparam("author_id"), ChatMessage.client_id == bindparam("client_id")
)


async def send_message(
    context: AppContext, user: AuthenticatedUser, request: MessageRequest
) -> MessageResponse:
    """Commit the message, then broadcast it. A known `client_id` only returns the stored one."""
    parameters = {"author_id": user.id, **request.model_dump(by_alias=False)}
    async with context.database.connect_autocommit() as connection:
        session_ids = (await connection.scalars(SELECT_MESSAGE_RECIPIENTS, parameters)).all()
    # The sender is a recipient exactly when signed in, entitled and a member.
    if user.session_id not in session_ids:
        await require_socket_access(context, user)
        raise GroupNotFoundError

    async with context.database.connect_autocommit() as connection:
        row = (await connection.execute(INSERT_MESSAGE, parameters)).one_or_none()
        if row is None:
            stored_row = (await connection.execute(SELECT_STORED_MESSAGE, parameters)).one()
            return MessageResponse.from_row(stored_row)
    message = MessageResponse.from_row(row)
    await context.sockets.emit_event("chat:message", message, session_ids)
    return message
