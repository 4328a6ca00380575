from tests.support.api import PASSWORD, generate_email, read_error, read_json

NEW_PASSWORD = "a brand new password"


async def request_reset(anonymous_client, email):
    return read_json(await anonymous_client.post("/auth/password-reset", email=email))[
        "challengeId"
    ]


async def confirm_reset(anonymous_client, challenge_id, code):
    return await anonymous_client.post(
        "/auth/password-reset/confirm",
        challengeId=challenge_id,
        code=code,
        newPassword=NEW_PASSWORD,
    )


async def change_password(user, current_password=PASSWORD):
    return await user.post(
        "/users/me/password", currentPassword=current_password, newPassword=NEW_PASSWORD
    )


async def test_reset_replaces_the_password(api, verified_user):
    await api.reset_password(verified_user.email, NEW_PASSWORD)

    assert (await api.try_sign_in(verified_user.email, PASSWORD)).status_code == 403
    assert (await api.try_sign_in(verified_user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_leaves_only_the_new_session(api, verified_user):
    phone = await api.reset_password(verified_user.email, NEW_PASSWORD)

    assert read_error(await verified_user.get("/users/me")) == (401, "session_revoked")
    assert (await phone.get("/users/me")).status_code == 200


async def test_reset_answers_alike_for_known_and_unknown_addresses(
    anonymous_client, user, age_challenge
):
    async def list_answers(email):
        challenge_id = await request_reset(anonymous_client, email)
        responses = [
            await confirm_reset(anonymous_client, challenge_id, "000000") for _ in range(5)
        ]
        responses.append(await anonymous_client.post("/auth/2fa/resend", challengeId=challenge_id))
        age_challenge(challenge_id, 60)
        responses.append(await anonymous_client.post("/auth/2fa/resend", challengeId=challenge_id))
        return [(response.status_code, response.json().get("code")) for response in responses]

    assert await list_answers(generate_email()) == await list_answers(user.email)


async def test_change_refuses_a_wrong_current_password(user):
    assert read_error(await change_password(user, "wrong password")) == (403, "wrong_password")


async def test_change_replaces_the_password(api, user):
    await change_password(user)

    assert (await api.sign_in(user.email, NEW_PASSWORD)).id == user.id


async def test_change_can_be_repeated_after_a_lost_response(user):
    await change_password(user)

    assert (await change_password(user)).status_code == 204


async def test_change_ends_only_the_other_sessions(api, user):
    other_phone = await api.sign_in(user.email)

    await change_password(user)

    assert read_error(await other_phone.get("/users/me")) == (401, "session_revoked")
    assert (await user.get("/users/me")).status_code == 200


async def test_change_is_confirmed_by_mail(user, mailbox):
    await change_password(user)

    message = await mailbox.wait_for_message(user.email)

    assert message["Subject"] == "Your Foredue password was changed"
