import asyncio

from sqlmodel import delete, update

from riskdeck.libraries.models import Library, RiskItem
from riskdeck.libraries.seeding import seed_built_in_libraries
from tests.support.rows import dump_database, read_column


async def delete_libraries(session):
    await session.exec(delete(Library))
    await session.commit()


async def test_seeding_again_changes_nothing(session_factory, session):
    dump = await dump_database(session)

    await seed_built_in_libraries(session_factory)

    assert await dump_database(session) == dump


async def test_concurrent_workers_seed_one_copy(session_factory, session):
    await delete_libraries(session)

    await asyncio.gather(*(seed_built_in_libraries(session_factory) for _ in range(4)))

    assert len(await read_column(session, RiskItem.id)) == 180


async def test_library_ids_are_the_same_in_every_database(session_factory, session):
    library_ids = await read_column(session, Library.id)
    await delete_libraries(session)

    await seed_built_in_libraries(session_factory)

    assert await read_column(session, Library.id) == library_ids


async def test_outdated_content_is_replaced(session_factory, session):
    await session.exec(update(RiskItem).values(description="Outdated"))
    await session.commit()

    await seed_built_in_libraries(session_factory)

    assert "Outdated" not in await read_column(session, RiskItem.description)
