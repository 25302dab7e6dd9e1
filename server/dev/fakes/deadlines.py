"""Lets an acceptance test run the periodic deadline tasks without waiting for Celery beat."""

from fastapi import APIRouter

from trato.core.dependencies import CurrentRuntime
from trato.notifications.deadlines import notify_closing_windows, notify_due_follow_ups

router = APIRouter()


@router.post("/deadlines/notify", status_code=204)
def notify_deadlines(runtime: CurrentRuntime) -> None:
    notify_due_follow_ups(runtime)
    notify_closing_windows(runtime)
