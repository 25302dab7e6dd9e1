import pytest
from sqlalchemy import func, select

from trato.core.database import create_database_engine

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def engine(environment):
    engine = create_database_engine(environment.database_url)
    yield engine
    engine.dispose()


def get_backend_pid(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def test_idle_connection_that_postgresql_closed_is_replaced(monkeypatch, runtime, engine):
    monkeypatch.setattr("trato.core.database.MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    terminated_pid = get_backend_pid(engine)

    with runtime.engine.connect() as connection:
        connection.execute(
            select(func.pg_terminate_backend(terminated_pid, TERMINATION_TIMEOUT_MS))
        )

    assert get_backend_pid(engine) != terminated_pid
