from roost.accounts.backups import complete_restore
from tests.support.http import get_error
from tests.support.language_model import grant_consent
from tests.support.sync import post_sync


async def test_restore_revokes_every_token(rider, database):
    await complete_restore(database)

    assert get_error(await rider.get("/entitlement")) == (401, "unauthorized")


async def test_restore_clears_every_consent(create_rider, database):
    await grant_consent(await create_rider("rider"))

    await complete_restore(database)

    rider = await create_rider("rider")
    assert (await rider.get("/ai/consent")).json()["isGranted"] is False


async def test_restore_changes_the_epoch(create_rider, database):
    epoch = (await post_sync(await create_rider("rider")))["epoch"]

    await complete_restore(database)

    assert (await post_sync(await create_rider("rider")))["epoch"] != epoch
