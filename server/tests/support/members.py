from riskdeck.clock import get_current_time
from riskdeck.members.models import ReviewMember


async def insert_invitations(session, team, addresses):
    """Invite `addresses` without sending email."""
    session.add_all(
        ReviewMember(review_id=team.review_id, email=address, invited_at=get_current_time())
        for address in addresses
    )
    await session.commit()


async def get_member_id(team, address):
    members = (await team.get_review())["members"]
    return next(member["id"] for member in members if member["email"] == address)


async def get_member_path(team, address):
    return f"{team.review_path}/members/{await get_member_id(team, address)}"


async def read_member_field(team, viewer, field):
    return [member[field] for member in (await viewer.get_json(team.review_path))["members"]]
