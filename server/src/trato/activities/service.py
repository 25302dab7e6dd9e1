"""History: one page from each source table, merged into one timeline."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CompoundSelect, Select, bindparam, literal, select, true, union
from sqlalchemy.orm import InstrumentedAttribute, Session

from trato.activities import serializers
from trato.activities.messages import load_conversation_messages, select_visible_messages
from trato.activities.models import Activity
from trato.activities.schemas import ActivityOut, ActivityQuery, ConversationMessage
from trato.auth.actor import Actor, ActorParameters
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.core.pagination import Keyset, Page
from trato.core.rows import ColumnSelect
from trato.follow_ups.models import FollowUp
from trato.leads.models import Lead
from trato.messages.models import Message
from trato.notes.models import Note
from trato.subjects.models import Subject, SubjectRecord, SubjectType, get_subject_fields
from trato.subjects.service import SubjectRecordT, load_subject
from trato.users.models import Role


def _build_keyset(model: type[SubjectRecord], time_column: InstrumentedAttribute[Any]) -> Keyset:
    return Keyset(
        (time_column, literal(0, BigInteger).label("sequence"), model.id), is_descending=True
    )


# Every source is restricted by the cursor of the timeline's keyset.
_TIMELINE_KEYSET = Keyset((Activity.at, Activity.sequence, Activity.id), is_descending=True)
_KEYSETS_BY_MODEL: dict[type[SubjectRecord], Keyset] = {
    Activity: _TIMELINE_KEYSET,
    Note: _build_keyset(Note, Note.created_at),
    FollowUp: _build_keyset(FollowUp, FollowUp.done_at),
}
# A message's entry has a derived id. The greatest UUID excludes the message at the cursor.
_MESSAGE_KEYSET = Keyset(
    (Message.created_at, Message.sequence, literal(UUID(int=2**128 - 1)).label("id")),
    is_descending=True,
)


def list_activities(session: Session, actor: Actor, query: ActivityQuery) -> Page[ActivityOut]:
    subject = load_subject(session, actor.org_id, query.subject_type, query.subject_id)

    def load_rows(model: type[SubjectRecordT]) -> Iterable[SubjectRecordT]:
        page_parameters = _KEYSETS_BY_MODEL[model].get_parameters(query)
        statement = _select_record_page(model, has_cursor=query.cursor is not None)
        return session.scalars(statement, get_subject_fields(subject) | page_parameters)

    messages = _load_messages(session, actor, subject, query)
    items = [
        *map(serializers.serialize_stored_activity, load_rows(Activity)),
        *map(serializers.serialize_note_activity, load_rows(Note)),
        *map(serializers.serialize_follow_up_activity, load_rows(FollowUp)),
        *(serializers.serialize_message_activity(subject, message) for message in messages),
    ]
    items.sort(key=lambda item: (item.at, item.sequence, item.id), reverse=True)
    return _TIMELINE_KEYSET.build_page(items, query)


@cache
def _select_record_page(model: type[SubjectRecord], *, has_cursor: bool) -> Select[Any]:
    keyset = _KEYSETS_BY_MODEL[model]
    has_time = keyset.columns[0].is_not(None)
    statement = select(model).where(model.build_subject_filter(), has_time)
    return keyset.add_page_clauses(statement, has_cursor=has_cursor).execution_options(prepare=True)


def _load_messages(
    session: Session, actor: Actor, subject: Subject, query: ActivityQuery
) -> list[ConversationMessage]:
    has_cursor = query.cursor is not None
    statement = _select_message_page(actor.role, query.subject_type, has_cursor=has_cursor)
    parameters = actor.get_parameters() | _MESSAGE_KEYSET.get_parameters(query)
    return load_conversation_messages(session, statement, parameters | {"subject_id": subject.id})


@cache
def _select_message_page(
    role: Role, subject_type: SubjectType, *, has_cursor: bool
) -> ColumnSelect:
    # The lateral join reads one page of each thread from its index, however long the thread is.
    thread_page = _MESSAGE_KEYSET.add_page_clauses(
        select(Message.id).where(Message.conversation_id == Conversation.id), has_cursor=has_cursor
    )
    thread_page_ids = thread_page.correlate(Conversation).lateral()
    message_ids = (
        select(thread_page_ids.c.id)
        .join_from(Conversation, thread_page_ids, true())
        .where(Conversation.contact_id.in_(_select_contact_ids(subject_type)))
    )
    statement = (
        select_visible_messages(ActorParameters(role))
        .where(Message.id.in_(message_ids))
        .execution_options(prepare=True)
    )
    return _MESSAGE_KEYSET.add_page_clauses(statement, has_cursor=has_cursor)


def _select_contact_ids(subject_type: SubjectType) -> Select[Any] | CompoundSelect[Any]:
    """Select a lead's contact, or the contacts of a company and of its leads."""
    if subject_type == SubjectType.LEAD:
        return select(Lead.contact_id).filter_by(id=bindparam("subject_id"))
    return union(
        select(Contact.id).filter_by(company_id=bindparam("subject_id")),
        select(Lead.contact_id).filter_by(company_id=bindparam("subject_id")),
    )
