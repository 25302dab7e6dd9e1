import pytest

from dev.storage import create_unmigrated_environment
from tests.support.user_records import UserRecords
from trato.core.database import create_database_engine


@pytest.fixture
def records(client, worker, tenant):
    return UserRecords(client, worker, tenant, tenant.agent)


@pytest.fixture
def empty_environment():
    with create_unmigrated_environment() as environment:
        yield environment


@pytest.fixture
def target_engine(empty_environment):
    engine = create_database_engine(empty_environment.database_url)
    yield engine
    engine.dispose()
