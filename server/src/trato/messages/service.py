"""What a user does with messages: list, send, retry and discard."""

from uuid import UUID, uuid4

from sqlalchemy import literal_column, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.conversations.models import Conversation, ConversationStatus
from trato.conversations.service import load_visible_conversation
from trato.conversations.summary import refresh_summary
from trato.conversations.window import is_window_open
from trato.core.clock import get_current_time
from trato.core.errors import ConflictError, NotFoundError
from trato.core.pagination import Keyset, Page, PageQuery
from trato.events.publishing import publish_removal
from trato.messages.events import publish_message
from trato.messages.models import Direction, Message, MessageError, MessageKind, MessageStatus
from trato.messages.schemas import MessageCreate, MessageOut
from trato.messages.statuses import enqueue_delivery

_NEWEST_FIRST = Keyset((Message.created_at, Message.sequence), is_descending=True)


def list_messages(
    session: Session, actor: Actor, conversation_id: UUID, query: PageQuery
) -> Page[MessageOut]:
    load_visible_conversation(session, actor, conversation_id)
    statement = select(Message).where(Message.conversation_id == conversation_id)
    messages = session.scalars(_NEWEST_FIRST.restrict_to_page(statement, query))
    return _NEWEST_FIRST.build_page([MessageOut.model_validate(item) for item in messages], query)


def get_message(
    session: Session, actor: Actor, conversation_id: UUID, message_id: UUID
) -> MessageOut:
    conversation = load_visible_conversation(session, actor, conversation_id)
    return MessageOut.model_validate(_load_message(session, conversation, message_id))


def send_message(
    session: Session, actor: Actor, conversation_id: UUID, draft: MessageCreate
) -> MessageOut:
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    if existing := session.get(Message, draft.id):
        if (existing.conversation_id, existing.sender_user_id) != (conversation_id, actor.id):
            raise ConflictError("id_conflict", f"id {draft.id} belongs to another record")
        return MessageOut.model_validate(existing)
    message = Message(
        id=draft.id,
        org_id=actor.org_id,
        conversation_id=conversation_id,
        direction=Direction.OUT,
        kind=MessageKind.TEXT,
        body=draft.body,
        sender_user_id=actor.id,
        correlation_id=str(draft.id),
    )
    _queue_message(session, conversation, message)
    publish_message(session, message, "message.created")
    refresh_summary(session, conversation)
    return MessageOut.model_validate(message)


def retry_message(session: Session, actor: Actor, conversation_id: UUID, message_id: UUID) -> None:
    """Queue a failed message again, at the end of its thread."""
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    message = _load_failed_message(session, conversation, message_id)
    _queue_message(session, conversation, message)
    message.sequence = literal_column("DEFAULT")
    # A late status of the previous attempt must not match this one.
    message.correlation_id = str(uuid4())
    message.provider_message_id = None
    message.error = message.send_started_at = message.next_attempt_at = None
    message.send_attempt_count = 0
    publish_message(session, message, "message.status")
    refresh_summary(session, conversation)


def discard_message(
    session: Session, actor: Actor, conversation_id: UUID, message_id: UUID
) -> None:
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    session.delete(_load_failed_message(session, conversation, message_id))
    publish_removal(session, actor.org_id, "message", message_id, conversation_id=conversation_id)
    refresh_summary(session, conversation)


def _queue_message(session: Session, conversation: Conversation, message: Message) -> None:
    if not is_window_open(conversation):
        raise ConflictError(
            MessageError.WINDOW_CLOSED,
            f"the service window is closed: last_inbound_at is {conversation.last_inbound_at}",
        )
    # Whole seconds, like WhatsApp's timestamps, so that an answer in the same second sorts later.
    now = get_current_time().replace(microsecond=0)
    message.created_at = max(now, conversation.last_message_at)
    message.status = MessageStatus.QUEUED
    session.add(message)
    if conversation.status == ConversationStatus.CLOSED:
        conversation.status = ConversationStatus.OPEN
    enqueue_delivery(session, conversation.id)


def _load_message(session: Session, conversation: Conversation, message_id: UUID) -> Message:
    message = session.get(Message, message_id)
    if message is None or message.conversation_id != conversation.id:
        raise NotFoundError("message", message_id)
    return message


def _load_failed_message(session: Session, conversation: Conversation, message_id: UUID) -> Message:
    message = _load_message(session, conversation, message_id)
    if message.status != MessageStatus.FAILED:
        raise ConflictError(
            "message_not_failed",
            f"status must be failed, got {message.status}",
            MessageOut.model_validate(message),
        )
    return message
