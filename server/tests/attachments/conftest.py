import pytest


@pytest.fixture
async def item_id(user):
    return await user.create_item()


@pytest.fixture
def list_files(settings):
    return lambda owner: list((settings.attachment_directory / owner.id).rglob("*.pdf"))
