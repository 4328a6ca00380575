import asyncio

import pytest

from tests.support.api import PASSWORD, generate_email, read_error, read_json


def build_body(**fields):
    return {"email": generate_email(), "password": PASSWORD, "displayName": "Alex", **fields}


async def test_sign_up_returns_a_working_session_with_default_settings(api):
    user = await api.sign_up()

    profile = read_json(await user.get("/users/me"))

    assert profile == {
        "id": user.id,
        "email": user.email,
        "emailVerified": False,
        "displayName": "Alex",
        "locale": "en",
        "languageOverride": None,
        "theme": "system",
        "defaultCurrency": None,
        "notifyHour": 9,
        "mutedItemIds": [],
        "followedItemIds": [],
        "emailReminders": "fallback",
        "weeklySummary": False,
        "defaultVisibility": "private",
        "postalAddress": None,
        "twoFactorEnabled": False,
        "createdAt": profile["createdAt"],
        "deletionRequestedAt": None,
    }


async def test_address_is_taken_whatever_its_case_and_spaces(anonymous_client, user):
    response = await anonymous_client.post(
        "/auth/sign-up", **build_body(email=f" {user.email.upper()} ")
    )

    assert read_error(response) == (409, "email_taken")


async def test_parallel_sign_ups_create_one_account(anonymous_client):
    body = build_body()

    responses = await asyncio.gather(
        *(anonymous_client.post("/auth/sign-up", **body) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "not an address"},
        {"email": "a@example.com\r\nBcc: b@example.com"},
        {"password": "x" * 9},
        {"password": "x" * 257},
        {"displayName": ""},
        {"displayName": "x" * 81},
        {"displayName": "a\0b"},
        {"locale": "xx"},
    ],
)
async def test_invalid_field_is_named_in_the_error(anonymous_client, fields):
    response = await anonymous_client.post("/auth/sign-up", **build_body(**fields))

    assert read_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.{next(iter(fields))}: ")


async def test_error_does_not_echo_the_password(anonymous_client):
    response = await anonymous_client.post("/auth/sign-up", **build_body(password="hunter2"))

    assert "hunter2" not in response.text


async def test_password_is_stored_as_an_argon2id_hash(user, run_sql):
    [(password_hash,)] = run_sql("SELECT password_hash FROM app_user WHERE id = %s", [user.id])

    assert password_hash.startswith("$argon2id$")


@pytest.mark.parametrize("password", ["密码 पासवर्ड heslo", "with a \0 inside", "🔑" * 256])
async def test_any_text_works_as_a_password(api, password):
    user = await api.sign_up(password=password)

    assert (await api.sign_in(user.email, password)).id == user.id
