from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.pagination import Page
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key
from trato.notes import service
from trato.notes.schemas import NoteCreate, NoteOut, NoteQuery, NoteUpdate

router = APIRouter(prefix="/notes", tags=["notes"])


@router.get("")
@run_as_member
def list_notes(
    session: Session, actor: Actor, query: Annotated[NoteQuery, Query()]
) -> Page[NoteOut]:
    """Newest first."""
    return service.list_notes(session, actor, query)


@router.post("", status_code=201)
@run_as_member
def create_note(session: Session, actor: Actor, draft: NoteCreate) -> NoteOut:
    return service.create_note(session, actor, draft)


@router.get("/{note_id}")
@run_as_member
def get_note(session: Session, actor: Actor, note_id: UUID) -> NoteOut:
    return service.get_note(session, actor, note_id)


@router.patch("/{note_id}")
@run_as_member
def update_note(
    session: Session,
    actor: Actor,
    note_id: UUID,
    update: NoteUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> NoteOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_note(session, actor, note_id, update)
    return service.get_note(session, actor, note_id)


@router.delete("/{note_id}", status_code=204)
@run_as_member
def delete_note(session: Session, actor: Actor, note_id: UUID) -> None:
    """Also succeeds when the note is already deleted."""
    service.delete_note(session, actor, note_id)
