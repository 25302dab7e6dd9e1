"""Generated volume for the first organization. Modules run in name order; see `add_volume`."""

from random import Random

from sqlalchemy import text

from dev.accounts import load_account_user
from dev.bulk_insert import defer_indexes_and_foreign_keys
from dev.modules import import_submodules
from trato.core.runtime import Runtime

CONVERSATION_COUNTS = {"small": 10_000, "large": 100_000}


def add_volume(runtime: Runtime, size: str) -> None:
    """Call each module's `add_rows(session, org_id, conversation_count, random)`."""
    with runtime.sessions.begin() as session, defer_indexes_and_foreign_keys(session):
        org_id = load_account_user(session, "manager").org_id
        for module in import_submodules(__name__):
            module.add_rows(session, org_id, CONVERSATION_COUNTS[size], Random(module.__name__))
    with runtime.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE"))
