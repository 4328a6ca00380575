from foredue.attachments import service, storage
from tests.support.api import PDF, read_error


async def test_upload_puts_the_item_in_the_members_next_pull(owner, member):
    item_id = await owner.create_family_item()
    cursor = await member.get_cursor()

    await owner.create_attachment(item_id)

    assert await member.list_item_ids(cursor) == [item_id]


async def test_key_answers_404_once_the_item_is_private(owner, member):
    item_id = await owner.create_family_item()
    key = await member.create_attachment(item_id)

    await owner.update_item(item_id, visibility="private")

    assert read_error(await member.get(f"/attachments/{key}")) == (404, "attachment_not_found")


async def test_restored_item_still_has_its_file(user, item_id):
    key = await user.create_attachment(item_id)
    await user.update_item(item_id, deleted=True)

    await user.update_item(item_id, deleted=False)

    assert (await user.get(f"/attachments/{key}")).content == PDF


async def test_download_is_not_cached(user, item_id):
    response = await user.get(f"/attachments/{await user.create_attachment(item_id)}")

    assert response.headers["Cache-Control"] == "no-store"


async def test_missing_file_answers_404(user, item_id, list_files):
    key = await user.create_attachment(item_id)
    list_files(user)[0].unlink()

    assert read_error(await user.get(f"/attachments/{key}")) == (404, "attachment_not_found")


async def test_download_that_races_a_deletion_is_complete(user, item_id, monkeypatch):
    key = await user.create_attachment(item_id)
    open_file = storage.open_file

    async def open_then_delete(path):
        file = await open_file(path)
        assert (await user.delete(f"/attachments/{key}")).status_code == 204
        return file

    monkeypatch.setattr(storage, "open_file", open_then_delete)

    assert (await user.get(f"/attachments/{key}")).content == PDF


async def test_new_name_is_in_the_next_pull(user, item_id):
    key = await user.create_attachment(item_id)
    cursor = await user.get_cursor()

    await user.patch(f"/attachments/{key}", name="Policy")

    (item,) = (await user.pull_changes(cursor))["items"]
    assert item["attachments"][0]["name"] == "Policy"


async def test_deletion_is_in_the_next_pull(user, item_id):
    key = await user.create_attachment(item_id)
    cursor = await user.get_cursor()

    await user.delete(f"/attachments/{key}")

    assert [item["attachments"] for item in (await user.pull_changes(cursor))["items"]] == [[]]


async def test_deletion_removes_the_file(user, item_id, list_files):
    await user.delete(f"/attachments/{await user.create_attachment(item_id)}")

    assert list_files(user) == []


async def test_repeated_upload_does_not_bring_back_a_deleted_attachment(user, item_id):
    key = await user.create_attachment(item_id)
    await user.delete(f"/attachments/{key}")

    assert read_error(await user.upload_file(item_id, key=key)) == (410, "attachment_deleted")


async def test_item_keeps_only_its_latest_deleted_keys(user, item_id, run_sql, monkeypatch):
    monkeypatch.setattr(service, "MAX_DELETED_KEYS_PER_ITEM", 2)
    keys = [await user.create_attachment(item_id) for _ in range(3)]

    for key in keys:
        await user.delete(f"/attachments/{key}")

    rows = run_sql("SELECT key::text FROM deleted_attachment WHERE item_id = %s", [item_id])
    assert {key for (key,) in rows} == set(keys[1:])
