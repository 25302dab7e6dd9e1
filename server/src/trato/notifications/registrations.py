"""The push token of each device session."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.records import acquire_advisory_lock
from trato.notifications.models import PushRegistration
from trato.notifications.schemas import LocalReminder, PushRegistrationUpdate


def save_push_registration(session: Session, actor: Actor, fields: PushRegistrationUpdate) -> None:
    """Give `fields.push_token` to the actor's session, and take it from any other session."""
    acquire_advisory_lock(session, f"push_token:{fields.push_token}")
    # In any organization: the device's previous user may have signed out with no connection.
    session.execute(
        delete(PushRegistration).where(
            PushRegistration.token == fields.push_token,
            PushRegistration.id != actor.device_session_id,
        )
    )
    session.merge(
        PushRegistration(
            id=actor.device_session_id,
            org_id=actor.org_id,
            token=fields.push_token,
            platform=fields.push_platform,
            language=fields.push_language,
        )
    )


def find_push_token(session: Session, actor: Actor) -> str | None:
    return session.scalar(select(PushRegistration.token).filter_by(id=actor.device_session_id))


def replace_local_reminders(session: Session, actor: Actor, reminders: list[LocalReminder]) -> None:
    keys = [build_reminder_key(reminder.follow_up_id, reminder.due_at) for reminder in reminders]
    session.execute(
        update(PushRegistration)
        .filter_by(id=actor.device_session_id)
        .values(local_reminder_keys=keys)
    )


def build_reminder_key(follow_up_id: UUID, due_at: datetime) -> str:
    return f"{follow_up_id}@{int(due_at.timestamp())}"
