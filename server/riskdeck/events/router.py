from fastapi import APIRouter, Request, Response
from sse_starlette import EventSourceResponse

from riskdeck.accounts.dependencies import CurrentTokenHash
from riskdeck.events.broadcaster import Broadcaster
from riskdeck.events.subscription import Subscription
from riskdeck.rounds.dependencies import MemberRound

SEND_TIMEOUT_SECONDS = 30

router = APIRouter(tags=["events"])


# With `response_class=EventSourceResponse`, OpenAPI would list errors under its media type too.
@router.get(
    "/rounds/{round_id}/stream",
    response_class=Response,
    responses={200: {"content": {"text/event-stream": {}}}},
)
async def stream_round(
    request: Request, token_hash: CurrentTokenHash, access: MemberRound
) -> EventSourceResponse:
    """Server-sent events, both also sent on connect.

    `progress` (RoundSummary) follows any change in the review, and `results` (Results) any change
    in the round's results. The stream ends when the caller loses access or signs out.
    """
    broadcaster: Broadcaster = request.app.state.broadcaster
    events = broadcaster.stream_events(
        access.review_round.review_id,
        access.review_round.id,
        Subscription(access.user_id, token_hash),
    )
    # The round's feed sends the pings. The built-in ones need a 7 kB task for each stream.
    return EventSourceResponse(events, ping=0, send_timeout=SEND_TIMEOUT_SECONDS)
