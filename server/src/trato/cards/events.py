from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.cards.models import Card
from trato.cards.schemas import CardOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.subjects.models import Subject

CardEventType = Literal["card.updated", "card.moved"]


class CardEvent(BaseEvent):
    type: CardEventType
    record_type: Literal["card"] = "card"
    data: CardOut


EVENT_TYPES = [CardEvent]


def publish_card(session: Session, card: Card, event_type: CardEventType = "card.updated") -> None:
    session.flush()
    payload = CardEvent(type=event_type, data=CardOut.model_validate(card))
    publish_event(session, card.org_id, payload)


def publish_subject_cards(session: Session, subject: Subject) -> None:
    """Republish the cards of the locked `subject` after a change to a field that they embed."""
    cards = session.scalars(
        select(Card)
        .where(Card.build_subject_filter(subject))
        .with_for_update(of=Card, key_share=True)
        .execution_options(populate_existing=True)
    )
    for card in cards:
        publish_card(session, card)
