"""Periodic deletion of expired rows. No rule depends on it: every read checks expiry itself."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import col, delete, func

from riskdeck.accounts.models import SignInCode, UserSession
from riskdeck.clock import get_current_time
from riskdeck.database import SessionFactory
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.models import EmailLog
from riskdeck.members.join_codes import FAILED_ATTEMPT_WINDOW
from riskdeck.members.models import FailedJoinAttempt

CLEANUP_INTERVAL = timedelta(hours=1)
# Long enough for an operator to look into a code that never arrived.
CODE_EMAIL_LOG_LIFETIME = timedelta(days=1)

logger = logging.getLogger(__name__)


async def delete_expired_rows_periodically(session_factory: SessionFactory) -> None:
    """Run until cancelled."""
    while True:
        try:
            await delete_expired_rows(session_factory)
        except SQLAlchemyError:
            logger.exception("Deleting expired rows failed; retrying in %s", CLEANUP_INTERVAL)
        await asyncio.sleep(CLEANUP_INTERVAL.total_seconds())


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    now = get_current_time()
    statements = [
        delete(UserSession).where(col(UserSession.expires_at) < now),
        # GREATEST ignores a null `locked_until`.
        delete(SignInCode).where(
            func.greatest(SignInCode.expires_at, SignInCode.locked_until) < now
        ),
        delete(FailedJoinAttempt).where(
            col(FailedJoinAttempt.created_at) < now - FAILED_ATTEMPT_WINDOW
        ),
        delete(EmailLog).where(
            col(EmailLog.kind) == EmailKind.SIGN_IN_CODE,
            col(EmailLog.created_at) < now - CODE_EMAIL_LOG_LIFETIME,
        ),
    ]
    # One transaction per table, so that no request can lock the same tables in another order.
    for statement in statements:
        async with session_factory.begin() as session:
            await session.exec(statement)
