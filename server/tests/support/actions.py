from tests.support.accounts import read_json


async def post_action(team, author, **fields):
    body = {"riskId": team.risk_ids[0], "text": "Get a second quote", **fields}
    return await author.post(f"{team.review_path}/actions", json=body)


async def create_action(team, author, **fields):
    """Return the new action's path."""
    return f"/actions/{read_json(await post_action(team, author, **fields))['id']}"


async def list_actions(team, account):
    return await account.get_json(f"{team.review_path}/actions")
