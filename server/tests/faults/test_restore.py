"""Follows the restore procedure in docs/developer/deployment.md, then does what the phones do."""

import asyncio
from dataclasses import dataclass

import pytest

from foredue.cli import main
from tests.support.api import Client, read_error
from tests.support.changes import NEW_ITEM_FIELDS
from tests.support.cluster import run_postgres_program


@dataclass
class Household:
    owner: Client
    member: Client
    later_phone: Client
    later_user: Client
    cursor: str
    withdrawn_item_id: str
    later_item_id: str


@pytest.fixture(scope="module")
async def restored(server, api, database_url, tmp_path_factory):
    owner = await api.sign_up()
    member = await owner.add_member()
    withdrawn_item_id = await owner.create_family_item()
    backup_path = tmp_path_factory.mktemp("backup") / "foredue.dump"
    run_postgres_program("pg_dump", "--format=custom", "--file", backup_path, database_url)

    await owner.update_item(withdrawn_item_id, visibility="private")
    household = Household(
        owner=owner,
        member=member,
        later_phone=await api.sign_in(owner.email),
        later_user=await api.sign_up(),
        later_item_id=await owner.create_item(),
        cursor=await owner.get_cursor(),
        withdrawn_item_id=withdrawn_item_id,
    )

    server.kill()
    options = ["--clean", "--if-exists", "--single-transaction", "--dbname", database_url]
    run_postgres_program("pg_restore", *options, backup_path)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", database_url)
        await asyncio.to_thread(main, ["migrate"])
        await asyncio.to_thread(main, ["rotate-epoch"])
    await server.start()
    return household


async def test_old_cursor_is_refused(restored):
    response = await restored.owner.get("/sync/pull", params={"since": restored.cursor})

    assert read_error(response) == (409, "cursor_epoch_mismatch")


async def test_phone_can_send_its_newer_item_again(restored):
    assert await restored.owner.get_item(restored.later_item_id) is None

    await restored.owner.update_item(restored.later_item_id, **NEW_ITEM_FIELDS)

    assert await restored.owner.get_item(restored.later_item_id) is not None


async def test_phone_can_make_its_item_private_again(restored):
    await restored.owner.update_item(restored.withdrawn_item_id, visibility="private")

    assert (await restored.member.pull_changes())["removedIds"] == [restored.withdrawn_item_id]


async def test_session_newer_than_the_backup_is_not_told_to_erase_its_data(restored):
    assert read_error(await restored.later_phone.get("/sync/pull")) == (401, "session_expired")


async def test_account_newer_than_the_backup_is_not_told_to_erase_its_data(restored):
    assert read_error(await restored.later_user.get("/sync/pull")) == (401, "session_expired")
