import asyncio
from collections import Counter

import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import PASSWORD, generate_email, read_error, read_json


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", email=email, password=password)


def guess_passwords(client, email, guess_count):
    return count_statuses(sign_in(client, email, "wrong password") for _ in range(guess_count))


@pytest.fixture
async def attacked_user(api, user):
    """Ten clients have used up the account's 100 guesses."""
    for _ in range(10):
        assert await guess_passwords(api.create_anonymous_client(), user.email, 10) == {403: 10}
    return user


async def test_password_guesses_from_one_client_stop_at_ten(anonymous_client, user):
    assert await guess_passwords(anonymous_client, user.email, 13) == {403: 10, 429: 3}


async def test_unknown_address_has_the_same_limit(anonymous_client):
    assert await guess_passwords(anonymous_client, generate_email(), 13) == {403: 10, 429: 3}


async def test_addresses_of_one_ipv6_network_share_a_limit(anonymous_client, user):
    anonymous_client.address = "2001:db8::1"
    await guess_passwords(anonymous_client, user.email, 10)
    anonymous_client.address = "2001:db8::2"

    assert await guess_passwords(anonymous_client, user.email, 1) == {429: 1}


async def test_guesses_of_another_client_do_not_block_sign_in(api, anonymous_client, user):
    await guess_passwords(anonymous_client, user.email, 60)

    assert (await api.sign_in(user.email)).id == user.id


async def test_owner_of_an_attacked_account_signs_in_with_a_code(api, attacked_user, mailbox):
    challenge = read_json(await api.try_sign_in(attacked_user.email))
    code = await mailbox.take_code(attacked_user.email)

    response = await api.create_anonymous_client().post("/auth/2fa/verify", **challenge, code=code)

    assert read_json(response)["user"]["id"] == attacked_user.id


async def test_attacked_account_answers_right_and_wrong_passwords_alike(api, attacked_user):
    right_answer = read_json(await api.try_sign_in(attacked_user.email))
    wrong_answer = read_json(await api.try_sign_in(attacked_user.email, "wrong password"))

    assert wrong_answer | {"challengeId": right_answer["challengeId"]} == right_answer


async def test_reset_ends_the_codes_at_sign_in(api, attacked_user):
    await api.reset_password(attacked_user.email)

    assert "token" in read_json(await api.try_sign_in(attacked_user.email))


async def test_refusal_says_when_to_retry(anonymous_client, user):
    await guess_passwords(anonymous_client, user.email, 10)

    response = await sign_in(anonymous_client, user.email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_limit_lifts_when_its_window_ends(anonymous_client, user, run_sql):
    await guess_passwords(anonymous_client, user.email, 10)
    run_sql("UPDATE rate_limit_window SET expires_at = now()")

    assert (await sign_in(anonymous_client, user.email)).status_code == 200


async def test_right_password_clears_earlier_failures(anonymous_client, user):
    await guess_passwords(anonymous_client, user.email, 9)
    await sign_in(anonymous_client, user.email)

    assert await guess_passwords(anonymous_client, user.email, 2) == {403: 2}


async def test_signed_in_password_guesses_are_limited(user):
    requests = (user.post("/users/me/deletion-request", password="wrong") for _ in range(11))

    assert await count_statuses(requests) == {403: 10, 429: 1}


async def test_password_changes_stop_at_twenty_an_hour(user):
    body = {"currentPassword": PASSWORD, "newPassword": PASSWORD}

    responses = [await user.post("/users/me/password", **body) for _ in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [
        ("/auth/sign-up", {200: 10, 429: 1}),
        ("/auth/sign-in", {403: 60, 429: 1}),
        ("/auth/password-reset", {200: 20, 429: 1}),
    ],
)
async def test_requests_from_one_client_are_limited(anonymous_client, path, expected_statuses):
    requests = (
        anonymous_client.post(path, email=generate_email(), password=PASSWORD, displayName="Alex")
        for _ in range(sum(expected_statuses.values()))
    )

    assert await count_statuses(requests) == expected_statuses


@pytest.fixture
async def exhausted_email(api, verified_user, mailbox):
    """Ten clients have used up the address's short reset codes."""
    for _ in range(10):
        await api.create_anonymous_client().post("/auth/password-reset", email=verified_user.email)
        await mailbox.take_code(verified_user.email)
    return verified_user.email


async def test_eleventh_reset_code_of_a_day_has_12_digits(
    anonymous_client, exhausted_email, mailbox
):
    challenge = read_json(
        await anonymous_client.post("/auth/password-reset", email=exhausted_email)
    )

    assert (challenge["codeLength"], len(await mailbox.take_code(exhausted_email))) == (12, 12)


async def test_requests_of_other_clients_do_not_block_a_reset(api, exhausted_email):
    assert (await api.reset_password(exhausted_email)).email == exhausted_email


async def test_repeated_reset_request_returns_the_pending_challenge(anonymous_client, user):
    first = read_json(await anonymous_client.post("/auth/password-reset", email=user.email))
    second = read_json(await anonymous_client.post("/auth/password-reset", email=user.email))

    assert second["challengeId"] == first["challengeId"]


async def test_invites_stop_at_twenty_a_day(owner):
    for _ in range(20):
        await owner.delete(f"/family/invites/{await owner.create_invite(generate_email())}")

    response = await owner.post("/family/invites", email=generate_email())

    assert read_error(response) == (429, "rate_limited")


async def test_job_deletes_ended_windows(user, run_sql, run_job):
    run_sql("UPDATE rate_limit_window SET expires_at = now()")

    await run_job(delete_expired_records)

    assert run_sql("SELECT key FROM rate_limit_window") == []
