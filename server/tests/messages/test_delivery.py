import httpx
import pytest
from sqlalchemy import update

from dev.fakes.graph_api.state import SendFault
from tests.support.drafts import list_outcomes
from tests.support.times import get_past_time
from tests.support.waiting import run_concurrently, wait_until
from trato.conversations.models import Conversation
from trato.messages.delivery import MAX_SEND_ATTEMPTS
from trato.messages.models import Message


@pytest.fixture
def conversation_id(whatsapp):
    return whatsapp.receive_text()


@pytest.fixture
def sent_message(agent, conversation_id, worker, graph_api):
    """The provider's record of a message that it accepted."""
    agent.send_text(conversation_id)
    worker.run_queued_tasks()
    return graph_api.sent_messages[0]


@pytest.fixture
def timed_out_message(runtime, agent, conversation_id, worker, graph_api, monkeypatch):
    """The provider's record of a message whose response the worker never received."""
    graph_api.send_faults.append(SendFault(response_delay_seconds=3))
    agent.send_text(conversation_id, "1")
    with monkeypatch.context() as patch:
        patch.setattr(runtime.http_client, "timeout", httpx.Timeout(10, read=0.1))
        worker.run_queued_tasks()
    return wait_until(lambda: graph_api.sent_messages)[0]


@pytest.fixture
def failed_message_path(agent, conversation_id, whatsapp, sent_message):
    whatsapp.post_status(sent_message, "failed", error_code=131026)
    message_id = agent.list_messages(conversation_id)[-1]["id"]
    return f"/conversations/{conversation_id}/messages/{message_id}"


def list_sent_bodies(graph_api):
    return [message["text"]["body"] for message in graph_api.sent_messages]


def skip_retry_delay(runtime, worker):
    with runtime.sessions.begin() as session:
        session.execute(update(Message).values(next_attempt_at=None))
    worker.run_periodic_task("messages.enqueue_pending")


def test_message_is_queued_until_the_provider_accepts_it(agent, conversation_id, worker):
    assert agent.send_text(conversation_id)["status"] == "queued"

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_concurrent_workers_send_in_order_and_once(agent, conversation_id, worker, graph_api):
    for body in "12345":
        agent.send_text(conversation_id, body)

    run_concurrently([worker.run_queued_tasks] * 3)

    assert list_sent_bodies(graph_api) == ["1", "2", "3", "4", "5"]


def test_status_does_not_regress(agent, conversation_id, whatsapp, sent_message):
    for status in ["read", "delivered", "sent"]:
        whatsapp.post_status(sent_message, status)

    assert list_outcomes(agent, conversation_id) == ["read"]


def test_failure_after_acceptance_is_classified(agent, conversation_id, whatsapp, sent_message):
    whatsapp.post_status(sent_message, "failed", error_code=131047)

    assert list_outcomes(agent, conversation_id) == ["window_closed"]


@pytest.mark.parametrize(
    ("error_code", "expected_error"),
    [(190, "channel_disconnected"), (131026, "recipient_unavailable"), (999999, "rejected")],
)
def test_permanent_error_fails_only_its_message(
    agent, conversation_id, worker, graph_api, error_code, expected_error
):
    graph_api.send_faults.append(SendFault(error_code=error_code))
    agent.send_text(conversation_id)
    agent.send_text(conversation_id)

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == [expected_error, "sent"]


def test_rate_limited_message_is_retried_before_the_next_one(
    runtime, agent, conversation_id, worker, graph_api
):
    graph_api.send_faults.append(SendFault(error_code=130429))
    agent.send_text(conversation_id, "1")
    agent.send_text(conversation_id, "2")
    worker.run_queued_tasks()

    skip_retry_delay(runtime, worker)

    assert list_sent_bodies(graph_api) == ["1", "2"]


def test_transient_error_fails_after_the_last_attempt(
    runtime, agent, conversation_id, worker, graph_api
):
    graph_api.send_faults.extend([SendFault(error_code=131016)] * MAX_SEND_ATTEMPTS)
    agent.send_text(conversation_id)

    for _ in range(MAX_SEND_ATTEMPTS):
        skip_retry_delay(runtime, worker)

    assert list_outcomes(agent, conversation_id) == ["provider_unavailable"]


def test_queued_message_fails_when_the_window_closes(runtime, agent, conversation_id, worker):
    agent.send_text(conversation_id)
    with runtime.sessions.begin() as session:
        session.execute(update(Conversation).values(last_inbound_at=get_past_time(hours=24)))

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["window_closed"]


def test_delivery_is_recovered_when_redis_loses_its_task(agent, conversation_id, worker):
    agent.send_text(conversation_id)
    worker.discard_queued_tasks()

    worker.run_periodic_task("messages.enqueue_pending")

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_timed_out_send_is_not_repeated_and_blocks_the_queue(
    agent, conversation_id, worker, graph_api, timed_out_message
):
    agent.send_text(conversation_id, "2")

    worker.run_periodic_task("messages.enqueue_pending")

    assert list_sent_bodies(graph_api) == ["1"]


def test_status_webhook_settles_a_timed_out_send(
    agent, conversation_id, whatsapp, timed_out_message
):
    agent.send_text(conversation_id, "2")

    whatsapp.post_status(timed_out_message, "delivered")

    assert list_outcomes(agent, conversation_id) == ["delivered", "sent"]


def test_unconfirmed_send_fails_and_releases_the_queue(
    settings, agent, conversation_id, worker, timed_out_message, monkeypatch
):
    agent.send_text(conversation_id, "2")
    monkeypatch.setattr(settings, "unconfirmed_send_timeout_seconds", 0)

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["unconfirmed", "sent"]


def test_late_status_replaces_the_unconfirmed_failure(
    settings, agent, conversation_id, worker, whatsapp, timed_out_message, monkeypatch
):
    monkeypatch.setattr(settings, "unconfirmed_send_timeout_seconds", 0)
    worker.run_periodic_task("messages.enqueue_pending")

    whatsapp.post_status(timed_out_message, "sent")

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_retry_sends_a_failed_message_at_the_end_of_the_thread(
    agent, conversation_id, worker, failed_message_path
):
    agent.send_text(conversation_id, "depois")

    retried = agent.post(f"{failed_message_path}/retry").json()
    worker.run_queued_tasks()

    assert agent.list_messages(conversation_id)[-1] == retried | {"status": "sent"}


def test_status_of_the_previous_attempt_does_not_fail_a_retry(
    agent, conversation_id, whatsapp, sent_message, failed_message_path
):
    agent.post(f"{failed_message_path}/retry")

    whatsapp.post_status(sent_message, "failed", error_code=131026)

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_discard_removes_a_failed_message(agent, conversation_id, failed_message_path):
    agent.delete(failed_message_path)

    assert list_outcomes(agent, conversation_id) == []


def test_sent_message_cannot_be_retried(agent, conversation_id, sent_message):
    message_id = agent.list_messages(conversation_id)[-1]["id"]

    response = agent.post(f"/conversations/{conversation_id}/messages/{message_id}/retry")

    assert response.json()["code"] == "message_not_failed"


def test_failed_reply_leaves_the_conversation_unanswered(
    agent, conversation_id, failed_message_path
):
    assert agent.get_conversation(conversation_id)["unanswered_since"] is not None
