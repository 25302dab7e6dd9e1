"""Stores a batch of rows: creates contacts, and fills the empty fields of existing ones."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from trato.companies.events import publish_company
from trato.companies.models import Company
from trato.contact_imports.drafts import ContactDraft
from trato.contact_imports.matching import (
    ContactIndex,
    ContactValues,
    find_company_ids,
    is_unnamed,
    lock_candidates,
)
from trato.contact_imports.models import ContactImport, ImportFingerprint
from trato.contacts.events import publish_contact
from trato.contacts.models import Contact
from trato.conversations.models import Conversation
from trato.core.bulk_insert import copy_batch
from trato.core.clock import get_current_time

# An import publishes this many created contacts, as many updated ones, and every updated one
# that has a conversation. Phones fetch the others when a screen or a search needs them.
MAX_PUBLISHED_COUNT = 200

# The limit of contacts.fields.Tags.
_MAX_TAG_COUNT = 20


class _CompanyReference(NamedTuple):
    id: UUID
    name: str
    is_stored: bool


def merge_drafts(
    session: Session, contact_import: ContactImport, drafts: Sequence[ContactDraft]
) -> None:
    """Store `drafts`, and add each to one of the counters of `contact_import`."""
    org_id = contact_import.org_id
    drafts_by_digest = _exclude_imported_drafts(session, org_id, drafts)
    companies = _resolve_companies(session, org_id, drafts_by_digest.values())
    index = ContactIndex(lock_candidates(session, org_id, drafts_by_digest.values()))
    created: dict[UUID, ContactValues] = {}
    updated: dict[UUID, ContactValues] = {}
    fingerprints = []
    for digest, draft in drafts_by_digest.items():
        company_id = companies[draft.company_name.lower()].id if draft.company_name else None
        contact = index.find_match(draft, company_id)
        if contact is None:
            contact = ContactValues(
                uuid4(), draft.name, draft.phone, draft.email, company_id, draft.tags
            )
            created[contact.id] = contact
        elif _fill_empty_fields(contact, draft, company_id) and contact.id not in created:
            updated[contact.id] = contact
        index.add_contact(contact)
        fingerprints.append({"digest": digest, "org_id": org_id, "contact_id": contact.id})
    _store_contacts(session, org_id, created.values(), updated.values(), companies.values())
    copy_batch(session, ImportFingerprint, fingerprints)
    published_ids = [
        *_limit_published_ids(list(created), contact_import.created_count),
        *_limit_published_ids(list(updated), contact_import.updated_count),
        *_list_ids_with_conversation(session, list(updated)),
    ]
    if published_ids:
        _publish_contacts(session, published_ids)
    contact_import.created_count += len(created)
    contact_import.updated_count += len(updated)
    contact_import.unchanged_count += len(drafts) - len(created) - len(updated)


def _exclude_imported_drafts(
    session: Session, org_id: UUID, drafts: Sequence[ContactDraft]
) -> dict[bytes, ContactDraft]:
    drafts_by_digest = {draft.compute_digest(org_id): draft for draft in drafts}
    is_imported = ImportFingerprint.digest.in_(list(drafts_by_digest))
    for digest in session.scalars(select(ImportFingerprint.digest).where(is_imported)):
        del drafts_by_digest[digest]
    return drafts_by_digest


def _resolve_companies(
    session: Session, org_id: UUID, drafts: Collection[ContactDraft]
) -> Mapping[str, _CompanyReference]:
    """Return the company of each draft, by name in lower case."""
    names = list(dict.fromkeys(draft.company_name for draft in drafts if draft.company_name))
    stored_ids = find_company_ids(session, org_id, names)
    companies: dict[str, _CompanyReference] = {}
    for name in names:
        stored_id = stored_ids.get(name.lower())
        reference = _CompanyReference(stored_id or uuid4(), name, is_stored=stored_id is not None)
        companies.setdefault(name.lower(), reference)
    return companies


def _fill_empty_fields(
    contact: ContactValues, draft: ContactDraft, company_id: UUID | None
) -> bool:
    """Return whether `contact` changed."""
    original = replace(contact)
    if is_unnamed(contact) and not is_unnamed(draft):
        contact.name = draft.name
    contact.phone = contact.phone or draft.phone
    contact.email = contact.email or draft.email
    contact.company_id = contact.company_id or company_id
    tag_keys = {tag.casefold() for tag in contact.tags}
    new_tags = [tag for tag in draft.tags if tag.casefold() not in tag_keys]
    contact.tags = [*contact.tags, *new_tags][:_MAX_TAG_COUNT]
    return contact != original


def _store_contacts(
    session: Session,
    org_id: UUID,
    created: Collection[ContactValues],
    updated: Collection[ContactValues],
    companies: Collection[_CompanyReference],
) -> None:
    defaults = {"org_id": org_id, "created_at": get_current_time(), "version": 1}
    used_company_ids = {contact.company_id for contact in (*created, *updated)}
    new_companies = [
        {**defaults, "id": company.id, "name": company.name, "tags": []}
        for company in companies
        if not company.is_stored and company.id in used_company_ids
    ]
    copy_batch(session, Company, new_companies)
    copy_batch(session, Contact, [defaults | vars(contact) for contact in created])
    if updated:
        session.connection().execute(
            update(Contact)
            .where(Contact.id == bindparam("contact_id"))
            .values(version=Contact.version + 1),
            [{"contact_id": contact.id, **vars(contact)} for contact in updated],
        )


def _limit_published_ids(contact_ids: list[UUID], previous_count: int) -> list[UUID]:
    return contact_ids[: max(0, MAX_PUBLISHED_COUNT - previous_count)]


def _list_ids_with_conversation(session: Session, contact_ids: list[UUID]) -> Sequence[UUID]:
    statement = select(Conversation.contact_id).where(Conversation.contact_id.in_(contact_ids))
    return session.scalars(statement).all()


def _publish_contacts(session: Session, contact_ids: list[UUID]) -> None:
    """Publish the contacts and their companies."""
    contacts = session.scalars(select(Contact).where(Contact.id.in_(contact_ids))).all()
    for company in session.scalars(
        select(Company)
        .where(Company.id.in_({contact.company_id for contact in contacts}))
        .with_for_update(key_share=True)
    ):
        publish_company(session, company)
    for contact in contacts:
        publish_contact(session, contact)
