import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User, UserSession
from riskdeck.clock import get_current_time

SESSION_LIFETIME = timedelta(days=90)
# The expiry moves at most this often, so that most requests write nothing to authenticate.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

USER_SESSION_QUERY = (
    select(UserSession, User)
    .join(User)
    .where(UserSession.token_hash == bindparam("token_hash"))
    .where(UserSession.expires_at > bindparam("current_time"))
)


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def create_user_session(session: AsyncSession, user: User) -> str:
    """Return the token of a new session. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(UserSession(token_hash=hash_secret(token), user_id=user.id, expires_at=expires_at))
    return token


async def find_user_session(
    session: AsyncSession, token_hash: str
) -> tuple[UserSession, User] | None:
    parameters = {"token_hash": token_hash, "current_time": get_current_time()}
    return (await session.exec(USER_SESSION_QUERY, params=parameters)).first()


def is_renewal_due(user_session: UserSession) -> bool:
    renewed_at = user_session.expires_at - SESSION_LIFETIME
    return get_current_time() - renewed_at > SESSION_RENEWAL_INTERVAL


async def renew_user_session(session: AsyncSession, token_hash: str) -> None:
    await session.exec(
        update(UserSession)
        .where(col(UserSession.token_hash) == token_hash)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )


async def delete_user_session(session: AsyncSession, token_hash: str) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.token_hash) == token_hash))
