from types import SimpleNamespace

import pytest

from dev.tenants import create_test_tenant
from tests.support.database import dump_rows, empty_tables, insert_rows
from tests.support.user_records import UserRecords


@pytest.fixture(scope="module")
def shared_scenario(shared_client, shared_worker):
    """The records are created once; `scenario` inserts a copy of their rows for each test."""
    runtime = shared_client.app.state.runtime
    with runtime.sessions.begin() as session:
        tenant, other_tenant = create_test_tenant(session), create_test_tenant(session)
    scenario = SimpleNamespace(
        owner=UserRecords(shared_client, shared_worker, tenant, tenant.agent),
        colleague=UserRecords(shared_client, shared_worker, tenant, tenant.second_agent),
        other_manager=UserRecords(shared_client, shared_worker, other_tenant, other_tenant.manager),
        rows=dump_rows(runtime.engine),
    )
    empty_tables(runtime.engine)
    return scenario


@pytest.fixture
def scenario(runtime, shared_scenario):
    """Two agents, `owner` and `colleague`, and `other_manager`, of another organization."""
    insert_rows(runtime.engine, shared_scenario.rows)
    return shared_scenario
