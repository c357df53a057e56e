"""A request that waited for a round's lock acts on what the request before it committed."""

from tests.support.accounts import read_error
from tests.support.locks import race_requests
from tests.support.members import get_member_path


async def test_write_that_waited_for_close_is_refused(team, session_factory):
    _, response = await race_requests(
        session_factory,
        team.round_id,
        team.close_round(),
        team.put_answers(team.participant, (1, 1)),
    )

    assert read_error(response) == (409, "round_closed")


async def test_close_that_waited_for_submission_publishes_it(team, session_factory):
    submission = team.participant.post_json(f"{team.round_path}/submit")

    await race_requests(session_factory, team.round_id, submission, team.close_round())

    assert await team.get_published_count() == 1


async def test_submission_that_waited_for_removal_is_refused(team, session_factory):
    removal = team.owner.delete(await get_member_path(team, team.participant.email))
    submission = team.participant.post(f"{team.round_path}/submit")

    _, response = await race_requests(session_factory, team.round_id, removal, submission)

    assert read_error(response) == (404, "not_found")
    assert await team.get_progress() == (0, 2)


async def test_reopen_that_waited_for_next_round_is_refused(team, session_factory):
    await team.close_round()
    reopen = team.owner.post(f"{team.round_path}/reopen")

    _, response = await race_requests(
        session_factory, team.round_id, team.start_next_round(), reopen
    )

    assert read_error(response) == (409, "round_not_latest")


async def test_join_that_waited_for_next_round_is_counted_in_it(team, account, session_factory):
    await team.close_round()

    await race_requests(
        session_factory, team.round_id, team.start_next_round(), team.add_member(account)
    )

    rounds = (await team.get_review())["rounds"]
    assert [summary["memberCount"] for summary in rounds] == [3, 4]


async def test_join_that_waited_for_code_reset_is_refused(team, account, session_factory):
    reset = team.owner.post_json(f"{team.review_path}/reset-join-code")
    join = account.post("/reviews/join", json={"code": team.join_code})

    _, response = await race_requests(session_factory, team.round_id, reset, join)

    assert read_error(response) == (404, "review_not_found")


async def test_join_that_waited_for_account_deletion_is_refused(team, session_factory):
    deletion = team.participant.delete("/me")
    join = team.participant.post("/reviews/join", json={"code": team.join_code})

    _, response = await race_requests(session_factory, team.round_id, deletion, join)

    assert read_error(response) == (401, "unauthorized")
