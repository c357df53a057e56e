from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.tables import TableModel


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    created_at: datetime = Field(default_factory=get_current_time)


class SignInCode(TableModel, table=True):
    """An address's current code and lockout state. The address need not have an account."""

    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str | None = None
    expires_at: datetime = Field(index=True)
    failed_attempt_count: int = 0
    locked_until: datetime | None = None


class UserSession(TableModel, table=True):
    __tablename__ = "user_sessions"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
