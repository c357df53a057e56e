import pytest

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.mail.enums import EmailKind, EmailStatus
from riskdeck.mail.models import EmailLog
from riskdeck.mail.service import EmailLimit, reserve_emails
from tests.support.rows import backdate_column, read_column


def build_email_log(kind=EmailKind.MATRIX, status=EmailStatus.QUEUED):
    return EmailLog(kind=kind, status=status, to_email="ada@example.com")


async def reserve_with_limit_of_one(session, email_count=1):
    error = ApiError(ErrorCode.EMAIL_LIMIT_REACHED, "Limit reached")
    limit = EmailLimit(max_count=1, scope=[], lock_key="test", error=error)
    await reserve_emails(session, [build_email_log() for _ in range(email_count)], limit)


@pytest.mark.parametrize("status", [EmailStatus.QUEUED, EmailStatus.SENT])
async def test_queued_and_sent_emails_count(session, status):
    session.add(build_email_log(status=status))

    with pytest.raises(ApiError, match="Limit reached"):
        await reserve_with_limit_of_one(session)


async def test_failed_email_does_not_count(session):
    session.add(build_email_log(status=EmailStatus.FAILED))

    await reserve_with_limit_of_one(session)

    assert await read_column(session, EmailLog.status) == ["queued", "failed"]


async def test_email_queued_for_ten_minutes_does_not_count(session):
    session.add(build_email_log())
    await backdate_column(session, EmailLog.created_at, minutes=10)

    await reserve_with_limit_of_one(session)

    assert await read_column(session, EmailLog.status) == ["queued", "queued"]


async def test_email_of_another_kind_does_not_count(session):
    session.add(build_email_log(kind=EmailKind.INVITE))

    await reserve_with_limit_of_one(session)

    assert await read_column(session, EmailLog.kind) == ["invite", "matrix"]


async def test_batch_over_limit_reserves_nothing(session):
    with pytest.raises(ApiError, match="Limit reached"):
        await reserve_with_limit_of_one(session, email_count=2)

    assert await read_column(session, EmailLog.status) == []
