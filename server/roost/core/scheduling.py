"""Shares one process between accounts, so that a flood of requests delays only its sender.

A request takes a permit of its auth session before its body is read, which bounds memory, and its
account's lock after that, so that a slow upload does not block the account's other requests.
"""

from asyncio import Semaphore, sleep
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from time import monotonic, thread_time
from uuid import UUID

from roost.core.errors import RateLimitedError
from roost.core.metrics import THROTTLED_REQUESTS

MAX_BUFFERED_REQUEST_COUNT = 8
MAX_PENDING_REQUEST_COUNT = 200
# The app sends at most this many requests at once. More is a flood.
MAX_BURST_REQUEST_COUNT = 6
# While other accounts are active, a flood gets this share of the event loop's time.
FLOOD_CPU_SHARE = 0.2
MAX_THROTTLE_SECONDS = 1
CONTENTION_WINDOW_SECONDS = 1


class _KeyedSemaphore:
    """One first-in, first-out semaphore per key, which exists only while it is in use."""

    def __init__(self, permit_count: int) -> None:
        self._permit_count = permit_count
        self._semaphores: dict[UUID, Semaphore] = {}
        # Holders and waiters.
        self.pending_counts: Counter[UUID] = Counter()

    @asynccontextmanager
    async def acquire_permit(self, key: UUID) -> AsyncIterator[None]:
        self.pending_counts[key] += 1
        try:
            async with self._semaphores.setdefault(key, Semaphore(self._permit_count)):
                yield
        finally:
            self.pending_counts[key] -= 1
            if not self.pending_counts[key]:
                del self.pending_counts[key], self._semaphores[key]


@dataclass(frozen=True)
class _AdmittedRequest:
    user_id: UUID
    permits: AsyncExitStack


_current_request: ContextVar[_AdmittedRequest | None] = ContextVar("admitted_request", default=None)


async def release_request_permits() -> None:
    """Let the account's next request start. Call it before a long wait that needs no CPU time."""
    if request := _current_request.get():
        await request.permits.aclose()


class RequestScheduler:
    def __init__(self) -> None:
        self._session_permits = _KeyedSemaphore(MAX_BUFFERED_REQUEST_COUNT)
        self._account_locks = _KeyedSemaphore(1)
        self._last_user_id: UUID | None = None
        self._contention_end_time = 0.0

    @asynccontextmanager
    async def admit_request(self, user_id: UUID, session_id: UUID) -> AsyncIterator[None]:
        """Wait for a permit of `session_id`, or raise `RateLimitedError` if its queue is full."""
        if self._session_permits.pending_counts[session_id] >= MAX_PENDING_REQUEST_COUNT:
            message = f"Session {session_id} has {MAX_PENDING_REQUEST_COUNT} pending requests"
            raise RateLimitedError(message, retry_after_seconds=1)
        async with AsyncExitStack() as permits:
            await permits.enter_async_context(self._session_permits.acquire_permit(session_id))
            reset_token = _current_request.set(_AdmittedRequest(user_id, permits))
            try:
                yield
            finally:
                _current_request.reset(reset_token)

    async def lock_current_account(self) -> None:
        """Take the admitted request's account lock, and keep it with its other permit."""
        if request := _current_request.get():
            await request.permits.enter_async_context(self.lock_account(request.user_id))

    @asynccontextmanager
    async def lock_account(self, user_id: UUID) -> AsyncIterator[None]:
        """Run one block per account at a time, so that it uses one database connection at most."""
        if self._last_user_id not in (None, user_id):
            self._contention_end_time = monotonic() + CONTENTION_WINDOW_SECONDS
        self._last_user_id = user_id
        async with self._account_locks.acquire_permit(user_id):
            start_cpu_seconds = thread_time()
            yield
            await self._throttle_flood(user_id, thread_time() - start_cpu_seconds)

    async def _throttle_flood(self, user_id: UUID, cpu_seconds: float) -> None:
        is_flooding = self._account_locks.pending_counts[user_id] > MAX_BURST_REQUEST_COUNT
        if is_flooding and monotonic() < self._contention_end_time:
            THROTTLED_REQUESTS.inc()
            idle_seconds = cpu_seconds / FLOOD_CPU_SHARE - cpu_seconds
            await sleep(min(idle_seconds, MAX_THROTTLE_SECONDS))
