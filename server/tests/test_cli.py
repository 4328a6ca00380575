from pathlib import Path

import pytest

from foredue.cli import main
from tests.support.databases import create_empty_database, run_sql
from tests.support.ports import find_free_port
from tests.support.server_process import build_environment


@pytest.fixture
def valid_environment(monkeypatch, tmp_path):
    unreachable_url = f"postgresql://127.0.0.1:{find_free_port()}/foredue"
    for name, value in build_environment(unreachable_url, tmp_path, smtp_port=25).items():
        monkeypatch.setenv(name, value)


def test_committed_openapi_document_is_current(capsys):
    main(["openapi"])

    assert capsys.readouterr().out == (Path(__file__).parents[1] / "openapi.json").read_text()


@pytest.mark.parametrize("secret", ["", "changeme", "a" * 64])
def test_server_refuses_to_start_without_a_real_secret(valid_environment, monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match=r"^Invalid configuration\. JWT_SECRET: "):
        main(["serve"])


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/foredue"),
        ("SMTP_FROM", "Foredue"),
        ("PUBLIC_URL", "api.example.com"),
    ],
)
def test_invalid_setting_is_named(valid_environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: "):
        main(["serve"])


def test_unreachable_database_is_reported(valid_environment):
    with pytest.raises(SystemExit, match=r"^Cannot use the database at DATABASE_URL: "):
        main(["migrate"])


def test_migrate_can_run_twice(monkeypatch):
    with create_empty_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        main(["migrate"])
        main(["migrate"])

        assert run_sql(database_url, "SELECT count(*) FROM sync_epoch") == [(1,)]
