import pytest

from dev.webhook_payloads import build_message
from trato.contacts.models import Contact
from trato.contacts.phone_numbers import normalize_phone_number

USER_ID = "BR.1000000000000001"


def receive_from_user_id(whatsapp, wa_id=None):
    message = build_message("text", {"body": "Oi"}, wa_id=wa_id) | {"from_user_id": USER_ID}
    whatsapp.post_value(messages=[message])


@pytest.mark.parametrize(
    ("typed_phone", "wa_id"),
    [("+5531988887777", "553188887777"), ("+553188887777", "5531988887777")],
)
def test_wa_id_matches_a_contact_with_or_without_the_ninth_digit(
    runtime, tenant, whatsapp, agent, typed_phone, wa_id
):
    phone = normalize_phone_number(typed_phone)
    with runtime.sessions.begin() as session:
        contact = Contact(org_id=tenant.organization.id, name="Rita", phone=phone)
        session.add(contact)

    conversation_id = whatsapp.receive_text(wa_id=wa_id)

    assert agent.get_conversation(conversation_id)["contact_id"] == str(contact.id)


def test_reply_goes_to_the_wa_id_that_lacks_the_ninth_digit(whatsapp, agent, worker, graph_api):
    agent.send_text(whatsapp.receive_text(wa_id="553188887777"))
    worker.run_queued_tasks()

    assert graph_api.sent_messages[0]["to"] == "+553188887777"


def test_landline_wa_id_gets_no_ninth_digit(whatsapp, agent):
    conversation_id = whatsapp.receive_text(wa_id="551133334444")

    assert agent.get_conversation(conversation_id)["contact"]["phone"] == "+551133334444"


def test_area_code_55_is_not_read_as_the_country_code():
    assert normalize_phone_number("(55) 99999-8888") == "+5555999998888"


def test_sender_with_only_a_user_id_has_no_phone(whatsapp, agent):
    receive_from_user_id(whatsapp)

    assert agent.list_items("/conversations")[0]["contact"]["phone"] is None


def test_reply_to_a_user_id_uses_recipient(whatsapp, agent, worker, graph_api):
    receive_from_user_id(whatsapp)

    agent.send_text(agent.list_ids("/conversations")[0])
    worker.run_queued_tasks()

    assert graph_api.sent_messages[0]["recipient"] == USER_ID
    assert "to" not in graph_api.sent_messages[0]


def test_contact_gains_the_phone_that_a_later_message_reveals(whatsapp, agent):
    receive_from_user_id(whatsapp)

    receive_from_user_id(whatsapp, wa_id="5511987654321")

    [conversation] = agent.list_items("/conversations")
    assert conversation["contact"]["phone"] == "+5511987654321"
