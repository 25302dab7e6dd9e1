from uuid import uuid4

import httpx
import pytest

from dev.documents import add_document
from tests.support.media_files import count_objects, upload_file
from tests.support.services import call_service
from trato.core.errors import ConflictError, ForbiddenError, NotFoundError
from trato.documents.schemas import DocumentCreate, DocumentUpdate
from trato.documents.service import create_document, delete_document, update_document
from trato.organizations.models import Organization


@pytest.fixture
def document(runtime, tenant):
    return call_service(runtime, tenant.manager, add_document, "Comercial", "Preços.pdf", b"%PDF")


def rename_document(runtime, user, document, name, folder="Comercial"):
    update = DocumentUpdate(folder=folder, name=name, version=document.version)
    return call_service(runtime, user, update_document, document.id, update)


def remove_plan_features(runtime, tenant):
    with runtime.sessions.begin() as session:
        session.get(Organization, tenant.organization.id).plan_features = []


def test_agent_lists_a_document(agent, document):
    [item] = agent.list_items("/documents")

    assert (item["name"], item["mime"], item["size"]) == ("Preços.pdf", "application/pdf", 4)


def test_agent_downloads_a_document(agent, document):
    assert agent.get(document.blob_url).content == b"%PDF"


def test_event_carries_the_listed_record(agent, document):
    assert agent.list_event_data("document.updated") == agent.list_items("/documents")


def test_pages_are_ordered_by_folder(agent, runtime, tenant, document):
    call_service(runtime, tenant.manager, add_document, "Atas", "Reunião.txt", b"")

    first_page = agent.get_json("/documents", limit=1)

    assert first_page["items"][0]["folder"] == "Atas"
    assert agent.list_ids("/documents", cursor=first_page["next_cursor"]) == [str(document.id)]


def test_plan_without_documents_refuses_the_list(agent, runtime, tenant, document):
    remove_plan_features(runtime, tenant)

    assert agent.get("/documents").json()["code"] == "plan_feature_required"


def test_plan_without_documents_hides_the_file(agent, runtime, tenant, document):
    remove_plan_features(runtime, tenant)

    assert agent.get(document.blob_url).status_code == 404


def test_plan_without_documents_hides_earlier_events(agent, runtime, tenant, document):
    remove_plan_features(runtime, tenant)

    assert agent.list_event_data("document.updated") == []


def test_plan_without_documents_refuses_writes(runtime, tenant, document):
    remove_plan_features(runtime, tenant)

    with pytest.raises(ForbiddenError, match="plan_features"):
        rename_document(runtime, tenant.manager, document, "Tabela")


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Tabela", "Tabela.pdf"), ("Tabela.PDF", "Tabela.PDF"), ("Tabela 1/27", "Tabela 1-27.pdf")],
)
def test_rename_keeps_the_extension(runtime, tenant, document, name, expected):
    assert rename_document(runtime, tenant.manager, document, name).name == expected


def test_move_increments_the_version(runtime, tenant, document):
    moved = rename_document(runtime, tenant.manager, document, document.name, folder="Arquivo")

    assert (moved.folder, moved.version) == ("Arquivo", 2)


def test_stale_version_is_refused(runtime, tenant, document):
    rename_document(runtime, tenant.manager, document, "Primeiro")

    with pytest.raises(ConflictError, match="version"):
        rename_document(runtime, tenant.manager, document, "Segundo")


def test_agent_cannot_change_the_library(runtime, tenant, document):
    with pytest.raises(ForbiddenError):
        call_service(runtime, tenant.agent, add_document, "Atas", "Reunião.txt", b"")
    with pytest.raises(ForbiddenError):
        rename_document(runtime, tenant.agent, document, "Tabela")
    with pytest.raises(ForbiddenError):
        call_service(runtime, tenant.agent, delete_document, document.id)


def test_media_of_another_organization_cannot_be_added(runtime, tenant, other_manager):
    media_id = upload_file(other_manager)["id"]
    draft = DocumentCreate(id=uuid4(), media_id=media_id, folder="Atas", name="Reunião")

    with pytest.raises(NotFoundError):
        call_service(runtime, tenant.manager, create_document, draft)


def test_deletion_publishes_a_removal(agent, runtime, tenant, document):
    call_service(runtime, tenant.manager, delete_document, document.id)

    removal = {"record_type": "document", "id": str(document.id)}
    assert agent.list_event_data("record.removed") == [removal]


def test_deletion_removes_the_file(runtime, tenant, worker, document):
    call_service(runtime, tenant.manager, delete_document, document.id)
    worker.run_queued_tasks()

    assert count_objects(runtime.settings, tenant) == 0


def test_deletion_keeps_the_file_of_a_message(agent, runtime, tenant, worker, whatsapp, document):
    messages_path = f"/conversations/{whatsapp.receive_text()}/messages"
    message = agent.create_record(messages_path, media_id=str(document.media_id))

    call_service(runtime, tenant.manager, delete_document, document.id)
    worker.run_queued_tasks()

    assert agent.get(message["media_url"]).content == b"%PDF"


def test_control_endpoint_adds_a_pdf(agent, tenant, environment, fakes_app):
    url = f"{environment.fakes_url}/tenants/{tenant.organization.id}/documents"

    created = httpx.post(url, json={"folder": "Comercial", "name": "Preços.pdf"}).json()

    assert agent.get(created["blob_url"]).content.startswith(b"%PDF-1.4")
