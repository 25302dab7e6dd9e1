from functools import partial

import pytest

from tests.support.crm import complete_follow_up, create_follow_up, create_lead, patch_record
from tests.support.notifications import list_notification_kinds, register_device
from tests.support.times import get_past_time
from tests.support.waiting import run_concurrently


@pytest.fixture
def notify_follow_ups(worker):
    return partial(worker.run_periodic_task, "notifications.notify_follow_ups")


@pytest.fixture
def notify_windows(worker):
    return partial(worker.run_periodic_task, "notifications.notify_windows")


@pytest.fixture
def due_follow_up(agent):
    return create_follow_up(agent, create_lead(agent), due_in_hours=-0.1)


@pytest.fixture
def closing_conversation_id(whatsapp):
    return whatsapp.receive_text(sent_at=get_past_time(hours=22, minutes=1))


def test_due_follow_up_notifies_only_its_owner(agent, manager, due_follow_up, notify_follow_ups):
    notify_follow_ups()

    [notification] = agent.list_event_data("notification.created")
    assert notification["follow_up_id"] == due_follow_up["id"]
    assert list_notification_kinds(manager) == []


def test_due_follow_up_notifies_once(agent, due_follow_up, notify_follow_ups):
    run_concurrently([notify_follow_ups] * 3)
    notify_follow_ups()

    assert list_notification_kinds(agent) == ["follow_up_due"]


def test_rescheduled_follow_up_notifies_again(agent, due_follow_up, notify_follow_ups):
    notify_follow_ups()

    patch_record(agent, "/follow-ups", due_follow_up, due_at=get_past_time().isoformat())
    notify_follow_ups()

    assert list_notification_kinds(agent) == ["follow_up_due", "follow_up_due"]


@pytest.mark.parametrize("due_in_hours", [0.1, -2])
def test_upcoming_or_long_overdue_follow_up_does_not_notify(agent, notify_follow_ups, due_in_hours):
    create_follow_up(agent, create_lead(agent), due_in_hours=due_in_hours)

    notify_follow_ups()

    assert list_notification_kinds(agent) == []


def test_completed_follow_up_does_not_notify(agent, due_follow_up, notify_follow_ups):
    complete_follow_up(agent, due_follow_up)

    notify_follow_ups()

    assert list_notification_kinds(agent) == []


def test_due_follow_up_respects_the_toggle(agent, due_follow_up, notify_follow_ups):
    agent.patch("/me", json={"notify_follow_up_due": False})

    notify_follow_ups()

    assert list_notification_kinds(agent) == []


def test_follow_up_push_links_to_its_record(agent, due_follow_up, notify_follow_ups):
    device = register_device(agent)

    notify_follow_ups()

    [push] = device.notifications
    assert (push["title"], push["message"]) == (due_follow_up["title"], "Ana Souza")
    assert push["data"] == {"url": f"trato://records/lead/{due_follow_up['subject_id']}"}


def test_device_with_a_local_reminder_gets_no_push(agent, due_follow_up, notify_follow_ups):
    device = register_device(agent)
    reminder = {"follow_up_id": due_follow_up["id"], "due_at": due_follow_up["due_at"]}
    agent.post("/notifications/local-reminders", json={"reminders": [reminder]}).raise_for_status()

    notify_follow_ups()

    assert device.notifications == []


def test_closing_window_notifies_once(agent, closing_conversation_id, notify_windows):
    notify_windows()
    notify_windows()

    assert list_notification_kinds(agent) == ["message", "window_closing"]


def test_closing_window_notifies_only_the_assignee(
    agent, manager, closing_conversation_id, notify_windows
):
    agent.claim_conversation(closing_conversation_id)

    notify_windows()

    assert list_notification_kinds(agent) == ["message", "window_closing"]
    assert list_notification_kinds(manager) == ["message"]


@pytest.mark.parametrize("age", [{"hours": 21, "minutes": 59}, {"hours": 24, "minutes": 1}])
def test_window_outside_its_last_two_hours_does_not_notify(whatsapp, agent, notify_windows, age):
    whatsapp.receive_text(sent_at=get_past_time(**age))

    notify_windows()

    assert list_notification_kinds(agent) == ["message"]


def test_answered_window_does_not_notify(agent, closing_conversation_id, notify_windows):
    agent.send_text(closing_conversation_id)

    notify_windows()

    assert list_notification_kinds(agent) == ["message"]


def test_closing_window_respects_the_message_toggle(agent, closing_conversation_id, notify_windows):
    agent.patch("/me", json={"notify_new_message": False})

    notify_windows()

    assert list_notification_kinds(agent) == ["message"]
