from uuid import UUID

from sqlalchemy import select

from trato.conversations.service import lock_conversation
from trato.conversations.summary import SNIPPET_LENGTH
from trato.messages.models import Message
from trato.messages.service import delete_message


def test_snippet_is_truncated_by_characters(whatsapp, agent):
    conversation_id = whatsapp.receive_text("ã" * (SNIPPET_LENGTH + 1))

    assert agent.get_conversation(conversation_id)["snippet"] == "ã" * SNIPPET_LENGTH


def test_emptied_thread_keeps_only_its_last_message_at(runtime, whatsapp, agent):
    previous = agent.get_conversation(whatsapp.receive_text())

    with runtime.sessions.begin() as session:
        conversation = lock_conversation(session, UUID(previous["id"]))
        message = session.scalars(select(Message).filter_by(conversation_id=conversation.id)).one()
        delete_message(session, conversation, message)

    assert agent.get_conversation(previous["id"]) == previous | {
        "last_message_kind": None,
        "last_message_direction": None,
        "snippet": "",
        "last_inbound_at": None,
        "unanswered_since": None,
    }
