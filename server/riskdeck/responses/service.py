"""Reads and edits a member's own drafts. Edits need the round to be locked and open."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.models import RiskItem
from riskdeck.responses.batch_upsert import upsert_responses
from riskdeck.responses.models import RiskResponse, Submission
from riskdeck.responses.schemas import OwnResponse, OwnResponses, ResponseInput
from riskdeck.responses.submissions import Answer, find_submission, get_submitted_answers
from riskdeck.rounds.models import Round

LOCKED_DETAIL = "You have submitted. Ask the owner to reopen the round to change your answers"


async def get_own_responses(
    session: AsyncSession, review_round: Round, user_id: UUID
) -> OwnResponses:
    submission = await find_submission(session, review_round.id, user_id)
    submitted_answers = get_submitted_answers(submission) if submission else {}
    draft_answers = await get_draft_answers(session, review_round.id, user_id)
    is_open = not review_round.is_closed
    is_locked = submission is not None and submission.is_locked
    return OwnResponses(
        responses=[
            OwnResponse(
                risk_id=risk_id,
                **answer._asdict(),
                is_submitted=answer == submitted_answers.get(risk_id),
                is_editable=is_open and not (is_locked and risk_id in submitted_answers),
            )
            for risk_id, answer in draft_answers.items()
        ],
        is_submitted=submission is not None,
        is_editable=is_open and not is_locked,
        has_unsubmitted_changes=submission is not None and draft_answers != submitted_answers,
    )


async def get_draft_answers(
    session: AsyncSession, round_id: UUID, user_id: UUID
) -> dict[UUID, Answer]:
    """Return a member's drafts by risk id, in deck order."""
    rows = await session.exec(
        select(RiskItem.id, RiskResponse.relevant, RiskResponse.likelihood, RiskResponse.impact)
        .join(RiskResponse, col(RiskResponse.risk_id) == RiskItem.id)
        .where(RiskResponse.user_id == user_id, RiskResponse.round_id == round_id)
        .order_by(col(RiskItem.position))
    )
    return {
        risk_id: Answer(relevant, likelihood, impact)
        for risk_id, relevant, likelihood, impact in rows
    }


async def save_responses(
    session: AsyncSession, review_round: Round, user_id: UUID, responses: list[ResponseInput]
) -> None:
    # A batch is a sequence of queued writes, so a risk's last response wins.
    latest_responses = list({response.risk_id: response for response in responses}.values())
    submission = await find_submission(session, review_round.id, user_id)
    if submission and submission.is_locked:
        await ensure_changes_allowed(session, review_round, submission, latest_responses)
    await upsert_responses(session, review_round.id, user_id, latest_responses)


async def ensure_changes_allowed(
    session: AsyncSession,
    review_round: Round,
    locked_submission: Submission,
    responses: Iterable[ResponseInput],
) -> None:
    """Allow replays of submitted responses, and responses to added risks that have none."""
    submitted_answers = get_submitted_answers(locked_submission)
    changed_risk_ids = {
        response.risk_id
        for response in responses
        if submitted_answers.get(response.risk_id)
        != Answer(response.relevant, response.likelihood, response.impact)
    }
    added_risk_ids = await session.exec(
        select(RiskItem.id).where(RiskItem.review_id == review_round.review_id, RiskItem.is_added)
    )
    editable_risk_ids = set(added_risk_ids) - submitted_answers.keys()
    if not changed_risk_ids <= editable_risk_ids:
        raise ApiError(ErrorCode.RESPONSES_LOCKED, LOCKED_DETAIL)


async def delete_response(
    session: AsyncSession, review_round: Round, user_id: UUID, risk_id: UUID
) -> None:
    """Deleting a response that does not exist succeeds, so that a replay is harmless."""
    submission = await find_submission(session, review_round.id, user_id)
    if submission and submission.is_locked and risk_id in submission.risk_ids:
        raise ApiError(ErrorCode.RESPONSES_LOCKED, LOCKED_DETAIL)
    await session.exec(
        delete(RiskResponse).filter_by(user_id=user_id, round_id=review_round.id, risk_id=risk_id)
    )
