from sqlalchemy import delete, func

from trato.auth.models import AuthorizationCode, DeviceSession
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        for model in (AuthorizationCode, DeviceSession):
            session.execute(delete(model).where(model.expires_at <= func.now()))


TASKS = [TaskDefinition("auth.delete_expired", delete_expired_credentials, interval_seconds=3600)]
