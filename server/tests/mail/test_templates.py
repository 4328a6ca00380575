from string import Formatter

import pytest

from foredue.mail.templates import load_catalogue
from foredue.schemas import Language
from tests.support.api import generate_email
from tests.support.changes import generate_id


def list_placeholders(catalogue):
    return {
        (name, part): {field for _, field, _, _ in Formatter().parse(text) if field}
        for name, template in catalogue.items()
        for part, text in template.items()
    }


@pytest.mark.parametrize("language", Language)
def test_catalogue_has_every_template_and_placeholder(language):
    expected = list_placeholders(load_catalogue(Language.EN))

    assert list_placeholders(load_catalogue(language)) == expected


@pytest.mark.parametrize("language", [language for language in Language if language != "en"])
def test_catalogue_repeats_no_english_text(language):
    def collect_texts(catalogue):
        return {text for template in catalogue.values() for text in template.values()}

    assert not collect_texts(load_catalogue(language)) & collect_texts(load_catalogue(Language.EN))


async def test_code_is_mailed_in_the_users_language(api, mailbox):
    user = await api.sign_up(locale="zh")

    await api.create_anonymous_client().post("/auth/password-reset", email=user.email)

    assert (await mailbox.wait_for_message(user.email))["Subject"] == "重置你的 Foredue 密码"


async def test_invite_uses_the_invitees_language(api, owner, mailbox):
    invitee = await api.sign_up(locale="cs")

    await owner.create_invite(invitee.email)

    message = await mailbox.wait_for_message(invitee.email)
    assert message["Subject"] == "Pozvánka do rodiny ve Foredue"


async def test_invite_to_a_new_address_uses_the_inviters_language(api, mailbox):
    email = generate_email()

    await (await api.sign_up(locale="de")).create_invite(email)

    message = await mailbox.wait_for_message(email)
    assert message["Subject"] == "Einladung in eine Familie bei Foredue"


async def test_display_name_stays_text_on_one_line(api, mailbox):
    inviter = await api.sign_up(displayName="<b>{code}</b>\r\nBcc: x@example.com")
    email = generate_email()

    await inviter.create_invite(email)

    message = await mailbox.wait_for_message(email)
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert message.get_content().startswith("<b>{code}</b> Bcc: x@example.com (")


async def test_international_domain_is_shown_in_unicode(api, mailbox):
    inviter = await api.sign_up(email=f"{generate_id()}@müller.example.com")
    email = generate_email()

    await inviter.create_invite(email)

    assert inviter.email.endswith("@müller.example.com")
    assert inviter.email in (await mailbox.wait_for_message(email)).get_content()
