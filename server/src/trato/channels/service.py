from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.credentials import ChannelCredentials, encrypt_credentials
from trato.channels.events import publish_channel
from trato.channels.models import Channel, ChannelType
from trato.channels.schemas import ChannelOut
from trato.core.runtime import get_session_runtime


def create_channel(
    session: Session,
    org_id: UUID,
    *,
    channel_type: ChannelType,
    display_name: str,
    external_id: str,
    business_account_id: str | None = None,
    credentials: ChannelCredentials | None = None,
    has_human_agent_approval: bool = False,
) -> Channel:
    settings = get_session_runtime(session).settings
    channel = Channel(
        org_id=org_id,
        type=channel_type,
        display_name=display_name,
        external_id=external_id,
        business_account_id=business_account_id,
        has_human_agent_approval=has_human_agent_approval,
        encrypted_credentials=encrypt_credentials(settings, credentials) if credentials else None,
    )
    session.add(channel)
    publish_channel(session, channel)
    return channel


def list_channels(session: Session, actor: Actor) -> list[ChannelOut]:
    channels = session.scalars(
        select(Channel).where(Channel.org_id == actor.org_id).order_by(Channel.display_name)
    )
    return [ChannelOut.model_validate(channel) for channel in channels]
