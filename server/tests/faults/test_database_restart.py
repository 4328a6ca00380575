from contextlib import asynccontextmanager

import pytest

from foredue.migrations.runner import migrate_database
from tests.support.api import read_error
from tests.support.changes import build_creation
from tests.support.cluster import run_cluster
from tests.support.events import receive_event_type, wait_for_close


@pytest.fixture(scope="module")
def cluster():
    with run_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="module")
def database_url(cluster):
    migrate_database(cluster.url)
    return cluster.url


@pytest.fixture
def crash_database(cluster, server):
    @asynccontextmanager
    async def crash():
        cluster.crash()
        try:
            yield
        finally:
            cluster.start()
            await server.wait_until_healthy()

    return crash


async def test_everything_answers_unavailable_while_the_database_is_down(user, crash_database):
    async with crash_database(), user.connect_events() as websocket:
        assert read_error(await user.get("/health")) == (503, "service_unavailable")
        assert read_error(await user.get("/sync/pull")) == (503, "service_unavailable")
        assert await wait_for_close(websocket) == (1013, "service_unavailable")


async def test_first_request_after_a_restart_succeeds(user, cluster):
    item_id = await user.create_item()

    cluster.crash()
    cluster.start()

    assert await user.list_item_ids() == [item_id]


async def test_acknowledged_and_retried_changes_are_each_stored_once(user, crash_database):
    acknowledged_id = await user.create_item()
    creation = build_creation()

    async with crash_database():
        assert (await user.post("/sync/push", changes=[creation])).status_code == 503
    await user.push_changes(creation)

    assert await user.list_item_ids() == [acknowledged_id, creation["itemId"]]


async def test_open_websocket_is_told_to_sync_and_gets_later_events(user, crash_database):
    async with user.subscribe_events() as websocket:
        async with crash_database():
            pass
        assert await receive_event_type(websocket) == "changed"

        await user.create_item()

        assert await receive_event_type(websocket) == "changed"


async def test_health_answers_while_the_database_is_frozen(cluster, server, anonymous_client):
    with cluster.freeze():
        response = await anonymous_client.get("/health")

    assert read_error(response) == (503, "service_unavailable")
    assert response.json()["message"] == "database did not respond within 3 s"
    await server.wait_until_healthy()
