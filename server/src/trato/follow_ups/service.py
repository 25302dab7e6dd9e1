from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.activities.events import publish_activity
from trato.activities.serializers import serialize_follow_up_activity
from trato.auth.actor import Actor
from trato.cards.events import publish_subject_cards
from trato.core.errors import NotFoundError
from trato.core.pagination import Keyset, Page
from trato.core.records import apply_update, find_created_record, load_record
from trato.events.publishing import publish_removal
from trato.follow_ups.events import publish_follow_up
from trato.follow_ups.models import FollowUp
from trato.follow_ups.schemas import FollowUpCreate, FollowUpOut, FollowUpQuery, FollowUpUpdate
from trato.subjects.models import get_subject_fields
from trato.subjects.service import load_subject, lock_subject_record
from trato.users.service import require_active_user

_EARLIEST_DUE_FIRST = Keyset((FollowUp.due_at, FollowUp.id))


def list_follow_ups(session: Session, actor: Actor, query: FollowUpQuery) -> Page[FollowUpOut]:
    filters = query.get_filters("subject_type", "subject_id", "owner_id")
    statement = select(FollowUp).filter_by(org_id=actor.org_id, **filters)
    if query.is_open is not None:
        is_open = FollowUp.done_at.is_(None)
        statement = statement.where(is_open if query.is_open else ~is_open)
    if query.due_from:
        statement = statement.where(FollowUp.due_at >= query.due_from)
    if query.due_before:
        statement = statement.where(FollowUp.due_at < query.due_before)
    return _EARLIEST_DUE_FIRST.load_page(session, statement, query, FollowUpOut)


def get_follow_up(session: Session, actor: Actor, follow_up_id: UUID) -> FollowUpOut:
    return FollowUpOut.model_validate(load_record(session, actor.org_id, FollowUp, follow_up_id))


def create_follow_up(session: Session, actor: Actor, draft: FollowUpCreate) -> FollowUpOut:
    subject = load_subject(session, actor.org_id, draft.subject_type, draft.subject_id, lock=True)
    follow_up = find_created_record(session, actor.org_id, FollowUp, draft.id)
    if follow_up is None:
        if draft.owner_id:
            require_active_user(session, actor, draft.owner_id, "owner_id")
        fields = draft.model_dump(exclude={"owner_id"}) | get_subject_fields(subject)
        follow_up = FollowUp(**fields, owner_id=draft.owner_id or actor.id)
        session.add(follow_up)
        publish_follow_up(session, follow_up)
        publish_subject_cards(session, subject)
    return FollowUpOut.model_validate(follow_up)


def update_follow_up(
    session: Session, actor: Actor, follow_up_id: UUID, update: FollowUpUpdate
) -> None:
    subject, follow_up = lock_subject_record(session, actor.org_id, FollowUp, follow_up_id)
    if isinstance(update.owner_id, UUID) and update.owner_id != follow_up.owner_id:
        require_active_user(session, actor, update.owner_id, "owner_id")
    was_done = follow_up.done_at is not None
    apply_update(follow_up, update, FollowUpOut)
    publish_follow_up(session, follow_up)
    publish_subject_cards(session, subject)
    if follow_up.done_at:
        publish_activity(session, serialize_follow_up_activity(follow_up))
    elif was_done:
        publish_removal(session, actor.org_id, "activity", follow_up_id)


def delete_follow_up(session: Session, actor: Actor, follow_up_id: UUID) -> None:
    with suppress(NotFoundError):
        subject, follow_up = lock_subject_record(session, actor.org_id, FollowUp, follow_up_id)
        session.delete(follow_up)
        publish_removal(session, actor.org_id, "follow_up", follow_up_id)
        if follow_up.done_at:
            publish_removal(session, actor.org_id, "activity", follow_up_id)
        else:
            publish_subject_cards(session, subject)
