from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from trato.console import sign_in
from trato.console.sections import (
    channels,
    conversations,
    documents,
    home,
    invitations,
    members,
    message_templates,
    meta_channels,
    pipelines,
    quick_replies,
    stages,
    web_chats,
)

router = APIRouter(include_in_schema=False)
for module in (
    sign_in,
    channels,
    conversations,
    documents,
    home,
    invitations,
    members,
    message_templates,
    meta_channels,
    pipelines,
    quick_replies,
    stages,
    web_chats,
):
    router.include_router(module.router)


@router.get("/")
def redirect_to_console() -> Response:
    return RedirectResponse("/console", 303)
