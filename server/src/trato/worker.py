"""Assembles the Celery application that runs every domain's tasks."""

from uuid import UUID

import structlog
from celery import Celery

from trato.core.domains import import_domain_modules
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition

logger = structlog.get_logger()


def create_worker(runtime: Runtime) -> Celery:
    runtime.celery.conf.update(
        # Tasks wait for the network and share the runtime's connections, which a fork would copy.
        worker_pool="threads",
        # A task holds at most two connections, and the pool overflows to twice its size.
        worker_concurrency=runtime.settings.database_pool_size,
    )
    for module in import_domain_modules("tasks"):
        for definition in module.TASKS:
            _register_task(runtime, definition)
    return runtime.celery


def _register_task(runtime: Runtime, definition: TaskDefinition) -> None:
    @runtime.celery.task(name=definition.name, shared=False)
    def run_task(*record_ids: UUID) -> None:
        request_id = run_task.request.get("request_id") or run_task.request.id
        with structlog.contextvars.bound_contextvars(request_id=request_id, task=definition.name):
            try:
                definition.function(runtime, *record_ids)
            except Exception:
                logger.exception("task_failed")
                raise
            if definition.interval_seconds is None:
                logger.info("task_finished")

    if definition.interval_seconds is not None:
        runtime.celery.add_periodic_task(
            definition.interval_seconds, run_task.s(), expires=definition.interval_seconds
        )
