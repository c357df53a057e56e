"""Saves any number of drafts in one statement, by passing each column as an array."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, SmallInteger, Uuid, bindparam
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from riskdeck.database import select_columns
from riskdeck.errors import ApiError, ErrorCode
from riskdeck.responses.models import RiskResponse
from riskdeck.responses.schemas import ResponseInput
from riskdeck.rounds.models import RoundRisk

KEY_COLUMNS = ["user_id", "round_id", "risk_id"]
VALUE_COLUMNS = ["relevant", "likelihood", "impact", "updated_at"]


def build_upsert_statement() -> Insert:
    batch = (
        func.unnest(
            bindparam("risk_ids", type_=ARRAY(Uuid())),
            bindparam("relevant_flags", type_=ARRAY(Boolean)),
            bindparam("likelihoods", type_=ARRAY(SmallInteger)),
            bindparam("impacts", type_=ARRAY(SmallInteger)),
        )
        .table_valued("risk_id", "relevant", "likelihood", "impact")
        .render_derived()
    )
    rows_in_deck = (
        select_columns(
            bindparam("target_user_id", type_=Uuid), RoundRisk.round_id, *batch.c, func.now()
        )
        .join_from(batch, RoundRisk, col(RoundRisk.risk_id) == batch.c.risk_id)
        .where(RoundRisk.round_id == bindparam("target_round_id"))
    )
    statement = insert(RiskResponse).from_select(KEY_COLUMNS + VALUE_COLUMNS, rows_in_deck)
    return statement.on_conflict_do_update(
        index_elements=KEY_COLUMNS, set_={name: statement.excluded[name] for name in VALUE_COLUMNS}
    ).execution_options(dml_strategy="raw", preserve_rowcount=True)


UPSERT_STATEMENT = build_upsert_statement()


async def upsert_responses(
    session: AsyncSession, round_id: UUID, user_id: UUID, responses: Collection[ResponseInput]
) -> None:
    """Save `responses`, which have distinct risk ids. On an error the caller must not commit."""
    result = await session.exec(
        UPSERT_STATEMENT,
        params={
            "target_round_id": round_id,
            "target_user_id": user_id,
            "risk_ids": [response.risk_id for response in responses],
            "relevant_flags": [response.relevant for response in responses],
            "likelihoods": [response.likelihood for response in responses],
            "impacts": [response.impact for response in responses],
        },
    )
    if result.rowcount < len(responses):
        detail = "One of these risks is not in this round"
        raise ApiError(ErrorCode.INVALID_INPUT, detail, field="responses")
