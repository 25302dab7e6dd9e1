from fastapi import Response

from trato.channels.connections import list_managed_channels
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.pipelines.service import list_pipelines
from trato.users.service import list_users

router = create_console_router()


@router.get("")
def show_home(renderer: Renderer, session: DatabaseSession, actor: CurrentManager) -> Response:
    return renderer.render_page(
        "console/home.html",
        channel_count=len(list_managed_channels(session, actor, is_connected=True)),
        member_count=sum(user.is_active for user in list_users(session, actor)),
        pipeline_count=len(list_pipelines(session, actor)),
    )
