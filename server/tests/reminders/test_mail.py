"""The dates lie in 2099, so that the server's own job, at the real time, mails none of them."""

from datetime import UTC, datetime

import pytest

from foredue.database import execute_sql
from foredue.item_events.texts import load_catalogue
from foredue.reminders import selection
from foredue.reminders.job import withdraw_undeliverable_mail
from foredue.schemas import Language
from tests.support.changes import generate_id
from tests.support.item_events import build_event, create_item_with_events, report_device

# A Tuesday, at the default notify hour.
REMINDER_TIME = "2099-03-10T09:00"
NEXT_DAY_TIME = "2099-03-11T09:00"
MONDAY_TIME = "2099-03-16T09:00"
RENT = build_event("2099-03-17", 7, amount={"value": "950.00", "currency": "EUR"})


@pytest.fixture
def set_last_use(run_sql):
    statement = "UPDATE user_session SET last_used_at = %s WHERE user_id = %s"
    return lambda client, time: run_sql(statement, [f"{time}Z", client.id])


async def test_mail_names_the_item_its_date_and_amount(user, run_mail_job):
    await create_item_with_events(user, RENT, name="Rent")

    mail = await run_mail_job(user, REMINDER_TIME)

    assert "March 17, 2099 \N{EN DASH} Rent: due, €950.00\n" in mail.body


async def test_mail_is_in_the_users_language(user, run_mail_job):
    await user.patch("/users/me", locale="de")
    await create_item_with_events(user, RENT, name="Miete")

    mail = await run_mail_job(user, REMINDER_TIME)

    assert "17. März 2099 \N{EN DASH} Miete: fällig, 950,00\N{NO-BREAK SPACE}€" in mail.body


@pytest.mark.parametrize("language", Language)
def test_catalogue_has_every_text_with_its_placeholders(language):
    def list_placeholders(catalogue):
        return {
            (section, key): {part.partition("}")[0] for part in text.split("{")[1:]}
            for section, texts in catalogue.items()
            for key, text in texts.items()
        }

    expected = list_placeholders(load_catalogue(Language.EN))
    assert list_placeholders(load_catalogue(language)) == expected


async def test_mail_holds_no_document_number_or_notes(user, run_mail_job):
    secrets = {"documentNumber": "SECRET1", "contractNumber": "SECRET2", "notes": "SECRET3"}
    await create_item_with_events(user, RENT, name="Passport", holderName="Anna", **secrets)

    mail = await run_mail_job(user, REMINDER_TIME)

    assert "Passport (Anna)" in mail.body
    assert "SECRET" not in mail.body


async def test_name_cannot_add_a_line(user, run_mail_job):
    await create_item_with_events(user, RENT, name="Rent\r\n\r\n{date}")

    assert "Rent {date}: due" in (await run_mail_job(user, REMINDER_TIME)).body


async def test_mail_lists_at_most_50_reminders(user, run_mail_job):
    events = [build_event(f"2099-0{4 + day // 28}-{1 + day % 28:02}", 90) for day in range(53)]
    await create_item_with_events(user, *events)

    assert "More in the app: 3\n" in (await run_mail_job(user, REMINDER_TIME)).body


async def test_reminders_past_the_daily_limit_follow_the_next_day(user, run_mail_job, monkeypatch):
    monkeypatch.setattr(selection, "MAX_ENTRY_COUNT", 1)
    await create_item_with_events(user, build_event("2099-04-01", 30), RENT)

    assert "March 17" in (await run_mail_job(user, REMINDER_TIME)).body
    assert "April 1" in (await run_mail_job(user, NEXT_DAY_TIME)).body


async def test_server_mails_a_due_reminder_by_itself(server, user, mailbox, run_sql):
    await user.patch("/users/me", notifyHour=0)
    await create_item_with_events(user, build_event(datetime.now(UTC).date(), 0), name="Today")
    server.kill()
    # The job may have run for this user before the item existed.
    run_sql("DELETE FROM reminder_run WHERE user_id = %s", [user.id])

    await server.start()

    message = await mailbox.wait_for_message(user.email, "needs your attention")
    assert "Today: due" in message.get_content()


async def test_mail_waits_for_the_hour_in_the_users_zone(user, run_mail_job):
    await report_device(user, time_zone="Asia/Kolkata")
    await create_item_with_events(user, RENT)

    assert await run_mail_job(user, "2099-03-10T03:29") is None
    assert await run_mail_job(user, "2099-03-10T03:30") is not None


async def test_unknown_zone_keeps_the_previous_one(user, run_mail_job):
    await report_device(user, time_zone="Asia/Kolkata")
    await create_item_with_events(user, RENT)

    assert (await report_device(user, time_zone="../Mars/Olympus")).status_code == 204
    assert await run_mail_job(user, "2099-03-10T03:30") is not None


async def test_second_mail_waits_for_the_next_day(user, run_mail_job):
    await create_item_with_events(user, RENT, name="Rent")
    await run_mail_job(user, REMINDER_TIME)
    await create_item_with_events(user, RENT, name="Added later")

    assert await run_mail_job(user, "2099-03-10T23:00") is None
    mail = await run_mail_job(user, NEXT_DAY_TIME)
    assert ("Added later" in mail.body, "Rent" in mail.body) == (True, False)


@pytest.mark.parametrize(
    ("event_type", "is_mailed"),
    [("charge", True), ("expiry", True), ("deadline", False), ("trialEnd", False)],
)
async def test_past_event_is_mailed_only_if_it_is_still_open(
    user, run_mail_job, event_type, is_mailed
):
    await create_item_with_events(user, build_event("2099-03-09", 7, event_type=event_type))

    assert (await run_mail_job(user, REMINDER_TIME) is not None) == is_mailed


async def test_event_published_twice_does_not_fail_the_job(user, run_mail_job):
    await create_item_with_events(user, RENT, RENT)

    assert await run_mail_job(user, REMINDER_TIME) is not None


async def test_unverified_address_gets_no_mail(api, run_mail_job):
    user = await api.sign_up()
    await create_item_with_events(user, RENT)

    assert await run_mail_job(user, REMINDER_TIME) is None


@pytest.mark.parametrize(
    ("mode", "is_allowed", "last_use", "is_mailed"),
    [
        ("fallback", True, "2099-02-24T10:00", False),
        ("fallback", True, "2099-02-24T09:00", True),
        ("fallback", False, "2099-03-10T08:00", True),
        ("always", True, "2099-03-10T08:00", True),
        ("never", False, "2099-01-01T08:00", False),
    ],
)
async def test_preference_and_phone_decide_whether_mail_is_sent(
    user, run_mail_job, set_last_use, mode, is_allowed, last_use, is_mailed
):
    await user.patch("/users/me", emailReminders=mode)
    await report_device(user, notifications_allowed=is_allowed)
    await create_item_with_events(user, RENT)
    set_last_use(user, last_use)

    assert (await run_mail_job(user, REMINDER_TIME) is not None) == is_mailed


async def test_signed_out_phone_does_not_hold_the_fallback_back(user, run_mail_job, set_last_use):
    await report_device(user)
    await create_item_with_events(user, RENT)
    await user.post("/auth/sign-out")
    set_last_use(user, "2099-03-10T08:00")

    assert await run_mail_job(user, REMINDER_TIME) is not None


async def test_muted_item_is_not_mailed(user, run_mail_job):
    await user.patch("/users/me", mutedItemIds=[await create_item_with_events(user, RENT)])

    assert await run_mail_job(user, REMINDER_TIME) is None


class TestResponsiblePerson:
    async def test_gets_the_mail(self, owner, member, run_mail_job):
        await create_item_with_events(owner, RENT, responsibleUserId=member.id)

        assert await run_mail_job(member, REMINDER_TIME) is not None

    async def test_other_member_gets_none(self, owner, member, run_mail_job):
        await create_item_with_events(owner, RENT, responsibleUserId=owner.id)

        assert await run_mail_job(member, REMINDER_TIME) is None

    async def test_other_member_can_opt_in(self, owner, member, run_mail_job):
        item_id = await create_item_with_events(owner, RENT, responsibleUserId=owner.id)
        await member.patch("/users/me", followedItemIds=[item_id])

        assert await run_mail_job(member, REMINDER_TIME) is not None

    async def test_counts_as_nobody_without_access(self, owner, member, run_mail_job):
        await create_item_with_events(owner, RENT, responsibleUserId=generate_id())

        assert await run_mail_job(member, REMINDER_TIME) is not None


class TestWeeklySummary:
    @pytest.fixture(autouse=True)
    async def enable_summary(self, user):
        await user.patch("/users/me", weeklySummary=True)
        events = [build_event(day, isAutomatic=True) for day in ("2099-03-22", "2099-03-23")]
        await create_item_with_events(user, *events, name="Films")

    async def test_lists_seven_days_on_monday(self, user, run_mail_job):
        mail = await run_mail_job(user, MONDAY_TIME)

        assert "March 22, 2099 \N{EN DASH} Films: automatic payment\n\n" in mail.body

    async def test_is_not_sent_on_other_days(self, user, run_mail_job):
        assert await run_mail_job(user, "2099-03-17T09:00") is None

    async def test_shares_the_days_one_mail_with_reminders(self, user, run_mail_job):
        await create_item_with_events(user, build_event("2099-04-15", 30), name="Rent")

        mail = await run_mail_job(user, MONDAY_TIME)

        assert ("Rent" in mail.body, "Films" in mail.body) == (True, True)


async def test_undeliverable_mail_is_selected_again_by_the_current_access(
    owner, member, run_mail_job, mailbox, session_factory
):
    await create_item_with_events(owner, RENT, name="Still shared")
    item_id = await create_item_with_events(owner, RENT, name="Made private")
    with mailbox.pause():
        await run_mail_job(member, REMINDER_TIME)
        await owner.update_item(item_id, visibility="private")
        async with session_factory.begin() as db:
            # In one transaction, so that the server's next attempt cannot change the time back.
            await execute_sql(db, "UPDATE queued_mail SET next_attempt_at = now() + '1 hour'")
            await withdraw_undeliverable_mail(db)

    mail = await run_mail_job(member, NEXT_DAY_TIME)

    assert ("Still shared" in mail.body, "Made private" in mail.body) == (True, False)
