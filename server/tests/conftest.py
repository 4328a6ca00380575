"""Most tests share one server, on one migrated database, and create users of their own."""

import asyncio
from datetime import timedelta
from functools import partial

import pytest
import uvicorn
import uvloop

from foredue.auth.passwords import password_context
from foredue.config import Settings
from foredue.jobs.scheduler import INTERVAL_BY_JOB
from foredue.mail.queue import send_queued_mail
from foredue.main import create_app
from tests.support import databases
from tests.support.api import Api
from tests.support.mailbox import Mailbox
from tests.support.ports import find_free_port
from tests.support.server_process import build_environment, create_http_client
from tests.support.waiting import wait_until


def pytest_collection_modifyitems(items):
    items.sort(key=lambda item: item.get_closest_marker("slow") is None)


def pytest_asyncio_loop_factories():
    return {"uvloop": uvloop.new_event_loop}


@pytest.fixture(scope="session")
def database_url():
    with databases.create_migrated_database() as url:
        databases.disable_synchronous_commit(url)
        yield url


@pytest.fixture
def run_sql(database_url):
    return partial(databases.run_sql, database_url)


@pytest.fixture(scope="session")
def mailbox():
    with Mailbox().run() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(database_url, mailbox, tmp_path_factory):
    environment = build_environment(database_url, tmp_path_factory.mktemp("files"), mailbox.port)
    values = {name.lower(): value for name, value in environment.items()}
    return Settings(**values, cors_origins="https://preview.example.com")


@pytest.fixture(scope="session")
def app(settings):
    # The suite signs up about a thousand users, so it uses the cheapest Argon2 parameters.
    password_context.update(argon2__memory_cost=8, argon2__rounds=1)
    # Many tests wait for a queued mail.
    INTERVAL_BY_JOB[send_queued_mail] = timedelta(seconds=0.3)
    return create_app(settings)


@pytest.fixture(scope="session")
async def api(app, mailbox):
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None, timeout_keep_alive=600))
    serving = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    async with create_http_client() as http:
        yield Api(f"http://127.0.0.1:{port}", http, mailbox)
    server.should_exit = True
    await serving


@pytest.fixture
def run_job(api, app, settings):
    async def run(job):
        async with app.state.session_factory() as db:
            await job(db, settings)

    return run


@pytest.fixture
def anonymous_client(api):
    return api.create_anonymous_client()


@pytest.fixture
async def user(api):
    return await api.sign_up()


@pytest.fixture
async def verified_user(api):
    return await api.sign_up_verified()


@pytest.fixture
async def owner(api):
    return await api.sign_up(displayName="Olga")


@pytest.fixture
async def member(api, owner):
    return await owner.add_member(await api.sign_up_verified(displayName="Milan"))
