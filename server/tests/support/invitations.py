def build_addresses(count):
    return [f"guest{number}@example.com" for number in range(count)]


async def post_invites(team, *emails, inviter=None):
    return await (inviter or team.owner).post(
        f"{team.review_path}/invites", json={"emails": emails}
    )


async def get_invite_statuses(team):
    """Return the email status of each pending invitation, by address."""
    members = (await team.get_review())["members"]
    return {
        member["email"]: member["inviteEmailStatus"]
        for member in members
        if member["status"] == "invited"
    }
