from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from roost.context import AppContext


def get_context(request: Request) -> AppContext:
    """For the dependencies of every request. FastAPI solves `Context` again at each use."""
    context: AppContext = request.app.state.context
    return context


async def _provide_context(request: Request) -> AppContext:
    return get_context(request)


Context = Annotated[AppContext, Depends(_provide_context)]


async def open_request_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.open_session() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is never a 200.
# A route that waits for a provider uses `context.database.open_session()` around its queries.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
