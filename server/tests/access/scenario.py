"""The roles of the matrix. The tests here say what each role gets from each route."""

from dataclasses import dataclass

from tests.support.api import Client

IN_GROUP = ["item_owner", "group_owner", "member"]
OUTSIDE_GROUP = ["removed_member", "pending_invitee", "unverified_invitee", "stranger"]
SIGNED_IN = IN_GROUP + OUTSIDE_GROUP
READERS = {"private": ["item_owner"], "family": IN_GROUP}

COVERED_OPERATION_IDS = set()


def covers(*operation_ids):
    """Name the OpenAPI operations that a test runs for every role."""
    COVERED_OPERATION_IDS.update(operation_ids)
    return lambda test: test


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


async def create_scenario(api, owner):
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
