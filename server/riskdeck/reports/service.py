from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.actions.details import list_actions
from riskdeck.actions.schemas import ActionDetail
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.schemas import Risk
from riskdeck.mail.enums import EmailKind
from riskdeck.mail.models import EmailLog
from riskdeck.mail.service import EmailLimit, reserve_emails
from riskdeck.reports.report import Report, ReportAction, ReportRisk
from riskdeck.results.models import RoundResults
from riskdeck.results.schemas import Results, RiskResult
from riskdeck.reviews.access import get_review_access
from riskdeck.rounds.deck import list_deck
from riskdeck.rounds.dependencies import RoundAccess
from riskdeck.rounds.models import Round
from riskdeck.rounds.schemas import RoundSummary

MAX_MATRIX_EMAILS_PER_ROUND = 5


async def load_report(session: AsyncSession, access: RoundAccess) -> Report:
    review_access = await get_review_access(session, access.review_round.review_id, access.user_id)
    review_round, results = await _load_round_with_results(session, access.review_round.id)
    risks_by_id = {risk.id: risk for risk in await list_deck(session, review_round.id)}
    return Report(
        review_title=review_access.review.title,
        review_description=review_access.review.description,
        review_type=review_access.review.type,
        review_round=RoundSummary.model_validate(review_round),
        published_submission_count=results.published_submission_count,
        risks=[_build_risk(result, risks_by_id[result.risk_id]) for result in results.risks],
        actions=[_build_action(action) for action in await list_actions(session, review_access)],
        export_date=get_current_time().date(),
    )


async def reserve_matrix_email(session: AsyncSession, access: RoundAccess) -> EmailLog:
    """Add a queued `EmailLog` row for the caller, or raise `email_limit_reached`."""
    round_id = access.review_round.id
    email_log = EmailLog(
        kind=EmailKind.MATRIX,
        to_email=access.member.email,
        sender_id=access.user_id,
        review_id=access.review_round.review_id,
        round_id=round_id,
    )
    detail = f"You can email the matrix {MAX_MATRIX_EMAILS_PER_ROUND} times per round"
    limit = EmailLimit(
        max_count=MAX_MATRIX_EMAILS_PER_ROUND,
        scope=[col(EmailLog.sender_id) == access.user_id, col(EmailLog.round_id) == round_id],
        lock_key=f"{round_id}:{access.user_id}",
        error=ApiError(ErrorCode.EMAIL_LIMIT_REACHED, detail),
    )
    await reserve_emails(session, [email_log], limit)
    return email_log


async def _load_round_with_results(session: AsyncSession, round_id: UUID) -> tuple[Round, Results]:
    """Read both in one statement, so that the submission counts match the figures."""
    query = (
        select(Round, RoundResults.serialized_results)
        .join(RoundResults)
        .where(Round.id == round_id)
        .execution_options(populate_existing=True)
    )
    review_round, serialized_results = (await session.exec(query)).one()
    return review_round, Results.model_validate_json(serialized_results)


def _build_risk(result: RiskResult, risk: Risk) -> ReportRisk:
    return ReportRisk(**vars(result), description=risk.description, category=risk.category)


def _build_action(action: ActionDetail) -> ReportAction:
    return ReportAction(
        text=action.text,
        risk_title=action.risk_title,
        assignee_name=action.assignee.display_name if action.assignee else None,
        due_date=action.due_date,
        is_completed=action.is_completed,
    )
