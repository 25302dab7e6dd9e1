from datetime import timedelta

from sqlalchemy import delete

from trato.accounts.models import Invitation
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition

# The console lists an expired invitation this long, so that a manager can repeat it.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


def delete_expired_invitations(runtime: Runtime) -> None:
    cutoff_time = get_current_time() - EXPIRED_INVITATION_RETENTION
    with runtime.sessions.begin() as session:
        session.execute(delete(Invitation).where(Invitation.expires_at < cutoff_time))


TASKS = [
    TaskDefinition("accounts.delete_expired", delete_expired_invitations, interval_seconds=3600)
]
