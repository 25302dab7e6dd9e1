from sqlalchemy import select

from dev.webhook_payloads import sign_webhook
from trato.messages.models import Message


class WebhookDriver:
    """Posts signed webhooks for one channel and runs the tasks that they cause."""

    def __init__(self, client, worker, channel):
        self._client = client
        self._worker = worker
        self.channel = channel

    def post_envelope(self, envelope):
        body, headers = sign_webhook(envelope)
        self._client.post("/webhooks/meta", content=body, headers=headers).raise_for_status()
        self._worker.run_queued_tasks()

    def get_newest_conversation_id(self):
        with self._client.app.state.runtime.sessions() as session:
            newest_first = select(Message.conversation_id).order_by(Message.sequence.desc())
            return str(session.scalar(newest_first.limit(1)))
