from contextlib import suppress
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trato.activities.recording import record_stage_moves
from trato.auth.actor import Actor
from trato.cards.events import publish_card
from trato.cards.models import Card
from trato.cards.moves import lock_pipeline_stages
from trato.cards.schemas import CardCreate, CardDraft, CardOut, CardQuery, CardUpdate
from trato.cards.won import build_won_filter, get_month_start
from trato.core.errors import ConflictError, InvalidFieldError, NotFoundError
from trato.core.pagination import Keyset, Page
from trato.core.records import apply_update, find_created_record, find_record, load_record
from trato.events.publishing import publish_removal
from trato.pipelines.models import Stage
from trato.subjects.models import Subject, get_subject_fields
from trato.subjects.service import load_subject, lock_subject_record
from trato.users.service import require_active_user

_LAST_MOVED_FIRST = Keyset((Card.stage_entered_at, Card.id), is_descending=True)
_INSERT_UNLESS_IN_PIPELINE = (
    insert(Card)
    .on_conflict_do_nothing(index_elements=["subject_id", "subject_type", "pipeline_id"])
    .execution_options(prepare=True)
)
_SELECT_IN_PIPELINE = (
    select(Card)
    .where(Card.build_subject_filter(), Card.pipeline_id == bindparam("pipeline_id"))
    .execution_options(prepare=True)
)


def list_cards(session: Session, actor: Actor, query: CardQuery) -> Page[CardOut]:
    filters = query.get_filters("pipeline_id", "stage_id", "subject_type", "subject_id", "owner_id")
    statement = select(Card).filter_by(org_id=actor.org_id, **filters)
    if query.won_this_month:
        statement = statement.where(build_won_filter(actor.org_id, get_month_start(actor)))
    return _LAST_MOVED_FIRST.load_page(session, statement, query, CardOut)


def get_card(session: Session, actor: Actor, card_id: UUID) -> CardOut:
    return CardOut.model_validate(load_record(session, actor.org_id, Card, card_id))


def create_card(session: Session, actor: Actor, draft: CardCreate) -> CardOut:
    subject = load_subject(session, actor.org_id, draft.subject_type, draft.subject_id, lock=True)
    return add_card(session, actor, subject, draft)


def add_card(session: Session, actor: Actor, subject: Subject, draft: CardDraft) -> CardOut:
    """Add the locked `subject` to a pipeline."""
    if card := find_created_record(session, actor.org_id, Card, draft.id):
        return CardOut.model_validate(card)
    pipeline = lock_pipeline_stages(session, actor.org_id, draft.pipeline_id)
    stage = pipeline.find_stage(draft.stage_id)
    if not stage and draft.stage_id and find_record(session, actor.org_id, Stage, draft.stage_id):
        raise InvalidFieldError("stage_id", f"{draft.stage_id} belongs to another pipeline")
    stage = stage or pipeline.get_first_open_stage()
    if draft.owner_id:
        require_active_user(session, actor, draft.owner_id, "owner_id")
    card = _insert_card(
        session,
        **get_subject_fields(subject),
        **draft.model_dump(include={"id", "pipeline_id", "value_cents", "created_at"}),
        stage_id=stage.id,
        owner_id=draft.owner_id or actor.id,
        stage_entered_at=draft.created_at,
    )
    publish_card(session, card)
    record_stage_moves(session, actor, [card], pipeline, None, stage, draft.created_at)
    return CardOut.model_validate(card)


def update_card(session: Session, actor: Actor, card_id: UUID, update: CardUpdate) -> None:
    _, card = lock_subject_record(session, actor.org_id, Card, card_id)
    if isinstance(update.owner_id, UUID) and update.owner_id != card.owner_id:
        require_active_user(session, actor, update.owner_id, "owner_id")
    apply_update(card, update, CardOut)
    publish_card(session, card)


def delete_card(session: Session, actor: Actor, card_id: UUID) -> None:
    with suppress(NotFoundError):
        _, card = lock_subject_record(session, actor.org_id, Card, card_id)
        session.delete(card)
        publish_removal(session, actor.org_id, "card", card_id)


def _insert_card(session: Session, **fields: object) -> Card:
    """Return the new card, or raise ConflictError with the one that the subject already has."""
    session.connection().execute(_INSERT_UNLESS_IN_PIPELINE, fields)
    card = session.scalars(_SELECT_IN_PIPELINE, fields).one()
    if card.id != fields["id"]:
        raise ConflictError(
            "already_in_pipeline",
            f"subject {card.subject_id} has a card in pipeline {card.pipeline_id}",
            CardOut.model_validate(card),
        )
    return card
