import pytest

from tests.access.scenario import create_scenario


@pytest.fixture
async def scenario(api, owner):
    return await create_scenario(api, owner)


@pytest.fixture(scope="module")
async def shared_scenario(api):
    """For tests that change no role and assert only on items of their own."""
    return await create_scenario(api, await api.sign_up())
