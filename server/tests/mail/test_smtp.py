"""Delivery to local SMTP servers, with and without TLS and a login."""

import email
import email.policy
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from foredue.config import Settings
from foredue.mail.smtp import build_message, try_send_mail
from foredue.mail.templates import Mail, load_catalogue
from foredue.schemas import Language
from tests.support.mailbox import Mailbox
from tests.support.ports import find_free_port
from tests.support.server_process import build_environment

MAIL = Mail("eva@example.com", "Subject", "Příliš žluťoučký kůň\n")


@pytest.fixture
def load_settings(monkeypatch, tmp_path):
    def load(port=25, **variables):
        environment = build_environment("postgresql://localhost/unused", tmp_path, port) | variables
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        return Settings()

    return load


@pytest.fixture
def server_context(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def login_mailbox(server_context):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"foredue", b"secret"), handled=False)

    options = {"tls_context": server_context, "authenticator": authenticate, "auth_required": True}
    with Mailbox(**options).run() as mailbox:
        yield mailbox


def parse_message(settings, mail):
    content = build_message(settings.smtp_from, mail)
    return email.message_from_bytes(content, policy=email.policy.SMTP)


async def test_mail_is_sent_over_starttls(load_settings, server_context):
    with Mailbox(tls_context=server_context, require_starttls=True).run() as mailbox:
        await try_send_mail(load_settings(mailbox.port, SMTP_SECURITY="starttls"), MAIL)

    (message,) = mailbox.list_messages(MAIL.recipient)
    assert message.get_content() == "Příliš žluťoučký kůň\r\n"


async def test_mail_is_sent_over_tls(load_settings, server_context):
    with Mailbox(ssl_context=server_context).run() as mailbox:
        assert await try_send_mail(load_settings(mailbox.port, SMTP_SECURITY="tls"), MAIL)


async def test_mail_is_not_sent_in_clear_when_starttls_is_required(load_settings, mailbox):
    assert not await try_send_mail(load_settings(mailbox.port, SMTP_SECURITY="starttls"), MAIL)


async def test_untrusted_certificate_is_refused(load_settings, server_context, monkeypatch, caplog):
    monkeypatch.delenv("SSL_CERT_FILE")

    with Mailbox(tls_context=server_context).run() as mailbox:
        assert not await try_send_mail(load_settings(mailbox.port, SMTP_SECURITY="starttls"), MAIL)

    assert "certificate verify failed" in caplog.text


@pytest.mark.parametrize(("password", "is_sent"), [("secret", True), ("wrong", False)])
async def test_login_decides_delivery(load_settings, login_mailbox, password, is_sent):
    settings = load_settings(
        login_mailbox.port,
        SMTP_SECURITY="starttls",
        SMTP_USERNAME="foredue",
        SMTP_PASSWORD=password,
    )

    assert await try_send_mail(settings, MAIL) is is_sent


async def test_empty_username_attempts_no_login(load_settings, mailbox):
    settings = load_settings(mailbox.port, SMTP_USERNAME="", SMTP_PASSWORD="")

    assert await try_send_mail(settings, MAIL)


async def test_connection_error_is_logged_with_its_cause(load_settings, caplog):
    port = find_free_port()

    await try_send_mail(load_settings(port), MAIL)

    assert f"Error connecting to 127.0.0.1 on port {port}: [Errno" in caplog.text


@pytest.mark.parametrize(("security", "expected_port"), [("tls", 465), ("starttls", 587)])
def test_default_port_follows_the_security(load_settings, security, expected_port):
    assert load_settings(SMTP_PORT="", SMTP_SECURITY=security).get_smtp_port() == expected_port


@pytest.mark.parametrize(
    ("sender", "expected_name"),
    [
        ("mail@example.com", ""),
        ("Foredue, Inc. <mail@example.com>", "Foredue, Inc."),
        ('"Foredue, Inc." <mail@example.com>', "Foredue, Inc."),
        ('The "Foredue" app <mail@example.com>', 'The "Foredue" app'),
        (r'"The \"Foredue\" app" <mail@example.com>', 'The "Foredue" app'),
        ("Rodina Nováků, z. s. <mail@example.com>", "Rodina Nováků, z. s."),
    ],
)
def test_sender_keeps_its_name_and_address(load_settings, sender, expected_name):
    (address,) = parse_message(load_settings(SMTP_FROM=sender), MAIL)["From"].addresses

    assert (address.display_name, address.addr_spec) == (expected_name, "mail@example.com")


@pytest.mark.parametrize("language", Language)
def test_every_subject_arrives_unchanged(load_settings, language):
    settings = load_settings()
    subjects = [template["subject"] for template in load_catalogue(language).values()]

    messages = [parse_message(settings, Mail(MAIL.recipient, subject, "")) for subject in subjects]

    assert [message["Subject"] for message in messages] == subjects
