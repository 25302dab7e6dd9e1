from uuid import uuid4

from dev.messenger_payloads import build_event, build_messenger_envelope
from tests.support.webhooks import WebhookDriver

CUSTOMER_ID = "7000000000001234"


class MessengerDriver(WebhookDriver):
    """Drives a Messenger or Instagram channel."""

    def post_event(self, event):
        channel = self.channel
        self.post_envelope(build_messenger_envelope(channel.type, channel.external_id, event))

    def receive_event(self, sent_at=None, **content):
        """Post an event from the customer, and return the conversation id."""
        self.post_event(build_event(CUSTOMER_ID, self.channel.external_id, content, sent_at))
        return self.get_newest_conversation_id()

    def receive_message(self, text="Olá", sent_at=None, **fields):
        message = {"mid": f"m_{uuid4().hex}", "text": text, **fields}
        return self.receive_event(sent_at, message=message)
