from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.mail.enums import EmailKind, EmailStatus
from riskdeck.tables import TableModel, create_enum_type

# A row that stays queued for this long belongs to a process that stopped before it could send.
QUEUED_EMAIL_TIMEOUT = timedelta(minutes=10)


class EmailLog(TableModel, table=True):
    """One attempt to send an email. The limits on codes, invites and matrices count these rows."""

    __tablename__ = "email_logs"
    __table_args__ = (
        Index(None, "to_email", "kind", "created_at"),
        Index(None, "sender_id", "kind", "created_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: EmailKind = Field(sa_type=create_enum_type(EmailKind))
    status: EmailStatus = Field(default=EmailStatus.QUEUED, sa_type=create_enum_type(EmailStatus))
    to_email: str
    # The user whose request caused the email.
    sender_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL")
    review_id: UUID | None = Field(default=None, foreign_key="reviews.id", ondelete="CASCADE")
    round_id: UUID | None = Field(default=None, foreign_key="rounds.id", ondelete="CASCADE")
    created_at: datetime = Field(default_factory=get_current_time)
    sent_at: datetime | None = None
