import pytest

from tests.access.scenario import (
    Scenario,
)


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
