from uuid import UUID

from fastapi import Response

from trato.channels import connections
from trato.channels.models import ChannelType
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession

router = create_console_router("/channels")


@router.get("")
def show_channels(renderer: Renderer, session: DatabaseSession, actor: CurrentManager) -> Response:
    return renderer.render_page(
        "console/channels/list.html",
        connected_channels=connections.list_managed_channels(session, actor, is_connected=True),
        disconnected_channels=connections.list_managed_channels(session, actor, is_connected=False),
        available_types=[
            channel_type
            for channel_type in ChannelType
            if connections.get_required_feature(channel_type) in (None, *actor.plan_features)
        ],
    )


@router.post("/{channel_id:uuid}/disconnect")
def submit_disconnection(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, channel_id: UUID
) -> Response:
    channel = connections.load_managed_channel(session, actor, channel_id)
    connections.disconnect_channel(session, channel)
    return renderer.redirect_to(router.prefix, "Canal desconectado.")
