import jwt
import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import read_error, read_json


@pytest.fixture
def age_sessions(run_sql):
    statement = """
        UPDATE user_session SET last_used_at = last_used_at - make_interval(days => %s)
        WHERE user_id = %s
    """
    return lambda user, days: run_sql(statement, [days, user.id])


async def get_session_id(client):
    sessions = read_json(await client.get("/users/me/sessions"))
    return next(session["id"] for session in sessions if session["isCurrent"])


async def test_sign_out_revokes_the_session(user):
    await user.post("/auth/sign-out")

    assert read_error(await user.get("/users/me")) == (401, "session_revoked")


async def test_sign_out_keeps_the_other_sessions(api, user):
    await (await api.sign_in(user.email)).post("/auth/sign-out")

    assert len(read_json(await user.get("/users/me/sessions"))) == 1


async def test_session_list_names_each_device(api, user):
    await api.sign_in(user.email, deviceName="Pixel 9", platform="android")

    sessions = read_json(await user.get("/users/me/sessions"))

    assert [(s["deviceName"], s["platform"], s["isCurrent"]) for s in sessions] == [
        ("Pixel 9", "android", False),
        (None, None, True),
    ]


async def test_lost_phone_learns_of_its_revocation_a_year_later(api, user, age_sessions, run_job):
    lost_phone = await api.sign_in(user.email)
    await user.delete(f"/users/me/sessions/{await get_session_id(lost_phone)}")
    age_sessions(user, 365)
    await run_job(delete_expired_records)

    assert read_error(await lost_phone.get("/sync/pull")) == (401, "session_revoked")


async def test_session_expires_after_90_unused_days(user, age_sessions):
    age_sessions(user, 91)

    assert read_error(await user.get("/users/me")) == (401, "session_expired")


async def test_use_extends_a_session(user, age_sessions):
    age_sessions(user, 89)
    await user.get("/users/me")
    age_sessions(user, 89)

    assert (await user.get("/users/me")).status_code == 200


async def test_job_deletes_an_expired_session(user, age_sessions, run_job, run_sql):
    age_sessions(user, 91)

    await run_job(delete_expired_records)

    assert run_sql("SELECT id FROM user_session WHERE user_id = %s", [user.id]) == []


async def test_deleted_expired_session_is_not_reported_as_revoked(user, age_sessions, run_job):
    age_sessions(user, 91)
    await run_job(delete_expired_records)

    assert read_error(await user.get("/users/me")) == (401, "session_expired")


async def test_only_the_newest_revoked_sessions_are_kept(api, user, run_sql, monkeypatch):
    monkeypatch.setattr("foredue.auth.sessions.MAX_SESSION_COUNT", 2)
    for _ in range(5):
        await (await api.sign_in(user.email)).post("/auth/sign-out")

    await api.sign_in(user.email)

    query = "SELECT count(*), count(revoked_at) FROM user_session WHERE user_id = %s"
    assert run_sql(query, [user.id]) == [(4, 2)]


async def test_session_that_an_unrotated_restore_lost_keeps_its_data(user, run_sql):
    run_sql("DELETE FROM app_user WHERE id = %s", [user.id])

    assert read_error(await user.get("/users/me")) == (401, "session_expired")


async def test_token_signed_with_another_secret_is_refused(user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(claims, jwt.Key.load("another secret " * 3, "HS256"), "HS256")

    assert read_error(await user.get("/users/me")) == (401, "invalid_token")


async def test_push_token_is_replaced_per_device(user, run_sql):
    for token in ("first", "second"):
        await user.request("PUT", "/users/me/push-token", json={"token": token, "platform": "ios"})

    assert run_sql("SELECT token FROM push_token WHERE user_id = %s", [user.id]) == [("second",)]


async def test_sign_out_deletes_the_push_token(user, run_sql):
    await user.request("PUT", "/users/me/push-token", json={"token": "abc", "platform": "ios"})

    await user.post("/auth/sign-out")

    assert run_sql("SELECT token FROM push_token WHERE user_id = %s", [user.id]) == []
