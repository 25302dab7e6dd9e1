from functools import partial

import pytest

from dev.webhook_payloads import DEFAULT_WA_ID, build_message, build_text_webhook
from tests.support.notifications import list_notification_kinds, transfer_conversation
from tests.support.waiting import run_concurrently


@pytest.fixture
def assigned_id(whatsapp, agent):
    """A conversation that `agent` claimed after its first message notified every user."""
    conversation_id = whatsapp.receive_text()
    agent.claim_conversation(conversation_id).raise_for_status()
    return conversation_id


def test_unassigned_message_notifies_online_users(whatsapp, agent, manager):
    whatsapp.receive_text()

    assert list_notification_kinds(agent) == ["message"]
    assert list_notification_kinds(manager) == ["message"]


def test_message_does_not_notify_another_organization(whatsapp, other_manager):
    whatsapp.receive_text()

    assert list_notification_kinds(other_manager) == []


@pytest.mark.parametrize(
    "update", [{"status": "away"}, {"status": "offline"}, {"notify_new_message": False}]
)
def test_unassigned_message_respects_status_and_toggle(whatsapp, agent, update):
    agent.patch("/me", json=update)

    whatsapp.receive_text()

    assert list_notification_kinds(agent) == []


def test_assigned_message_notifies_only_the_assignee(whatsapp, agent, manager, assigned_id):
    whatsapp.receive_text()

    assert list_notification_kinds(agent) == ["message", "message"]
    assert list_notification_kinds(manager) == ["message"]


def test_assignee_who_is_away_is_notified(whatsapp, agent, assigned_id):
    agent.patch("/me", json={"status": "away"})

    whatsapp.receive_text()

    assert list_notification_kinds(agent) == ["message", "message"]


def test_repeated_webhook_notifies_once(whatsapp, agent):
    post_webhook = partial(whatsapp.post_envelope, build_text_webhook(whatsapp.phone_number_id))

    run_concurrently([post_webhook] * 3)
    post_webhook()

    assert list_notification_kinds(agent) == ["message"]


def test_echo_does_not_notify(whatsapp, agent):
    echo = build_message("text", {"body": "Olá"}, wa_id="5511900000000") | {"to": DEFAULT_WA_ID}

    whatsapp.post_value(message_echoes=[echo])

    assert len(agent.list_event_data("message.created")) == 1
    assert list_notification_kinds(agent) == []


@pytest.mark.parametrize("is_note", [False, True])
def test_message_of_a_colleague_does_not_notify(agent, manager, assigned_id, is_note):
    manager.create_record(f"/conversations/{assigned_id}/messages", is_note=is_note, body="Olá")

    assert list_notification_kinds(agent) == ["message"]


def test_own_assignment_does_not_notify(agent, assigned_id):
    assert list_notification_kinds(agent) == ["message"]


def test_transfer_notifies_the_new_assignee(agent, second_agent, manager, assigned_id):
    transfer_conversation(agent, assigned_id, second_agent)

    assert list_notification_kinds(second_agent) == ["message", "assignment"]
    assert list_notification_kinds(manager) == ["message"]


def test_transfer_respects_the_toggle(agent, second_agent, assigned_id):
    second_agent.patch("/me", json={"notify_assignment": False})

    transfer_conversation(agent, assigned_id, second_agent)

    assert list_notification_kinds(second_agent) == ["message"]


def test_catch_up_omits_notifications_of_an_invisible_conversation(second_agent, assigned_id):
    assert list_notification_kinds(second_agent) == []


def test_test_notification_reaches_only_the_caller(agent, manager):
    agent.post("/notifications/test").raise_for_status()

    assert list_notification_kinds(agent) == ["test"]
    assert list_notification_kinds(manager) == []
