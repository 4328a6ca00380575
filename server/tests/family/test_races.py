import asyncio
from collections import Counter
from uuid import UUID

import pytest

from foredue.users.locks import lock_group_members
from tests.support.api import generate_email, read_error
from tests.support.changes import build_change, build_creation, build_share
from tests.support.locks import hold_lock, hold_user_lock

in_both_orders = pytest.mark.parametrize("order", [list, reversed], ids=["in order", "reversed"])


async def run_in_order(database_url, user_ids, requests):
    """Start all requests while the first lock that each takes is held, then release it."""
    async with hold_user_lock(database_url, min(user_ids)) as lock:
        tasks = [await lock.start_blocked(request) for request in requests]
    return await asyncio.gather(*tasks)


async def test_parallel_invites_and_accepts_never_make_a_seventh_person(api, owner):
    invitees = [await api.sign_up_verified() for _ in range(8)]

    async def invite_and_accept(invitee):
        response = await owner.post("/family/invites", email=invitee.email)
        for invite in (await invitee.get_family())["receivedInvites"]:
            response = await invitee.post(f"/family/invites/{invite['id']}/accept")
        return response.status_code

    statuses = await asyncio.gather(*map(invite_and_accept, invitees))

    assert Counter(statuses) == {200: 5, 409: 3}
    assert len((await owner.get_family())["group"]["members"]) == 6


async def test_parallel_accepts_of_two_invites_join_one_group(api, owner, user):
    invitee = await api.sign_up_verified()
    invite_ids = [await inviter.create_invite(invitee.email) for inviter in (owner, user)]

    responses = await asyncio.gather(
        *(invitee.post(f"/family/invites/{invite_id}/accept") for invite_id in invite_ids)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@in_both_orders
async def test_member_who_joins_during_a_push_misses_nothing(api, owner, database_url, order):
    invitee = await api.sign_up_verified()
    invite_id = await owner.create_invite(invitee.email)
    creation = build_creation(visibility="family", groupId=owner.group_id)
    requests = [invitee.post(f"/family/invites/{invite_id}/accept"), owner.push_changes(creation)]

    await run_in_order(database_url, [owner.id], order(requests))

    assert await invitee.list_item_ids() == [creation["itemId"]]


@in_both_orders
async def test_member_who_leaves_during_a_push_leaves_nothing_shared(
    owner, member, database_url, order
):
    item_id = await member.create_item()
    share = build_share(item_id, member.group_id)
    requests = [member.post("/family/leave"), member.push_changes(share)]

    await run_in_order(database_url, [owner.id, member.id], order(requests))

    assert await owner.list_item_ids() == []
    assert (await member.get_item(item_id))["visibility"] == "private"


async def test_household_lock_covers_a_member_who_joined_while_it_waited(
    api, app, owner, database_url, run_sql
):
    invitee = await api.sign_up_verified()
    invite_id = await owner.create_invite(invitee.email)

    async with app.state.session_factory() as db:
        accept = invitee.post(f"/family/invites/{invite_id}/accept")
        await run_in_order(
            database_url, [owner.id], [accept, lock_group_members(db, UUID(owner.id))]
        )

        statement = "SELECT id FROM app_user WHERE id = %s FOR NO KEY UPDATE SKIP LOCKED"
        assert run_sql(statement, [invitee.id]) == []


async def test_edit_that_waits_for_a_removal_is_rejected(owner, member, database_url):
    item_id = await owner.create_family_item()
    requests = [
        owner.delete(f"/family/members/{member.id}"),
        member.update_item(item_id, name="Edited"),
    ]

    _, result = await run_in_order(database_url, [owner.id, member.id], requests)

    assert result == "item_not_found"


async def test_accept_that_waits_for_a_revocation_fails(api, owner, database_url):
    invitee = await api.sign_up_verified()
    invite_id = await owner.create_invite(invitee.email)
    requests = [
        owner.delete(f"/family/invites/{invite_id}"),
        invitee.post(f"/family/invites/{invite_id}/accept"),
    ]

    _, response = await run_in_order(database_url, [owner.id], requests)

    assert read_error(response) == (404, "invite_not_found")


async def test_parallel_first_invites_create_one_group(owner):
    await asyncio.gather(*(owner.create_invite(generate_email()) for _ in range(3)))

    assert len((await owner.get_family())["group"]["invites"]) == 3


async def test_parallel_pushes_in_opposite_item_order_all_apply(owner, member):
    item_ids = [await owner.create_family_item() for _ in range(5)]

    def edit_items(client, ordered_ids):
        return client.push_changes(*(build_change(id_, notes="Edited") for id_ in ordered_ids))

    results = await asyncio.gather(
        *(edit_items(owner, item_ids) for _ in range(10)),
        *(edit_items(member, item_ids[::-1]) for _ in range(10)),
    )

    assert results == [["applied"] * 5] * 20


async def test_cursor_that_advances_during_parallel_pushes_misses_nothing(owner, member):
    creations = asyncio.gather(*(owner.create_family_item() for _ in range(30)))
    pulled_ids, cursor, is_last_pull = set(), None, False
    while not is_last_pull:
        is_last_pull = creations.done()
        page = await member.pull_changes(cursor)
        pulled_ids |= {item["id"] for item in page["items"]}
        cursor = page["cursor"]

    assert pulled_ids == set(creations.result())


async def test_strangers_who_create_the_same_id_at_once_cannot_overwrite_each_other(
    owner, user, database_url
):
    creation = build_creation(name="Original")
    rival_creation = build_creation(name="Rival") | {"itemId": creation["itemId"]}

    # The first push has inserted its item, uncommitted, when the second looks for it.
    async with hold_lock(database_url, "LOCK TABLE item_revision IN SHARE MODE") as lock:
        push = await lock.start_blocked(owner.push_changes(creation))
        rival_push = await lock.start_blocked(user.post("/sync/push", changes=[rival_creation]))
    await push

    assert read_error(await rival_push) == (503, "service_unavailable")
    assert (await owner.get_item(creation["itemId"]))["name"] == "Original"
