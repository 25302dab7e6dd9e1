import json
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from dev.webhook_payloads import build_message
from tests.support.api_clients import ApiClient
from tests.support.notifications import list_push_messages, register_device, transfer_conversation
from tests.support.oauth import sign_in_user
from tests.support.times import get_past_time
from trato.notifications.delivery import MAX_PUSH_ATTEMPTS
from trato.notifications.models import Notification, PushDelivery


@pytest.fixture
def device(agent):
    return register_device(agent)


@pytest.fixture
def run_retries(runtime, worker):
    def run_retries():
        with runtime.sessions.begin() as session:
            session.execute(update(PushDelivery).values(next_attempt_at=get_past_time()))
        worker.run_periodic_task("notifications.enqueue_pending")

    return run_retries


def test_message_is_posted_in_gorush_format(whatsapp, agent):
    token = uuid4().hex
    device = register_device(agent, token)

    conversation_id = whatsapp.receive_text("Bom dia", name="Ana Souza")

    assert device.notifications == [
        {
            "tokens": [token],
            "platform": 1,
            "topic": "br.com.trato.app",
            "push_type": "alert",
            "priority": "high",
            "title": "Ana Souza",
            "message": "Bom dia",
            "sound": "default",
            "badge": 1,
            "thread-id": conversation_id,
            "collapse_id": conversation_id,
            "data": {"url": f"trato://conversations/{conversation_id}"},
        }
    ]


def test_title_counts_the_unread_messages(whatsapp, device):
    whatsapp.receive_text()
    whatsapp.receive_text()

    assert device.notifications[-1]["title"] == "Ana Souza (2)"


def test_message_without_text_is_named_by_its_kind(whatsapp, device):
    whatsapp.post_value(messages=[build_message("location", {"latitude": -23, "longitude": -46})])

    assert list_push_messages(device) == ["Localização"]


def test_long_message_fits_the_apns_payload_limit(whatsapp, device):
    whatsapp.receive_text("😀" * 4000, name="😀" * 120)

    assert len(json.dumps(device.notifications[0], ensure_ascii=False).encode()) < 4096


def test_text_is_in_the_language_of_the_device(whatsapp, worker, agent, manager):
    conversation_id = whatsapp.receive_text()
    device = register_device(agent, push_language="en")

    transfer_conversation(manager, conversation_id, agent)
    worker.run_queued_tasks()

    assert list_push_messages(device) == ["This conversation is now assigned to you."]


def test_android_token_is_not_sent_to_the_gateway(whatsapp, agent):
    device = register_device(agent, platform="android")

    whatsapp.receive_text()

    assert device.notifications == []


def test_no_delivery_is_stored_without_a_gateway(whatsapp, runtime, settings, device, monkeypatch):
    monkeypatch.setattr(settings, "push_gateway_url", None)

    whatsapp.receive_text()

    with runtime.sessions() as session:
        assert session.scalar(select(func.count(PushDelivery.id))) == 0
    assert device.notifications == []


def test_profile_says_that_no_gateway_is_configured(agent, settings, monkeypatch):
    monkeypatch.setattr(settings, "push_gateway_url", None)

    assert agent.get_json("/me")["is_push_gateway_configured"] is False


@pytest.mark.parametrize("failure", [502, "ServiceUnavailable"])
def test_failed_push_is_retried_until_accepted(whatsapp, device, run_retries, failure):
    device.failures = [failure]
    whatsapp.receive_text("Bom dia")

    run_retries()
    run_retries()

    assert list_push_messages(device) == ["Bom dia"]


def test_retry_waits_for_its_backoff(whatsapp, worker, device):
    device.failures = [502]
    whatsapp.receive_text()

    worker.run_periodic_task("notifications.enqueue_pending")

    assert device.notifications == []


def test_push_is_dropped_after_the_last_attempt(whatsapp, device, run_retries):
    device.failures = [502] * MAX_PUSH_ATTEMPTS
    whatsapp.receive_text()

    for _ in range(MAX_PUSH_ATTEMPTS):
        run_retries()

    assert (device.failures, device.notifications) == ([], [])


def test_lost_task_is_recovered(agent, worker, device):
    agent.post("/notifications/test")
    worker.discard_queued_tasks()

    worker.run_periodic_task("notifications.enqueue_pending")

    assert list_push_messages(device) == ["As notificações estão funcionando."]


def test_retry_does_not_replace_a_newer_message(whatsapp, device, run_retries):
    device.failures = [502]
    whatsapp.receive_text("Primeira")
    whatsapp.receive_text("Segunda")

    run_retries()

    assert list_push_messages(device) == ["Segunda"]


def test_retry_skips_a_conversation_that_was_read(whatsapp, agent, device, run_retries):
    device.failures = [502]
    agent.post(f"/conversations/{whatsapp.receive_text()}/read", json={}).raise_for_status()

    run_retries()

    assert device.notifications == []


def test_retry_skips_a_conversation_that_became_invisible(
    whatsapp, second_agent, device, run_retries
):
    device.failures = [502]
    second_agent.claim_conversation(whatsapp.receive_text()).raise_for_status()

    run_retries()

    assert device.notifications == []


def test_retry_skips_a_message_that_was_deleted(whatsapp, device, run_retries):
    device.failures = [502]
    message = build_message("text", {"body": "Minha senha"})
    whatsapp.post_value(messages=[message])
    whatsapp.post_value(messages=[build_message("revoke", {"original_message_id": message["id"]})])

    run_retries()

    assert device.notifications == []


@pytest.mark.parametrize("reason", ["BadDeviceToken", "Unregistered"])
def test_invalid_token_is_removed(whatsapp, agent, device, reason):
    device.failures = [reason]

    whatsapp.receive_text()

    assert agent.get_json("/me")["push_token"] is None


def test_token_belongs_to_one_device_session(client, tenant, agent):
    register_device(agent, "token-1")

    assert agent.get_json("/me")["push_token"] == "token-1"
    assert ApiClient(client, tenant.agent).get_json("/me")["push_token"] is None


def test_token_moves_to_the_next_user_of_the_device(whatsapp, agent, other_manager):
    token = uuid4().hex
    register_device(agent, token)
    device = register_device(other_manager, token)

    whatsapp.receive_text()

    assert device.notifications == []


def test_sign_out_ends_pushes_only_on_that_device(client, tenant, whatsapp, device):
    tokens = sign_in_user(client, tenant.agent.email)
    second_session = ApiClient(client, tenant.agent)
    second_session.access_token = tokens["access_token"]
    signed_out_device = register_device(second_session)
    client.post("/auth/revoke", data={"token": tokens["refresh_token"]}).raise_for_status()

    whatsapp.receive_text("Bom dia")

    assert signed_out_device.notifications == []
    assert list_push_messages(device) == ["Bom dia"]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_notification_is_retained_for_a_day(runtime, worker, agent, age_hours, expected_count):
    agent.post("/notifications/test")
    with runtime.sessions.begin() as session:
        session.execute(update(Notification).values(created_at=get_past_time(hours=age_hours)))

    worker.run_periodic_task("notifications.delete_expired")

    with runtime.sessions() as session:
        assert session.scalar(select(func.count(Notification.id))) == expected_count
