from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from tests.support.groups import join_group


@pytest.fixture
def settings(settings, smtp_server):
    mail_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
        "mail_from": "Roost <invitations@example.com>",
        "invitation_rate_limit": "4/day",
    }
    return settings.model_copy(update=mail_settings)


@pytest.fixture
def invite_rider(group, providers):
    async def invite_rider(email="rider@example.com"):
        response = await group.owner.post(f"{group.path}/invitations", json={"email": email})
        await providers.job_queue.wait_until_idle()
        return response

    return invite_rider


async def test_invitation_carries_the_code(group, invite_rider, smtp_server):
    await invite_rider(" rider@Example.com ")

    [message] = smtp_server.messages
    assert message["To"] == "rider@example.com"
    assert group.code in message.get_content()


async def test_group_name_stays_plain_text(group, invite_rider, smtp_server):
    await group.owner.patch(group.path, json={"name": "<b>Örebro</b> {code}"})

    await invite_rider()

    [message] = smtp_server.messages
    assert message.get_content_type() == "text/plain"
    assert 'Owner invited you to "<b>Örebro</b> {code}"' in message.get_content()


async def test_list_of_addresses_is_rejected(invite_rider):
    assert (await invite_rider("a@example.com, b@example.com")).status_code == 422


@pytest.mark.parametrize(("reply", "expected_count"), [("450 Busy", 1), ("550 No such user", 0)])
async def test_only_a_temporary_refusal_is_retried(
    invite_rider, smtp_server, reply, expected_count
):
    smtp_server.refusals.append(reply)

    await invite_rider()

    assert len(smtp_server.messages) == expected_count


async def test_invitations_are_rate_limited_per_owner(invite_rider):
    responses = [await invite_rider(f"rider{index}@example.com") for index in range(5)]

    assert [response.status_code for response in responses] == [204, 204, 204, 204, 429]


async def test_invitations_are_rate_limited_per_recipient(invite_rider):
    responses = [await invite_rider() for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_server_without_smtp_reports_it(invite_rider, context):
    context.providers = replace(context.providers, mailer=None)

    assert (await invite_rider()).json()["code"] == "mail_unavailable"


async def test_delayed_invitation_is_not_mailed_to_a_removed_member(
    group, invite_rider, entitled_rider, context, smtp_server
):
    stopped_queue = AsyncMock()
    context.providers = replace(context.providers, job_queue=stopped_queue)
    await invite_rider()
    await join_group(entitled_rider, group.code)
    await group.owner.delete(f"{group.path}/members/{entitled_rider.user_id}")

    job, *arguments = stopped_queue.enqueue_job.call_args.args
    await job(context, *arguments)

    assert smtp_server.messages == []


@pytest.mark.parametrize(
    ("public_url", "expected_prefix"),
    [("https://example.com/", "https://example.com/join/"), (None, "roost://join?code=")],
)
async def test_invitation_carries_a_link(
    group, invite_rider, settings, smtp_server, public_url, expected_prefix
):
    settings.public_url = public_url

    await invite_rider()

    assert expected_prefix + group.code in smtp_server.messages[0].get_content().split()


async def test_join_page_links_to_the_app(client):
    assert 'href="roost://join?code=ACD347"' in (await client.get("/join/acd-347")).text


async def test_join_page_drops_markup_from_the_code(client):
    assert "<code>SCRIPT</code>" in (await client.get('/join/"><script>')).text
