"""The text of a gateway notification, built from the current records at each attempt."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.conversations.models import Conversation
from trato.conversations.unread import get_unread_count
from trato.conversations.visibility import build_visibility_filter
from trato.follow_ups.models import FollowUp
from trato.messages.models import Message, MessageKind
from trato.notifications.models import (
    Notification,
    NotificationKind,
    PushLanguage,
    PushRegistration,
)
from trato.notifications.registrations import build_reminder_key
from trato.users.models import User

# With these limits the payload stays under the 4,096 bytes that APNs accepts.
MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 300

# Keyed by NotificationKind, and by MessageKind for a message that has no text.
_TEXTS: dict[PushLanguage, dict[str, str]] = {
    PushLanguage.PORTUGUESE: {
        NotificationKind.MESSAGE: "Nova mensagem",
        NotificationKind.ASSIGNMENT: "Esta conversa agora está com você.",
        NotificationKind.WINDOW_CLOSING: (
            "Ainda sem resposta. A janela do WhatsApp fecha em menos de 2 horas."
        ),
        NotificationKind.TEST: "As notificações estão funcionando.",
        MessageKind.IMAGE: "Foto",
        MessageKind.AUDIO: "Áudio",
        MessageKind.VIDEO: "Vídeo",
        MessageKind.FILE: "Arquivo",
        MessageKind.STICKER: "Figurinha",
        MessageKind.LOCATION: "Localização",
    },
    PushLanguage.ENGLISH: {
        NotificationKind.MESSAGE: "New message",
        NotificationKind.ASSIGNMENT: "This conversation is now assigned to you.",
        NotificationKind.WINDOW_CLOSING: (
            "Still unanswered. The WhatsApp window closes in under 2 hours."
        ),
        NotificationKind.TEST: "Notifications are working.",
        MessageKind.IMAGE: "Photo",
        MessageKind.AUDIO: "Audio",
        MessageKind.VIDEO: "Video",
        MessageKind.FILE: "File",
        MessageKind.STICKER: "Sticker",
        MessageKind.LOCATION: "Location",
    },
}


@dataclass(frozen=True)
class PushContent:
    # A notification replaces the displayed one of its group. The app cancels it by this id.
    group_id: str
    title: str
    body: str
    url: str


def build_content(
    session: Session, notification: Notification, registration: PushRegistration
) -> PushContent | None:
    """Return None when the device no longer needs `notification`."""
    texts = _TEXTS[registration.language]
    if notification.kind == NotificationKind.TEST:
        return PushContent("test", "Trato", texts[notification.kind], "trato://settings")
    if notification.kind == NotificationKind.FOLLOW_UP_DUE:
        return _build_reminder_content(session, notification, registration)
    return _build_conversation_content(session, notification, texts)


def _build_reminder_content(
    session: Session, notification: Notification, registration: PushRegistration
) -> PushContent | None:
    follow_up = session.scalar(
        select(FollowUp).filter_by(
            id=notification.follow_up_id,
            owner_id=notification.user_id,
            due_at=notification.due_at,
            done_at=None,
        )
    )
    if follow_up is None:
        return None
    if build_reminder_key(follow_up.id, follow_up.due_at) in registration.local_reminder_keys:
        return None
    url = f"trato://records/{follow_up.subject_type}/{follow_up.subject_id}"
    return PushContent(str(follow_up.id), follow_up.title, follow_up.subject_name, url)


def _build_conversation_content(
    session: Session, notification: Notification, texts: dict[str, str]
) -> PushContent | None:
    conversation = session.scalar(
        select(Conversation)
        .join(User, build_visibility_filter(User))
        .where(Conversation.id == notification.conversation_id, User.id == notification.user_id)
    )
    if conversation is None:
        return None
    title, body = conversation.contact.name[:MAX_TITLE_LENGTH], texts[notification.kind]
    if notification.kind == NotificationKind.ASSIGNMENT:
        is_current = conversation.assignee_id == notification.user_id
    elif notification.kind == NotificationKind.WINDOW_CLOSING:
        is_current = conversation.unanswered_since is not None
    else:
        message = session.get_one(Message, notification.message_id)
        unread_count = get_unread_count(session, notification.user_id, conversation.id)
        is_current = unread_count > 0 and message.kind != MessageKind.DELETED
        body = (message.body or texts.get(message.kind, body))[:MAX_BODY_LENGTH]
        if unread_count > 1:
            title = f"{title} ({unread_count})"
    url = f"trato://conversations/{conversation.id}"
    return PushContent(str(conversation.id), title, body, url) if is_current else None
