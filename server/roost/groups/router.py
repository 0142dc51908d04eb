from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from roost.auth.dependencies import CurrentUser
from roost.entitlements.dependencies import EntitledUser
from roost.groups import display_names, invitations, notices, queries, service
from roost.groups.dependencies import GroupId, IdempotencyKey, OwnedGroup, UserId
from roost.groups.join_page import render_join_page
from roost.groups.schemas import (
    DisplayNameRequest,
    DisplayNameResponse,
    GroupCreationRequest,
    GroupNameResponse,
    GroupRequest,
    GroupResponse,
    GroupScheduleResponse,
    InvitationRequest,
    JoinCode,
    JoinRequest,
    RideNoticeResponse,
)
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(tags=["groups"])


@router.get("/groups")
async def list_groups(user: EntitledUser, session: DatabaseSession) -> list[GroupResponse]:
    groups = await queries.list_user_groups(session, user.id)
    return await queries.describe_groups(session, groups, user.id)


@router.post("/groups", status_code=HTTPStatus.CREATED)
async def create_group(
    body: GroupCreationRequest,
    user: EntitledUser,
    context: Context,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> GroupResponse:
    group = await service.create_group(context, session, user.id, body.name, idempotency_key)
    if body.display_name:
        await display_names.set_display_name(context, session, user.id, body.display_name)
    return await queries.describe_group(session, group, user.id)


@router.patch("/groups/{groupId}", status_code=HTTPStatus.NO_CONTENT)
async def rename_group(
    body: GroupRequest, group: OwnedGroup, context: Context, session: DatabaseSession
) -> None:
    await service.rename_group(context, session, group, body.name)


@router.delete("/groups/{groupId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_group(group: OwnedGroup, context: Context, session: DatabaseSession) -> None:
    await service.delete_group(context, session, group)


@router.post("/groups/{groupId}/invitations", status_code=HTTPStatus.NO_CONTENT)
async def invite_by_email(body: InvitationRequest, group: OwnedGroup, context: Context) -> None:
    await invitations.invite_by_email(context, group, body.email)


@router.get("/join/{code}", response_class=HTMLResponse)
async def show_join_page(code: JoinCode) -> str:
    """Return a page that opens the app's Join form with `code`. Needs no token."""
    return render_join_page(code)


@router.delete("/groups/{groupId}/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    user_id: UserId, group: OwnedGroup, context: Context, session: DatabaseSession
) -> None:
    """Remove a member and replace the group's code."""
    await service.remove_member(context, session, group, user_id)


@router.get("/memberships")
async def list_group_names(user: CurrentUser, session: DatabaseSession) -> list[GroupNameResponse]:
    """List the user's groups by name only. Needs no entitlement."""
    groups = await queries.list_user_groups(session, user.id)
    return [GroupNameResponse.from_row(group) for group in groups]


@router.get("/group-schedules")
async def list_group_schedules(
    user: CurrentUser, session: DatabaseSession
) -> list[GroupScheduleResponse]:
    """List what keeps a lapsed rider's copies of group rides current. Needs no entitlement."""
    return await queries.list_schedules(session, user.id)


@router.get("/ride-notices")
async def list_ride_notices(
    user: CurrentUser, session: DatabaseSession
) -> list[RideNoticeResponse]:
    """List the moved and cancelled rides that the user was going on. Needs no entitlement."""
    return await notices.list_notices(session, user.id)


@router.delete("/ride-notices/{noticeId}", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_ride_notice(
    notice_id: Annotated[UUID, Path(alias="noticeId")], user: CurrentUser, session: DatabaseSession
) -> None:
    await notices.dismiss_notice(session, user.id, notice_id)


@router.post("/memberships")
async def join_group(
    body: JoinRequest, user: EntitledUser, context: Context, session: DatabaseSession
) -> GroupResponse:
    group = await service.join_group(context, session, user.id, body.code)
    if body.display_name:
        await display_names.set_display_name(context, session, user.id, body.display_name)
    return await queries.describe_group(session, group, user.id)


@router.delete("/memberships/{groupId}", status_code=HTTPStatus.NO_CONTENT)
async def leave_group(
    group_id: GroupId, user: CurrentUser, context: Context, session: DatabaseSession
) -> None:
    """Leave a group. An owner passes it to another member. Needs no entitlement."""
    await service.leave_group(context, session, group_id, user.id)


@router.get("/account/display-name")
async def get_display_name(user: CurrentUser, session: DatabaseSession) -> DisplayNameResponse:
    return DisplayNameResponse(display_name=await display_names.get_display_name(session, user.id))


@router.put("/account/display-name", status_code=HTTPStatus.NO_CONTENT)
async def set_display_name(
    body: DisplayNameRequest, user: EntitledUser, context: Context, session: DatabaseSession
) -> None:
    """Set the name that the user's groups see."""
    await display_names.set_display_name(context, session, user.id, body.display_name)
