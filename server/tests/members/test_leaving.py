from tests.support.accounts import read_error, read_json
from tests.support.members import get_member_path, insert_invitations


async def test_leaver_loses_access(team):
    await team.leave_review(team.participant)

    assert read_error(await team.participant.get(team.review_path)) == (404, "not_found")
    assert await team.participant.get_json("/reviews") == []


async def test_removed_member_loses_access(team):
    await team.owner.delete(await get_member_path(team, team.participant.email))

    response = await team.participant.get(f"{team.round_path}/results")

    assert read_error(response) == (404, "not_found")


async def test_leaver_without_submission_is_not_counted(team):
    await team.leave_review(team.participant)

    assert await team.get_progress() == (0, 2)


async def test_leaver_with_submission_is_still_counted(team):
    await team.submit_answers(team.participant, (4, 5))

    await team.leave_review(team.participant)

    assert await team.get_progress() == (1, 3)


async def test_submitter_who_deletes_account_is_still_counted(team):
    await team.submit_answers(team.participant, (4, 5))
    read_json(await team.participant.delete("/me"))

    await team.submit_answers(team.owner, (2, 3))

    assert await team.get_progress() == (2, 3)


async def test_submitter_who_rejoins_is_counted_once(team):
    await team.submit_answers(team.participant, (4, 5))
    await team.leave_review(team.participant)

    await team.add_member(team.participant)

    assert await team.get_progress() == (1, 3)


async def test_rejoining_does_not_unlock_submission(team):
    await team.submit_answers(team.participant, (4, 5))
    await team.leave_review(team.participant)
    await team.add_member(team.participant)

    response = await team.put_answers(team.participant, (1, 1))

    assert read_error(response) == (409, "responses_locked")
    assert await team.get_answers(team.participant) == [(4, 5)]


async def test_owner_cannot_leave(team):
    response = await team.owner.post(f"{team.review_path}/leave")

    assert read_error(response) == (409, "owner_cannot_leave")


async def test_owner_cannot_be_removed(team):
    response = await team.owner.delete(await get_member_path(team, team.owner.email))

    assert read_error(response) == (409, "owner_cannot_leave")


async def test_removing_invited_address_withdraws_invitation(team, account, session):
    await insert_invitations(session, team, [account.email])

    review = read_json(await team.owner.delete(await get_member_path(team, account.email)))

    assert [member["status"] for member in review["members"]] == ["joined"] * 3


async def test_another_reviews_member_cannot_be_removed(team, create_team):
    other_team = await create_team()
    member_id = (await other_team.get_review())["members"][1]["id"]

    response = await team.owner.delete(f"{team.review_path}/members/{member_id}")

    assert read_error(response) == (404, "not_found")
