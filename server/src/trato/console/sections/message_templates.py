from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Response
from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.models import ChannelType
from trato.channels.service import list_channels
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.records import load_record
from trato.message_templates import service
from trato.message_templates.models import MessageTemplate
from trato.message_templates.schemas import TemplateOut, TemplateQuery, TemplateVariable
from trato.message_templates.syncing import request_template_sync
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/templates")

_VARIABLES_BY_KEY = TypeAdapter(dict[str, TemplateVariable | None])


def _load_template(
    session: DatabaseSession, actor: CurrentManager, template_id: UUID
) -> TemplateOut:
    template = load_record(session, actor.org_id, MessageTemplate, template_id)
    return TemplateOut.model_validate(template)


_Template = Annotated[TemplateOut, Depends(_load_template)]


@router.get("")
def show_templates(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    query: Annotated[TemplateQuery, Query()],
) -> Response:
    return renderer.render_page(
        "console/message_templates/list.html",
        page=service.list_templates(session, actor, query),
        channel_names=_get_whatsapp_channel_names(session, actor),
    )


@router.post("/sync")
def submit_template_sync(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager
) -> Response:
    for channel_id in _get_whatsapp_channel_names(session, actor):
        request_template_sync(session, channel_id)
    return renderer.redirect_to(router.prefix, "Busca iniciada. A lista se atualiza sozinha.")


@router.get("/{template_id:uuid}")
def show_template(renderer: Renderer, template: _Template) -> Response:
    form = FormState({parameter.key: parameter.variable for parameter in template.parameters})
    return renderer.render_page("console/message_templates/form.html", form, template=template)


@router.post("/{template_id:uuid}")
def submit_template_variables(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    template: _Template,
) -> Response:
    keys = [parameter.key for parameter in template.parameters if parameter.key in form.values]
    with form.capture_errors():
        variables = _VARIABLES_BY_KEY.validate_python(
            {key: form.values[key] or None for key in keys}
        )
        service.set_parameter_variables(session, actor, template.id, variables)
        return renderer.redirect_to(router.prefix, "Modelo salvo.")
    return renderer.render_page("console/message_templates/form.html", form, template=template)


def _get_whatsapp_channel_names(session: Session, actor: Actor) -> dict[UUID, str]:
    channels = list_channels(session, actor)
    return {item.id: item.display_name for item in channels if item.type == ChannelType.WHATSAPP}
