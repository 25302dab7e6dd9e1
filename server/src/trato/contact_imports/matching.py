"""Finds the existing contact or company that a row refers to."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, fields
from itertools import islice
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, any_, func, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from trato.companies.models import Company
from trato.contact_imports.drafts import ContactDraft
from trato.contacts.models import Contact
from trato.search.terms import normalize_search_text

# Some lists fill every missing address with the same one, which would make matching quadratic.
_MAX_CANDIDATES_PER_EMAIL = 50


@dataclass
class ContactValues:
    """The columns of a contact that an import reads and writes."""

    id: UUID
    name: str
    phone: str | None
    email: str | None
    company_id: UUID | None
    tags: list[str]


class ContactIndex:
    """The contacts that the rows of one batch can match."""

    def __init__(self, contacts: Iterable[ContactValues]) -> None:
        self._by_phone: dict[str, ContactValues] = {}
        self._by_email: dict[str, dict[UUID, ContactValues]] = defaultdict(dict)
        self._by_name: dict[str, dict[UUID, ContactValues]] = defaultdict(dict)
        for contact in contacts:
            self.add_contact(contact)

    def add_contact(self, contact: ContactValues) -> None:
        if contact.phone:
            self._by_phone[contact.phone] = contact
        if contact.email:
            self._by_email[contact.email][contact.id] = contact
        self._by_name[contact.name.lower()][contact.id] = contact

    def find_match(self, draft: ContactDraft, company_id: UUID | None) -> ContactValues | None:
        """`company_id` is that of `draft.company_name`."""
        for phone in draft.phones:
            contact = self._by_phone.get(phone)
            if contact and (phone == draft.phone or _has_compatible_name(contact, draft)):
                return contact
        if draft.email:
            # Colleagues and relatives share an address, so it does not identify a person alone.
            for contact in islice(self._by_email[draft.email].values(), _MAX_CANDIDATES_PER_EMAIL):
                if not (contact.phone and draft.phone) and _has_compatible_name(contact, draft):
                    return contact
        elif not draft.phone:
            for contact in self._by_name[draft.name.lower()].values():
                if company_id is None or contact.company_id in (None, company_id):
                    return contact
        return None


def is_unnamed(contact: ContactValues | ContactDraft) -> bool:
    return contact.name in (contact.phone, contact.email)


def lock_candidates(
    session: Session, org_id: UUID, drafts: Collection[ContactDraft]
) -> list[ContactValues]:
    """Lock and return the contacts that `drafts` can match."""
    phones = [phone for draft in drafts for phone in draft.phones]
    emails = {draft.email for draft in drafts if draft.email}
    names = [draft.name for draft in drafts if not draft.phone and not draft.email]
    conditions = [
        Contact.phone == any_(literal(phones, ARRAY(Text))),
        _build_name_filter(Contact, names),
    ]
    candidate_ids = union_all(
        *(
            select(Contact.id).where(Contact.org_id == org_id, condition)
            for condition in conditions
        ),
        _select_ids_by_email(org_id, list(emails)),
    )
    rows = session.execute(
        select(*(getattr(Contact, field.name) for field in fields(ContactValues)))
        .where(Contact.id.in_(candidate_ids))
        .order_by(Contact.id)
        .with_for_update(key_share=True)
    )
    return [ContactValues(*row) for row in rows]


def find_company_ids(session: Session, org_id: UUID, names: list[str]) -> dict[str, UUID]:
    """Return the ids of the companies that have one of `names`, by name in lower case."""
    rows = session.execute(
        select(Company.name, Company.id)
        .where(Company.org_id == org_id, _build_name_filter(Company, names))
        .order_by(Company.created_at)
    )
    return {name.lower(): company_id for name, company_id in rows}


def _select_ids_by_email(org_id: UUID, emails: list[str]) -> Select[UUID]:
    addresses = select(func.unnest(literal(emails, ARRAY(Text))).label("email")).subquery()
    contacts = (
        select(Contact.id)
        .filter_by(org_id=org_id, email=addresses.c.email)
        .limit(_MAX_CANDIDATES_PER_EMAIL)
        .lateral()
    )
    return select(contacts.c.id).join_from(addresses, contacts, true())


def _build_name_filter(model: type[Contact | Company], names: list[str]) -> ColumnElement[bool]:
    lower_names = select(func.lower(func.unnest(literal(names, ARRAY(Text)))))
    return func.lower(model.name).in_(lower_names)


def _has_compatible_name(contact: ContactValues, draft: ContactDraft) -> bool:
    first_names = {normalize_search_text(item.name).partition(" ")[0] for item in (contact, draft)}
    return len(first_names) == 1 or is_unnamed(contact) or is_unnamed(draft)
