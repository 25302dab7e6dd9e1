import pytest
from pydantic import NameEmail, SecretStr

from dev.fakes import channel_setup
from dev.smtp_server import run_smtp_server
from tests.support.console import ConsoleClient
from tests.support.crm import Board
from trato.message_templates.syncing import store_templates
from trato.providers.payloads import PayloadNode


@pytest.fixture
def console(client, tenant):
    return ConsoleClient(client, tenant.manager)


@pytest.fixture
def board(runtime, tenant):
    return Board(runtime, tenant)


@pytest.fixture
def sent_emails(settings, monkeypatch):
    """Configure an SMTP server, and return the list of the messages that it receives."""
    emails = []
    with run_smtp_server(emails.append) as port:
        monkeypatch.setattr(settings, "smtp_url", SecretStr(f"smtp://127.0.0.1:{port}"))
        monkeypatch.setattr(settings, "mail_sender", NameEmail("Trato", "trato@example.com"))
        yield emails


@pytest.fixture
def meta_app(graph_api, monkeypatch):
    monkeypatch.setattr(channel_setup, "meta_app", channel_setup.FakeMetaApp())
    return channel_setup.meta_app


@pytest.fixture
def template_id(runtime, tenant, manager):
    listed_template = {
        "name": "retomar_conversa",
        "language": "pt_BR",
        "status": "APPROVED",
        "components": [{"type": "BODY", "text": "Olá, {{1}}!"}],
    }
    with runtime.sessions.begin() as session:
        store_templates(session, tenant.whatsapp, [PayloadNode(listed_template)])
    return manager.list_ids("/templates")[0]
