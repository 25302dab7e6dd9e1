"""What a manager does with a web chat channel."""

import secrets
from html import escape
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, contains_eager

from trato.auth.actor import Actor
from trato.channels.events import publish_channel
from trato.channels.models import Channel, ChannelType
from trato.channels.service import create_channel
from trato.core.errors import NotFoundError
from trato.core.settings import Settings
from trato.webchat.models import WebChat
from trato.webchat.origins import parse_origins

_SELECT_BY_WIDGET_KEY = (
    select(WebChat)
    .join(WebChat.channel)
    .options(contains_eager(WebChat.channel))
    .where(Channel.external_id == bindparam("widget_key"), Channel.is_connected)
    .execution_options(prepare=True)
)


def connect_web_chat(
    session: Session, actor: Actor, display_name: str, allowed_origins: list[str]
) -> Channel:
    actor.require_manager()
    origins = parse_origins(allowed_origins)
    channel = create_channel(
        session,
        actor.org_id,
        channel_type=ChannelType.WEBCHAT,
        display_name=display_name,
        external_id=secrets.token_hex(12),
    )
    session.add(WebChat(channel_id=channel.id, org_id=actor.org_id, allowed_origins=origins))
    return channel


def get_allowed_origins(session: Session, actor: Actor, channel_id: UUID) -> list[str]:
    return _load_managed_web_chat(session, actor, channel_id).allowed_origins


def set_allowed_origins(
    session: Session, actor: Actor, channel_id: UUID, allowed_origins: list[str]
) -> None:
    """An empty list removes the widget from every site."""
    web_chat = _load_managed_web_chat(session, actor, channel_id)
    web_chat.allowed_origins = parse_origins(allowed_origins)


def reconnect_web_chat(session: Session, actor: Actor, channel_id: UUID) -> None:
    channel = _load_managed_web_chat(session, actor, channel_id).channel
    channel.is_connected = True
    publish_channel(session, channel)


def build_script_tag(settings: Settings, channel: Channel) -> str:
    script_url = escape(f"{settings.public_url}/static/webchat/loader.js")
    return f'<script src="{script_url}" data-key="{channel.external_id}" async></script>'


def load_web_chat(session: Session, widget_key: str) -> WebChat:
    web_chat = session.scalar(_SELECT_BY_WIDGET_KEY, {"widget_key": widget_key})
    if web_chat is None:
        raise NotFoundError("web chat", widget_key)
    return web_chat


def _load_managed_web_chat(session: Session, actor: Actor, channel_id: UUID) -> WebChat:
    actor.require_manager()
    web_chat = session.get(WebChat, channel_id)
    if web_chat is None or web_chat.org_id != actor.org_id:
        raise NotFoundError("web chat", channel_id)
    return web_chat
