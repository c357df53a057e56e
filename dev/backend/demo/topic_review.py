"""Sam's new topic review, to which Alex has an unanswered invitation."""

from dev.backend.demo.backdating import backdate_timestamps
from dev.backend.demo.reviews import create_review, get_built_in_library
from dev.backend.demo.users import DemoUsers
from riskdeck.database import SessionFactory
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.reviews.enums import Cadence, ReviewType
from riskdeck.reviews.schemas import ReviewInput


async def create_topic_review(users: DemoUsers, session_factory: SessionFactory) -> None:
    owner = users["sam"]
    library = await get_built_in_library(owner, BuiltInKey.CYBERSECURITY)
    review_input = ReviewInput(
        title="Cyber health check",
        description="Where are we most exposed? The answers go into our insurance renewal.",
        type=ReviewType.TOPIC,
        cadence=Cadence.NONE,
        library_id=library.id,
    )
    review = await create_review(owner, review_input, [users["mei"], users["jonas"]])
    await review.send_invite(users["alex"].email)
    await backdate_timestamps(session_factory, days=1)
