import re

from riskdeck.members import join_codes
from tests.support.accounts import read_error, read_json
from tests.support.teams import build_review_input, create_review, insert_library


async def test_new_review_has_open_first_round(create_team):
    team = await create_team(member_count=1)

    summary = await team.get_round()

    assert (summary["number"], summary["status"], summary["riskCount"]) == (1, "open", 3)
    assert await team.get_progress() == (0, 1)


async def test_new_review_stores_trimmed_fields(create_team):
    team = await create_team(title=" Board ", description=" Annual\n", type="board", cadence="none")

    review = await team.get_review()

    fields = [review[field] for field in ("title", "description", "type", "cadence", "status")]
    assert fields == ["Board", "Annual", "board", "none", "active"]


async def test_join_url_holds_join_code(team):
    review = await team.get_review()

    assert review["joinUrl"] == f"https://riskdeck.example.com/join/{team.join_code}"


def test_join_codes_have_six_unambiguous_characters():
    codes = [join_codes.generate_join_code() for _ in range(500)]

    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{6}", code) for code in codes)


async def test_join_code_in_use_is_not_reissued(team, create_team, monkeypatch):
    generated_codes = iter([team.join_code, "UNUSED"])
    monkeypatch.setattr(join_codes, "generate_join_code", lambda: next(generated_codes))

    assert (await create_team(member_count=1)).join_code == "UNUSED"


async def test_deck_copies_built_in_library_in_order(account):
    library_id = (await account.get_json("/libraries"))[-1]["id"]
    library_risks = (await account.get_json(f"/libraries/{library_id}"))["risks"]

    deck = await (await create_review(account, library_id)).get_deck()

    assert len(deck) == 30
    assert [risk | {"id": None} for risk in deck] == [risk | {"id": None} for risk in library_risks]


async def test_library_edit_does_not_change_existing_review(create_team):
    team = await create_team(member_count=1, risk_titles=["Original risk"])
    edited_library = {"name": "Edited", "risks": [{"title": "Replacement risk"}]}

    read_json(await team.owner.put(f"/libraries/{team.library_id}", json=edited_library))
    await team.advance_round()

    assert await team.get_deck_titles() == ["Original risk"]


async def test_empty_library_is_refused(account, session_factory):
    library_id = await insert_library(session_factory, account, risk_titles=[])

    response = await account.post("/reviews", json=build_review_input(library_id))

    assert (response.status_code, response.json()["field"]) == (422, "libraryId")
    assert await account.get_json("/reviews") == []


async def test_another_users_library_is_not_found(team, account):
    response = await account.post("/reviews", json=build_review_input(team.library_id))

    assert read_error(response) == (404, "not_found")
