"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "line_accounts",
        sa.Column("line_user_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_friend", sa.Boolean(), nullable=False),
        sa.Column("friendship_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("line_user_id", name=op.f("pk_line_accounts")),
    )
    op.create_table(
        "pending_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("is_first_pass_done", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_deletions")),
    )
    op.create_table(
        "promo_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("use_count <= max_uses", name=op.f("ck_promo_codes_use_count")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promo_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_promo_codes_code")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("credit_balance", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_table(
        "account_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "delete-account",
                "reset-password",
                "verify-email",
                name="linkpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_account_links_token_hash")),
    )
    op.create_index(op.f("ix_account_links_user_id"), "account_links", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "credit_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "promo",
                "purchase",
                "refund",
                "usage",
                name="transactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_credit_transactions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_transactions")),
        sa.UniqueConstraint(
            "user_id",
            "kind",
            "reference",
            name=op.f("uq_credit_transactions_user_id_kind_reference"),
        ),
    )
    op.create_table(
        "logo_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_logo_uploads_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logo_uploads")),
    )
    op.create_index(op.f("ix_logo_uploads_owner_id"), "logo_uploads", ["owner_id"], unique=False)
    op.create_table(
        "preset_libraries",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sample_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_preset_libraries_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_preset_libraries")),
    )
    op.create_table(
        "presets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("adjustments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("filter", sa.Text(), nullable=False),
        sa.Column("filter_strength", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_presets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_presets")),
    )
    op.create_index(op.f("ix_presets_owner_id"), "presets", ["owner_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("refunded_credits", sa.Integer(), nullable=False),
        sa.Column("refund_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_consumption", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint(
            "store", "transaction_id", name=op.f("uq_purchases_store_transaction_id")
        ),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "active", "archived", name="eventstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("default_preset_id", sa.Uuid(), nullable=True),
        sa.Column("face_search_enabled", sa.Boolean(), nullable=False),
        sa.Column("line_enabled", sa.Boolean(), nullable=False),
        sa.Column("share_slug", sa.Text(), nullable=False),
        sa.Column("share_enabled", sa.Boolean(), nullable=False),
        sa.Column("slideshow_token", sa.Text(), nullable=False),
        sa.Column(
            "access_mode",
            sa.Enum("link", "pin", "own_photos", name="accessmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pin", sa.Text(), nullable=True),
        sa.Column("review_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "download_size",
            sa.Enum("off", "reduced", "full", name="downloadsize", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("download_all_enabled", sa.Boolean(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("reapply_total_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["default_preset_id"],
            ["presets.id"],
            name=op.f("fk_events_default_preset_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_events_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("share_slug", name=op.f("uq_events_share_slug")),
    )
    op.create_index(
        op.f("ix_events_default_preset_id"), "events", ["default_preset_id"], unique=False
    )
    op.create_index(
        op.f("ix_events_owner_id_date_created_at_id"),
        "events",
        ["owner_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "brandings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("opacity", sa.Integer(), nullable=False),
        sa.Column("studio_name", sa.Text(), nullable=True),
        sa.Column("studio_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_brandings_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_brandings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brandings")),
        sa.UniqueConstraint("logo_id", name=op.f("uq_brandings_logo_id")),
        sa.UniqueConstraint(
            "owner_id",
            "event_id",
            name=op.f("uq_brandings_owner_id_event_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_brandings_event_id"), "brandings", ["event_id"], unique=False)
    op.create_table(
        "capture_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "camera_brand",
            sa.Enum("canon", "nikon", "sony", name="camerabrand", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("camera_model", sa.Text(), nullable=False),
        sa.Column(
            "transport",
            sa.Enum("wifi", "usb", "hotspot", name="transport", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_capture_sessions_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_capture_sessions_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_capture_sessions")),
    )
    op.create_index(
        op.f("ix_capture_sessions_event_id"), "capture_sessions", ["event_id"], unique=False
    )
    op.create_index(
        op.f("ix_capture_sessions_owner_id"), "capture_sessions", ["owner_id"], unique=False
    )
    op.create_table(
        "face_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_face_searches_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_face_searches")),
    )
    op.create_index(op.f("ix_face_searches_event_id"), "face_searches", ["event_id"], unique=False)
    op.create_table(
        "ftp_credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("password_version", sa.Integer(), nullable=False),
        sa.Column("last_upload_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_ftp_credentials_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_ftp_credentials_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ftp_credentials")),
        sa.UniqueConstraint("event_id", name=op.f("uq_ftp_credentials_event_id")),
        sa.UniqueConstraint("username", name=op.f("uq_ftp_credentials_username")),
    )
    op.create_index(
        op.f("ix_ftp_credentials_owner_id"), "ftp_credentials", ["owner_id"], unique=False
    )
    op.create_table(
        "ftp_refusals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "incomplete_file",
                "file_too_large",
                "no_credits",
                "spool_full",
                "too_many_pixels",
                "unsupported_format",
                "waiting_for_credits",
                name="refusalreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_ftp_refusals_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ftp_refusals")),
        sa.UniqueConstraint(
            "event_id", "file_name", name=op.f("uq_ftp_refusals_event_id_file_name")
        ),
    )
    op.create_index(
        op.f("ix_ftp_refusals_event_id_created_at"),
        "ftp_refusals",
        ["event_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "guest_faces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("line_user_id", sa.Text(), nullable=True),
        sa.Column("consent_version", sa.Text(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("selfie_embedding", sa.LargeBinary(), nullable=False),
        sa.Column("query_embedding", sa.LargeBinary(), nullable=False),
        sa.Column("strict_query_embedding", sa.LargeBinary(), nullable=False),
        sa.Column("expansion_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_guest_faces_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_faces")),
    )
    op.create_index(op.f("ix_guest_faces_event_id"), "guest_faces", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_guest_faces_line_user_id"), "guest_faces", ["line_user_id"], unique=False
    )
    op.create_table(
        "guest_visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_guest_visits_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_visits")),
        sa.UniqueConstraint(
            "event_id", "visitor_id", name=op.f("uq_guest_visits_event_id_visitor_id")
        ),
    )
    op.create_table(
        "line_options",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("message_text", sa.Text(), nullable=False),
        sa.Column("batch_window_seconds", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_line_options_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_line_options")),
    )
    op.create_table(
        "line_sends",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("line_user_id", sa.Text(), nullable=False),
        sa.Column("recipient_label", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("has_text", sa.Boolean(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="sendstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "channel_refused",
                "interrupted",
                "message_refused",
                "no_response",
                "quota_exhausted",
                "rate_limited",
                "server_error",
                "unreachable",
                name="senderror",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("rate_limit_count", sa.Integer(), nullable=False),
        sa.Column("retry_key", sa.Uuid(), nullable=True),
        sa.Column(
            "request_body", postgresql.JSON(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("request_share_slug", sa.Text(), nullable=True),
        sa.Column("request_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_line_sends_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_line_sends")),
    )
    op.create_index(
        op.f("ix_line_sends_event_id_line_user_id"),
        "line_sends",
        ["event_id", "line_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_line_sends_event_id_sent_at_id"),
        "line_sends",
        ["event_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_line_sends_pending",
        "line_sends",
        ["event_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "credits_low",
                "ftp_photo_refused",
                "line_quota_exhausted",
                "line_send_failed",
                "removal_requested",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("period_number", sa.BigInteger(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_notifications_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_notifications_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_event_id"), "notifications", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_owner_id_sequence_number"),
        "notifications",
        ["owner_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "uq_notifications_group",
        "notifications",
        ["owner_id", "kind", "event_id", "period_number"],
        unique=True,
        postgresql_nulls_not_distinct=True,
    )
    op.create_table(
        "photo_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("duplicate_key", sa.Text(), nullable=False),
        sa.Column("camera_body", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_photo_tombstones_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_tombstones")),
    )
    op.create_index(
        op.f("ix_photo_tombstones_event_id_duplicate_key"),
        "photo_tombstones",
        ["event_id", "duplicate_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photo_tombstones_event_id_revision"),
        "photo_tombstones",
        ["event_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photo_tombstones_event_id_sha256"),
        "photo_tombstones",
        ["event_id", "sha256"],
        unique=False,
    )
    op.create_table(
        "slideshow_configs",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "template",
            sa.Enum(
                "grid",
                "single",
                "ken-burns",
                name="slideshowtemplate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("bg_color", sa.Text(), nullable=False),
        sa.Column("accent_color", sa.Text(), nullable=False),
        sa.Column("interval_sec", sa.Integer(), nullable=False),
        sa.Column("show_qr", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_slideshow_configs_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_slideshow_configs")),
    )
    op.create_table(
        "line_logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("guest_face_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("confirmation_token", sa.Text(), nullable=True),
        sa.Column("identity", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["guest_face_id"],
            ["guest_faces.id"],
            name=op.f("fk_line_logins_guest_face_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_line_logins")),
        sa.UniqueConstraint("confirmation_token", name=op.f("uq_line_logins_confirmation_token")),
        sa.UniqueConstraint("state", name=op.f("uq_line_logins_state")),
    )
    op.create_index(
        op.f("ix_line_logins_guest_face_id"), "line_logins", ["guest_face_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("camera", "import", "ftp", name="photosource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("camera_metadata", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "ready", "failed", name="photostatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("is_approved", sa.Boolean(), nullable=False),
        sa.Column("original_key", sa.Text(), nullable=True),
        sa.Column("proxy_key", sa.Text(), nullable=True),
        sa.Column("proxy_color_space", sa.Text(), nullable=True),
        sa.Column("preset_id", sa.Uuid(), nullable=True),
        sa.Column("grade", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("rendition_prefix", sa.Text(), nullable=True),
        sa.Column("needs_render", sa.Boolean(), nullable=False),
        sa.Column("render_request_count", sa.Integer(), nullable=False),
        sa.Column("lease_token", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("duplicate_key", sa.Text(), nullable=False),
        sa.Column("camera_body", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_photos_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["capture_sessions.id"],
            name=op.f("fk_photos_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint(
            "event_id",
            "duplicate_key",
            "camera_body",
            name=op.f("uq_photos_event_id_duplicate_key_camera_body"),
        ),
    )
    op.create_index(
        op.f("ix_photos_event_id_revision"), "photos", ["event_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_photos_event_id_sha256"), "photos", ["event_id", "sha256"], unique=False
    )
    op.create_index(
        op.f("ix_photos_event_id_taken_at_id"),
        "photos",
        ["event_id", "taken_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(
        "ix_photos_processing",
        "photos",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("status = 'processing'"),
    )
    op.create_index(op.f("ix_photos_ready_at"), "photos", ["ready_at"], unique=False)
    op.create_index(op.f("ix_photos_session_id"), "photos", ["session_id"], unique=False)
    op.create_index(
        "ix_photos_to_render",
        "photos",
        ["event_id", "taken_at"],
        unique=False,
        postgresql_where=sa.text("needs_render"),
    )
    op.create_table(
        "face_index_jobs",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("lease_token", sa.Uuid(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_face_index_jobs_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photos.id"],
            name=op.f("fk_face_index_jobs_photo_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_face_index_jobs")),
    )
    op.create_index(
        op.f("ix_face_index_jobs_event_id"), "face_index_jobs", ["event_id"], unique=False
    )
    op.create_table(
        "face_matches",
        sa.Column("guest_face_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("similarity", sa.Double(), nullable=False),
        sa.Column("strict_similarity", sa.Double(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum(
                "undecided",
                "confirmed",
                "rejected",
                name="matchdecision",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guest_face_id"],
            ["guest_faces.id"],
            name=op.f("fk_face_matches_guest_face_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_face_matches_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("guest_face_id", "photo_id", name=op.f("pk_face_matches")),
    )
    op.create_index(op.f("ix_face_matches_photo_id"), "face_matches", ["photo_id"], unique=False)
    op.create_table(
        "photo_faces",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("embedding", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_photo_faces_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_photo_faces_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_faces")),
    )
    op.create_index(
        op.f("ix_photo_faces_event_id_model_name_id"),
        "photo_faces",
        ["event_id", "model_name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photo_faces_photo_id"), "photo_faces", ["photo_id"], unique=False)
    op.create_table(
        "removal_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_removal_requests_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photos.id"],
            name=op.f("fk_removal_requests_photo_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_removal_requests")),
        sa.UniqueConstraint(
            "photo_id", "visitor_id", name=op.f("uq_removal_requests_photo_id_visitor_id")
        ),
    )
    op.create_index(
        op.f("ix_removal_requests_event_id"), "removal_requests", ["event_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_removal_requests_event_id"), table_name="removal_requests")
    op.drop_table("removal_requests")
    op.drop_index(op.f("ix_photo_faces_photo_id"), table_name="photo_faces")
    op.drop_index(op.f("ix_photo_faces_event_id_model_name_id"), table_name="photo_faces")
    op.drop_table("photo_faces")
    op.drop_index(op.f("ix_face_matches_photo_id"), table_name="face_matches")
    op.drop_table("face_matches")
    op.drop_index(op.f("ix_face_index_jobs_event_id"), table_name="face_index_jobs")
    op.drop_table("face_index_jobs")
    op.drop_index(
        "ix_photos_to_render", table_name="photos", postgresql_where=sa.text("needs_render")
    )
    op.drop_index(op.f("ix_photos_session_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_ready_at"), table_name="photos")
    op.drop_index(
        "ix_photos_processing",
        table_name="photos",
        postgresql_where=sa.text("status = 'processing'"),
    )
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_event_id_taken_at_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_event_id_sha256"), table_name="photos")
    op.drop_index(op.f("ix_photos_event_id_revision"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_line_logins_guest_face_id"), table_name="line_logins")
    op.drop_table("line_logins")
    op.drop_table("slideshow_configs")
    op.drop_index(op.f("ix_photo_tombstones_event_id_sha256"), table_name="photo_tombstones")
    op.drop_index(op.f("ix_photo_tombstones_event_id_revision"), table_name="photo_tombstones")
    op.drop_index(op.f("ix_photo_tombstones_event_id_duplicate_key"), table_name="photo_tombstones")
    op.drop_table("photo_tombstones")
    op.drop_index(
        "uq_notifications_group", table_name="notifications", postgresql_nulls_not_distinct=True
    )
    op.drop_index(op.f("ix_notifications_owner_id_sequence_number"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_event_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        "ix_line_sends_pending",
        table_name="line_sends",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_line_sends_event_id_sent_at_id"), table_name="line_sends")
    op.drop_index(op.f("ix_line_sends_event_id_line_user_id"), table_name="line_sends")
    op.drop_table("line_sends")
    op.drop_table("line_options")
    op.drop_table("guest_visits")
    op.drop_index(op.f("ix_guest_faces_line_user_id"), table_name="guest_faces")
    op.drop_index(op.f("ix_guest_faces_event_id"), table_name="guest_faces")
    op.drop_table("guest_faces")
    op.drop_index(op.f("ix_ftp_refusals_event_id_created_at"), table_name="ftp_refusals")
    op.drop_table("ftp_refusals")
    op.drop_index(op.f("ix_ftp_credentials_owner_id"), table_name="ftp_credentials")
    op.drop_table("ftp_credentials")
    op.drop_index(op.f("ix_face_searches_event_id"), table_name="face_searches")
    op.drop_table("face_searches")
    op.drop_index(op.f("ix_capture_sessions_owner_id"), table_name="capture_sessions")
    op.drop_index(op.f("ix_capture_sessions_event_id"), table_name="capture_sessions")
    op.drop_table("capture_sessions")
    op.drop_index(op.f("ix_brandings_event_id"), table_name="brandings")
    op.drop_table("brandings")
    op.drop_index(op.f("ix_events_owner_id_date_created_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_default_preset_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_presets_owner_id"), table_name="presets")
    op.drop_table("presets")
    op.drop_table("preset_libraries")
    op.drop_index(op.f("ix_logo_uploads_owner_id"), table_name="logo_uploads")
    op.drop_table("logo_uploads")
    op.drop_table("credit_transactions")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_account_links_user_id"), table_name="account_links")
    op.drop_table("account_links")
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_table("promo_codes")
    op.drop_table("pending_deletions")
    op.drop_table("line_accounts")
