from typing import Annotated

from fastapi import APIRouter, Depends, Response, status

from riskdeck.accounts.dependencies import lock_current_user
from riskdeck.database import DatabaseSession
from riskdeck.mail.service import MailerDependency
from riskdeck.reports import service
from riskdeck.reports.file_names import build_content_disposition, build_file_name
from riskdeck.reports.image.renderer import render_matrix_png
from riskdeck.reports.matrix_email import render_matrix_email
from riskdeck.reports.pdf.renderer import render_report_pdf
from riskdeck.reports.render_pool import run_renderer
from riskdeck.reports.report import Report
from riskdeck.reports.spreadsheets.csv_renderer import render_register_csv
from riskdeck.reports.spreadsheets.xlsx_renderer import render_register_xlsx
from riskdeck.rounds.dependencies import MemberRound

PNG_TYPE = "image/png"
PDF_TYPE = "application/pdf"
XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
CSV_TYPE = "text/csv"

router = APIRouter(prefix="/rounds/{round_id}", tags=["reports"], default_response_class=Response)


async def get_member_report(session: DatabaseSession, access: MemberRound) -> Report:
    report = await service.load_report(session, access)
    # Ending the transaction returns the connection to the pool before rendering starts.
    await session.commit()
    return report


MemberReport = Annotated[Report, Depends(get_member_report)]


def describe_download(media_type: str) -> dict[int | str, dict[str, object]]:
    """Return the OpenAPI `responses` of a route that returns a file."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def build_download(content: bytes, media_type: str, file_name: str) -> Response:
    headers = {"Content-Disposition": build_content_disposition(file_name)}
    return Response(content, media_type=media_type, headers=headers)


@router.get("/matrix.png", responses=describe_download(PNG_TYPE))
async def get_matrix_image(report: MemberReport) -> Response:
    content = await run_renderer(render_matrix_png, report)
    return build_download(content, PNG_TYPE, build_file_name(report, "matrix.png"))


@router.get("/report.pdf", responses=describe_download(PDF_TYPE))
async def get_report(report: MemberReport) -> Response:
    content = await run_renderer(render_report_pdf, report)
    return build_download(content, PDF_TYPE, build_file_name(report, "report.pdf"))


@router.get("/register.xlsx", responses=describe_download(XLSX_TYPE))
async def get_register_workbook(report: MemberReport) -> Response:
    content = await run_renderer(render_register_xlsx, report)
    return build_download(content, XLSX_TYPE, build_file_name(report, "register.xlsx"))


@router.get("/register.csv", responses=describe_download(CSV_TYPE))
async def get_register_csv(report: MemberReport) -> Response:
    content = await run_renderer(render_register_csv, report)
    return build_download(content, CSV_TYPE, build_file_name(report, "register.csv"))


@router.post(
    "/email", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(lock_current_user)]
)
async def email_matrix(
    session: DatabaseSession, access: MemberRound, mailer: MailerDependency
) -> None:
    """Email the matrix and the ranked list to the caller."""
    email_log = await service.reserve_matrix_email(session, access)
    report = await service.load_report(session, access)
    await session.commit()
    await mailer.send_email(email_log, await run_renderer(render_matrix_email, report))
