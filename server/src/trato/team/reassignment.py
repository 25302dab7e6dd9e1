"""Passes a deactivated user's work on. Closed cards and done follow-ups keep their owner."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from trato.cards.events import publish_card
from trato.cards.models import Card
from trato.conversations.events import publish_conversation
from trato.conversations.models import Conversation
from trato.core.records import RecordT
from trato.follow_ups.events import publish_follow_up
from trato.follow_ups.models import FollowUp
from trato.pipelines.models import Stage, StageKind
from trato.users.models import User


@dataclass(frozen=True)
class Workload:
    conversation_count: int
    card_count: int
    follow_up_count: int


def count_workload(session: Session, user: User) -> Workload:
    return Workload(
        conversation_count=_count_rows(session, _select_conversations(user)),
        card_count=_count_rows(session, _select_open_cards(user)),
        follow_up_count=_count_rows(session, _select_open_follow_ups(user)),
    )


def reassign_conversations(session: Session, user: User, assignee_id: UUID | None) -> None:
    """Include resolved conversations, because a customer's message reopens them."""
    # No active user stops seeing a conversation, so `set_assignee` has nothing to add.
    for conversation in _lock_rows(session, Conversation, _select_conversations(user)):
        conversation.assignee_id = assignee_id
        publish_conversation(session, conversation)


def reassign_cards(session: Session, user: User, owner_id: UUID) -> None:
    cards = _lock_rows(session, Card, _select_open_cards(user))
    _set_owner(cards, owner_id)
    for card in cards:
        publish_card(session, card)


def reassign_follow_ups(session: Session, user: User, owner_id: UUID) -> None:
    follow_ups = _lock_rows(session, FollowUp, _select_open_follow_ups(user))
    _set_owner(follow_ups, owner_id)
    for follow_up in follow_ups:
        publish_follow_up(session, follow_up)


def _set_owner(records: Sequence[Card | FollowUp], owner_id: UUID) -> None:
    for record in records:
        record.owner_id = owner_id
        record.version += 1


def _select_conversations(user: User) -> Select[Conversation]:
    return select(Conversation).filter_by(org_id=user.org_id, assignee_id=user.id)


def _select_open_cards(user: User) -> Select[Card]:
    open_stage_ids = select(Stage.id).filter_by(org_id=user.org_id, kind=StageKind.OPEN)
    return select(Card).where(Card.owner_id == user.id, Card.stage_id.in_(open_stage_ids))


def _select_open_follow_ups(user: User) -> Select[FollowUp]:
    return select(FollowUp).filter_by(owner_id=user.id, done_at=None)


def _count_rows(session: Session, statement: Select[RecordT]) -> int:
    return session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def _lock_rows(
    session: Session, model: type[RecordT], statement: Select[RecordT]
) -> Sequence[RecordT]:
    # A separate statement locks, because one that waited would read stale embedded fields.
    session.execute(statement.with_only_columns(model.id).with_for_update(key_share=True))
    return session.scalars(statement).all()
