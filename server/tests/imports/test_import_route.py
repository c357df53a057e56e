import threading
from unittest.mock import ANY

import pytest

from riskdeck.imports import service
from riskdeck.imports.text_reader import read_text
from tests.support.accounts import read_error, read_json
from tests.support.imports import post_file, post_text, read_sample

MEGABYTE = 1024 * 1024


async def test_preview_counts_indexes_from_cell_a1_with_blanks(account):
    preview = read_json(await post_text(account, "\n\tRisk\t\tCategory\n\tFire\t\tSite"))

    assert preview == {
        "risks": [{"title": "Fire", "description": "", "category": "Site"}],
        "warnings": [],
        "sheets": ["Sheet 1"],
        "columns": [
            {"index": 1, "letter": "B", "header": "Risk", "sample": "Fire"},
            {"index": 3, "letter": "D", "header": "Category", "sample": "Site"},
        ],
        "rows": [{"index": 1, "text": "Risk · Category"}, {"index": 2, "text": "Fire · Site"}],
        "sheetIndex": 0,
        "headerRowIndex": 1,
        "titleColumnIndex": 1,
        "descriptionColumnIndex": None,
        "categoryColumnIndex": 3,
    }


async def test_form_fields_override_the_suggestions(account):
    response = await post_file(
        account,
        read_sample("second-sheet-merged-cells.xlsx"),
        sheetIndex=1,
        headerRowIndex=9,
        titleColumnIndex=2,
        descriptionColumnIndex=3,
        categoryColumnIndex=-1,
    )

    assert read_json(response)["risks"] == [
        {"title": "People", "description": "Staff decline to relocate", "category": ""}
    ]


async def test_preview_saves_nothing(account):
    read_json(await post_file(account, read_sample("clean.csv")))

    assert [library["builtIn"] for library in await account.get_json("/libraries")] == [True] * 6


@pytest.mark.parametrize("filename", ["clean.csv", "description-only-long-duplicate.csv"])
async def test_library_accepts_the_previewed_risks_unchanged(account, filename):
    risks = read_json(await post_file(account, read_sample(filename)))["risks"]

    library = await account.post_json("/libraries", {"name": "Imported", "risks": risks})

    assert library["risks"] == [{"id": ANY, **risk} for risk in risks]


@pytest.mark.parametrize("filename", ["register.csv", "register.xlsx"])
async def test_export_imports_back_with_the_same_titles(create_team, filename):
    titles = [
        "=SUM(A1)",
        "+1 day",
        "- Late",
        "@home",
        "'=quoted",
        "1. First",
        'A "b", c',
        "数据泄露",
    ]
    team = await create_team(member_count=1, risk_titles=titles)
    export = await team.owner.get(f"{team.round_path}/{filename}")

    preview = read_json(await post_file(team.owner, export.content, filename))

    assert sorted(risk["title"] for risk in preview["risks"]) == sorted(titles)


async def test_parsing_runs_off_the_event_loop(account, monkeypatch):
    parser_threads = []

    def record_thread(text):
        parser_threads.append(threading.current_thread())
        return read_text(text)

    monkeypatch.setattr(service, "read_text", record_thread)

    await post_file(account, b"Fire")

    assert parser_threads[0] is not threading.current_thread()


async def test_pasted_text_over_1_mb_is_accepted(account):
    text = "\n".join(f"供应商 {number}\t{'险' * 400}" for number in range(1_000))

    assert len(read_json(await post_text(account, text))["risks"]) == 1_000


@pytest.mark.parametrize("size", [5 * MEGABYTE + 1, 6 * MEGABYTE])
async def test_file_over_5_mb_is_refused(account, size):
    response = await post_file(account, b"x" * size)

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["detail"] == "This file is over the limit of 5 MB"


async def test_missing_sheet_is_refused(account):
    response = await post_text(account, "Fire", sheetIndex=1)

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["field"] == "sheetIndex"


async def test_empty_text_is_refused(account):
    assert read_error(await post_text(account, "")) == (422, "invalid_input")


async def test_file_together_with_text_is_refused(account):
    assert read_error(await post_file(account, b"Fire", text="Flood")) == (422, "invalid_input")


async def test_preview_requires_sign_in(client):
    assert read_error(await post_text(client, "Fire")) == (401, "unauthorized")
