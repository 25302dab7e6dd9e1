from fastapi import APIRouter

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

router = APIRouter()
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
