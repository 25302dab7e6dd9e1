from functools import lru_cache
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, select
from sqlalchemy.orm import Session

from trato.activities.messages import load_conversation_messages, select_visible_messages
from trato.activities.schemas import ConversationMessage
from trato.auth.actor import Actor, ActorParameters
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.messages.models import Message
from trato.search.terms import (
    Alternatives,
    TermCounts,
    build_match_filter,
    count_terms,
    get_match_parameters,
)
from trato.users.models import Role

RECENT_MESSAGE_COUNT = 3000

_NEWEST_FIRST = (Message.created_at.desc(), Message.sequence.desc())


def search_messages(
    session: Session, actor: Actor, alternatives: Alternatives, limit: int
) -> list[ConversationMessage]:
    """Return the newest `limit` matches that `actor` may see.

    The trigram index has no order, so it is slow for a common term. A scan of the recent messages
    fills the list for such a term; otherwise the term is rare, and the index is fast.
    """
    parameters = {
        **actor.get_parameters(),
        **get_match_parameters(alternatives),
        "recent_count": RECENT_MESSAGE_COUNT,
        "limit": limit,
    }
    for select_ids in _select_recent_and_indexed_ids(actor.role, count_terms(alternatives)):
        message_ids = session.scalars(select_ids, parameters).all()
        if len(message_ids) == limit:
            break
    if not message_ids:
        return []
    statement = select_visible_messages(actor).where(Message.id.in_(message_ids))
    return load_conversation_messages(session, statement.order_by(*_NEWEST_FIRST))


@lru_cache(maxsize=32)
def _select_recent_and_indexed_ids(role: Role, term_counts: TermCounts) -> list[Select[UUID]]:
    messages = select(
        Message.id, Message.conversation_id, Message.created_at, Message.sequence
    ).where(Message.org_id == ActorParameters.org_id)
    recent = (
        messages.add_columns(Message.search_text)
        .order_by(*_NEWEST_FIRST)
        .limit(bindparam("recent_count", type_=Integer))
        .subquery()
    )
    recent_matches = select(recent).where(build_match_filter(recent.c.search_text, term_counts))
    # MATERIALIZED keeps the planner from scanning every message in time order.
    indexed = (
        messages.where(build_match_filter(Message.search_text, term_counts))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    # Sorting before the join means that only the newest matches need their conversation.
    all_matches = select(indexed).order_by(indexed.c.created_at.desc(), indexed.c.sequence.desc())
    return [
        select(matches.c.id)
        .join(Conversation, Conversation.id == matches.c.conversation_id)
        .where(build_visibility_filter(ActorParameters(role)))
        .order_by(matches.c.created_at.desc(), matches.c.sequence.desc())
        .limit(bindparam("limit", type_=Integer))
        for matches in (recent_matches.subquery(), all_matches.subquery())
    ]
