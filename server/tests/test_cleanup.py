import pytest

from riskdeck.accounts.models import SignInCode, UserSession
from riskdeck.cleanup import delete_expired_rows
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.models import EmailLog
from riskdeck.members.models import FailedJoinAttempt
from tests.support.rows import backdate_column, read_column
from tests.support.sign_in import post_code_request, post_wrong_codes


@pytest.mark.parametrize(
    ("column", "age", "expected_row_count"),
    [
        (UserSession.expires_at, {"days": 89}, 1),
        (UserSession.expires_at, {"days": 90}, 0),
        (SignInCode.expires_at, {"minutes": 9}, 1),
        (SignInCode.expires_at, {"minutes": 10}, 0),
        (EmailLog.created_at, {"minutes": 10}, 1),
        (EmailLog.created_at, {"days": 1}, 0),
        (FailedJoinAttempt.created_at, {"minutes": 9}, 1),
        (FailedJoinAttempt.created_at, {"minutes": 10}, 0),
    ],
    ids=str,
)
async def test_only_expired_rows_are_deleted(
    account, session, session_factory, column, age, expected_row_count
):
    await post_code_request(account)
    session.add(FailedJoinAttempt(user_id=account.id))
    await backdate_column(session, column, **age)

    await delete_expired_rows(session_factory)

    assert len(await read_column(session, column)) == expected_row_count


async def test_active_lockout_is_kept(client, session_factory):
    await post_wrong_codes(client, 5)

    await delete_expired_rows(session_factory)

    assert await post_wrong_codes(client, 1) == [429]


async def test_matrix_email_log_is_kept_for_its_per_round_limit(session, session_factory):
    session.add(EmailLog(kind=EmailKind.MATRIX, to_email="ada@example.com"))
    await backdate_column(session, EmailLog.created_at, days=365)

    await delete_expired_rows(session_factory)

    assert await read_column(session, EmailLog.kind) == ["matrix"]
