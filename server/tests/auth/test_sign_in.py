from tests.support.api import generate_email, read_error, read_json
from tests.support.locks import hold_lock


async def test_address_matches_whatever_its_case_and_spaces(api, user):
    assert (await api.sign_in(f" {user.email.upper()} ")).id == user.id


async def test_wrong_password_and_unknown_address_get_the_same_answer(api, user):
    wrong_password = await api.try_sign_in(user.email, "wrong password")
    unknown_address = await api.try_sign_in(generate_email())

    assert read_error(wrong_password) == (403, "invalid_credentials")
    assert (unknown_address.status_code, unknown_address.text) == (403, wrong_password.text)


async def test_device_locale_becomes_the_language_of_mail(api, user):
    session = read_json(await api.try_sign_in(user.email, locale="cs"))

    assert session["user"]["locale"] == "cs"


async def test_device_locale_does_not_replace_a_chosen_language(api, user):
    await user.patch("/users/me", languageOverride="de", locale="de")

    session = read_json(await api.try_sign_in(user.email, locale="cs"))

    assert session["user"]["locale"] == "de"


async def test_password_change_during_sign_in_refuses_the_old_password(api, user, database_url):
    change = "UPDATE app_user SET password_hash = 'changed' WHERE id = %s"
    async with hold_lock(database_url, change, [user.id]) as lock:
        sign_in = await lock.start_blocked(api.try_sign_in(user.email))

    assert read_error(await sign_in) == (403, "invalid_credentials")
