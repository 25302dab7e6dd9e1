from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.contacts.events import publish_contact
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactCreate, ContactOut, ContactQuery, ContactUpdate
from trato.core.errors import ConflictError
from trato.core.pagination import Keyset, Page
from trato.core.records import (
    acquire_advisory_lock,
    apply_update,
    find_created_record,
    load_record,
    require_reference,
)

_BY_NAME = Keyset((Contact.name, Contact.id))


def list_contacts(session: Session, actor: Actor, query: ContactQuery) -> Page[ContactOut]:
    filters = query.get_filters("company_id", "phone")
    statement = select(Contact).filter_by(org_id=actor.org_id, **filters)
    return _BY_NAME.load_page(session, statement, query, ContactOut)


def get_contact(session: Session, actor: Actor, contact_id: UUID) -> ContactOut:
    return ContactOut.model_validate(load_record(session, actor.org_id, Contact, contact_id))


def create_contact(session: Session, actor: Actor, draft: ContactCreate) -> ContactOut:
    contact = find_created_record(session, actor.org_id, Contact, draft.id)
    if contact is None:
        require_reference(session, actor.org_id, Company, draft.company_id, "company_id")
        if draft.phone:
            _require_unused_phone(session, actor.org_id, draft.phone)
        contact = Contact(org_id=actor.org_id, **draft.model_dump())
        session.add(contact)
        publish_contact(session, contact)
    return ContactOut.model_validate(contact)


def update_contact(session: Session, actor: Actor, contact_id: UUID, update: ContactUpdate) -> None:
    contact = load_record(session, actor.org_id, Contact, contact_id, lock=True)
    require_reference(session, actor.org_id, Company, update.company_id, "company_id")
    if isinstance(update.phone, str) and update.phone != contact.phone:
        _require_unused_phone(session, actor.org_id, update.phone)
    apply_update(contact, update, ContactOut)
    publish_contact(session, contact)


def _require_unused_phone(session: Session, org_id: UUID, phone: str) -> None:
    acquire_advisory_lock(session, f"{org_id}{phone}")
    if existing := session.scalar(select(Contact).filter_by(org_id=org_id, phone=phone)):
        raise ConflictError(
            "phone_in_use",
            f"phone belongs to contact {existing.id}",
            ContactOut.model_validate(existing),
        )
