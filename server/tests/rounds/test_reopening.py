from tests.support.accounts import read_error


async def test_reopening_closed_round_opens_it(team):
    await team.close_round()

    summary = await team.reopen_round()

    assert (summary["status"], summary["closedAt"]) == ("open", None)
    assert summary["reopenedAt"].endswith("Z")


async def test_reopening_open_round_unlocks_everyone(team):
    await team.submit_ratings((1, 1), (2, 2))

    await team.reopen_round()

    responses = [await team.put_answers(account, (5, 5)) for account in team.members]
    assert [response.status_code for response in responses] == [204, 204, 204]


async def test_reopening_keeps_submissions_and_figures(team):
    await team.submit_ratings((4, 5), (2, 3))
    await team.close_round()
    results = await team.get_results()

    await team.reopen_round()

    assert await team.get_progress() == (2, 3)
    assert await team.get_results() == results


async def test_reopening_open_round_publishes_nothing(team):
    await team.submit_ratings((4, 5), (2, 3))

    await team.reopen_round()

    assert await team.get_published_count() == 0


async def test_reopening_counts_member_who_joined_while_closed(team, account):
    await team.close_round()
    await team.add_member(account)

    await team.reopen_round()

    assert await team.get_progress() == (0, 4)


async def test_member_who_joined_while_closed_is_not_published_alone(team, account):
    await team.submit_ratings((1, 1), (2, 2), (3, 3))
    await team.close_round()
    await team.add_member(account)
    await team.reopen_round()

    await team.submit_answers(account, (5, 5))

    assert await team.get_published_count() == 3


async def test_earlier_round_cannot_be_reopened(team):
    first_round_path = team.round_path
    await team.advance_round()
    await team.close_round()

    response = await team.owner.post(f"{first_round_path}/reopen")

    assert read_error(response) == (409, "round_not_latest")
