import pytest

from foredue.account import router
from tests.support.api import read_error, read_json
from tests.support.changes import build_creation

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_reports_ok(anonymous_client):
    assert read_json(await anonymous_client.get("/health")) == {"status": "ok"}


async def test_unknown_path_has_a_code(anonymous_client):
    assert read_error(await anonymous_client.get("/missing")) == (404, "not_found")


async def test_wrong_method_has_a_code(anonymous_client):
    assert read_error(await anonymous_client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b"[" * 60_000,
        b'{"email": "a@example.com", "password": "\\ud800"}',
        b'{"email": NaN}',
    ],
    ids=["empty", "truncated", "array", "not UTF-8", "deep", "surrogate", "NaN"],
)
async def test_malformed_json_has_a_code(anonymous_client, content):
    response = await anonymous_client.request(
        "POST", "/auth/sign-in", content=content, headers=JSON_HEADERS
    )

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_request")


async def test_oversized_body_has_a_code(anonymous_client):
    response = await anonymous_client.post("/auth/sign-in", email="x" * 1024 * 1024)

    assert read_error(response) == (413, "request_too_large")


async def test_oversized_body_without_a_length_has_a_code(anonymous_client):
    async def generate_chunks():
        for _ in range(17):
            yield b" " * 64 * 1024

    response = await anonymous_client.request(
        "POST", "/auth/sign-in", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert read_error(response) == (413, "request_too_large")


async def test_allowed_origin_can_read_the_date_and_count_headers(anonymous_client):
    response = await anonymous_client.get(
        "/health", headers={"Origin": "https://preview.example.com"}
    )

    assert response.headers["Access-Control-Allow-Origin"] == "https://preview.example.com"
    assert response.headers["Access-Control-Expose-Headers"] == "Date, Retry-After, X-Total-Count"


async def test_other_origins_are_not_allowed(anonymous_client):
    response = await anonymous_client.get(
        "/health", headers={"Origin": "https://other.example.com"}
    )

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_api_responses_are_not_cached(user):
    assert (await user.get("/sync/pull")).headers["Cache-Control"] == "no-store"


async def test_unexpected_error_has_a_code(user, monkeypatch):
    monkeypatch.setattr(router, "get_user", None)

    response = await user.get("/users/me", headers={"Connection": "close"})

    assert read_error(response) == (500, "internal_error")


async def test_database_error_logs_no_row_content(user, run_sql, caplog):
    run_sql("ALTER TABLE item ADD CONSTRAINT test_failure CHECK (content->>'name' <> 'Top secret')")
    try:
        response = await user.post("/sync/push", changes=[build_creation(name="Top secret")])
    finally:
        run_sql("ALTER TABLE item DROP CONSTRAINT test_failure")

    assert read_error(response) == (500, "internal_error")
    assert "CheckViolation" in caplog.text
    assert "Top secret" not in caplog.text
