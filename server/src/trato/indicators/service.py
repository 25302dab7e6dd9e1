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
from trato.conversations.inbox import NEWEST_FIRST, NEWEST_UNREAD_FIRST
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.rows import (
    load_conversation_rows,
    select_conversation_rows,
    select_unread_conversation_rows,
)
from trato.conversations.visibility import build_unread_filter, build_visibility_filter
from trato.core.clock import get_current_time
from trato.core.pagination import Page
from trato.core.rows import ColumnSelect, RowDict, fetch_rows
from trato.follow_ups.models import FollowUp
from trato.follow_ups.overdue import build_overdue_filter
from trato.indicators.schemas import (
    ConversationIndicator,
    IndicatorConversationQuery,
    IndicatorScope,
    IndicatorsOut,
)
from trato.users.models import Role

UNANSWERED_THRESHOLD = timedelta(hours=1)

_IS_UNANSWERED = Conversation.unanswered_since < bindparam("threshold_time")


def get_indicators(session: Session, actor: Actor, scope: IndicatorScope) -> IndicatorsOut:
    _require_scope_access(actor, scope)
    result = fetch_rows(session, _select_counts(actor.role, scope), _get_parameters(actor))
    return IndicatorsOut.model_validate(result.one())


def list_indicator_conversations(
    session: Session, actor: Actor, query: IndicatorConversationQuery
) -> Page[RowDict]:
    _require_scope_access(actor, query.scope)
    if query.indicator == ConversationIndicator.UNREAD:
        keyset = NEWEST_UNREAD_FIRST
        statement = select_unread_conversation_rows(actor.role).where(
            _build_open_filter(query.scope, UnreadCounter)
        )
    else:
        keyset = NEWEST_FIRST
        statement = select_conversation_rows(actor.role).where(_build_open_filter(query.scope))
    if query.indicator == ConversationIndicator.UNANSWERED:
        # IS TRUE matches no index, so PostgreSQL reads in list order instead of sorting.
        statement = statement.where(_IS_UNANSWERED.is_(True))
    page_statement = keyset.restrict_to_page(statement, query)
    items = load_conversation_rows(session, page_statement, _get_parameters(actor))
    return keyset.build_page(items, query)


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
    unread_count = select(func.count()).where(
        build_unread_filter(ActorParameters(role)), _build_open_filter(scope, UnreadCounter)
    )
    overdue_count = select(func.count()).where(
        FollowUp.org_id == ActorParameters.org_id,
        _build_scope_filter(scope, FollowUp.owner_id),
        build_overdue_filter(bindparam("now")),
    )
    won_count = select(func.count()).where(
        build_won_filter(ActorParameters.org_id, bindparam("month_start")),
        _build_scope_filter(scope, Card.owner_id),
    )
    return select(
        func.count().label(ConversationIndicator.OPEN),
        unread_count.label(ConversationIndicator.UNREAD),
        func.count().filter(_IS_UNANSWERED).label(ConversationIndicator.UNANSWERED),
        overdue_count.label("overdue_follow_ups"),
        won_count.label("won_this_month"),
    ).where(build_visibility_filter(ActorParameters(role)), _build_open_filter(scope))


def _build_open_filter(
    scope: IndicatorScope, model: type[Conversation | UnreadCounter] = Conversation
) -> ColumnElement[bool]:
    return and_(
        _build_scope_filter(scope, model.assignee_id), model.status != ConversationStatus.CLOSED
    )


def _build_scope_filter(
    scope: IndicatorScope, user_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    return user_id == ActorParameters.id if scope == IndicatorScope.MINE else true()
