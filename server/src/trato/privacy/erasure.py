"""Erases a person from the database, the media store and the phones."""

from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from trato.activities.messages import load_conversation_messages, select_visible_messages
from trato.activities.models import Activity
from trato.activities.serializers import serialize_message_activity
from trato.assistant.erasure import erase_assistant_messages
from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.companies.models import Company
from trato.core.clock import get_current_time
from trato.events.models import StoredEvent
from trato.events.publishing import publish_removal
from trato.follow_ups.models import FollowUp
from trato.leads.models import Lead
from trato.media.deletion import UNREFERENCED_RETENTION, release_media
from trato.messages.models import Message
from trato.notes.models import Note
from trato.privacy.import_rows import delete_import_rows
from trato.privacy.pending_webhooks import delete_message_changes, redact_webhooks
from trato.privacy.personal_data import PersonalData, load_personal_data
from trato.subjects.models import Subject, SubjectRecord


def erase_contact(session: Session, actor: Actor, contact_id: UUID) -> None:
    personal_data = load_personal_data(session, actor.org_id, contact_id)
    # Workers lock an import or a webhook and then the contact, so this takes the same order.
    delete_import_rows(session, personal_data.contact)
    pending_bodies = redact_webhooks(session, personal_data)
    personal_data = load_personal_data(session, actor.org_id, contact_id, lock=True)

    ids_by_record_type = _list_cached_record_ids(session, personal_data)
    ids_by_record_type["activity"] += _list_message_activity_ids(session, actor, personal_data)
    delete_message_changes(session, personal_data, pending_bodies)
    _delete_assistant_messages(session, personal_data)
    _delete_events(session, personal_data)
    _release_media(session, personal_data)
    # Foreign keys cascade from leads and from the contact to all of their other records.
    session.execute(delete(Lead).where(Lead.id.in_(personal_data.lead_ids)))
    session.delete(personal_data.contact)
    for record_type, record_ids in ids_by_record_type.items():
        for record_id in record_ids:
            publish_removal(session, actor.org_id, record_type, record_id)


def _list_cached_record_ids(session: Session, personal_data: PersonalData) -> dict[str, list[UUID]]:
    """Return what a phone may have cached. It removes messages with their conversation."""

    def list_ids(model: type[SubjectRecord]) -> list[UUID]:
        statement = personal_data.select_lead_records(model)
        return list(session.scalars(statement.with_only_columns(model.id)))

    note_ids, follow_up_ids = list_ids(Note), list_ids(FollowUp)
    return {
        "conversation": personal_data.conversation_ids,
        "card": list_ids(Card),
        "follow_up": follow_up_ids,
        "note": note_ids,
        "lead": personal_data.lead_ids,
        "contact": [personal_data.contact.id],
        # History has an activity with the id of each note and completed follow-up.
        "activity": [*list_ids(Activity), *note_ids, *follow_up_ids],
    }


def _list_message_activity_ids(
    session: Session, actor: Actor, personal_data: PersonalData
) -> list[UUID]:
    """Return the id of each message in the History of the person's leads and companies."""
    leads = personal_data.leads
    company_ids = {personal_data.contact.company_id, *(lead.company_id for lead in leads)}
    companies = session.scalars(select(Company).where(Company.id.in_(company_ids)))
    subjects: list[Subject] = [*leads, *companies]
    is_in_conversation = Message.conversation_id.in_(personal_data.conversation_ids)
    statement = select_visible_messages(actor).where(is_in_conversation)
    return [
        serialize_message_activity(subject, message).id
        for message in load_conversation_messages(session, statement)
        for subject in subjects
    ]


def _delete_assistant_messages(session: Session, personal_data: PersonalData) -> None:
    contact = personal_data.contact
    record_ids = [contact.id, *personal_data.lead_ids]
    national_number = contact.phone and contact.phone.removeprefix("+55")
    search_terms = [term for term in (contact.name, contact.email, national_number) if term]
    erase_assistant_messages(session, contact.org_id, record_ids, search_terms)


def _delete_events(session: Session, personal_data: PersonalData) -> None:
    """Catch-up reads ranges of sequences, so the resulting gaps invalidate no cursor."""
    owner_ids = [str(item) for item in (personal_data.contact.id, *personal_data.lead_ids)]
    session.execute(
        delete(StoredEvent).where(
            StoredEvent.org_id == personal_data.contact.org_id,
            or_(
                StoredEvent.conversation_id.in_(personal_data.conversation_ids),
                StoredEvent.payload["data", "id"].as_string().in_(owner_ids),
                # This also matches the events of notes, cards and follow-ups deleted earlier.
                StoredEvent.payload["data", "subject_id"].as_string().in_(owner_ids),
            ),
        )
    )


def _release_media(session: Session, personal_data: PersonalData) -> None:
    for media in session.scalars(personal_data.select_media()):
        release_media(session, media.id)
        # If Redis loses that task, the next periodic deletion finds the media expired.
        media.created_at = min(media.created_at, get_current_time() - UNREFERENCED_RETENTION)
