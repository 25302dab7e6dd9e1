import pytest

from dev.settings import DEV_CREDENTIALS
from dev.webhook_payloads import build_text_webhook, sign_webhook
from tests.support.console import extract_text
from trato.channels.models import Channel

pytestmark = pytest.mark.usefixtures("meta_app")


@pytest.fixture(autouse=True)
def conversation_id(console, whatsapp, tenant):
    """A conversation whose channel was then disconnected."""
    conversation_id = whatsapp.receive_text("Olá")
    console.submit_form(f"/console/channels/{tenant.whatsapp.id}/disconnect").raise_for_status()
    return conversation_id


def reconnect_channel(console, tenant, **credentials):
    path = f"/console/channels/meta/{tenant.whatsapp.id}/edit"
    return console.submit_form(path, display_name="Loja", **credentials)


def test_credentials_are_erased(runtime, tenant):
    with runtime.sessions() as session:
        assert session.get(Channel, tenant.whatsapp.id).encrypted_credentials is None


def test_disconnection_is_published(agent):
    assert agent.list_event_data("channel.updated")[-1]["is_connected"] is False


def test_reconnection_is_published(console, tenant, agent):
    reconnect_channel(console, tenant, **DEV_CREDENTIALS.model_dump())

    assert agent.list_event_data("channel.updated")[-1]["is_connected"] is True


def test_history_stays_readable(agent, conversation_id):
    assert [message["body"] for message in agent.list_messages(conversation_id)] == ["Olá"]


def test_webhook_is_refused(client, tenant):
    body, headers = sign_webhook(build_text_webhook(tenant.whatsapp.external_id, "Oi"))

    assert client.post("/webhooks/meta", content=body, headers=headers).status_code == 403


def test_reply_fails_as_disconnected(agent, worker, conversation_id):
    agent.send_text(conversation_id)

    worker.run_queued_tasks()

    assert "channel_disconnected" in [
        item["error"] for item in agent.list_messages(conversation_id)
    ]


def test_read_receipt_is_skipped(agent, worker, conversation_id, graph_api):
    agent.post(f"/conversations/{conversation_id}/read", json={}).raise_for_status()

    worker.run_queued_tasks()

    assert graph_api.read_receipts == []


def test_channel_page_offers_to_reconnect(console, tenant):
    path = console.find_row_path("/console/channels", tenant.whatsapp.display_name)

    assert "Reconectar canal" in console.get_text(console.get(path).headers["Location"])


def test_reconnection_requires_both_credentials(console, tenant):
    page = reconnect_channel(console, tenant, access_token=DEV_CREDENTIALS.access_token)

    assert "Informe de novo o token e a chave" in extract_text(page)


def test_reconnected_channel_continues_the_conversation(
    console, tenant, whatsapp, agent, conversation_id
):
    reconnect_channel(console, tenant, **DEV_CREDENTIALS.model_dump())

    whatsapp.receive_text("Voltei")

    assert agent.get_conversation(conversation_id)["snippet"] == "Voltei"
