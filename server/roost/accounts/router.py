from http import HTTPStatus

from fastapi import APIRouter

from roost.accounts import service
from roost.auth.dependencies import CurrentUser
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, context: Context, session: DatabaseSession) -> None:
    """Delete the account with all its data, and revoke its provider tokens."""
    await service.delete_account(context, session, user.id)
