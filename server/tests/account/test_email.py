"""Verifying and changing an address, and the owner of a mailbox who claims an unverified one."""

import pytest

from foredue.jobs.scheduler import delete_expired_records, remove_due_data
from tests.support.api import PASSWORD, generate_email, read_error, read_json
from tests.support.waiting import wait_until


async def request_change(user, email, password=PASSWORD):
    return await user.post("/users/me/email-change", email=email, password=password)


@pytest.fixture
def change_email(mailbox):
    async def change(user, email):
        challenge = read_json(await request_change(user, email))
        code = await mailbox.take_code(email)
        return read_json(await user.post("/users/me/email-change/confirm", **challenge, code=code))

    return change


async def test_code_from_the_sign_up_survives_reopening_the_code_sheet(user, mailbox):
    for _ in range(15):
        challenge = read_json(await user.post("/users/me/email-verification"))

    response = await user.post(
        "/users/me/email-verification/confirm", **challenge, code=user.sign_up_code
    )

    assert read_json(response)["emailVerified"] is True
    assert mailbox.list_messages(user.email) == []


async def test_sign_up_succeeds_without_smtp_and_a_code_follows(
    anonymous_client, api, mailbox, run_sql
):
    email = generate_email()
    with mailbox.pause():
        await anonymous_client.post(
            "/auth/sign-up", email=email, password=PASSWORD, displayName="A"
        )
        is_expired = (
            "SELECT 1 FROM challenge WHERE email = %s AND sent_at < now() - interval '9 min'"
        )
        await wait_until(lambda: run_sql(is_expired, [email]))

    profile = await (await api.sign_in(email)).confirm_code("/users/me/email-verification")

    assert profile["emailVerified"] is True


async def test_change_needs_the_password(user):
    response = await request_change(user, generate_email(), "wrong password")

    assert read_error(response) == (403, "wrong_password")


async def test_address_stays_until_the_code_is_entered(user):
    await request_change(user, generate_email())

    assert read_json(await user.get("/users/me"))["email"] == user.email


async def test_only_the_new_address_signs_in(api, user, change_email):
    email = generate_email()

    await change_email(user, email)

    assert (await api.sign_in(email)).id == user.id
    assert read_error(await api.try_sign_in(user.email)) == (403, "invalid_credentials")


async def test_previous_verified_address_is_told(verified_user, change_email, mailbox):
    await change_email(verified_user, generate_email())

    message = await mailbox.wait_for_message(verified_user.email)

    assert message["Subject"] == "Your Foredue e-mail address was changed"


async def test_reset_code_in_the_previous_mailbox_stops_working(
    anonymous_client, user, change_email, mailbox
):
    challenge = read_json(await anonymous_client.post("/auth/password-reset", email=user.email))
    body = {**challenge, "code": await mailbox.take_code(user.email), "newPassword": "x" * 10}

    await change_email(user, generate_email())

    response = await anonymous_client.post("/auth/password-reset/confirm", **body)
    assert read_error(response) == (410, "challenge_not_found")


async def test_verified_address_of_another_account_is_taken(user, verified_user):
    assert read_error(await request_change(user, verified_user.email)) == (409, "email_taken")


async def test_unverified_address_of_another_account_can_be_claimed(owner, user, change_email):
    await change_email(owner, user.email)

    assert read_json(await user.get("/users/me"))["email"] is None


async def test_member_with_a_new_address_cannot_be_invited_again(owner, member, change_email):
    email = (await change_email(member, generate_email()))["email"]

    assert read_error(await owner.post("/family/invites", email=email)) == (409, "already_member")


class TestResetOfAnUnverifiedAddress:
    async def test_mailbox_owner_sees_nothing_of_the_account(self, api, owner, member):
        key = await owner.create_attachment(await owner.create_family_item())

        claimant = await api.reset_password(owner.email)

        assert await claimant.list_item_ids() == []
        assert (await claimant.get(f"/attachments/{key}")).status_code == 404
        assert (await claimant.get_family())["group"] is None
        assert "Olga" not in (await claimant.get("/users/me")).text

    async def test_mail_announces_the_empty_account(self, anonymous_client, user, mailbox):
        await anonymous_client.post("/auth/password-reset", email=user.email)

        assert "new, empty account" in (await mailbox.wait_for_message(user.email)).get_content()

    async def test_signed_in_phone_keeps_its_items_without_an_address(self, api, user):
        item_id = await user.create_item()

        await api.reset_password(user.email)

        assert await user.list_item_ids() == [item_id]
        assert read_json(await user.get("/users/me"))["email"] is None

    async def test_signed_in_phone_can_set_the_correct_address(self, api, user, change_email):
        await api.reset_password(user.email)
        email = generate_email()

        await change_email(user, email)

        assert (await api.sign_in(email)).id == user.id

    async def test_account_without_an_address_cannot_invite(self, api, user):
        await api.reset_password(user.email)

        response = await user.post("/family/invites", email=generate_email())

        assert read_error(response) == (409, "email_missing")

    async def test_account_with_a_session_is_not_deleted(self, api, user, run_job):
        await api.reset_password(user.email)

        await run_job(delete_expired_records)

        assert read_json(await user.get("/users/me"))["deletionRequestedAt"] is None

    async def test_account_without_a_session_is_erased_and_its_phone_is_not(
        self, api, user, run_sql, run_job
    ):
        await api.reset_password(user.email)
        run_sql("UPDATE user_session SET last_used_at = '2000-01-01' WHERE user_id = %s", [user.id])
        await run_job(delete_expired_records)
        age_request = "deletion_requested_at = deletion_requested_at - interval '14 days'"
        run_sql(f"UPDATE app_user SET {age_request} WHERE id = %s", [user.id])

        await run_job(remove_due_data)

        assert run_sql("SELECT id FROM app_user WHERE id = %s", [user.id]) == []
        assert read_error(await user.get("/users/me")) == (401, "session_expired")
