"""Add the round to two indexes."""

from alembic import op

revision = "0002"
down_revision = "0001"

COLUMNS_BY_TABLE = {"round_risks": "risk_id", "submissions": "user_id"}


def upgrade() -> None:
    for table, column in COLUMNS_BY_TABLE.items():
        op.create_index(op.f(f"ix_{table}_{column}_round_id"), table, [column, "round_id"])
        op.drop_index(op.f(f"ix_{table}_{column}"))


def downgrade() -> None:
    for table, column in COLUMNS_BY_TABLE.items():
        op.create_index(op.f(f"ix_{table}_{column}"), table, [column])
        op.drop_index(op.f(f"ix_{table}_{column}_round_id"))
