import pytest

from tests.support.accounts import read_error
from tests.support.teams import NOT_RELEVANT, UNRATED, build_response


async def get_flags(team, field):
    return [response[field] for response in (await team.get_responses(team.owner))["responses"]]


async def test_submitting_marks_responses_submitted_and_locked(team):
    await team.submit_answers(team.owner, (4, 5), NOT_RELEVANT)

    own_responses = await team.get_responses(team.owner)

    assert (own_responses["isSubmitted"], own_responses["isEditable"]) == (True, False)
    assert await get_flags(team, "isSubmitted") == [True, True]
    assert await get_flags(team, "isEditable") == [False, False]


@pytest.mark.parametrize("answer", [UNRATED, (3, None), (None, 3)])
async def test_unrated_relevant_risk_blocks_submission(team, answer):
    await team.put_answers(team.owner, (1, 1), answer)

    response = await team.owner.post(f"{team.round_path}/submit")

    assert read_error(response) == (422, "rating_required")
    assert await team.get_progress() == (0, 3)


async def test_server_records_nothing_for_unswiped_cards(team):
    await team.owner.post_json(f"{team.round_path}/submit")

    assert await team.get_progress() == (1, 3)
    assert await team.get_answers(team.owner) == []


async def test_unchanged_resubmission_changes_nothing(create_team):
    team = await create_team(member_count=6)
    for account in team.members[:3]:
        summary = await team.submit_answers(account, (4, 5), NOT_RELEVANT)

    assert await team.owner.post_json(f"{team.round_path}/submit") == summary


async def test_submitted_response_cannot_be_changed(team):
    await team.submit_answers(team.owner, (4, 5))

    response = await team.put_answers(team.owner, (4, 4))

    assert read_error(response) == (409, "responses_locked")
    assert await team.get_answers(team.owner) == [(4, 5)]


async def test_submitted_response_cannot_be_undone(team):
    await team.submit_answers(team.owner, (4, 5))

    response = await team.owner.delete(f"{team.round_path}/responses/{team.risk_ids[0]}")

    assert read_error(response) == (409, "responses_locked")


async def test_unswiped_library_risk_is_locked_by_submission(team):
    await team.submit_answers(team.owner, (4, 5))

    response = await team.put_responses(team.owner, build_response(team.risk_ids[1], (1, 1)))

    assert read_error(response) == (409, "responses_locked")


async def test_replay_of_submitted_responses_succeeds(team):
    await team.submit_answers(team.owner, (4, 5), NOT_RELEVANT)

    response = await team.put_answers(team.owner, (4, 5), NOT_RELEVANT)

    assert response.status_code == 204


async def test_edit_after_reopen_is_marked_unsubmitted(team):
    await team.submit_answers(team.owner, (4, 5), (2, 2))
    await team.reopen_round()

    await team.put_answers(team.owner, (1, 1))

    assert await get_flags(team, "isSubmitted") == [False, True]
    assert (await team.get_responses(team.owner))["hasUnsubmittedChanges"] is True


async def test_undo_after_reopen_is_unsubmitted_change(team):
    await team.submit_answers(team.owner, (4, 5), (2, 2))
    await team.reopen_round()

    await team.owner.delete(f"{team.round_path}/responses/{team.risk_ids[0]}")

    assert (await team.get_responses(team.owner))["hasUnsubmittedChanges"] is True


async def test_resubmission_after_reopen_locks_again(team):
    await team.submit_answers(team.owner, (4, 5))
    await team.reopen_round()
    await team.submit_answers(team.owner, (4, 5))

    response = await team.put_answers(team.owner, (1, 1))

    assert read_error(response) == (409, "responses_locked")
