import pytest

from foredue.items import quota
from foredue.jobs.scheduler import remove_due_data
from tests.support.api import PASSWORD, PDF, generate_email, read_error, read_json
from tests.support.changes import build_share


async def hand_over(sender, recipient, *item_ids, includes_group=False):
    ids = await sender.offer_handover(recipient, *item_ids, includes_group=includes_group)
    return read_json(await recipient.post("/family/handovers/accept", ids=ids))


@pytest.fixture
async def item_id(owner, member):
    return await owner.create_family_item()


async def test_offer_changes_nothing_until_it_is_accepted(owner, member, item_id):
    await owner.offer_handover(member, item_id)

    assert (await member.get_item(item_id))["ownerId"] == owner.id


async def test_recipient_is_mailed_once_for_several_offers(owner, member, mailbox, run_job):
    for _ in range(3):
        await owner.offer_handover(member, await owner.create_family_item())

    await owner.create_invite(last_recipient := generate_email())

    await mailbox.wait_for_message(last_recipient)
    await mailbox.wait_for_message(member.email, "hand-over")
    assert len(mailbox.list_messages(member.email, "hand-over")) == 1


async def test_accepted_item_reaches_the_sender_with_its_new_owner(owner, member, item_id):
    cursor = await owner.get_cursor()

    await hand_over(owner, member, item_id)

    (item,) = (await owner.pull_changes(cursor))["items"]
    assert (item["ownerId"], item["visibility"]) == (member.id, "family")


async def test_only_the_new_owner_can_make_the_item_private(owner, member, item_id):
    await hand_over(owner, member, item_id)

    assert await owner.update_item(item_id, visibility="private") == "not_item_owner"
    assert await member.update_item(item_id, visibility="private") == "applied"


async def test_partner_keeps_items_pdfs_and_family_after_the_owners_erasure(
    owner, member, item_id, run_sql, run_job
):
    key = await owner.create_attachment(item_id)
    await hand_over(owner, member, item_id, includes_group=True)

    await owner.post("/users/me/deletion-request", password=PASSWORD)
    run_sql("UPDATE app_user SET deletion_requested_at = '2000-01-01' WHERE id = %s", [owner.id])
    await run_job(remove_due_data)

    assert (await member.get(f"/attachments/{key}")).content == PDF
    assert (await member.get_family())["group"]["ownerId"] == member.id


async def test_group_hand_over_swaps_the_roles(owner, member):
    group = (await hand_over(owner, member, includes_group=True))["group"]

    roles = [(entry["userId"], entry["role"]) for entry in group["members"]]
    assert roles == [(member.id, "owner"), (owner.id, "member")]


async def test_job_deletes_the_previous_owners_files(owner, member, item_id, settings, run_job):
    key = await owner.create_attachment(item_id)
    await hand_over(owner, member, item_id)

    await run_job(remove_due_data)

    paths = settings.attachment_directory.rglob(f"{key}.pdf")
    assert [path.parents[1].name for path in paths] == [member.id]


async def test_item_that_is_handed_back_keeps_its_pdf(owner, member, item_id, run_job):
    key = await owner.create_attachment(item_id)
    await hand_over(owner, member, item_id)
    await hand_over(member, owner, item_id)

    await run_job(remove_due_data)

    assert (await owner.get(f"/attachments/{key}")).content == PDF


async def test_pdfs_past_the_recipients_quota_keep_the_offer_open(
    owner, member, item_id, settings, monkeypatch
):
    await owner.create_attachment(item_id)
    await member.create_attachment(await member.create_item())
    ids = await owner.offer_handover(member, item_id)
    monkeypatch.setattr(settings, "attachment_quota_bytes", len(PDF) + 1)

    response = await member.post("/family/handovers/accept", ids=ids)

    assert read_error(response) == (409, "storage_quota_exceeded")
    assert [handover["id"] for handover in (await member.get_family())["handovers"]] == ids


async def test_items_past_the_recipients_limit_are_refused(owner, member, item_id, monkeypatch):
    await member.create_item()
    ids = await owner.offer_handover(member, item_id)
    monkeypatch.setattr(quota, "MAX_LIVE_ITEM_COUNT", 1)

    response = await member.post("/family/handovers/accept", ids=ids)

    assert read_error(response) == (409, "item_limit_reached")


async def test_private_item_cannot_be_offered(owner, member):
    body = {"recipientId": member.id, "itemIds": [await owner.create_item()]}

    response = await owner.post("/family/handovers", **body, includesGroup=False)

    assert read_error(response) == (409, "item_not_shared")


async def test_item_cannot_be_offered_outside_the_group(owner, user, item_id):
    body = {"recipientId": user.id, "itemIds": [item_id], "includesGroup": False}

    assert read_error(await owner.post("/family/handovers", **body)) == (404, "member_not_found")


async def test_new_offer_replaces_the_one_to_another_member(owner, member, item_id):
    await owner.offer_handover(member, item_id, includes_group=True)

    await owner.offer_handover(await owner.add_member(), item_id, includes_group=True)

    assert (await member.get_family())["handovers"] == []


async def test_offer_stays_ended_when_a_private_item_is_shared_again(owner, member, item_id):
    ids = await owner.offer_handover(member, item_id)
    await owner.update_item(item_id, visibility="private")
    change_id = (await owner.get_item(item_id))["visibilityChangeId"]
    assert await owner.push_changes(build_share(item_id, owner.group_id, change_id)) == ["applied"]

    response = await member.post("/family/handovers/accept", ids=ids)

    assert read_error(response) == (404, "handover_not_found")


async def test_removed_member_cannot_accept(owner, member, item_id):
    ids = await owner.offer_handover(member, item_id, includes_group=True)
    await owner.delete(f"/family/members/{member.id}")

    response = await member.post("/family/handovers/accept", ids=ids)

    assert read_error(response) == (404, "handover_not_found")


async def test_declined_offer_disappears_for_the_sender(owner, member, item_id):
    await member.post("/family/handovers/cancel", ids=await owner.offer_handover(member, item_id))

    assert (await owner.get_family())["handovers"] == []
