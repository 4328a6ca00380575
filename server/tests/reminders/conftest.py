"""The job serves every user in its database, so these tests share a server of their own."""

from datetime import UTC, datetime
from uuid import UUID

import pytest

from foredue.config import Settings
from foredue.database import create_job_engine, create_session_factory, execute_sql
from foredue.reminders.job import queue_reminder_mail
from tests.support.databases import create_migrated_database, disable_synchronous_commit, run_sql
from tests.support.mailbox import Mailbox
from tests.support.server_process import build_environment, run_server_process

COPY_QUEUED_MAIL = """
    CREATE TABLE mail_copy (LIKE queued_mail);
    CREATE FUNCTION copy_mail() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN INSERT INTO mail_copy SELECT NEW.*; RETURN NEW; END';
    CREATE TRIGGER copy_mail AFTER INSERT ON queued_mail
        FOR EACH ROW WHEN (NEW.unsubscribe_url IS NOT NULL) EXECUTE FUNCTION copy_mail();
"""


@pytest.fixture(scope="package")
def database_url():
    with create_migrated_database() as url:
        disable_synchronous_commit(url)
        yield url


@pytest.fixture(scope="package")
def mailbox():
    with Mailbox().run() as mailbox:
        yield mailbox


@pytest.fixture(scope="package")
async def server(database_url, mailbox, tmp_path_factory):
    directory = tmp_path_factory.mktemp("reminders")
    environment = build_environment(database_url, directory / "files", mailbox.port)
    async with run_server_process(environment, directory / "server.log", mailbox) as server:
        yield server


@pytest.fixture(scope="package")
def api(server):
    return server.api


@pytest.fixture(scope="package")
def settings(server):
    return Settings(**{name.lower(): value for name, value in server.environment.items()})


@pytest.fixture(scope="package")
async def session_factory(settings):
    engine = create_job_engine(settings)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture(scope="package")
def take_queued_mail(session_factory, database_url):
    """Return a function that lists a user's reminder mail since its last call.

    A trigger copies each mail, because the server deletes it from the queue once it is sent.
    """
    run_sql(database_url, COPY_QUEUED_MAIL)

    async def take(client):
        statement = "DELETE FROM mail_copy WHERE actor_id = :user_id RETURNING subject, body"
        async with session_factory.begin() as db:
            return (await execute_sql(db, statement, user_id=UUID(client.id))).all()

    return take


@pytest.fixture
def run_mail_job(session_factory, settings, take_queued_mail):
    """Return a function that runs the job at a UTC time, and returns the user's mail or None."""

    async def run(client, time):
        async with session_factory() as db:
            await queue_reminder_mail(
                db, settings, datetime.fromisoformat(time).replace(tzinfo=UTC)
            )
        (mail,) = await take_queued_mail(client) or [None]
        return mail

    return run


@pytest.fixture
async def user(api):
    return await api.sign_up_verified()
