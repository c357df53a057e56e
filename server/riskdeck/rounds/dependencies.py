"""Resolves `{round_id}` for the caller: 404 for an outsider, then 403, then "Round closed"."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.members.models import ReviewMember
from riskdeck.reviews.access import ensure_owner
from riskdeck.rounds.models import Round

ROUND_NOT_FOUND_DETAIL = "No round found"
IS_MEMBER_ROUND = and_(
    Round.id == bindparam("round_id"),
    ReviewMember.review_id == Round.review_id,
    ReviewMember.user_id == bindparam("user_id"),
)
ACCESS_QUERY = select(Round, ReviewMember).where(IS_MEMBER_ROUND)
# PostgreSQL re-reads only the rows that it locks. Locking the member too excludes a caller who
# was removed while this statement waited for the round.
LOCKING_ACCESS_QUERY = ACCESS_QUERY.with_for_update(key_share=True, of=[Round, ReviewMember])


@dataclass(frozen=True)
class RoundAccess:
    review_round: Round
    member: ReviewMember
    user_id: UUID


async def load_round_access(
    session: AsyncSession, query: Select[Round, ReviewMember], round_id: UUID, user_id: UUID
) -> RoundAccess:
    row = (await session.exec(query, params={"round_id": round_id, "user_id": user_id})).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, ROUND_NOT_FOUND_DETAIL)
    review_round, member = row
    return RoundAccess(review_round, member, user_id)


async def get_member_round(
    session: DatabaseSession, user: CurrentUser, round_id: UUID
) -> RoundAccess:
    return await load_round_access(session, ACCESS_QUERY, round_id, user.id)


async def lock_open_round(
    session: DatabaseSession, user: CurrentUser, round_id: UUID
) -> RoundAccess:
    access = await load_round_access(session, LOCKING_ACCESS_QUERY, round_id, user.id)
    ensure_round_open(access.review_round)
    return access


async def lock_owner_round(
    session: DatabaseSession, user: CurrentUser, round_id: UUID
) -> RoundAccess:
    access = await load_round_access(session, LOCKING_ACCESS_QUERY, round_id, user.id)
    ensure_owner(access.member)
    return access


MemberRound = Annotated[RoundAccess, Depends(get_member_round)]
LockedOpenRound = Annotated[RoundAccess, Depends(lock_open_round)]
LockedOwnerRound = Annotated[RoundAccess, Depends(lock_owner_round)]


async def lock_open_owner_round(access: LockedOwnerRound) -> RoundAccess:
    ensure_round_open(access.review_round)
    return access


LockedOpenOwnerRound = Annotated[RoundAccess, Depends(lock_open_owner_round)]


def ensure_round_open(review_round: Round) -> None:
    if review_round.is_closed:
        raise ApiError(ErrorCode.ROUND_CLOSED, "Round closed")
