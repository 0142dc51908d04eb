from http import HTTPStatus

from fastapi import APIRouter, Request

from roost.auth import service
from roost.auth.dependencies import CurrentUser, UserOfAnyAppVersion
from roost.auth.identities import get_identity
from roost.auth.schemas import AccountOwner, SignInRequest, SignInResponse
from roost.auth.stored_accounts import create_owner
from roost.http.dependencies import Context, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/session")
async def sign_in(body: SignInRequest, request: Request, context: Context) -> SignInResponse:
    """Exchange an Apple or Google identity token for a session token."""
    client_address = request.client.host if request.client else None
    await context.rate_limiter.enforce_limit(
        context.settings.sign_in_rate_limit, scope="sign_in", key=client_address
    )
    return await service.sign_in(context, body)


@router.get("/owner")
async def get_owner(user: CurrentUser, session: DatabaseSession) -> AccountOwner:
    """Return the `owner` of a sign-in response, for a phone that has not stored one."""
    return await create_owner(session, await get_identity(session, user.id))


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(user: UserOfAnyAppVersion, context: Context, session: DatabaseSession) -> None:
    """Revoke the tokens of this sign-in. Other phones stay signed in."""
    await service.sign_out(context, session, user.session_id)
