"""Builds one message and delivers it to the SMTP server."""

import logging
from email.charset import QP, Charset
from email.header import Header
from email.message import Message
from email.policy import compat32
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from foredue.config import MailSender, Settings
from foredue.mail.templates import Mail

logger = logging.getLogger(__name__)

COMMAND_TIMEOUT_SECONDS = 20
# A server may scan a message before it acknowledges it, and a retry would deliver a second copy.
DELIVERY_TIMEOUT_SECONDS = 120

BODY_CHARSET = Charset("utf-8")
BODY_CHARSET.body_encoding = QP


def build_message(sender: MailSender, mail: Mail) -> bytes:
    # `EmailMessage` decodes encoded words in an address, and drops a space when it folds a subject.
    message = Message()
    message["From"] = formataddr(sender)
    message["To"] = mail.recipient
    message["Subject"] = Header(mail.subject, header_name="Subject").encode()
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.address.rpartition("@")[2])
    if mail.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_payload(mail.body, BODY_CHARSET)
    # Folding would start a long address on the next line, which some mail clients do not read.
    return message.as_bytes(policy=compat32.clone(max_line_length=0))


async def send_mail(settings: Settings, mail: Mail) -> None:
    message = build_message(settings.smtp_from, mail)
    async with aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.get_smtp_port(),
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=COMMAND_TIMEOUT_SECONDS,
    ) as client:
        await client.sendmail(
            settings.smtp_from.address, [mail.recipient], message, timeout=DELIVERY_TIMEOUT_SECONDS
        )


async def try_send_mail(settings: Settings, mail: Mail) -> bool:
    """Return whether the SMTP server accepted `mail`. No message can make it raise."""
    try:
        await send_mail(settings, mail)
    except Exception as error:
        logger.warning("Mail was not sent: %s", describe_smtp_error(error))
        return False
    return True


def describe_smtp_error(error: Exception) -> str:
    """Describe `error` for the log, without any text that may quote the recipient."""
    name = type(error).__name__
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return f"{name}: status {error.recipients[0].code}"
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return f"{name}: status {error.code}"
    if isinstance(error, OSError | aiosmtplib.SMTPException):
        return f"{name}: {error}"
    return name
