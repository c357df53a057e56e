from unittest.mock import ANY

import pytest

from tests.support.accounts import read_error, read_json
from tests.support.actions import create_action, list_actions, post_action
from tests.support.members import get_member_id
from tests.support.streams import connect_stream, serve_app


@pytest.fixture
async def assignee_id(team):
    return await get_member_id(team, team.participant.email)


async def test_participant_creates_action(team, assignee_id):
    response = await post_action(
        team, team.members[2], assigneeId=assignee_id, dueDate="2030-03-31"
    )

    assert read_json(response) == {
        "id": ANY,
        "riskId": team.risk_ids[0],
        "riskTitle": "Budget overrun",
        "text": "Get a second quote",
        "assignee": {"id": assignee_id, "displayName": "User 2"},
        "dueDate": "2030-03-31",
        "isCompleted": False,
        "canEdit": True,
        "createdAt": ANY,
    }


async def test_open_actions_come_first_by_due_date_with_undated_last(team):
    completed_path = await create_action(team, team.owner, text="Completed", dueDate="2019-01-01")
    await team.owner.patch_json(completed_path, {"isCompleted": True})
    await create_action(team, team.owner, text="Undated")
    await create_action(team, team.owner, text="Later", dueDate="2099-01-01")
    await create_action(team, team.owner, text="Overdue", dueDate="2020-01-01")

    actions = await list_actions(team, team.participant)

    assert [action["text"] for action in actions] == ["Overdue", "Later", "Undated", "Completed"]


async def test_actions_of_another_review_are_not_listed(team, create_team):
    await create_action(await create_team(owner=team.owner), team.owner)

    assert await list_actions(team, team.owner) == []


async def test_action_added_after_close_lasts_into_next_round(team):
    await team.close_round()
    await create_action(team, team.participant)

    await team.start_next_round()

    [action] = await list_actions(team, team.owner)
    assert action["riskId"] == team.risk_ids[0]


async def test_patch_changes_only_given_fields(team, assignee_id):
    path = await create_action(team, team.owner, assigneeId=assignee_id, dueDate="2030-03-31")
    [original_action] = await list_actions(team, team.owner)

    action = await team.owner.patch_json(path, {"text": " Renegotiate "})

    assert action == {**original_action, "text": "Renegotiate"}


async def test_null_clears_assignee_and_due_date(team, assignee_id):
    path = await create_action(team, team.owner, assigneeId=assignee_id, dueDate="2030-03-31")

    action = await team.owner.patch_json(path, {"assigneeId": None, "dueDate": None})

    assert (action["assignee"], action["dueDate"]) == (None, None)


async def test_completed_action_can_be_reopened(team):
    path = await create_action(team, team.owner)
    await team.owner.patch_json(path, {"isCompleted": True})

    assert (await team.owner.patch_json(path, {"isCompleted": False}))["isCompleted"] is False


async def test_deleted_action_is_not_listed(team):
    path = await create_action(team, team.owner)

    assert (await team.owner.delete(path)).status_code == 204
    assert await list_actions(team, team.owner) == []


async def test_action_becomes_unassigned_when_assignee_leaves(team, assignee_id):
    await create_action(team, team.participant, assigneeId=assignee_id)

    await team.participant.post_json(f"{team.review_path}/leave")

    [action] = await list_actions(team, team.owner)
    assert action["assignee"] is None


async def test_text_of_200_characters_is_accepted(team):
    assert (await post_action(team, team.owner, text="a" * 200)).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_detail"),
    [
        ({"text": " "}, "Text cannot be empty"),
        ({"text": "a" * 201}, "Text can have at most 200 characters"),
        ({"dueDate": "2030-02-30"}, "Due date must be a date in the form YYYY-MM-DD"),
        ({"dueDate": "2030-03-30T23:00:00Z"}, "Due date must be a date in the form YYYY-MM-DD"),
    ],
)
async def test_invalid_field_is_refused(team, fields, expected_detail):
    response = await post_action(team, team.owner, **fields)

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["detail"] == expected_detail


async def test_new_action_is_announced_on_stream(app, team):
    async with serve_app(app) as url, connect_stream(url, team.owner, team.round_id) as stream:
        initial_events = await stream.read_initial_events()

        await create_action(team, team.participant)

        assert await stream.read_event() == ("progress", initial_events["progress"])
