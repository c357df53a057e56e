"""Index round_risks by risk and round."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(op.f("ix_round_risks_risk_id_round_id"), "round_risks", ["risk_id", "round_id"])
    op.drop_index(op.f("ix_round_risks_risk_id"))


def downgrade() -> None:
    op.create_index(op.f("ix_round_risks_risk_id"), "round_risks", ["risk_id"])
    op.drop_index(op.f("ix_round_risks_risk_id_round_id"))
