import pytest

from tests.support.changes import build_creation
from tests.support.uploads import build_pdf

IDENTITY = {"Accept-Encoding": "identity"}


@pytest.mark.parametrize("item_count", [1, 50], ids=["on the event loop", "in a thread"])
async def test_compressed_body_equals_the_plain_one(user, item_count):
    await user.push_changes(*(build_creation(notes="ř" * 2000) for _ in range(item_count)))

    response = await user.get("/sync/pull")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.content == (await user.get("/sync/pull", headers=IDENTITY)).content


async def test_client_without_gzip_gets_a_plain_body(user):
    await user.create_item(notes="x" * 2000)

    assert "Content-Encoding" not in (await user.get("/sync/pull", headers=IDENTITY)).headers


async def test_short_body_is_not_compressed(user):
    assert "Content-Encoding" not in (await user.get("/sync/pull")).headers


async def test_pdf_is_not_compressed(user):
    key = await user.create_attachment(await user.create_item(), content=build_pdf(10_000))

    assert "Content-Encoding" not in (await user.get(f"/attachments/{key}")).headers
