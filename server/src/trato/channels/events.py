from typing import Literal

from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.channels.schemas import ChannelOut
from trato.events.publishing import publish_event
from trato.events.schemas import BaseEvent


class ChannelUpdated(BaseEvent):
    type: Literal["channel.updated"] = "channel.updated"
    record_type: Literal["channel"] = "channel"
    data: ChannelOut


EVENT_TYPES = [ChannelUpdated]


def publish_channel(session: Session, channel: Channel) -> None:
    session.flush()
    publish_event(session, channel.org_id, ChannelUpdated(data=ChannelOut.model_validate(channel)))
