"""Delivery of sign-in codes by SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from landside.auth.codes import CODE_LIFETIME
from landside.config import Config

SMTP_TIMEOUT_SECONDS = 10

_ENGLISH_TEMPLATE = (
    "{code} is your Landside sign-in code",
    "Your Landside sign-in code is {code}\n\n"
    "It works once, for {minutes} minutes. If you did not ask for it, you can ignore this email.\n",
)
_CHINESE_TEMPLATE = (
    "{code} 是你的 Landside 登入驗證碼",
    "你的 Landside 登入驗證碼是 {code}\n\n"
    "驗證碼在 {minutes} 分鐘內有效，只能使用一次。如果你沒有要求登入，請忽略這封信。\n",
)


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    def send_code(self, email: str, code: str, locale: str) -> None:
        """Send `code` to `email`, or raise `MailDeliveryError`."""


class SmtpMailer:
    """Sends over verified TLS only."""

    def __init__(self, config: Config) -> None:
        self._config = config

    def send_code(self, email: str, code: str, locale: str) -> None:
        config = self._config
        try:
            with self._connect() as smtp:
                if config.smtp_security == "starttls":
                    smtp.starttls(context=ssl.create_default_context())
                if config.smtp_username and config.smtp_password:
                    smtp.login(config.smtp_username, config.smtp_password.get_secret_value())
                smtp.send_message(self._build_message(email, code, locale), to_addrs=[email])
        except OSError as error:
            raise MailDeliveryError from error

    def _connect(self) -> smtplib.SMTP:
        host, port = self._config.smtp_host, self._config.smtp_port
        if self._config.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: str, code: str, locale: str) -> EmailMessage:
        subject, body = _CHINESE_TEMPLATE if locale.lower().startswith("zh") else _ENGLISH_TEMPLATE
        sender_domain = parseaddr(self._config.mail_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._config.mail_from
        message["To"] = email
        message["Subject"] = subject.format(code=code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(
            body.format(code=code, minutes=CODE_LIFETIME.seconds // 60), cte="quoted-printable"
        )
        return message
