import pytest

from tests.support.crm import create_company, create_contact
from tests.support.oauth import sign_in_user
from tests.support.sockets import open_socket, receive_close_code, receive_events_through


def test_inbound_message_reaches_the_socket(client, agent, whatsapp):
    with open_socket(client, agent.access_token) as socket:
        whatsapp.receive_text("Bom dia")

        events = receive_events_through(socket, "message.created")

    assert "Bom dia" in [event["data"].get("body") for event in events]


def test_socket_omits_a_colleagues_conversation(client, agent, second_agent, whatsapp):
    second_agent.claim_conversation(whatsapp.receive_text())
    with open_socket(client, agent.access_token) as socket:
        whatsapp.receive_text()
        agent.patch("/me", json={"status": "away"})

        events = receive_events_through(socket, "user.updated")

    assert [event["type"] for event in events] == ["user.updated"]


@pytest.mark.parametrize("frame", ['{"access_token": "invalid"}', "not json"])
def test_invalid_first_frame_closes_the_socket(client, frame):
    with client.websocket_connect("/events/socket") as socket:
        socket.send_text(frame)

        assert receive_close_code(socket) == 4401


def test_revocation_closes_the_socket(client, tenant):
    tokens = sign_in_user(client, tenant.agent.email)
    with open_socket(client, tokens["access_token"]) as socket:
        client.post("/auth/revoke", data={"token": tokens["refresh_token"]})

        assert receive_close_code(socket) == 4401


def test_token_expiry_closes_the_socket(client, tenant, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_lifetime_seconds", 3)
    tokens = sign_in_user(client, tenant.agent.email)

    with open_socket(client, tokens["access_token"]) as socket:
        assert receive_close_code(socket) == 4401


def test_socket_omits_the_events_of_another_organization(client, manager, other_manager):
    with (
        open_socket(client, manager.access_token),
        open_socket(client, other_manager.access_token) as other_socket,
    ):
        create_company(manager)
        contact = create_contact(other_manager)

        events = receive_events_through(other_socket, "contact.updated")

    assert [event["data"] for event in events] == [contact]
