import json
import secrets
from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from dev.messenger_payloads import build_event, build_messenger_envelope
from dev.webhook_payloads import build_message, build_whatsapp_envelope, sign_webhook
from tests.support import crm
from tests.support.database import count_rows
from tests.support.media_files import count_objects, upload_file
from tests.support.messenger import CUSTOMER_ID
from tests.support.services import call_service
from tests.support.spreadsheets import list_contact_fields
from trato.contact_imports.models import ImportRow
from trato.core.orm import Base
from trato.webchat.service import connect_web_chat

NAME = "Zuleide Quintanilha"
WA_ID = "5521988887777"
EMAIL = "zuzu@example.com"
MESSAGE = "segredo"
PERSONAL_VALUES = [NAME, WA_ID[-8:], "98888-7777", EMAIL, MESSAGE]


@dataclass
class Person:
    path: str
    conversation_id: str
    lead: dict
    company: dict


@pytest.fixture
def person(whatsapp, agent, board, worker):
    """A customer with messages, media, a company, and a lead with every kind of record."""
    conversation_id = whatsapp.receive_text(MESSAGE, name=NAME, wa_id=WA_ID)
    whatsapp.receive_messages(build_message("image", {"id": "image-1"}, wa_id=WA_ID))
    attachment = upload_file(agent, b"contrato", name=f"{NAME}.txt")
    agent.create_record(f"/conversations/{conversation_id}/messages", media_id=attachment["id"])
    contact = agent.get_conversation(conversation_id)["contact"]
    company = crm.create_company(agent)
    crm.patch_record(agent, "/contacts", contact, email=EMAIL, company_id=company["id"])
    lead = crm.create_lead(agent, NAME, source_conversation_id=conversation_id)
    board.add_card(agent, lead)
    crm.create_note(agent, lead, f"{NAME} contou um {MESSAGE}")
    agent.delete(f"/notes/{crm.create_note(agent, lead, MESSAGE)['id']}").raise_for_status()
    crm.complete_follow_up(agent, crm.create_follow_up(agent, lead))
    for question in ["Quais leads estão no funil?", f"{NAME} gosta de café?"]:
        agent.create_record("/assistant/chat", text=question)
    worker.run_queued_tasks()
    return Person(f"/console/contacts/{contact['id']}", conversation_id, lead, company)


@pytest.fixture
def erase_contact(console, worker):
    def erase_contact(path):
        console.submit_form(f"{path}/erase", confirmation="apagar").raise_for_status()
        worker.run_queued_tasks()

    return erase_contact


def find_tables_with_personal_values(runtime):
    with runtime.engine.connect() as connection:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row in connection.execute(select(table))
            if any(value.lower() in repr(list(row)).lower() for value in PERSONAL_VALUES)
        }


def store_pending_webhook(client, envelope):
    body, headers = sign_webhook(envelope)
    client.post("/webhooks/meta", content=body, headers=headers).raise_for_status()


def build_edit(target_id, body, **options):
    edit = {"original_message_id": target_id, "message": {"type": "text", "text": {"body": body}}}
    return build_message("edit", edit, **options)


def test_archive_has_every_kind_of_record(person, console):
    archive = ZipFile(BytesIO(console.get(f"{person.path}/archive").content))

    data = json.loads(archive.read("dados.json"))

    assert (data["contact"]["name"], data["messages"][0]["body"]) == (NAME, MESSAGE)
    assert [key for key, value in data.items() if not value] == []


def test_archive_has_the_file_of_each_message(person, console):
    archive = ZipFile(BytesIO(console.get(f"{person.path}/archive").content))

    _, image, attachment = json.loads(archive.read("dados.json"))["messages"]

    assert len(archive.read(image["media_url"])) == image["media_size"]
    assert archive.read(attachment["media_url"]) == b"contrato"


def test_archive_omits_other_customers(person, console, whatsapp):
    whatsapp.receive_text("outro assunto")

    archive = ZipFile(BytesIO(console.get(f"{person.path}/archive").content))

    assert b"outro assunto" not in archive.read("dados.json")


def test_erasure_requires_the_confirmation_word(person, console):
    page = console.submit_form(f"{person.path}/erase", confirmation="sim")

    assert "Digite a palavra APAGAR" in page.text
    assert NAME in console.get_text(person.path)


def test_no_table_has_the_erased_person(person, erase_contact, runtime, client, whatsapp, importer):
    importer.import_file(f"nome;telefone\n{NAME};5,52199E+12\nZu;98888-7777")
    importer.stage_file(f"nome;telefone;email\nZu;{WA_ID}\nZuzu;;{EMAIL}")
    whatsapp.receive_messages(build_edit("wamid.missing", MESSAGE, wa_id=WA_ID))
    envelope = build_whatsapp_envelope(
        whatsapp.phone_number_id,
        contacts=[{"wa_id": WA_ID, "profile": {"name": NAME}}],
        messages=[build_message("text", {"body": MESSAGE}, wa_id=WA_ID)],
    )
    store_pending_webhook(client, envelope)
    importer.upload_file(f"nome\n{NAME}")
    expected_tables = {
        "assistant_messages",
        "contact_import_file_chunks",
        "contact_import_rows",
        "events",
        "media",
        "message_changes",
        "webhooks",
    }
    assert expected_tables <= find_tables_with_personal_values(runtime)

    erase_contact(person.path)

    assert find_tables_with_personal_values(runtime) == set()


def test_no_table_has_an_erased_visitor(erase_contact, runtime, client, tenant, console):
    channel = call_service(runtime, tenant.manager, connect_web_chat, "Site", ["example.com"])
    client.post(
        f"/webchat/{channel.external_id}/messages",
        json={"id": str(uuid4()), "name": NAME, "body": MESSAGE},
        headers={"X-Visitor-Token": secrets.token_hex(32)},
    ).raise_for_status()

    erase_contact(console.find_row_path("/console/contacts", NAME))

    assert find_tables_with_personal_values(runtime) == set()


def test_pending_messenger_webhook_is_erased(erase_contact, runtime, client, messenger, agent):
    contact_id = agent.get_conversation(messenger.receive_message())["contact_id"]
    page_id = messenger.channel.external_id
    event = build_event(CUSTOMER_ID, page_id, {"message": {"mid": "m_1", "text": MESSAGE}})
    store_pending_webhook(client, build_messenger_envelope("messenger", page_id, event))

    erase_contact(f"/console/contacts/{contact_id}")

    assert find_tables_with_personal_values(runtime) == set()


def test_pending_message_and_edit_of_another_customer_are_kept(
    person, erase_contact, client, whatsapp, agent
):
    other_message = build_message("text", {"body": "Oi"})
    whatsapp.receive_messages(build_edit(other_message["id"], "Bom dia"))
    messages = [build_message("text", {"body": MESSAGE}, wa_id=WA_ID), other_message]
    envelope = build_whatsapp_envelope(whatsapp.phone_number_id, messages=messages)
    store_pending_webhook(client, envelope)

    erase_contact(person.path)

    assert [item["snippet"] for item in agent.list_items("/conversations")] == ["Bom dia"]


def test_running_import_keeps_a_person_with_the_same_name(person, erase_contact, importer, agent):
    importer.start_import(f"nome;telefone\n{NAME};{WA_ID}\n{NAME};11988887777")

    erase_contact(person.path)

    assert list_contact_fields(agent, "phone") == [("+5511988887777",)]


def test_erasure_deletes_more_import_rows_than_a_statement_has_parameters(
    erase_contact, importer, runtime, agent
):
    contact = crm.create_contact(agent, NAME, email=EMAIL)
    importer.stage_file("email\n" + f"{EMAIL}\n" * 2**16)

    erase_contact(f"/console/contacts/{contact['id']}")

    assert count_rows(runtime, ImportRow) == 0


def test_erasure_explains_a_cancelled_upload(person, erase_contact, importer, console):
    path = importer.upload_file(f"nome\n{NAME}").url.path

    erase_contact(person.path)

    assert "foram apagados durante a leitura" in console.get_text(path)


def test_media_objects_are_deleted(person, erase_contact, settings, tenant):
    assert count_objects(settings, tenant) == 3

    erase_contact(person.path)

    assert count_objects(settings, tenant) == 0


def test_media_objects_are_deleted_when_the_task_is_lost(person, console, worker, settings, tenant):
    console.submit_form(f"{person.path}/erase", confirmation="APAGAR")
    worker.discard_queued_tasks()

    worker.run_periodic_task("media.delete_expired")

    assert count_objects(settings, tenant) == 0


def test_phone_is_told_to_remove_every_record_with_personal_values(person, erase_contact, agent):
    page = agent.get_json("/events", after_sequence=0)
    history = crm.list_history(agent, person.lead) + crm.list_history(agent, person.company)
    cache = {("activity", item["id"]): item for item in history}

    erase_contact(person.path)

    for event in page["items"] + agent.list_items("/events", after_sequence=page["last_sequence"]):
        data = event["data"]
        cache[event.get("record_type") or data["record_type"], data["id"]] = data
    remaining_types = {
        record_type
        for (record_type, _), data in cache.items()
        if any(value in str(data) for value in PERSONAL_VALUES)
    }
    # The app removes a conversation's messages together with it.
    assert remaining_types == {"message"}


def test_old_cursor_still_catches_up(person, erase_contact, whatsapp, agent):
    whatsapp.receive_text("outro assunto")

    erase_contact(person.path)

    assert [item["body"] for item in agent.list_event_data("message.created")] == ["outro assunto"]


def test_company_is_kept(person, erase_contact, agent):
    erase_contact(person.path)

    assert agent.list_ids("/companies") == [person.company["id"]]
