from uuid import UUID

from fastapi import APIRouter

from riskdeck.accounts.dependencies import CurrentUser, LockedCurrentUser
from riskdeck.database import DatabaseSession
from riskdeck.libraries import service
from riskdeck.libraries.models import Library
from riskdeck.libraries.schemas import LibraryDetail, LibraryInput, LibrarySummary

router = APIRouter(tags=["libraries"])


@router.get("/libraries")
async def list_libraries(user: CurrentUser, session: DatabaseSession) -> list[LibrarySummary]:
    return await service.list_libraries(session, user)


@router.post("/libraries")
async def create_library(
    body: LibraryInput, user: LockedCurrentUser, session: DatabaseSession
) -> LibraryDetail:
    library = Library(name=body.name, owner_id=user.id)
    await service.save_library(session, library, body)
    await session.commit()
    return await service.get_library_detail(session, library)


@router.get("/libraries/{library_id}")
async def get_library(
    library_id: UUID, user: CurrentUser, session: DatabaseSession
) -> LibraryDetail:
    library = await service.get_readable_library(session, user, library_id)
    return await service.get_library_detail(session, library)


@router.put("/libraries/{library_id}")
async def replace_library(
    library_id: UUID, body: LibraryInput, user: LockedCurrentUser, session: DatabaseSession
) -> LibraryDetail:
    library = await service.lock_own_library(session, user, library_id)
    await service.save_library(session, library, body)
    await session.commit()
    return await service.get_library_detail(session, library)


@router.delete("/libraries/{library_id}", status_code=204)
async def delete_library(
    library_id: UUID, user: LockedCurrentUser, session: DatabaseSession
) -> None:
    library = await service.lock_own_library(session, user, library_id)
    await service.delete_library(session, library)
    await session.commit()
