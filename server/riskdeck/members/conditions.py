"""SQL conditions on a `ReviewMember` row. They take the parameters `review_id` and `round_id`."""

from sqlalchemy import bindparam
from sqlmodel import and_, col, select

from riskdeck.members.enums import MemberRole
from riskdeck.members.models import ReviewMember
from riskdeck.responses.models import Submission
from riskdeck.reviews.models import Review

IS_IN_REVIEW = col(ReviewMember.review_id) == bindparam("review_id")
IS_OWNER = col(ReviewMember.role) == MemberRole.OWNER
IS_FACILITATOR = and_(
    IS_OWNER,
    select(Review.is_owner_facilitating)
    .where(Review.id == bindparam("review_id"))
    .scalar_subquery(),
)
# PostgreSQL hashes this subquery once. With EXISTS, and no statistics on a new round, it would
# scan the round's submissions again for each member.
HAS_SUBMITTED = col(ReviewMember.user_id).in_(
    select(Submission.user_id).where(Submission.round_id == bindparam("round_id")).correlate(None)
)
IS_PENDING = and_(
    IS_IN_REVIEW, col(ReviewMember.user_id).is_not(None), ~IS_FACILITATOR, ~HAS_SUBMITTED
)
