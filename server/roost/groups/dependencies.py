from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path

from roost.entitlements.dependencies import EntitledUser
from roost.groups import access
from roost.groups.models import Group, GroupMember
from roost.http.dependencies import DatabaseSession

GroupId = Annotated[UUID, Path(alias="groupId")]
UserId = Annotated[UUID, Path(alias="userId")]
IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[ -~]{1,255}$",
        description="A repeated key returns what its first request created, and changes nothing.",
    ),
]


async def get_membership(
    group_id: GroupId, user: EntitledUser, session: DatabaseSession
) -> GroupMember:
    return await access.require_membership(session, group_id, user.id)


async def lock_joined_group(
    group_id: GroupId, user: EntitledUser, session: DatabaseSession
) -> Group:
    return await access.lock_group_as_member(session, group_id, user.id)


async def lock_owned_group(
    group_id: GroupId, user: EntitledUser, session: DatabaseSession
) -> Group:
    return await access.lock_group_as_owner(session, group_id, user.id)


Membership = Annotated[GroupMember, Depends(get_membership)]
JoinedGroup = Annotated[Group, Depends(lock_joined_group)]
OwnedGroup = Annotated[Group, Depends(lock_owned_group)]
