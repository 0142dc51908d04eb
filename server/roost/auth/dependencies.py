from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roost.auth.service import authenticate_token, renew_token_if_due
from roost.auth.tokens import AuthenticatedUser
from roost.core.errors import UnauthorizedError
from roost.http.dependencies import Context

SESSION_TOKEN_HEADER = "X-Session-Token"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    context: Context, credentials: BearerCredentials, response: Response
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    user = await authenticate_token(context, credentials.credentials)
    await context.rate_limiter.enforce_limit(
        context.settings.user_rate_limit, scope="user", key=user.id
    )
    if renewed_token := renew_token_if_due(context, user):
        response.headers[SESSION_TOKEN_HEADER] = renewed_token
    # The HTTP cache of a phone is on disk, where a response would outlast sign-out.
    response.headers["Cache-Control"] = "no-store"
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
