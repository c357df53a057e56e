from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.errors import ApiError, ErrorCode


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise one account's joins, new reviews and deletion, until the transaction ends."""
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if (await session.exec(query)).first() is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "This account has been deleted")
