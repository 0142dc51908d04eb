import pytest
from pydantic import SecretStr
from sqlalchemy import delete

from roost.auth.models import DeletedAccount, DeletedIdentity, User


@pytest.fixture
def sign_in(client):
    async def sign_in(name, *stored_accounts, provider="google"):
        body = {
            "provider": provider,
            "identityToken": f"dev:{name}",
            "storedAccounts": stored_accounts,
        }
        return (await client.post("/auth/session", json=body)).raise_for_status().json()

    return sign_in


@pytest.fixture
def get_status(sign_in):
    """Sign in as `name` on a phone that stores the records of `session`."""

    async def get_status(name, session, **options):
        account = {"userId": session["userId"], "owner": session["owner"]}
        response = await sign_in(name, account, **options)
        return response["storedAccountStatuses"][session["userId"]]

    return get_status


def create_headers(session):
    return {"Authorization": f"Bearer {session['token']}"}


async def delete_account(client, session):
    (await client.delete("/account", headers=create_headers(session))).raise_for_status()


async def restore_empty_backup(context):
    async with context.database.open_session() as session:
        for model in (User, DeletedAccount, DeletedIdentity):
            await session.execute(delete(model))


def replace_session_secret(context):
    context.settings = context.settings.model_copy(update={"session_secret": SecretStr("x" * 32)})


async def test_account_is_owned_after_a_restore_with_a_new_secret(sign_in, get_status, context):
    session = await sign_in("rider")
    await restore_empty_backup(context)
    replace_session_secret(context)

    assert await get_status("rider", session) == "owned"


@pytest.mark.parametrize("overrides", [{}, {"owner": None}])
async def test_second_account_is_owned_after_a_restore_from_before_the_deletion(
    sign_in, get_status, context, client, overrides
):
    await delete_account(client, await sign_in("rider"))
    session = await sign_in("rider")
    await restore_empty_backup(context)

    assert await get_status("rider", session | overrides) == "owned"


@pytest.mark.parametrize("overrides", [{}, {"owner": None}])
@pytest.mark.parametrize(("name", "provider"), [("other", "google"), ("rider", "apple")])
async def test_account_of_another_identity_is_unrelated(
    sign_in, get_status, name, provider, overrides
):
    session = await sign_in("rider")

    assert await get_status(name, session | overrides, provider=provider) == "unrelated"


@pytest.mark.parametrize("overrides", [{}, {"owner": None}])
async def test_deleted_account_is_reported_under_a_new_secret(
    sign_in, get_status, context, client, overrides
):
    session = await sign_in("rider")
    await delete_account(client, session)
    replace_session_secret(context)

    assert await get_status("rider", session | overrides) == "deleted"


@pytest.mark.parametrize(
    ("overrides", "expected"), [({}, "deleted"), ({"owner": None}, "unrelated")]
)
async def test_account_deleted_under_its_later_id_is_not_owned(
    sign_in, get_status, context, client, overrides, expected
):
    session = await sign_in("rider")
    await restore_empty_backup(context)
    replace_session_secret(context)
    await delete_account(client, await sign_in("rider"))

    assert await get_status("rider", session | overrides) == expected


async def test_account_created_after_a_deletion_is_owned(sign_in, get_status, client):
    await delete_account(client, await sign_in("rider"))

    assert await get_status("rider", await sign_in("rider")) == "owned"


async def test_signed_in_phone_can_fetch_the_owner(sign_in, client):
    session = await sign_in("rider")

    owner = (await client.get("/auth/owner", headers=create_headers(session))).json()

    assert owner["identityDigest"] == session["owner"]["identityDigest"]
