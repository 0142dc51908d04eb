import pytest

from roost import worker
from tests.support.processes import wait_until
from tests.support.worker import start_worker


@pytest.fixture
def job_contexts(monkeypatch):
    """Replaces the periodic jobs with one that fails and one that records its argument."""
    contexts = []

    async def raise_error(context):
        raise RuntimeError("private detail")

    async def record_context(context):
        contexts.append(context)

    monkeypatch.setattr(worker, "PERIODIC_JOBS", [raise_error, record_context])
    return contexts


async def test_periodic_job_runs_at_startup_although_another_fails(
    context, redis_server, job_contexts
):
    async with start_worker(context, redis_server.url):
        await wait_until(lambda: job_contexts)

    assert job_contexts[0] is context
