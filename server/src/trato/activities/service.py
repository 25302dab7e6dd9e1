"""History: one page from each source table, merged into one timeline."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CompoundSelect, Select, literal, select, true, union
from sqlalchemy.orm import InstrumentedAttribute, Session

from trato.activities import serializers
from trato.activities.messages import load_conversation_messages, select_visible_messages
from trato.activities.models import Activity
from trato.activities.schemas import ActivityOut, ActivityQuery, ConversationMessage
from trato.auth.actor import Actor
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.core.pagination import Keyset, Page, PageQuery
from trato.follow_ups.models import FollowUp
from trato.leads.models import Lead
from trato.messages.models import Message
from trato.notes.models import Note
from trato.subjects.models import Subject, SubjectRecord
from trato.subjects.service import SubjectRecordT, load_subject


def _build_keyset(model: type[SubjectRecord], time_column: InstrumentedAttribute[Any]) -> Keyset:
    return Keyset(
        (time_column, literal(0, BigInteger).label("sequence"), model.id), is_descending=True
    )


# Every source is restricted by the cursor of the timeline's keyset.
_TIMELINE_KEYSET = Keyset((Activity.at, Activity.sequence, Activity.id), is_descending=True)
_NOTE_KEYSET = _build_keyset(Note, Note.created_at)
_FOLLOW_UP_KEYSET = _build_keyset(FollowUp, FollowUp.done_at)
# A message's entry has a derived id. The greatest UUID excludes the message at the cursor.
_MESSAGE_KEYSET = Keyset(
    (Message.created_at, Message.sequence, literal(UUID(int=2**128 - 1)).label("id")),
    is_descending=True,
)


def list_activities(session: Session, actor: Actor, query: ActivityQuery) -> Page[ActivityOut]:
    subject = load_subject(session, actor.org_id, query.subject_type, query.subject_id)

    def load_rows(model: type[SubjectRecordT], keyset: Keyset) -> Iterable[SubjectRecordT]:
        has_time = keyset.columns[0].is_not(None)
        statement = select(model).where(model.build_subject_filter(subject), has_time)
        return session.scalars(keyset.restrict_to_page(statement, query))

    messages = _load_messages(session, actor, subject, query)
    items = [
        *map(serializers.serialize_stored_activity, load_rows(Activity, _TIMELINE_KEYSET)),
        *map(serializers.serialize_note_activity, load_rows(Note, _NOTE_KEYSET)),
        *map(serializers.serialize_follow_up_activity, load_rows(FollowUp, _FOLLOW_UP_KEYSET)),
        *(serializers.serialize_message_activity(subject, message) for message in messages),
    ]
    items.sort(key=lambda item: (item.at, item.sequence, item.id), reverse=True)
    return _TIMELINE_KEYSET.build_page(items, query)


def _load_messages(
    session: Session, actor: Actor, subject: Subject, query: PageQuery
) -> list[ConversationMessage]:
    # The lateral join reads one page of each thread from its index, however long the thread is.
    thread_page = _MESSAGE_KEYSET.restrict_to_page(
        select(Message.id).where(Message.conversation_id == Conversation.id), query
    )
    thread_page_ids = thread_page.correlate(Conversation).lateral()
    message_ids = (
        select(thread_page_ids.c.id)
        .join_from(Conversation, thread_page_ids, true())
        .where(Conversation.contact_id.in_(_select_contact_ids(subject)))
    )
    statement = select_visible_messages(actor).where(Message.id.in_(message_ids))
    return load_conversation_messages(session, _MESSAGE_KEYSET.restrict_to_page(statement, query))


def _select_contact_ids(subject: Subject) -> Select[Any] | CompoundSelect[Any]:
    """Select a lead's contact, or the contacts of a company and of its leads."""
    if isinstance(subject, Lead):
        return select(Lead.contact_id).filter_by(id=subject.id)
    return union(
        select(Contact.id).filter_by(company_id=subject.id),
        select(Lead.contact_id).filter_by(company_id=subject.id),
    )
