"""The connections that one API or worker process shares."""

from dataclasses import dataclass

import httpx
from celery import Celery
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from trato.core.database import create_database_engine
from trato.core.domains import import_domain_modules
from trato.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    sessions: sessionmaker[Session]
    redis: Redis
    celery: Celery
    http_client: httpx.Client

    def close(self) -> None:
        self.http_client.close()
        self.celery.close()
        self.redis.close()
        self.engine.dispose()


def create_runtime(settings: Settings) -> Runtime:
    # SQLAlchemy resolves foreign keys by table name, so every model must be registered.
    import_domain_modules("models")
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    runtime = Runtime(
        settings=settings,
        engine=engine,
        sessions=sessionmaker(engine, expire_on_commit=False),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
        celery=_create_celery(settings),
        http_client=httpx.Client(timeout=settings.provider_timeout_seconds),
    )
    runtime.sessions.configure(info={"runtime": runtime})
    return runtime


def get_session_runtime(session: Session) -> Runtime:
    runtime: Runtime = session.info["runtime"]
    return runtime


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("trato", broker=settings.redis_url)
    celery.conf.update(
        task_default_queue=f"{settings.redis_namespace}:tasks",
        task_ignore_result=True,
        # A request must not wait for an unreachable Redis: periodic tasks recover lost work.
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            # If true, Kombu crashes a worker that holds a prefetched task when Redis restarts.
            "ack_emulation": False,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
    )
    return celery
