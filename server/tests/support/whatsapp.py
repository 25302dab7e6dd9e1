from sqlalchemy import select

from dev.webhook_payloads import (
    build_status,
    build_text_webhook,
    build_whatsapp_envelope,
    sign_webhook,
)
from trato.messages.models import Message


class WhatsAppDriver:
    """Posts signed webhooks for one channel and runs the tasks that they cause."""

    def __init__(self, client, worker, channel):
        self._client = client
        self._worker = worker
        self.phone_number_id = channel.external_id

    def post_envelope(self, envelope):
        body, headers = sign_webhook(envelope)
        self._client.post("/webhooks/meta", content=body, headers=headers).raise_for_status()
        self._worker.run_queued_tasks()

    def post_value(self, **value):
        self.post_envelope(build_whatsapp_envelope(self.phone_number_id, **value))

    def post_status(self, sent_message, status, error_code=None):
        self.post_value(statuses=[build_status(sent_message, status, error_code)])

    def receive_text(self, text="Olá", **options):
        """Return the conversation id. `options` are those of `build_text_webhook`."""
        self.post_envelope(build_text_webhook(self.phone_number_id, text, **options))
        with self._client.app.state.runtime.sessions() as session:
            newest_first = select(Message.conversation_id).order_by(Message.sequence.desc())
            return str(session.scalar(newest_first.limit(1)))
