from datetime import timedelta

from sqlalchemy import select

from trato.auth.models import DeviceSession
from trato.auth.service import create_device_session


def test_periodic_task_deletes_only_expired_sessions(runtime, worker, tenant):
    with runtime.sessions.begin() as session:
        create_device_session(session, tenant.agent, timedelta(minutes=-1))
        current_session = create_device_session(session, tenant.agent)

    worker.run_periodic_task("auth.delete_expired")

    with runtime.sessions() as session:
        assert session.scalars(select(DeviceSession.id)).all() == [current_session.id]
