"""The e-mail that carries a code. It is sent during the request, so no queue stores the address."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from shamash.auth.errors import EmailDeliveryError
from shamash.core.language import Language, LocalizedText
from shamash.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 10

SUBJECT = LocalizedText(en="Your Shamash code", fr="Votre code Shamash", he="הקוד שלך ל־Shamash")
BODY = LocalizedText(
    en="Your Shamash code is {code}\n\n"
    "Enter it in the app within 10 minutes. It works once. Never share it with anyone.\n\n"
    "If you didn’t ask for it, you can ignore this e-mail.\n",
    fr="Votre code Shamash est {code}\n\n"
    "Saisissez-le dans l’application dans les 10 minutes. Il ne sert qu’une fois. "
    "Ne le communiquez à personne.\n\n"
    "Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n",
    he="הקוד שלך הוא {code}\n\n"
    "יש להזין אותו באפליקציה בתוך 10 דקות. הקוד חד־פעמי, ואין למסור אותו לאיש.\n\n"
    "אם לא ביקשת קוד, אפשר להתעלם מההודעה הזו.\n",
)


def build_code_message(address: str, code: str, language: Language) -> EmailMessage:
    message = EmailMessage()
    message["From"] = get_settings().smtp_sender
    message["To"] = address
    message["Subject"] = SUBJECT.translate(language)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODY.translate(language).format(code=code), cte="quoted-printable")
    message["Content-Language"] = language
    return message


def connect_to_smtp_server() -> smtplib.SMTP:
    settings = get_settings()
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_message(message: EmailMessage, address: str) -> None:
    settings = get_settings()
    with connect_to_smtp_server() as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username is not None:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message, to_addrs=[address])


async def send_code(address: str, code: str, language: Language) -> None:
    message = build_code_message(address, code, language)
    try:
        await asyncio.to_thread(deliver_message, message, address)
    except OSError as error:  # The base class of SMTPException and SSLError.
        raise EmailDeliveryError from error
