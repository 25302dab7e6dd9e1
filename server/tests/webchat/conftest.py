import pytest

from tests.support.services import call_service
from trato.webchat.service import connect_web_chat


@pytest.fixture
def channel(runtime, tenant):
    return call_service(runtime, tenant.manager, connect_web_chat, "Site", ["loja.example.com"])
