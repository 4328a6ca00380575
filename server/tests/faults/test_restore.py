"""Follows the restore procedure in docs/developer/deployment.md, then does what the phones do."""

import asyncio
from dataclasses import dataclass

import pytest

from foredue.cli import main
from tests.support.api import PASSWORD, Client, read_error, read_json
from tests.support.changes import NEW_ITEM_FIELDS
from tests.support.cluster import run_postgres_program
from tests.support.databases import run_sql
from tests.support.feeds import create_feed


@dataclass
class Scenario:
    """Each name says what happened after the backup, unless it ends in `before_backup`."""

    owner: Client
    removed_member: Client
    rescued_user: Client
    created_user: Client
    revoked_before_backup: Client
    cursor: str
    feed_path: str
    unshared_item_id: str
    rescued_item_id: str
    created_item_id: str
    reset_confirmation: dict[str, str]


@pytest.fixture(scope="module")
async def scenario(server, api, database_url, tmp_path_factory):
    owner = await api.sign_up_verified()
    removed_member = await owner.add_member()
    unshared_item_id = await owner.create_family_item()
    rescued_item_id = await owner.create_item(deleted=True)
    rescued_user = await api.sign_up_verified()
    await rescued_user.post("/users/me/deletion-request", password=PASSWORD)
    revoked_phone = await api.sign_in(owner.email)
    await revoked_phone.post("/auth/sign-out")
    challenge = read_json(await owner.post("/auth/password-reset", email=owner.email))
    reset_confirmation = {**challenge, "code": await api.mailbox.take_code(owner.email)}
    feed_path = await create_feed(owner)
    backup_path = tmp_path_factory.mktemp("backup") / "foredue.dump"
    run_postgres_program("pg_dump", "--format=custom", "--file", backup_path, database_url)

    await owner.delete(f"/family/members/{removed_member.id}")
    await owner.update_item(unshared_item_id, visibility="private")
    scenario = Scenario(
        owner=owner,
        removed_member=removed_member,
        rescued_user=await api.sign_in(rescued_user.email),
        created_user=await api.sign_up(),
        revoked_before_backup=revoked_phone,
        created_item_id=await owner.create_item(),
        feed_path=feed_path,
        cursor=await owner.get_cursor(),
        unshared_item_id=unshared_item_id,
        rescued_item_id=rescued_item_id,
        reset_confirmation=reset_confirmation,
    )

    server.kill()
    options = ["--clean", "--if-exists", "--single-transaction", "--dbname", database_url]
    run_postgres_program("pg_restore", *options, backup_path)
    # The deletion periods of the backup have run out by the time of the restore.
    run_sql(database_url, "UPDATE item SET deleted_at = deleted_at - interval '40 days'")
    run_sql(
        database_url,
        "UPDATE app_user SET deletion_requested_at = deletion_requested_at - interval '40 days'",
    )
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", database_url)
        await asyncio.to_thread(main, ["migrate"])
        await asyncio.to_thread(main, ["rotate-epoch"])
    await server.start()
    return scenario


@pytest.mark.parametrize("name", ["owner", "rescued_user", "created_user"])
async def test_session_ends_without_erasing_its_phone(scenario, name):
    assert read_error(await getattr(scenario, name).get("/users/me")) == (401, "server_restored")


async def test_session_revoked_before_the_backup_still_erases_its_phone(scenario):
    response = await scenario.revoked_before_backup.get("/users/me")

    assert read_error(response) == (401, "session_revoked")


async def test_password_of_the_backup_does_not_sign_in(api, scenario):
    response = await api.try_sign_in(scenario.rescued_user.email)

    assert read_error(response) == (403, "password_reset_required")


async def test_code_of_the_backup_does_not_work(anonymous_client, scenario):
    body = {**scenario.reset_confirmation, "newPassword": PASSWORD}

    response = await anonymous_client.post("/auth/password-reset/confirm", **body)

    assert read_error(response) == (410, "challenge_not_found")


async def test_user_is_told_to_reset_the_password(scenario, mailbox):
    message = await mailbox.wait_for_message(scenario.owner.email, "sign in again")

    assert "restored from a backup" in message.get_content()


async def test_removed_member_reads_nothing(api, scenario):
    phone = await api.reset_password(scenario.removed_member.email)

    assert (await phone.get_family())["group"] is None
    assert await phone.list_item_ids() == []


async def test_deletion_periods_start_again(scenario, run_sql):
    is_recent = "> now() - interval '1 hour'"
    item_query = f"SELECT deleted_at {is_recent} FROM item WHERE id = %s"
    user_query = f"SELECT deletion_requested_at {is_recent} FROM app_user WHERE id = %s"

    assert run_sql(item_query, [scenario.rescued_item_id]) == [(True,)]
    assert run_sql(user_query, [scenario.rescued_user.id]) == [(True,)]


async def test_old_cursor_is_refused(api, scenario):
    phone = await api.reset_password(scenario.owner.email)

    response = await phone.get("/sync/pull", params={"since": scenario.cursor})

    assert read_error(response) == (409, "cursor_epoch_mismatch")


async def test_shared_item_returns_to_its_owner_as_private(api, scenario):
    phone = await api.reset_password(scenario.owner.email)

    assert (await phone.get_item(scenario.unshared_item_id))["visibility"] == "private"


async def test_phone_can_send_its_newer_item_again(api, scenario):
    phone = await api.reset_password(scenario.owner.email)

    assert await phone.update_item(scenario.created_item_id, **NEW_ITEM_FIELDS) == "applied"


async def test_feed_address_of_the_backup_is_dead(scenario, anonymous_client):
    assert read_error(await anonymous_client.get(scenario.feed_path)) == (404, "not_found")
