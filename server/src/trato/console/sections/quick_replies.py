from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Query, Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import PageQuery
from trato.quick_replies import service
from trato.quick_replies.schemas import QuickReplyCreate, QuickReplyUpdate
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/quick-replies")

_FORM_TEMPLATE = "console/quick_replies/form.html"
_ERROR_MESSAGES = {"shortcut_taken": ("shortcut", "Outra resposta já usa este atalho.")}


@router.get("")
def show_quick_replies(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    query: Annotated[PageQuery, Query()],
) -> Response:
    page = service.list_quick_replies(session, actor, query)
    return renderer.render_page("console/quick_replies/list.html", page=page)


@router.get("/new")
def show_new_quick_reply(renderer: Renderer) -> Response:
    return renderer.render_page(_FORM_TEMPLATE, FormState({"id": uuid4()}), is_new=True)


@router.post("/new")
def submit_new_quick_reply(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, form: SubmittedForm
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        service.create_quick_reply(session, actor, form.parse_values(QuickReplyCreate))
        return renderer.redirect_to(router.prefix, "Resposta criada.")
    return renderer.render_page(_FORM_TEMPLATE, form, is_new=True)


@router.get("/{reply_id:uuid}")
def show_quick_reply(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, reply_id: UUID
) -> Response:
    reply = service.get_quick_reply(session, actor, reply_id)
    return renderer.render_page(_FORM_TEMPLATE, FormState(reply.model_dump()))


@router.post("/{reply_id:uuid}")
def submit_quick_reply(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    reply_id: UUID,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        service.update_quick_reply(session, actor, reply_id, form.parse_values(QuickReplyUpdate))
        return renderer.redirect_to(router.prefix, "Resposta salva.")
    return renderer.render_page(_FORM_TEMPLATE, form)


@router.post("/{reply_id:uuid}/delete")
def submit_quick_reply_deletion(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, reply_id: UUID
) -> Response:
    service.delete_quick_reply(session, actor, reply_id)
    return renderer.redirect_to(router.prefix, "Resposta excluída.")
