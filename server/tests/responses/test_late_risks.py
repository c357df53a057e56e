"""A risk that is added after a member has submitted."""

import pytest

from tests.support.accounts import read_error
from tests.support.teams import UNRATED


@pytest.fixture
async def team(create_team):
    team = await create_team(risk_titles=["Budget overrun"])
    await team.submit_answers(team.owner, (4, 5))
    await team.add_risk(team.participant, "Office floods")
    return team


async def test_only_late_risk_is_editable(team):
    await team.put_answers(team.owner, (4, 5), (2, 2))

    responses = (await team.get_responses(team.owner))["responses"]

    assert [response["isEditable"] for response in responses] == [False, True]


async def test_response_to_late_risk_can_change_until_submitted(team):
    await team.put_answers(team.owner, (4, 5), UNRATED)

    await team.put_answers(team.owner, (4, 5), (2, 2))

    assert await team.get_answers(team.owner) == [(4, 5), (2, 2)]


async def test_response_to_late_risk_can_be_undone(team):
    await team.put_answers(team.owner, (4, 5), (2, 2))

    response = await team.owner.delete(f"{team.round_path}/responses/{team.risk_ids[1]}")

    assert response.status_code == 204
    assert await team.get_answers(team.owner) == [(4, 5)]


async def test_resubmission_counts_member_once(team):
    await team.submit_answers(team.owner, (4, 5), (2, 2))

    assert await team.get_progress() == (1, 3)


async def test_resubmission_locks_late_risk(team):
    await team.submit_answers(team.owner, (4, 5), (2, 2))

    response = await team.put_answers(team.owner, (4, 5), (3, 3))

    assert read_error(response) == (409, "responses_locked")


async def test_batch_that_also_changes_locked_response_saves_nothing(team):
    response = await team.put_answers(team.owner, (1, 1), (2, 2))

    assert read_error(response) == (409, "responses_locked")
    assert await team.get_answers(team.owner) == [(4, 5)]
