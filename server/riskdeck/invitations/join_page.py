from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from riskdeck.members.join_codes import JOIN_CODE_LENGTH
from riskdeck.members.schemas import normalize_join_code
from riskdeck.settings import SettingsDependency
from riskdeck.templating import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(tags=["invitations"])


# With HTMLResponse as `response_class`, OpenAPI would describe the errors as HTML too.
@router.get(
    "/join/{code}", response_class=Response, responses={200: {"content": {"text/html": {}}}}
)
async def get_join_page(code: str, settings: SettingsDependency) -> HTMLResponse:
    """Link to the app's Join screen. Nothing is looked up, so the page reveals no valid code."""
    join_code = normalize_join_code(code)
    page = render_template(
        "join.html",
        join_code=join_code,
        is_well_formed=is_well_formed(join_code),
        app_url=f"{settings.app_link_prefix}join/{join_code}",
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)


def is_well_formed(join_code: str) -> bool:
    return len(join_code) == JOIN_CODE_LENGTH and join_code.isascii() and join_code.isalnum()
