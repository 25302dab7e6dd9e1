"""Per-user unread counts. Writers hold the conversation's row lock."""

from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.visibility import SELECT_VIEWER_IDS
from trato.core.task_queue import enqueue_task
from trato.messages.models import IS_FROM_CUSTOMER, Message

READ_RECEIPT_TASK = "conversations.send_read_receipt"

_INCREMENT_COUNTERS = (
    insert(UnreadCounter)
    .from_select(
        ["user_id", "conversation_id", "org_id", "unread_count"],
        SELECT_VIEWER_IDS.add_columns(Conversation.id, Conversation.org_id, literal(1)),
    )
    .on_conflict_do_update(
        index_elements=["user_id", "conversation_id"],
        set_={"unread_count": UnreadCounter.unread_count + 1},
    )
    .execution_options(prepare=True)
)


def increment_unread_counts(session: Session, conversation_id: UUID) -> None:
    session.connection().execute(_INCREMENT_COUNTERS, {"viewed_id": conversation_id})


def mark_unanswered_as_unread(session: Session, user_id: UUID, conversation: Conversation) -> None:
    if conversation.unanswered_since is None:
        return
    unanswered_count = session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            IS_FROM_CUSTOMER,
            Message.created_at >= conversation.unanswered_since,
        )
    ).scalar_one()
    session.merge(
        UnreadCounter(
            user_id=user_id,
            conversation_id=conversation.id,
            org_id=conversation.org_id,
            unread_count=unanswered_count,
        )
    )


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
