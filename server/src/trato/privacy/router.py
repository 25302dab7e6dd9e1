from functools import partial
from uuid import UUID

from fastapi import Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.privacy.archive import write_archive
from trato.privacy.erasure import erase_contact
from trato.privacy.personal_data import load_personal_data
from trato.web.downloads import build_download_response
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/contacts/{contact_id:uuid}")

_CONFIRMATION_WORD = "APAGAR"


@router.get("/archive")
def download_archive(session: DatabaseSession, actor: CurrentManager, contact_id: UUID) -> Response:
    personal_data = load_personal_data(session, actor.org_id, contact_id)
    file_name = f"dados-pessoais-{contact_id.hex[:8]}.zip"
    return build_download_response(file_name, partial(write_archive, session, personal_data))


@router.get("/erase")
def show_erasure(renderer: Renderer, contact_id: UUID) -> Response:
    return _render_erasure(renderer, contact_id, FormState())


@router.post("/erase")
def submit_erasure(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    contact_id: UUID,
) -> Response:
    if form.values.get("confirmation", "").strip().upper() != _CONFIRMATION_WORD:
        form.errors["confirmation"] = f"Digite a palavra {_CONFIRMATION_WORD}."
        return _render_erasure(renderer, contact_id, form)
    erase_contact(session, actor, contact_id)
    return renderer.redirect_to("/console/contacts", "Os dados da pessoa foram apagados.")


def _render_erasure(renderer: Renderer, contact_id: UUID, form: FormState) -> Response:
    return renderer.render_page(
        "console/contacts/erasure.html",
        form,
        personal_data=load_personal_data(renderer.session, renderer.actor.org_id, contact_id),
        confirmation_word=_CONFIRMATION_WORD,
    )
