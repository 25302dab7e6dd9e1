from fastapi import APIRouter
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.core.rate_limits import enforce_rate_limit
from trato.core.runtime import get_session_runtime
from trato.notifications import registrations, service
from trato.notifications.badge import count_unread_conversations
from trato.notifications.schemas import BadgeOut, LocalRemindersUpdate

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("/badge")
@run_as_member
def get_badge(session: Session, actor: Actor) -> BadgeOut:
    return BadgeOut(unread_conversation_count=count_unread_conversations(session, actor.id))


@router.post("/test", status_code=204)
@run_as_member
def send_test_notification(session: Session, actor: Actor) -> None:
    """Notify each of the caller's devices, whatever the toggles are."""
    enforce_rate_limit(
        get_session_runtime(session).settings, "10/minute", "test_notification", str(actor.id)
    )
    service.send_test_notification(session, actor)


@router.post("/local-reminders", status_code=204)
@run_as_member
def replace_local_reminders(session: Session, actor: Actor, update: LocalRemindersUpdate) -> None:
    """List the reminders that this device shows by itself, so that the gateway skips them."""
    registrations.replace_local_reminders(session, actor, update.reminders)
