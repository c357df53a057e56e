from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, text
from sqlalchemy.dialects.postgresql import Insert, aggregate_order_by, insert
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.events.notifications import notify_review_changed
from riskdeck.responses.models import RiskResponse, Submission
from riskdeck.rounds.models import Round
from riskdeck.rounds.progress import refresh_progress

EMPTY_ARRAY = text("'{}'")


class Answer(NamedTuple):
    """The part of a response by which it is compared with its submitted copy."""

    relevant: bool
    likelihood: int | None
    impact: int | None


def build_submit_statement() -> Insert:
    """Return an upsert that copies a member's drafts, and affects no row if one is unrated."""
    round_id = bindparam("target_round_id", type_=Uuid)
    user_id = bindparam("target_user_id", type_=Uuid)
    draft_columns = {
        "risk_ids": col(RiskResponse.risk_id),
        "likelihoods": col(RiskResponse.likelihood),
        "impacts": col(RiskResponse.impact),
    }
    is_unrated = and_(
        RiskResponse.relevant,
        or_(col(RiskResponse.likelihood).is_(None), col(RiskResponse.impact).is_(None)),
    )
    # `array_agg` of no rows is null, not an empty array.
    arrays = [
        func.coalesce(
            func.array_agg(aggregate_order_by(column, col(RiskResponse.risk_id))), EMPTY_ARRAY
        )
        for column in draft_columns.values()
    ]
    drafts = (
        select(round_id, user_id, *arrays)
        .where(RiskResponse.round_id == round_id, RiskResponse.user_id == user_id)
        .having(func.count().filter(is_unrated) == 0)
    )
    statement = insert(Submission).from_select(["round_id", "user_id", *draft_columns], drafts)
    new_arrays = {name: statement.excluded[name] for name in draft_columns}
    is_unchanged = and_(*(statement.table.c[name] == new_arrays[name] for name in new_arrays))
    return statement.on_conflict_do_update(
        index_elements=["round_id", "user_id"],
        set_={
            **new_arrays,
            "is_locked": True,
            "is_published": and_(Submission.is_published, is_unchanged),
        },
    ).execution_options(dml_strategy="raw", preserve_rowcount=True)


SUBMIT_STATEMENT = build_submit_statement()
SUBMISSION_QUERY = select(Submission).filter_by(
    round_id=bindparam("round_id"), user_id=bindparam("user_id")
)


async def submit_responses(session: AsyncSession, review_round: Round, user_id: UUID) -> None:
    """Replace the member's submission with their drafts. `review_round` is locked and open."""
    result = await session.exec(
        SUBMIT_STATEMENT, params={"target_round_id": review_round.id, "target_user_id": user_id}
    )
    if result.rowcount == 0:
        detail = "Rate the likelihood and impact of every relevant risk before you submit"
        raise ApiError(ErrorCode.RATING_REQUIRED, detail)
    await refresh_progress(session, review_round)
    await notify_review_changed(session, review_round.review_id)


async def find_submission(
    session: AsyncSession, round_id: UUID, user_id: UUID
) -> Submission | None:
    parameters = {"round_id": round_id, "user_id": user_id}
    return (await session.exec(SUBMISSION_QUERY, params=parameters)).first()


def get_submitted_answers(submission: Submission) -> dict[UUID, Answer]:
    rows = zip(submission.risk_ids, submission.likelihoods, submission.impacts, strict=True)
    return {
        risk_id: Answer(likelihood is not None, likelihood, impact)
        for risk_id, likelihood, impact in rows
    }
