from datetime import timedelta

import pytest

from tests.support.media_files import build_image, upload_file
from trato.media.urls import build_signed_path


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_range"),
    [
        ("0-0", b"0", "0-0"),
        ("2-4", b"234", "2-4"),
        ("7-", b"789", "7-9"),
        ("-2", b"89", "8-9"),
        ("8-99", b"89", "8-9"),
        ("-99", b"0123456789", "0-9"),
    ],
)
def test_range_returns_206(agent, byte_range, expected_content, expected_range):
    response = agent.get(upload_file(agent)["url"], headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response.headers["Content-Range"] == f"bytes {expected_range}/10"
    assert response.headers["Content-Length"] == str(len(expected_content))


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=-0"])
def test_unsatisfiable_range_returns_416(agent, header):
    response = agent.get(upload_file(agent)["url"], headers={"Range": header})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize("header", ["bytes=-", "bytes=0-1,4-5", "lines=1-2"])
def test_unsupported_range_returns_the_whole_file(agent, header):
    response = agent.get(upload_file(agent)["url"], headers={"Range": header})

    assert (response.status_code, response.content) == (200, b"0123456789")


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml", "text/javascript", "video/a+xml"])
def test_active_content_is_served_as_an_opaque_download(agent, mime):
    headers = agent.get(upload_file(agent, b"<script></script>", "a", mime)["url"]).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"


def test_file_name_stays_text_in_the_header(agent):
    response = agent.get(upload_file(agent, file_name='ç"; a=b.txt')["url"])

    expected = "attachment; filename*=UTF-8''%C3%A7%22%3B%20a%3Db.txt"
    assert response.headers["Content-Disposition"] == expected


def test_download_without_a_token_returns_401(agent, client):
    assert client.get(upload_file(agent)["url"]).status_code == 401


def test_unattached_upload_is_private_to_its_uploader(agent, manager):
    assert manager.get(upload_file(agent)["url"]).status_code == 404


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
def test_attachment_follows_conversation_visibility(
    agent, second_agent, manager, other_manager, whatsapp, url_field
):
    conversation_id = whatsapp.receive_text()
    media = upload_file(agent, build_image(), "foto.jpg", "image/jpeg")
    agent.create_record(f"/conversations/{conversation_id}/messages", media_id=media["id"])
    assert second_agent.get(media[url_field]).status_code == 200

    agent.claim_conversation(conversation_id)

    assert second_agent.get(media[url_field]).status_code == 404
    assert other_manager.get(media[url_field]).status_code == 404
    assert manager.get(media[url_field]).status_code == 200


def test_signed_url_needs_no_bearer_token(agent, client, settings):
    url = build_signed_path(settings, upload_file(agent)["id"])

    assert client.get(url).content == b"0123456789"


def test_expired_signed_url_returns_401(agent, client, settings, monkeypatch):
    monkeypatch.setattr("trato.media.urls.SIGNED_URL_LIFETIME", timedelta(seconds=-1))

    assert client.get(build_signed_path(settings, upload_file(agent)["id"])).status_code == 401


def test_access_token_is_not_a_media_token(agent, client):
    assert client.get("/signed-media", params={"token": agent.access_token}).status_code == 401
