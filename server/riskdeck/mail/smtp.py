import asyncio
import logging
from email.utils import parseaddr

import aiosmtplib

from riskdeck.mail.addresses import get_envelope_address
from riskdeck.mail.enums import EmailStatus
from riskdeck.mail.messages import EmailContent, build_message, requires_smtputf8
from riskdeck.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


async def deliver_email(settings: Settings, to_email: str, content: EmailContent) -> EmailStatus:
    """Pass one message to the SMTP relay, and return SENT or FAILED."""
    recipient = get_envelope_address(to_email)
    _name, sender = parseaddr(settings.smtp_from)
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_message(content, settings.smtp_from, recipient),
                sender=sender,
                recipients=[recipient],
                mail_options=["SMTPUTF8"] if requires_smtputf8(sender, recipient) else [],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                validate_certs=True,
            )
    except OSError as error:
        logger.warning("SMTP connection failed: %r", error)
        return EmailStatus.FAILED
    except aiosmtplib.SMTPException as error:
        # Only the type is logged: a relay's reply can quote the recipient.
        logger.warning("SMTP delivery failed: %s", type(error).__name__)
        return EmailStatus.FAILED
    return EmailStatus.SENT
