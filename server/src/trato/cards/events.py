from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.cards.models import Card
from trato.cards.schemas import CardOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.subjects.models import Subject, get_subject_fields

CardEventType = Literal["card.updated", "card.moved"]


class CardEvent(BaseEvent):
    type: CardEventType
    record_type: Literal["card"] = "card"
    data: CardOut


EVENT_TYPES = [CardEvent]

_LOCK_SUBJECT_CARDS = (
    select(Card)
    .where(Card.build_subject_filter())
    .with_for_update(of=Card, key_share=True)
    .execution_options(populate_existing=True, prepare=True)
)


def publish_card(session: Session, card: Card, event_type: CardEventType = "card.updated") -> None:
    session.flush()
    payload = CardEvent(type=event_type, data=CardOut.model_validate(card))
    publish_event(session, card.org_id, payload)


def publish_subject_cards(session: Session, subject: Subject) -> None:
    """Republish the cards of the locked `subject` after a change to a field that they embed."""
    for card in session.scalars(_LOCK_SUBJECT_CARDS, get_subject_fields(subject)):
        publish_card(session, card)
