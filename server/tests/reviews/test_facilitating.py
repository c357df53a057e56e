from tests.support.members import read_member_field


async def set_facilitating(team, is_facilitating):
    await team.owner.patch_json(team.review_path, {"isOwnerFacilitating": is_facilitating})


async def test_facilitator_is_not_counted(team):
    await set_facilitating(team, True)

    assert await team.get_progress() == (0, 2)


async def test_facilitator_is_marked_in_member_list(team):
    await set_facilitating(team, True)

    assert await read_member_field(team, team.participant, "isFacilitator") == [True, False, False]


async def test_facilitator_is_counted_only_in_round_that_they_submit_to(team):
    await set_facilitating(team, True)

    first_round = await team.submit_answers(team.owner, (1, 1))
    second_round = await team.advance_round()

    assert (first_round["memberCount"], second_round["memberCount"]) == (3, 2)


async def test_owner_is_counted_again_after_facilitating(team):
    await set_facilitating(team, True)

    await set_facilitating(team, False)

    assert await team.get_progress() == (0, 3)


async def test_facilitating_publishes_when_only_owner_is_pending(team):
    for account in team.members[1:]:
        await team.submit_answers(account, (3, 3))

    await set_facilitating(team, True)

    assert await team.get_published_count() == 2


async def test_facilitator_who_submits_last_is_not_published_alone(create_team):
    team = await create_team(member_count=4)
    await set_facilitating(team, True)
    for account in team.members[1:]:
        await team.submit_answers(account, (3, 3))

    await team.submit_answers(team.owner, (5, 5))

    assert await team.get_published_count() == 3


async def test_facilitating_does_not_change_closed_round(team):
    await team.close_round()

    await set_facilitating(team, True)

    assert await team.get_progress() == (0, 3)
