from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay
from trato.notes import service
from trato.notes.schemas import NoteCreate, NoteOut, NoteQuery, NoteUpdate

router = APIRouter(prefix="/notes", tags=["notes"], route_class=TransactionRoute)


@router.get("")
def list_notes(
    session: DatabaseSession, actor: CurrentActor, query: Annotated[NoteQuery, Query()]
) -> Page[NoteOut]:
    """Newest first."""
    return service.list_notes(session, actor, query)


@router.post("", status_code=201)
def create_note(session: DatabaseSession, actor: CurrentActor, draft: NoteCreate) -> NoteOut:
    return service.create_note(session, actor, draft)


@router.get("/{note_id}")
def get_note(session: DatabaseSession, actor: CurrentActor, note_id: UUID) -> NoteOut:
    return service.get_note(session, actor, note_id)


@router.patch("/{note_id}")
def update_note(
    session: DatabaseSession,
    actor: CurrentActor,
    is_replay: IsReplay,
    note_id: UUID,
    update: NoteUpdate,
) -> NoteOut:
    if not is_replay:
        service.update_note(session, actor, note_id, update)
    return service.get_note(session, actor, note_id)


@router.delete("/{note_id}", status_code=204)
def delete_note(session: DatabaseSession, actor: CurrentActor, note_id: UUID) -> None:
    """Also succeeds when the note is already deleted."""
    service.delete_note(session, actor, note_id)
