"""Defines which records belong to a person, for both their export and their erasure."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from trato.contacts.models import Contact, ContactIdentity
from trato.conversations.models import Conversation
from trato.core.records import load_record
from trato.leads.models import Lead
from trato.media.models import Media
from trato.messages.models import Message
from trato.subjects.models import SubjectType
from trato.subjects.service import SubjectRecordT


@dataclass(frozen=True)
class PersonalData:
    contact: Contact
    identities: Sequence[ContactIdentity]
    conversations: Sequence[Conversation]
    leads: Sequence[Lead]

    @property
    def conversation_ids(self) -> list[UUID]:
        return [conversation.id for conversation in self.conversations]

    @property
    def lead_ids(self) -> list[UUID]:
        return [lead.id for lead in self.leads]

    def select_messages(self) -> Select[Message]:
        return select(Message).where(Message.conversation_id.in_(self.conversation_ids))

    def select_media(self) -> Select[Media]:
        media_ids = self.select_messages().with_only_columns(Message.media_id)
        return select(Media).where(Media.id.in_(media_ids))

    def select_lead_records(self, model: type[SubjectRecordT]) -> Select[SubjectRecordT]:
        return select(model).where(
            model.subject_type == SubjectType.LEAD, model.subject_id.in_(self.lead_ids)
        )


def load_personal_data(
    session: Session, org_id: UUID, contact_id: UUID, *, lock: bool = False
) -> PersonalData:
    """With `lock`, FOR UPDATE also blocks the insertion of any row that refers to the records."""
    contact = load_record(session, org_id, Contact, contact_id, lock=lock)
    select_conversations = select(Conversation).filter_by(contact_id=contact_id)
    is_from_conversation = Lead.source_conversation_id.in_(
        select_conversations.with_only_columns(Conversation.id)
    )
    select_leads = select(Lead).where(
        Lead.org_id == org_id,
        or_(Lead.contact_id == contact_id, Lead.contact_id.is_(None) & is_from_conversation),
    )
    if lock:
        session.refresh(contact, with_for_update=True)
        select_conversations = select_conversations.with_for_update(of=Conversation)
        select_leads = select_leads.with_for_update(of=Lead)
    return PersonalData(
        contact=contact,
        identities=session.scalars(select(ContactIdentity).filter_by(contact_id=contact_id)).all(),
        conversations=session.scalars(select_conversations.order_by(Conversation.id)).all(),
        leads=session.scalars(select_leads.order_by(Lead.created_at)).all(),
    )
