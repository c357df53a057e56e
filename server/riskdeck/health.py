from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from riskdeck.database import DatabaseSession
from riskdeck.schemas import OutputModel

router = APIRouter(tags=["health"])


class Health(OutputModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    """Succeeds when the database answers."""
    await session.exec(select(1))
    return Health()
