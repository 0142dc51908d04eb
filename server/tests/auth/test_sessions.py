from dataclasses import replace
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, func, select, update

from roost.auth.jobs import prune_expired_sessions
from roost.auth.models import AuthSession, User
from roost.auth.tokens import decode_session_token, encode_session_token


def backdate_token(rider, settings, *, days):
    user = decode_session_token(rider.token, settings.session_secret)
    user = replace(user, token_issued_at=datetime.now(UTC) - timedelta(days=days))
    rider.set_token(encode_session_token(user, settings.session_secret))


async def backdate_sessions(database, *, days):
    async with database.open_session() as session:
        await session.execute(update(AuthSession).values(renewed_at=func.now() - timedelta(days)))


async def get_error_code(rider):
    return (await rider.get("/entitlement")).json().get("code")


async def test_equal_subjects_of_different_providers_are_different_accounts(create_rider):
    apple_rider = await create_rider("rider", provider="apple")
    google_rider = await create_rider("rider", provider="google")

    assert apple_rider.user_id != google_rider.user_id


async def test_display_name_survives_a_sign_in_without_one(client, database):
    body = {"provider": "apple", "identityToken": "dev:rider"}
    await client.post("/auth/session", json=body | {"displayName": " First Name "})

    await client.post("/auth/session", json=body)

    async with database.open_session() as session:
        assert await session.scalar(select(User.display_name)) == "First Name"


async def test_token_signed_with_another_secret_is_rejected(rider, settings):
    user = decode_session_token(rider.token, settings.session_secret)
    rider.set_token(encode_session_token(user, SecretStr("x" * 32)))

    assert await get_error_code(rider) == "unauthorized"


async def test_token_expires_after_90_days(rider, settings):
    backdate_token(rider, settings, days=90)

    assert await get_error_code(rider) == "unauthorized"


async def test_new_token_is_not_renewed(rider):
    assert "X-Session-Token" not in (await rider.get("/entitlement")).headers


async def test_authenticated_response_is_not_cached(rider):
    assert (await rider.get("/entitlement")).headers["Cache-Control"] == "no-store"


async def test_old_token_is_replaced_by_a_new_one(rider, settings):
    backdate_token(rider, settings, days=89)

    rider.set_token((await rider.post("/sync", json={"cursor": 0})).headers["X-Session-Token"])

    response = await rider.get("/entitlement")
    assert response.status_code == 200
    assert "X-Session-Token" not in response.headers


async def test_sign_out_revokes_the_token(rider):
    assert (await rider.delete("/auth/session")).status_code == 204

    assert await get_error_code(rider) == "unauthorized"


async def test_sign_out_revokes_tokens_from_before_a_renewal(rider, settings):
    backdate_token(rider, settings, days=2)
    renewed_token = (await rider.get("/entitlement")).headers["X-Session-Token"]

    await rider.delete("/auth/session", headers={"Authorization": f"Bearer {renewed_token}"})

    assert await get_error_code(rider) == "unauthorized"


async def test_sign_out_leaves_other_phones_signed_in(create_rider):
    first_phone, second_phone = await create_rider("rider"), await create_rider("rider")

    await first_phone.delete("/auth/session")

    assert (await second_phone.get("/entitlement")).status_code == 200


async def test_expired_token_still_reports_a_deleted_account(rider, settings):
    await rider.delete("/account")
    backdate_token(rider, settings, days=200)

    assert await get_error_code(rider) == "account_deleted"


async def test_account_missing_from_a_restored_backup_is_not_reported_as_deleted(rider, database):
    async with database.open_session() as session:
        await session.execute(delete(User))

    assert await get_error_code(rider) == "unauthorized"


async def test_only_expired_sign_ins_are_pruned(create_rider, context):
    await create_rider()
    await backdate_sessions(context.database, days=91)
    recent_rider = await create_rider()

    await prune_expired_sessions(context)

    async with context.database.open_session() as session:
        assert list(await session.scalars(select(AuthSession.user_id))) == [recent_rider.user_id]


async def test_renewed_sign_in_is_not_pruned(rider, context):
    await backdate_sessions(context.database, days=91)
    backdate_token(rider, context.settings, days=89)
    await rider.get("/entitlement")

    await prune_expired_sessions(context)

    assert await get_error_code(rider) is None
