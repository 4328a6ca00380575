"""What each role gets from each route and from the WebSocket."""

from dataclasses import dataclass

import pytest

from foredue.api import create_api
from tests.support.api import PASSWORD, Client, generate_email, read_error, read_json
from tests.support.changes import generate_id
from tests.support.events import drain_notifications, receive_event_type, wait_for_close

IN_GROUP = ["item_owner", "group_owner", "member"]
OUTSIDE_GROUP = ["removed_member", "pending_invitee", "unverified_invitee", "stranger"]
SIGNED_IN = IN_GROUP + OUTSIDE_GROUP
SESSION_ERRORS = {"revoked_session": "session_revoked", "no_token": "invalid_token"}
READERS = {"private": ["item_owner"], "family": IN_GROUP}

OPERATIONS = [
    (method.upper(), path, "security" in operation)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
]
PROTECTED_ROUTES = [(method, path) for method, path, is_protected in OPERATIONS if is_protected]


@dataclass
class Scenario:
    clients: dict[str, Client]
    invite_ids: dict[str, str]

    async def create_item(self, visibility, **fields):
        owner = self.clients["item_owner"]
        create = owner.create_family_item if visibility == "family" else owner.create_item
        return await create(**fields)

    async def collect_outcomes(self, send_request, roles=SIGNED_IN):
        """Return each role's error code, or "ok"."""
        responses = {role: await send_request(self.clients[role]) for role in roles}
        return {
            role: "ok" if response.is_success else response.json()["code"]
            for role, response in responses.items()
        }


@pytest.fixture
async def scenario(api, owner):
    item_owner = await owner.add_member()
    removed_member = await owner.add_member()
    await owner.delete(f"/family/members/{removed_member.id}")
    revoked_session = await api.sign_in(item_owner.email)
    await revoked_session.post("/auth/sign-out")
    clients = {
        "item_owner": item_owner,
        "group_owner": owner,
        "member": await owner.add_member(),
        "removed_member": removed_member,
        "pending_invitee": await api.sign_up_verified(),
        "unverified_invitee": await api.sign_up(),
        "stranger": await api.sign_up_verified(),
        "revoked_session": revoked_session,
        "no_token": api.create_anonymous_client(),
    }
    invitees = ("pending_invitee", "unverified_invitee")
    return Scenario(clients, {r: await owner.create_invite(clients[r].email) for r in invitees})


def expect_outcomes(default, **outcomes):
    return dict.fromkeys(SIGNED_IN, default) | outcomes


def expect_for_readers(visibility, outcome, default):
    return expect_outcomes(default, **dict.fromkeys(READERS[visibility], outcome))


def test_only_these_routes_need_no_session():
    assert {path for _, path, is_protected in OPERATIONS if not is_protected} == {
        "/auth/sign-up",
        "/auth/sign-in",
        "/auth/2fa/verify",
        "/auth/2fa/resend",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/health",
    }


@pytest.mark.parametrize("role", SESSION_ERRORS)
async def test_every_other_route_refuses_an_unusable_session(scenario, role):
    ids = dict.fromkeys(["key", "itemId", "sessionId", "inviteId", "userId"], generate_id())

    errors = {
        (method, path): read_error(await scenario.clients[role].request(method, path.format(**ids)))
        for method, path in PROTECTED_ROUTES
    }

    assert errors == dict.fromkeys(PROTECTED_ROUTES, (401, SESSION_ERRORS[role]))


@pytest.mark.parametrize("role", SESSION_ERRORS)
async def test_websocket_refuses_an_unusable_session(scenario, role):
    async with scenario.clients[role].connect_events() as websocket:
        assert await wait_for_close(websocket) == (4401, SESSION_ERRORS[role])


@pytest.mark.parametrize("visibility", READERS)
class TestItemAccess:
    async def test_pull(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        pages = {role: await scenario.clients[role].get("/sync/pull") for role in SIGNED_IN}

        outcomes = {role: item_id in page.text for role, page in pages.items()}
        assert outcomes == expect_for_readers(visibility, True, False)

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

    async def test_erasure(self, scenario, visibility):
        async def send_request(client):
            item_id = await scenario.create_item(visibility, deleted=True)
            return await client.delete(f"/items/{item_id}")

        outcomes = await scenario.collect_outcomes(send_request)

        expected = expect_for_readers(visibility, "not_item_owner", "item_not_found")
        assert outcomes == expected | {"item_owner": "ok"}

    async def test_upload(self, scenario, visibility):
        item_id = await scenario.create_item(visibility)

        outcomes = await scenario.collect_outcomes(lambda client: client.upload_file(item_id))

        assert outcomes == expect_for_readers(visibility, "ok", "item_not_found")

    @pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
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


class TestFamilyAccess:
    # The owner goes last where their success would change the others' outcomes.
    owner_last = (*OUTSIDE_GROUP, "item_owner", "member", "group_owner")
    owner_only = expect_outcomes(
        "group_not_found", item_owner="not_group_owner", member="not_group_owner", group_owner="ok"
    )

    async def test_group_details(self, scenario):
        families = {role: await scenario.clients[role].get("/family") for role in SIGNED_IN}

        member_email = scenario.clients["member"].email
        outcomes = {role: member_email in family.text for role, family in families.items()}
        assert outcomes == expect_for_readers("family", True, False)

    async def test_invite_into_the_group(self, scenario, owner):
        outcomes = await scenario.collect_outcomes(
            lambda client: client.post("/family/invites", email=generate_email())
        )

        # Those outside the group start a group of their own.
        assert outcomes == self.owner_only | dict.fromkeys(OUTSIDE_GROUP, "ok")
        assert len((await owner.get_family())["group"]["invites"]) == 3

    async def test_revoke_invite(self, scenario):
        path = f"/family/invites/{scenario.invite_ids['pending_invitee']}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), self.owner_last)

        assert outcomes == self.owner_only

    async def test_remove_member(self, scenario):
        path = f"/family/members/{scenario.clients['member'].id}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), self.owner_last)

        assert outcomes == self.owner_only

    async def test_delete_group(self, scenario):
        outcomes = await scenario.collect_outcomes(lambda c: c.delete("/family"), self.owner_last)

        assert outcomes == self.owner_only

    async def test_leave_group(self, scenario):
        outcomes = await scenario.collect_outcomes(
            lambda client: client.post("/family/leave"), self.owner_last
        )

        assert outcomes == expect_for_readers("family", "ok", "group_not_found")

    @pytest.mark.parametrize(
        ("invitee", "action", "invitee_outcome"),
        [
            ("pending_invitee", "accept", "ok"),
            ("pending_invitee", "decline", "ok"),
            ("unverified_invitee", "accept", "email_not_verified"),
            ("unverified_invitee", "decline", "ok"),
        ],
    )
    async def test_answer_invite(self, scenario, invitee, action, invitee_outcome):
        path = f"/family/invites/{scenario.invite_ids[invitee]}/{action}"
        invitee_last = sorted(SIGNED_IN, key=lambda role: role == invitee)

        outcomes = await scenario.collect_outcomes(lambda client: client.post(path), invitee_last)

        assert outcomes == expect_outcomes("invite_not_found", **{invitee: invitee_outcome})


class TestHandoverAccess:
    @pytest.fixture
    async def offer_ids(self, scenario):
        item_id = await scenario.create_item("family")
        clients = scenario.clients
        return await clients["item_owner"].offer_handover(clients["member"], item_id)

    async def test_offer_an_item(self, scenario, owner):
        recipient = await owner.add_member()
        body = {"recipientId": recipient.id, "itemIds": [await scenario.create_item("family")]}

        outcomes = await scenario.collect_outcomes(
            lambda client: client.post("/family/handovers", **body, includesGroup=False)
        )

        expected = expect_for_readers("family", "not_item_owner", "group_not_found")
        assert outcomes == expected | {"item_owner": "ok"}

    async def test_offer_the_group(self, scenario):
        body = {"recipientId": scenario.clients["member"].id, "itemIds": [], "includesGroup": True}

        outcomes = await scenario.collect_outcomes(lambda c: c.post("/family/handovers", **body))

        assert outcomes == TestFamilyAccess.owner_only

    async def test_see_an_offer(self, scenario, offer_ids):
        families = {role: await scenario.clients[role].get("/family") for role in SIGNED_IN}

        outcomes = {role: offer_ids[0] in family.text for role, family in families.items()}
        assert outcomes == expect_outcomes(False, item_owner=True, member=True)

    @pytest.mark.parametrize(
        ("action", "allowed_role", "skipped_role"),
        [
            ("accept", "member", None),
            ("cancel", "member", "item_owner"),
            ("cancel", "item_owner", "member"),
        ],
    )
    async def test_answer_an_offer(self, scenario, offer_ids, action, allowed_role, skipped_role):
        refused_roles = [role for role in SIGNED_IN if role not in (allowed_role, skipped_role)]

        outcomes = await scenario.collect_outcomes(
            lambda client: client.post(f"/family/handovers/{action}", ids=offer_ids),
            [*refused_roles, allowed_role],
        )

        assert outcomes == dict.fromkeys(refused_roles, "handover_not_found") | {allowed_role: "ok"}


class TestAccountAccess:
    async def test_revoke_session(self, api, scenario):
        phone = await api.sign_in(scenario.clients["item_owner"].email)
        path = f"/users/me/sessions/{read_json(await phone.get('/users/me/sessions'))[0]['id']}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), SIGNED_IN[::-1])

        assert outcomes == expect_outcomes("session_not_found", item_owner="ok")

    @pytest.mark.parametrize("action", ["email-verification", "two-factor", "email-change"])
    async def test_confirm_code(self, scenario, mailbox, action):
        item_owner = scenario.clients["item_owner"]
        path = f"/users/me/{action}"
        email = generate_email() if action == "email-change" else item_owner.email
        challenge = read_json(await item_owner.post(path, email=email, password=PASSWORD))
        code = await mailbox.take_code(email)

        outcomes = await scenario.collect_outcomes(
            lambda client: client.post(f"{path}/confirm", **challenge, code=code), SIGNED_IN[::-1]
        )

        assert outcomes == expect_outcomes("challenge_not_found", item_owner="ok")

    async def test_profile_is_the_callers_own(self, scenario):
        clients = [scenario.clients[role] for role in SIGNED_IN]

        profiles = [read_json(await client.get("/users/me")) for client in clients]

        assert [profile["id"] for profile in profiles] == [client.id for client in clients]

    @pytest.mark.parametrize(
        ("method", "path", "body"),
        [
            ("PATCH", "/users/me", {"theme": "dark"}),
            ("GET", "/users/me/sessions", None),
            ("PUT", "/users/me/push-token", {"token": "abc", "platform": "ios"}),
            ("POST", "/users/me/password", {"currentPassword": PASSWORD, "newPassword": "x" * 10}),
            ("POST", "/users/me/email-verification", None),
            ("POST", "/users/me/email-change", {"email": "new@example.com", "password": PASSWORD}),
            ("POST", "/users/me/two-factor", None),
            ("POST", "/users/me/two-factor/disable", {"password": PASSWORD}),
            ("POST", "/users/me/deletion-request", {"password": PASSWORD}),
            ("DELETE", "/users/me/deletion-request", None),
            ("POST", "/auth/sign-out", None),
        ],
    )
    async def test_own_account_routes_serve_every_role(self, scenario, method, path, body):
        outcomes = await scenario.collect_outcomes(lambda c: c.request(method, path, json=body))

        assert outcomes == expect_outcomes("ok")
