from uuid import uuid4

import pytest

from tests.support.crm import (
    create_company,
    create_contact,
    get_error,
    list_invalid_fields,
    patch_record,
    post_record,
    run_concurrently,
)

PHONE = "(31) 98888-7777"


@pytest.fixture
def contact(agent):
    return create_contact(agent, phone=PHONE)


@pytest.fixture
def start_conversation(tenant):
    def start_conversation(user, contact, **fields):
        fields = {"channel_id": str(tenant.whatsapp.id), **fields}
        return post_record(user, f"/contacts/{contact['id']}/conversations", **fields)

    return start_conversation


def test_known_phone_in_another_spelling_conflicts_with_its_contact(agent, contact):
    response = post_record(agent, "/contacts", name="Outra", phone="+55 31 8888 7777")

    assert get_error(response) == (409, "phone_in_use")
    assert response.json()["current"] == contact


def test_concurrent_creates_with_one_phone_store_one_contact(agent):
    responses = run_concurrently(
        *[lambda: post_record(agent, "/contacts", name="Ana", phone=PHONE)] * 3
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_update_cannot_take_phone_of_another_contact(agent, contact):
    response = patch_record(agent, "/contacts", create_contact(agent), phone=PHONE)

    assert get_error(response) == (409, "phone_in_use")


@pytest.mark.parametrize(("phone", "expected"), [(PHONE, "+5531988887777"), (None, None)])
def test_update_can_repeat_or_clear_own_phone(agent, contact, phone, expected):
    assert patch_record(agent, "/contacts", contact, phone=phone).json()["phone"] == expected


def test_list_is_filtered_by_phone_or_company(agent, contact):
    company_id = create_company(agent)["id"]
    employee = create_contact(agent, company_id=company_id)

    assert agent.list_items("/contacts", phone="31988887777") == [contact]
    assert agent.list_items("/contacts", company_id=company_id) == [employee]


def test_rename_republishes_conversation(agent, whatsapp):
    contact = agent.get_conversation(whatsapp.receive_text())["contact"]

    renamed = patch_record(agent, "/contacts", contact, name="Ana Lima").json()

    assert agent.list_event_data("conversation.updated")[-1]["contact"] == renamed


def test_started_conversation_is_assigned_to_caller(agent, contact, start_conversation):
    conversation = start_conversation(agent, contact).json()

    assert (conversation["assignee_id"], conversation["last_inbound_at"]) == (agent.id, None)
    assert agent.list_items(f"/contacts/{contact['id']}/conversations") == [conversation]


def test_replayed_start_publishes_once(agent, contact, start_conversation):
    conversation = start_conversation(agent, contact).json()

    assert start_conversation(agent, contact, id=conversation["id"]).json() == conversation
    assert agent.list_event_data("conversation.updated") == [conversation]


def test_customer_reply_arrives_in_started_conversation(
    agent, contact, start_conversation, whatsapp
):
    conversation = start_conversation(agent, contact).json()

    assert whatsapp.receive_text(wa_id="553188887777") == conversation["id"]


def test_second_start_conflicts_with_existing_conversation(agent, contact, start_conversation):
    conversation = start_conversation(agent, contact).json()

    response = start_conversation(agent, contact)

    assert get_error(response) == (409, "conversation_exists")
    assert response.json()["current"] == conversation


def test_conversation_of_colleague_is_not_revealed(
    agent, second_agent, contact, start_conversation
):
    conversation = start_conversation(second_agent, contact).json()

    response = start_conversation(agent, contact)

    assert get_error(response) == (409, "assigned_to_colleague")
    assert conversation["id"] not in response.text
    assert agent.list_items(f"/contacts/{contact['id']}/conversations") == []


def test_start_needs_phone(agent, start_conversation):
    response = start_conversation(agent, create_contact(agent))

    assert get_error(response) == (409, "contact_has_no_phone")


def test_start_needs_whatsapp_channel(agent, contact, start_conversation):
    response = start_conversation(agent, contact, channel_id=str(uuid4()))

    assert list_invalid_fields(response) == ["channel_id"]
