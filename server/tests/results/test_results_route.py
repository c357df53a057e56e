from tests.support.teams import NOT_RELEVANT

FIELDS_OF_EMPTY_RESULT = {"riskId", "title", "raterCount"}


def get_populated_fields(result):
    return {field for field, value in result.items() if value is not None}


async def test_results_aggregate_relevant_responses(team):
    await team.submit_ratings((4, 5), (2, 3), NOT_RELEVANT)

    assert await team.get_first_risk_result() == {
        "riskId": team.risk_ids[0],
        "title": "Budget overrun",
        "rank": 1,
        "relevancePercent": 67,
        "raterCount": 2,
        "meanLikelihood": 3,
        "meanImpact": 4,
        "score": 12,
        "previousScore": None,
        "spread": 7,
        "band": "high",
        "isLowConsensus": True,
        "cell": {"likelihood": 3, "impact": 4},
        "distribution": None,
    }


async def test_three_raters_get_distribution(team):
    await team.submit_ratings((5, 1), (5, 2), (1, 2))

    result = await team.get_first_risk_result()

    assert result["distribution"] == {"likelihood": [1, 0, 0, 0, 2], "impact": [1, 2, 0, 0, 0]}


async def test_each_risk_is_scored_from_its_own_ratings(team):
    for account in team.members:
        await team.submit_answers(account, (1, 2), NOT_RELEVANT, (5, 4))

    risks = (await team.get_results())["risks"]

    assert [(risk["title"], risk["score"], risk["relevancePercent"]) for risk in risks] == [
        ("Supplier fails", 20, 100),
        ("Budget overrun", 2, 100),
        ("Key person leaves", None, 0),
    ]


async def test_every_risk_has_row_without_figures_before_publication(team):
    await team.submit_ratings((4, 5), (2, 3))

    results = await team.get_results()

    assert results["publishedSubmissionCount"] == 0
    assert [get_populated_fields(risk) for risk in results["risks"]] == [FIELDS_OF_EMPTY_RESULT] * 3
    assert [risk["raterCount"] for risk in results["risks"]] == [0, 0, 0]


async def test_drafts_never_count(team):
    await team.submit_ratings((2, 2), (2, 2))
    await team.put_answers(team.members[2], (5, 5))
    await team.close_round()

    result = await team.get_first_risk_result()

    assert (result["score"], result["relevancePercent"]) == (4, 100)


async def test_added_risk_gets_row_without_figures_at_once(team):
    await team.submit_ratings((4, 5), (2, 3), (3, 3))
    await team.add_risk(team.owner, "Office floods")

    risks_by_title = {risk["title"]: risk for risk in (await team.get_results())["risks"]}

    assert get_populated_fields(risks_by_title["Office floods"]) == FIELDS_OF_EMPTY_RESULT


async def test_adding_risk_publishes_nothing(create_team):
    team = await create_team(member_count=6)
    await team.submit_ratings((2, 2), (2, 2), (2, 2), (5, 5))

    await team.add_risk(team.owner, "Office floods")

    assert await team.get_published_count() == 3
    assert (await team.get_first_risk_result())["score"] == 4


async def test_closing_reveals_single_rating(team):
    await team.submit_ratings((5, 5), NOT_RELEVANT, NOT_RELEVANT)
    assert (await team.get_first_risk_result())["score"] is None

    await team.close_round()

    assert (await team.get_first_risk_result())["score"] == 25


async def test_reopening_withholds_single_rating_again(team):
    await team.submit_ratings((5, 5))
    await team.close_round()

    await team.reopen_round()

    result = await team.get_first_risk_result()
    assert get_populated_fields(result) == FIELDS_OF_EMPTY_RESULT | {"relevancePercent"}
