from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.channels.models import Channel
from trato.contacts.models import Contact
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.conversations.rows import load_conversation_rows, select_conversation_rows
from trato.conversations.schemas import AssignmentUpdate, ConversationOut, ReadMarker
from trato.conversations.unread import (
    enqueue_read_receipt,
    get_unread_count,
    mark_unanswered_as_unread,
    reset_unread_count,
)
from trato.conversations.visibility import build_visibility_filter, load_viewer_ids
from trato.core.errors import ConflictError, NotFoundError
from trato.core.records import insert_record
from trato.core.rows import ColumnSelect
from trato.events.publishing import publish_removal
from trato.notifications.service import notify_assignment
from trato.users.models import Role
from trato.users.service import require_active_user


def _add_row_lock(statement: Select[Conversation]) -> Select[Conversation]:
    # FOR NO KEY UPDATE: FOR UPDATE deadlocks with the foreign-key lock of a message insert.
    return statement.with_for_update(of=Conversation, key_share=True).execution_options(
        populate_existing=True
    )


_HAS_ID = Conversation.id == bindparam("id")
_SELECT_BY_ID = select(Conversation).where(_HAS_ID).execution_options(prepare=True)
_LOCK_BY_ID = _add_row_lock(_SELECT_BY_ID)
_LOCK_BY_CONTACT = _add_row_lock(
    select(Conversation)
    .filter_by(channel_id=bindparam("channel_id"), contact_id=bindparam("contact_id"))
    .execution_options(prepare=True)
)
_INSERT_IF_MISSING = insert(Conversation).on_conflict_do_nothing()


@cache
def _select_visible_row(role: Role) -> ColumnSelect:
    return select_conversation_rows(role).where(_HAS_ID).execution_options(prepare=True)


@cache
def _select_visible_conversation(role: Role, *, lock: bool) -> Select[Conversation]:
    statement = _SELECT_BY_ID.where(build_visibility_filter(ActorParameters(role)))
    return _add_row_lock(statement) if lock else statement


def find_conversation(
    session: Session, actor: Actor, conversation_id: UUID
) -> ConversationOut | None:
    parameters = actor.get_parameters() | {"id": conversation_id}
    items = load_conversation_rows(session, _select_visible_row(actor.role), parameters)
    return ConversationOut.model_validate(items[0]) if items else None


def get_conversation(session: Session, actor: Actor, conversation_id: UUID) -> ConversationOut:
    conversation = find_conversation(session, actor, conversation_id)
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    return conversation


def load_visible_conversation(
    session: Session, actor: Actor, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    parameters = actor.get_parameters() | {"id": conversation_id}
    conversation = session.scalar(_select_visible_conversation(actor.role, lock=lock), parameters)
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    return conversation


def lock_conversation(session: Session, conversation_id: UUID) -> Conversation:
    """Take the lock that every write to the conversation or to its messages holds."""
    return session.scalars(_LOCK_BY_ID, {"id": conversation_id}).one()


def lock_or_create_conversation(
    session: Session, channel: Channel, contact_id: UUID, created_at: datetime
) -> Conversation:
    if conversation := lock_contact_conversation(session, channel.id, contact_id):
        return conversation
    fields = _get_new_fields(channel, contact_id, created_at)
    session.connection().execute(_INSERT_IF_MISSING, fields)
    return session.scalars(_LOCK_BY_CONTACT, fields).one()


def add_first_conversation(
    session: Session, channel: Channel, contact: Contact, created_at: datetime
) -> Conversation:
    """`contact` is not committed yet, so no other transaction can create its conversation."""
    conversation = Conversation(**_get_new_fields(channel, contact.id, created_at), contact=contact)
    insert_record(session, conversation)
    return conversation


def _get_new_fields(channel: Channel, contact_id: UUID, created_at: datetime) -> dict[str, object]:
    return {
        "org_id": channel.org_id,
        "channel_id": channel.id,
        "channel_type": channel.type,
        "contact_id": contact_id,
        "last_message_at": created_at,
    }


def lock_contact_conversation(
    session: Session, channel_id: UUID, contact_id: UUID
) -> Conversation | None:
    return session.scalar(_LOCK_BY_CONTACT, {"channel_id": channel_id, "contact_id": contact_id})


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
    statement = _LOCK_BY_ID.where(Conversation.org_id == actor.org_id)
    conversation = session.scalar(statement, {"id": conversation_id})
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
    set_assignee(session, conversation, update.assignee_id)
    if update.assignee_id not in (None, actor.id):
        mark_unanswered_as_unread(session, conversation)
    notify_assignment(session, actor, conversation)


def set_assignee(session: Session, conversation: Conversation, assignee_id: UUID | None) -> None:
    """Assign the locked `conversation`, and remove it from the users who stop seeing it."""
    previous_viewer_ids = load_viewer_ids(session, conversation.id)
    conversation.assignee_id = assignee_id
    viewer_ids = load_viewer_ids(session, conversation.id)
    for user_id in previous_viewer_ids - viewer_ids:
        publish_removal(
            session, conversation.org_id, "conversation", conversation.id, user_id=user_id
        )
    publish_conversation(session, conversation)
