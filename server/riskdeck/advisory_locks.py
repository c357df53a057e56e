from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, lock_key: str) -> None:
    """Wait for exclusive use of `lock_key`, across processes, until the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_key, 0))))
