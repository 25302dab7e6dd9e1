"""One user with one record of every type, for tests that call every operation."""

import secrets
from uuid import uuid4

from dev.documents import add_document
from dev.sample_templates import build_body, build_template
from tests.support import crm
from tests.support.api_clients import ApiClient
from tests.support.assistant import ask_question
from tests.support.media_files import build_image, upload_file
from tests.support.services import call_service
from tests.support.times import get_past_time
from tests.support.whatsapp import WhatsAppDriver
from trato.message_templates.syncing import store_templates
from trato.messages.models import Message, MessageError, MessageStatus
from trato.providers.payloads import PayloadNode

# Every text of every record starts with it, so a search for it matches them all.
SEARCH_TERM = "segredo"


class UserRecords:
    """`ids` has the id of each record, by the name of the request fields that refer to it.

    `shared_text` is in the records that the organization shares, and `private_text` in those that
    only this user and the managers see.
    """

    def __init__(self, client, worker, tenant, user):
        self.user = user
        self.api = ApiClient(client, user)
        self.shared_text = f"{SEARCH_TERM}{secrets.token_hex(6)}"
        self.private_text = f"{SEARCH_TERM}{secrets.token_hex(6)}"
        self.ids = dict.fromkeys(["owner_id", "assignee_id", "expected_assignee_id"], self.api.id)
        self._runtime = client.app.state.runtime
        self._tenant = tenant
        self._add_conversation(WhatsAppDriver(client, worker, tenant.whatsapp))
        self._add_failed_message()
        self._add_crm_records()
        self._add_library_records()
        ask_question(self.api, self.private_text)
        worker.discard_queued_tasks()

    def _add_conversation(self, whatsapp):
        conversation_id = whatsapp.receive_text(
            self.private_text,
            name=self.shared_text,
            wa_id=_generate_wa_id(),
            sent_at=get_past_time(hours=2),
        )
        conversation = self.api.claim_conversation(conversation_id).raise_for_status().json()
        self.ids |= {
            "conversation_id": conversation_id,
            "source_conversation_id": conversation_id,
            "channel_id": conversation["channel_id"],
            "contact_id": conversation["contact_id"],
        }

    def _add_failed_message(self):
        media = upload_file(self.api, build_image((8, 8)), f"{self.private_text}.jpg")
        path = f"/conversations/{self.ids['conversation_id']}/messages"
        message_id = self.api.create_record(path, body=self.private_text, media_id=media["id"])[
            "id"
        ]
        with self._runtime.sessions.begin() as session:
            message = session.get(Message, message_id)
            message.status, message.error = MessageStatus.FAILED, MessageError.REJECTED
        self.ids |= {
            "media_id": media["id"],
            "message_id": message_id,
            "reply_to_message_id": message_id,
        }

    def _add_crm_records(self):
        api, text = self.api, self.shared_text
        company = crm.create_company(api, text)
        lead = crm.create_lead(
            api, text, contact_id=self.ids["contact_id"], company_id=company["id"]
        )
        follow_up = api.create_record(
            "/follow-ups",
            **crm.build_subject_reference(lead),
            title=text,
            due_at=get_past_time(hours=1).isoformat(),
        )
        contact = crm.create_contact(api, text, phone=_generate_wa_id(), company_id=company["id"])
        board = crm.Board(self._runtime, self._tenant)
        # The lead's card is in another pipeline, so that the lead can be added to `board`.
        crm.Board(self._runtime, self._tenant).add_card(api, lead)
        self.ids |= {
            "company_id": company["id"],
            "lead_id": lead["id"],
            "subject_id": lead["id"],
            "follow_up_id": follow_up["id"],
            "contact_without_conversation_id": contact["id"],
            "note_id": crm.create_note(api, lead, text)["id"],
            "pipeline_id": board.id,
            "stage_id": board.stage_ids["Proposta"],
            "card_id": board.add_card(api, company)["id"],
        }

    def _add_library_records(self):
        tenant, text = self._tenant, self.shared_text
        call_service(self._runtime, tenant.manager, add_document, text, f"{uuid4()}.txt", b"a")
        template = build_template("oferta", {"type": "HEADER", "format": "IMAGE"}, build_body("Oi"))
        with self._runtime.sessions.begin() as session:
            store_templates(session, tenant.whatsapp, [PayloadNode(template)])
        self.ids["template.id"] = self.api.list_ids("/templates")[0]


def _generate_wa_id():
    return f"551198{secrets.randbelow(10**7):07}"
