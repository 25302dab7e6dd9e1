"""Outgoing e-mail, through the SMTP server in the settings."""

import asyncio
from dataclasses import dataclass
from urllib.parse import unquote, urlsplit

import structlog
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr

from trato.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


def send_email(settings: Settings, email: Email) -> bool:
    """Send `email`, blocking. Return False when `smtp_url` is unset or the server fails."""
    if settings.smtp_url is None or settings.mail_sender is None:
        return False
    mailer = FastMail(_build_config(settings.smtp_url, settings.mail_sender))
    message = MessageSchema(
        recipients=[NameEmail("", email.recipient)],
        subject=" ".join(email.subject.split()),
        body=email.body,
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(mailer.send_message(message))
    except Exception:
        # fastapi-mail's errors and those of its SMTP client have no common base class.
        logger.exception("email_not_sent")
        return False
    return True


def _build_config(smtp_url: SecretStr, sender: NameEmail) -> ConnectionConfig:
    url = urlsplit(smtp_url.get_secret_value())
    has_implicit_tls = url.scheme == "smtps"
    has_credentials = bool(url.username)
    return ConnectionConfig(
        MAIL_SERVER=url.hostname or "localhost",
        MAIL_PORT=url.port or (465 if has_implicit_tls else 587),
        MAIL_SSL_TLS=has_implicit_tls,
        MAIL_STARTTLS=has_credentials and not has_implicit_tls,
        USE_CREDENTIALS=has_credentials,
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=sender.email,
        MAIL_FROM_NAME=sender.name,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
