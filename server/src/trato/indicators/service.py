from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session

from trato.auth.actor import Actor, ActorParameters
from trato.cards.models import Card
from trato.cards.won import build_won_filter, get_month_start
from trato.conversations.inbox import NEWEST_FIRST
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.rows import (
    IS_ACTOR_COUNTER,
    load_conversation_rows,
    select_conversation_rows,
)
from trato.conversations.schemas import ConversationOut
from trato.conversations.visibility import build_visibility_filter
from trato.core.clock import get_current_time
from trato.core.pagination import Page
from trato.core.rows import ColumnSelect, fetch_rows
from trato.follow_ups.models import FollowUp
from trato.indicators.schemas import (
    ConversationIndicator,
    IndicatorConversationQuery,
    IndicatorScope,
    IndicatorsOut,
)
from trato.users.models import Role

UNANSWERED_THRESHOLD = timedelta(hours=1)

# Each is a condition on an open conversation, outer-joined to the actor's unread counter.
_CONVERSATION_FILTERS = {
    ConversationIndicator.OPEN: true(),
    ConversationIndicator.UNREAD: UnreadCounter.conversation_id.is_not(None),
    ConversationIndicator.UNANSWERED: Conversation.unanswered_since < bindparam("threshold_time"),
}


def get_indicators(session: Session, actor: Actor, scope: IndicatorScope) -> IndicatorsOut:
    _require_scope_access(actor, scope)
    result = fetch_rows(session, _select_counts(actor.role, scope), _get_parameters(actor))
    return IndicatorsOut.model_validate(result.one())


def list_indicator_conversations(
    session: Session, actor: Actor, query: IndicatorConversationQuery
) -> Page[ConversationOut]:
    _require_scope_access(actor, query.scope)
    statement = select_conversation_rows(actor.role).where(
        _build_open_filter(query.scope), _CONVERSATION_FILTERS[query.indicator]
    )
    page_statement = NEWEST_FIRST.restrict_to_page(statement, query)
    items = load_conversation_rows(session, page_statement, _get_parameters(actor))
    return NEWEST_FIRST.build_page(items, query)


def _require_scope_access(actor: Actor, scope: IndicatorScope) -> None:
    if scope == IndicatorScope.TEAM:
        actor.require_manager()


def _get_parameters(actor: Actor) -> dict[str, Any]:
    now = get_current_time()
    return actor.get_parameters() | {
        "now": now,
        "threshold_time": now - UNANSWERED_THRESHOLD,
        "month_start": get_month_start(actor),
    }


@cache
def _select_counts(role: Role, scope: IndicatorScope) -> ColumnSelect:
    overdue_count = select(func.count()).where(
        FollowUp.org_id == ActorParameters.org_id,
        _build_scope_filter(scope, FollowUp.owner_id),
        FollowUp.done_at.is_(None),
        FollowUp.due_at < bindparam("now"),
    )
    won_count = select(func.count()).where(
        build_won_filter(ActorParameters.org_id, bindparam("month_start")),
        _build_scope_filter(scope, Card.owner_id),
    )
    return (
        select(
            *(
                func.count().filter(condition).label(indicator.value)
                for indicator, condition in _CONVERSATION_FILTERS.items()
            ),
            overdue_count.label("overdue_follow_ups"),
            won_count.label("won_this_month"),
        )
        .outerjoin_from(Conversation, UnreadCounter, IS_ACTOR_COUNTER)
        .where(build_visibility_filter(ActorParameters(role)), _build_open_filter(scope))
    )


def _build_open_filter(scope: IndicatorScope) -> ColumnElement[bool]:
    return and_(
        _build_scope_filter(scope, Conversation.assignee_id),
        Conversation.status != ConversationStatus.CLOSED,
    )


def _build_scope_filter(
    scope: IndicatorScope, user_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    return user_id == ActorParameters.id if scope == IndicatorScope.MINE else true()
