"""Transactions and autocommit statements alternate on the only pooled connection."""

import asyncio

import pytest
from sqlalchemy import func, insert, select

from roost.auth.models import User

INSERT_USER = insert(User).values(provider="apple", subject="rider")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


async def count_users(database):
    async with database.connect_autocommit() as connection:
        return await connection.scalar(select(func.count(User.id)))


async def insert_user_and_fail(database):
    async with database.open_session() as session:
        await session.execute(INSERT_USER)
        raise RuntimeError


async def test_failed_session_rolls_back_after_an_autocommit_statement(database):
    await count_users(database)

    with pytest.raises(RuntimeError):
        await insert_user_and_fail(database)

    assert await count_users(database) == 0


async def test_autocommit_statement_commits_after_a_session(database):
    async with database.open_session() as session:
        await session.execute(select(User))

    async with database.connect_autocommit() as connection:
        await connection.execute(INSERT_USER)

    await database.close()
    assert await count_users(database) == 1


async def test_consecutive_statements_do_not_overtake_a_waiting_caller(database):
    caller_names = []

    async def run_statements(caller_name):
        for _ in range(3):
            await count_users(database)
            caller_names.append(caller_name)

    await asyncio.gather(run_statements("first"), run_statements("second"))

    assert caller_names == ["first", "second"] * 3
