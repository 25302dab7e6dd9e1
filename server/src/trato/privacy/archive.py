"""Writes everything that is stored about a person as a ZIP archive."""

import shutil
from collections.abc import Iterable
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy.orm import Session

from trato.activities.models import Activity
from trato.activities.serializers import serialize_stored_activity
from trato.cards.models import Card
from trato.cards.schemas import CardOut
from trato.companies.models import Company
from trato.contacts.schemas import ContactOut
from trato.conversations.schemas import ConversationOut
from trato.core.runtime import get_session_runtime
from trato.core.schemas import OutputSchema
from trato.follow_ups.models import FollowUp
from trato.follow_ups.schemas import FollowUpOut
from trato.leads.schemas import LeadOut
from trato.media.files import open_file
from trato.media.models import Media
from trato.messages.models import Message
from trato.messages.schemas import MessageOut
from trato.notes.models import Note
from trato.notes.schemas import NoteOut
from trato.privacy.personal_data import PersonalData


def write_archive(session: Session, personal_data: PersonalData, file: IO[bytes]) -> None:
    settings = get_session_runtime(session).settings
    with ZipFile(file, "w") as archive:
        records = _serialize_personal_data(session, personal_data)
        archive.writestr("dados.json", to_json(records, indent=2), ZIP_DEFLATED)
        for media in session.scalars(personal_data.select_media()):
            path = _build_media_path(media)
            with open_file(settings, media) as source, archive.open(path, "w") as destination:
                shutil.copyfileobj(source, destination)


def _serialize_personal_data(session: Session, personal_data: PersonalData) -> dict[str, Any]:
    contact = personal_data.contact
    company = session.get(Company, contact.company_id) if contact.company_id else None
    messages = session.scalars(
        personal_data.select_messages().order_by(Message.created_at, Message.sequence)
    )
    select_records = personal_data.select_lead_records
    activities = session.scalars(select_records(Activity).order_by(Activity.sequence))
    return {
        "contact": ContactOut.model_validate(contact),
        "company_name": company.name if company else None,
        "identities": [
            {"kind": identity.kind, "value": identity.value, "created_at": identity.created_at}
            for identity in personal_data.identities
        ],
        "conversations": _serialize_records(ConversationOut, personal_data.conversations),
        "messages": [_serialize_message(message) for message in messages],
        "leads": _serialize_records(LeadOut, personal_data.leads),
        "cards": _serialize_records(CardOut, session.scalars(select_records(Card))),
        "notes": _serialize_records(NoteOut, session.scalars(select_records(Note))),
        "follow_ups": _serialize_records(FollowUpOut, session.scalars(select_records(FollowUp))),
        "activities": [serialize_stored_activity(activity) for activity in activities],
    }


def _serialize_records(schema: type[OutputSchema], records: Iterable[object]) -> list[OutputSchema]:
    return [schema.model_validate(record) for record in records]


def _serialize_message(message: Message) -> dict[str, Any]:
    """`media_url` becomes the file's path in the archive."""
    serialized = MessageOut.model_validate(message)
    serialized.media_url = _build_media_path(message.media) if message.media else None
    return serialized.model_dump(exclude={"media_thumbnail_url"}, exclude_none=True)


def _build_media_path(media: Media) -> str:
    return f"arquivos/{media.id.hex[:8]}-{media.file_name}"
