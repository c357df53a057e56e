from tests.support.accounts import read_error


async def test_next_round_becomes_current(team):
    await team.advance_round()

    review = await team.get_review()

    rounds = [(summary["number"], summary["status"]) for summary in review["rounds"]]
    assert rounds == [(1, "closed"), (2, "open")]
    assert review["currentRound"] == review["rounds"][1]


async def test_next_round_starts_without_responses(team):
    await team.submit_ratings((4, 5), (2, 3))

    await team.advance_round()

    assert await team.get_progress() == (0, 3)
    assert await team.get_answers(team.owner) == []


async def test_next_round_keeps_risk_ids_and_added_risks(team):
    await team.add_risk(team.participant, "Office floods")
    first_deck = await team.get_deck()

    summary = await team.advance_round()

    assert await team.get_deck() == first_deck
    assert summary["riskCount"] == 4


async def test_next_round_does_not_count_former_submitter(team):
    await team.submit_ratings((4, 5), (2, 3))
    await team.leave_review(team.participant)

    await team.advance_round()

    assert await team.get_progress() == (0, 2)


async def test_next_round_needs_closed_round(team):
    response = await team.owner.post(f"{team.review_path}/rounds")

    assert read_error(response) == (409, "round_still_open")


async def test_next_round_needs_cadence(create_team):
    team = await create_team(member_count=1, cadence="none")
    await team.close_round()

    response = await team.owner.post(f"{team.review_path}/rounds")

    assert read_error(response) == (409, "cadence_required")
