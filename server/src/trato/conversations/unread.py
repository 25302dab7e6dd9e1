"""Per-user unread counts. Writers hold the conversation's row lock."""

from uuid import UUID

from sqlalchemy import Select, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.visibility import SELECT_VIEWER_IDS
from trato.core.task_queue import enqueue_task
from trato.messages.models import IS_FROM_CUSTOMER, Message
from trato.users.models import User

READ_RECEIPT_TASK = "conversations.send_read_receipt"


def _build_counter_insert(viewer_ids: Select[UUID], unread_count: int) -> Insert:
    """Build the insert of a counter for each row of `viewer_ids`, which joins the conversation."""
    rows = viewer_ids.with_only_columns(
        User.id.label("user_id"),
        Conversation.id.label("conversation_id"),
        Conversation.org_id,
        Conversation.assignee_id,
        Conversation.status,
        Conversation.last_message_at,
        literal(unread_count).label("unread_count"),
    )
    return insert(UnreadCounter).from_select(rows.selected_columns.keys(), rows)


_INCREMENT_COUNTERS = (
    _build_counter_insert(SELECT_VIEWER_IDS, 1)
    .on_conflict_do_update(
        constraint="pk_unread_counters", set_={"unread_count": UnreadCounter.unread_count + 1}
    )
    .execution_options(prepare=True)
)


def increment_unread_counts(session: Session, conversation_id: UUID) -> None:
    session.connection().execute(_INCREMENT_COUNTERS, {"viewed_id": conversation_id})


def mark_unanswered_as_unread(session: Session, conversation: Conversation) -> None:
    """Set the assignee's unread count to the number of messages that await a reply."""
    if conversation.unanswered_since is None:
        return
    unanswered_count = session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            IS_FROM_CUSTOMER,
            Message.created_at >= conversation.unanswered_since,
        )
    ).scalar_one()
    statement = _build_counter_insert(
        SELECT_VIEWER_IDS.where(User.id == conversation.assignee_id), unanswered_count
    ).on_conflict_do_update(
        constraint="pk_unread_counters", set_={"unread_count": unanswered_count}
    )
    session.flush()
    session.connection().execute(statement, {"viewed_id": conversation.id})


def get_unread_count(session: Session, user_id: UUID, conversation_id: UUID) -> int:
    counter = session.get(UnreadCounter, (user_id, conversation_id))
    return counter.unread_count if counter else 0


def reset_unread_count(
    session: Session, user_id: UUID, conversation: Conversation, through_sequence: int | None
) -> None:
    """Mark messages as read, except those after `through_sequence`, which the user has not seen."""
    counter = session.get(UnreadCounter, (user_id, conversation.id))
    if counter is None:
        return
    unseen_count = 0
    if through_sequence is not None:
        unseen_count = session.execute(
            select(func.count()).where(
                Message.conversation_id == conversation.id,
                IS_FROM_CUSTOMER,
                Message.sequence > through_sequence,
            )
        ).scalar_one()
    if unseen_count:
        counter.unread_count = min(counter.unread_count, unseen_count)
    else:
        session.delete(counter)
    publish_conversation(session, conversation, user_id)


def enqueue_read_receipt(
    session: Session, conversation: Conversation, through_sequence: int | None
) -> None:
    """Acknowledge the newest message that was read. A receipt covers the earlier ones too."""
    statement = (
        select(Message.id)
        .where(Message.conversation_id == conversation.id, IS_FROM_CUSTOMER)
        .order_by(Message.created_at.desc(), Message.sequence.desc())
        .limit(1)
    )
    if through_sequence is not None:
        statement = statement.where(Message.sequence <= through_sequence)
    if message_id := session.scalar(statement):
        enqueue_task(session, READ_RECEIPT_TASK, message_id)
