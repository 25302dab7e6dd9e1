"""Edits, deletions and reactions. They can arrive repeated, out of order or before their target."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.conversations.summary import refresh_summary
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.events.models import StoredEvent
from trato.media.deletion import release_media
from trato.messages.events import publish_message
from trato.messages.models import ChangeKind, MediaDownload, Message, MessageChange, MessageKind
from trato.providers.interface import InboundChange

# Meta redelivers a webhook for up to 7 days.
CHANGE_RETENTION = timedelta(days=8)

_SELECT_CHANGES = (
    select(MessageChange)
    .filter_by(org_id=bindparam("org_id"), provider_message_id=bindparam("provider_message_id"))
    .execution_options(prepare=True)
)


def apply_change(
    session: Session, channel: Channel, change: InboundChange, received_at: datetime
) -> None:
    select_targets = select(Message).where(
        Message.org_id == channel.org_id, Message.provider_message_id == change.provider_message_id
    )
    conversation_id = session.scalar(select_targets.with_only_columns(Message.conversation_id))
    stored_change = _store_if_newest(session, channel, change, received_at)
    if stored_change is None or conversation_id is None:
        return
    conversation = lock_conversation(session, conversation_id)
    targets = session.scalars(select_targets.where(Message.kind != MessageKind.DELETED)).all()
    for message in targets:
        _modify_message(session, message, stored_change)
    stored_change.value = None
    if targets:
        _publish_targets(session, conversation, targets, change.kind)


def apply_earlier_changes(session: Session, message: Message) -> None:
    """Apply to the new `message` the changes that arrived before it."""
    parameters = {"org_id": message.org_id, "provider_message_id": message.provider_message_id}
    for change in session.scalars(_SELECT_CHANGES, parameters):
        if message.kind != MessageKind.DELETED:
            _modify_message(session, message, change)
        change.value = None


def delete_expired_changes(runtime: Runtime) -> None:
    is_expired = MessageChange.received_at < get_current_time() - CHANGE_RETENTION
    with runtime.sessions.begin() as session:
        session.execute(delete(MessageChange).where(is_expired))


def _store_if_newest(
    session: Session, channel: Channel, change: InboundChange, received_at: datetime
) -> MessageChange | None:
    occurred_at = change.occurred_at or received_at
    key = {
        "org_id": channel.org_id,
        "provider_message_id": change.provider_message_id,
        "kind": change.kind,
    }
    values = {"occurred_at": occurred_at, "received_at": received_at, "value": change.value}
    return session.scalar(
        insert(MessageChange)
        .values(**key, **values)
        .on_conflict_do_update(
            index_elements=list(key), set_=values, where=MessageChange.occurred_at <= occurred_at
        )
        .returning(MessageChange)
    )


def _modify_message(session: Session, message: Message, change: MessageChange) -> None:
    if change.kind == ChangeKind.DELETION:
        _erase_content(session, message)
    elif message.part_index > 0:
        return
    elif change.kind == ChangeKind.CUSTOMER_REACTION:
        message.customer_reaction = change.value
    elif change.kind == ChangeKind.BUSINESS_REACTION:
        message.business_reaction = change.value
    # An edit can remove a caption, but it cannot empty a text message.
    elif change.value or message.media_status:
        message.body, message.edited_at = change.value, change.occurred_at


def _erase_content(session: Session, message: Message) -> None:
    if message.media_id:
        release_media(session, message.media_id)
    message.kind = MessageKind.DELETED
    message.body = message.details = message.edited_at = message.reply_to_message_id = None
    message.media_id = message.media_status = None
    message.customer_reaction = message.business_reaction = None


def _publish_targets(
    session: Session, conversation: Conversation, targets: Sequence[Message], kind: ChangeKind
) -> None:
    """Publish `targets` and the records that embed their content."""
    target_ids = [message.id for message in targets]
    replies = session.scalars(select(Message).where(Message.reply_to_message_id.in_(target_ids)))
    messages = [*targets, *replies]
    if kind == ChangeKind.DELETION:
        session.execute(delete(MediaDownload).where(MediaDownload.message_id.in_(target_ids)))
        _delete_retained_events(session, conversation, messages)
    for message in messages:
        publish_message(session, message, "message.updated")
    refresh_summary(session, conversation)


def _delete_retained_events(
    session: Session, conversation: Conversation, messages: Sequence[Message]
) -> None:
    """An event carries its whole record, so the events that follow replace the deleted ones."""
    record_ids = [str(conversation.id), *(str(message.id) for message in messages)]
    session.execute(
        delete(StoredEvent).where(
            StoredEvent.org_id == conversation.org_id,
            StoredEvent.conversation_id == conversation.id,
            StoredEvent.payload["data", "id"].as_string().in_(record_ids),
        )
    )
