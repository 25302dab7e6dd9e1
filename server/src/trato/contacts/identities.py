"""Matches a provider's customer to a contact."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from trato.contacts.models import Contact, ContactIdentity, IdentityKind


@dataclass(frozen=True)
class CustomerProfile:
    """`identities` is not empty. Where its entries match different contacts, the first wins."""

    identities: Mapping[IdentityKind, str]
    name: str | None = None
    phone: str | None = None


def resolve_contact(session: Session, org_id: UUID, customer: CustomerProfile) -> Contact:
    """Find the contact by identity, then by phone number, or create it; store new identities.

    A concurrent creation violates a unique constraint, and the caller's retry finds the contact.
    """
    contacts_by_kind = _find_contacts_by_identity(session, org_id, customer.identities)
    contact = next(
        (contacts_by_kind[kind] for kind in customer.identities if kind in contacts_by_kind), None
    )
    if contact is None:
        contact = _find_contact_by_phone(session, org_id, customer.phone)
    if contact is None:
        name = customer.name or customer.phone or next(iter(customer.identities.values()))
        contact = Contact(org_id=org_id, name=name, phone=customer.phone)
        session.add(contact)
        session.flush()
    elif not contact.phone and not _find_contact_by_phone(session, org_id, customer.phone):
        contact.phone = customer.phone
    session.add_all(
        ContactIdentity(org_id=org_id, contact_id=contact.id, kind=kind, value=value)
        for kind, value in customer.identities.items()
        if kind not in contacts_by_kind
    )
    return contact


def get_current_identities(session: Session, contact_id: UUID) -> dict[IdentityKind, str]:
    """Return the contact's newest identity of each kind."""
    identities = session.scalars(
        select(ContactIdentity)
        .where(ContactIdentity.contact_id == contact_id)
        .order_by(ContactIdentity.created_at)
    )
    return {identity.kind: identity.value for identity in identities}


def _find_contacts_by_identity(
    session: Session, org_id: UUID, identities: Mapping[IdentityKind, str]
) -> dict[IdentityKind, Contact]:
    rows = session.execute(
        select(ContactIdentity.kind, Contact)
        .join(Contact, Contact.id == ContactIdentity.contact_id)
        .where(
            ContactIdentity.org_id == org_id,
            tuple_(ContactIdentity.kind, ContactIdentity.value).in_(list(identities.items())),
        )
    )
    return {row.kind: row.Contact for row in rows}


def _find_contact_by_phone(session: Session, org_id: UUID, phone: str | None) -> Contact | None:
    if phone is None:
        return None
    return session.scalar(select(Contact).where(Contact.org_id == org_id, Contact.phone == phone))
