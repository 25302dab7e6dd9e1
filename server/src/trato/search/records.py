from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select, union_all
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.contacts.models import Contact
from trato.leads.models import Lead
from trato.search.columns import build_sort_key
from trato.search.terms import Alternatives, build_match_filter, normalize_search_text

SearchableT = TypeVar("SearchableT", Lead, Company, Contact)


def search_records(
    session: Session, actor: Actor, alternatives: Alternatives, limit: int, model: type[SearchableT]
) -> list[SearchableT]:
    """Return up to `limit` matches, first those whose name starts with the query."""
    prefix = " ".join(alternatives[0])
    is_match = build_match_filter(model.search_text, alternatives)
    sort_key = build_sort_key(model.search_text)
    has_prefix = sort_key.startswith(f" {prefix}", autoescape=True)
    select_ids = select(model.id).where(model.org_id == actor.org_id).limit(limit)
    # The branches are disjoint, and PostgreSQL runs each only while it has fewer than `limit`
    # rows, so the thousands of matches of a common name are never read or sorted.
    branches: list[Select[UUID]] = [
        select_ids.where(has_prefix).order_by(sort_key),
        select_ids.where(is_match, ~has_prefix),
    ]
    if model is Lead:
        contact_ids = select(Contact.id).where(
            Contact.org_id == actor.org_id, build_match_filter(Contact.search_text, alternatives)
        )
        branches.append(select_ids.where(~is_match, Lead.contact_id.in_(contact_ids)))
    records = session.scalars(select(model).where(model.id.in_(union_all(*branches).limit(limit))))
    names = {record: normalize_search_text(record.name) for record in records}
    return sorted(names, key=lambda record: (not names[record].startswith(prefix), names[record]))
