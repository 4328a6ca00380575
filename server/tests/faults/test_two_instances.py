"""Two instances, of one and of three workers, share a database and an attachment directory."""

import asyncio
import copy
from collections import Counter

import pytest

from tests.support.api import PDF, generate_email
from tests.support.events import receive_event_type, wait_for_close
from tests.support.server_process import run_server_process
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
async def second_api(server, mailbox):
    log_path = server.log_path.with_name("second.log")
    async with run_server_process(server.environment, log_path, mailbox, worker_count=3) as second:
        await wait_until(lambda: log_path.read_text().count("startup complete") >= 3)
        yield second.api


@pytest.fixture
def switch_instance(second_api):
    def switch(client):
        switched_client = copy.copy(client)
        switched_client.api = second_api
        return switched_client

    return switch


async def test_cursor_from_one_instance_continues_on_the_other(user, switch_instance):
    await user.create_item()
    cursor = await user.get_cursor()
    item_id = await user.create_item()

    assert await switch_instance(user).list_item_ids(cursor) == [item_id]


async def test_change_on_one_instance_reaches_a_websocket_on_the_other(user, switch_instance):
    async with user.subscribe_events() as websocket:
        await switch_instance(user).create_item()

        assert await receive_event_type(websocket) == "changed"


async def test_sign_out_on_one_instance_closes_a_websocket_on_the_other(user, switch_instance):
    async with switch_instance(user).subscribe_events() as websocket:
        await user.post("/auth/sign-out")

        assert await wait_for_close(websocket) == (4401, "session_revoked")


async def test_file_uploaded_to_one_instance_downloads_from_the_other(user, switch_instance):
    key = await user.create_attachment(await user.create_item())

    assert (await switch_instance(user).get(f"/attachments/{key}")).content == PDF


async def test_rate_limit_counts_both_instances(user, switch_instance):
    # The limit is per requester, so both clients have one IP address.
    clients = [user, switch_instance(user)] * 6

    responses = await asyncio.gather(
        *(client.post("/auth/sign-in", email=user.email, password="wrong") for client in clients)
    )

    assert Counter(response.status_code for response in responses) == {403: 10, 429: 2}


async def test_four_workers_send_each_queued_mail_once(second_api, owner, mailbox, run_sql):
    emails = [generate_email() for _ in range(5)]
    for email in emails:
        await owner.create_invite(email)

    await wait_until(lambda: not run_sql("SELECT id FROM queued_mail"))

    assert [len(mailbox.list_messages(email)) for email in emails] == [1] * 5
