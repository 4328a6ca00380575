import pytest

from foredue.api import create_api
from foredue.api_version import API_VERSION_HEADER, MAJOR_VERSION, MINOR_VERSION
from tests.support.api import read_error
from tests.support.changes import build_creation


async def test_version_of_the_openapi_document_is_served(user):
    headers = {API_VERSION_HEADER: create_api().openapi()["info"]["version"]}

    assert (await user.get("/sync/pull", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    ("version", "side"),
    [
        ("1.9", "app"),
        ("latest", "app"),
        (f"{MAJOR_VERSION}.{MINOR_VERSION + 1}", "server"),
        (f"{MAJOR_VERSION + 1}.0", "server"),
    ],
)
async def test_other_version_names_the_outdated_side(user, version, side):
    response = await user.get("/sync/pull", headers={API_VERSION_HEADER: version})

    assert read_error(response) == (426, "update_required")
    assert response.json()["outdatedSide"] == side


async def test_push_without_the_header_stores_nothing(api, user):
    response = await api.http.post(
        f"{api.url}/sync/push",
        headers={"Authorization": f"Bearer {user.token}"},
        json={"changes": [build_creation()]},
    )

    assert read_error(response) == (426, "update_required")
    assert await user.list_item_ids() == []


async def test_outdated_app_learns_that_its_session_was_revoked(user):
    await user.post("/auth/sign-out")

    response = await user.get("/sync/pull", headers={API_VERSION_HEADER: "1.0"})

    assert read_error(response) == (401, "session_revoked")
