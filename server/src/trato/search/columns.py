"""The generated column and indexes that make a table searchable."""

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    column,
    func,
    literal_column,
)
from sqlalchemy.orm import MappedColumn, mapped_column

# A generated column needs immutable functions, which array_to_string is not. The text of a
# tsvector is its quoted elements, separated by spaces; the regular expression unquotes them.
_TAGS_SQL = r"regexp_replace(array_to_tsvector(array_remove(tags, ''))::text, '''(''?)', '\1', 'g')"


def build_search_column(source_sql: str) -> MappedColumn[str]:
    """Return a column with a space, then `source_sql` as `normalize_search_text` writes it."""
    single_line = rf"translate(coalesce({source_sql}, ''), E'\n\t\u00a0\u2019', '   ''')"
    unaccented = rf"regexp_replace(normalize({single_line}, NFD), '[\u0300-\u036f]', '', 'g')"
    computed = Computed(f"' ' || lower({unaccented})", persisted=True)
    # With the C collation a B-tree index serves LIKE 'prefix%'.
    return mapped_column(Text(collation="C"), computed, deferred=True)


def build_record_search_column(*nullable_column_names: str) -> MappedColumn[str]:
    """Return the search column of `name`, then `nullable_column_names`, then `tags`."""
    parts = ["name", *(f"coalesce({name}, '')" for name in nullable_column_names), _TAGS_SQL]
    # Two spaces end the name, so that "Ana" sorts before "Ana Souza".
    return build_search_column(" || '  ' || ".join(parts))


def build_sort_key(search_text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return the start of `search_text`, which always fits in a B-tree entry."""
    return func.left(search_text, literal_column("64"), type_=Text)


def build_search_index(table_name: str) -> Index:
    # Without org_id: every scan would decode that key's list of all the organization's rows.
    return Index(
        f"ix_{table_name}_search",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def build_record_indexes(table_name: str) -> list[Index]:
    """Return the indexes of a table that is searched, and listed by name."""
    return [
        build_search_index(table_name),
        Index(f"ix_{table_name}_search_prefix", "org_id", build_sort_key(column("search_text"))),
        Index(f"ix_{table_name}_name", "org_id", "name", "id"),
    ]
