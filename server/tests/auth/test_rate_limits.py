import asyncio
from collections import Counter

import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import PASSWORD, generate_email, read_error


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


def guess_passwords(api, email, guess_count):
    return count_statuses(api.try_sign_in(email, "wrong password") for _ in range(guess_count))


async def test_password_guesses_from_many_clients_stop_at_ten(api, user):
    assert await guess_passwords(api, user.email, 13) == {403: 10, 429: 3}


async def test_unknown_address_has_the_same_limit(api):
    assert await guess_passwords(api, generate_email(), 13) == {403: 10, 429: 3}


async def test_refusal_says_when_to_retry(api, user):
    await guess_passwords(api, user.email, 10)

    response = await api.try_sign_in(user.email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_limit_lifts_when_its_window_ends(api, user, run_sql):
    await guess_passwords(api, user.email, 10)
    run_sql("UPDATE rate_limit_window SET expires_at = now()")

    assert (await api.try_sign_in(user.email)).status_code == 200


async def test_right_password_clears_earlier_failures(api, user):
    await guess_passwords(api, user.email, 9)
    await api.sign_in(user.email)

    assert await guess_passwords(api, user.email, 2) == {403: 2}


async def test_signed_in_password_guesses_are_limited(user):
    requests = (user.post("/users/me/deletion-request", password="wrong") for _ in range(11))

    assert await count_statuses(requests) == {403: 10, 429: 1}


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [
        ("/auth/sign-up", {200: 10, 429: 1}),
        ("/auth/sign-in", {403: 60, 429: 1}),
        ("/auth/password-reset", {200: 20, 429: 1}),
    ],
)
async def test_requests_from_one_client_are_limited(guest, path, expected_statuses):
    requests = (
        guest.post(path, email=generate_email(), password=PASSWORD, displayName="Alex")
        for _ in range(sum(expected_statuses.values()))
    )

    assert await count_statuses(requests) == expected_statuses


async def test_reset_codes_for_one_address_are_limited(api, user):
    requests = (
        api.create_guest().post("/auth/password-reset", email=user.email) for _ in range(11)
    )

    assert await count_statuses(requests) == {200: 10, 429: 1}


async def test_invites_stop_at_twenty_a_day(owner):
    for _ in range(20):
        await owner.delete(f"/family/invites/{await owner.create_invite(generate_email())}")

    response = await owner.post("/family/invites", email=generate_email())

    assert read_error(response) == (429, "rate_limited")


async def test_job_deletes_ended_windows(user, run_sql, run_job):
    run_sql("UPDATE rate_limit_window SET expires_at = now()")

    await run_job(delete_expired_records)

    assert run_sql("SELECT key FROM rate_limit_window") == []
