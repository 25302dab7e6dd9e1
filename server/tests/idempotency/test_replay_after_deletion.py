from uuid import uuid4

import pytest

from tests.support.crm import Board, build_subject_reference, create_contact, create_lead, get_error
from tests.support.drafts import post_draft
from tests.support.services import call_service
from trato.privacy.erasure import erase_contact

RECORD_DELETED = (409, "record_deleted")


@pytest.mark.parametrize("path", ["/notes", "/follow-ups", "/cards"])
def test_replayed_create_does_not_restore_a_deleted_record(runtime, tenant, agent, path):
    fields_by_path = {
        "/notes": {"body": "Prefere MDF"},
        "/follow-ups": {"title": "Ligar", "due_at": "2030-01-01T12:00:00Z"},
        "/cards": {"pipeline_id": Board(runtime, tenant).id},
    }
    reference = build_subject_reference(create_lead(agent))
    draft = {"id": str(uuid4()), **reference, **fields_by_path[path]}
    agent.post(path, json=draft).raise_for_status()
    agent.delete(f"{path}/{draft['id']}")

    assert get_error(agent.post(path, json=draft)) == RECORD_DELETED


def test_replayed_create_does_not_restore_an_erased_person(runtime, tenant, agent):
    contact = create_contact(agent)
    call_service(runtime, tenant.manager, erase_contact, contact["id"])

    response = agent.post("/contacts", json={"id": contact["id"], "name": contact["name"]})

    assert get_error(response) == RECORD_DELETED


def test_replayed_send_does_not_restore_a_discarded_message(agent, worker, whatsapp, graph_api):
    conversation_id = whatsapp.receive_text()
    message = agent.send_text(conversation_id)
    worker.run_queued_tasks()
    whatsapp.post_status(graph_api.sent_messages[0], "failed", 131026)
    agent.delete(f"/conversations/{conversation_id}/messages/{message['id']}").raise_for_status()

    assert get_error(post_draft(agent, conversation_id, id=message["id"])) == RECORD_DELETED
