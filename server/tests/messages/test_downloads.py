import pytest
from fastapi import Response
from fastapi.responses import RedirectResponse
from sqlalchemy import update

from dev.sample_media import SAMPLE_FILES, VOICE_NOTE_SECONDS
from dev.webhook_payloads import build_message
from tests.support.times import get_past_time
from trato.messages import downloads
from trato.messages.models import MediaDownload
from trato.providers import media_fetching


@pytest.fixture
def receive_media(whatsapp, agent):
    def receive_media(media_type, **fields):
        message = build_message(media_type, {"id": f"{media_type}-1", **fields})
        return agent.list_messages(whatsapp.receive_messages(message))[-1]

    return receive_media


@pytest.fixture
def second_origin(environment):
    """The fake Graph API under an origin that is not in provider_media_origins."""
    return f"http://127.0.0.1:{environment.fakes_port}"


def skip_retry_delay(runtime, worker):
    with runtime.sessions.begin() as session:
        is_pending = MediaDownload.next_attempt_at.is_not(None)
        session.execute(
            update(MediaDownload).where(is_pending).values(next_attempt_at=get_past_time())
        )
    worker.run_periodic_task("messages.enqueue_pending_downloads")


def list_media_statuses(user, conversation_id):
    return [item["media_status"] for item in user.list_messages(conversation_id)]


def test_image_has_its_caption_dimensions_and_thumbnail(receive_media, agent):
    image = receive_media("image", caption="Assim")

    assert (image["body"], image["media_width"], image["media_height"]) == ("Assim", 1200, 900)
    assert agent.get(image["media_thumbnail_url"]).status_code == 200


def test_voice_note_is_m4a_with_its_duration(receive_media):
    audio = receive_media("audio", mime_type="audio/ogg; codecs=opus", voice=True)

    assert (audio["media_mime"], audio["duration_s"]) == ("audio/mp4", VOICE_NOTE_SECONDS)


def test_document_keeps_its_name_and_content(receive_media, agent):
    document = receive_media("document", filename="orçamento.pdf")

    assert document["media_file_name"] == "orçamento.pdf"
    assert agent.get(document["media_url"]).content == SAMPLE_FILES["document"].build_content()


def test_batch_of_images_is_shown_before_any_download(whatsapp, agent, monkeypatch):
    monkeypatch.setattr(downloads, "MAX_CONCURRENT_DOWNLOADS", 0)

    whatsapp.post_value(messages=[build_message("image", {"id": index}) for index in range(100)])

    assert list_media_statuses(agent, whatsapp.get_newest_conversation_id()) == ["pending"] * 100


def test_failing_download_does_not_delay_the_next_one(receive_media, agent, graph_api):
    graph_api.file_responses["image-1"] = Response(status_code=500)
    receive_media("image")

    conversation_id = receive_media("sticker")["conversation_id"]

    assert list_media_statuses(agent, conversation_id) == ["pending", "ready"]


def test_truncated_download_is_repeated(runtime, worker, receive_media, agent, graph_api):
    content = SAMPLE_FILES["video"].build_content()
    graph_api.file_responses["video-1"] = Response(content[:100])
    conversation_id = receive_media("video")["conversation_id"]
    graph_api.file_responses.clear()

    skip_retry_delay(runtime, worker)

    assert agent.list_messages(conversation_id)[0]["media_size"] == len(content)


def test_download_fails_visibly_after_the_last_attempt(
    runtime, worker, receive_media, agent, graph_api
):
    graph_api.file_responses["image-1"] = Response(status_code=404)
    conversation_id = receive_media("image")["conversation_id"]

    for _ in range(downloads.MAX_DOWNLOAD_ATTEMPTS):
        skip_retry_delay(runtime, worker)

    assert list_media_statuses(agent, conversation_id) == ["failed"]


def test_failed_download_can_be_retried(settings, worker, receive_media, agent, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "provider_media_origins", [])
        message = receive_media("image")

    agent.post(f"/conversations/{message['conversation_id']}/messages/{message['id']}/retry")
    worker.run_queued_tasks()

    assert message["media_status"] == "failed"
    assert list_media_statuses(agent, message["conversation_id"]) == ["ready"]


def test_attachment_on_another_origin_is_not_requested(messenger, agent, graph_api, second_origin):
    attachment = {"type": "image", "payload": {"url": f"{second_origin}/graph/files/image-1"}}

    conversation_id = messenger.receive_message(attachments=[attachment])

    assert graph_api.file_requests == []
    assert list_media_statuses(agent, conversation_id) == ["failed"]


def test_redirect_to_another_origin_is_not_followed(receive_media, graph_api, second_origin):
    graph_api.file_responses["image-1"] = RedirectResponse(f"{second_origin}/graph/files/image-2")

    assert receive_media("image")["media_status"] == "failed"
    assert [request.file_id for request in graph_api.file_requests] == ["image-1"]


def test_redirect_between_allowed_origins_drops_the_token(
    settings, receive_media, graph_api, second_origin, monkeypatch
):
    origins = [*settings.provider_media_origins, second_origin]
    monkeypatch.setattr(settings, "provider_media_origins", origins)
    graph_api.file_responses["image-1"] = RedirectResponse(f"{second_origin}/graph/files/image-2")

    receive_media("image")

    assert [request.has_token for request in graph_api.file_requests] == [True, False]


def test_messenger_attachment_is_requested_without_the_token(
    messenger, graph_api, build_attachment
):
    messenger.receive_message(attachments=[build_attachment("image")])

    assert [request.has_token for request in graph_api.file_requests] == [False]


def test_download_stops_at_the_size_limit(messenger, agent, build_attachment, monkeypatch):
    monkeypatch.setattr(media_fetching, "MAX_FILE_BYTES", 1000)

    conversation_id = messenger.receive_message(attachments=[build_attachment("image")])

    assert list_media_statuses(agent, conversation_id) == ["too_large"]
