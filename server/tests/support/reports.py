import csv
from datetime import UTC, date, datetime
from io import BytesIO, StringIO
from uuid import uuid4

from openpyxl import load_workbook
from pypdf import PdfReader

from riskdeck.reports.report import Report, ReportAction, ReportRisk
from riskdeck.reviews.enums import ReviewType
from riskdeck.rounds.schemas import RoundSummary


def build_unscored_risk(**fields):
    defaults = {"risk_id": uuid4(), "title": "Unscored risk", "description": "", "category": ""}
    return ReportRisk(**{**defaults, **fields})


def build_scored_risk(rank=1, **fields):
    """By default, a high risk that three people rated, with mean likelihood 3 and impact 4."""
    defaults = {
        "rank": rank,
        "title": f"Risk {rank}",
        "relevance_percent": 100,
        "rater_count": 3,
        "mean_likelihood": 3,
        "mean_impact": 4,
        "cell": {"likelihood": 3, "impact": 4},
        "score": 12,
        "band": "high",
        "spread": 1.5,
        "is_low_consensus": False,
    }
    return build_unscored_risk(**{**defaults, **fields})


def build_scored_risks(risk_count):
    return [build_scored_risk(rank) for rank in range(1, risk_count + 1)]


def build_action(**fields):
    defaults = {
        "text": "Find a second supplier",
        "risk_title": "Risk 1",
        "assignee_name": "Mina",
        "due_date": None,
        "is_completed": False,
    }
    return ReportAction(**{**defaults, **fields})


def build_closed_round(**fields):
    defaults = {
        "id": uuid4(),
        "review_id": uuid4(),
        "number": 1,
        "status": "closed",
        "opened_at": datetime(2027, 1, 4, tzinfo=UTC),
        "closed_at": datetime(2027, 1, 6, tzinfo=UTC),
        "reopened_at": None,
        "reminded_at": None,
        "submitted_count": 3,
        "member_count": 9,
        "risk_count": 1,
        "unpublished_submission_count": 0,
        "submissions_until_update": None,
    }
    return RoundSummary(**{**defaults, **fields})


def build_open_round(**fields):
    return build_closed_round(status="open", closed_at=None, **fields)


def build_report(*risks, **fields):
    """By default, a closed first round with one risk, exported on 8 January 2027."""
    defaults = {
        "review_title": "Q3 Project",
        "review_description": "",
        "review_type": ReviewType.PROJECT,
        "review_round": build_closed_round(),
        "published_submission_count": 3,
        "risks": list(risks) or [build_scored_risk()],
        "actions": [],
        "export_date": date(2027, 1, 8),
    }
    return Report(**{**defaults, **fields})


def read_pdf_pages(content):
    """Return the text of each page, with each run of whitespace as one space."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(content)).pages]


def read_csv_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def read_workbook(content):
    return load_workbook(BytesIO(content))
