from functools import partial
from uuid import UUID

from fastapi import Response
from pydantic import TypeAdapter

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.contact_imports import service
from trato.contact_imports.columns import ContactField
from trato.contact_imports.errors import UnreadableFileError
from trato.contact_imports.models import ContactImport, ImportStatus
from trato.contact_imports.processing import IMPORT_RETENTION
from trato.contact_imports.spreadsheets import MAX_ROW_COUNT, MAX_UPLOAD_BYTES
from trato.core.dependencies import DatabaseSession
from trato.core.records import load_record
from trato.web.downloads import build_download_response
from trato.web.forms import WHOLE_FORM, FormState, SubmittedForm

router = create_console_router("/contacts/import")

_FIELD_ADAPTER = TypeAdapter(ContactField)
_ERROR_MESSAGES = {
    "identifying_field_required": (
        WHOLE_FORM,
        "Indique a coluna do nome, do telefone ou do e-mail.",
    )
}


@router.get("")
def show_upload(renderer: Renderer) -> Response:
    return _render_upload(renderer, FormState())


@router.post("")
def submit_upload(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, form: SubmittedForm
) -> Response:
    try:
        with form.capture_errors():
            upload = form.require_file("file")
            contact_import = service.create_import(session, actor, upload.file, upload.filename)
            return renderer.redirect_to(f"{router.prefix}/{contact_import.id}")
    except UnreadableFileError as error:
        form.errors["file"] = str(error)
    return _render_upload(renderer, form)


@router.get("/{import_id:uuid}")
def show_import(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, import_id: UUID
) -> Response:
    contact_import = load_record(session, actor.org_id, ContactImport, import_id)
    if contact_import.status == ImportStatus.STAGING:
        template_name = "console/contacts/import_staging.html"
        return renderer.render_page(template_name, contact_import=contact_import)
    if contact_import.status == ImportStatus.REFUSED:
        return _render_upload(renderer, FormState(), refused_import=contact_import)
    if contact_import.status == ImportStatus.PREVIEW:
        fields = enumerate(contact_import.column_fields)
        form = FormState({f"column-{index}": field for index, field in fields})
        return _render_preview(renderer, contact_import, form)
    return renderer.render_page(
        "console/contacts/import_result.html",
        contact_import=contact_import,
        rejected_rows=service.list_first_reported_rows(session, import_id, is_rejected=True),
        warning_rows=service.list_first_reported_rows(session, import_id, is_rejected=False),
        retention_days=IMPORT_RETENTION.days,
    )


@router.post("/{import_id:uuid}")
def submit_mapping(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    import_id: UUID,
) -> Response:
    """Save the column mapping, and start the import unless `action` is "preview"."""
    contact_import = load_record(session, actor.org_id, ContactImport, import_id, lock=True)
    path = f"{router.prefix}/{import_id}"
    if contact_import.status != ImportStatus.PREVIEW:
        return renderer.redirect_to(path)
    with form.capture_errors(_ERROR_MESSAGES):
        contact_import.column_fields = [
            _FIELD_ADAPTER.validate_python(form.values.get(f"column-{index}", field)).value
            for index, field in enumerate(contact_import.column_fields)
        ]
        if form.values.get("action") == "preview":
            return renderer.redirect_to(f"{path}#preview")
        service.start_import(session, contact_import)
        return renderer.redirect_to(path)
    return _render_preview(renderer, contact_import, form)


@router.get("/{import_id:uuid}/report")
def download_report(session: DatabaseSession, actor: CurrentManager, import_id: UUID) -> Response:
    contact_import = load_record(session, actor.org_id, ContactImport, import_id)
    write_file = partial(service.write_report, session, contact_import)
    return build_download_response("relatorio-da-importacao.xlsx", write_file)


@router.post("/{import_id:uuid}/delete")
def submit_import_deletion(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, import_id: UUID
) -> Response:
    session.delete(load_record(session, actor.org_id, ContactImport, import_id, lock=True))
    return renderer.redirect_to(router.prefix, "Planilha descartada.")


def _render_upload(
    renderer: Renderer, form: FormState, refused_import: ContactImport | None = None
) -> Response:
    return renderer.render_page(
        "console/contacts/import_upload.html",
        form,
        refused_import=refused_import,
        max_size=MAX_UPLOAD_BYTES,
        max_row_count=MAX_ROW_COUNT,
        imports=service.list_imports(renderer.session, renderer.actor),
    )


def _render_preview(renderer: Renderer, contact_import: ContactImport, form: FormState) -> Response:
    return renderer.render_page(
        "console/contacts/import_preview.html",
        form,
        contact_import=contact_import,
        preview=service.build_preview(renderer.session, contact_import),
    )
