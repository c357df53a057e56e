"""Saves any number of drafts in one statement.

The batch is one JSON parameter, which is much cheaper to encode than an array for each column.
"""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, Boolean, SmallInteger, Text, Uuid, bindparam, cast, column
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
BATCH_ADAPTER = TypeAdapter(list[ResponseInput])


def build_upsert_statement() -> Insert:
    batch = (
        func.json_to_recordset(cast(bindparam("batch", type_=Text), JSON))
        .table_valued(
            column("risk_id", Uuid),
            column("relevant", Boolean),
            column("likelihood", SmallInteger),
            column("impact", SmallInteger),
        )
        .render_derived(with_types=True)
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
    session: AsyncSession, round_id: UUID, user_id: UUID, responses: list[ResponseInput]
) -> None:
    """Save `responses`, which have distinct risk ids. On an error the caller must not commit."""
    parameters = {
        "target_round_id": round_id,
        "target_user_id": user_id,
        "batch": BATCH_ADAPTER.dump_json(responses, by_alias=False).decode(),
    }
    result = await session.exec(UPSERT_STATEMENT, params=parameters)
    if result.rowcount < len(responses):
        detail = "One of these risks is not in this round"
        raise ApiError(ErrorCode.INVALID_INPUT, detail, field="responses")
