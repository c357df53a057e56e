from uuid import uuid4

import pytest

from tests.support.accounts import read_error


async def read_first_round(team):
    """Return round 1's summary, deck and results."""
    summary = (await team.get_review())["rounds"][0]
    deck = await team.owner.get_json(f"/rounds/{summary['id']}/risks")
    return summary, deck, await team.owner.get_json(f"/rounds/{summary['id']}/results")


@pytest.fixture
async def closed_team(team):
    await team.submit_ratings((4, 5), (2, 3))
    await team.close_round()
    return team


async def test_closing_records_status_and_time(team):
    summary = await team.close_round()

    assert summary["status"] == "closed"
    assert summary["closedAt"].endswith("Z")


async def test_round_closed_outranks_locked_responses(closed_team):
    response = await closed_team.put_answers(closed_team.participant, (1, 1))

    assert read_error(response) == (409, "round_closed")
    assert response.json()["detail"] == "Round closed"


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "responses", {"responses": "invalid"}),
        ("DELETE", "responses/00000000-0000-4000-8000-000000000000", None),
        ("POST", "submit", None),
        ("POST", "close", None),
        ("POST", "risks", {"id": str(uuid4()), "title": "Budget overrun"}),
    ],
)
async def test_closed_round_rejects_every_write(closed_team, method, path, body):
    url = f"{closed_team.round_path}/{path}"

    response = await closed_team.owner.request(method, url, json=body)

    assert read_error(response) == (409, "round_closed")


async def test_drafts_in_closed_round_are_readable_but_not_editable(team):
    await team.put_answers(team.owner, (4, 5))
    await team.close_round()

    own_responses = await team.get_responses(team.owner)

    assert own_responses["isEditable"] is False
    assert [response["isEditable"] for response in own_responses["responses"]] == [False]


async def test_closed_round_ignores_joiner(closed_team, account):
    expected = await read_first_round(closed_team)

    await closed_team.add_member(account)

    assert await read_first_round(closed_team) == expected


async def test_closed_round_ignores_leavers(closed_team):
    expected = await read_first_round(closed_team)

    for account in closed_team.members[1:]:
        await closed_team.leave_review(account)

    assert await read_first_round(closed_team) == expected


async def test_closed_round_ignores_deleted_accounts(closed_team):
    expected = await read_first_round(closed_team)

    for account in closed_team.members[1:]:
        (await account.delete("/me")).raise_for_status()

    assert await read_first_round(closed_team) == expected


async def test_closed_round_ignores_later_rounds(closed_team):
    expected = await read_first_round(closed_team)

    await closed_team.retire_risk(closed_team.risk_ids[0])
    await closed_team.start_next_round()
    await closed_team.add_risk(closed_team.owner, "Office floods")
    await closed_team.submit_ratings((1, 1), (1, 1), (1, 1))

    assert await read_first_round(closed_team) == expected
