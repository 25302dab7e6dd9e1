from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.cards.service import build_won_this_month_filter
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.schemas import ConversationOut
from trato.conversations.service import serialize_conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.clock import get_current_time
from trato.core.pagination import Keyset, Page
from trato.follow_ups.models import FollowUp
from trato.indicators.schemas import (
    ConversationIndicator,
    IndicatorConversationQuery,
    IndicatorScope,
    IndicatorsOut,
)

UNANSWERED_THRESHOLD = timedelta(hours=1)

_NEWEST_FIRST = Keyset((Conversation.last_message_at, Conversation.id), is_descending=True)


def get_indicators(session: Session, actor: Actor, scope: IndicatorScope) -> IndicatorsOut:
    filters = {
        **{
            item.value: _build_conversation_filter(actor, scope, item)
            for item in ConversationIndicator
        },
        "overdue_follow_ups": and_(
            FollowUp.org_id == actor.org_id,
            _build_scope_filter(actor, scope, FollowUp.owner_id),
            FollowUp.done_at.is_(None),
            FollowUp.due_at < get_current_time(),
        ),
        "won_this_month": and_(
            build_won_this_month_filter(actor), _build_scope_filter(actor, scope, Card.owner_id)
        ),
    }
    counts = [select(func.count()).where(item).label(name) for name, item in filters.items()]
    return IndicatorsOut.model_validate(session.execute(select(*counts)).one())


def list_indicator_conversations(
    session: Session, actor: Actor, query: IndicatorConversationQuery
) -> Page[ConversationOut]:
    unread_count = (
        select(UnreadCounter.unread_count)
        .where(_build_unread_filter(actor))
        .correlate(Conversation)
        .scalar_subquery()
    )
    statement = select(Conversation, func.coalesce(unread_count, 0)).where(
        _build_conversation_filter(actor, query.scope, query.indicator)
    )
    rows = session.execute(_NEWEST_FIRST.restrict_to_page(statement, query))
    return _NEWEST_FIRST.build_page([serialize_conversation(*row) for row in rows], query)


def _build_conversation_filter(
    actor: Actor, scope: IndicatorScope, indicator: ConversationIndicator
) -> ColumnElement[bool]:
    is_open = and_(
        build_visibility_filter(actor),
        _build_scope_filter(actor, scope, Conversation.assignee_id),
        Conversation.status != ConversationStatus.CLOSED,
    )
    match indicator:
        case ConversationIndicator.OPEN:
            return is_open
        case ConversationIndicator.UNREAD:
            return is_open & _build_unread_filter(actor)
        case ConversationIndicator.UNANSWERED:
            threshold_time = get_current_time() - UNANSWERED_THRESHOLD
            return is_open & (Conversation.unanswered_since < threshold_time)


def _build_unread_filter(actor: Actor) -> ColumnElement[bool]:
    return and_(UnreadCounter.user_id == actor.id, UnreadCounter.conversation_id == Conversation.id)


def _build_scope_filter(
    actor: Actor, scope: IndicatorScope, user_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    if scope == IndicatorScope.MINE:
        return user_id == actor.id
    actor.require_manager()
    return true()
