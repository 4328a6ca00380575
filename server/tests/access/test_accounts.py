import pytest

from tests.access.scenario import (
    OUTSIDE_GROUP,
    SIGNED_IN,
    covers,
    expect_for_readers,
    expect_outcomes,
)
from tests.support.api import PASSWORD, generate_email, read_json


class TestFamilyAccess:
    # The owner goes last where their success would change the others' outcomes.
    owner_last = (*OUTSIDE_GROUP, "item_owner", "member", "group_owner")
    owner_only = expect_outcomes(
        "group_not_found", item_owner="not_group_owner", member="not_group_owner", group_owner="ok"
    )

    @covers("getFamily")
    async def test_group_details(self, shared_scenario):
        clients = shared_scenario.clients
        families = {role: await clients[role].get("/family") for role in SIGNED_IN}

        member_email = clients["member"].email
        outcomes = {role: member_email in family.text for role, family in families.items()}
        assert outcomes == expect_for_readers("family", True, False)

    @covers("createInvite")
    async def test_invite_into_the_group(self, scenario, owner):
        outcomes = await scenario.collect_outcomes(
            lambda client: client.post("/family/invites", email=generate_email())
        )

        # Those outside the group start a group of their own.
        assert outcomes == self.owner_only | dict.fromkeys(OUTSIDE_GROUP, "ok")
        assert len((await owner.get_family())["group"]["invites"]) == 3

    @covers("revokeInvite")
    async def test_revoke_invite(self, scenario):
        path = f"/family/invites/{scenario.invite_ids['pending_invitee']}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), self.owner_last)

        assert outcomes == self.owner_only

    @covers("removeMember")
    async def test_remove_member(self, scenario):
        path = f"/family/members/{scenario.clients['member'].id}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), self.owner_last)

        assert outcomes == self.owner_only

    @covers("deleteGroup")
    async def test_delete_group(self, scenario):
        outcomes = await scenario.collect_outcomes(lambda c: c.delete("/family"), self.owner_last)

        assert outcomes == self.owner_only

    @covers("leaveGroup")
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
    @covers("acceptInvite", "declineInvite")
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

    @covers("offerHandover")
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
    @covers("acceptHandovers", "cancelHandovers")
    async def test_answer_an_offer(self, scenario, offer_ids, action, allowed_role, skipped_role):
        refused_roles = [role for role in SIGNED_IN if role not in (allowed_role, skipped_role)]

        outcomes = await scenario.collect_outcomes(
            lambda client: client.post(f"/family/handovers/{action}", ids=offer_ids),
            [*refused_roles, allowed_role],
        )

        assert outcomes == dict.fromkeys(refused_roles, "handover_not_found") | {allowed_role: "ok"}


class TestAccountAccess:
    @covers("revokeSession")
    async def test_revoke_session(self, api, scenario):
        phone = await api.sign_in(scenario.clients["item_owner"].email)
        path = f"/users/me/sessions/{read_json(await phone.get('/users/me/sessions'))[0]['id']}"

        outcomes = await scenario.collect_outcomes(lambda c: c.delete(path), SIGNED_IN[::-1])

        assert outcomes == expect_outcomes("session_not_found", item_owner="ok")

    @pytest.mark.parametrize("action", ["email-verification", "two-factor", "email-change"])
    @covers("confirmEmailVerification", "confirmTwoFactor", "confirmEmailChange")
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

    @covers("getCurrentUser")
    async def test_profile_is_the_callers_own(self, shared_scenario):
        clients = [shared_scenario.clients[role] for role in SIGNED_IN]

        profiles = [read_json(await client.get("/users/me")) for client in clients]

        assert [profile["id"] for profile in profiles] == [client.id for client in clients]

    @pytest.mark.parametrize(
        ("method", "path", "body"),
        [
            ("PATCH", "/users/me", {"theme": "dark"}),
            ("GET", "/users/me/sessions", None),
            ("PUT", "/users/me/push-token", {"token": "abc", "platform": "ios"}),
            ("POST", "/users/me/email-verification", None),
            ("POST", "/users/me/email-change", {"email": "new@example.com", "password": PASSWORD}),
            ("POST", "/users/me/two-factor", None),
            ("POST", "/users/me/two-factor/disable", {"password": PASSWORD}),
            ("DELETE", "/users/me/deletion-request", None),
        ],
    )
    @covers(
        "updateCurrentUser",
        "listSessions",
        "registerPushToken",
        "requestEmailVerification",
        "requestEmailChange",
        "requestTwoFactor",
        "disableTwoFactor",
        "withdrawDeletion",
    )
    async def test_own_account_routes_serve_every_role(self, shared_scenario, method, path, body):
        outcomes = await shared_scenario.collect_outcomes(
            lambda c: c.request(method, path, json=body)
        )

        assert outcomes == expect_outcomes("ok")

    @pytest.mark.parametrize(
        ("path", "body"),
        [
            ("/users/me/password", {"currentPassword": PASSWORD, "newPassword": "x" * 10}),
            ("/users/me/deletion-request", {"password": PASSWORD}),
            ("/auth/sign-out", None),
        ],
    )
    @covers("changePassword", "requestDeletion", "signOut")
    async def test_routes_that_end_sessions_serve_every_role(self, scenario, path, body):
        outcomes = await scenario.collect_outcomes(lambda c: c.request("POST", path, json=body))

        assert outcomes == expect_outcomes("ok")
