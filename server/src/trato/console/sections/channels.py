from fastapi import Response

from trato.channels.connections import get_required_feature
from trato.channels.models import ChannelType
from trato.channels.service import list_channels
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession

router = create_console_router("/channels")


@router.get("")
def show_channels(renderer: Renderer, session: DatabaseSession, actor: CurrentManager) -> Response:
    return renderer.render_page(
        "console/channels/list.html",
        channels=list_channels(session, actor),
        available_types=[
            channel_type
            for channel_type in ChannelType
            if get_required_feature(channel_type) in (None, *actor.plan_features)
        ],
    )
