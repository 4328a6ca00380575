import pytest

from tests.access.scenario import (
    READERS,
    SIGNED_IN,
    covers,
    expect_for_readers,
    expect_outcomes,
)
from tests.support.api import read_json
from tests.support.events import drain_notifications, receive_event_type
from tests.support.feeds import ALL_OPTIONS, create_feed, read_feed
from tests.support.item_events import build_event, publish_events, report_device

EXPIRY = build_event("2099-01-01", event_type="expiry")


@pytest.mark.parametrize("visibility", READERS)
class TestItemAccess:
    @pytest.fixture
    def scenario(self, shared_scenario):
        return shared_scenario

    @covers("pullChanges")
    async def test_pull(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        pages = {role: await scenario.clients[role].get("/sync/pull") for role in SIGNED_IN}

        outcomes = {role: item_id in page.text for role, page in pages.items()}
        assert outcomes == expect_for_readers(visibility, True, False)

    @covers("pushChanges")
    async def test_push_of_an_edit(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        outcomes = {
            role: await scenario.clients[role].update_item(item_id, deleted=True)
            for role in SIGNED_IN
        }

        assert outcomes == expect_for_readers(visibility, "applied", "item_not_found")

    async def test_push_of_a_visibility_change(self, scenario, visibility):
        outcomes = {
            role: await scenario.clients[role].update_item(
                await scenario.create_item(visibility), visibility="private"
            )
            for role in SIGNED_IN
        }

        expected = expect_for_readers(visibility, "not_item_owner", "item_not_found")
        assert outcomes == expected | {"item_owner": "applied"}

    @covers("eraseItem")
    async def test_erasure(self, scenario, visibility):
        async def send_request(client):
            item_id = await scenario.create_item(visibility, deleted=True)
            return await client.delete(f"/items/{item_id}")

        outcomes = await scenario.collect_outcomes(send_request)

        expected = expect_for_readers(visibility, "not_item_owner", "item_not_found")
        assert outcomes == expected | {"item_owner": "ok"}

    @covers("uploadAttachment")
    async def test_upload(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        outcomes = await scenario.collect_outcomes(lambda client: client.upload_file(item_id))

        assert outcomes == expect_for_readers(visibility, "ok", "item_not_found")

    @pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
    @covers("downloadAttachment", "renameAttachment", "deleteAttachment")
    async def test_stored_attachment(self, scenario, visibility, method):
        item_id = await scenario.create_item(visibility)

        async def send_request(client):
            key = await scenario.clients["item_owner"].create_attachment(item_id)
            return await client.request(method, f"/attachments/{key}", json={"name": "Renamed"})

        outcomes = await scenario.collect_outcomes(send_request)

        assert outcomes == expect_for_readers(visibility, "ok", "attachment_not_found")

    async def test_websocket_event(self, api, scenario, visibility):
        async def get_first_event(client):
            await drain_notifications(api)
            async with client.subscribe_events() as websocket:
                await scenario.create_item(visibility)
                await drain_notifications(api)
                await websocket.send("ping")
                return await receive_event_type(websocket)

        outcomes = {role: await get_first_event(scenario.clients[role]) for role in SIGNED_IN}

        assert outcomes == expect_for_readers(visibility, "changed", "pong")


@pytest.mark.parametrize("visibility", READERS)
class TestEventAccess:
    @covers("listStaleItems")
    async def test_stale_list(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        lists = {role: await scenario.clients[role].get("/item-events/stale") for role in SIGNED_IN}

        outcomes = {role: item_id in response.text for role, response in lists.items()}
        assert outcomes == expect_for_readers(visibility, True, False)

    @covers("publishEvents")
    async def test_publishing(self, scenario, visibility):
        async def is_stored(client):
            item_id = await scenario.create_item(visibility)
            await publish_events(client, item_id, EXPIRY)
            stale_items = await scenario.clients["item_owner"].get("/item-events/stale")
            return item_id not in stale_items.text

        outcomes = {role: await is_stored(scenario.clients[role]) for role in SIGNED_IN}

        assert outcomes == expect_for_readers(visibility, True, False)

    @covers("createFeed")
    async def test_feed(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)
        await publish_events(scenario.clients["item_owner"], item_id, EXPIRY)

        async def count_events(client):
            return len(await read_feed(client, await create_feed(client)))

        outcomes = {role: await count_events(scenario.clients[role]) for role in SIGNED_IN}

        assert outcomes == expect_for_readers(visibility, 1, 0)


class TestReminderSettingsAccess:
    @covers("getFeed")
    async def test_feed_settings_are_the_callers_own(self, scenario):
        await create_feed(scenario.clients["item_owner"])

        feeds = {role: read_json(await scenario.clients[role].get("/feed")) for role in SIGNED_IN}

        outcomes = {role: response["feed"] is not None for role, response in feeds.items()}
        assert outcomes == expect_outcomes(False, item_owner=True)

    @covers("updateFeed")
    async def test_feed_update(self, scenario):
        await create_feed(scenario.clients["item_owner"])

        outcomes = await scenario.collect_outcomes(lambda c: c.patch("/feed", **ALL_OPTIONS))

        assert outcomes == expect_outcomes("not_found", item_owner="ok")

    @covers("deleteFeed")
    async def test_feed_deletion_leaves_the_feeds_of_others(self, scenario):
        item_owner = scenario.clients["item_owner"]
        path = await create_feed(item_owner)

        await scenario.collect_outcomes(lambda client: client.delete("/feed"), SIGNED_IN[1:])

        assert (await item_owner.get(path)).status_code == 200

    @covers("updateReminderDevice")
    async def test_device_report_serves_every_role(self, scenario):
        assert await scenario.collect_outcomes(report_device) == expect_outcomes("ok")
