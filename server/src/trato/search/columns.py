"""The generated column and index that make a table searchable."""

from sqlalchemy import Computed, Index
from sqlalchemy.orm import MappedColumn, mapped_column


def build_search_column(source_sql: str) -> MappedColumn[str]:
    """Return a column with `source_sql` in lower case, without accents, after a leading space."""
    unaccented = (
        rf"regexp_replace(normalize(coalesce({source_sql}, ''), NFD), '[\u0300-\u036f]', '', 'g')"
    )
    return mapped_column(Computed(f"' ' || lower({unaccented})", persisted=True), deferred=True)


def build_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search",
        "org_id",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
