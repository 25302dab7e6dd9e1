"""Matches a provider's customer to a contact."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select, tuple_
from sqlalchemy.orm import Session

from trato.contacts.events import publish_contact, publish_contact_record
from trato.contacts.models import Contact, ContactIdentity, IdentityKind
from trato.core.records import insert_record

MAX_PROFILE_NAME_LENGTH = 120

_PLACEHOLDER_PREFIXES = {
    IdentityKind.WHATSAPP_USER_ID: "WhatsApp",
    IdentityKind.MESSENGER_USER_ID: "Messenger",
    IdentityKind.INSTAGRAM_USER_ID: "Instagram",
}
_SELECT_CONTACTS_BY_IDENTITY = (
    select(ContactIdentity.kind, Contact)
    .join(Contact, Contact.id == ContactIdentity.contact_id)
    .where(
        ContactIdentity.org_id == bindparam("org_id"),
        tuple_(ContactIdentity.kind, ContactIdentity.value).in_(bindparam("identities")),
    )
    .execution_options(prepare=True)
)
_SELECT_CONTACT_BY_PHONE = (
    select(Contact)
    .filter_by(org_id=bindparam("org_id"), phone=bindparam("phone"))
    .execution_options(prepare=True)
)
_INSERT_IDENTITY = insert(ContactIdentity).execution_options(prepare=True)


@dataclass(frozen=True)
class CustomerProfile:
    """`identities` is not empty. Where its entries match different contacts, the first wins."""

    identities: Mapping[IdentityKind, str]
    name: str | None = None
    phone: str | None = None

    @property
    def placeholder_name(self) -> str:
        kind, value = next(iter(self.identities.items()))
        prefix = _PLACEHOLDER_PREFIXES.get(kind)
        return self.phone or (
            f"{prefix} {value[-4:]}" if prefix else value[:MAX_PROFILE_NAME_LENGTH]
        )

    @property
    def contact_name(self) -> str:
        return (self.name or "").strip()[:MAX_PROFILE_NAME_LENGTH] or self.placeholder_name


def match_contact(
    session: Session, org_id: UUID, customer: CustomerProfile, seen_at: datetime
) -> Contact | None:
    """Find the contact by identity, then by phone number, and store its new identities.

    They date from `seen_at`, so that those of a late message do not become current.
    """
    contacts_by_kind = _find_contacts_by_identity(session, org_id, customer.identities)
    contact = next(iter(contacts_by_kind.values()), None)
    if contact is None:
        contact = _find_contact_by_phone(session, org_id, customer.phone)
    if contact:
        complete_contact(session, contact, customer)
        _add_identities(session, contact, customer, contacts_by_kind, seen_at)
    return contact


def add_customer_contact(
    session: Session, org_id: UUID, customer: CustomerProfile, seen_at: datetime
) -> Contact:
    """A concurrent creation violates a unique constraint, and the caller's retry matches it."""
    contact = Contact(org_id=org_id, name=customer.contact_name, phone=customer.phone)
    insert_record(session, contact)
    publish_contact_record(session, contact)
    _add_identities(session, contact, customer, {}, seen_at)
    return contact


def find_contact(
    session: Session, org_id: UUID, identities: Mapping[IdentityKind, str]
) -> Contact | None:
    return next(iter(_find_contacts_by_identity(session, org_id, identities).values()), None)


def has_placeholder_name(contact: Contact, customer: CustomerProfile) -> bool:
    return contact.name == customer.placeholder_name


def complete_contact(session: Session, contact: Contact, customer: CustomerProfile) -> None:
    """Fill in a missing phone number or name. A value that a user entered is never replaced."""
    if not _find_missing_fields(session, contact, customer):
        return
    _lock_contact(session, contact)
    if fields := _find_missing_fields(session, contact, customer):
        _update_contact(session, contact, fields)


def replace_identities(
    session: Session, contact: Contact, customer: CustomerProfile, changed_at: datetime
) -> None:
    """Give `contact` the identities and the phone number that `customer` changed to."""
    _lock_contact(session, contact)
    contacts_by_kind = _find_contacts_by_identity(session, contact.org_id, customer.identities)
    _add_identities(session, contact, customer, contacts_by_kind, changed_at)
    new_wa_id = customer.identities.get(IdentityKind.WA_ID)
    if new_wa_id is None or contacts_by_kind.get(IdentityKind.WA_ID, contact) is not contact:
        return
    # A carrier gives the old number to someone else, who must not join this conversation.
    session.execute(
        delete(ContactIdentity).where(
            ContactIdentity.contact_id == contact.id,
            ContactIdentity.kind == IdentityKind.WA_ID,
            ContactIdentity.value != new_wa_id,
            ContactIdentity.created_at <= changed_at,
        )
    )
    if customer.phone and not _find_contact_by_phone(session, contact.org_id, customer.phone):
        _update_contact(session, contact, {"phone": customer.phone})


def get_current_identities(session: Session, contact_id: UUID) -> dict[IdentityKind, str]:
    """Return the contact's newest identity of each kind."""
    identities = session.scalars(
        select(ContactIdentity)
        .where(ContactIdentity.contact_id == contact_id)
        .order_by(ContactIdentity.created_at)
    )
    return {identity.kind: identity.value for identity in identities}


def _find_missing_fields(
    session: Session, contact: Contact, customer: CustomerProfile
) -> dict[str, str]:
    fields = {}
    if has_placeholder_name(contact, customer) and customer.contact_name != contact.name:
        fields["name"] = customer.contact_name
    phone = customer.phone
    if phone and not contact.phone and not _find_contact_by_phone(session, contact.org_id, phone):
        fields["phone"] = phone
    return fields


def _lock_contact(session: Session, contact: Contact) -> None:
    session.refresh(contact, with_for_update={"key_share": True})


def _update_contact(session: Session, contact: Contact, fields: Mapping[str, str]) -> None:
    for name, value in fields.items():
        setattr(contact, name, value)
    contact.version += 1
    publish_contact(session, contact)


def _add_identities(
    session: Session,
    contact: Contact,
    customer: CustomerProfile,
    stored_kinds: Mapping[IdentityKind, Contact],
    created_at: datetime,
) -> None:
    fields = {"org_id": contact.org_id, "contact_id": contact.id, "created_at": created_at}
    for kind, value in customer.identities.items():
        if kind not in stored_kinds:
            session.connection().execute(_INSERT_IDENTITY, fields | {"kind": kind, "value": value})


def _find_contacts_by_identity(
    session: Session, org_id: UUID, identities: Mapping[IdentityKind, str]
) -> dict[IdentityKind, Contact]:
    """Return the contact of each stored identity, in the order of `identities`."""
    parameters = {"org_id": org_id, "identities": list(identities.items())}
    rows = session.execute(_SELECT_CONTACTS_BY_IDENTITY, parameters)
    contacts_by_kind = {row.kind: row.Contact for row in rows}
    return {kind: contacts_by_kind[kind] for kind in identities if kind in contacts_by_kind}


def _find_contact_by_phone(session: Session, org_id: UUID, phone: str | None) -> Contact | None:
    if phone is None:
        return None
    return session.scalar(_SELECT_CONTACT_BY_PHONE, {"org_id": org_id, "phone": phone})
