"""Properties of every page that can be reached from the console's home page."""

import re
from html import unescape
from urllib.parse import urljoin
from uuid import uuid4

import pytest

from tests.support.console import ConsoleClient

MARKUP = "<i>a</i>"
RECORD_ID_PATTERN = re.compile(r"[0-9a-f-]{36}")


@pytest.fixture
def pages(console, whatsapp, manager, board, template_id, meta_app):
    """The responses by path, for an organization whose records have MARKUP in their text."""
    whatsapp.receive_text(MARKUP, name=MARKUP)
    manager.patch("/me", json={"name": MARKUP})
    fields = dict.fromkeys(["name", "display_name", "shortcut", "title", "body", "folder"], MARKUP)
    fields |= {"id": str(uuid4()), "sites": "a.com", "email": "a@example.com", "role": "agent"}
    for section in [
        "pipelines",
        "quick-replies",
        "documents",
        "channels/webchat",
        "team/invitations",
    ]:
        files = {"file": ("a.txt", b"a")}
        console.submit_form(f"/console/{section}/new", files, **fields).raise_for_status()
    responses, pending_paths = {}, {"/console"}
    while pending_paths:
        path = pending_paths.pop()
        responses[path] = console.get(path)
        links = re.findall(r'(?:href|src)="([/?][^"#]*)', responses[path].text)
        pending_paths |= {urljoin(path, unescape(link)) for link in links} - responses.keys()
    return responses


def list_form_actions(pages):
    return {
        action or path
        for path, page in pages.items()
        for action in re.findall(r'<form method="post"(?:[^>]* action="([^"]+)")?', page.text)
    }


def test_every_link_works(pages):
    assert len(pages) > 50
    assert [path for path, page in pages.items() if page.status_code != 200] == []


def test_text_of_users_is_escaped(pages):
    html_pages = {path: page for path, page in pages.items() if "<html" in page.text}

    assert [path for path, page in html_pages.items() if MARKUP in page.text] == []


def test_every_page_requires_a_session(client, pages):
    client.cookies.clear()

    assert {client.get(path).status_code for path in pages if path.startswith("/console")} == {303}


def test_every_form_requires_the_csrf_token(client, pages):
    assert {client.post(action).status_code for action in list_form_actions(pages)} == {403}


def test_record_pages_are_not_found_for_another_organization(client, pages, other_tenant):
    other_console = ConsoleClient(client, other_tenant.manager)

    responses = [other_console.get(path) for path in filter(RECORD_ID_PATTERN.search, pages)]

    # Documents are outside the other organization's plan, which gives 403.
    assert {response.status_code for response in responses} == {403, 404}


def test_record_forms_are_refused_for_another_organization(client, pages, other_tenant):
    other_console = ConsoleClient(client, other_tenant.manager)
    fields = dict.fromkeys(["name", "shortcut", "title", "body", "folder", "version"], "1")

    actions = filter(RECORD_ID_PATTERN.search, list_form_actions(pages))
    responses = [other_console.submit_form(action, **fields) for action in actions]

    assert {response.status_code for response in responses} == {403, 404}


def test_flash_message_is_shown_once(console):
    page = console.submit_form("/console/pipelines/new", name="Atacado")

    assert "Funil criado." in page.text
    assert "Funil criado." not in console.get_text(page.url)


def test_root_redirects_to_the_console(client):
    assert client.get("/").headers["Location"] == "/console"
