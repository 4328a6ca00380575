import pytest

from foredue.api import create_api
from tests.access import test_accounts, test_items  # noqa: F401  They register their operations.
from tests.access.scenario import COVERED_OPERATION_IDS
from tests.support.api import read_error
from tests.support.changes import generate_id
from tests.support.events import wait_for_close

SESSION_ERRORS = {"revoked_session": "session_revoked", "no_token": "invalid_token"}
OPERATIONS = [
    (method.upper(), path, "security" in operation)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
]
PROTECTED_ROUTES = [(method, path) for method, path, is_protected in OPERATIONS if is_protected]


@pytest.fixture
def scenario(shared_scenario):
    return shared_scenario


def test_only_these_routes_need_no_session():
    assert {path for _, path, is_protected in OPERATIONS if not is_protected} == {
        "/auth/sign-up",
        "/auth/sign-in",
        "/auth/2fa/verify",
        "/auth/2fa/resend",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/health",
    }


def test_matrix_covers_every_route_that_needs_a_session():
    paths = create_api().openapi()["paths"]

    operation_ids = {
        paths[path][method.lower()]["operationId"] for method, path in PROTECTED_ROUTES
    }

    assert operation_ids == COVERED_OPERATION_IDS


@pytest.mark.parametrize("role", SESSION_ERRORS)
async def test_every_other_route_refuses_an_unusable_session(scenario, role):
    ids = dict.fromkeys(["key", "itemId", "sessionId", "inviteId", "userId"], generate_id())

    errors = {
        (method, path): read_error(await scenario.clients[role].request(method, path.format(**ids)))
        for method, path in PROTECTED_ROUTES
    }

    assert errors == dict.fromkeys(PROTECTED_ROUTES, (401, SESSION_ERRORS[role]))


@pytest.mark.parametrize("role", SESSION_ERRORS)
async def test_websocket_refuses_an_unusable_session(scenario, role):
    async with scenario.clients[role].connect_events() as websocket:
        assert await wait_for_close(websocket) == (4401, SESSION_ERRORS[role])
