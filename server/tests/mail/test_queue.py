import asyncio
import threading
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from foredue.mail import queue, smtp
from tests.support.api import generate_email, read_error
from tests.support.ports import find_free_port
from tests.support.waiting import wait_until

INSERT_MAIL = """
    INSERT INTO queued_mail (id, actor_id, recipient, subject, body, attempts, next_attempt_at)
    SELECT gen_random_uuid(), %s, %s, 'Subject', 'Body', 0, now() - interval '1 hour'
"""


@pytest.fixture
def slow_address(mailbox):
    address = generate_email()
    mailbox.acknowledgement_events[address] = threading.Event()
    yield address
    mailbox.acknowledgement_events[address].set()


@pytest.fixture
def is_queued(run_sql):
    statement = "SELECT EXISTS (SELECT FROM queued_mail WHERE recipient = %s)"
    return lambda address: run_sql(statement, [address])[0][0]


async def test_address_with_an_encoded_word_cannot_be_invited(owner):
    response = await owner.post("/family/invites", email="=?utf-8?q?=0d=0a?=@example.com")

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("recipient", ["=?utf-8?q?=0d=0a?=@example.com", "a\r\nb@example.com", "ü"])
async def test_malformed_message_does_not_block_the_queue(owner, mailbox, run_sql, recipient):
    run_sql(INSERT_MAIL, [owner.id, recipient])
    email = generate_email()

    await owner.create_invite(email)

    assert (await mailbox.wait_for_message(email))["To"] == email
    # The server shares this event loop, and may hold the row's lock for a retry.
    await asyncio.to_thread(run_sql, "DELETE FROM queued_mail WHERE recipient = %s", [recipient])


async def test_holds_no_row_lock_when_it_starts_to_record_a_delivery(
    owner, run_sql, is_queued, monkeypatch
):
    transaction_states = []
    record_attempt = queue.record_attempt

    async def observe_and_record(db, queued, **options):
        transaction_states.append(db.in_transaction())
        await record_attempt(db, queued, **options)

    monkeypatch.setattr(queue, "record_attempt", observe_and_record)
    monkeypatch.setattr(queue, "try_send_mail", AsyncMock(return_value=True))
    email = generate_email()

    run_sql(f"{INSERT_MAIL} FROM generate_series(1, 2)", [owner.id, email])
    await wait_until(lambda: not is_queued(email))

    assert set(transaction_states) == {False}


async def test_unacknowledged_message_does_not_delay_later_ones(
    owner, mailbox, slow_address, is_queued
):
    await owner.create_invite(slow_address)
    await mailbox.wait_for_message(slow_address)
    email = generate_email()

    await owner.create_invite(email)

    await mailbox.wait_for_message(email)
    assert is_queued(slow_address)


async def test_message_acknowledged_after_the_command_timeout_is_sent_once(
    owner, mailbox, slow_address, is_queued, monkeypatch
):
    monkeypatch.setattr(smtp, "COMMAND_TIMEOUT_SECONDS", 1)
    await owner.create_invite(slow_address)
    await mailbox.wait_for_message(slow_address)

    await asyncio.sleep(1.5)
    mailbox.acknowledgement_events[slow_address].set()

    await wait_until(lambda: not is_queued(slow_address))
    assert len(mailbox.list_messages(slow_address)) == 1


async def test_four_senders_without_the_job_lock_send_each_mail_once(run_job, owner, mailbox):
    emails = [generate_email() for _ in range(5)]
    for email in emails:
        await owner.create_invite(email)

    await asyncio.gather(*(run_job(queue.send_queued_mail) for _ in range(4)))

    await wait_until(lambda: all(mailbox.list_messages(email) for email in emails))
    assert [len(mailbox.list_messages(email)) for email in emails] == [1] * 5


async def test_undeliverable_mail_is_dropped_after_its_last_attempt(
    owner, settings, is_queued, monkeypatch, caplog
):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    monkeypatch.setattr(queue, "MAX_ATTEMPTS", 1)
    email = generate_email()

    await owner.create_invite(email)

    await wait_until(lambda: not is_queued(email))
    assert "dropped after 1 attempts" in caplog.text


def test_retries_span_about_three_days():
    delays = [queue.get_retry_delay(attempts) for attempts in range(1, queue.MAX_ATTEMPTS)]

    assert sum(delays, timedelta()).days == 3
