from fastapi import Response

from trato.console.dependencies import create_console_router
from trato.console.rendering import Renderer

router = create_console_router()


@router.get("")
def show_home(renderer: Renderer) -> Response:
    return renderer.render_page("console/home.html")
