import re

from tests.support.accounts import read_json

WRONG_CODE = "wrong"


async def post_code_request(client, email="ada@example.com"):
    return await client.post("/auth/code", json={"email": email})


async def request_code(client, smtp_sink, email="ada@example.com"):
    """Request a sign-in code, and return it as read from the email's subject."""
    read_json(await post_code_request(client, email))
    return re.search(r"\b\d{6}\b", smtp_sink.messages[-1]["Subject"]).group()


async def post_code(client, code, email="ada@example.com"):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def post_wrong_codes(client, attempt_count):
    """Return the status code of each attempt."""
    return [(await post_code(client, WRONG_CODE)).status_code for _ in range(attempt_count)]


async def sign_in(client, smtp_sink, email="ada@example.com"):
    """Sign `client` in with an emailed code, and return the token and user."""
    code = await request_code(client, smtp_sink, email)
    result = read_json(await post_code(client, code, email))
    client.headers["Authorization"] = f"Bearer {result['token']}"
    return result
