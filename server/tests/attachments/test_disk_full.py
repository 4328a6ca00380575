"""A file size limit makes the kernel refuse a write partway, as a full disk does."""

import resource
from contextlib import contextmanager

from tests.support.api import read_error
from tests.support.changes import generate_id
from tests.support.uploads import build_pdf, list_partial_files

CONTENT = build_pdf(2_000_000)


@contextmanager
def limit_file_size():
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (len(CONTENT) // 2, original_limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, original_limits)


async def test_upload_is_refused_and_leaves_nothing(user, item_id, settings, list_files):
    with limit_file_size():
        response = await user.upload_file(item_id, content=CONTENT)

    assert read_error(response) == (507, "storage_unavailable")
    assert (await user.get_item(item_id))["attachments"] == []
    assert list_partial_files(settings.attachment_directory) + list_files(user) == []


async def test_upload_succeeds_once_there_is_space(user, item_id):
    key = generate_id()
    with limit_file_size():
        await user.upload_file(item_id, key=key, content=CONTENT)

    await user.create_attachment(item_id, key=key, content=CONTENT)

    assert (await user.get(f"/attachments/{key}")).content == CONTENT
