from tests.support.media_files import upload_file

ACCEPT_GZIP = {"Accept-Encoding": "gzip"}


def test_json_is_compressed(client):
    response = client.get("/openapi.json", headers=ACCEPT_GZIP)

    assert response.headers["Content-Encoding"] == "gzip"


def test_page_is_not_compressed(client):
    response = client.get("/console/sign-in", headers=ACCEPT_GZIP).raise_for_status()

    assert "Content-Encoding" not in response.headers


def test_file_keeps_its_content_length(agent):
    media = upload_file(agent, content=b"0" * 10_000)

    response = agent.get(media["url"], headers=ACCEPT_GZIP)

    assert response.headers["Content-Length"] == "10000"
