from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response

from trato.channels.connections import load_managed_channel, rename_channel
from trato.channels.models import Channel
from trato.channels.schemas import ChannelRename
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.schemas import InputText
from trato.web.forms import FormState, SubmittedForm
from trato.webchat import service
from trato.webchat.origins import MAX_ORIGIN_COUNT

router = create_console_router("/channels/webchat")

_ERROR_MESSAGES = {
    "invalid_origin": ("sites", "Use endereços como www.minhaloja.com.br, um por linha."),
    "too_many_origins": ("sites", f"Informe no máximo {MAX_ORIGIN_COUNT} sites."),
}


class _WebChatForm(ChannelRename):
    sites: InputText


def _load_channel(session: DatabaseSession, actor: CurrentManager, channel_id: UUID) -> Channel:
    return load_managed_channel(session, actor, channel_id)


_Channel = Annotated[Channel, Depends(_load_channel)]


@router.get("/new")
def show_new_web_chat(renderer: Renderer) -> Response:
    form = FormState({"display_name": "Chat do site"})
    return renderer.render_page("console/channels/webchat.html", form)


@router.post("/new")
def submit_new_web_chat(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, form: SubmittedForm
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        values = form.parse_values(_WebChatForm)
        channel = service.connect_web_chat(session, actor, values.display_name, [values.sites])
        return renderer.redirect_to(f"{router.prefix}/{channel.id}", "Chat criado.")
    return renderer.render_page("console/channels/webchat.html", form)


@router.get("/{channel_id:uuid}")
def show_web_chat(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, channel: _Channel
) -> Response:
    sites = "\n".join(service.get_allowed_origins(session, actor, channel.id))
    form = FormState({"display_name": channel.display_name, "sites": sites})
    return _render_web_chat(renderer, channel, form)


@router.post("/{channel_id:uuid}")
def submit_web_chat(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    channel: _Channel,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        values = form.parse_values(_WebChatForm)
        service.set_allowed_origins(session, actor, channel.id, [values.sites])
        rename_channel(session, channel, values)
        return renderer.redirect_to(f"{router.prefix}/{channel.id}", "Chat salvo.")
    return _render_web_chat(renderer, channel, form)


@router.post("/{channel_id:uuid}/reconnect")
def submit_web_chat_reconnection(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, channel_id: UUID
) -> Response:
    service.reconnect_web_chat(session, actor, channel_id)
    return renderer.redirect_to(f"{router.prefix}/{channel_id}", "Chat reconectado.")


def _render_web_chat(renderer: Renderer, channel: Channel, form: FormState) -> Response:
    script_tag = service.build_script_tag(renderer.runtime.settings, channel)
    return renderer.render_page(
        "console/channels/webchat.html", form, channel=channel, script_tag=script_tag
    )
