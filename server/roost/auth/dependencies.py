from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roost.auth.app_versions import check_app_version
from roost.auth.service import authenticate_token, renew_token_if_due
from roost.auth.tokens import AuthenticatedUser
from roost.core.errors import UnauthorizedError
from roost.http.dependencies import get_context

APP_VERSION_HEADER = "X-App-Version"
SESSION_TOKEN_HEADER = "X-Session-Token"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    request: Request, credentials: BearerCredentials
) -> AuthenticatedUser:
    context = get_context(request)
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    user = await authenticate_token(context, credentials.credentials)
    await context.rate_limiter.enforce_limit(
        context.settings.user_rate_limit, scope="user", key=user.id
    )
    return user


async def get_current_user(
    request: Request, credentials: BearerCredentials, response: Response
) -> AuthenticatedUser:
    context = get_context(request)
    user = await authenticate_request(request, credentials)
    check_app_version(context.settings, request.headers.get(APP_VERSION_HEADER))
    if renewed_token := await renew_token_if_due(context, user):
        response.headers[SESSION_TOKEN_HEADER] = renewed_token
    # The HTTP cache of a phone is on disk, where a response would outlast sign-out.
    response.headers["Cache-Control"] = "no-store"
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
UserOfAnyAppVersion = Annotated[AuthenticatedUser, Depends(authenticate_request)]
