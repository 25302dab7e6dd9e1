from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.cards.events import publish_subject_cards
from trato.companies.models import Company
from trato.core.records import load_record
from trato.follow_ups.events import publish_follow_up
from trato.follow_ups.models import FollowUp
from trato.leads.lookup import load_lead
from trato.subjects.models import Subject, SubjectRecord, SubjectType, get_subject_fields

SubjectRecordT = TypeVar("SubjectRecordT", bound=SubjectRecord)


def load_subject(
    session: Session,
    org_id: UUID,
    subject_type: SubjectType,
    subject_id: UUID,
    *,
    lock: bool = False,
) -> Subject:
    if subject_type == SubjectType.LEAD:
        return load_lead(session, org_id, subject_id, lock=lock)
    return load_record(session, org_id, Company, subject_id, lock=lock)


def lock_subject_record(
    session: Session, org_id: UUID, model: type[SubjectRecordT], record_id: UUID
) -> tuple[Subject, SubjectRecordT]:
    """Lock the record's subject, then the record, and return both."""
    record = load_record(session, org_id, model, record_id)
    subject = load_subject(session, org_id, record.subject_type, record.subject_id, lock=True)
    return subject, load_record(session, org_id, model, record_id, lock=True)


def publish_subject_name(session: Session, subject: Subject) -> None:
    """Republish the cards and follow-ups of the locked `subject`, which embed its name."""
    publish_subject_cards(session, subject)
    statement = select(FollowUp).where(FollowUp.build_subject_filter())
    for follow_up in session.scalars(statement, get_subject_fields(subject)):
        publish_follow_up(session, follow_up)
