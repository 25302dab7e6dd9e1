"""What a user does with messages: list, send, retry and discard."""

from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, literal_column, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.channels.limits import ChannelLimits, get_channel_limits
from trato.channels.models import Channel
from trato.conversations.models import Conversation, ConversationStatus
from trato.conversations.service import load_visible_conversation
from trato.conversations.summary import refresh_summary
from trato.conversations.visibility import build_visibility_filter
from trato.conversations.window import is_sendable
from trato.core.clock import get_current_time
from trato.core.errors import ConflictError, NotFoundError
from trato.core.pagination import Keyset, Page, PageQuery
from trato.core.records import check_create_id, insert_record, load_record
from trato.core.rows import ColumnSelect, fetch_dicts
from trato.events.publishing import publish_removal
from trato.messages.downloads import restart_download
from trato.messages.drafts import build_message
from trato.messages.events import publish_message
from trato.messages.models import MediaStatus, Message, MessageError, MessageKind, MessageStatus
from trato.messages.rows import MESSAGE_COLUMNS, serialize_message_rows
from trato.messages.schemas import MessageCreate, MessageOut
from trato.messages.statuses import enqueue_delivery
from trato.users.models import Role

_NEWEST_FIRST = Keyset((Message.created_at, Message.sequence), is_descending=True)


def list_messages(
    session: Session, actor: Actor, conversation_id: UUID, query: PageQuery
) -> Page[MessageOut]:
    statement = _select_page(actor.role, has_cursor=query.cursor is not None)
    parameters = actor.get_parameters() | _NEWEST_FIRST.get_parameters(query)
    rows = fetch_dicts(session, statement, parameters | {"conversation_id": conversation_id})
    messages = serialize_message_rows(session, rows, MessageOut)
    if not messages:
        # Raises NotFoundError if the page is empty because `actor` does not see the conversation.
        load_visible_conversation(session, actor, conversation_id)
    return _NEWEST_FIRST.build_page(messages, query)


@cache
def _select_page(role: Role, *, has_cursor: bool) -> ColumnSelect:
    is_visible = exists().where(
        Conversation.id == bindparam("conversation_id"),
        build_visibility_filter(ActorParameters(role)),
    )
    statement = select(*MESSAGE_COLUMNS).where(
        Message.conversation_id == bindparam("conversation_id"), is_visible
    )
    return _NEWEST_FIRST.add_page_clauses(statement, has_cursor=has_cursor)


def get_message(
    session: Session, actor: Actor, conversation_id: UUID, message_id: UUID
) -> MessageOut:
    conversation = load_visible_conversation(session, actor, conversation_id)
    return MessageOut.model_validate(_load_message(session, conversation, message_id))


def send_message(
    session: Session, actor: Actor, conversation_id: UUID, draft: MessageCreate
) -> MessageOut:
    conversation = _lock_conversation_for_send(session, actor, conversation_id, draft.id)
    if check_create_id(session, actor.org_id, draft.id, Message):
        existing = load_record(session, actor.org_id, Message, draft.id)
        if (existing.conversation_id, existing.sender_user_id) != (conversation_id, actor.id):
            raise ConflictError("id_conflict", f"id {draft.id} belongs to another record")
        return MessageOut.model_validate(existing)
    limits = _load_limits(session, conversation)
    message = build_message(session, actor, conversation, limits, draft)
    if draft.is_note:
        _append_to_thread(conversation, message, MessageStatus.SENT)
    else:
        _queue_message(session, actor, conversation, limits, message)
    insert_record(session, message)
    output = publish_message(session, message, "message.created")
    _refresh_after_send(session, conversation, message)
    return output


def retry_message(session: Session, actor: Actor, conversation_id: UUID, message_id: UUID) -> None:
    """Queue a failed message again, at the end of its thread, or repeat its failed download."""
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    message = _load_message(session, conversation, message_id)
    if message.media_status == MediaStatus.FAILED:
        restart_download(session, message)
        return
    _require_failed_send(message)
    _queue_message(session, actor, conversation, _load_limits(session, conversation), message)
    message.sequence = literal_column("DEFAULT")
    # A late status of the previous attempt must not match this one.
    message.correlation_id = str(uuid4())
    message.provider_message_id = None
    message.error = message.send_started_at = message.next_attempt_at = None
    message.send_attempt_count = 0
    publish_message(session, message, "message.status")
    _refresh_after_send(session, conversation, message)


def discard_message(
    session: Session, actor: Actor, conversation_id: UUID, message_id: UUID
) -> None:
    conversation = load_visible_conversation(session, actor, conversation_id, lock=True)
    message = _load_message(session, conversation, message_id)
    _require_failed_send(message)
    delete_message(session, conversation, message)


def delete_message(session: Session, conversation: Conversation, message: Message) -> None:
    """Remove `message` from the locked `conversation`."""
    session.delete(message)
    publish_removal(session, message.org_id, "message", message.id, conversation_id=conversation.id)
    refresh_summary(session, conversation)


def _lock_conversation_for_send(
    session: Session, actor: Actor, conversation_id: UUID, message_id: UUID
) -> Conversation:
    try:
        return load_visible_conversation(session, actor, conversation_id, lock=True)
    except NotFoundError as error:
        # After a lost response and a transfer, a 404 would show a delivered message as failed.
        if session.scalar(select(Message.id).filter_by(id=message_id, sender_user_id=actor.id)):
            raise ConflictError("already_sent", f"message {message_id} is stored") from error
        raise


def _load_limits(session: Session, conversation: Conversation) -> ChannelLimits:
    channel = load_record(session, conversation.org_id, Channel, conversation.channel_id)
    return get_channel_limits(channel)


def _append_to_thread(conversation: Conversation, message: Message, status: MessageStatus) -> None:
    # Whole seconds, like WhatsApp's timestamps, so that an answer in the same second sorts later.
    now = get_current_time().replace(microsecond=0)
    message.created_at = max(now, conversation.last_message_at)
    message.status = status


def _queue_message(
    session: Session,
    actor: Actor,
    conversation: Conversation,
    limits: ChannelLimits,
    message: Message,
) -> None:
    if limits.required_plan_feature:
        actor.require_plan_feature(limits.required_plan_feature)
    if not is_sendable(message.kind, conversation, limits):
        raise ConflictError(
            MessageError.WINDOW_CLOSED,
            f"the reply window is closed: last_inbound_at is {conversation.last_inbound_at}",
        )
    _append_to_thread(conversation, message, MessageStatus.QUEUED)
    enqueue_delivery(session, conversation.id)


def _refresh_after_send(session: Session, conversation: Conversation, message: Message) -> None:
    is_closed = conversation.status == ConversationStatus.CLOSED
    should_reopen = is_closed and message.kind != MessageKind.NOTE
    refresh_summary(session, conversation, ConversationStatus.OPEN if should_reopen else None)


def _load_message(session: Session, conversation: Conversation, message_id: UUID) -> Message:
    message = session.get(Message, message_id)
    if message is None or message.conversation_id != conversation.id:
        raise NotFoundError("message", message_id)
    return message


def _require_failed_send(message: Message) -> None:
    if message.status != MessageStatus.FAILED:
        raise ConflictError(
            "message_not_failed",
            f"status must be failed, got {message.status}",
            MessageOut.model_validate(message),
        )
