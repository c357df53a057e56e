from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, exists, func, insert, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.accounts.models import User
from riskdeck.clock import get_current_time
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.libraries.models import Library, RiskItem
from riskdeck.libraries.schemas import LibraryDetail, LibraryInput, LibrarySummary, Risk, RiskInput
from riskdeck.libraries.titles import get_title_key
from riskdeck.reviews.enums import ReviewStatus
from riskdeck.reviews.models import Review


def is_readable_by(user: User) -> ColumnElement[bool]:
    return or_(Library.owner_id == user.id, col(Library.built_in_key).is_not(None))


async def list_libraries(session: AsyncSession, user: User) -> list[LibrarySummary]:
    """Return the user's libraries, latest edit first, then the built-in ones in enum order."""
    count_query = select(func.count()).where(RiskItem.library_id == Library.id).scalar_subquery()
    rows = await session.exec(
        select(Library, count_query)
        .where(is_readable_by(user))
        .order_by(col(Library.built_in_key).nulls_first(), col(Library.updated_at).desc())
    )
    return [build_library_summary(library, risk_count) for library, risk_count in rows]


async def get_readable_library(session: AsyncSession, user: User, library_id: UUID) -> Library:
    result = await session.exec(
        select(Library).where(Library.id == library_id, is_readable_by(user))
    )
    library = result.first()
    if library is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No library found")
    return library


async def lock_own_library(session: AsyncSession, user: User, library_id: UUID) -> Library:
    result = await session.exec(
        select(Library)
        .where(Library.id == library_id, Library.owner_id == user.id)
        .with_for_update()
    )
    library = result.first()
    if library is None:
        # A library that is readable without being the user's own is built in.
        await get_readable_library(session, user, library_id)
        raise ApiError(ErrorCode.FORBIDDEN, "Built-in libraries cannot be changed")
    return library


async def get_library_detail(session: AsyncSession, library: Library) -> LibraryDetail:
    risks = await list_library_risks(session, library)
    return LibraryDetail(**dict(build_library_summary(library, len(risks))), risks=risks)


async def list_library_risks(session: AsyncSession, library: Library) -> list[Risk]:
    rows = await session.exec(
        select(RiskItem.id, RiskItem.title, RiskItem.description, RiskItem.category)
        .where(RiskItem.library_id == library.id)
        .order_by(col(RiskItem.position))
    )
    return [Risk.model_validate(row) for row in rows]


async def save_library(session: AsyncSession, library: Library, content: LibraryInput) -> None:
    """Replace the name and risks of `library`, which is either new or locked."""
    ensure_unique_titles(content.risks)
    library.name = content.name
    library.updated_at = get_current_time()
    session.add(library)
    await session.flush()
    await session.exec(delete(RiskItem).where(col(RiskItem.library_id) == library.id))
    risk_rows = [
        {
            **dict(risk),
            "id": uuid4(),
            "library_id": library.id,
            "title_key": get_title_key(risk.title),
            "position": position,
            "created_by": library.owner_id,
        }
        for position, risk in enumerate(content.risks)
    ]
    if risk_rows:
        await session.exec(insert(RiskItem), params=risk_rows)


async def delete_library(session: AsyncSession, library: Library) -> None:
    """Delete a locked `library`. Archived reviews lose their link to it but keep their snapshot."""
    is_in_use = exists().where(
        col(Review.library_id) == library.id, col(Review.status) == ReviewStatus.ACTIVE
    )
    if await session.scalar(select(is_in_use)):
        raise ApiError(ErrorCode.LIBRARY_IN_USE, "Library in use")
    await session.delete(library)


def ensure_unique_titles(risks: Sequence[RiskInput]) -> None:
    numbers_by_title_key: dict[str, int] = {}
    for number, risk in enumerate(risks, start=1):
        first_number = numbers_by_title_key.setdefault(get_title_key(risk.title), number)
        if first_number != number:
            detail = f"Risks {first_number} and {number} have the same title: “{risk.title}”"
            raise ApiError(ErrorCode.DUPLICATE_TITLE, detail, field="risks")


def build_library_summary(library: Library, risk_count: int) -> LibrarySummary:
    return LibrarySummary(
        id=library.id,
        name=library.name,
        built_in=library.built_in,
        built_in_key=library.built_in_key,
        risk_count=risk_count,
    )
