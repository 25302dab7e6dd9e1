import httpx
import pytest
from sqlalchemy import update

from dev.fakes.graph_api.state import SendFault
from dev.messenger_payloads import build_echo, build_timestamp
from tests.support.drafts import list_outcomes, post_draft, upload_sample
from tests.support.times import get_past_time
from tests.support.waiting import wait_until
from trato.channels.models import Channel
from trato.organizations.models import Organization


@pytest.fixture(params=["messenger", "instagram"])
def driver(request):
    return request.getfixturevalue(request.param)


def approve_human_agent(runtime):
    with runtime.sessions.begin() as session:
        session.execute(update(Channel).values(has_human_agent_approval=True))


def test_echo_after_the_response_adds_no_message(driver, agent, worker, graph_api):
    conversation_id = driver.receive_message()
    agent.send_text(conversation_id)
    worker.run_queued_tasks()

    driver.post_event(build_echo(graph_api.sent_messages[0]))

    assert list_outcomes(agent, conversation_id) == ["sent"]


@pytest.mark.parametrize("echoed_text", ["Olá", "alterado"])
def test_echo_before_the_response_adds_no_message(driver, agent, worker, graph_api, echoed_text):
    def post_echo(sent_message):
        event = build_echo(sent_message)
        event["message"]["text"] = echoed_text
        driver.post_event(event)

    graph_api.send_faults.append(SendFault(before_response=post_echo))
    conversation_id = driver.receive_message()
    agent.send_text(conversation_id, "Olá")

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_echo_settles_a_timed_out_send(runtime, driver, agent, worker, graph_api, monkeypatch):
    conversation_id = driver.receive_message()
    graph_api.send_faults.append(SendFault(response_delay_seconds=3))
    agent.send_text(conversation_id, "1")
    agent.send_text(conversation_id, "2")
    with monkeypatch.context() as patch:
        patch.setattr(runtime.http_client, "timeout", httpx.Timeout(10, read=0.1))
        worker.run_queued_tasks()

    driver.post_event(build_echo(wait_until(lambda: graph_api.sent_messages)[0]))

    assert list_outcomes(agent, conversation_id) == ["sent", "sent"]


@pytest.mark.parametrize("media_type", ["image", "audio", "video", "document"])
def test_attachment_is_accepted(driver, agent, worker, media_type):
    conversation_id = driver.receive_message()
    post_draft(agent, conversation_id, body=None, media_id=upload_sample(agent, media_type))

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_caption_is_refused(driver, agent):
    response = post_draft(agent, driver.receive_message(), media_id=upload_sample(agent, "image"))

    assert response.json()["code"] == "caption_too_long"


def test_instagram_text_limit_counts_utf8_bytes(instagram, agent):
    conversation_id = instagram.receive_message()

    assert post_draft(agent, conversation_id, body="é" * 500).status_code == 201
    assert post_draft(agent, conversation_id, body="é" * 501).json()["code"] == "text_too_long"


def test_watermark_covers_only_earlier_messages(messenger, agent, worker):
    conversation_id = messenger.receive_message()
    agent.send_text(conversation_id)
    worker.run_queued_tasks()
    watermark = build_timestamp()
    agent.send_text(conversation_id)
    worker.run_queued_tasks()

    messenger.receive_event(read={"watermark": watermark})

    assert list_outcomes(agent, conversation_id) == ["read", "sent"]


def test_instagram_read_covers_earlier_messages(instagram, agent, worker, graph_api):
    conversation_id = instagram.receive_message()
    for body in "123":
        agent.send_text(conversation_id, body)
    worker.run_queued_tasks()

    instagram.receive_event(read={"mid": graph_api.sent_messages[1]["id"]})

    assert list_outcomes(agent, conversation_id) == ["read", "read", "sent"]


def test_reply_after_three_days_is_refused(driver, agent):
    conversation_id = driver.receive_message(sent_at=get_past_time(days=3))

    assert post_draft(agent, conversation_id).json()["code"] == "window_closed"


@pytest.mark.parametrize(("age_hours", "expected_tag"), [(23, None), (72, "HUMAN_AGENT")])
def test_approved_channel_tags_only_late_replies(
    runtime, instagram, agent, worker, graph_api, age_hours, expected_tag
):
    approve_human_agent(runtime)
    agent.send_text(instagram.receive_message(sent_at=get_past_time(hours=age_hours)))

    worker.run_queued_tasks()

    assert graph_api.sent_messages[0].get("tag") == expected_tag


def test_channels_state_their_reply_window(runtime, instagram, agent):
    approve_human_agent(runtime)

    channels = agent.list_items("/channels")

    windows = {item["type"]: item["limits"]["reply_window_hours"] for item in channels}
    assert windows == {"instagram": 168, "whatsapp": 24}


def test_plan_without_the_channel_keeps_messages_but_cannot_reply(runtime, driver, agent):
    with runtime.sessions.begin() as session:
        session.execute(update(Organization).values(plan_features=[]))

    conversation_id = driver.receive_message()

    assert post_draft(agent, conversation_id).json()["code"] == "plan_feature_required"
    assert len(agent.list_messages(conversation_id)) == 1


@pytest.mark.parametrize(
    ("code", "subcode", "expected_error"),
    [
        (10, 2018278, "window_closed"),
        (10, 2018300, "controlled_by_another_app"),
        (551, None, "recipient_unavailable"),
        (190, 463, "channel_disconnected"),
    ],
)
def test_error_is_classified(messenger, agent, worker, graph_api, code, subcode, expected_error):
    graph_api.send_faults.append(SendFault(code, subcode))
    conversation_id = messenger.receive_message()
    agent.send_text(conversation_id)

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == [expected_error]
