import json
import sys
from pathlib import Path

from alembic import command

from foredue.migrations.runner import build_alembic_config, migrate_database
from tests.support.api import PASSWORD
from tests.support.databases import create_empty_database, run_sql
from tests.support.ports import find_free_port
from tests.support.server_process import build_environment, run_server_process

# A dump of a household at schema revision 0001, and the items that its owner pulled then.
SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def test_migrations_produce_the_schema_of_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_database_of_the_first_release_opens_at_the_current_version(tmp_path):
    with create_empty_database() as database_url:
        run_sql(database_url, (SAMPLE_DIRECTORY / "database_0001.sql").read_text())
        migrate_database(database_url)
        environment = build_environment(database_url, tmp_path / "files", find_free_port())

        async with run_server_process(environment, tmp_path / "server.log") as server:
            owner = await server.api.sign_in("olga@example.com", PASSWORD)
            items = (await owner.pull_changes())["items"]

    assert items == json.loads((SAMPLE_DIRECTORY / "items_0001.json").read_text())
