from uuid import uuid4

import pytest

from tests.support.console import ConsoleClient, extract_text


def upload_document(console, content=b"%PDF-1.4"):
    files = {"file": ("Catálogo.pdf", content, "application/pdf")}
    path = "/console/documents/new"
    return console.submit_form(path, files, id=str(uuid4()), folder="Vendas", name="")


@pytest.fixture
def document_path(console):
    upload_document(console)
    return console.find_row_path("/console/documents", "Catálogo.pdf")


def test_agent_downloads_an_uploaded_document(console, agent):
    content = b"%PDF-1.4" * 500_000

    upload_document(console, content)

    [document] = agent.list_items("/documents")
    assert agent.get(document["blob_url"]).content == content


def test_empty_upload_is_explained(console):
    assert "não esteja vazio" in extract_text(upload_document(console, b""))


def test_file_past_the_size_limit_is_explained_beside_its_field(console, monkeypatch):
    monkeypatch.setattr("trato.media.files.MAX_FILE_BYTES", 1)

    assert "O arquivo passa do limite de tamanho" in extract_text(upload_document(console))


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
