from uuid import uuid4

from sqlalchemy import select

from roost.auth.models import User
from roost.core import pruning


async def test_matching_rows_of_every_batch_are_deleted(database, monkeypatch):
    monkeypatch.setattr(pruning, "BATCH_ROW_COUNT", 2)
    async with database.open_session() as session:
        session.add(User(id=uuid4(), provider="google", subject="kept"))
        session.add_all(User(id=uuid4(), provider="apple", subject=name) for name in "abcde")

    await pruning.delete_in_batches(database, User, User.provider == "apple")

    async with database.open_session() as session:
        assert (await session.scalars(select(User.subject))).all() == ["kept"]
