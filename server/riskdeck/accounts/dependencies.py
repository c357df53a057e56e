from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from riskdeck.accounts.locking import lock_user
from riskdeck.accounts.models import User
from riskdeck.accounts.user_sessions import (
    find_user_session,
    hash_secret,
    is_renewal_due,
    renew_user_session,
)
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(auto_error=False)


async def get_token_hash(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "Sign in to continue")
    return hash_secret(credentials.credentials)


CurrentTokenHash = Annotated[str, Depends(get_token_hash)]


async def get_current_user(session: DatabaseSession, token_hash: CurrentTokenHash) -> User:
    row = await find_user_session(session, token_hash)
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "You have been signed out, sign in again")
    user_session, user = row
    if is_renewal_due(user_session):
        await renew_user_session(session, token_hash)
        # Handlers that only read never commit.
        await session.commit()
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def lock_current_user(session: DatabaseSession, user: CurrentUser) -> User:
    """Keep the account from being deleted during a write that no review's lock protects."""
    await lock_user(session, user.id)
    return user


LockedCurrentUser = Annotated[User, Depends(lock_current_user)]
