import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.locking import lock_user
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.members.models import FailedJoinAttempt
from riskdeck.reviews.access import LockedReview, lock_review
from riskdeck.reviews.models import Review
from riskdeck.settings import Settings

# Without 0, O, 1 and I, which are easily mistaken for one another.
JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
JOIN_CODE_LENGTH = 6

MAX_FAILED_ATTEMPT_COUNT = 10
FAILED_ATTEMPT_WINDOW_MINUTES = 10
FAILED_ATTEMPT_WINDOW = timedelta(minutes=FAILED_ATTEMPT_WINDOW_MINUTES)


def build_join_url(settings: Settings, join_code: str) -> str:
    return f"{settings.public_url}/join/{join_code}"


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


async def generate_unused_join_code(session: AsyncSession) -> str:
    while True:
        join_code = generate_join_code()
        if await session.scalar(select(Review.id).where(Review.join_code == join_code)) is None:
            return join_code


async def lock_review_by_join_code(
    session: AsyncSession, user_id: UUID, join_code: str
) -> LockedReview | None:
    """Return None for a wrong code, after recording an attempt that the caller must commit."""
    await ensure_attempts_remain(session, user_id)
    # Locking makes PostgreSQL check the code again if the review is being reset or archived.
    review_id = await session.scalar(
        select(Review.id).where(Review.join_code == join_code).with_for_update(key_share=True)
    )
    if review_id is None:
        session.add(FailedJoinAttempt(user_id=user_id))
        return None
    return await lock_review(session, review_id)


async def ensure_attempts_remain(session: AsyncSession, user_id: UUID) -> None:
    await lock_user(session, user_id)
    query = select(func.count()).where(
        FailedJoinAttempt.user_id == user_id,
        FailedJoinAttempt.created_at > get_current_time() - FAILED_ATTEMPT_WINDOW,
    )
    if (await session.exec(query)).one() >= MAX_FAILED_ATTEMPT_COUNT:
        detail = (
            f"You have entered {MAX_FAILED_ATTEMPT_COUNT} wrong codes. "
            f"Try again in {FAILED_ATTEMPT_WINDOW_MINUTES} minutes"
        )
        raise ApiError(ErrorCode.RATE_LIMITED, detail, field="code")
