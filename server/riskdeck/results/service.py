from fractions import Fraction
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.libraries.models import RiskItem
from riskdeck.responses.models import Submission
from riskdeck.results.aggregation import aggregate_ratings
from riskdeck.results.enums import RiskBand
from riskdeck.results.models import RoundResults
from riskdeck.results.schemas import Results, RiskResult, ScoreHistoryEntry
from riskdeck.results.scoring import RiskRatings, get_band, insert_unrated_risk, score_risks
from riskdeck.rounds.deck import list_deck
from riskdeck.rounds.models import Round, RoundRisk

SERIALIZED_RESULTS_QUERY = select(RoundResults.serialized_results).where(
    RoundResults.round_id == bindparam("round_id")
)
SCORES_QUERY = (
    select(col(RoundResults.scores_by_risk_id))
    .join(Round)
    .where(Round.review_id == bindparam("review_id"), Round.number == bindparam("round_number"))
)
MARK_PUBLISHED_STATEMENT = (
    update(Submission)
    .where(col(Submission.round_id) == bindparam("target_round_id"), ~col(Submission.is_published))
    .values(is_published=True)
    .execution_options(synchronize_session=False)
)


def build_store_statement() -> Insert:
    statement = insert(RoundResults)
    new_values = {
        name: statement.excluded[name] for name in ("serialized_results", "scores_by_risk_id")
    }
    return statement.on_conflict_do_update(
        index_elements=["round_id"], set_=new_values
    ).execution_options(dml_strategy="raw")


STORE_STATEMENT = build_store_statement()


async def get_serialized_results(session: AsyncSession, round_id: UUID) -> bytes:
    return (await session.exec(SERIALIZED_RESULTS_QUERY, params={"round_id": round_id})).one()


async def get_results(session: AsyncSession, round_id: UUID) -> Results:
    return Results.model_validate_json(await get_serialized_results(session, round_id))


async def publish_results(session: AsyncSession, review_round: Round) -> None:
    """Recompute a locked round's results from every member's latest submission, and store them."""
    totals_by_risk_id = await aggregate_ratings(session, review_round.id)
    previous_scores = await get_previous_scores(session, review_round)
    risks = [
        RiskRatings(
            risk.id, risk.title, totals_by_risk_id.get(risk.id), previous_scores.get(str(risk.id))
        )
        for risk in await list_deck(session, review_round.id)
    ]
    await session.exec(MARK_PUBLISHED_STATEMENT, params={"target_round_id": review_round.id})
    review_round.published_submission_count = review_round.submitted_count
    review_round.unpublished_submission_count = 0
    review_round.has_member_joined_since_publication = False
    results = score_risks(risks, review_round.submitted_count, is_closed=review_round.is_closed)
    await store_results(session, review_round, results)


async def add_risk_to_results(session: AsyncSession, review_round: Round, risk: RiskItem) -> None:
    """Give `risk` a row without figures. This publishes no submission."""
    results = await get_results(session, review_round.id)
    await store_results(
        session, review_round, insert_unrated_risk(results.risks, risk.id, risk.title)
    )


async def store_results(
    session: AsyncSession, review_round: Round, risks: list[RiskResult]
) -> None:
    results = Results(
        round_id=review_round.id,
        published_submission_count=review_round.published_submission_count,
        risks=risks,
    )
    review_round.extreme_risk_count = sum(risk.band is RiskBand.EXTREME for risk in risks)
    review_round.results_version += 1
    values = {
        "round_id": review_round.id,
        "serialized_results": results.model_dump_json().encode(),
        "scores_by_risk_id": {
            str(risk.risk_id): risk.score for risk in risks if risk.score is not None
        },
    }
    await session.exec(STORE_STATEMENT, params=values)


async def get_previous_scores(session: AsyncSession, review_round: Round) -> dict[str, float]:
    parameters = {"review_id": review_round.review_id, "round_number": review_round.number - 1}
    return (await session.exec(SCORES_QUERY, params=parameters)).first() or {}


async def list_score_history(session: AsyncSession, risk: RiskItem) -> list[ScoreHistoryEntry]:
    rows = await session.exec(
        select(Round.id, Round.number, col(RoundResults.scores_by_risk_id)[str(risk.id)].as_float())
        .join_from(RoundRisk, Round)
        .join(RoundResults)
        .where(RoundRisk.risk_id == risk.id)
        .order_by(col(Round.number))
    )
    return [
        ScoreHistoryEntry(
            round_id=round_id,
            round_number=round_number,
            score=score,
            # The bands' bounds are integers, so truncating a score never changes its band.
            band=None if score is None else get_band(Fraction(score)),
        )
        for round_id, round_number, score in rows
    ]
