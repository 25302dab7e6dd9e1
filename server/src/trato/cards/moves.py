"""Moves of cards between the stages of a pipeline."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from trato.activities.recording import record_stage_moves
from trato.auth.actor import Actor
from trato.cards.events import publish_card
from trato.cards.models import Card
from trato.cards.schemas import CardMove, CardOut
from trato.core.clock import get_current_time
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.records import increment_version, load_record
from trato.pipelines.models import Pipeline, Stage, StageKind
from trato.subjects.service import load_subject

_LOCK_PIPELINE = (
    select(Pipeline)
    .filter_by(org_id=bindparam("org_id"), id=bindparam("pipeline_id"))
    .with_for_update(read=True)
    .execution_options(prepare=True)
)


def lock_pipeline_stages(session: Session, org_id: UUID, pipeline_id: UUID) -> Pipeline:
    """Load the pipeline with a shared lock, so that no stage is removed before the commit."""
    pipeline = session.scalar(_LOCK_PIPELINE, {"org_id": org_id, "pipeline_id": pipeline_id})
    if pipeline is None:
        raise InvalidFieldError("pipeline_id", f"Pipeline {pipeline_id} was not found")
    return pipeline


def move_card(session: Session, actor: Actor, card_id: UUID, move: CardMove) -> None:
    card = load_record(session, actor.org_id, Card, card_id)
    # The lock order is subject, pipeline, card.
    load_subject(session, actor.org_id, card.subject_type, card.subject_id, lock=True)
    pipeline = lock_pipeline_stages(session, actor.org_id, card.pipeline_id)
    card = load_record(session, actor.org_id, Card, card_id, lock=True)
    source, destination = pipeline.find_stage(card.stage_id), pipeline.find_stage(move.stage_id)
    if destination is None:
        raise ConflictError(
            "stage_not_in_pipeline",
            f"stage_id {move.stage_id} is not a stage of pipeline {pipeline.id}",
            CardOut.model_validate(card),
        )
    increment_version(card, move.version, CardOut)
    card.lost_reason = (move.lost_reason or None) if destination.kind == StageKind.LOST else None
    if destination is not source:
        moved_at = max(move.moved_at, card.stage_entered_at)
        card.stage_id, card.stage_entered_at = destination.id, moved_at
        record_stage_moves(session, actor, [card], pipeline, source, destination, moved_at)
    publish_card(session, card, "card.moved")


def move_stage_cards(
    session: Session, actor: Actor, pipeline: Pipeline, source: Stage, destination: Stage
) -> None:
    """Move every card of `source`, a stage of the locked `pipeline` that is being removed."""
    moved_at = get_current_time()
    # A separate statement locks, because one that waited would read stale embedded fields.
    session.execute(select(Card.id).filter_by(stage_id=source.id).with_for_update(key_share=True))
    cards = session.scalars(select(Card).filter_by(stage_id=source.id)).all()
    for card in cards:
        card.stage_id = destination.id
        card.version += 1
        # Merging two stages of one kind must not make an old sale count as won this month.
        if destination.kind != source.kind:
            card.stage_entered_at, card.lost_reason = moved_at, None
    record_stage_moves(session, actor, cards, pipeline, source, destination, moved_at)
    for card in cards:
        publish_card(session, card, "card.moved")
