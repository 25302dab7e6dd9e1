"""Assembles the Celery application that runs every domain's tasks."""

from uuid import UUID

from celery import Celery

from trato.core.domains import import_domain_modules
from trato.core.runtime import Runtime
from trato.core.task_queue import TaskDefinition


def create_worker(runtime: Runtime) -> Celery:
    for module in import_domain_modules("tasks"):
        for definition in module.TASKS:
            _register_task(runtime, definition)
    return runtime.celery


def _register_task(runtime: Runtime, definition: TaskDefinition) -> None:
    @runtime.celery.task(name=definition.name, shared=False)
    def run_task(*record_ids: UUID) -> None:
        definition.function(runtime, *record_ids)

    if definition.interval_seconds is not None:
        runtime.celery.add_periodic_task(
            definition.interval_seconds, run_task.s(), expires=definition.interval_seconds
        )
