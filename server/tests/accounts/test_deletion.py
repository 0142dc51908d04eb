from roost.auth.models import User
from roost.core.database import Base
from tests.support.http import get_error
from tests.support.sync import create_drink_mutations, post_sync


def test_every_reference_to_a_user_is_removed_with_the_user():
    blocking_columns = [
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
        and foreign_key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


def test_every_user_id_column_is_a_foreign_key():
    unconstrained_columns = [
        str(column)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith("user_id") and not column.foreign_keys
    ]

    assert unconstrained_columns == []


async def test_deletion_keeps_other_riders_records(rider, create_rider):
    other_rider = await create_rider()
    await post_sync(other_rider, *create_drink_mutations(2))

    await rider.delete("/account")

    assert len((await post_sync(other_rider))["records"]) == 2


async def test_lapsed_rider_can_delete_the_account(entitled_rider):
    await entitled_rider.expire_entitlement()

    assert (await entitled_rider.delete("/account")).status_code == 204


async def test_other_phone_gets_account_deleted_even_after_a_new_sign_up(create_rider):
    first_phone, second_phone = await create_rider("rider"), await create_rider("rider")
    await first_phone.delete("/account")
    await first_phone.sign_in("rider")

    response = await second_phone.post("/sync", json={"cursor": 0})

    assert get_error(response) == (401, "account_deleted")
