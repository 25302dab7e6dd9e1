from dev.webhook_payloads import build_status, build_text_webhook, build_whatsapp_envelope
from tests.support.webhooks import WebhookDriver


class WhatsAppDriver(WebhookDriver):
    @property
    def phone_number_id(self):
        return self.channel.external_id

    def post_value(self, **value):
        self.post_envelope(build_whatsapp_envelope(self.phone_number_id, **value))

    def post_status(self, sent_message, status, error_code=None):
        self.post_value(statuses=[build_status(sent_message, status, error_code)])

    def receive_text(self, text="Olá", **options):
        """Return the conversation id. `options` are those of `build_text_webhook`."""
        self.post_envelope(build_text_webhook(self.phone_number_id, text, **options))
        return self.get_newest_conversation_id()

    def receive_messages(self, *messages):
        """Post one webhook for each of `messages`, and return the conversation id."""
        for message in messages:
            self.post_value(messages=[message])
        return self.get_newest_conversation_id()
