"""The read-only view of conversations. Reading here marks nothing as read."""

from typing import Annotated
from uuid import UUID

from fastapi import Query, Response
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.conversations.inbox import list_conversations
from trato.conversations.schemas import InboxQuery
from trato.conversations.service import get_conversation
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.pagination import PageQuery
from trato.media.responses import RangeHeader, build_file_response, build_thumbnail_response
from trato.media.service import load_readable_media
from trato.messages.service import list_messages
from trato.users.service import list_users

router = create_console_router()


@router.get("/event-sequence")
async def get_event_sequence() -> Response:
    """Answer with only the X-Event-Sequence header, which live.js polls."""
    return Response(status_code=204, headers={"Cache-Control": "no-store"})


@router.get("/conversations")
def show_conversations(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    query: Annotated[InboxQuery, Query()],
) -> Response:
    return renderer.render_page(
        "console/conversations/list.html",
        page=list_conversations(session, actor, query),
        user_names=_get_user_names(session, actor),
    )


@router.get("/conversations/{conversation_id:uuid}")
def show_conversation(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    conversation_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> Response:
    return renderer.render_page(
        "console/conversations/thread.html",
        conversation=get_conversation(session, actor, conversation_id),
        page=list_messages(session, actor, conversation_id, query),
        user_names=_get_user_names(session, actor),
    )


@router.get("/media/{media_id:uuid}")
def download_console_media(
    session: DatabaseSession,
    actor: CurrentManager,
    runtime: CurrentRuntime,
    media_id: UUID,
    range_header: RangeHeader = None,
) -> Response:
    media = load_readable_media(session, actor, media_id)
    return build_file_response(runtime.settings, media, range_header)


@router.get("/media/{media_id:uuid}/thumbnail")
def download_console_thumbnail(
    session: DatabaseSession, actor: CurrentManager, runtime: CurrentRuntime, media_id: UUID
) -> Response:
    return build_thumbnail_response(runtime.settings, load_readable_media(session, actor, media_id))


def _get_user_names(session: Session, actor: Actor) -> dict[UUID, str]:
    return {user.id: user.name for user in list_users(session, actor)}
