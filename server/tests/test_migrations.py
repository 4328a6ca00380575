import sys
from pathlib import Path
from types import SimpleNamespace

import pytest
from alembic import command

from foredue.migrations.runner import build_alembic_config, migrate_database
from tests.support.api import PASSWORD
from tests.support.databases import create_empty_database, run_sql
from tests.support.items import RELEASE_1_0_FIELDS
from tests.support.ports import find_free_port
from tests.support.server_process import build_environment, run_server_process

RELEASE_DUMP_PATH = Path(__file__).parent / "samples" / "release_1_0.sql"
CHANGE_AUTOMATIC_ITEM_TO_DAILY = """
    UPDATE item SET cycle = 'daily', amount_minor = 50 WHERE name = 'Automatic';
    INSERT INTO public.history_entry
    SELECT 1000, id, NULL, gen_random_uuid(), '2026-02-15 10:00Z', owner_id, 'price',
        1000, 50, 'EUR', 'EUR', 'monthly', 'daily', 1, 1, NULL, NULL
    FROM item WHERE name = 'Automatic'
"""


def test_migrations_produce_the_schema_of_the_models(database_url, capsys):
    config = build_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


@pytest.fixture(scope="module")
async def migrated(tmp_path_factory):
    """What the owner and a member pull once release 1.0's database is migrated."""
    directory = tmp_path_factory.mktemp("release")
    with create_empty_database() as database_url:
        run_sql(database_url, RELEASE_DUMP_PATH.read_text())
        # The dump's deleted item must not be old enough for the purge at start-up.
        run_sql(database_url, "UPDATE item SET deleted_at = now() WHERE deleted")
        run_sql(database_url, "UPDATE item SET auto_renew = true WHERE name = 'Shared twice'")
        run_sql(database_url, CHANGE_AUTOMATIC_ITEM_TO_DAILY)
        migrate_database(database_url)
        environment = build_environment(database_url, directory / "files", find_free_port())
        async with run_server_process(environment, directory / "server.log") as server:
            owner = await server.api.sign_in("olga@example.com", PASSWORD)
            member = await server.api.sign_in("milan@example.com", PASSWORD)
            owner_items = (await owner.pull_changes())["items"]
            return SimpleNamespace(
                owner_id=owner.id,
                member_id=member.id,
                private={item["name"]: item for item in owner_items if not item["groupId"]},
                shared={item["name"]: item for item in (await member.pull_changes())["items"]},
            )


def list_charges(item):
    return {day: charge["amountMinor"] for day, charge in item["charges"].items()}


def list_prices(item):
    steps = {day: step["amountMinor"] for day, step in item["priceChanges"].items()}
    return item["amountMinor"], steps


def test_every_field_keeps_its_value(migrated):
    item = migrated.private[RELEASE_1_0_FIELDS["name"]]

    assert {name: item[name] for name in RELEASE_1_0_FIELDS} == RELEASE_1_0_FIELDS


def test_attachment_stays(migrated):
    (attachment,) = migrated.private[RELEASE_1_0_FIELDS["name"]]["attachments"]

    assert (attachment["name"], attachment["uploadedBy"]) == ("Scan", None)


def test_deleted_item_stays_deleted(migrated):
    assert migrated.private["Deleted"]["deleted"] is True


def test_field_timestamps_get_the_wire_names(migrated):
    assert migrated.private["Corrected"]["fieldTimestamps"] == {"nextDate": 1767607200000}


def test_price_change_becomes_a_step_after_the_oldest_price(migrated):
    assert list_prices(migrated.private["Renewed"]) == (1000, {"2026-03-10": 1200})


def test_price_in_an_earlier_currency_becomes_a_history_step(migrated):
    item = migrated.private["Other currency"]

    assert list_prices(item) == (900, {"2026-01-31": 1000, "2026-02-01": 900, "2026-03-01": 950})
    assert item["priceChanges"]["2026-01-31"]["currency"] == "USD"


def test_removed_price_does_not_return(migrated):
    item = migrated.private["Price removed"]

    assert (item["amountMinor"], item["currency"]) == (None, None)


def test_renewals_become_charges_at_the_price_of_their_date(migrated):
    expected = {"2026-01-31": 1000, "2026-02-28": 1000, "2026-03-31": 1200}

    assert list_charges(migrated.private["Renewed"]) == expected


def test_manual_renewal_keeps_its_author_and_day(migrated):
    charge = migrated.shared["Shared later"]["charges"]["2026-02-20"]

    assert (charge["source"], charge["recordedBy"]) == ("user", migrated.member_id)
    assert charge["paidDate"] == "2026-02-20"


def test_renewal_of_an_automatic_item_is_assumed(migrated):
    assert migrated.private["Automatic"]["charges"]["2026-01-20"]["source"] == "assumed"


def test_renewal_keeps_the_cycle_of_its_time(migrated):
    assert list_charges(migrated.private["Automatic"]) == {"2026-01-20": 1000}


def test_renewal_of_a_document_is_recorded_under_the_old_date(migrated):
    assert list_charges(migrated.private["Passport"]) == {"2026-01-20": None}


@pytest.mark.parametrize("name", ["Corrected", "Undone"])
def test_other_date_change_is_no_charge(migrated, name):
    assert migrated.private[name]["charges"] == {}


def test_cancelled_automatic_item_keeps_its_earlier_charges(migrated):
    assert list_charges(migrated.private["Cancelled"]) == {"2026-01-20": 1000, "2026-02-20": 1000}


def test_cancellation_date_is_the_day_of_cancelling(migrated):
    assert migrated.private["Cancelled"]["cancellationDate"] == "2026-03-01"


def test_notice_period_past_the_limit_moves_to_a_larger_unit(migrated):
    item = migrated.private["Long notice"]

    assert (item["noticePeriodCount"], item["noticePeriodUnit"]) == (105, "week")


def test_member_gets_only_the_shared_items(migrated):
    assert {name: item["visibility"] for name, item in migrated.shared.items()} == {
        "Shared later": "family",
        "Shared twice": "family",
    }


def test_member_sees_no_history_from_before_the_share(migrated):
    item = migrated.shared["Shared later"]

    assert list_prices(item) == (2000, {"2026-03-01": 2500})
    assert list_charges(item) == {"2026-02-20": 2000}


def test_owner_keeps_the_hidden_history_on_a_private_cancelled_copy(migrated):
    copy = migrated.private["Shared later"]

    assert list_prices(copy) == (777, {"2026-02-01": 2000})
    assert list_charges(copy) == {"2026-01-20": 777}
    assert (copy["cancelled"], copy["cancellationDate"]) == (True, "2026-02-01")


def test_price_set_between_two_shares_stays_the_current_price(migrated):
    expected = (1000, {"2026-02-01": 1100, "2026-03-01": 1300})

    assert list_prices(migrated.shared["Shared twice"]) == expected


def test_automatic_charge_at_a_hidden_price_moves_to_the_private_copy(migrated):
    item, copy = migrated.shared["Shared twice"], migrated.private["Shared twice"]

    assert (list_charges(item), item["nextDate"]) == ({"2026-01-20": 1000}, "2026-03-20")
    assert list_charges(copy) == {"2026-02-20": 1100}
