from uuid import uuid4

import pytest

from tests.support.accounts import read_error
from tests.support.teams import NOT_RELEVANT, UNRATED, build_response


async def test_saved_response_is_editable_draft(team):
    response = await team.put_answers(team.owner, (4, 5))

    assert response.status_code == 204
    assert await team.get_responses(team.owner) == {
        "responses": [
            {
                "riskId": team.risk_ids[0],
                "relevant": True,
                "likelihood": 4,
                "impact": 5,
                "isSubmitted": False,
                "isEditable": True,
            }
        ],
        "isSubmitted": False,
        "isEditable": True,
        "hasUnsubmittedChanges": False,
    }


async def test_relevant_response_may_lack_ratings(team):
    await team.put_answers(team.owner, UNRATED, (3, None))

    assert await team.get_answers(team.owner) == [UNRATED, (3, None)]


async def test_ratings_of_irrelevant_response_are_cleared(team):
    await team.put_answers(team.owner, (4, 5))

    await team.put_responses(
        team.owner, {"riskId": team.risk_ids[0], "relevant": False, "likelihood": 4, "impact": 5}
    )

    [saved] = (await team.get_responses(team.owner))["responses"]
    assert (saved["relevant"], saved["likelihood"], saved["impact"]) == (False, None, None)


async def test_batch_replaces_only_responses_that_it_holds(team):
    await team.put_answers(team.owner, (1, 1), (2, 2), NOT_RELEVANT)

    await team.put_answers(team.owner, (5, 5))

    assert await team.get_answers(team.owner) == [(5, 5), (2, 2), NOT_RELEVANT]


async def test_last_response_to_repeated_risk_wins(team):
    responses = [build_response(team.risk_ids[0], answer) for answer in [(1, 1), (4, 2)]]

    await team.put_responses(team.owner, *responses)

    assert await team.get_answers(team.owner) == [(4, 2)]


async def test_empty_batch_succeeds(team):
    assert (await team.put_responses(team.owner)).status_code == 204


async def test_batch_with_risk_outside_deck_saves_nothing(team, create_team):
    other_team = await create_team(member_count=1, owner=team.owner)
    risk_ids = [team.risk_ids[0], other_team.risk_ids[0]]

    response = await team.put_responses(
        team.owner, *[build_response(risk_id, (1, 1)) for risk_id in risk_ids]
    )

    assert read_error(response) == (422, "invalid_input")
    assert await team.get_answers(team.owner) == []


@pytest.mark.parametrize("rating", [0, 6, 2.5, "3", True])
async def test_rating_must_be_integer_from_one_to_five(team, rating):
    response = await team.put_answers(team.owner, (3, rating))

    assert read_error(response) == (422, "invalid_input")


async def test_responses_are_private_even_from_owner(team):
    await team.submit_answers(team.participant, (4, 5))

    assert await team.get_answers(team.owner) == []


async def test_undo_deletes_only_callers_response_to_that_risk(team):
    await team.put_answers(team.owner, (1, 1), (2, 2))
    await team.put_answers(team.participant, (3, 3))

    await team.owner.delete(f"{team.round_path}/responses/{team.risk_ids[0]}")

    assert await team.get_answers(team.owner) == [(2, 2)]
    assert await team.get_answers(team.participant) == [(3, 3)]


async def test_undo_of_missing_response_succeeds(team):
    response = await team.owner.delete(f"{team.round_path}/responses/{uuid4()}")

    assert response.status_code == 204
