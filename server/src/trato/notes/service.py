from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.clock import get_current_time
from trato.core.errors import ForbiddenError, NotFoundError
from trato.core.pagination import Keyset, Page
from trato.core.records import apply_update, find_created_record, insert_record, load_record
from trato.events.publishing import publish_removal
from trato.notes.events import publish_note
from trato.notes.models import Note
from trato.notes.schemas import NoteCreate, NoteOut, NoteQuery, NoteUpdate
from trato.subjects.models import get_subject_fields
from trato.subjects.service import load_subject, lock_subject_record

_NEWEST_FIRST = Keyset((Note.created_at, Note.id), is_descending=True)


def list_notes(session: Session, actor: Actor, query: NoteQuery) -> Page[NoteOut]:
    filters = query.get_filters("subject_type", "subject_id")
    statement = select(Note).filter_by(org_id=actor.org_id, **filters)
    return _NEWEST_FIRST.load_page(session, statement, query, NoteOut)


def get_note(session: Session, actor: Actor, note_id: UUID) -> NoteOut:
    return NoteOut.model_validate(load_record(session, actor.org_id, Note, note_id))


def create_note(session: Session, actor: Actor, draft: NoteCreate) -> NoteOut:
    subject = load_subject(session, actor.org_id, draft.subject_type, draft.subject_id, lock=True)
    note = find_created_record(session, actor.org_id, Note, draft.id)
    if note is None:
        fields = draft.model_dump() | get_subject_fields(subject)
        note = Note(**fields, author_id=actor.id, updated_at=draft.created_at)
        insert_record(session, note)
        publish_note(session, note)
    return NoteOut.model_validate(note)


def update_note(session: Session, actor: Actor, note_id: UUID, update: NoteUpdate) -> None:
    note = _lock_own_note(session, actor, note_id)
    apply_update(note, update, NoteOut)
    note.updated_at = get_current_time()
    publish_note(session, note)


def delete_note(session: Session, actor: Actor, note_id: UUID) -> None:
    with suppress(NotFoundError):
        session.delete(_lock_own_note(session, actor, note_id))
        publish_removal(session, actor.org_id, "note", note_id)
        publish_removal(session, actor.org_id, "activity", note_id)


def _lock_own_note(session: Session, actor: Actor, note_id: UUID) -> Note:
    _, note = lock_subject_record(session, actor.org_id, Note, note_id)
    if note.author_id != actor.id:
        raise ForbiddenError("author_required", f"author_id of note {note_id} is another user")
    return note
