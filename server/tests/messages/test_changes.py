import pytest
from sqlalchemy import select

from dev.webhook_payloads import build_message
from tests.support.times import get_past_time
from trato.media.models import Media
from trato.messages.models import MessageChange
from trato.webhooks.models import Webhook

TARGET_ID = "wamid.target"


@pytest.fixture(params=["in_order", "reversed"])
def receive_target(request, whatsapp, agent):
    """Receive a text and its changes, in either order, and return the only stored message."""

    def receive_target(*changes):
        messages = [build_target(), *changes]
        if request.param == "reversed":
            messages.reverse()
        [message] = agent.list_messages(whatsapp.receive_messages(*messages))
        return message

    return receive_target


def build_target():
    return build_message("text", {"body": "segredo"}) | {"id": TARGET_ID}


def build_edit(body, age_minutes=0):
    edit = {"original_message_id": TARGET_ID, "message": {"type": "text", "text": {"body": body}}}
    return build_message("edit", edit, sent_at=get_past_time(minutes=age_minutes))


def build_reaction(emoji, age_minutes=0):
    reaction = {"message_id": TARGET_ID, "emoji": emoji}
    return build_message("reaction", reaction, sent_at=get_past_time(minutes=age_minutes))


def build_revoke():
    return build_message("revoke", {"original_message_id": TARGET_ID})


def test_newest_edit_wins(receive_target):
    message = receive_target(build_edit("primeira", age_minutes=1), build_edit("segunda"))

    assert message["body"] == "segunda"
    assert message["edited_at"] is not None


def test_reaction_is_shown_on_its_target(receive_target):
    assert receive_target(build_reaction("👍"))["customer_reaction"] == "👍"


def test_empty_reaction_removes_the_previous_one(receive_target):
    message = receive_target(build_reaction("👍", age_minutes=1), build_reaction(""))

    assert message["customer_reaction"] is None


def test_revoke_erases_an_edited_message(receive_target):
    message = receive_target(build_edit("outro segredo"), build_revoke())

    assert (message["kind"], message["body"]) == ("deleted", None)


def test_redelivery_does_not_restore_a_revoked_message(whatsapp, agent):
    conversation_id = whatsapp.receive_messages(
        build_target(), build_revoke(), build_target(), build_edit("segredo")
    )

    assert [item["body"] for item in agent.list_messages(conversation_id)] == [None]


def test_edit_updates_the_snippet(whatsapp, agent):
    conversation_id = whatsapp.receive_messages(build_target(), build_edit("corrigida"))

    assert agent.get_conversation(conversation_id)["snippet"] == "corrigida"


def test_revoke_erases_the_text_from_events_and_quotes(whatsapp, agent):
    reply = build_message("text", {"body": "Viu?"}) | {"context": {"id": TARGET_ID}}

    whatsapp.receive_messages(build_target(), reply, build_revoke())

    assert "segredo" not in str(agent.list_items("/events", after_sequence=0))
    assert agent.list_event_data("message.updated")[-1]["reply_to"]["kind"] == "deleted"


def test_revoked_text_is_in_no_stored_webhook_or_change(runtime, receive_target):
    receive_target(build_edit("outro segredo"), build_revoke())

    with runtime.sessions() as session:
        assert set(session.scalars(select(Webhook.body))) == {b""}
        assert set(session.scalars(select(MessageChange.value))) == {None}


def test_revoke_deletes_the_stored_media(runtime, whatsapp, agent):
    image = build_message("image", {"id": "image-1"}) | {"id": TARGET_ID}
    [message] = agent.list_messages(whatsapp.receive_messages(image))

    whatsapp.receive_messages(build_revoke())

    assert message["media_status"] == "ready"
    with runtime.sessions() as session:
        assert session.scalars(select(Media)).all() == []
