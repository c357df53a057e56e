"""Alex's weekly project review: two closed rounds, and an open one that waits only for Alex."""

from dev.backend.demo import project_opinions as opinions
from dev.backend.demo.backdating import backdate_timestamps
from dev.backend.demo.reviews import DemoReview, create_review, get_built_in_library
from dev.backend.demo.users import DemoUsers
from riskdeck.database import SessionFactory
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.libraries.schemas import RiskInput
from riskdeck.reviews.enums import Cadence, ReviewType
from riskdeck.reviews.schemas import ReviewInput

PARTICIPANT_NAMES = ["sam", "priya", "mei", "daniel", "jonas", "amara", "omar", "elena"]

SCANNERS_RISK = RiskInput(
    title=opinions.SCANNERS_FAIL,
    description="Steel racking blocks the wireless network in the far aisles, "
    "so pickers fall back on paper and orders leave late.",
    category="Delivery",
)
DRIVERS_RISK = RiskInput(
    title=opinions.DRIVERS_SHORT,
    description="The haulier has confirmed only half of the lorries, "
    "so stock could be split between two sites on Monday morning.",
    category="Suppliers",
)


async def create_project_review(users: DemoUsers, session_factory: SessionFactory) -> None:
    owner = users["alex"]
    leaving_member = users["tom"]
    participants = [users[name] for name in PARTICIPANT_NAMES]
    all_members = [*participants, owner, leaving_member]
    library = await get_built_in_library(owner, BuiltInKey.PROJECTS)
    review_input = ReviewInput(
        title="Warehouse move",
        description="What could stop us opening the new warehouse on time? "
        "Please submit before the weekly project meeting.",
        type=ReviewType.PROJECT,
        cadence=Cadence.WEEKLY,
        library_id=library.id,
    )

    review = await create_review(owner, review_input, [*participants, leaving_member])
    await review.submit_responses(all_members, opinions.FIRST_ROUND_OPINIONS)
    await backdate_timestamps(session_factory, days=7)
    await review.close_round()

    await review.start_next_round()
    await review.add_risk(users["mei"], SCANNERS_RISK)
    await review.submit_responses(all_members, opinions.SECOND_ROUND_OPINIONS)
    await add_actions(review, users)
    await backdate_timestamps(session_factory, days=7)
    await review.close_round()
    await review.retire_risk(opinions.PERMIT_HELD_UP)
    await leaving_member.send_request("POST", f"{review.path}/leave")

    await review.start_next_round()
    await review.send_invite("noor@example.com")
    await review.add_risk(users["daniel"], DRIVERS_RISK)
    await review.submit_responses(participants, opinions.THIRD_ROUND_OPINIONS)
    await backdate_timestamps(session_factory, days=2)


async def add_actions(review: DemoReview, users: DemoUsers) -> None:
    completed_action = await review.add_action(
        opinions.SCOPE_GROWS,
        "Agree a change freeze with the sponsor",
        users["alex"],
        due_in_days=-6,
    )
    await review.complete_action(completed_action)
    await review.add_action(
        opinions.SUPPLIER_LATE,
        "Get a firm delivery date for the conveyors",
        users["alex"],
        due_in_days=-2,
    )
    await review.add_action(
        opinions.SUPPLIER_LATE, "Ask a second supplier for a quote", users["daniel"], due_in_days=4
    )
    await review.add_action(
        opinions.SCANNERS_FAIL,
        "Survey the wireless signal with the racks full",
        users["mei"],
        due_in_days=6,
    )
    await review.add_action(
        opinions.DATA_LOST,
        "Rehearse the stock data transfer on a copy",
        users["sam"],
        due_in_days=13,
    )
