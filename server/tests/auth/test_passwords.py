import pytest

from tests.support.api import PASSWORD, Client, generate_email, read_error, read_json

NEW_PASSWORD = "a brand new password"


async def request_reset(guest, email):
    return read_json(await guest.post("/auth/password-reset", email=email))["challengeId"]


async def confirm_reset(guest, challenge_id, code):
    return await guest.post(
        "/auth/password-reset/confirm",
        challengeId=challenge_id,
        code=code,
        newPassword=NEW_PASSWORD,
    )


@pytest.fixture
def reset_password(api, guest, mailbox):
    async def reset(email):
        challenge_id = await request_reset(guest, email)
        response = await confirm_reset(guest, challenge_id, await mailbox.take_code(email))
        return Client(api, read_json(response))

    return reset


async def change_password(user, current_password=PASSWORD):
    return await user.post(
        "/users/me/password", currentPassword=current_password, newPassword=NEW_PASSWORD
    )


async def test_reset_replaces_the_password(api, user, reset_password):
    await reset_password(user.email)

    assert (await api.try_sign_in(user.email, PASSWORD)).status_code == 403
    assert (await api.try_sign_in(user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_leaves_only_the_new_session(user, reset_password):
    phone = await reset_password(user.email)

    assert read_error(await user.get("/users/me")) == (401, "session_revoked")
    assert (await phone.get("/users/me")).status_code == 200


async def test_reset_lifts_the_sign_in_lockout(api, user, reset_password):
    for _ in range(10):
        await api.try_sign_in(user.email, "wrong password")

    await reset_password(user.email)

    assert (await api.try_sign_in(user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_answers_alike_for_known_and_unknown_addresses(guest, user, age_challenge):
    async def list_answers(email):
        challenge_id = await request_reset(guest, email)
        responses = [await confirm_reset(guest, challenge_id, "000000") for _ in range(5)]
        responses.append(await guest.post("/auth/2fa/resend", challengeId=challenge_id))
        age_challenge(challenge_id, 60)
        responses.append(await guest.post("/auth/2fa/resend", challengeId=challenge_id))
        return [(response.status_code, response.json().get("code")) for response in responses]

    assert await list_answers(generate_email()) == await list_answers(user.email)


async def test_change_refuses_a_wrong_current_password(user):
    assert read_error(await change_password(user, "wrong password")) == (403, "wrong_password")


async def test_change_replaces_the_password(api, user):
    await change_password(user)

    assert (await api.sign_in(user.email, NEW_PASSWORD)).id == user.id


async def test_change_ends_only_the_other_sessions(api, user):
    other_phone = await api.sign_in(user.email)

    await change_password(user)

    assert read_error(await other_phone.get("/users/me")) == (401, "session_revoked")
    assert (await user.get("/users/me")).status_code == 200


async def test_change_is_confirmed_by_mail(user, mailbox):
    await change_password(user)

    message = await mailbox.wait_for_message(user.email)

    assert message["Subject"] == "Your Foredue password was changed"
