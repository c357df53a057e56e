"""The database holds these rules even against code that bypasses the services."""

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from riskdeck.libraries.models import RiskItem
from riskdeck.members.models import ReviewMember
from riskdeck.responses.models import RiskResponse, Submission
from riskdeck.reviews.models import Review
from riskdeck.rounds.models import Round


@pytest.mark.parametrize(
    ("table", "values", "constraint_name"),
    [
        (Round, {"status": "open", "closed_at": None}, "uq_rounds_open"),
        (Round, {"number": 1}, "uq_rounds_review_id_number"),
        (Review, {"status": "archived"}, "ck_reviews_code_while_active"),
        (ReviewMember, {"role": "owner"}, "uq_review_members_owner"),
        (ReviewMember, {"email": "ada@example.com"}, "uq_review_members_review_id_email"),
        (RiskResponse, {"likelihood": 6}, "ck_risk_responses_likelihood_range"),
        (RiskResponse, {"impact": 0}, "ck_risk_responses_impact_range"),
        (RiskResponse, {"relevant": False}, "ck_risk_responses_rated_only_if_relevant"),
        (Submission, {"likelihoods": [None, 6]}, "ck_submissions_rating_range"),
        (Submission, {"impacts": [1]}, "ck_submissions_impact_count"),
    ],
)
async def test_constraint_rejects_invalid_row(team, session, table, values, constraint_name):
    await team.submit_answers(team.owner, (1, 1), (2, 2))
    await team.advance_round()

    with pytest.raises(IntegrityError, match=constraint_name):
        await session.exec(update(table).values(values))


async def test_member_has_one_response_per_risk(team, session):
    await team.put_answers(team.owner, (1, 1), (2, 2))

    with pytest.raises(IntegrityError, match="pk_risk_responses"):
        await session.exec(update(RiskResponse).values(risk_id=team.risk_ids[0]))


async def test_titles_are_unique_within_review(team, session):
    statement = update(RiskItem).filter_by(review_id=team.review_id).values(title_key="same")

    with pytest.raises(IntegrityError, match="uq_risk_items_review_id_title_key"):
        await session.exec(statement)
