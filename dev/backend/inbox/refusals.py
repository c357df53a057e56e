"""Lets an end-to-end test make the sink refuse a user who has already signed in by email."""

from fastapi import APIRouter


def create_refusals_router(refused_recipients: set[str]) -> APIRouter:
    router = APIRouter(prefix="/refused-recipients")

    @router.put("/{recipient}", status_code=204)
    async def refuse_recipient(recipient: str) -> None:
        refused_recipients.add(recipient)

    @router.delete("/{recipient}", status_code=204)
    async def accept_recipient(recipient: str) -> None:
        refused_recipients.discard(recipient)

    return router
