from tests.support.accounts import read_error


async def get_history(team, risk_id):
    history = await team.participant.get_json(f"{team.review_path}/risks/{risk_id}/history")
    return [(entry["roundNumber"], entry["score"], entry["band"]) for entry in history]


async def test_previous_score_is_from_preceding_round(team):
    for rating in (1, 2):
        await team.submit_ratings(*[(rating, rating)] * 3)
        await team.advance_round()
    await team.submit_ratings(*[(3, 3)] * 3)

    result = await team.get_first_risk_result()

    assert (result["previousScore"], result["score"]) == (4, 9)


async def test_previous_score_is_available_before_first_publication(team):
    await team.submit_ratings((2, 2), (2, 2))
    await team.advance_round()

    result = await team.get_first_risk_result()

    assert (result["previousScore"], result["score"]) == (4, None)


async def test_history_holds_only_published_scores(team):
    await team.submit_ratings((4, 5), (4, 4))
    await team.advance_round()
    await team.submit_ratings((1, 1), (1, 1))

    assert await get_history(team, team.risk_ids[0]) == [(1, 18, "extreme"), (2, None, None)]


async def test_history_of_added_risk_starts_in_its_first_round(team):
    await team.advance_round()

    risk = await team.add_risk(team.owner, "Office floods")

    assert await get_history(team, risk["id"]) == [(2, None, None)]


async def test_restored_risk_has_no_score_for_round_that_it_missed(team):
    risk_id = team.risk_ids[0]
    await team.submit_ratings((2, 2), (2, 2))
    await team.retire_risk(risk_id)
    await team.advance_round()
    await team.restore_risk(risk_id)
    await team.advance_round()

    assert await get_history(team, risk_id) == [(1, 4, "low"), (3, None, None)]
    assert (await team.get_first_risk_result())["previousScore"] is None


async def test_history_of_another_reviews_risk_is_not_found(team, create_team):
    other_team = await create_team(member_count=1)

    response = await team.owner.get(f"{team.review_path}/risks/{other_team.risk_ids[0]}/history")

    assert read_error(response) == (404, "not_found")
