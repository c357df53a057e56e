from dataclasses import dataclass
from uuid import uuid4

from riskdeck.libraries.models import Library, RiskItem
from riskdeck.libraries.titles import get_title_key
from tests.support.accounts import Account, read_json

DEFAULT_RISK_TITLES = ("Budget overrun", "Key person leaves", "Supplier fails")

# An answer is a (likelihood, impact) pair, or one of these.
NOT_RELEVANT = None
UNRATED = (None, None)


def build_response(risk_id, answer):
    likelihood, impact = answer or UNRATED
    relevant = answer is not NOT_RELEVANT
    return {"riskId": risk_id, "relevant": relevant, "likelihood": likelihood, "impact": impact}


@dataclass
class Team:
    """A review and its members. The `put_` and `post_` methods return the HTTP response; the
    others assert success and return its JSON."""

    members: list[Account]
    review_id: str
    library_id: str
    join_code: str
    round_id: str
    risk_ids: list[str]

    @property
    def owner(self):
        return self.members[0]

    @property
    def participant(self):
        return self.members[1]

    @property
    def review_path(self):
        return f"/reviews/{self.review_id}"

    @property
    def round_path(self):
        return f"/rounds/{self.round_id}"

    async def add_member(self, account):
        self.members.append(account)
        return await account.post_json("/reviews/join", {"code": self.join_code})

    async def put_responses(self, account, *responses):
        return await account.put(f"{self.round_path}/responses", json={"responses": responses})

    async def put_answers(self, account, *answers):
        """Save `answers` for the first cards of the deck."""
        return await self.put_responses(account, *map(build_response, self.risk_ids, answers))

    async def submit_answers(self, account, *answers):
        read_json(await self.put_answers(account, *answers))
        return await account.post_json(f"{self.round_path}/submit")

    async def submit_ratings(self, *answers):
        """Have the first members each submit one of `answers`, for the first card."""
        for account, answer in zip(self.members, answers, strict=False):
            await self.submit_answers(account, answer)

    async def post_risk(self, account, title, risk_id=None):
        body = {"id": risk_id or str(uuid4()), "title": title}
        return await account.post(f"{self.round_path}/risks", json=body)

    async def add_risk(self, account, title):
        risk = read_json(await self.post_risk(account, title))
        self.risk_ids.append(risk["id"])
        return risk

    async def retire_risk(self, risk_id):
        return await self.owner.post_json(f"{self.review_path}/risks/{risk_id}/retire")

    async def restore_risk(self, risk_id):
        return await self.owner.post_json(f"{self.review_path}/risks/{risk_id}/restore")

    async def leave_review(self, account):
        await account.post_json(f"{self.review_path}/leave")

    async def archive_review(self):
        return await self.owner.post_json(f"{self.review_path}/archive")

    async def close_round(self):
        return await self.owner.post_json(f"{self.round_path}/close")

    async def reopen_round(self):
        return await self.owner.post_json(f"{self.round_path}/reopen")

    async def start_next_round(self):
        """Start the next round, which becomes `round_id`. The current one must be closed."""
        next_round = await self.owner.post_json(f"{self.review_path}/rounds")
        self.round_id = next_round["id"]
        self.risk_ids = [risk["id"] for risk in await self.get_deck()]
        return next_round

    async def advance_round(self):
        await self.close_round()
        return await self.start_next_round()

    async def get_review(self):
        return await self.owner.get_json(self.review_path)

    async def get_round(self):
        return (await self.get_review())["currentRound"]

    async def get_progress(self):
        """Return n and m of the current round's "n of m submitted"."""
        current_round = await self.get_round()
        return current_round["submittedCount"], current_round["memberCount"]

    async def get_deck_titles(self):
        return [risk["title"] for risk in await self.get_deck()]

    async def get_deck(self):
        return await self.owner.get_json(f"{self.round_path}/risks")

    async def get_results(self):
        return await self.owner.get_json(f"{self.round_path}/results")

    async def get_first_risk_result(self):
        """Return the result for the first card of the deck."""
        risks = (await self.get_results())["risks"]
        return next(risk for risk in risks if risk["riskId"] == self.risk_ids[0])

    async def get_published_count(self):
        return (await self.get_results())["publishedSubmissionCount"]

    async def get_responses(self, account):
        return await account.get_json(f"{self.round_path}/responses")

    async def get_answers(self, account):
        return [
            (response["likelihood"], response["impact"]) if response["relevant"] else NOT_RELEVANT
            for response in (await self.get_responses(account))["responses"]
        ]


async def insert_library(session_factory, owner, risk_titles):
    library = Library(name="Test library", owner_id=owner.id)
    async with session_factory.begin() as session:
        session.add(library)
        await session.flush()
        session.add_all(
            RiskItem(
                library_id=library.id, title=title, title_key=get_title_key(title), position=index
            )
            for index, title in enumerate(risk_titles)
        )
    return str(library.id)


def build_review_input(library_id, **fields):
    defaults = {"title": "Q3 Project", "type": "project", "cadence": "weekly"}
    return {**defaults, "libraryId": library_id, **fields}


async def create_review(owner, library_id, **fields):
    review = await owner.post_json("/reviews", build_review_input(library_id, **fields))
    round_id = review["currentRound"]["id"]
    return Team(
        members=[owner],
        review_id=review["id"],
        library_id=library_id,
        join_code=review["joinCode"],
        round_id=round_id,
        risk_ids=[risk["id"] for risk in await owner.get_json(f"/rounds/{round_id}/risks")],
    )
