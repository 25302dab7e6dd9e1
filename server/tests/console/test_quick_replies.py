from uuid import uuid4

import pytest

from tests.support.console import extract_text

REPLY_FIELDS = {"shortcut": "pix", "title": "Chave Pix", "body": "Segue a chave"}


def create_reply(console, **overrides):
    fields = {"id": str(uuid4()), **REPLY_FIELDS, **overrides}
    return console.submit_form("/console/quick-replies/new", **fields)


@pytest.fixture
def reply_path(console):
    create_reply(console)
    return console.find_row_path("/console/quick-replies", "Chave Pix")


def test_new_quick_reply_reaches_the_phones(console, agent):
    create_reply(console, shortcut="/Pix")

    assert agent.list_event_data("quick_reply.updated")[-1]["shortcut"] == "pix"


def test_used_shortcut_is_explained_and_the_text_is_kept(console, reply_path):
    text = extract_text(create_reply(console, body="Texto digitado"))

    assert "já usa este atalho" in text
    assert "Texto digitado" in text


def test_concurrent_edit_keeps_the_text_for_a_second_submission(console, reply_path):
    console.submit_form(reply_path, **REPLY_FIELDS, version=1)

    page = console.submit_form(reply_path, **REPLY_FIELDS | {"body": "Minha versão"}, version=1)

    assert "Minha versão" in extract_text(page)
    assert 'name="version" value="2"' in page.text


def test_manager_deletes_a_quick_reply(console, reply_path, agent):
    console.submit_form(f"{reply_path}/delete")

    assert agent.list_items("/quick-replies") == []


def test_line_breaks_of_a_browser_are_stored_as_line_feeds(console, agent):
    create_reply(console, body="Olá\r\nTudo bem?")

    assert agent.list_items("/quick-replies")[0]["body"] == "Olá\nTudo bem?"
