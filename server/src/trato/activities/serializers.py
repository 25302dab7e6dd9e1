"""The History entry of each kind of stored row."""

from typing import Any
from uuid import uuid5

from pydantic import TypeAdapter
from sqlalchemy import Row

from trato.activities.models import Activity
from trato.activities.schemas import ActivityOut, ConversationMessage, MessageActivity
from trato.follow_ups.models import FollowUp
from trato.notes.models import Note
from trato.subjects.models import Subject, SubjectRecord, get_subject_fields
from trato.subjects.schemas import SubjectRecordOut

_activity_adapter: TypeAdapter[ActivityOut] = TypeAdapter(ActivityOut)


def serialize_stored_activity(activity: Activity | Row[Any]) -> ActivityOut:
    return _activity_adapter.validate_python(activity)


def serialize_note_activity(note: Note) -> ActivityOut:
    return _serialize_record(note, kind="note", at=note.created_at)


def serialize_follow_up_activity(follow_up: FollowUp) -> ActivityOut:
    return _serialize_record(follow_up, kind="followup_done", at=follow_up.done_at)


def serialize_message_activity(subject: Subject, message: ConversationMessage) -> ActivityOut:
    return MessageActivity(
        **get_subject_fields(subject),
        # One message can be in the History of several subjects, and clients cache entries by id.
        id=uuid5(subject.id, str(message.id)),
        at=message.created_at,
        sequence=message.sequence,
        payload=message,
    )


def _serialize_record(record: SubjectRecord, **fields: Any) -> ActivityOut:
    subject_fields = SubjectRecordOut.model_validate(record).model_dump()
    return _activity_adapter.validate_python({**subject_fields, **fields, "payload": record})
