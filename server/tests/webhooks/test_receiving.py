import pytest
from sqlalchemy import func, select

from dev.webhook_payloads import build_message, build_text_webhook, sign_webhook
from trato.channels.credentials import ChannelCredentials, encrypt_credentials
from trato.channels.models import Channel
from trato.webhooks.models import Webhook
from trato.webhooks.service import get_verify_token


def request_handshake(client, verify_token):
    params = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "42"}
    return client.get("/webhooks/meta", params=params)


def test_handshake_returns_the_challenge(client, settings):
    assert request_handshake(client, get_verify_token(settings)).text == "42"


def test_handshake_refuses_a_wrong_verify_token(client):
    assert request_handshake(client, "inválido").status_code == 403


def test_wrong_signature_is_refused_and_stores_nothing(client, runtime, whatsapp):
    body, headers = sign_webhook(build_text_webhook(whatsapp.phone_number_id), "wrong-secret")

    response = client.post("/webhooks/meta", content=body, headers=headers)

    assert response.status_code == 403
    with runtime.sessions() as session:
        assert session.scalar(select(func.count()).select_from(Webhook)) == 0


@pytest.mark.parametrize("body", [b"", b"\xff", b"[]", b'{"entry": [1, {"id": {}}]}', b"[" * 9999])
def test_body_that_addresses_no_channel_is_refused(client, body):
    assert client.post("/webhooks/meta", content=body).status_code == 403


def test_app_secret_of_one_channel_cannot_write_to_another(
    runtime, whatsapp, other_tenant, other_manager
):
    credentials = ChannelCredentials(access_token="token", app_secret="other-secret")
    with runtime.sessions.begin() as session:
        channel = session.get(Channel, other_tenant.whatsapp.id)
        channel.encrypted_credentials = encrypt_credentials(runtime.settings, credentials)
    envelope = build_text_webhook(whatsapp.phone_number_id)
    envelope["entry"] += build_text_webhook(channel.external_id)["entry"]

    whatsapp.post_envelope(envelope)

    assert other_manager.list_items("/conversations") == []


def test_batch_is_routed_by_phone_number_id(whatsapp, manager, other_tenant, other_manager):
    envelope = build_text_webhook(whatsapp.phone_number_id, "primeira")
    envelope["entry"] += build_text_webhook(other_tenant.whatsapp.external_id, "segunda")["entry"]

    whatsapp.post_envelope(envelope)

    assert [item["snippet"] for item in manager.list_items("/conversations")] == ["primeira"]
    assert [item["snippet"] for item in other_manager.list_items("/conversations")] == ["segunda"]


def test_malformed_items_do_not_block_their_batch(whatsapp, agent):
    whatsapp.post_value(
        messages=[None, 7, {"id": []}, build_message("text", {"body": "válida"})],
        statuses=[{"id": "wamid.unknown", "status": "read"}, {"status": {}}],
        contacts="unexpected",
    )

    assert [item["snippet"] for item in agent.list_items("/conversations")] == ["válida"]


def test_webhook_is_recovered_when_redis_loses_its_task(client, worker, whatsapp, agent):
    body, headers = sign_webhook(build_text_webhook(whatsapp.phone_number_id))
    client.post("/webhooks/meta", content=body, headers=headers)
    worker.discard_queued_tasks()

    worker.run_periodic_task("webhooks.enqueue_pending")

    assert len(agent.list_items("/conversations")) == 1


@pytest.mark.parametrize("parser_name", ["parse_webhook", "webhooks.parse_system_message"])
def test_parser_error_does_not_block_later_webhooks(whatsapp, agent, monkeypatch, parser_name):
    def raise_error(*_arguments):
        raise ValueError("unexpected system message")

    with monkeypatch.context() as patch:
        patch.setattr(f"trato.providers.whatsapp.{parser_name}", raise_error)
        whatsapp.post_value(messages=[build_message("system", {})])

    whatsapp.receive_text("depois")

    assert [item["snippet"] for item in agent.list_items("/conversations")] == ["depois"]
