import pytest

from foredue.jobs.scheduler import remove_due_data
from tests.support.api import PASSWORD, generate_email, read_error, read_json
from tests.support.changes import generate_id
from tests.support.databases import dump_tables
from tests.support.locks import hold_lock


async def request_deletion(user):
    response = await user.post("/users/me/deletion-request", password=PASSWORD)
    assert response.status_code == 204


@pytest.fixture
def age_request(run_sql):
    statement = """
        UPDATE app_user
        SET deletion_requested_at = deletion_requested_at - make_interval(days => %s)
        WHERE id = %s
    """
    return lambda user, days: run_sql(statement, [days, user.id])


@pytest.fixture
def erase_user(age_request, run_job):
    async def erase(user):
        await request_deletion(user)
        age_request(user, 14)
        await run_job(remove_due_data)

    return erase


async def test_request_refuses_a_wrong_password(user):
    response = await user.post("/users/me/deletion-request", password="wrong password")

    assert read_error(response) == (403, "wrong_password")


async def test_request_revokes_every_session(api, user):
    other_phone = await api.sign_in(user.email)

    await request_deletion(user)

    assert read_error(await user.get("/users/me")) == (401, "deletion_requested")
    assert read_error(await other_phone.get("/users/me")) == (401, "deletion_requested")


async def test_request_takes_the_users_items_out_of_the_group(owner, member):
    item_id = await member.create_family_item()

    await request_deletion(member)

    assert (await owner.pull_changes())["removedIds"] == [item_id]


async def test_request_by_the_owner_deletes_the_group(owner, member):
    await request_deletion(owner)

    assert (await member.get_family())["group"] is None


async def test_sign_in_reports_a_pending_request(api, user):
    await request_deletion(user)

    assert read_json(await api.try_sign_in(user.email))["user"]["deletionRequestedAt"] is not None


async def test_withdrawn_request_erases_nothing(api, user, age_request, run_job):
    item_id = await user.create_item()
    await request_deletion(user)
    age_request(user, 14)
    phone = await api.sign_in(user.email)

    await phone.delete("/users/me/deletion-request")
    await run_job(remove_due_data)

    assert await phone.list_item_ids() == [item_id]


async def test_withdrawal_during_the_job_erases_nothing(
    api, user, age_request, run_job, database_url
):
    await request_deletion(user)
    age_request(user, 14)

    withdrawal = "UPDATE app_user SET deletion_requested_at = NULL WHERE id = %s"
    async with hold_lock(database_url, withdrawal, [user.id]) as lock:
        job = await lock.start_blocked(run_job(remove_due_data))
    await job

    assert (await api.sign_in(user.email)).id == user.id


async def test_repeated_request_starts_the_14_days_again(api, user, age_request, run_job):
    await request_deletion(user)
    age_request(user, 13)
    await request_deletion(await api.sign_in(user.email))
    age_request(user, 13)

    await run_job(remove_due_data)

    assert (await api.sign_in(user.email)).id == user.id


async def test_account_survives_13_days(api, user, age_request, run_job):
    await request_deletion(user)
    age_request(user, 13)

    await run_job(remove_due_data)

    assert (await api.sign_in(user.email)).id == user.id


async def test_no_table_holds_the_id_address_or_content_after_erasure(
    api, owner, anonymous_client, erase_user, database_url
):
    marker = f"marker-{generate_id()}"
    user = await owner.add_member(await api.sign_up_verified(displayName=marker))
    await api.sign_in(user.email, deviceName=marker)
    await user.create_attachment(await user.create_item(name=marker, notes=marker), name=marker)
    await user.update_item(await user.create_family_item(holderName=marker), amountMinor=1)
    await user.update_item(await owner.create_family_item(), amountMinor=2)
    await user.request("PUT", "/users/me/push-token", json={"token": marker, "platform": "ios"})
    await (await api.sign_up()).create_invite(user.email)
    await anonymous_client.post("/auth/password-reset", email=user.email)

    await erase_user(user)

    tables = dump_tables(database_url)
    assert owner.id in tables
    assert [text for text in (user.id, user.email, marker) if text in tables] == []


async def test_erasure_deletes_a_group_created_after_the_request(
    api, user, age_request, run_job, database_url
):
    await request_deletion(user)
    await (await api.sign_in(user.email)).create_invite(generate_email())
    age_request(user, 14)

    await run_job(remove_due_data)

    assert user.id not in dump_tables(database_url)


async def test_erasure_deletes_the_files(user, erase_user, settings):
    key = await user.create_attachment(await user.create_item())

    await erase_user(user)

    assert list(settings.attachment_directory.rglob(f"{key}*")) == []


async def test_erasure_keeps_others_charges_without_the_author(owner, member, erase_user):
    item_id = await owner.create_family_item()
    charges = {"2027-02-15": {"state": "paid", "recordedBy": member.id}}
    await member.update_item(item_id, charges=charges, responsibleUserId=member.id)

    await erase_user(member)

    item = await owner.get_item(item_id)
    (charge,) = item["charges"].values()
    assert (charge["state"], charge["recordedBy"], item["responsibleUserId"]) == (
        "paid",
        None,
        None,
    )


async def test_token_of_an_erased_account_says_so(user, erase_user):
    await erase_user(user)

    assert read_error(await user.get("/sync/pull")) == (401, "account_erased")
