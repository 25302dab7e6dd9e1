"""Repairs the outbound queue of a database that was restored from a backup."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.conversations.service import lock_conversation
from trato.messages.models import Message, MessageError, MessageStatus
from trato.messages.statuses import advance_status


def fail_queued_messages(session: Session) -> None:
    """Fail each queued message as unconfirmed: it may have been sent after the backup was made."""
    for message in session.scalars(select(Message).filter_by(status=MessageStatus.QUEUED)).all():
        conversation = lock_conversation(session, message.conversation_id)
        advance_status(
            session, conversation, message, MessageStatus.FAILED, MessageError.UNCONFIRMED
        )
