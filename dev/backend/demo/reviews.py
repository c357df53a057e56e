"""The API calls from which the demo reviews are built."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from pydantic import TypeAdapter

from dev.backend.demo.ratings import DEFAULT_OPINION, OpinionsByTitle, generate_response
from dev.backend.demo.users import DemoUser
from riskdeck.actions.schemas import ActionDetail, ActionInput, ActionUpdate
from riskdeck.clock import get_current_time
from riskdeck.invitations.schemas import InvitesInput
from riskdeck.libraries.enums import BuiltInKey
from riskdeck.libraries.schemas import LibrarySummary, Risk, RiskInput
from riskdeck.members.schemas import JoinInput
from riskdeck.responses.schemas import ResponsesInput
from riskdeck.reviews.schemas import ReviewDetail, ReviewInput
from riskdeck.rounds.schemas import AddedRiskInput, RoundSummary


@dataclass
class DemoReview:
    owner: DemoUser
    current_round: RoundSummary

    @property
    def path(self) -> str:
        return f"/reviews/{self.current_round.review_id}"

    @property
    def round_path(self) -> str:
        return f"/rounds/{self.current_round.id}"

    async def get_risks_by_title(self) -> dict[str, Risk]:
        body = await self.owner.send_request("GET", f"{self.round_path}/risks")
        return {risk.title: risk for risk in TypeAdapter(list[Risk]).validate_json(body)}

    async def submit_responses(
        self, members: Sequence[DemoUser], opinions: OpinionsByTitle
    ) -> None:
        risks = await self.get_risks_by_title()
        if unknown_titles := opinions.keys() - risks.keys():
            raise ValueError(f"opinions has titles that are not in the deck: {unknown_titles}")
        round_number = self.current_round.number
        for member_index, member in enumerate(members):
            responses = [
                generate_response(
                    risk, opinions.get(title, DEFAULT_OPINION), member_index, round_number
                )
                for title, risk in risks.items()
            ]
            body = ResponsesInput(responses=responses)
            await member.send_request("PUT", f"{self.round_path}/responses", body)
            await member.send_request("POST", f"{self.round_path}/submit")

    async def close_round(self) -> None:
        await self.owner.send_request("POST", f"{self.round_path}/close")

    async def start_next_round(self) -> None:
        body = await self.owner.send_request("POST", f"{self.path}/rounds")
        self.current_round = RoundSummary.model_validate_json(body)

    async def send_invite(self, email: str) -> None:
        await self.owner.send_request("POST", f"{self.path}/invites", InvitesInput(emails=[email]))

    async def add_risk(self, author: DemoUser, risk: RiskInput) -> None:
        body = AddedRiskInput(id=uuid4(), **risk.model_dump())
        await author.send_request("POST", f"{self.round_path}/risks", body)

    async def retire_risk(self, risk_title: str) -> None:
        risk = (await self.get_risks_by_title())[risk_title]
        await self.owner.send_request("POST", f"{self.path}/risks/{risk.id}/retire")

    async def add_action(
        self, risk_title: str, text: str, assignee: DemoUser, due_in_days: int
    ) -> ActionDetail:
        """`due_in_days` counts from the day on which the demo data is loaded."""
        review = ReviewDetail.model_validate_json(await self.owner.send_request("GET", self.path))
        action = ActionInput(
            risk_id=(await self.get_risks_by_title())[risk_title].id,
            text=text,
            assignee_id=next(
                member.id for member in review.members if member.email == assignee.email
            ),
            due_date=get_current_time().date() + timedelta(days=due_in_days),
        )
        body = await self.owner.send_request("POST", f"{self.path}/actions", action)
        return ActionDetail.model_validate_json(body)

    async def complete_action(self, action: ActionDetail) -> None:
        body = ActionUpdate(is_completed=True)
        await self.owner.send_request("PATCH", f"/actions/{action.id}", body)


async def get_built_in_library(user: DemoUser, key: BuiltInKey) -> LibrarySummary:
    body = await user.send_request("GET", "/libraries")
    libraries = TypeAdapter(list[LibrarySummary]).validate_json(body)
    return next(library for library in libraries if library.built_in_key == key)


async def create_review(
    owner: DemoUser, review_input: ReviewInput, participants: Sequence[DemoUser]
) -> DemoReview:
    body = await owner.send_request("POST", "/reviews", review_input)
    review = ReviewDetail.model_validate_json(body)
    for participant in participants:
        await participant.send_request(
            "POST", "/reviews/join", JoinInput(code=str(review.join_code))
        )
    return DemoReview(owner, review.current_round)
