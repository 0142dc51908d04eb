from tests.support.language_model import grant_consent


async def get_is_granted(rider):
    return (await rider.get("/ai/consent")).json()["isGranted"]


async def test_new_account_has_not_consented(rider):
    assert (await rider.get("/ai/consent")).json() == {"isGranted": False, "processorName": None}


async def test_grant_names_the_configured_processor(rider, settings):
    settings.language_model_processor_name = "Example AI"

    response = await rider.put("/ai/consent", json={"isGranted": True})

    assert response.json() == {"isGranted": True, "processorName": "Example AI"}


async def test_consent_applies_to_the_accounts_other_phones(create_rider):
    await grant_consent(await create_rider("sam"))

    assert await get_is_granted(await create_rider("sam")) is True


async def test_consent_does_not_apply_to_another_account(create_rider):
    await grant_consent(await create_rider("sam"))

    assert await get_is_granted(await create_rider("alex")) is False


async def test_lapsed_rider_can_withdraw(consenting_rider):
    await consenting_rider.expire_entitlement()

    await consenting_rider.put("/ai/consent", json={"isGranted": False})

    assert await get_is_granted(consenting_rider) is False


async def test_new_processor_voids_the_consent(consenting_rider, settings):
    settings.language_model_processor_name = "Another AI"

    assert await get_is_granted(consenting_rider) is False


async def test_rider_can_consent_to_a_new_processor(consenting_rider, settings):
    settings.language_model_processor_name = "Another AI"

    await grant_consent(consenting_rider)

    assert await get_is_granted(consenting_rider) is True
