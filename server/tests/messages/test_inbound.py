from datetime import datetime
from functools import partial

from dev.webhook_payloads import build_message, build_text_webhook
from tests.support.times import get_past_time
from tests.support.waiting import run_concurrently


def list_bodies(user, conversation_id):
    return [message["body"] for message in user.list_messages(conversation_id)]


def test_first_message_creates_an_unassigned_conversation(whatsapp, agent):
    conversation = agent.get_conversation(whatsapp.receive_text("Bom dia", name="Ana Souza"))

    assert conversation["contact"]["name"] == "Ana Souza"
    assert (conversation["snippet"], conversation["assignee_id"]) == ("Bom dia", None)


def test_concurrent_webhooks_of_a_new_sender_share_one_conversation(whatsapp, agent):
    run_concurrently([partial(whatsapp.receive_text, str(index)) for index in range(6)])

    [conversation_id] = agent.list_ids("/conversations")
    assert sorted(list_bodies(agent, conversation_id)) == ["0", "1", "2", "3", "4", "5"]


def test_repeated_webhook_stores_one_unread_message(whatsapp, agent):
    post_webhook = partial(whatsapp.post_envelope, build_text_webhook(whatsapp.phone_number_id))

    run_concurrently([post_webhook] * 3)
    post_webhook()

    [conversation] = agent.list_items("/conversations")
    assert conversation["unread_count"] == 1
    assert len(agent.list_event_data("message.created")) == 1


def test_unknown_type_is_stored_as_a_placeholder(whatsapp, agent):
    whatsapp.post_value(messages=[build_message("hologram", {"id": "1"})])

    [conversation_id] = agent.list_ids("/conversations")
    assert agent.list_messages(conversation_id)[0]["kind"] == "unsupported"


def test_group_message_creates_no_conversation(whatsapp, agent):
    whatsapp.post_value(messages=[build_message("text", {"body": "Oi"}) | {"group_id": "1@g.us"}])

    assert agent.list_items("/conversations") == []


def test_messages_are_ordered_by_provider_time(whatsapp, agent):
    whatsapp.receive_text("segunda", sent_at=get_past_time(minutes=1))
    conversation_id = whatsapp.receive_text("primeira", sent_at=get_past_time(minutes=2))

    assert list_bodies(agent, conversation_id) == ["primeira", "segunda"]


def test_messages_of_the_same_second_keep_their_arrival_order(whatsapp, agent):
    conversation_id = whatsapp.receive_text("1")
    reply = agent.send_text(conversation_id, "2")
    whatsapp.receive_text("3", sent_at=datetime.fromisoformat(reply["created_at"]))

    assert list_bodies(agent, conversation_id) == ["1", "2", "3"]


def test_late_message_does_not_decrease_last_inbound_at(whatsapp, agent):
    newest_time = get_past_time(minutes=1)
    whatsapp.receive_text(sent_at=newest_time)

    conversation = agent.get_conversation(whatsapp.receive_text(sent_at=get_past_time(hours=25)))

    assert datetime.fromisoformat(conversation["last_inbound_at"]) == newest_time


def test_unstorable_characters_are_replaced(whatsapp, agent):
    conversation_id = whatsapp.receive_text("a\x00b\ud83d")

    assert list_bodies(agent, conversation_id) == ["a\ufffdb\ufffd"]
