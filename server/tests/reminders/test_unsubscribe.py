from uuid import UUID

import pytest

from foredue.reminders.preferences import build_unsubscribe_url
from tests.support.api import read_json
from tests.support.item_events import build_event, create_item_with_events


@pytest.fixture
def path(settings, user):
    return build_unsubscribe_url(settings, UUID(user.id)).removeprefix(settings.public_url)


async def get_preferences(client):
    profile = read_json(await client.get("/users/me"))
    return profile["emailReminders"], profile["weeklySummary"]


async def test_delivered_mail_has_the_one_click_headers(user, run_mail_job, mailbox, path):
    await create_item_with_events(user, build_event("2099-03-17", 7))
    await run_mail_job(user, "2099-03-10T09:00")

    message = await mailbox.wait_for_message(user.email, "needs your attention")

    assert message["List-Unsubscribe"] == f"<https://api.example.com{path}>"
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


async def test_opening_the_link_changes_nothing(user, anonymous_client, path):
    response = await anonymous_client.get(path)

    assert '<form method="post">' in response.text
    assert await get_preferences(user) == ("fallback", False)


async def test_one_click_request_turns_all_reminder_mail_off(user, anonymous_client, path):
    await user.patch("/users/me", emailReminders="always", weeklySummary=True)

    response = await anonymous_client.request("POST", path, data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert await get_preferences(user) == ("never", False)


async def test_token_does_not_serve_another_user(user, owner, anonymous_client, path):
    forged_path = path.replace(UUID(user.id).hex, UUID(owner.id).hex)

    assert (await anonymous_client.request("POST", forged_path)).status_code == 404


@pytest.mark.parametrize("token", ["", "é", "a.b.c"])
async def test_malformed_token_gets_an_explanation(anonymous_client, token):
    response = await anonymous_client.get("/reminders/unsubscribe", params={"token": token})

    assert (response.status_code, "Copy the whole link" in response.text) == (404, True)


async def test_log_holds_neither_link(server, user, anonymous_client, path):
    options = {"includesPrivateItems": True, "includesAmounts": True}
    feed_url = read_json(await user.post("/feed", **options))["url"]
    for url in (path, feed_url):
        await anonymous_client.get(url.removeprefix("https://api.example.com"))

    log = server.log_path.read_text()

    assert "GET /feed/calendar.ics" in log
    assert [url for url in (path, feed_url) if url.partition("token=")[2] in log] == []
