import asyncio
import re
from collections import Counter

import pytest

from foredue.jobs.scheduler import delete_expired_records
from tests.support.api import PASSWORD, Client, read_error, read_json
from tests.support.databases import dump_tables


class SignInChallenge:
    def __init__(self, anonymous_client, challenge_id, code):
        self.anonymous_client = anonymous_client
        self.id = challenge_id
        self.code = code
        self.wrong_code = f"{(int(code) + 1) % 10**6:06d}"

    async def verify_code(self, code):
        return await self.anonymous_client.post("/auth/2fa/verify", challengeId=self.id, code=code)

    async def exhaust_attempts(self):
        return [read_error(await self.verify_code(self.wrong_code)) for _ in range(5)]

    async def resend_code(self):
        return await self.anonymous_client.post("/auth/2fa/resend", challengeId=self.id)


@pytest.fixture
async def challenge(api, anonymous_client, user, mailbox):
    await user.confirm_code("/users/me/two-factor")
    body = read_json(await api.try_sign_in(user.email, deviceName="Pixel 9"))
    assert "token" not in body
    return SignInChallenge(
        anonymous_client, body["challengeId"], await mailbox.take_code(user.email)
    )


async def test_turning_on_needs_the_code(user):
    await user.post("/users/me/two-factor")

    assert read_json(await user.get("/users/me"))["twoFactorEnabled"] is False


async def test_turning_on_also_verifies_the_address(user):
    profile = await user.confirm_code("/users/me/two-factor")

    assert (profile["twoFactorEnabled"], profile["emailVerified"]) == (True, True)


async def test_right_code_opens_a_session_for_the_device(api, challenge):
    phone = Client(api, read_json(await challenge.verify_code(challenge.code)))

    assert read_json(await phone.get("/users/me/sessions"))[0]["deviceName"] == "Pixel 9"


async def test_code_works_once(challenge):
    await challenge.verify_code(challenge.code)

    assert read_error(await challenge.verify_code(challenge.code)) == (410, "challenge_not_found")


async def test_fifth_wrong_code_answers_410(challenge):
    assert await challenge.exhaust_attempts() == [
        *[(400, "wrong_code")] * 4,
        (410, "code_attempts_exceeded"),
    ]


async def test_right_code_fails_after_five_wrong_ones(challenge):
    await challenge.exhaust_attempts()

    response = await challenge.verify_code(challenge.code)

    assert read_error(response) == (410, "code_attempts_exceeded")


async def test_parallel_guesses_cannot_exceed_five(challenge, run_sql):
    responses = await asyncio.gather(
        *(challenge.verify_code(challenge.wrong_code) for _ in range(20))
    )

    assert Counter(response.status_code for response in responses) == {400: 4, 410: 16}
    assert run_sql("SELECT attempts FROM challenge WHERE id = %s", [challenge.id]) == [(5,)]


async def test_code_expires_after_ten_minutes(challenge, age_challenge):
    age_challenge(challenge.id, 601)

    assert read_error(await challenge.verify_code(challenge.code)) == (410, "code_expired")


async def test_resend_is_refused_within_60_seconds(challenge):
    response = await challenge.resend_code()

    assert read_error(response) == (429, "resend_too_soon")
    assert 0 < int(response.headers["Retry-After"]) <= 60


async def test_resend_revives_a_dead_challenge(challenge, age_challenge, mailbox, user):
    await challenge.exhaust_attempts()
    age_challenge(challenge.id, 60)

    await challenge.resend_code()

    assert (await challenge.verify_code(await mailbox.take_code(user.email))).status_code == 200


async def test_resend_invalidates_the_previous_code(challenge, age_challenge):
    age_challenge(challenge.id, 60)
    await challenge.resend_code()

    assert read_error(await challenge.verify_code(challenge.code)) == (400, "wrong_code")


async def test_resending_stops_at_ten_codes_an_hour(challenge, age_challenge):
    statuses = []
    for _ in range(10):
        age_challenge(challenge.id, 60)
        statuses.append((await challenge.resend_code()).status_code)

    assert statuses == [200] * 9 + [429]


async def test_challenge_is_valid_only_for_its_purpose(anonymous_client, user):
    challenge = read_json(await user.post("/users/me/email-verification"))
    code = user.sign_up_code

    response = await anonymous_client.post("/auth/2fa/verify", **challenge, code=code)

    assert read_error(response) == (410, "challenge_not_found")


async def test_challenge_is_valid_only_for_its_user(owner, user):
    challenge = read_json(await user.post("/users/me/email-verification"))
    code = user.sign_up_code

    response = await owner.post("/users/me/email-verification/confirm", **challenge, code=code)

    assert read_error(response) == (410, "challenge_not_found")


async def test_no_table_holds_the_code(challenge, database_url):
    assert not re.search(rf"(?<![\w.]){challenge.code}\b", dump_tables(database_url))


async def test_password_change_ends_a_pending_sign_in(challenge, user):
    await user.post("/users/me/password", currentPassword=PASSWORD, newPassword="a new password")

    assert read_error(await challenge.verify_code(challenge.code)) == (410, "challenge_not_found")


async def test_job_deletes_an_old_challenge(challenge, age_challenge, run_job):
    age_challenge(challenge.id, 3601)

    await run_job(delete_expired_records)

    assert read_error(await challenge.resend_code()) == (410, "challenge_not_found")


async def test_turning_off_refuses_a_wrong_password(challenge, user):
    response = await user.post("/users/me/two-factor/disable", password="wrong password")

    assert read_error(response) == (403, "wrong_password")


async def test_sign_in_needs_no_code_after_turning_off(api, challenge, user):
    await user.post("/users/me/two-factor/disable", password=PASSWORD)

    assert "token" in read_json(await api.try_sign_in(user.email))
