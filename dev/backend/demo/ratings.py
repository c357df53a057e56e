"""Generates individual responses that scatter around a team's opinion of each risk."""

from dataclasses import dataclass
from random import Random

from riskdeck.libraries.schemas import Risk
from riskdeck.responses.schemas import MAX_RATING, MIN_RATING, ResponseInput

MEMBER_STANDARD_DEVIATION = 0.45
ROUND_STANDARD_DEVIATION = 0.08


@dataclass(frozen=True)
class TeamOpinion:
    likelihood: float
    impact: float
    relevance_probability: float
    # Alternate members rate this many points above and below the means, which lowers consensus.
    disagreement: float = 0


OpinionsByTitle = dict[str, TeamOpinion]

DEFAULT_OPINION = TeamOpinion(likelihood=1.7, impact=2.2, relevance_probability=0.1)


def generate_response(
    risk: Risk, opinion: TeamOpinion, member_index: int, round_number: int
) -> ResponseInput:
    # The seeds make every load identical, and keep a member's view steady from round to round.
    member_random = Random(f"{risk.title} {member_index}")
    round_random = Random(f"{risk.title} {member_index} {round_number}")
    if member_random.random() > opinion.relevance_probability:
        return ResponseInput(risk_id=risk.id, relevant=False)

    offset = opinion.disagreement if member_index % 2 else -opinion.disagreement

    def generate_rating(team_mean: float) -> int:
        member_mean = member_random.gauss(team_mean + offset, MEMBER_STANDARD_DEVIATION)
        rating = round(round_random.gauss(member_mean, ROUND_STANDARD_DEVIATION))
        return min(max(rating, MIN_RATING), MAX_RATING)

    return ResponseInput(
        risk_id=risk.id,
        relevant=True,
        likelihood=generate_rating(opinion.likelihood),
        impact=generate_rating(opinion.impact),
    )
