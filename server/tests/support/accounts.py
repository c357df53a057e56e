from httpx import ASGITransport, AsyncClient

from riskdeck.accounts.models import User
from riskdeck.accounts.user_sessions import create_user_session


class ApiClient(AsyncClient):
    """Calls `app` in process. A call returns after the request's background tasks finish."""

    def __init__(self, app):
        super().__init__(transport=ASGITransport(app), base_url="http://testserver")


class Account(ApiClient):
    """A client that is signed in as `user`."""

    def __init__(self, app, user, token):
        super().__init__(app)
        self.id = user.id
        self.email = user.email
        self.display_name = user.display_name
        self.headers["Authorization"] = f"Bearer {token}"

    async def get_json(self, path):
        return read_json(await self.get(path))

    async def post_json(self, path, body=None):
        return read_json(await self.post(path, json=body))

    async def patch_json(self, path, body):
        return read_json(await self.patch(path, json=body))


async def insert_account(app, email, display_name):
    user = User(email=email, display_name=display_name)
    async with app.state.session_factory.begin() as session:
        session.add(user)
        await session.flush()
        token = create_user_session(session, user)
    return Account(app, user, token)


def read_json(response):
    """Return the body of a response that must have succeeded, or None if it has no body."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_error(response):
    """Return the status and error code of a refusal."""
    assert response.is_error, f"{response.status_code} {response.text}"
    return response.status_code, response.json()["errorCode"]
