"""A sample site of the seeded business, with the web chat widget."""

from pathlib import Path

from fastapi import APIRouter, HTTPException, Request, Response
from fastapi.templating import Jinja2Templates
from sqlalchemy import select

from dev.accounts import get_account_email
from trato.core.dependencies import CurrentRuntime
from trato.users.models import User
from trato.webchat.models import WebChat
from trato.webchat.service import build_script_tag

router = APIRouter()

_templates = Jinja2Templates(Path(__file__).parent)


@router.get("/shop")
def show_shop(request: Request, runtime: CurrentRuntime) -> Response:
    with runtime.sessions() as session:
        web_chat = session.scalar(
            select(WebChat)
            .join(User, User.org_id == WebChat.org_id)
            .where(
                User.email == get_account_email("manager"),
                WebChat.allowed_origins.contains([f"http://localhost:{request.url.port}"]),
            )
        )
    if web_chat is None:
        raise HTTPException(404, "the seeded organization has no web chat that allows this origin")
    script_tag = build_script_tag(runtime.settings, web_chat.channel)
    return _templates.TemplateResponse(request, "shop.html", {"script_tag": script_tag})
