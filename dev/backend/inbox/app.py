from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.templating import Jinja2Templates

from dev.backend.inbox.emails import ReceivedEmail

templates = Jinja2Templates(Path(__file__).parent / "templates")


def create_inbox_app(emails: Sequence[ReceivedEmail]) -> FastAPI:
    """Serve `emails`, to which the SMTP sink appends, as a page and as JSON, newest first."""
    app = FastAPI(openapi_url=None)

    @app.get("/")
    async def show_inbox(request: Request, email_id: UUID | None = None) -> Response:
        newest_email = emails[-1] if emails else None
        selected_email = next((email for email in emails if email.id == email_id), newest_email)
        context = {"emails": emails[::-1], "selected_email": selected_email}
        return templates.TemplateResponse(request, "inbox.html.jinja", context)

    @app.get("/emails")
    async def list_emails(recipient: str | None = None) -> list[ReceivedEmail]:
        return [email for email in reversed(emails) if recipient in (None, email.recipient)]

    @app.get("/emails/count")
    async def count_emails() -> int:
        return len(emails)

    return app
