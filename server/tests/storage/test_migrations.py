"""Upgrades a populated database from every revision. A new revision is covered by default."""

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, select
from sqlalchemy.exc import IntegrityError

from tests.support.database import dump_rows, insert_rows
from trato.core.orm import Base
from trato.migrations import build_alembic_config, migrate_database

SCRIPTS = ScriptDirectory.from_config(build_alembic_config(database_url=""))
# The base revision creates only extensions.
REVISIONS = [script.revision for script in SCRIPTS.walk_revisions() if not script.is_base]
FAILING_REVISION = f"""
from alembic import op

revision = "failing"
down_revision = "{SCRIPTS.get_current_head()}"

def upgrade():
    op.execute("UPDATE messages SET body = NULL")
    op.execute("ALTER TABLE messages ADD COLUMN required_value text NOT NULL")
"""


def reflect_tables(engine):
    """Return the database's definition of the tables that the models have."""
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _metadata: name in Base.metadata.tables)
    return metadata


def read_retained_columns(engine, metadata):
    """Return, by table, the values of the columns that both `metadata` and the models have."""
    values = {}
    with engine.connect() as connection:
        for name, table in metadata.tables.items():
            columns = [item for item in table.columns if item.name in Base.metadata.tables[name].c]
            values[name] = connection.execute(select(*columns).order_by(*table.primary_key)).all()
    return values


@pytest.mark.parametrize("revision", REVISIONS)
def test_upgrade_keeps_every_value(runtime, records, empty_environment, target_engine, revision):
    command.upgrade(build_alembic_config(empty_environment.database_url), revision)
    metadata = reflect_tables(target_engine)
    insert_rows(target_engine, dump_rows(runtime.engine), metadata)

    migrate_database(empty_environment.database_url)

    expected_values = read_retained_columns(runtime.engine, metadata)
    assert read_retained_columns(target_engine, metadata) == expected_values


def test_failed_revision_changes_no_row(runtime, environment, records, tmp_path):
    (tmp_path / "failing.py").write_text(FAILING_REVISION)
    config = build_alembic_config(environment.database_url)
    config.set_main_option("path_separator", "newline")
    config.set_main_option("version_locations", f"{SCRIPTS.versions}\n{tmp_path}")
    rows = dump_rows(runtime.engine)

    with pytest.raises(IntegrityError):
        command.upgrade(config, "head")

    assert dump_rows(runtime.engine) == rows
