from tests.support.accounts import read_error
from tests.support.teams import build_response


async def test_retired_risk_stays_in_current_round(team):
    review = await team.retire_risk(team.risk_ids[1])

    assert review["retiredRiskIds"] == [team.risk_ids[1]]
    assert await team.get_deck_titles() == ["Budget overrun", "Key person leaves", "Supplier fails"]


async def test_retired_risk_is_left_out_of_next_round(team):
    await team.retire_risk(team.risk_ids[1])

    summary = await team.advance_round()

    assert await team.get_deck_titles() == ["Budget overrun", "Supplier fails"]
    assert summary["riskCount"] == len((await team.get_results())["risks"]) == 2


async def test_retired_risk_takes_no_response_in_next_round(team):
    risk_id = team.risk_ids[1]
    await team.retire_risk(risk_id)
    await team.advance_round()

    response = await team.put_responses(team.owner, build_response(risk_id, (1, 1)))

    assert read_error(response) == (422, "invalid_input")


async def test_restored_risk_does_not_enter_current_round(team):
    risk_id = team.risk_ids[1]
    await team.retire_risk(risk_id)
    await team.advance_round()

    review = await team.restore_risk(risk_id)

    assert review["retiredRiskIds"] == []
    assert await team.get_deck_titles() == ["Budget overrun", "Supplier fails"]


async def test_restored_risk_returns_with_its_id_and_position(team):
    first_deck = await team.get_deck()
    await team.retire_risk(first_deck[1]["id"])
    await team.advance_round()
    await team.restore_risk(first_deck[1]["id"])

    await team.advance_round()

    assert await team.get_deck() == first_deck


async def test_last_active_risk_cannot_be_retired(team):
    await team.retire_risk(team.risk_ids[0])
    await team.retire_risk(team.risk_ids[1])

    response = await team.owner.post(f"{team.review_path}/risks/{team.risk_ids[2]}/retire")

    assert read_error(response) == (409, "last_risk")
    assert (await team.advance_round())["riskCount"] == 1


async def test_another_reviews_risk_cannot_be_retired(team, create_team):
    other_team = await create_team(member_count=1)

    response = await team.owner.post(f"{team.review_path}/risks/{other_team.risk_ids[0]}/retire")

    assert read_error(response) == (404, "not_found")


async def test_review_risks_include_risk_retired_in_earlier_round(team):
    await team.retire_risk(team.risk_ids[1])
    await team.advance_round()

    risks = await team.owner.get_json(f"{team.review_path}/risks")

    titles = [risk["title"] for risk in risks]
    assert titles == ["Budget overrun", "Key person leaves", "Supplier fails"]
