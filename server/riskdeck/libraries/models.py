from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from riskdeck.clock import get_current_time
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.tables import TableModel, create_enum_type


class Library(TableModel, table=True):
    __tablename__ = "libraries"
    __table_args__ = (
        CheckConstraint("num_nonnulls(owner_id, built_in_key) = 1", name="owned_or_built_in"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    owner_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    built_in_key: BuiltInKey | None = Field(
        default=None, sa_type=create_enum_type(BuiltInKey), unique=True
    )
    updated_at: datetime = Field(default_factory=get_current_time)

    @property
    def built_in(self) -> bool:
        return self.built_in_key is not None


class RiskItem(TableModel, table=True):
    """A risk in a library, or in a review's snapshot. It keeps its id across rounds."""

    __tablename__ = "risk_items"
    __table_args__ = (
        CheckConstraint("num_nonnulls(library_id, review_id) = 1", name="in_library_or_review"),
        UniqueConstraint("library_id", "title_key"),
        UniqueConstraint("review_id", "title_key"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    library_id: UUID | None = Field(default=None, foreign_key="libraries.id", ondelete="CASCADE")
    review_id: UUID | None = Field(default=None, foreign_key="reviews.id", ondelete="CASCADE")
    title: str
    # The result of `get_title_key(title)`.
    title_key: str
    description: str = ""
    category: str = ""
    position: int
    # Whether a member added the risk in the deck, as opposed to its being copied from the library.
    is_added: bool = False
    # A retired risk is left out of the rounds that start afterwards.
    is_retired: bool = False
    created_by: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
