"""Delivers sign-in codes."""

import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pebblestep.settings import SmtpSettings

# Below the app's request timeout of 10 seconds.
SMTP_TIMEOUT_SECONDS = 8


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Raises `MailDeliveryError` when the message was not accepted."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = formataddr(("Pebblestep", settings.sender))
        message["To"] = email
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Subject"] = f"{code} is your Pebblestep code"
        message.set_content(
            f"Your Pebblestep sign-in code is {code}.\n\n"
            "It works for 10 minutes. If you didn't ask for it, you can ignore this email.\n"
        )
        try:
            # aiosmtplib's own timeout applies to each SMTP command, not to the whole delivery.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # An SMTP reply can quote the recipient; a connection error cannot.
            description = repr(error) if isinstance(error, OSError) else type(error).__name__
            raise MailDeliveryError(
                f"SMTP delivery through {settings.host}:{settings.port} raised {description}"
            ) from error
