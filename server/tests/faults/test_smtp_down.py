from tests.support.api import generate_email, read_error
from tests.support.waiting import wait_until


async def test_invite_is_sent_once_when_smtp_returns(owner, mailbox, run_sql):
    email = generate_email()
    with mailbox.pause():
        await owner.create_invite(email)
        await wait_until(lambda: run_sql("SELECT id FROM queued_mail WHERE attempts > 0"))

    await wait_until(lambda: not run_sql("SELECT id FROM queued_mail"))

    assert len(mailbox.list_messages(email)) == 1


async def test_sign_in_under_2fa_reports_the_outage(api, user, mailbox):
    await user.confirm_code("/users/me/two-factor")

    with mailbox.pause():
        assert read_error(await api.try_sign_in(user.email)) == (503, "mail_unavailable")


async def test_codes_that_were_not_sent_do_not_use_up_the_limit(user, mailbox):
    with mailbox.pause():
        for _ in range(10):
            await user.post("/users/me/two-factor")

    assert (await user.confirm_code("/users/me/two-factor"))["twoFactorEnabled"] is True


async def test_password_reset_does_not_reveal_an_account_by_failing(
    anonymous_client, user, mailbox
):
    with mailbox.pause():
        assert (
            await anonymous_client.post("/auth/password-reset", email=user.email)
        ).status_code == 200
