"""Sending takes three steps: add queued `EmailLog` rows, commit, then pass them to `Mailer`.

The commit releases the request's locks and connection, so a slow relay holds neither.
"""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.advisory_locks import acquire_advisory_lock
from riskdeck.clock import get_current_time
from riskdeck.database import SessionFactory, SessionFactoryDependency
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.mail.enums import EmailStatus
from riskdeck.mail.messages import EmailContent
from riskdeck.mail.models import QUEUED_EMAIL_TIMEOUT, EmailLog
from riskdeck.mail.smtp import deliver_email
from riskdeck.settings import Settings, SettingsDependency

# With this many, 200 deliveries end within QUEUED_EMAIL_TIMEOUT even if each one times out.
MAX_CONCURRENT_DELIVERIES = 5


@dataclass(frozen=True)
class EmailLimit:
    """Allows `max_count` queued or sent emails of one kind among the rows that match `scope`.

    Requests that count the same rows must use the same `lock_key`.
    """

    max_count: int
    scope: Sequence[ColumnElement[bool]]
    lock_key: str
    error: ApiError


async def reserve_emails(
    session: AsyncSession, email_logs: Sequence[EmailLog], limit: EmailLimit
) -> None:
    """Insert `email_logs`, one or more rows of the same kind, or raise `limit.error`."""
    kind = email_logs[0].kind
    await acquire_advisory_lock(session, f"email:{kind}:{limit.lock_key}")
    is_being_sent = and_(
        EmailLog.status == EmailStatus.QUEUED,
        EmailLog.created_at > get_current_time() - QUEUED_EMAIL_TIMEOUT,
    )
    result = await session.exec(
        select(func.count()).where(
            EmailLog.kind == kind,
            or_(EmailLog.status == EmailStatus.SENT, is_being_sent),
            *limit.scope,
        )
    )
    if result.one() + len(email_logs) > limit.max_count:
        raise limit.error
    session.add_all(email_logs)
    await session.flush()


@dataclass(frozen=True)
class Mailer:
    """Delivers committed `EmailLog` rows, and commits each outcome in a session of its own."""

    settings: Settings
    session_factory: SessionFactory

    async def send_email(self, email_log: EmailLog, content: EmailContent) -> None:
        """Send inside a request. A failure raises `email_not_sent`."""
        if await self._deliver_and_record(email_log, content) is EmailStatus.FAILED:
            raise ApiError(ErrorCode.EMAIL_NOT_SENT, "Email not sent, try again")

    async def send_emails(self, email_logs: Sequence[EmailLog], content: EmailContent) -> None:
        """Send each recipient a separate message. A failure is only recorded."""
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_DELIVERIES)

        async def deliver_with_semaphore(email_log: EmailLog) -> None:
            async with semaphore:
                await self._deliver_and_record(email_log, content)

        await asyncio.gather(*map(deliver_with_semaphore, email_logs))

    async def _deliver_and_record(self, email_log: EmailLog, content: EmailContent) -> EmailStatus:
        status = await deliver_email(self.settings, email_log.to_email, content)
        sent_at = get_current_time() if status is EmailStatus.SENT else None
        async with self.session_factory.begin() as session:
            await session.exec(
                update(EmailLog)
                .where(col(EmailLog.id) == email_log.id)
                .values(status=status, sent_at=sent_at)
            )
        return status


async def get_mailer(
    settings: SettingsDependency, session_factory: SessionFactoryDependency
) -> Mailer:
    return Mailer(settings, session_factory)


MailerDependency = Annotated[Mailer, Depends(get_mailer)]
