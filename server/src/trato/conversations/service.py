from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.models import Channel
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.conversations.schemas import AssignmentUpdate, ConversationOut, ReadMarker
from trato.conversations.unread import (
    enqueue_read_receipt,
    get_unread_count,
    mark_unanswered_as_unread,
    reset_unread_count,
)
from trato.conversations.visibility import build_visibility_filter, select_viewer_ids
from trato.core.errors import ConflictError, NotFoundError
from trato.events.publishing import publish_removal
from trato.notifications.service import notify_assignment
from trato.users.service import require_active_user


def serialize_conversation(conversation: Conversation, unread_count: int) -> ConversationOut:
    conversation_out = ConversationOut.model_validate(conversation)
    conversation_out.unread_count = unread_count
    return conversation_out


def get_conversation(session: Session, actor: Actor, conversation_id: UUID) -> ConversationOut:
    conversation = load_visible_conversation(session, actor, conversation_id)
    return serialize_conversation(
        conversation, get_unread_count(session, actor.id, conversation_id)
    )


def load_visible_conversation(
    session: Session, actor: Actor, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    statement = select(Conversation).where(
        Conversation.id == conversation_id, build_visibility_filter(actor)
    )
    conversation = session.scalar(_add_row_lock(statement) if lock else statement)
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    return conversation


def lock_conversation(session: Session, conversation_id: UUID) -> Conversation:
    """Take the lock that every write to the conversation or to its messages holds."""
    statement = select(Conversation).where(Conversation.id == conversation_id)
    return session.scalars(_add_row_lock(statement)).one()


def lock_or_create_conversation(
    session: Session, channel: Channel, contact_id: UUID, created_at: datetime
) -> Conversation:
    session.execute(
        insert(Conversation)
        .values(
            org_id=channel.org_id,
            channel_id=channel.id,
            channel_type=channel.type,
            contact_id=contact_id,
            last_message_at=created_at,
        )
        .on_conflict_do_nothing()
    )
    return session.scalars(_select_locked_by_contact(channel.id, contact_id)).one()


def lock_contact_conversation(
    session: Session, channel_id: UUID, contact_id: UUID
) -> Conversation | None:
    return session.scalar(_select_locked_by_contact(channel_id, contact_id))


def _select_locked_by_contact(channel_id: UUID, contact_id: UUID) -> Select[Conversation]:
    return _add_row_lock(
        select(Conversation).where(
            Conversation.channel_id == channel_id, Conversation.contact_id == contact_id
        )
    )


def _add_row_lock(statement: Select[Conversation]) -> Select[Conversation]:
    # FOR NO KEY UPDATE: FOR UPDATE deadlocks with the foreign-key lock of a message insert.
    return statement.with_for_update(of=Conversation, key_share=True).execution_options(
        populate_existing=True
    )


def mark_conversation_read(
    session: Session, actor: Actor, conversation_id: UUID, marker: ReadMarker
) -> None:
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    # A manager who looks into a colleague's conversation is not the one who will answer it.
    is_responsible = conversation.assignee_id in (None, actor.id)
    if is_responsible and get_unread_count(session, actor.id, conversation_id):
        enqueue_read_receipt(session, conversation, marker.through_sequence)
    reset_unread_count(session, actor.id, conversation, marker.through_sequence)


def assign_conversation(
    session: Session, actor: Actor, conversation_id: UUID, update: AssignmentUpdate
) -> None:
    conversation = session.scalar(
        _add_row_lock(
            select(Conversation).where(
                Conversation.id == conversation_id, Conversation.org_id == actor.org_id
            )
        )
    )
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    current = find_conversation(session, actor, conversation_id)
    # An agent who loses the race for an unassigned conversation no longer sees it, but is told why.
    if current is None and update.expected_assignee_id is not None:
        raise NotFoundError("conversation", conversation_id)
    if current and conversation.assignee_id == update.assignee_id:
        return
    if conversation.assignee_id != update.expected_assignee_id:
        raise ConflictError("already_assigned", "expected_assignee_id is stale", current)
    if update.assignee_id:
        require_active_user(session, actor, update.assignee_id, "assignee_id")
        if update.assignee_id != actor.id:
            mark_unanswered_as_unread(session, update.assignee_id, conversation)
    set_assignee(session, conversation, update.assignee_id)
    notify_assignment(session, actor, conversation)


def find_conversation(
    session: Session, actor: Actor, conversation_id: UUID
) -> ConversationOut | None:
    try:
        return get_conversation(session, actor, conversation_id)
    except NotFoundError:
        return None


def set_assignee(session: Session, conversation: Conversation, assignee_id: UUID | None) -> None:
    """Assign the locked `conversation`, and remove it from the users who stop seeing it."""
    previous_viewer_ids = set(session.scalars(select_viewer_ids(conversation.id)))
    conversation.assignee_id = assignee_id
    viewer_ids = set(session.scalars(select_viewer_ids(conversation.id)))
    for user_id in previous_viewer_ids - viewer_ids:
        publish_removal(
            session, conversation.org_id, "conversation", conversation.id, user_id=user_id
        )
    publish_conversation(session, conversation)
