import asyncio
import os

import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import PDF, read_error, read_json
from tests.support.changes import generate_id
from tests.support.uploads import (
    MULTIPART_HEADERS,
    PART_END,
    PART_START,
    build_pdf,
    list_partial_files,
    start_upload,
)
from tests.support.waiting import wait_until

MAX_FILE_BYTES = 20 * 1024 * 1024


async def put_body(user, item_id, content, headers=MULTIPART_HEADERS):
    path = f"/attachments/{generate_id()}?itemId={item_id}"
    return await user.request("PUT", path, content=content, headers=headers)


async def test_uploaded_file_is_listed_on_its_item(user, item_id):
    response = await user.upload_file(item_id, name="Občanka 100% ../护照", page_count=25)

    attachment = read_json(response)
    assert (attachment["name"], attachment["pageCount"], attachment["sizeBytes"]) == (
        "Občanka 100% ../护照",
        25,
        len(PDF),
    )
    assert (await user.get_item(item_id))["attachments"] == [attachment]


async def test_file_of_20_mb_downloads_unchanged(user, item_id):
    content = PDF + os.urandom(MAX_FILE_BYTES - len(PDF))
    key = await user.create_attachment(item_id, content=content)

    response = await user.get(f"/attachments/{key}")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.content == content


async def test_page_count_may_be_unknown(user, item_id):
    assert read_json(await user.upload_file(item_id, page_count=None))["pageCount"] is None


async def test_other_form_parts_are_ignored(user, item_id):
    other_part = b'--edge\r\nContent-Disposition: form-data; name="note"\r\n\r\ntext\r\n'

    response = await put_body(user, item_id, other_part + PART_START + PDF + PART_END)

    assert read_json(response)["sizeBytes"] == len(PDF)


async def test_repeated_upload_changes_nothing(user, item_id):
    first = read_json(await user.upload_file(item_id, name="First"))

    second = read_json(await user.upload_file(item_id, key=first["key"], name="Second"))

    assert second == first


async def test_parallel_uploads_of_one_key_leave_one_whole_file(user, item_id, list_files):
    key, content = generate_id(), build_pdf(500_000)

    keys = await asyncio.gather(
        *(user.create_attachment(item_id, key=key, content=content) for _ in range(4))
    )

    assert keys == [key] * 4
    assert [file.read_bytes() for file in list_files(user)] == [content]


async def test_interrupted_upload_leaves_nothing(user, item_id, settings, list_files):
    async with start_upload(user, item_id, generate_id(), 100_000) as upload:
        await upload.send_bytes(build_pdf(50_000))
        await wait_until(lambda: list_partial_files(settings.attachment_directory))

    await wait_until(lambda: not list_partial_files(settings.attachment_directory))
    assert list_files(user) == []
    assert (await user.get_item(item_id))["attachments"] == []


async def test_upload_repairs_a_missing_file(user, item_id, list_files):
    key = await user.create_attachment(item_id)
    list_files(user)[0].unlink()

    await user.upload_file(item_id, key=key)

    assert (await user.get(f"/attachments/{key}")).content == PDF


async def test_unauthorized_upload_is_refused_before_its_body(owner, item_id):
    async with start_upload(owner, item_id, generate_id(), 100_000) as upload:
        assert await upload.read_error() == (404, "item_not_found")


async def test_oversized_upload_is_refused_before_its_body(user, item_id):
    async with start_upload(user, item_id, generate_id(), 2 * MAX_FILE_BYTES) as upload:
        assert await upload.read_error() == (413, "attachment_too_large")


async def test_access_lost_during_an_upload_refuses_it(owner, member, settings, list_files):
    item_id = await owner.create_family_item()
    async with start_upload(member, item_id, generate_id(), len(PDF)) as upload:
        await wait_until(lambda: list_partial_files(settings.attachment_directory))
        await owner.update_item(item_id, visibility="private")

        await upload.send_bytes(PDF + PART_END)

        assert await upload.read_error() == (404, "item_not_found")
    assert list_files(owner) == []


async def test_file_one_byte_over_the_limit_is_refused(user, item_id, list_files):
    response = await user.upload_file(item_id, content=build_pdf(MAX_FILE_BYTES + 1))

    assert read_error(response) == (413, "attachment_too_large")
    assert list_files(user) == []


@pytest.mark.parametrize("content", [b"", b"<html>"])
async def test_file_that_is_not_a_pdf_is_refused(user, item_id, content):
    response = await user.upload_file(item_id, content=content)

    assert read_error(response) == (415, "attachment_not_pdf")


@pytest.mark.parametrize(
    "content", [b"", b"garbage", PART_START + PDF], ids=["empty", "garbage", "truncated"]
)
async def test_malformed_multipart_body_is_refused(user, item_id, content):
    assert read_error(await put_body(user, item_id, content)) == (422, "invalid_request")


async def test_body_that_is_not_multipart_is_refused(user, item_id):
    headers = MULTIPART_HEADERS | {"Content-Type": "application/pdf"}

    assert read_error(await put_body(user, item_id, PDF, headers)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "options", [{"page_count": 26}, {"name": ""}, {"name": "ž" * 81}, {"name": "a\0b"}]
)
async def test_invalid_metadata_is_refused(user, item_id, options):
    assert read_error(await user.upload_file(item_id, **options)) == (422, "invalid_request")


async def test_name_limit_counts_decoded_characters(user, item_id):
    assert read_json(await user.upload_file(item_id, name="护" * 80))["name"] == "护" * 80


@pytest.mark.parametrize("key", ["..%2F..%2Fescape", "%2E%2E", "..%5Cescape", "uploads"])
async def test_key_that_is_not_a_uuid_stores_nothing(user, item_id, settings, key):
    files_before = set(settings.attachment_directory.parent.rglob("*"))

    response = await user.upload_file(item_id, key=key)

    assert response.status_code in (404, 422)
    assert set(settings.attachment_directory.parent.rglob("*")) == files_before


async def test_key_of_another_item_cannot_be_overwritten(owner, user, item_id):
    key = await user.create_attachment(item_id)

    response = await owner.upload_file(await owner.create_item(), key=key, content=build_pdf(99))

    assert read_error(response) == (409, "attachment_key_in_use")
    assert (await user.get(f"/attachments/{key}")).content == PDF


async def test_parallel_uploads_stop_at_20_per_item(user, item_id):
    responses = await asyncio.gather(*(user.upload_file(item_id) for _ in range(22)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "attachment_limit_reached")] * 2


async def test_upload_past_the_owners_quota_is_refused(owner, member, settings, monkeypatch):
    monkeypatch.setattr(settings, "attachment_quota_bytes", 2 * len(PDF) - 1)
    await owner.create_attachment(await owner.create_item())

    response = await member.upload_file(await owner.create_family_item())

    assert read_error(response) == (409, "storage_quota_exceeded")


async def test_job_deletes_only_abandoned_partial_files(settings, run_job):
    abandoned, recent = (settings.attachment_directory / "uploads" / name for name in "ab")
    abandoned.touch()
    os.utime(abandoned, (0, 0))
    recent.touch()

    await run_job(delete_expired_records)

    assert list_partial_files(settings.attachment_directory) == [recent]
    recent.unlink()
