import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from foredue.config import Settings
from foredue.mail.templates import Mail

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


async def try_send_mail(settings: Settings, mail: Mail) -> bool:
    """Return whether the SMTP server accepted `mail`."""
    message = EmailMessage()
    message["From"] = settings.smtp_from
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body, cte="quoted-printable")
    try:
        await aiosmtplib.send(
            message,
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The server's reply may quote the address, so only the type is logged.
        logger.warning("Mail was not sent: %s", type(error).__name__)
        return False
    return True
