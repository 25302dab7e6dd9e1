import secrets
from uuid import uuid4

import pytest

from tests.support.console import ConsoleClient
from tests.support.media_files import upload_file
from tests.support.services import call_service
from tests.support.sockets import receive_close_code
from tests.support.waiting import run_concurrently
from trato.messages.models import Message, MessageStatus
from trato.webchat.service import connect_web_chat
from trato.webchat.socket import SUBPROTOCOL


class VisitorClient:
    def __init__(self, client, channel, token=None):
        self._client = client
        self._path = f"/webchat/{channel.external_id}"
        self.token = token or secrets.token_hex(32)

    def post(self, resource, **body):
        headers = {"X-Visitor-Token": self.token}
        return self._client.post(f"{self._path}/{resource}", json=body, headers=headers)

    def send_text(self, body="Olá", **fields):
        return self.post("messages", **{"id": str(uuid4()), "body": body, **fields})

    def open_socket(self):
        return self._client.websocket_connect(f"{self._path}/socket", [SUBPROTOCOL, self.token])

    def list_messages(self):
        with self.open_socket() as socket:
            return socket.receive_json()["messages"]

    def list_bodies(self):
        return [message["body"] for message in self.list_messages()]


@pytest.fixture
def visitor(client, channel):
    return VisitorClient(client, channel)


@pytest.fixture
def conversation_id(visitor, agent):
    visitor.send_text("Olá")
    return agent.list_ids("/conversations")[0]


@pytest.fixture
def send_reply(agent, worker, conversation_id):
    def send_reply(**fields):
        reply = agent.create_record(f"/conversations/{conversation_id}/messages", **fields)
        worker.run_queued_tasks()
        return reply

    return send_reply


def test_first_message_creates_a_conversation_with_the_visitors_name(visitor, agent):
    visitor.send_text("Qual é o prazo?", name="Ana Souza")

    [item] = agent.list_items("/conversations")
    assert (item["contact"]["name"], item["snippet"]) == ("Ana Souza", "Qual é o prazo?")


def test_visitor_without_a_name_gets_a_generated_one(agent, conversation_id):
    assert agent.get_conversation(conversation_id)["contact"]["name"].startswith("Visitante ")


def test_retried_send_is_stored_once(visitor):
    message_id = str(uuid4())

    status_codes = [visitor.send_text(id=message_id).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert [message["id"] for message in visitor.list_messages()] == [message_id]


def test_concurrent_first_messages_share_one_conversation(visitor, agent):
    run_concurrently([visitor.send_text] * 4)

    assert [item["unread_count"] for item in agent.list_items("/conversations")] == [4]


def test_reply_arrives_on_the_open_socket(visitor, send_reply):
    with visitor.open_socket() as socket:
        socket.receive_json()

        send_reply(body="Bom dia!")

        assert socket.receive_json()["messages"][-1]["body"] == "Bom dia!"


def test_idle_socket_gets_heartbeats(visitor, conversation_id, monkeypatch):
    monkeypatch.setattr("trato.webchat.socket.POLL_INTERVAL_SECONDS", 0)

    with visitor.open_socket() as socket:
        socket.receive_json()

        assert socket.receive_json() == {"messages": None}


def test_attachment_is_downloaded_without_credentials(client, visitor, agent, send_reply):
    send_reply(media_id=upload_file(agent, b"content")["id"])

    attachment = visitor.list_messages()[-1]["attachment"]

    assert client.get(attachment["url"]).content == b"content"


def test_internal_note_is_hidden(visitor, send_reply):
    send_reply(body="Cliente inadimplente", is_note=True)

    assert visitor.list_bodies() == ["Olá"]


def test_failed_reply_is_hidden(visitor, runtime, send_reply):
    reply = send_reply(body="Bom dia!")
    with runtime.sessions.begin() as session:
        session.get(Message, reply["id"]).status = MessageStatus.FAILED

    assert visitor.list_bodies() == ["Olá"]


def test_reply_has_no_field_about_the_team(visitor, send_reply):
    send_reply(body="Bom dia!")

    expected = {"id", "is_from_visitor", "kind", "body", "attachment", "status", "created_at"}
    assert set(visitor.list_messages()[-1]) == expected


def test_visitor_reads_only_their_own_conversation(client, channel, visitor, conversation_id):
    other_visitor = VisitorClient(client, channel)
    other_visitor.send_text("Boa tarde")

    assert (visitor.list_bodies(), other_visitor.list_bodies()) == (["Olá"], ["Boa tarde"])


def test_token_has_no_conversation_on_another_channel(client, runtime, tenant, visitor):
    visitor.send_text()
    other_channel = call_service(runtime, tenant.manager, connect_web_chat, "Blog", [])

    with VisitorClient(client, other_channel, visitor.token).open_socket() as socket:
        assert receive_close_code(socket) == 4404


def test_short_token_is_refused(client, channel):
    visitor = VisitorClient(client, channel, token="1234")

    assert visitor.send_text().status_code == 401
    with visitor.open_socket() as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("statuses", "expected"), [(["delivered"], "delivered"), (["read", "delivered"], "read")]
)
def test_receipts_advance_the_status(visitor, agent, send_reply, statuses, expected):
    reply = send_reply(body="Bom dia!")

    for status in statuses:
        visitor.post("receipts", message_ids=[reply["id"]], status=status)

    assert agent.list_messages(reply["conversation_id"])[-1]["status"] == expected


def test_receipt_from_another_visitor_is_ignored(client, channel, agent, send_reply):
    reply = send_reply(body="Bom dia!")
    other_visitor = VisitorClient(client, channel)
    other_visitor.send_text()

    other_visitor.post("receipts", message_ids=[reply["id"]], status="read")

    assert agent.list_messages(reply["conversation_id"])[-1]["status"] == "sent"


@pytest.mark.parametrize("body", ["  ", "a\x00", "a" * 4097], ids=["blank", "nul", "too_long"])
def test_invalid_body_returns_422(visitor, body):
    assert visitor.send_text(body).status_code == 422


@pytest.mark.parametrize("limit_name", ["MESSAGES_PER_VISITOR", "REQUESTS_PER_ADDRESS"])
def test_sends_are_rate_limited(visitor, monkeypatch, limit_name):
    monkeypatch.setattr(f"trato.webchat.visitors.{limit_name}", "2/hour")

    assert [visitor.send_text().status_code for _ in range(3)] == [204, 204, 429]


def test_conversation_limit_spares_an_existing_conversation(client, channel, visitor, monkeypatch):
    monkeypatch.setattr("trato.webchat.visitors.CONVERSATIONS_PER_ADDRESS", "1/hour")
    visitor.send_text()

    assert VisitorClient(client, channel).send_text().status_code == 429
    assert visitor.send_text().status_code == 204


@pytest.fixture
def console(client, tenant):
    return ConsoleClient(client, tenant.manager)


def test_disconnected_chat_refuses_a_message(console, channel, visitor):
    console.submit_form(f"/console/channels/{channel.id}/disconnect")

    assert visitor.send_text().status_code == 404


def test_reply_on_a_disconnected_chat_fails(console, channel, agent, conversation_id, send_reply):
    console.submit_form(f"/console/channels/{channel.id}/disconnect")

    send_reply(body="Oi")

    assert "channel_disconnected" in [
        item["error"] for item in agent.list_messages(conversation_id)
    ]


def test_reconnection_is_published(console, channel, agent):
    console.submit_form(f"/console/channels/{channel.id}/disconnect")

    console.submit_form(f"/console/channels/webchat/{channel.id}/reconnect")

    assert agent.list_event_data("channel.updated")[-1]["is_connected"] is True


@pytest.mark.usefixtures("conversation_id")
def test_reconnected_chat_keeps_the_visitors_thread(console, channel, visitor):
    console.submit_form(f"/console/channels/{channel.id}/disconnect")

    console.submit_form(f"/console/channels/webchat/{channel.id}/reconnect")

    assert visitor.list_bodies() == ["Olá"]
