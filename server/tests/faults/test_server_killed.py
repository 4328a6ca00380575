import httpx
import pytest

from tests.support.changes import build_change, build_creation, generate_id
from tests.support.locks import hold_lock
from tests.support.uploads import build_pdf, list_partial_files, start_upload
from tests.support.waiting import wait_until

# A push or an upload has made all its other writes when it waits for this lock.
LOCK_REVISIONS = "LOCK TABLE item_revision IN SHARE MODE"


async def kill_before_commit(server, database_url, request):
    async with hold_lock(database_url, LOCK_REVISIONS) as lock:
        task = await lock.start_blocked(request)
        server.kill()
    with pytest.raises(httpx.TransportError):
        await task
    await server.start()


async def test_push_is_neither_lost_nor_doubled(server, user, database_url):
    acknowledged_id = await user.create_item()
    changes = [build_change(acknowledged_id, amountMinor=1200), build_creation()]

    await kill_before_commit(server, database_url, user.push_changes(*changes))

    assert [item["amountMinor"] for item in (await user.pull_changes())["items"]] == [1000]
    assert await user.push_changes(*changes) == ["applied", "applied"]
    assert len(await user.list_item_ids()) == 2
    assert (await user.get_item(acknowledged_id))["amountMinor"] == 1200


async def test_upload_cut_off_in_its_body_is_repeated_whole(server, user, attachment_directory):
    item_id, key, content = await user.create_item(), generate_id(), build_pdf(400_000)
    async with start_upload(user, item_id, key, len(content)) as upload:
        await upload.send_bytes(content[:200_000])
        await wait_until(lambda: list_partial_files(attachment_directory))
        server.kill()
    await server.start()

    assert (await user.get(f"/attachments/{key}")).status_code == 404
    await user.create_attachment(item_id, key=key, content=content)
    assert (await user.get(f"/attachments/{key}")).content == content


async def test_upload_cut_off_before_its_commit_leaves_one_file(
    server, user, database_url, attachment_directory
):
    item_id, key = await user.create_item(), generate_id()

    await kill_before_commit(server, database_url, user.upload_file(item_id, key=key))
    await user.create_attachment(item_id, key=key)

    assert [entry["key"] for entry in (await user.get_item(item_id))["attachments"]] == [key]
    assert len(list((attachment_directory / user.id).rglob("*.pdf"))) == 1
