"""Copy the conversation's list columns to its unread counters, and index the counts."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

_IS_ACTIVE = "status <> 'closed'"
_IS_CLOSED = "status = 'closed'"


def upgrade() -> None:
    _copy_conversation_columns()
    _create_copy_trigger()
    # A count reads the table's pages that changed since the last vacuum, instead of only an index.
    for table_name in ["conversations", "unread_counters"]:
        op.execute(f"ALTER TABLE {table_name} SET (autovacuum_vacuum_scale_factor = 0.002)")
    op.create_index(
        "ix_conversations_indicators",
        "conversations",
        ["org_id", "assignee_id", "unanswered_since"],
        postgresql_where=sa.text(_IS_ACTIVE),
    )
    _recreate_inbox_index("pending", "status = 'pending'")
    for name, predicate in [("active", _IS_ACTIVE), ("closed", _IS_CLOSED)]:
        _recreate_inbox_index(name, predicate)
        _recreate_inbox_index(f"{name}_by_assignee", predicate, "assignee_id")
        _recreate_inbox_index(f"{name}_unassigned", f"{predicate} AND assignee_id IS NULL")
        _recreate_inbox_index(f"{name}_by_channel", predicate, "channel_id")
        op.create_index(
            f"ix_unread_counters_{name}",
            "unread_counters",
            ["user_id", "last_message_at", "conversation_id"],
            postgresql_where=sa.text(predicate),
            postgresql_include=["org_id", "assignee_id"],
        )


def _copy_conversation_columns() -> None:
    op.add_column("unread_counters", sa.Column("assignee_id", sa.Uuid()))
    op.add_column("unread_counters", sa.Column("status", sa.String(32)))
    op.add_column("unread_counters", sa.Column("last_message_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE unread_counters SET (assignee_id, status, last_message_at) = (
            SELECT assignee_id, status, last_message_at FROM conversations
            WHERE conversations.id = unread_counters.conversation_id
        )
    """)
    op.alter_column("unread_counters", "status", nullable=False)
    op.alter_column("unread_counters", "last_message_at", nullable=False)


def _create_copy_trigger() -> None:
    op.execute("""
        CREATE FUNCTION copy_to_unread_counters() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE unread_counters
            SET (assignee_id, status, last_message_at)
                = (NEW.assignee_id, NEW.status, NEW.last_message_at)
            WHERE conversation_id = NEW.id;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER copy_to_unread_counters
        AFTER UPDATE OF assignee_id, status, last_message_at ON conversations
        FOR EACH ROW EXECUTE FUNCTION copy_to_unread_counters()
    """)


def _recreate_inbox_index(name: str, predicate: str, *filter_columns: str) -> None:
    """Drop the index's INCLUDE columns, which no count reads."""
    op.drop_index(f"ix_conversations_{name}")
    op.create_index(
        f"ix_conversations_{name}",
        "conversations",
        ["org_id", *filter_columns, "last_message_at", "id"],
        postgresql_where=sa.text(predicate),
    )
