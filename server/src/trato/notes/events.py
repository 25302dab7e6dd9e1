from typing import Literal

from sqlalchemy.orm import Session

from trato.activities.events import publish_activity
from trato.activities.serializers import serialize_note_activity
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent
from trato.notes.models import Note
from trato.notes.schemas import NoteOut


class NoteUpdated(BaseEvent):
    type: Literal["note.updated"] = "note.updated"
    record_type: Literal["note"] = "note"
    data: NoteOut


EVENT_TYPES = [NoteUpdated]


def publish_note(session: Session, note: Note) -> None:
    """Publish `note` and its History entry."""
    session.flush()
    publish_event(session, note.org_id, NoteUpdated(data=NoteOut.model_validate(note)))
    publish_activity(session, serialize_note_activity(note))
