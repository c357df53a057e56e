"""Sign-in by emailed code, with its lockout and rate limit."""

import math
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import SignInCode, User
from riskdeck.accounts.schemas import MAX_DISPLAY_NAME_LENGTH
from riskdeck.accounts.user_sessions import hash_secret
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.messages import EmailContent, render_email
from riskdeck.mail.models import EmailLog
from riskdeck.mail.service import EmailLimit, reserve_emails

MINUTE = timedelta(minutes=1)
CODE_LIFETIME = 10 * MINUTE
MAX_CODE_COUNT = 5
CODE_LIMIT_WINDOW = 10 * MINUTE
MAX_FAILED_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = 10 * MINUTE


async def reserve_code_email(session: AsyncSession, email: str) -> EmailLog:
    email_log = EmailLog(kind=EmailKind.SIGN_IN_CODE, to_email=email)
    limit = EmailLimit(
        max_count=MAX_CODE_COUNT,
        scope=[
            col(EmailLog.to_email) == email,
            col(EmailLog.created_at) > get_current_time() - CODE_LIMIT_WINDOW,
        ],
        lock_key=email,
        error=ApiError(
            ErrorCode.RATE_LIMITED,
            f"You can ask for {MAX_CODE_COUNT} codes in {CODE_LIMIT_WINDOW // MINUTE} minutes. "
            "Use the latest one, or try again later",
        ),
    )
    await reserve_emails(session, [email_log], limit)
    return email_log


async def issue_code(session: AsyncSession, email: str) -> str:
    """Return a new code for `email`. It replaces the previous one; failed attempts still count."""
    sign_in_code = await get_code_for_update(session, email)
    ensure_not_locked_out(sign_in_code)
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code.code_hash = hash_code(email, code)
    sign_in_code.expires_at = get_current_time() + CODE_LIFETIME
    return code


def render_code_email(code: str) -> EmailContent:
    return render_email(
        "sign_in_code",
        subject=f"{code} is your Riskdeck sign-in code",
        code=code,
        lifetime_minutes=CODE_LIFETIME // MINUTE,
    )


async def redeem_code(session: AsyncSession, email: str, code: str) -> bool:
    """Consume `code` and return True, or count a failed attempt and return False."""
    sign_in_code = await get_code_for_update(session, email)
    ensure_not_locked_out(sign_in_code)
    is_match = secrets.compare_digest(sign_in_code.code_hash or "", hash_code(email, code))
    if is_match and sign_in_code.expires_at > get_current_time():
        await session.delete(sign_in_code)
        return True

    sign_in_code.failed_attempt_count += 1
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        sign_in_code.failed_attempt_count = 0
        sign_in_code.locked_until = get_current_time() + LOCKOUT_DURATION
    return False


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    """Call after `redeem_code`, whose row lock serialises the sign-ins of one address."""
    user = (await session.exec(select(User).where(User.email == email))).first()
    if user is None:
        local_part = email.partition("@")[0]
        user = User(email=email, display_name=local_part[:MAX_DISPLAY_NAME_LENGTH])
        session.add(user)
        await session.flush()
    return user


async def get_code_for_update(session: AsyncSession, email: str) -> SignInCode:
    """Lock the row of `email`, creating it if absent. The upsert does both atomically."""
    result = await session.exec(
        insert(SignInCode)
        .values(email=email, expires_at=get_current_time(), failed_attempt_count=0)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(SignInCode)
    )
    sign_in_code: SignInCode = result.scalar_one()
    return sign_in_code


def ensure_not_locked_out(sign_in_code: SignInCode) -> None:
    now = get_current_time()
    if sign_in_code.locked_until and sign_in_code.locked_until > now:
        minute_count = math.ceil((sign_in_code.locked_until - now) / MINUTE)
        duration = "1 minute" if minute_count == 1 else f"{minute_count} minutes"
        raise ApiError(ErrorCode.SIGN_IN_LOCKED, f"Too many wrong codes, try again in {duration}")


def hash_code(email: str, code: str) -> str:
    return hash_secret(f"{email}:{code}")
