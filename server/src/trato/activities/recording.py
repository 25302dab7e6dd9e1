"""Stores and publishes the History entries that have no record of their own."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import insert
from sqlalchemy.orm import Session

from trato.activities.events import publish_activity
from trato.activities.models import Activity
from trato.activities.schemas import OriginPayload, StageMovePayload
from trato.activities.serializers import serialize_stored_activity
from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.conversations.models import Conversation
from trato.leads.models import Lead
from trato.pipelines.models import Pipeline, Stage
from trato.subjects.models import get_subject_fields

_INSERT_ACTIVITIES = (
    insert(Activity).returning(*Activity.__table__.columns).execution_options(prepare=True)
)


def record_origin(
    session: Session, actor: Actor, lead: Lead, conversation: Conversation | None
) -> None:
    payload = OriginPayload(
        user_id=actor.id,
        conversation_id=conversation.id if conversation else None,
        channel_type=conversation.channel_type if conversation else None,
    )
    fields = {"kind": "origin", "at": lead.created_at, "payload": payload.model_dump(mode="json")}
    _store_activities(session, [get_subject_fields(lead) | fields])


def record_stage_moves(
    session: Session,
    actor: Actor,
    cards: Sequence[Card],
    pipeline: Pipeline,
    source: Stage | None,
    destination: Stage,
    moved_at: datetime,
) -> None:
    activities = [
        {
            "org_id": card.org_id,
            "subject_type": card.subject_type,
            "subject_id": card.subject_id,
            "kind": "stage_move",
            "at": moved_at,
            "payload": StageMovePayload(
                user_id=actor.id,
                card_id=card.id,
                pipeline_name=pipeline.name,
                from_stage_name=source.name if source else None,
                to_stage_name=destination.name,
                to_stage_kind=destination.kind,
                lost_reason=card.lost_reason,
            ).model_dump(mode="json"),
        }
        for card in cards
    ]
    _store_activities(session, activities)


def _store_activities(session: Session, activities: list[dict[str, Any]]) -> None:
    if not activities:
        return
    for activity in session.connection().execute(_INSERT_ACTIVITIES, activities):
        publish_activity(session, serialize_stored_activity(activity))
