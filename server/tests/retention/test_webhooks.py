from sqlalchemy import select, update

from dev.webhook_payloads import build_text_webhook, sign_webhook
from tests.support.database import backdate_rows, count_rows
from trato.channels.health import get_last_webhook_time
from trato.webhooks.models import Webhook


def load_last_webhook_time(runtime, channel):
    with runtime.sessions() as session:
        return get_last_webhook_time(session, channel.id)


def test_only_expired_webhooks_are_deleted(runtime, worker, whatsapp):
    whatsapp.receive_text()
    backdate_rows(runtime, Webhook.received_at, days=31)
    whatsapp.receive_text()
    whatsapp.receive_text()

    worker.run_periodic_task("webhooks.delete_expired")

    assert count_rows(runtime, Webhook) == 2


def test_last_webhook_time_of_an_idle_channel_is_kept(runtime, worker, whatsapp, messenger):
    whatsapp.receive_text()
    backdate_rows(runtime, Webhook.received_at, days=31)
    messenger.receive_message()
    expected_time = load_last_webhook_time(runtime, whatsapp.channel)

    worker.run_periodic_task("webhooks.delete_expired")

    assert load_last_webhook_time(runtime, whatsapp.channel) == expected_time


def test_body_of_the_last_webhook_expires(runtime, worker, whatsapp):
    whatsapp.receive_text()
    with runtime.sessions.begin() as session:
        session.execute(update(Webhook).values(body=b"body of a failed webhook"))
    backdate_rows(runtime, Webhook.received_at, days=31)

    worker.run_periodic_task("webhooks.delete_expired")

    with runtime.sessions() as session:
        assert session.scalars(select(Webhook.body)).all() == [b""]


def test_pending_webhook_does_not_expire(client, runtime, worker, whatsapp, agent):
    body, headers = sign_webhook(build_text_webhook(whatsapp.phone_number_id))
    client.post("/webhooks/meta", content=body, headers=headers)
    backdate_rows(runtime, Webhook.received_at, days=31)

    worker.run_periodic_task("webhooks.delete_expired")

    assert len(agent.list_items("/conversations")) == 1
