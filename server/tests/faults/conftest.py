"""These tests run the real `foredue serve` process, each module on a database of its own."""

import pytest

from tests.support.databases import create_migrated_database
from tests.support.mailbox import Mailbox
from tests.support.server_process import build_environment, run_server_process


@pytest.fixture(scope="module")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="module")
def mailbox():
    with Mailbox().run() as mailbox:
        yield mailbox


@pytest.fixture(scope="module")
def attachment_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("files")


@pytest.fixture(scope="module")
async def server(database_url, mailbox, attachment_directory, tmp_path_factory):
    environment = build_environment(database_url, attachment_directory, mailbox.port)
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    async with run_server_process(environment, log_path, mailbox) as server:
        yield server


@pytest.fixture(scope="module")
def api(server):
    return server.api
