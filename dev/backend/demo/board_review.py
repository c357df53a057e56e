"""A closed board review that Priya facilitated and Alex took part in."""

from dev.backend.demo.backdating import backdate_timestamps
from dev.backend.demo.ratings import TeamOpinion
from dev.backend.demo.reviews import create_review, get_built_in_library
from dev.backend.demo.users import DemoUsers
from riskdeck.database import SessionFactory
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.reviews.enums import Cadence, ReviewType
from riskdeck.reviews.schemas import ReviewInput, ReviewUpdate

PARTICIPANT_NAMES = ["alex", "grace", "richard", "ingrid", "hiro", "amara", "omar", "elena"]

CYBER_ATTACK = "A cyber attack stops the business"
KEY_PERSON_LEAVES = "A key person leaves with no successor"

OPINIONS = {
    "A downturn cuts demand": TeamOpinion(3.1, 4.0, 0.9),
    "A competitor wins our customers": TeamOpinion(3.2, 3.0, 0.8),
    "New technology makes our offer obsolete": TeamOpinion(2.8, 3.6, 0.9, disagreement=1.3),
    "A major investment fails to pay off": TeamOpinion(2.1, 3.9, 0.6),
    "We run short of cash": TeamOpinion(1.8, 4.9, 0.7),
    "Costs rise faster than our prices": TeamOpinion(4.7, 3.9, 1.0),
    "A large customer fails to pay": TeamOpinion(2.0, 2.9, 0.6),
    "Interest or exchange rates move against us": TeamOpinion(3.9, 2.0, 0.7),
    "Fraud or theft goes unnoticed": TeamOpinion(1.9, 2.1, 0.5),
    "We lose a major customer": TeamOpinion(2.9, 4.8, 0.9),
    "Bad publicity damages our reputation": TeamOpinion(2.3, 3.2, 0.8, disagreement=1.2),
    KEY_PERSON_LEAVES: TeamOpinion(3.8, 3.8, 0.9),
    "We cannot hire or keep skilled people": TeamOpinion(4.1, 2.9, 0.8),
    "Someone is seriously hurt at work": TeamOpinion(1.1, 4.8, 0.6),
    "A critical supplier fails": TeamOpinion(3.0, 3.9, 0.7),
    "Fire or flood closes a main site": TeamOpinion(1.1, 3.9, 0.6),
    "Essential equipment breaks down": TeamOpinion(2.9, 1.3, 0.5),
    CYBER_ATTACK: TeamOpinion(4.1, 4.9, 1.0),
    "Confidential data is leaked": TeamOpinion(2.2, 4.1, 0.8),
    "A new law raises our costs": TeamOpinion(4.7, 1.8, 0.6),
}


async def create_board_review(users: DemoUsers, session_factory: SessionFactory) -> None:
    owner = users["priya"]
    participants = [users[name] for name in PARTICIPANT_NAMES]
    library = await get_built_in_library(owner, BuiltInKey.GENERAL_BUSINESS)
    review_input = ReviewInput(
        title="Board risk review",
        description="The principal risks to next year’s plan, as the directors see them.",
        type=ReviewType.BOARD,
        cadence=Cadence.QUARTERLY,
        library_id=library.id,
    )
    review = await create_review(owner, review_input, participants)
    await owner.send_request("PATCH", review.path, ReviewUpdate(is_owner_facilitating=True))
    await review.submit_responses(participants, OPINIONS)
    await backdate_timestamps(session_factory, days=9)

    await review.close_round()
    await review.add_action(
        CYBER_ATTACK,
        "Rehearse a ransomware attack with the executive team",
        users["alex"],
        due_in_days=21,
    )
    await review.add_action(
        KEY_PERSON_LEAVES, "Name a deputy for each executive role", users["grace"], due_in_days=40
    )
    await backdate_timestamps(session_factory, days=12)
