async def test_figures_update_with_every_third_submission(create_team):
    team = await create_team(member_count=9)
    published_counts = []

    for account in team.members:
        await team.submit_answers(account, (3, 3))
        published_counts.append(await team.get_published_count())

    assert published_counts == [0, 0, 3, 3, 3, 6, 6, 6, 9]


async def test_unpublished_submission_changes_progress_but_not_results(create_team):
    team = await create_team(member_count=8)
    await team.submit_ratings((1, 1), (2, 2), (3, 3))
    results = await team.get_results()

    summary = await team.submit_answers(team.members[3], (5, 5))

    assert await team.get_results() == results
    assert summary["submittedCount"] == 4
    assert (summary["unpublishedSubmissionCount"], summary["submissionsUntilUpdate"]) == (1, 2)


async def test_closing_publishes_remaining_submissions(create_team):
    team = await create_team(member_count=6)
    await team.submit_ratings((1, 1), (2, 2), (3, 3), (4, 4))

    summary = await team.close_round()

    assert await team.get_published_count() == 4
    assert (summary["unpublishedSubmissionCount"], summary["submissionsUntilUpdate"]) == (0, None)


async def test_late_joiner_waits_for_close(team, account):
    await team.submit_ratings((1, 1), (2, 2), (3, 3))
    await team.add_member(account)

    summary = await team.submit_answers(account, (5, 5))

    assert await team.get_published_count() == 3
    assert (summary["unpublishedSubmissionCount"], summary["submissionsUntilUpdate"]) == (1, None)


async def test_joining_before_first_publication_does_not_delay_it(create_team, account):
    team = await create_team(member_count=1)
    await team.submit_answers(team.owner, (1, 1))
    await team.add_member(account)

    await team.submit_answers(account, (3, 3))

    assert await team.get_published_count() == 2


async def test_late_joiner_delays_only_next_publication(create_team, account):
    team = await create_team(member_count=7)
    await team.submit_ratings(*[(3, 3)] * 3)
    await team.add_member(account)

    await team.submit_ratings(*[(3, 3)] * 8)

    assert await team.get_published_count() == 8


async def test_departure_of_last_pending_member_publishes(team):
    await team.submit_ratings((1, 1), (3, 3))

    await team.leave_review(team.members[2])

    assert await team.get_published_count() == 2


async def test_departure_of_submitter_changes_no_figure(team):
    await team.submit_ratings((1, 1), (2, 2), (3, 3))
    results = await team.get_results()

    await team.leave_review(team.participant)

    assert await team.get_results() == results


async def test_replaced_submission_waits_for_next_batch(create_team):
    team = await create_team(member_count=6)
    await team.submit_ratings((2, 2), (2, 2), (2, 2))
    await team.reopen_round()

    summary = await team.submit_answers(team.owner, (5, 5))

    assert (summary["submittedCount"], summary["unpublishedSubmissionCount"]) == (3, 1)
    assert (await team.get_first_risk_result())["score"] == 4


async def test_replaced_submission_is_published_when_everyone_has_submitted(team):
    await team.submit_ratings((2, 2), (2, 2), (2, 2))
    await team.reopen_round()

    await team.submit_answers(team.owner, (5, 5))

    assert (await team.get_first_risk_result())["score"] == 9


async def test_publication_ignores_edits_that_are_not_submitted(team):
    await team.submit_ratings((2, 2), (2, 2))
    await team.reopen_round()
    await team.put_answers(team.owner, (5, 5))

    await team.close_round()

    assert (await team.get_first_risk_result())["score"] == 4
