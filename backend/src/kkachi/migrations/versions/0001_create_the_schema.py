"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "academies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("mms_enabled", sa.Boolean(), nullable=False),
        sa.Column("send_window_start", sa.Time(), nullable=False),
        sa.Column("send_window_end", sa.Time(), nullable=False),
        sa.Column("weekend_sending", sa.Boolean(), nullable=False),
        sa.Column("sender_number", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.CheckConstraint("code = lower(code)", name=op.f("ck_academies_code_in_lower_case")),
        sa.CheckConstraint(
            "send_window_start < send_window_end", name=op.f("ck_academies_window_within_one_day")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_academies")),
        sa.UniqueConstraint("code", name=op.f("uq_academies_code")),
    )
    op.create_table(
        "auth_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.CheckConstraint("username = lower(username)", name=op.f("ck_auth_users_username_in_lower_case")),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_auth_users_academy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_users")),
        sa.UniqueConstraint("academy_id", "username", name=op.f("uq_auth_users_academy_id_username")),
    )
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_classes_academy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
    )
    op.create_index(op.f("ix_classes_academy_id"), "classes", ["academy_id"], unique=False)
    op.create_index(
        op.f("ix_classes_academy_id_name"),
        "classes",
        ["academy_id", "name"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("first_date <= last_date", name=op.f("ck_closures_dates_in_order")),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_closures_academy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(op.f("ix_closures_academy_id"), "closures", ["academy_id"], unique=False)
    op.create_table(
        "media_images",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg_data", sa.LargeBinary(), nullable=False),
        sa.Column("is_attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_media_images_academy_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_images")),
    )
    op.create_index(
        op.f("ix_media_images_created_at"),
        "media_images",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_attached"),
    )
    op.create_table(
        "roster_uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_data", sa.LargeBinary(), nullable=False),
        sa.Column("sheet", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_roster_uploads_academy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_uploads")),
    )
    op.create_index(op.f("ix_roster_uploads_academy_id"), "roster_uploads", ["academy_id"], unique=False)
    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_students_academy_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
    )
    op.create_index(op.f("ix_students_academy_id_name"), "students", ["academy_id", "name"], unique=False)
    op.create_table(
        "class_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("is_makeup", sa.Boolean(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_class_sessions_class_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_sessions")),
        sa.UniqueConstraint(
            "class_id", "date", "start_time", name=op.f("uq_class_sessions_class_id_date_start_time")
        ),
    )
    op.create_table(
        "enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_enrollments_dates_in_order")),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_enrollments_class_id")),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_enrollments_student_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrollments")),
    )
    op.create_index(op.f("ix_enrollments_class_id"), "enrollments", ["class_id"], unique=False)
    op.create_index(
        op.f("ix_enrollments_class_id_student_id"),
        "enrollments",
        ["class_id", "student_id"],
        unique=True,
        postgresql_where=sa.text("end_date IS NULL"),
    )
    op.create_index(op.f("ix_enrollments_student_id"), "enrollments", ["student_id"], unique=False)
    op.create_table(
        "guardians",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.CheckConstraint("phone ~ '^\\+8210[0-9]{7,8}$'", name=op.f("ck_guardians_phone_is_mobile")),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_guardians_student_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardians")),
        sa.UniqueConstraint(
            "student_id",
            "phone",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_guardians_student_id_phone"),
        ),
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(collation="C"), nullable=False),
        sa.Column("role", sa.Enum("staff", "admin", name="staffrole"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_staff_accounts_academy_id")),
        sa.ForeignKeyConstraint(
            ["auth_user_id"], ["auth_users.id"], name=op.f("fk_staff_accounts_auth_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accounts")),
        sa.UniqueConstraint("auth_user_id", name=op.f("uq_staff_accounts_auth_user_id")),
    )
    op.create_index(op.f("ix_staff_accounts_academy_id"), "staff_accounts", ["academy_id"], unique=False)
    op.create_table(
        "timetable_slots",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_timetable_slots_weekday_in_range")),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_timetable_slots_class_id")),
        sa.PrimaryKeyConstraint("class_id", "weekday", "start_time", name=op.f("pk_timetable_slots")),
    )
    op.create_table(
        "attendance_changes",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("notPresent", "arrived", "late", "left", "absent", name="attendancestatus"),
            nullable=False,
        ),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_correction", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["changed_by"], ["staff_accounts.id"], name=op.f("fk_attendance_changes_changed_by")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attendance_changes_student_id")
        ),
        sa.PrimaryKeyConstraint("student_id", "date", "version", name=op.f("pk_attendance_changes")),
    )
    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("notPresent", "arrived", "late", "left", "absent", name="attendancestatus"),
            nullable=False,
        ),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["changed_by"], ["staff_accounts.id"], name=op.f("fk_attendance_records_changed_by")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attendance_records_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_records")),
        sa.UniqueConstraint("student_id", "date", name=op.f("uq_attendance_records_student_id_date")),
    )
    op.create_index(op.f("ix_attendance_records_date"), "attendance_records", ["date"], unique=False)
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["staff_id"], ["staff_accounts.id"], name=op.f("fk_login_sessions_staff_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_staff_id"), "login_sessions", ["staff_id"], unique=False)
    op.create_table(
        "message_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("academy_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("type", sa.Enum("SMS", "LMS", "MMS", name="messagetype"), nullable=False),
        sa.Column("image_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state", sa.Enum("scheduled", "sending", "done", "cancelled", name="batchstate"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_digest", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(type = 'MMS') = (cardinality(image_keys) > 0)", name=op.f("ck_message_batches_mms_has_images")
        ),
        sa.CheckConstraint(
            "cardinality(image_keys) <= 3", name=op.f("ck_message_batches_at_most_three_images")
        ),
        sa.ForeignKeyConstraint(["academy_id"], ["academies.id"], name=op.f("fk_message_batches_academy_id")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["staff_accounts.id"], name=op.f("fk_message_batches_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_batches")),
        sa.UniqueConstraint(
            "academy_id", "idempotency_key", name=op.f("uq_message_batches_academy_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_message_batches_academy_id_scheduled_at"),
        "message_batches",
        ["academy_id", "scheduled_at"],
        unique=False,
    )
    op.create_index(
        "ix_message_batches_unfinished",
        "message_batches",
        ["state", "scheduled_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('scheduled', 'sending')"),
    )
    op.create_table(
        "recipients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("source", sa.Enum("guardian", "contact", "manual", name="recipientsource"), nullable=False),
        sa.Column("guardian_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("student_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("student_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("rendered_body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "sent", "failed", "cancelled", name="recipientstatus"),
            nullable=False,
        ),
        sa.Column(
            "fail_reason",
            sa.Enum(
                "invalidNumber",
                "unreachable",
                "blocked",
                "rejected",
                "guardianInactive",
                "mmsNotSubscribed",
                "gatewayUnavailable",
                "outcomeUnknown",
                "noDeliveryReport",
                name="failreason",
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("first_failed_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_message_id", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("gateway_detail", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'failed') = (fail_reason IS NOT NULL)", name=op.f("ck_recipients_failure_has_reason")
        ),
        sa.CheckConstraint(
            "next_attempt_at IS NULL OR (status = 'scheduled' AND submitted_at IS NULL)",
            name=op.f("ck_recipients_only_unsubmitted_text_is_due"),
        ),
        sa.CheckConstraint("phone ~ '^\\+8210[0-9]{7,8}$'", name=op.f("ck_recipients_phone_is_mobile")),
        sa.ForeignKeyConstraint(["batch_id"], ["message_batches.id"], name=op.f("fk_recipients_batch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipients")),
        sa.UniqueConstraint("batch_id", "phone", name=op.f("uq_recipients_batch_id_phone")),
    )
    op.create_index(
        "ix_recipients_awaiting_report",
        "recipients",
        ["submitted_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled' AND submitted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_recipients_batch_id_status"), "recipients", ["batch_id", "status"], unique=False)
    op.create_index(
        "ix_recipients_due",
        "recipients",
        ["index", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_recipients_provider_message_id"),
        "recipients",
        ["provider_message_id"],
        unique=True,
        postgresql_where=sa.text("provider_message_id IS NOT NULL"),
    )
