"""The generated column and indexes that make a table searchable."""

from sqlalchemy import Computed, Index
from sqlalchemy.orm import MappedColumn, mapped_column

# A generated column needs immutable functions, which array_to_string is not. The text of a
# tsvector is its quoted elements, separated by spaces; the regular expression unquotes them.
_TAGS_SQL = r"regexp_replace(array_to_tsvector(array_remove(tags, ''))::text, '''(''?)', '\1', 'g')"


def build_search_column(source_sql: str) -> MappedColumn[str]:
    """Return a column with `source_sql` in lower case, without accents, after a leading space."""
    single_line = rf"translate(coalesce({source_sql}, ''), E'\n\t\u00a0', '   ')"
    unaccented = rf"regexp_replace(normalize({single_line}, NFD), '[\u0300-\u036f]', '', 'g')"
    return mapped_column(Computed(f"' ' || lower({unaccented})", persisted=True), deferred=True)


def build_record_search_column(*nullable_column_names: str) -> MappedColumn[str]:
    """Return the search column of `name`, then `nullable_column_names`, then `tags`."""
    parts = ["name", *(f"coalesce({name}, '')" for name in nullable_column_names), _TAGS_SQL]
    return build_search_column(" || '  ' || ".join(parts))


def build_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search",
        "org_id",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def build_record_indexes(table_name: str) -> list[Index]:
    """Return the indexes of a table that is searched, and listed by name."""
    return [build_search_index(table_name), Index(f"ix_{table_name}_name", "org_id", "name", "id")]
