from typing import Annotated, Literal
from uuid import UUID

from fastapi import Depends, Response

from trato.channels import connections
from trato.channels.health import HealthStep, find_health_failure, get_last_webhook_time
from trato.channels.meta_app import (
    WEBHOOK_FIELDS,
    ChannelFault,
    ChannelFaultError,
    build_webhook_url,
)
from trato.channels.models import Channel, ChannelType
from trato.channels.schemas import MetaChannelUpdate, MetaConnection, WhatsAppConnection
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.errors import NotFoundError
from trato.web.forms import WHOLE_FORM, ErrorMessages, FormState, SubmittedForm
from trato.webhooks.service import get_verify_token

router = create_console_router("/channels/meta")

_ERROR_MESSAGES: ErrorMessages = {
    ChannelFault.PROVIDER_UNAVAILABLE: (
        WHOLE_FORM,
        "A Meta não respondeu. Tente de novo em alguns minutos.",
    ),
    ChannelFault.CREDENTIALS_UNREADABLE: (
        WHOLE_FORM,
        "As credenciais salvas não podem mais ser lidas. Informe de novo o token e a chave.",
    ),
    ChannelFault.TOKEN_EXPIRED: (
        "access_token",
        "O token expirou. Gere um token permanente na Meta.",
    ),
    ChannelFault.TOKEN_INVALID: (
        "access_token",
        "A Meta não reconhece este token. Confira se ele foi copiado inteiro ou gere outro.",
    ),
    ChannelFault.APP_SECRET_MISMATCH: (
        "app_secret",
        "A chave secreta não é a do app que gerou o token. Sem ela, nenhuma mensagem chega.",
    ),
    ChannelFault.ACCESS_DENIED: (
        "access_token",
        "O token não dá acesso a esta conta. Confira a conta e as permissões do token na Meta.",
    ),
    ChannelFault.NOT_SUBSCRIBED: (
        WHOLE_FORM,
        "O app não está inscrito para receber as mensagens desta conta.",
    ),
    ChannelFault.WEBHOOK_NOT_CONFIGURED: (
        WHOLE_FORM,
        "O app não envia as mensagens para o Trato. Configure o webhook com os dados abaixo.",
    ),
    "already_connected": (
        WHOLE_FORM,
        "Esta conta já tem um canal no Trato. Se ele foi desconectado, reconecte-o em Canais.",
    ),
}

_MetaChannelType = Literal[ChannelType.WHATSAPP, ChannelType.INSTAGRAM, ChannelType.MESSENGER]


def _load_meta_channel(
    session: DatabaseSession, actor: CurrentManager, channel_id: UUID
) -> Channel:
    channel = connections.load_managed_channel(session, actor, channel_id)
    if channel.type == ChannelType.WEBCHAT:
        raise NotFoundError("Meta channel", channel_id)
    return channel


_MetaChannel = Annotated[Channel, Depends(_load_meta_channel)]


@router.get("/new/{channel_type}")
def show_new_meta_channel(renderer: Renderer, channel_type: _MetaChannelType) -> Response:
    return renderer.render_page("console/channels/new_meta.html", channel_type=channel_type)


@router.post("/new/{channel_type}")
def submit_new_meta_channel(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    form: SubmittedForm,
    channel_type: _MetaChannelType,
) -> Response:
    is_whatsapp = channel_type == ChannelType.WHATSAPP
    schema = WhatsAppConnection if is_whatsapp else MetaConnection
    with form.capture_errors(_ERROR_MESSAGES):
        connection = form.parse_values(schema)
        channel = connections.connect_meta_channel(session, actor, channel_type, connection)
        return renderer.redirect_to(f"{router.prefix}/{channel.id}", "Canal conectado.")
    return renderer.render_page("console/channels/new_meta.html", form, channel_type=channel_type)


@router.get("/{channel_id:uuid}")
def show_meta_channel(
    renderer: Renderer, session: DatabaseSession, runtime: CurrentRuntime, channel: _MetaChannel
) -> Response:
    if not channel.is_connected:
        return renderer.redirect_to(f"{router.prefix}/{channel.id}/edit")
    failure = find_health_failure(runtime, channel)
    return renderer.render_page(
        "console/channels/meta.html",
        channel=channel,
        steps=list(HealthStep),
        failure=failure,
        failure_message=_ERROR_MESSAGES[failure.fault][1] if failure else None,
        last_webhook_at=get_last_webhook_time(session, channel.id),
        webhook_url=build_webhook_url(runtime.settings),
        webhook_fields=WEBHOOK_FIELDS[channel.type],
        verify_token=get_verify_token(runtime.settings),
    )


@router.get("/{channel_id:uuid}/edit")
def show_meta_channel_settings(renderer: Renderer, channel: _MetaChannel) -> Response:
    values = MetaChannelUpdate.model_validate(channel, from_attributes=True)
    form = FormState(values.model_dump())
    return renderer.render_page("console/channels/edit_meta.html", form, channel=channel)


@router.post("/{channel_id:uuid}/edit")
def submit_meta_channel_settings(
    renderer: Renderer, session: DatabaseSession, form: SubmittedForm, channel: _MetaChannel
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        update = form.parse_values(MetaChannelUpdate)
        connections.update_meta_channel(session, channel, update)
        return renderer.redirect_to(f"{router.prefix}/{channel.id}", "Canal salvo.")
    return renderer.render_page("console/channels/edit_meta.html", form, channel=channel)


@router.post("/{channel_id:uuid}/subscribe")
def submit_subscription(
    renderer: Renderer, runtime: CurrentRuntime, channel: _MetaChannel
) -> Response:
    channel_path = f"{router.prefix}/{channel.id}"
    try:
        connections.subscribe_channel(runtime, channel)
    except ChannelFaultError as error:
        return renderer.redirect_to(channel_path, _ERROR_MESSAGES[error.fault][1], "error")
    return renderer.redirect_to(channel_path, "App inscrito.")
