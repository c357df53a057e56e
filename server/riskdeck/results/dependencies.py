from typing import Annotated
from uuid import UUID

from fastapi import Depends

from riskdeck.accounts.dependencies import CurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.results.service import SERIALIZED_RESULTS_QUERY
from riskdeck.rounds.dependencies import IS_MEMBER_ROUND, ROUND_NOT_FOUND_DETAIL
from riskdeck.rounds.models import Round

MEMBER_RESULTS_QUERY = SERIALIZED_RESULTS_QUERY.join(Round).where(IS_MEMBER_ROUND)


async def get_member_results(session: DatabaseSession, user: CurrentUser, round_id: UUID) -> bytes:
    """Check access and read the serialised results in one query, because phones poll them."""
    parameters = {"round_id": round_id, "user_id": user.id}
    serialized_results = (await session.exec(MEMBER_RESULTS_QUERY, params=parameters)).first()
    if serialized_results is None:
        raise ApiError(ErrorCode.NOT_FOUND, ROUND_NOT_FOUND_DETAIL)
    return serialized_results


MemberResults = Annotated[bytes, Depends(get_member_results)]
