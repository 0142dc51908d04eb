from datetime import timedelta

import pytest
from sqlalchemy import func, update

from roost.accounts.jobs import retry_overdue_revocations
from roost.core.errors import ServiceUnavailableError
from roost.revocations.models import PendingRevocation
from tests.support.strava import ATHLETE_ID, connect_strava


async def raise_unavailable(*_):
    raise ServiceUnavailableError("The service is unreachable")


@pytest.fixture(autouse=True)
async def delete_account_without_jobs(create_rider, providers, database):
    """Leave an Apple and a Strava revocation whose jobs were lost a month ago."""
    rider = await create_rider("rider", is_entitled=True)
    await connect_strava(rider)
    providers.job_queue.enqueue_job = raise_unavailable
    (await rider.delete("/account")).raise_for_status()
    async with database.open_session() as session:
        await session.execute(
            update(PendingRevocation).values(created_at=func.now() - timedelta(days=30))
        )


async def test_apple_token_is_revoked_once(context, providers):
    await retry_overdue_revocations(context)
    await retry_overdue_revocations(context)

    assert providers.apple_identity.revoked_tokens == ["refresh-token-rider"]


async def test_strava_token_is_revoked_although_apple_fails(context, providers, fake_strava):
    providers.apple_identity.revoke_token = raise_unavailable

    await retry_overdue_revocations(context)

    assert fake_strava.athletes[ATHLETE_ID].refresh_token is None


async def test_failure_is_logged(context, providers, caplog):
    providers.apple_identity.revoke_token = raise_unavailable

    await retry_overdue_revocations(context)

    assert "A token revocation has been pending since" in caplog.text


async def test_failed_revocation_is_repeated_in_the_next_run(context, providers, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(providers.apple_identity, "revoke_token", raise_unavailable)
        await retry_overdue_revocations(context)

    await retry_overdue_revocations(context)

    assert providers.apple_identity.revoked_tokens == ["refresh-token-rider"]
