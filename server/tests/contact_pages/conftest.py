import pytest

from tests.support.console import ConsoleClient
from tests.support.crm import Board
from tests.support.spreadsheets import ImportDriver


@pytest.fixture
def console(client, tenant):
    return ConsoleClient(client, tenant.manager)


@pytest.fixture
def importer(console, worker):
    return ImportDriver(console, worker)


@pytest.fixture
def board(runtime, tenant):
    return Board(runtime, tenant)
