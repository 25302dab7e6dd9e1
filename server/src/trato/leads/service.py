from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from trato.activities.recording import record_origin
from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.cards.service import add_card
from trato.companies.models import Company
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.errors import InvalidFieldError, NotFoundError
from trato.core.pagination import Keyset, Page
from trato.core.records import (
    acquire_advisory_lock,
    apply_update,
    check_create_id,
    insert_record,
    load_record,
    require_reference,
)
from trato.events.publishing import publish_removal
from trato.leads.events import publish_lead
from trato.leads.lookup import load_lead
from trato.leads.models import Lead, LeadAlias
from trato.leads.schemas import LeadCreate, LeadOut, LeadQuery, LeadUpdate
from trato.subjects.service import publish_subject_name

_BY_NAME = Keyset((Lead.name, Lead.id))


def list_leads(session: Session, actor: Actor, query: LeadQuery) -> Page[LeadOut]:
    filters = query.get_filters("contact_id", "company_id")
    statement = select(Lead).filter_by(org_id=actor.org_id, **filters)
    return _BY_NAME.load_page(session, statement, query, LeadOut)


def get_lead(session: Session, actor: Actor, lead_id: UUID) -> LeadOut:
    return LeadOut.model_validate(load_lead(session, actor.org_id, lead_id))


def create_lead(session: Session, actor: Actor, draft: LeadCreate) -> LeadOut:
    org_id = actor.org_id
    acquire_advisory_lock(session, str(draft.id))
    if check_create_id(session, org_id, draft.id, Lead, LeadAlias):
        return get_lead(session, actor, draft.id)
    require_reference(session, org_id, Contact, draft.contact_id, "contact_id")
    require_reference(session, org_id, Company, draft.company_id, "company_id")
    conversation = _load_source_conversation(session, actor, draft)
    contact_id = conversation.contact_id if conversation else draft.contact_id
    lead = None
    if draft.reuse_contact_lead and contact_id:
        lead = _reuse_contact_lead(session, actor, contact_id, draft)
    if lead is None:
        fields = draft.model_dump(exclude={"contact_id", "card", "reuse_contact_lead"})
        lead = Lead(org_id=org_id, contact_id=contact_id, **fields)
        if draft.card:
            lead.created_at = draft.card.created_at
        insert_record(session, lead)
        publish_lead(session, lead)
        record_origin(session, actor, lead, conversation)
    if draft.card:
        add_card(session, actor, lead, draft.card)
    return LeadOut.model_validate(lead)


def update_lead(session: Session, actor: Actor, lead_id: UUID, update: LeadUpdate) -> None:
    lead = load_lead(session, actor.org_id, lead_id, lock=True)
    require_reference(session, actor.org_id, Contact, update.contact_id, "contact_id")
    require_reference(session, actor.org_id, Company, update.company_id, "company_id")
    previous_name = lead.name
    apply_update(lead, update, LeadOut)
    publish_lead(session, lead)
    if lead.name != previous_name:
        publish_subject_name(session, lead)


def _load_source_conversation(
    session: Session, actor: Actor, draft: LeadCreate
) -> Conversation | None:
    if draft.source_conversation_id is None:
        return None
    conversation = session.scalar(
        select(Conversation).where(
            Conversation.id == draft.source_conversation_id,
            Conversation.org_id == actor.org_id,
            # A colleague may have claimed the conversation while the create was queued.
            or_(build_visibility_filter(actor), Conversation.contact_id == draft.contact_id),
        )
    )
    if conversation is None:
        raise NotFoundError("conversation", draft.source_conversation_id)
    if draft.contact_id not in (None, conversation.contact_id):
        raise InvalidFieldError("contact_id", "must be the contact of source_conversation_id")
    return conversation


def _reuse_contact_lead(
    session: Session, actor: Actor, contact_id: UUID, draft: LeadCreate
) -> Lead | None:
    """Lock the contact's lead, if any, and make `draft.id` its alias.

    Of several leads, one that is already in the card's pipeline comes first, then the newest.
    """
    load_record(session, actor.org_id, Contact, contact_id, lock=True)
    statement = select(Lead.id).where(Lead.contact_id == contact_id)
    if draft.card:
        cards = select(Card).filter_by(subject_id=Lead.id, pipeline_id=draft.card.pipeline_id)
        statement = statement.order_by(cards.exists().desc())
    lead_id = session.scalar(statement.order_by(Lead.created_at.desc()).limit(1))
    if lead_id is None:
        return None
    lead = load_lead(session, actor.org_id, lead_id, lock=True)
    session.add(LeadAlias(id=draft.id, org_id=actor.org_id, lead_id=lead_id))
    publish_removal(session, actor.org_id, "lead", draft.id, user_id=actor.id)
    return lead
