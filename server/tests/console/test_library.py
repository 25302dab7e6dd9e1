"""Quick replies, template mappings and documents."""

from uuid import uuid4

import pytest

from tests.support.console import ConsoleClient, extract_text

REPLY_FIELDS = {"shortcut": "pix", "title": "Chave Pix", "body": "Segue a chave"}


def create_reply(console, **overrides):
    fields = {"id": str(uuid4()), **REPLY_FIELDS, **overrides}
    return console.submit_form("/console/quick-replies/new", **fields)


def upload_document(console, content=b"%PDF-1.4"):
    files = {"file": ("Catálogo.pdf", content, "application/pdf")}
    path = "/console/documents/new"
    return console.submit_form(path, files, id=str(uuid4()), folder="Vendas", name="")


@pytest.fixture
def reply_path(console):
    create_reply(console)
    return console.find_row_path("/console/quick-replies", "Chave Pix")


@pytest.fixture
def document_path(console):
    upload_document(console)
    return console.find_row_path("/console/documents", "Catálogo.pdf")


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


@pytest.mark.parametrize(("value", "expected_variable"), [("agent.name", "agent.name"), ("", None)])
def test_manager_maps_a_template_parameter(console, template_id, agent, value, expected_variable):
    console.submit_form(f"/console/templates/{template_id}", **{"body.1": "contact.name"})

    console.submit_form(f"/console/templates/{template_id}", **{"body.1": value})

    [template] = agent.list_items("/templates")
    assert template["parameters"][0]["variable"] == expected_variable


def test_unknown_template_variable_is_refused(console, template_id):
    page = console.submit_form(f"/console/templates/{template_id}", **{"body.1": "unknown"})

    assert page.status_code == 422


def test_agent_downloads_an_uploaded_document(console, agent):
    content = b"%PDF-1.4" * 500_000

    upload_document(console, content)

    [document] = agent.list_items("/documents")
    assert agent.get(document["blob_url"]).content == content


def test_empty_upload_is_explained(console):
    assert "não esteja vazio" in extract_text(upload_document(console, b""))


def test_manager_renames_a_document(console, document_path, agent):
    console.submit_form(document_path, name="Tabela", folder="Preços", version=1)

    [document] = agent.list_items("/documents")
    assert (document["folder"], document["name"]) == ("Preços", "Tabela.pdf")


def test_manager_deletes_a_document(console, document_path, agent):
    console.submit_form(f"{document_path}/delete")

    assert agent.list_items("/documents") == []


def test_media_is_served_only_to_its_organization(
    client, console, document_path, agent, other_tenant
):
    media_path = "/console" + agent.list_items("/documents")[0]["blob_url"]

    assert console.get(media_path).content == b"%PDF-1.4"
    assert ConsoleClient(client, other_tenant.manager).get(media_path).status_code == 404


def test_upload_outside_the_plan_is_refused(client, other_tenant):
    assert upload_document(ConsoleClient(client, other_tenant.manager)).status_code == 403
