import pytest

from dev.webhook_payloads import build_message
from tests.support.times import get_past_time

NEW_WA_ID = "5521999990000"


@pytest.fixture
def conversation_id(whatsapp):
    """A conversation whose customer changed to NEW_WA_ID."""
    whatsapp.receive_text(sent_at=get_past_time(hours=1))
    system = {"type": "user_changed_number", "wa_id": NEW_WA_ID}
    return whatsapp.receive_messages(build_message("system", system))


def build_user_id_message(user_id):
    return build_message("text", {"body": "Oi"}, wa_id=None) | {"from_user_id": user_id}


def test_number_change_updates_the_contacts_phone(agent, conversation_id):
    assert agent.list_event_data("contact.updated")[-1]["phone"] == f"+{NEW_WA_ID}"


def test_number_change_is_a_notice_that_is_not_unread(agent, conversation_id):
    conversation = agent.get_conversation(conversation_id)

    assert (conversation["last_message_kind"], conversation["unread_count"]) == ("system", 1)


def test_reply_goes_to_the_new_number(agent, conversation_id, worker, graph_api):
    agent.send_text(conversation_id)
    worker.run_queued_tasks()

    assert graph_api.sent_messages[0]["to"] == f"+{NEW_WA_ID}"


def test_next_owner_of_the_old_number_gets_another_conversation(whatsapp, conversation_id):
    assert whatsapp.receive_text(name="Outra Pessoa") != conversation_id


def test_user_id_update_keeps_the_conversation(whatsapp):
    conversation_id = whatsapp.receive_messages(build_user_id_message("BR.1"))

    whatsapp.post_value(user_id_update=[{"user_id": {"previous": "BR.1", "current": "BR.2"}}])

    assert whatsapp.receive_messages(build_user_id_message("BR.2")) == conversation_id


def test_profile_name_replaces_a_placeholder_name(whatsapp, agent):
    whatsapp.receive_messages(build_message("text", {"body": "Oi"}))

    conversation_id = whatsapp.receive_text(name="Ana Souza")

    assert agent.get_conversation(conversation_id)["contact"]["name"] == "Ana Souza"
