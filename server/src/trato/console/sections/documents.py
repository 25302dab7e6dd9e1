from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Query, Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.pagination import PageQuery
from trato.documents import service
from trato.documents.schemas import DocumentCreate, DocumentUpdate
from trato.media.files import MAX_FILE_BYTES
from trato.media.uploads import store_upload
from trato.organizations.models import PlanFeature
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/documents")

_ERROR_MESSAGES = {"content_too_large": ("file", "O arquivo passa do limite de tamanho.")}


@router.get("")
def show_documents(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    query: Annotated[PageQuery, Query()],
) -> Response:
    is_in_plan = PlanFeature.DOCUMENTS in actor.plan_features
    page = service.list_documents(session, actor, query) if is_in_plan else None
    return renderer.render_page("console/documents/list.html", page=page)


@router.get("/new")
def show_new_document(renderer: Renderer, actor: CurrentManager) -> Response:
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    return _render_upload(renderer, FormState({"id": uuid4(), "folder": "Geral"}))


@router.post("/new")
def submit_new_document(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    runtime: CurrentRuntime,
    form: SubmittedForm,
) -> Response:
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    with form.capture_errors(_ERROR_MESSAGES):
        upload = form.require_file("file")
        name = form.values.get("name", "").strip() or upload.filename
        draft = form.parse_values(DocumentCreate, name=name, media_id=uuid4())
        store_upload(
            runtime, actor, draft.media_id, upload.file, upload.filename, upload.content_type
        )
        service.create_document(session, actor, draft)
        return renderer.redirect_to(router.prefix, "Documento enviado.")
    return _render_upload(renderer, form)


@router.get("/{document_id:uuid}")
def show_document(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, document_id: UUID
) -> Response:
    document = service.get_document(session, actor, document_id)
    form = FormState(document.model_dump())
    return renderer.render_page("console/documents/form.html", form, document=document)


@router.post("/{document_id:uuid}")
def submit_document(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    document_id: UUID,
) -> Response:
    with form.capture_errors():
        service.update_document(session, actor, document_id, form.parse_values(DocumentUpdate))
        return renderer.redirect_to(router.prefix, "Documento salvo.")
    document = service.get_document(session, actor, document_id)
    return renderer.render_page("console/documents/form.html", form, document=document)


@router.post("/{document_id:uuid}/delete")
def submit_document_deletion(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, document_id: UUID
) -> Response:
    service.delete_document(session, actor, document_id)
    return renderer.redirect_to(router.prefix, "Documento excluído.")


def _render_upload(renderer: Renderer, form: FormState) -> Response:
    return renderer.render_page("console/documents/upload.html", form, max_size=MAX_FILE_BYTES)
