from uuid import UUID

import pytest
from websockets.asyncio.client import connect

from foredue.events import router
from tests.support.events import drain_notifications, receive_event_type, wait_for_close
from tests.support.waiting import wait_until


def connect_without_token(api):
    return connect(api.url.replace("http", "ws") + "/sync/events", proxy=None)


async def test_ping_is_answered(user):
    async with user.subscribe_events() as websocket:
        await websocket.send(b"ignored")
        await websocket.send("ping")

        assert await receive_event_type(websocket) == "pong"


@pytest.mark.parametrize(
    "act",
    [
        lambda owner, item_id: owner.update_item(item_id, name="Edited"),
        lambda owner, item_id: owner.update_item(item_id, visibility="private"),
        lambda owner, item_id: owner.create_attachment(item_id),
        lambda owner, item_id: owner.patch("/users/me", displayName="Renamed"),
        lambda owner, item_id: owner.create_invite("guest@example.com"),
        lambda owner, item_id: owner.delete("/family"),
    ],
    ids=["edit", "private", "upload", "rename", "invite", "delete group"],
)
async def test_member_is_told_of_the_owners_action(owner, member, act):
    item_id = await owner.create_family_item()
    await drain_notifications(owner.api)
    async with member.subscribe_events() as websocket:
        await act(owner, item_id)

        assert await receive_event_type(websocket) == "changed"


async def test_invitee_is_told_of_an_invite(owner, user):
    async with user.subscribe_events() as websocket:
        await owner.create_invite(user.email)

        assert await receive_event_type(websocket) == "changed"


async def test_revoked_session_is_closed_with_4401(user):
    async with user.subscribe_events() as websocket:
        await user.post("/auth/sign-out")

        assert await wait_for_close(websocket) == (4401, "session_revoked")


async def test_other_sessions_stay_connected_after_a_sign_out(api, user):
    async with user.subscribe_events() as websocket:
        await (await api.sign_in(user.email)).post("/auth/sign-out")
        await user.create_item()

        assert await receive_event_type(websocket) == "changed"


@pytest.mark.parametrize("message", ["ping", "[]", '{"token": "abc"}', b"\0"])
async def test_malformed_first_message_is_closed_with_4401(api, message):
    async with connect_without_token(api) as websocket:
        await websocket.send(message)

        assert await wait_for_close(websocket) == (4401, "invalid_token")


async def test_silent_client_is_disconnected(api, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0.01)

    async with connect_without_token(api) as websocket:
        assert await wait_for_close(websocket) == (1008, "invalid_request")


async def test_closed_connection_leaves_no_subscription(app, user):
    async with user.subscribe_events():
        assert UUID(user.id) in app.state.event_hub.subscriptions_by_user

    assert await wait_until(lambda: UUID(user.id) not in app.state.event_hub.subscriptions_by_user)
