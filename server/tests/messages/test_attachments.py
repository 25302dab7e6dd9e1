import pytest

from tests.support.drafts import post_draft, upload_sample
from tests.support.media_files import upload_file


@pytest.mark.parametrize(
    ("media_type", "caption"),
    [("image", "Veja"), ("video", "Veja"), ("document", "Veja"), ("audio", None)],
)
def test_attachment_is_sent_with_its_caption(
    whatsapp, agent, worker, graph_api, media_type, caption
):
    post_draft(
        agent, whatsapp.receive_text(), body=caption, media_id=upload_sample(agent, media_type)
    )

    worker.run_queued_tasks()

    assert graph_api.sent_messages[0][media_type].get("caption") == caption


def test_document_is_uploaded_whole_under_its_name(whatsapp, agent, worker, graph_api):
    media_id = upload_sample(agent, "document")
    message = post_draft(agent, whatsapp.receive_text(), media_id=media_id).json()

    worker.run_queued_tasks()

    document = graph_api.sent_messages[0]["document"]
    assert document["filename"] == "comprovante.pdf"
    assert graph_api.uploads[document["id"]].size == message["media_size"]


@pytest.mark.parametrize(
    ("mime", "size", "expected_code"),
    [
        ("application/zip", 1, "media_type_unsupported"),
        ("image/png", 5 * 2**20 + 1, "media_too_large"),
    ],
)
def test_file_outside_the_channels_limits_is_refused(whatsapp, agent, mime, size, expected_code):
    media = upload_file(agent, bytes(size), "arquivo", mime)

    response = post_draft(agent, whatsapp.receive_text(), media_id=media["id"])

    assert response.json()["code"] == expected_code


def test_colleagues_upload_cannot_be_attached(whatsapp, agent, second_agent):
    media_id = upload_sample(second_agent, "image")

    assert post_draft(agent, whatsapp.receive_text(), media_id=media_id).status_code == 404
