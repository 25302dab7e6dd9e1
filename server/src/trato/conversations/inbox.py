"""The paged conversation list."""

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.schemas import ConversationOut, InboxFilter, InboxQuery
from trato.conversations.service import serialize_conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.pagination import Keyset, Page

_NEWEST_FIRST = Keyset((Conversation.last_message_at, Conversation.id), is_descending=True)
_LONGEST_WAIT_FIRST = Keyset((Conversation.unanswered_since, Conversation.id))


def list_conversations(session: Session, actor: Actor, query: InboxQuery) -> Page[ConversationOut]:
    statement = (
        select(Conversation, UnreadCounter.unread_count)
        .outerjoin(
            UnreadCounter,
            and_(
                UnreadCounter.user_id == actor.id, UnreadCounter.conversation_id == Conversation.id
            ),
        )
        .where(build_visibility_filter(actor), _build_inbox_filter(actor, query.filter))
    )
    if query.status:
        statement = statement.where(Conversation.status == query.status)
    else:
        statement = statement.where(Conversation.status != ConversationStatus.CLOSED)
    if query.channel_id:
        statement = statement.where(Conversation.channel_id == query.channel_id)
    keyset = _LONGEST_WAIT_FIRST if query.filter == InboxFilter.UNANSWERED else _NEWEST_FIRST
    rows = session.execute(keyset.restrict_to_page(statement, query))
    items = [
        serialize_conversation(conversation, unread_count or 0)
        for conversation, unread_count in rows
    ]
    return keyset.build_page(items, query)


def _build_inbox_filter(actor: Actor, inbox_filter: InboxFilter) -> ColumnElement[bool]:
    match inbox_filter:
        case InboxFilter.ALL:
            return true()
        case InboxFilter.MINE:
            return Conversation.assignee_id == actor.id
        case InboxFilter.UNASSIGNED:
            return Conversation.assignee_id.is_(None)
        case InboxFilter.UNREAD:
            return UnreadCounter.unread_count > 0
        case InboxFilter.UNANSWERED:
            return Conversation.unanswered_since.is_not(None)
