import pytest

from riskdeck.reports import router
from tests.support.accounts import read_error
from tests.support.reports import read_csv_rows, read_pdf_pages, read_workbook
from tests.support.teams import NOT_RELEVANT

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
FIGURE_HEADERS = ["Rank", "Score", "Band", "Likelihood", "Impact", "Spread"]


async def download_file(team, file_name):
    response = await team.participant.get(f"{team.round_path}/{file_name}")
    return response.raise_for_status()


async def download_first_figures(team):
    first_row = read_csv_rows((await download_file(team, "register.csv")).content)[0]
    return [first_row[header] for header in FIGURE_HEADERS]


async def submit_first_answers(team, *answers):
    for member, answer in zip(team.members, answers, strict=False):
        await team.submit_answers(member, answer)


@pytest.mark.parametrize(
    ("file_name", "content_type", "signature"),
    [
        ("matrix.png", "image/png", b"\x89PNG"),
        ("report.pdf", "application/pdf", b"%PDF"),
        ("register.xlsx", XLSX_TYPE, b"PK\x03\x04"),
        ("register.csv", "text/csv; charset=utf-8", b"\xef\xbb\xbfR"),
    ],
)
async def test_file_is_available_before_any_submission(team, file_name, content_type, signature):
    response = await download_file(team, file_name)

    assert (response.headers["Content-Type"], response.content[:4]) == (content_type, signature)


@pytest.mark.parametrize("file_name", ["matrix.png", "report.pdf", "register.xlsx", "register.csv"])
async def test_outsider_cannot_download(team, account, file_name):
    assert read_error(await account.get(f"{team.round_path}/{file_name}")) == (404, "not_found")


async def test_file_is_named_after_the_review(create_team):
    team = await create_team(title='Café "Ω"')

    response = await download_file(team, "register.csv")

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="Cafe-round-1-register.csv"; '
        "filename*=UTF-8''Caf%C3%A9-%CE%A9-round-1-register.csv"
    )


async def test_file_is_not_cacheable(team):
    assert (await download_file(team, "register.csv")).headers["Cache-Control"] == "no-store"


async def test_register_holds_the_published_figures(team):
    await submit_first_answers(team, (4, 5), (2, 3), NOT_RELEVANT)

    assert await download_first_figures(team) == ["1", "12.0", "High", "3.0", "4.0", "7.0"]


async def test_unpublished_submission_does_not_change_the_register(create_team):
    team = await create_team(member_count=6)
    await submit_first_answers(team, (2, 2), (2, 2), (2, 2), (5, 5))

    assert await download_first_figures(team) == ["1", "4.0", "Low", "2.0", "2.0", "0.0"]


async def test_report_states_that_a_submission_is_unpublished(create_team):
    team = await create_team(member_count=6)
    await submit_first_answers(team, (2, 2), (2, 2), (2, 2), (5, 5))

    pages = read_pdf_pages((await download_file(team, "report.pdf")).content)

    assert "Includes 3 of 4 submissions. Next update after 2 more submissions." in pages[0]


async def test_single_rating_is_withheld_while_the_round_is_open(team):
    await submit_first_answers(team, (4, 5), NOT_RELEVANT, NOT_RELEVANT)

    assert await download_first_figures(team) == ["", "", "", "", "", ""]


async def test_single_rating_is_exported_after_the_round_closes(team):
    await submit_first_answers(team, (4, 5), NOT_RELEVANT, NOT_RELEVANT)
    await team.close_round()

    assert await download_first_figures(team) == ["1", "20.0", "Extreme", "4.0", "5.0", "0.0"]


async def test_workbook_lists_the_actions_of_the_review(team):
    owner_member_id = (await team.get_review())["members"][0]["id"]
    action = {"riskId": team.risk_ids[0], "text": "Cut scope", "assigneeId": owner_member_id}
    await team.owner.post_json(f"{team.review_path}/actions", action)

    workbook = read_workbook((await download_file(team, "register.xlsx")).content)

    assert list(workbook["Actions"].values) == [
        ("Action", "Related risk", "Assignee", "Due date", "Status"),
        ("Cut scope", "Budget overrun", "User 1", None, "Open"),
    ]


async def test_rendering_holds_no_database_connection(team, session, monkeypatch):
    def render_connection_count(_report):
        return str(session.bind.pool.checkedout()).encode()

    monkeypatch.setattr(router, "render_report_pdf", render_connection_count)

    assert (await download_file(team, "report.pdf")).content == b"0"
