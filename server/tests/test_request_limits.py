"""One account, or a client without one, cannot take what the others need."""

import asyncio
from contextlib import AsyncExitStack

import pytest

from foredue.database import execute_sql
from foredue.middleware import account_limits, body_limits, response_timeout
from tests.support.api import read_error
from tests.support.changes import build_creation, generate_id
from tests.support.locks import hold_user_lock
from tests.support.uploads import list_partial_files, start_request, start_upload
from tests.support.waiting import wait_until

JSON_HEADERS = {"Content-Type": "application/json"}


def start_push(client, content_length):
    headers = JSON_HEADERS | {"Content-Length": content_length}
    return start_request(client, "POST /sync/push", headers)


@pytest.mark.parametrize("token", [None, "forged"])
async def test_push_without_a_valid_token_is_refused_before_its_body(anonymous_client, token):
    anonymous_client.token = token

    async with start_push(anonymous_client, 1000) as request:
        assert await request.read_error() == (401, "invalid_token")


async def test_push_of_a_revoked_session_is_refused_before_its_body(user):
    await user.post("/auth/sign-out")

    async with start_push(user, 1000) as request:
        assert await request.read_error() == (401, "session_revoked")


async def test_revoked_session_does_not_use_up_the_rate_limit(api, user, settings, monkeypatch):
    stolen_phone = await api.sign_in(user.email)
    await stolen_phone.post("/auth/sign-out")
    monkeypatch.setattr(settings, "rate_limit_requests_per_account", 3)

    for _ in range(5):
        await stolen_phone.get("/sync/pull")

    assert await user.list_item_ids() == []


async def test_oversized_push_is_refused_before_its_body(user):
    async with start_push(user, 4 * 1024 * 1024 + 1) as request:
        assert await request.read_error() == (413, "request_too_large")


async def test_stalled_body_times_out(user, monkeypatch):
    monkeypatch.setattr(body_limits, "CHUNK_TIMEOUT_SECONDS", 0.05)

    async with start_push(user, 1000) as request:
        assert await request.read_error() == (408, "request_timeout")


async def test_slow_upload_times_out_and_leaves_no_file(user, settings, monkeypatch):
    item_id = await user.create_item()
    monkeypatch.setattr(body_limits, "UPLOAD_LIMIT", body_limits.BodyLimit(10_000, max_seconds=0.3))

    async with start_upload(user, item_id, generate_id(), 1000) as upload:
        assert await upload.read_error() == (408, "request_timeout")

    assert list_partial_files(settings.attachment_directory) == []


class TestStalledUploads:
    @pytest.fixture(autouse=True)
    async def item_id(self, user, settings):
        item_id = await user.create_item()
        directory = settings.attachment_directory
        async with AsyncExitStack() as stack:
            for _ in range(account_limits.MAX_CONCURRENT_REQUESTS):
                await stack.enter_async_context(start_upload(user, item_id, generate_id(), 1000))
            await wait_until(lambda: len(list_partial_files(directory)) == 3)
            yield item_id
        await wait_until(lambda: not list_partial_files(directory))

    async def test_admit_no_further_upload(self, user, item_id, monkeypatch):
        monkeypatch.setattr(account_limits, "QUEUE_TIMEOUT_SECONDS", 0.05)

        assert read_error(await user.upload_file(item_id)) == (429, "rate_limited")

    async def test_do_not_delay_sync(self, user, item_id):
        assert await user.list_item_ids() == [item_id]


async def test_blocked_pushes_of_one_account_leave_connections_for_others(
    user, owner, database_url
):
    async with hold_user_lock(database_url, user.id) as lock:
        pushes = [await lock.start_blocked(user.push_changes(build_creation())) for _ in range(3)]
        pushes += [asyncio.create_task(user.push_changes(build_creation())) for _ in range(20)]

        assert await owner.list_item_ids() == []
        assert not any(push.done() for push in pushes)

    assert await asyncio.gather(*pushes) == [["applied"]] * 23


async def test_requests_past_the_rate_limit_wait_for_the_next_window(
    user, owner, settings, monkeypatch
):
    monkeypatch.setattr(settings, "rate_limit_requests_per_account", 1)

    # Three requests exceed the limit even if a window ends between two of them.
    responses = [await user.get("/sync/pull") for _ in range(3)]

    refused = next(response for response in responses if response.status_code == 429)
    assert 0 < int(refused.headers["Retry-After"]) <= 60
    assert await owner.list_item_ids() == []


async def test_hanging_route_answers_unavailable(user, database_url, monkeypatch):
    monkeypatch.setattr(response_timeout, "RESPONSE_TIMEOUT_SECONDS", 0.3)

    async with hold_user_lock(database_url, user.id):
        response = await user.post("/sync/push", changes=[build_creation()])

    assert read_error(response) == (503, "service_unavailable")


async def test_request_connections_have_timeouts(api, app):
    async with app.state.session_factory() as db:
        statement = "SELECT current_setting('lock_timeout'), current_setting('statement_timeout')"

        assert (await execute_sql(db, statement)).one() == ("10s", "15s")
