from pathlib import Path
from uuid import UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.advisory_locks import acquire_advisory_lock
from riskdeck.database import SessionFactory
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.libraries.models import Library
from riskdeck.libraries.schemas import LibraryInput
from riskdeck.libraries.service import get_library_detail, save_library

BUILT_IN_DIRECTORY = Path(__file__).parent / "built_in"
# Ids derive from this namespace, so a built-in library has the same id in every database.
BUILT_IN_ID_NAMESPACE = UUID("7d0c3f56-41b8-4a7e-9c25-e6b1a8d94f03")


async def seed_built_in_libraries(session_factory: SessionFactory) -> None:
    """Make the built-in libraries match their data files. Every worker runs this at start-up."""
    async with session_factory.begin() as session:
        await acquire_advisory_lock(session, "seed_built_in_libraries")
        for built_in_key in BuiltInKey:
            await seed_library(session, built_in_key)


async def seed_library(session: AsyncSession, built_in_key: BuiltInKey) -> None:
    content = read_built_in_library(built_in_key)
    library_id = uuid5(BUILT_IN_ID_NAMESPACE, built_in_key)
    library = await session.get(Library, library_id) or Library(
        id=library_id, name=content.name, built_in_key=built_in_key
    )
    stored_library = await get_library_detail(session, library)
    if LibraryInput.model_validate(stored_library.model_dump()) != content:
        await save_library(session, library, content)


def read_built_in_library(built_in_key: BuiltInKey) -> LibraryInput:
    data_file = BUILT_IN_DIRECTORY / f"{built_in_key}.json"
    return LibraryInput.model_validate_json(data_file.read_bytes())
