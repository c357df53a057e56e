import pytest

from tests.support.accounts import read_json
from tests.support.teams import create_review

# In the order of an export without scores, which is by title.
RISKS = [
    {"title": '"Quoted", with; separators', "description": "Line one\nLine two", "category": "A"},
    {"title": "'=already escaped", "description": "'Quoted'", "category": "A"},
    {"title": "+44 numbers stop working", "description": "", "category": ""},
    {"title": "-5% margin", "description": "- First\n- Second", "category": "-B"},
    {"title": "007", "description": "1.50", "category": "2027"},
    {"title": "=SUM(A1:A9)", "description": "=1+1", "category": "=C"},
    {"title": "@mentions are missed", "description": "", "category": "@D"},
    {"title": "Задержка поставки", "description": "Καθυστέρηση", "category": "Café"},
    {"title": "险" * 120, "description": "遅" * 500, "category": "類" * 60},
]


async def export_and_import(team, file_name):
    exported_file = await team.owner.get(f"{team.round_path}/{file_name}")
    files = {"file": (file_name, exported_file.content)}
    return read_json(await team.owner.post("/libraries/import", files=files))


async def create_review_with_risks(owner, risks):
    library = await owner.post_json("/libraries", {"name": "Register", "risks": risks})
    return await create_review(owner, library["id"])


@pytest.mark.parametrize("file_name", ["register.csv", "register.xlsx"])
@pytest.mark.parametrize("risks", [RISKS, RISKS[:1]])
async def test_unscored_register_imports_with_the_same_risks(account, file_name, risks):
    team = await create_review_with_risks(account, risks)

    preview = await export_and_import(team, file_name)

    assert (preview["risks"], preview["warnings"]) == (risks, [])


@pytest.mark.parametrize("file_name", ["register.csv", "register.xlsx"])
async def test_partly_scored_register_imports_with_the_same_risks(account, file_name):
    team = await create_review_with_risks(account, RISKS)
    await team.submit_answers(account, (5, 5), (4, 4), (3, 3))
    await team.close_round()

    preview = await export_and_import(team, file_name)

    assert (preview["risks"], preview["warnings"]) == (RISKS, [])


async def test_register_sheet_is_imported_even_if_the_actions_sheet_is_longer(account):
    team = await create_review_with_risks(account, RISKS[:1])
    for text in ("Call the supplier", "Review the contract", "Find a second source"):
        action = {"riskId": team.risk_ids[0], "text": text}
        await account.post_json(f"{team.review_path}/actions", action)

    assert (await export_and_import(team, "register.xlsx"))["risks"] == RISKS[:1]
