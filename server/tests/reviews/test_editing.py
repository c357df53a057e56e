from tests.support.accounts import read_error


async def test_edit_changes_only_given_fields(create_team):
    team = await create_team(member_count=1, description="Original")

    await team.owner.patch_json(team.review_path, {"title": "Q4", "cadence": "quarterly"})

    review = await team.get_review()
    assert (review["title"], review["cadence"]) == ("Q4", "quarterly")
    assert review["description"] == "Original"


async def test_description_can_be_cleared(create_team):
    team = await create_team(member_count=1, description="Original")

    review = await team.owner.patch_json(team.review_path, {"description": ""})

    assert review["description"] == ""


async def test_reset_disables_old_join_code(team, account):
    await team.owner.post_json(f"{team.review_path}/reset-join-code")

    response = await account.post("/reviews/join", json={"code": team.join_code})

    assert read_error(response) == (404, "review_not_found")


async def test_reset_issues_working_join_code(team, account):
    review = await team.owner.post_json(f"{team.review_path}/reset-join-code")

    joined_review = await account.post_json("/reviews/join", {"code": review["joinCode"]})

    assert joined_review["id"] == team.review_id
