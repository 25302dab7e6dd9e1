from functools import partial

from fastapi import Response

from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.exports import service
from trato.web.downloads import build_download_response

router = create_console_router("/contacts/export")


@router.get("")
def show_exports(renderer: Renderer) -> Response:
    return renderer.render_page("console/contacts/export.html")


@router.get("/contacts")
def download_contacts(session: DatabaseSession, actor: CurrentManager) -> Response:
    return build_download_response("contatos.xlsx", partial(service.write_contacts, session, actor))


@router.get("/cards")
def download_cards(session: DatabaseSession, actor: CurrentManager) -> Response:
    return build_download_response("cartoes.xlsx", partial(service.write_cards, session, actor))
