import pytest

from tests.support.api import read_error, read_json
from tests.support.changes import generate_id


async def test_settings_reach_the_users_other_phone(api, user):
    settings = {
        "displayName": "AT&T <b>",
        "locale": "hi",
        "languageOverride": "hi",
        "theme": "dark",
        "defaultCurrency": "CZK",
        "notifyHour": 0,
        "defaultVisibility": "family",
        "postalAddress": "Dlouhá 1\n110 00 Praha",
        "mutedItemIds": [generate_id()],
    }
    await user.patch("/users/me", **settings)

    profile = read_json(await (await api.sign_in(user.email)).get("/users/me"))

    assert {name: profile[name] for name in settings} == settings


async def test_update_keeps_omitted_fields(user):
    await user.patch("/users/me", theme="dark")

    assert read_json(await user.patch("/users/me", notifyHour=20))["theme"] == "dark"


async def test_null_clears_the_language_override(user):
    await user.patch("/users/me", languageOverride="de")

    profile = read_json(await user.patch("/users/me", languageOverride=None))

    assert profile["languageOverride"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"notifyHour": 24},
        {"theme": None},
        {"defaultCurrency": "euro"},
        {"displayName": ""},
        {"emailVerified": True},
        {"twoFactorEnabled": False},
    ],
)
async def test_invalid_or_protected_field_is_refused(user, fields):
    assert read_error(await user.patch("/users/me", **fields)) == (422, "invalid_request")


async def test_code_verifies_the_address(user):
    assert (await user.verify_email())["emailVerified"] is True
