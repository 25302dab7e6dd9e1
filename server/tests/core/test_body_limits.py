import pytest

from tests.support.console import extract_text
from trato.web.body_limits import DEFAULT_MAX_BODY_SIZE

MEBIBYTE = 1024**2


def post_with_content_length(client, path, content_length):
    return client.post(path, headers={"Content-Length": str(content_length)})


@pytest.mark.parametrize(
    ("path", "mebibytes"),
    [
        ("/auth/token", 0),
        ("/webhooks/meta", 3),
        ("/media", 100),
        ("/console/documents/new", 100),
        ("/console/contacts/import", 20),
    ],
)
def test_content_length_is_checked_against_the_limit_of_the_path(client, path, mebibytes):
    within_limit = post_with_content_length(client, path, mebibytes * MEBIBYTE + 1000)
    past_limit = post_with_content_length(client, path, (mebibytes + 2) * MEBIBYTE)

    assert within_limit.status_code != 413
    assert past_limit.status_code == 413


@pytest.mark.parametrize("build_content", [b"".join, iter], ids=["content_length", "chunked"])
def test_body_past_the_limit_gets_a_problem(agent, build_content):
    response = agent.patch("/me", content=build_content([b" " * DEFAULT_MAX_BODY_SIZE, b"{}"]))

    assert response.status_code == 413
    assert response.json()["code"] == "content_too_large"


def test_console_body_past_the_limit_gets_a_page(client):
    response = post_with_content_length(client, "/console/sign-in", MEBIBYTE)

    assert "grande demais" in extract_text(response)
