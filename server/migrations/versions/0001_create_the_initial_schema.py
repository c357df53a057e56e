"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "failed_join_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_failed_join_attempts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_join_attempts")),
    )
    op.create_index(
        op.f("ix_failed_join_attempts_user_id"), "failed_join_attempts", ["user_id"], unique=False
    )
    op.create_table(
        "libraries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "built_in_key",
            sa.Enum(
                "general_business",
                "cybersecurity",
                "environment",
                "pandemic",
                "startup",
                "projects",
                name="built_in_key",
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(owner_id, built_in_key) = 1", name=op.f("ck_libraries_owned_or_built_in")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_libraries_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_libraries")),
        sa.UniqueConstraint("built_in_key", name=op.f("uq_libraries_built_in_key")),
    )
    op.create_index(op.f("ix_libraries_owner_id"), "libraries", ["owner_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("type", sa.Enum("board", "project", "topic", name="review_type"), nullable=False),
        sa.Column(
            "cadence",
            sa.Enum("none", "weekly", "monthly", "quarterly", name="cadence"),
            nullable=False,
        ),
        sa.Column("status", sa.Enum("active", "archived", name="review_status"), nullable=False),
        sa.Column("library_id", sa.Uuid(), nullable=True),
        sa.Column("join_code", sa.String(), nullable=True),
        sa.Column("is_owner_facilitating", sa.Boolean(), nullable=False),
        sa.Column("current_round_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'archived') = (join_code IS NULL)", name=op.f("ck_reviews_code_while_active")
        ),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_reviews_library_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("join_code", name=op.f("uq_reviews_join_code")),
    )
    op.create_index(op.f("ix_reviews_library_id"), "reviews", ["library_id"], unique=False)
    op.create_table(
        "risk_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("library_id", sa.Uuid(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("title_key", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_added", sa.Boolean(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(library_id, review_id) = 1",
            name=op.f("ck_risk_items_in_library_or_review"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_risk_items_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_risk_items_library_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_risk_items_review_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_risk_items")),
        sa.UniqueConstraint(
            "library_id", "title_key", name=op.f("uq_risk_items_library_id_title_key")
        ),
        sa.UniqueConstraint(
            "review_id", "title_key", name=op.f("uq_risk_items_review_id_title_key")
        ),
    )
    op.create_index(op.f("ix_risk_items_created_by"), "risk_items", ["created_by"], unique=False)
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("status", sa.Enum("open", "closed", name="round_status"), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("risk_count", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("submitted_count", sa.Integer(), nullable=False),
        sa.Column("unpublished_submission_count", sa.Integer(), nullable=False),
        sa.Column("published_submission_count", sa.Integer(), nullable=False),
        sa.Column("extreme_risk_count", sa.Integer(), nullable=False),
        sa.Column("has_member_joined_since_publication", sa.Boolean(), nullable=False),
        sa.Column("results_version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'open') = (closed_at IS NULL)", name=op.f("ck_rounds_closed_has_time")
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_rounds_review_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
        sa.UniqueConstraint("review_id", "number", name=op.f("uq_rounds_review_id_number")),
    )
    op.create_index(
        "uq_rounds_open",
        "rounds",
        ["review_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "email_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sign_in_code", "invite", "round_start", "reminder", "matrix", name="email_kind"
            ),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("queued", "sent", "failed", name="email_status"), nullable=False
        ),
        sa.Column("to_email", sa.String(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("round_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_email_logs_review_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_email_logs_round_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_email_logs_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_logs")),
    )
    op.create_index(
        op.f("ix_email_logs_sender_id_kind_created_at"),
        "email_logs",
        ["sender_id", "kind", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_logs_to_email_kind_created_at"),
        "email_logs",
        ["to_email", "kind", "created_at"],
        unique=False,
    )
    op.create_table(
        "round_results",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("serialized_results", sa.LargeBinary(), nullable=False),
        sa.Column("scores_by_risk_id", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_round_results_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", name=op.f("pk_round_results")),
    )
    op.create_table(
        "round_risks",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("risk_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["risk_id"], ["risk_items.id"], name=op.f("fk_round_risks_risk_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_round_risks_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "risk_id", name=op.f("pk_round_risks")),
    )
    op.create_index(op.f("ix_round_risks_risk_id"), "round_risks", ["risk_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("risk_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("likelihoods", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("impacts", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("is_locked", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "1 <= ALL (likelihoods || impacts) AND 5 >= ALL (likelihoods || impacts)",
            name=op.f("ck_submissions_rating_range"),
        ),
        sa.CheckConstraint(
            "cardinality(impacts) = cardinality(risk_ids)", name=op.f("ck_submissions_impact_count")
        ),
        sa.CheckConstraint(
            "cardinality(likelihoods) = cardinality(risk_ids)",
            name=op.f("ck_submissions_likelihood_count"),
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["rounds.id"], name=op.f("fk_submissions_round_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("round_id", "user_id", name=op.f("pk_submissions")),
    )
    op.create_index(op.f("ix_submissions_user_id"), "submissions", ["user_id"], unique=False)
    op.create_table(
        "review_members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("role", sa.Enum("owner", "participant", name="member_role"), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("invite_email_log_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(user_id IS NULL) = (joined_at IS NULL)",
            name=op.f("ck_review_members_joined_has_user"),
        ),
        sa.ForeignKeyConstraint(
            ["invite_email_log_id"],
            ["email_logs.id"],
            name=op.f("fk_review_members_invite_email_log_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"],
            ["users.id"],
            name=op.f("fk_review_members_invited_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_review_members_review_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_members")),
        sa.UniqueConstraint("review_id", "email", name=op.f("uq_review_members_review_id_email")),
        sa.UniqueConstraint(
            "user_id", "review_id", name=op.f("uq_review_members_user_id_review_id")
        ),
    )
    op.create_index(op.f("ix_review_members_email"), "review_members", ["email"], unique=False)
    op.create_index(
        op.f("ix_review_members_invite_email_log_id"),
        "review_members",
        ["invite_email_log_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_review_members_invited_by"), "review_members", ["invited_by"], unique=False
    )
    op.create_index(
        "uq_review_members_owner",
        "review_members",
        ["review_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "risk_responses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("risk_id", sa.Uuid(), nullable=False),
        sa.Column("relevant", sa.Boolean(), nullable=False),
        sa.Column("likelihood", sa.SmallInteger(), nullable=True),
        sa.Column("impact", sa.SmallInteger(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("impact BETWEEN 1 AND 5", name=op.f("ck_risk_responses_impact_range")),
        sa.CheckConstraint(
            "likelihood BETWEEN 1 AND 5", name=op.f("ck_risk_responses_likelihood_range")
        ),
        sa.CheckConstraint(
            "relevant OR num_nonnulls(likelihood, impact) = 0",
            name=op.f("ck_risk_responses_rated_only_if_relevant"),
        ),
        sa.ForeignKeyConstraint(
            ["round_id", "risk_id"],
            ["round_risks.round_id", "round_risks.risk_id"],
            name=op.f("fk_risk_responses_round_id_risk_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_risk_responses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "round_id", "risk_id", name=op.f("pk_risk_responses")),
    )
    op.create_table(
        "actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=False),
        sa.Column("risk_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("is_completed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["review_members.id"],
            name=op.f("fk_actions_assignee_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_actions_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["review_id"], ["reviews.id"], name=op.f("fk_actions_review_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["risk_id"], ["risk_items.id"], name=op.f("fk_actions_risk_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_actions")),
    )
    op.create_index(op.f("ix_actions_assignee_id"), "actions", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_actions_author_id"), "actions", ["author_id"], unique=False)
    op.create_index(op.f("ix_actions_review_id"), "actions", ["review_id"], unique=False)
    op.create_index(op.f("ix_actions_risk_id"), "actions", ["risk_id"], unique=False)


def downgrade() -> None:
    op.drop_table("actions")
    op.drop_table("risk_responses")
    op.drop_table("review_members")
    op.drop_table("submissions")
    op.drop_table("round_risks")
    op.drop_table("round_results")
    op.drop_table("email_logs")
    op.drop_table("rounds")
    op.drop_table("risk_items")
    op.drop_table("reviews")
    op.drop_table("user_sessions")
    op.drop_table("libraries")
    op.drop_table("failed_join_attempts")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.execute("DROP TYPE built_in_key")
    op.execute("DROP TYPE cadence")
    op.execute("DROP TYPE email_kind")
    op.execute("DROP TYPE email_status")
    op.execute("DROP TYPE member_role")
    op.execute("DROP TYPE review_status")
    op.execute("DROP TYPE review_type")
    op.execute("DROP TYPE round_status")
