import re

import pytest

from foredue.deletion_page.rendering import load_catalogue
from foredue.schemas import Language
from tests.support.api import PASSWORD, generate_email, read_error

DEVANAGARI_DIGITS = str.maketrans("0123456789", "०१२३४५६७८९")


@pytest.fixture
def submit_email(anonymous_client):
    return lambda email: anonymous_client.request("POST", "/delete-account", data={"email": email})


@pytest.fixture
def open_code_form(anonymous_client, submit_email, mailbox):
    async def open_form(email):
        page = await submit_email(email)
        form = dict(re.findall(r'type="hidden" name="(\w+)" value="(.*?)"', page.text))

        def submit_form(**fields):
            return anonymous_client.request("POST", "/delete-account/confirm", data=form | fields)

        return submit_form, await mailbox.take_code(email)

    return open_form


@pytest.mark.parametrize("language", Language)
def test_catalogue_has_every_text(language):
    assert load_catalogue(language).keys() == load_catalogue(Language.EN).keys()


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [
        ("sk-SK, de-AT;q=0.8, en;q=0.5", "Foredue-Konto löschen"),
        ("*", "Delete your Foredue account"),
    ],
)
async def test_page_uses_the_browsers_language(anonymous_client, accept_language, expected_title):
    page = await anonymous_client.get(
        "/delete-account", headers={"Accept-Language": accept_language}
    )

    assert f"<h1>{expected_title}</h1>" in page.text


async def test_invalid_address_stays_text_in_its_field(submit_email):
    page = await submit_email('"><script>$title')

    assert page.status_code == 422
    assert 'value="&quot;&gt;&lt;script&gt;$title"' in page.text


async def test_unknown_address_gets_the_code_form(submit_email):
    assert 'name="code"' in (await submit_email(generate_email())).text


async def test_code_requests_the_deletion(verified_user, open_code_form):
    submit_form, code = await open_code_form(verified_user.email)

    page = await submit_form(code=code.translate(DEVANAGARI_DIGITS))

    assert "Your account will be deleted" in page.text
    assert read_error(await verified_user.get("/users/me")) == (401, "deletion_requested")


async def test_wrong_code_deletes_nothing(verified_user, open_code_form):
    submit_form, code = await open_code_form(verified_user.email)

    page = await submit_form(code=f"{(int(code) + 1) % 10**6:06d}")

    assert "That code is wrong." in page.text
    assert (await verified_user.get("/users/me")).status_code == 200


async def test_used_code_returns_to_the_address_form(verified_user, open_code_form):
    submit_form, code = await open_code_form(verified_user.email)
    await submit_form(code=code)

    assert "Request a new one." in (await submit_form(code=code)).text


async def test_mailbox_alone_cannot_delete_an_unverified_account(user, open_code_form):
    submit_form, code = await open_code_form(user.email)

    assert (await submit_form(code=code)).status_code == 403
    assert (await user.get("/users/me")).status_code == 200


async def test_code_and_password_delete_an_unverified_account(user, open_code_form):
    submit_form, code = await open_code_form(user.email)

    await submit_form(code=code, password=PASSWORD)

    assert read_error(await user.get("/users/me")) == (401, "deletion_requested")
