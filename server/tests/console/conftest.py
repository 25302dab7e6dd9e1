import pytest

from tests.support.console import ConsoleClient


@pytest.fixture
def console(client, tenant):
    return ConsoleClient(client, tenant.manager)
