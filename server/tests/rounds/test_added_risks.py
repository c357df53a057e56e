from uuid import uuid4

import pytest

from tests.support.accounts import read_error
from tests.support.teams import DEFAULT_RISK_TITLES


async def test_added_risk_keeps_client_id_and_names_no_author(team):
    body = {"id": str(uuid4()), "title": "Flood", "description": "The river.", "category": "Site"}

    risk = await team.participant.post_json(f"{team.round_path}/risks", body)

    assert risk == body
    assert (await team.get_deck())[-1] == body


async def test_added_risks_follow_library_risks_in_order_of_addition(team):
    await team.add_risk(team.participant, "Office floods")
    await team.add_risk(team.owner, "Audit fails")

    assert await team.get_deck_titles() == [*DEFAULT_RISK_TITLES, "Office floods", "Audit fails"]
    assert (await team.get_round())["riskCount"] == 5


async def test_added_risk_does_not_enter_library(team):
    await team.add_risk(team.owner, "Office floods")

    assert (await team.owner.get_json(f"/libraries/{team.library_id}"))["riskCount"] == 3


async def test_replayed_risk_is_added_once(team):
    risk = await team.add_risk(team.owner, "Office floods")

    response = await team.post_risk(team.owner, "Office floods", risk["id"])

    assert (response.status_code, response.json()) == (200, risk)
    assert (await team.get_round())["riskCount"] == 4


@pytest.mark.parametrize("title", ["Café straße", "  CAFÉ STRASSE ", "cafe\u0301 straße"])
async def test_duplicate_title_names_existing_risk(create_team, title):
    team = await create_team(member_count=1, risk_titles=["Café straße"])

    response = await team.post_risk(team.owner, title)

    assert read_error(response) == (409, "duplicate_title")
    assert response.json()["existingRiskId"] == team.risk_ids[0]


async def test_title_of_risk_retired_from_deck_is_duplicate_without_existing_id(team):
    await team.retire_risk(team.risk_ids[0])
    await team.advance_round()

    response = await team.post_risk(team.participant, "budget overrun")

    assert read_error(response) == (409, "duplicate_title")
    assert response.json()["existingRiskId"] is None
    assert "“Budget overrun” was retired" in response.json()["detail"]


async def test_id_of_another_reviews_risk_is_refused(team, create_team):
    other_team = await create_team(member_count=1, risk_titles=["Secret merger"])

    response = await team.post_risk(team.owner, "Office floods", other_team.risk_ids[0])

    assert read_error(response) == (409, "duplicate_id")
    assert await other_team.get_deck_titles() == ["Secret merger"]


async def test_review_holds_at_most_1000_risks(create_team):
    team = await create_team(member_count=1, risk_titles=[f"Risk {index}" for index in range(999)])
    await team.add_risk(team.owner, "Risk 1000")

    response = await team.post_risk(team.owner, "Risk 1001")

    assert read_error(response) == (409, "risk_limit_reached")
    assert response.json()["detail"] == "A review can have at most 1,000 risks"
