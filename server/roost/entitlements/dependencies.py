from typing import Annotated

from fastapi import Depends

from roost.auth.dependencies import CurrentUser
from roost.auth.tokens import AuthenticatedUser
from roost.entitlements.service import require_entitlement
from roost.http.dependencies import Context


async def get_entitled_user(user: CurrentUser, context: Context) -> AuthenticatedUser:
    await require_entitlement(context, user.id)
    return user


EntitledUser = Annotated[AuthenticatedUser, Depends(get_entitled_user)]
