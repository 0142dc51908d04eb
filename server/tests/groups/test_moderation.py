import asyncio
import json

import pytest
from typer.testing import CliRunner

from roost.cli import app as cli_app
from tests.support.groups import get_json, list_texts

pytestmark = pytest.mark.usefixtures("message_path")


@pytest.fixture
def run_reports_command(database_url):
    async def run_reports_command(*arguments):
        result = await asyncio.to_thread(
            CliRunner().invoke, cli_app, ["reports", *arguments], env={"DATABASE_URL": database_url}
        )
        assert result.exit_code == 0
        return result.output

    return run_reports_command


async def test_blocked_riders_messages_are_neither_delivered_nor_listed(
    group, owner_socket, member_socket
):
    await group.member.put(f"/blocks/{group.owner.user_id}")

    await owner_socket.send_message(group.id, "Still here")

    assert await member_socket.list_event_names() == []
    assert await list_texts(group.member, group) == []


async def test_blocked_riders_are_listed_by_name(group):
    await group.member.put(f"/blocks/{group.owner.user_id}")

    assert [block["displayName"] for block in await get_json(group.member, "/blocks")] == ["Owner"]


async def test_unblocking_restores_the_messages(group):
    await group.member.put(f"/blocks/{group.owner.user_id}")

    await group.member.delete(f"/blocks/{group.owner.user_id}")

    assert await list_texts(group.member, group) == ["Hello"]


async def test_rider_outside_the_users_groups_cannot_be_blocked(group, entitled_rider):
    assert (await entitled_rider.put(f"/blocks/{group.owner.user_id}")).status_code == 404


async def test_report_keeps_the_text_of_a_deleted_message(group, message_path, run_reports_command):
    await group.member.put(f"{message_path}/report")
    await group.owner.delete(message_path)

    report = json.loads(await run_reports_command("list"))

    assert (report["authorId"], report["text"]) == (str(group.owner.user_id), "Hello")


@pytest.mark.parametrize(("options", "expected_texts"), [([], ["Hello"]), (["--delete"], [])])
async def test_operator_resolves_a_report(
    group, message_path, run_reports_command, options, expected_texts
):
    await group.member.put(f"{message_path}/report")

    await run_reports_command("resolve", message_path.split("/")[-1], *options)

    assert await run_reports_command("list") == ""
    assert await list_texts(group.member, group) == expected_texts
