import pytest

from tests.support.crm import Board, create_lead


@pytest.fixture
def board(runtime, tenant):
    return Board(runtime, tenant)


@pytest.fixture
def lead(agent):
    return create_lead(agent)
