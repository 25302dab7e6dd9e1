import hypothesis
import pytest
from fastapi.testclient import TestClient

from dev.fakes.graph_api.state import FakeGraphApi
from dev.fakes_app import create_fakes_app
from dev.storage import clear_redis_namespace, create_temporary_environment, open_runtime
from dev.tenants import create_page_channel, create_test_tenant
from tests.support.api_clients import ApiClient
from tests.support.database import empty_tables
from tests.support.messenger import MessengerDriver
from tests.support.servers import serve_app
from tests.support.whatsapp import WhatsAppDriver
from tests.support.worker import InlineWorker
from trato.app import create_app
from trato.channels.models import ChannelType

# Seeded by default. `--hypothesis-profile=thorough` draws more examples, and new ones in each run.
hypothesis.settings.register_profile(
    "default",
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("default")
hypothesis.settings.register_profile("thorough", derandomize=False, max_examples=1000)


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment() as environment:
        yield environment


@pytest.fixture(scope="session")
def settings(environment):
    """Shared by the app and the worker. Change a value with `monkeypatch.setattr`."""
    return environment.build_settings()


@pytest.fixture(scope="session")
def shared_client(settings):
    with TestClient(create_app(settings), follow_redirects=False) as client:
        yield client


@pytest.fixture(scope="session")
def fakes_app(environment):
    with open_runtime(environment) as runtime:
        app = create_fakes_app(runtime, webhook_url=None)
        with serve_app(app, environment.fakes_port):
            yield app


@pytest.fixture
def runtime(shared_client, environment):
    """The app's Runtime. PostgreSQL and Redis are emptied after the test."""
    runtime = shared_client.app.state.runtime
    yield runtime
    empty_tables(runtime.engine)
    clear_redis_namespace(environment)


@pytest.fixture
def client(shared_client, runtime):
    """An HTTP client with no credentials."""
    shared_client.cookies.clear()
    return shared_client


@pytest.fixture
def graph_api(fakes_app):
    fakes_app.state.graph_api = FakeGraphApi(webhook_url=None)
    return fakes_app.state.graph_api


@pytest.fixture(scope="session")
def shared_worker(shared_client):
    return InlineWorker(shared_client.app.state.runtime)


@pytest.fixture
def worker(shared_worker, runtime, graph_api):
    return shared_worker


@pytest.fixture
def tenant(runtime):
    with runtime.sessions.begin() as session:
        return create_test_tenant(session)


@pytest.fixture
def other_tenant(runtime):
    """A second organization, whose plan has no gated feature."""
    with runtime.sessions.begin() as session:
        return create_test_tenant(session, plan_features=[])


@pytest.fixture
def manager(client, tenant):
    return ApiClient(client, tenant.manager)


@pytest.fixture
def agent(client, tenant):
    return ApiClient(client, tenant.agent)


@pytest.fixture
def second_agent(client, tenant):
    return ApiClient(client, tenant.second_agent)


@pytest.fixture
def other_manager(client, other_tenant):
    return ApiClient(client, other_tenant.manager)


@pytest.fixture
def whatsapp(client, worker, tenant):
    return WhatsAppDriver(client, worker, tenant.whatsapp)


@pytest.fixture
def create_messenger_driver(client, runtime, worker, tenant):
    def create_messenger_driver(channel_type):
        with runtime.sessions.begin() as session:
            channel = create_page_channel(session, tenant.organization.id, channel_type)
        return MessengerDriver(client, worker, channel)

    return create_messenger_driver


@pytest.fixture
def messenger(create_messenger_driver):
    return create_messenger_driver(ChannelType.MESSENGER)


@pytest.fixture
def instagram(create_messenger_driver):
    return create_messenger_driver(ChannelType.INSTAGRAM)
