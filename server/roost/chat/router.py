from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import StreamingResponse

from roost.auth.dependencies import CurrentUser
from roost.chat import deletion, export, moderation, service
from roost.chat.schemas import (
    BlockResponse,
    ChatResponse,
    MessagePage,
    OwnMessageResponse,
    ReadMarkerRequest,
)
from roost.core.schemas import MAX_SAFE_INTEGER
from roost.entitlements.dependencies import EntitledUser
from roost.groups.dependencies import JoinedGroup, Membership, UserId
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(tags=["chat"])

MessageId = Annotated[int, Path(alias="messageId", ge=1, le=MAX_SAFE_INTEGER)]
BeforeId = Annotated[int | None, Query(alias="beforeId", ge=1, le=MAX_SAFE_INTEGER)]


@router.get("/chats")
async def list_chats(user: EntitledUser, session: DatabaseSession) -> list[ChatResponse]:
    """List the newest messages and the unread count of each of the user's groups."""
    return await service.list_chats(session, user.id)


@router.get("/groups/{groupId}/messages")
async def list_messages(
    member: Membership, session: DatabaseSession, before_id: BeforeId = None
) -> MessagePage:
    return await service.list_messages(session, member, before_id)


@router.put("/groups/{groupId}/read-marker", status_code=HTTPStatus.NO_CONTENT)
async def advance_read_marker(
    body: ReadMarkerRequest, member: Membership, session: DatabaseSession
) -> None:
    await service.advance_read_marker(session, member, body.message_id)


@router.delete("/groups/{groupId}/messages/{messageId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_message(
    message_id: MessageId,
    user: EntitledUser,
    group: JoinedGroup,
    context: Context,
    session: DatabaseSession,
) -> None:
    """Delete an own message or, as the owner, any message."""
    await deletion.delete_message(context, session, group, user.id, message_id)


@router.put("/groups/{groupId}/messages/{messageId}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_message(
    message_id: MessageId, member: Membership, session: DatabaseSession
) -> None:
    await moderation.report_message(session, member, message_id)


@router.get("/account/messages", response_model=list[OwnMessageResponse])
async def list_own_messages(user: CurrentUser, context: Context, response: Response) -> Response:
    """List every message that the user wrote, oldest first, for export. Needs no entitlement."""
    content = export.stream_own_messages(context, user.id)
    return StreamingResponse(content, headers=response.headers, media_type="application/json")


@router.get("/blocks")
async def list_blocks(user: CurrentUser, session: DatabaseSession) -> list[BlockResponse]:
    return await moderation.list_blocks(session, user.id)


@router.put("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UserId, user: CurrentUser, session: DatabaseSession) -> None:
    """Hide a rider's messages from the user in every group."""
    await moderation.block_user(session, user.id, user_id)


@router.delete("/blocks/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UserId, user: CurrentUser, session: DatabaseSession) -> None:
    await moderation.unblock_user(session, user.id, user_id)
