"""The paged conversation list."""

from functools import cache

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.rows import (
    load_conversation_rows,
    select_conversation_rows,
    select_unread_conversation_rows,
)
from trato.conversations.schemas import InboxFilter, InboxQuery
from trato.core.pagination import Keyset, Page
from trato.core.rows import ColumnSelect, RowDict
from trato.users.models import Role

NEWEST_FIRST = Keyset((Conversation.last_message_at, Conversation.id), is_descending=True)
NEWEST_UNREAD_FIRST = Keyset(
    (UnreadCounter.last_message_at, UnreadCounter.conversation_id.label("id")), is_descending=True
)
_LONGEST_WAIT_FIRST = Keyset((Conversation.unanswered_since, Conversation.id))


def list_conversations(session: Session, actor: Actor, query: InboxQuery) -> Page[RowDict]:
    keyset = _get_keyset(query.filter)
    statement = _select_page(
        actor.role,
        query.filter,
        query.status,
        has_channel=query.channel_id is not None,
        has_cursor=query.cursor is not None,
    )
    parameters = actor.get_parameters() | keyset.get_parameters(query)
    items = load_conversation_rows(
        session, statement, parameters | {"channel_id": query.channel_id}
    )
    return keyset.build_page(items, query)


def _get_keyset(inbox_filter: InboxFilter) -> Keyset:
    match inbox_filter:
        case InboxFilter.UNREAD:
            return NEWEST_UNREAD_FIRST
        case InboxFilter.UNANSWERED:
            return _LONGEST_WAIT_FIRST
        case _:
            return NEWEST_FIRST


@cache
def _select_page(
    role: Role,
    inbox_filter: InboxFilter,
    status: ConversationStatus | None,
    *,
    has_channel: bool,
    has_cursor: bool,
) -> ColumnSelect:
    statement = _select_filtered_rows(role, inbox_filter)
    is_unread = inbox_filter == InboxFilter.UNREAD
    status_column = UnreadCounter.status if is_unread else Conversation.status
    if status:
        statement = statement.where(status_column == status)
    else:
        statement = statement.where(status_column != ConversationStatus.CLOSED)
    if has_channel:
        statement = statement.where(Conversation.channel_id == bindparam("channel_id"))
    return _get_keyset(inbox_filter).add_page_clauses(statement, has_cursor=has_cursor)


def _select_filtered_rows(role: Role, inbox_filter: InboxFilter) -> ColumnSelect:
    statement = select_conversation_rows(role)
    match inbox_filter:
        case InboxFilter.ALL:
            return statement
        case InboxFilter.MINE:
            return statement.where(Conversation.assignee_id == ActorParameters.id)
        case InboxFilter.UNASSIGNED:
            return statement.where(Conversation.assignee_id.is_(None))
        case InboxFilter.UNREAD:
            return select_unread_conversation_rows(role)
        case InboxFilter.UNANSWERED:
            return statement.where(Conversation.unanswered_since.is_not(None))
