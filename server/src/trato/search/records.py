from collections.abc import Iterable
from functools import lru_cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, bindparam, select, union_all
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.companies.models import Company
from trato.companies.schemas import CompanyOut
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.core.rows import ColumnSelect, fetch_dicts, list_schema_columns, validate_rows
from trato.leads.models import Lead
from trato.leads.schemas import LeadOut
from trato.search.columns import build_sort_key
from trato.search.terms import (
    Alternatives,
    TermCounts,
    build_match_filter,
    count_terms,
    escape_like_pattern,
    get_match_parameters,
    normalize_search_text,
)

Searchable = Lead | Company | Contact
SearchableOut = LeadOut | CompanyOut | ContactOut
SearchableT = TypeVar("SearchableT", Lead, Company, Contact)
SearchableOutT = TypeVar("SearchableOutT", LeadOut, CompanyOut, ContactOut)
NamedT = TypeVar("NamedT", bound=Searchable | SearchableOut)


def search_records(
    session: Session, actor: Actor, alternatives: Alternatives, limit: int, model: type[SearchableT]
) -> list[SearchableT]:
    """Return up to `limit` matches, first those whose name starts with the query."""
    statement = select(model).where(_build_result_filter(model, count_terms(alternatives)))
    records = session.scalars(statement, _get_parameters(actor, alternatives, limit))
    return _sort_matches(records, alternatives)


def search_serialized_records(
    session: Session,
    actor: Actor,
    alternatives: Alternatives,
    limit: int,
    *,
    model: type[Searchable],
    schema: type[SearchableOutT],
) -> list[SearchableOutT]:
    """Return the matches of `search_records` as `schema`, without loading entities."""
    statement = _select_rows(model, schema, count_terms(alternatives))
    rows = fetch_dicts(session, statement, _get_parameters(actor, alternatives, limit))
    return _sort_matches(validate_rows(schema, rows), alternatives)


@lru_cache(maxsize=64)
def _select_rows(
    model: type[Searchable], schema: type[SearchableOut], term_counts: TermCounts
) -> ColumnSelect:
    columns = list_schema_columns(model, schema)
    return select(*columns).where(_build_result_filter(model, term_counts))


def _build_result_filter(model: type[Searchable], term_counts: TermCounts) -> ColumnElement[bool]:
    limit = bindparam("limit", type_=Integer)
    is_match = build_match_filter(model.search_text, term_counts)
    sort_key = build_sort_key(model.search_text)
    has_prefix = sort_key.like(bindparam("prefix_pattern"))
    select_ids = select(model.id).where(model.org_id == ActorParameters.org_id).limit(limit)
    # The branches are disjoint, and PostgreSQL runs each only while it has fewer than `limit`
    # rows, so the thousands of matches of a common name are never read or sorted.
    branches: list[Select[UUID]] = [
        select_ids.where(has_prefix).order_by(sort_key),
        select_ids.where(is_match, ~has_prefix),
    ]
    if model is Lead:
        contact_ids = select(Contact.id).where(
            Contact.org_id == ActorParameters.org_id,
            build_match_filter(Contact.search_text, term_counts),
        )
        branches.append(select_ids.where(~is_match, Lead.contact_id.in_(contact_ids)))
    return model.id.in_(union_all(*branches).limit(limit))


def _get_prefix(alternatives: Alternatives) -> str:
    return " ".join(alternatives[0])


def _get_parameters(actor: Actor, alternatives: Alternatives, limit: int) -> dict[str, Any]:
    return {
        **actor.get_parameters(),
        **get_match_parameters(alternatives),
        "prefix_pattern": f" {escape_like_pattern(_get_prefix(alternatives))}%",
        "limit": limit,
    }


def _sort_matches(records: Iterable[NamedT], alternatives: Alternatives) -> list[NamedT]:
    prefix = _get_prefix(alternatives)

    def get_rank(record: NamedT) -> tuple[bool, str]:
        name = normalize_search_text(record.name)
        return not name.startswith(prefix), name

    return sorted(records, key=get_rank)
