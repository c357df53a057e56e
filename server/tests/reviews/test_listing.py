from sqlalchemy import event

from tests.support.members import insert_invitations


async def get_summary(account):
    [summary] = await account.get_json("/reviews")
    return summary


async def count_queries(session, account, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(session.bind.sync_engine, "before_cursor_execute", record_statement)
    await account.get_json(path)
    event.remove(session.bind.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_list_omits_review_that_user_is_only_invited_to(team, account, session):
    await insert_invitations(session, team, [account.email])

    assert await account.get_json("/reviews") == []


async def test_list_has_active_reviews_first_then_newest_first(create_team, account):
    teams = [await create_team(1, owner=account, title=title) for title in ("Old", "New", "Done")]
    await teams[2].archive_review()

    reviews = await account.get_json("/reviews")

    assert [review["title"] for review in reviews] == ["New", "Old", "Done"]


async def test_summary_has_callers_role_and_submission_state(team):
    await team.submit_answers(team.participant, (4, 5))

    summaries = [await get_summary(team.owner), await get_summary(team.participant)]

    states = [(summary["role"], summary["isSubmitted"]) for summary in summaries]
    assert states == [("owner", False), ("participant", True)]


async def test_summary_describes_latest_round(team):
    await team.submit_ratings((5, 5), (5, 5))
    next_round = await team.advance_round()

    summary = await get_summary(team.owner)

    assert summary["currentRound"] == next_round
    assert (summary["isSubmitted"], summary["extremeRiskCount"]) == (False, 0)


async def test_summary_counts_only_published_extreme_risks(team):
    counts = []

    for account in team.members:
        await team.submit_answers(account, (5, 5), (4, 4), (5, 4))
        counts.append((await get_summary(team.owner))["extremeRiskCount"])

    assert counts == [0, 0, 2]


async def test_summary_counts_callers_open_actions(team):
    assignee_id = (await team.get_review())["members"][1]["id"]
    body = {"riskId": team.risk_ids[0], "text": "Get a second quote", "assigneeId": assignee_id}
    actions = [await team.owner.post_json(f"{team.review_path}/actions", body) for _ in range(3)]
    await team.owner.patch_json(f"/actions/{actions[0]['id']}", {"isCompleted": True})

    counts = [(await get_summary(account))["assignedActionCount"] for account in team.members]

    assert counts == [0, 2, 0]


async def test_last_submitted_round_skips_rounds_that_caller_missed(team):
    await team.submit_answers(team.owner, (1, 1))
    second_round = await team.advance_round()
    await team.submit_answers(team.owner, (2, 2))
    await team.advance_round()
    await team.submit_answers(team.participant, (3, 3))
    await team.advance_round()

    assert (await team.get_review())["lastSubmittedRoundId"] == second_round["id"]


async def test_last_submitted_round_excludes_current_round(team):
    await team.submit_answers(team.owner, (1, 1))

    assert (await team.get_review())["lastSubmittedRoundId"] is None


async def test_list_query_count_is_independent_of_review_count(team, create_team, session):
    expected_count = await count_queries(session, team.owner, "/reviews")
    await create_team(owner=team.owner)

    assert await count_queries(session, team.owner, "/reviews") == expected_count


async def test_detail_query_count_is_independent_of_members_and_rounds(team, account, session):
    expected_count = await count_queries(session, team.owner, team.review_path)
    await team.add_member(account)
    await team.advance_round()

    assert await count_queries(session, team.owner, team.review_path) == expected_count
