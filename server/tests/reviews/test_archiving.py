import pytest

from tests.support.accounts import read_error


async def test_archiving_closes_round_and_publishes_results(team):
    await team.submit_ratings((4, 5), (2, 3))

    review = await team.archive_review()

    assert (review["status"], review["currentRound"]["status"]) == ("archived", "closed")
    assert (await team.get_first_risk_result())["score"] == 12


async def test_archiving_disables_join_code(team, account):
    review = await team.archive_review()

    response = await account.post("/reviews/join", json={"code": team.join_code})

    assert (review["joinCode"], review["joinUrl"]) == (None, None)
    assert read_error(response) == (404, "review_not_found")


async def test_archiving_twice_changes_nothing(team):
    review = await team.archive_review()

    assert await team.archive_review() == review


async def test_archived_review_cannot_be_reopened(team):
    await team.archive_review()

    response = await team.owner.post(f"{team.round_path}/reopen")

    assert read_error(response) == (409, "review_archived")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", ""),
        ("POST", "/rounds"),
        ("POST", "/reset-join-code"),
        ("POST", "/risks/{}/retire"),
    ],
)
async def test_archived_review_cannot_be_changed(team, method, path):
    await team.archive_review()

    url = team.review_path + path.format(team.risk_ids[0])
    response = await team.owner.request(method, url, json={})

    assert read_error(response) == (409, "review_archived")


async def test_participant_can_leave_archived_review(team):
    await team.archive_review()

    await team.leave_review(team.participant)

    assert await team.participant.get_json("/reviews") == []
