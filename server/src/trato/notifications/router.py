from fastapi import APIRouter

from trato.auth.dependencies import CurrentActor
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.rate_limits import enforce_rate_limit
from trato.core.routing import TransactionRoute
from trato.notifications import registrations, service
from trato.notifications.badge import count_unread_conversations
from trato.notifications.schemas import BadgeOut, LocalRemindersUpdate

router = APIRouter(prefix="/notifications", tags=["notifications"], route_class=TransactionRoute)


@router.get("/badge")
def get_badge(session: DatabaseSession, actor: CurrentActor) -> BadgeOut:
    return BadgeOut(unread_conversation_count=count_unread_conversations(session, actor.id))


@router.post("/test", status_code=204)
def send_test_notification(
    session: DatabaseSession, runtime: CurrentRuntime, actor: CurrentActor
) -> None:
    """Notify each of the caller's devices, whatever the toggles are."""
    enforce_rate_limit(runtime.settings, "10/minute", "test_notification", str(actor.id))
    service.send_test_notification(session, actor)


@router.post("/local-reminders", status_code=204)
def replace_local_reminders(
    session: DatabaseSession, actor: CurrentActor, update: LocalRemindersUpdate
) -> None:
    """List the reminders that this device shows by itself, so that the gateway skips them."""
    registrations.replace_local_reminders(session, actor, update.reminders)
