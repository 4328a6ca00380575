import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import generate_email, read_error


@pytest.fixture
def expire_invite(run_sql):
    statement = "UPDATE membership SET invited_at = now() - interval '14 days' WHERE id = %s"
    return lambda invite_id: run_sql(statement, [invite_id])


async def test_first_invite_creates_the_group(owner):
    await owner.create_invite("guest@example.com")

    group = (await owner.get_family())["group"]

    assert group["members"] == [
        {"userId": owner.id, "displayName": "Olga", "email": owner.email, "role": "owner"}
    ]
    assert [invite["email"] for invite in group["invites"]] == ["guest@example.com"]


async def test_refused_first_invite_creates_no_group(owner):
    response = await owner.post("/family/invites", email=owner.email)

    assert read_error(response) == (409, "already_member")
    assert (await owner.get_family())["group"] is None


async def test_invite_waits_for_someone_who_signs_up_later(api, owner):
    email = generate_email()
    invite_id = await owner.create_invite(email)

    invitee = await api.sign_up_verified(email=email.upper())

    (invite,) = (await invitee.get_family())["receivedInvites"]
    assert (invite["id"], invite["inviterName"]) == (invite_id, "Olga")


async def test_unverified_invitee_sees_no_details(owner, user):
    await owner.create_invite(user.email)

    (invite,) = (await user.get_family())["receivedInvites"]

    assert (invite["inviterName"], invite["inviterEmail"]) == (None, None)


async def test_invite_says_whether_the_inviters_address_is_verified(api, owner, user):
    await owner.create_invite(user.email)
    await (await api.sign_up_verified()).create_invite(user.email)

    invites = (await user.get_family())["receivedInvites"]

    assert [invite["inviterEmailVerified"] for invite in invites] == [False, True]


async def test_accepting_turns_the_invite_into_a_member(owner, member):
    group = (await member.get_family())["group"]

    assert [entry["userId"] for entry in group["members"]] == [owner.id, member.id]
    assert group["invites"] == []


async def test_new_member_receives_existing_family_items(owner, member):
    item_ids = {await owner.create_family_item(), await member.create_family_item()}
    await owner.create_item()

    assert set(await (await owner.add_member()).list_item_ids()) == item_ids


async def test_member_of_one_group_cannot_join_another(member, user):
    invite_id = await user.create_invite(member.email)

    response = await member.post(f"/family/invites/{invite_id}/accept")

    assert read_error(response) == (409, "already_in_group")


async def test_family_of_one_is_deleted_when_its_owner_joins_another(owner, verified_user):
    await verified_user.create_invite(generate_email())
    item_id = await verified_user.create_family_item()

    await owner.add_member(verified_user)

    assert (await verified_user.get_family())["group"]["ownerId"] == owner.id
    assert (await verified_user.get_item(item_id))["visibility"] == "private"


async def test_address_cannot_be_invited_twice(owner):
    await owner.create_invite("guest@example.com")

    response = await owner.post("/family/invites", email=" Guest@Example.com")

    assert read_error(response) == (409, "already_invited")


async def test_invite_is_refused_when_five_are_active_or_invited(owner, member):
    for _ in range(4):
        await owner.create_invite(generate_email())

    response = await owner.post("/family/invites", email=generate_email())

    assert read_error(response) == (409, "group_full")


async def test_expired_invite_does_not_count_towards_the_limit(owner, expire_invite):
    invite_ids = [await owner.create_invite(generate_email()) for _ in range(5)]
    expire_invite(invite_ids[0])

    assert (await owner.post("/family/invites", email=generate_email())).status_code == 200


async def test_expired_invite_cannot_be_accepted(api, owner, expire_invite):
    invitee = await api.sign_up_verified()
    invite_id = await owner.create_invite(invitee.email)
    expire_invite(invite_id)

    response = await invitee.post(f"/family/invites/{invite_id}/accept")

    assert read_error(response) == (404, "invite_not_found")


async def test_job_deletes_only_expired_invites(owner, expire_invite, run_job, run_sql):
    expire_invite(await owner.create_invite("expired@example.com"))
    await owner.create_invite("pending@example.com")

    await run_job(delete_expired_records)

    rows = run_sql("SELECT invited_email FROM membership WHERE group_id = %s", [owner.group_id])
    assert {email for (email,) in rows} == {None, "pending@example.com"}


async def test_declined_invite_disappears_for_the_owner(owner, user):
    await user.post(f"/family/invites/{await owner.create_invite(user.email)}/decline")

    assert (await owner.get_family())["group"]["invites"] == []


async def test_revoked_invite_disappears_for_the_invitee(owner, user):
    await owner.delete(f"/family/invites/{await owner.create_invite(user.email)}")

    assert (await user.get_family())["receivedInvites"] == []


async def test_owner_of_another_group_cannot_revoke_an_invite(owner, user):
    invite_id = await owner.create_invite(generate_email())
    await user.create_invite(generate_email())

    response = await user.delete(f"/family/invites/{invite_id}")

    assert read_error(response) == (404, "invite_not_found")
