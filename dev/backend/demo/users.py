import re
from collections.abc import Sequence
from dataclasses import dataclass

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from pydantic import BaseModel

from dev.backend.inbox.emails import ReceivedEmail
from riskdeck.accounts.schemas import SignInCodeInput, SignInInput, SignInResult, UserUpdate

# Each user's address is their first name at example.com.
DISPLAY_NAMES = {
    "alex": "Alex Morgan",
    "priya": "Priya Nair",
    "sam": "Sam Okafor",
    "amara": "Amara Diallo",
    "daniel": "Daniel Reyes",
    "elena": "Elena Petrova",
    "grace": "Grace Whitfield",
    "hiro": "Hiro Tanaka",
    "ingrid": "Ingrid Sørensen",
    "jonas": "Jonas Weber",
    "mei": "Mei Chen",
    "omar": "Omar Haddad",
    "richard": "Richard Ashworth",
    "tom": "Tom Becker",
}


@dataclass(frozen=True)
class DemoUser:
    email: str
    client: AsyncClient

    async def send_request(self, method: str, path: str, body: BaseModel | None = None) -> bytes:
        """Return the response's body, or raise if the API refuses the request."""
        json_body = body and body.model_dump(mode="json", by_alias=True, exclude_unset=True)
        response = await self.client.request(method, path, json=json_body)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.content


DemoUsers = dict[str, DemoUser]


async def sign_in(app: FastAPI, emails: Sequence[ReceivedEmail], address: str) -> DemoUser:
    """Sign in with the emailed code. `emails` is the list to which `app`'s SMTP sink appends."""
    user = DemoUser(address, AsyncClient(transport=ASGITransport(app), base_url="http://localhost"))
    await user.send_request("POST", "/auth/code", SignInCodeInput(email=address))
    [code] = re.findall(r"\d{6}", emails[-1].subject)
    body = await user.send_request("POST", "/auth/verify", SignInInput(email=address, code=code))
    user.client.headers["Authorization"] = f"Bearer {SignInResult.model_validate_json(body).token}"
    return user


async def create_users(app: FastAPI, emails: Sequence[ReceivedEmail]) -> DemoUsers:
    users = {}
    for first_name, display_name in DISPLAY_NAMES.items():
        user = await sign_in(app, emails, f"{first_name}@example.com")
        await user.send_request("PATCH", "/me", UserUpdate(display_name=display_name))
        users[first_name] = user
    return users
