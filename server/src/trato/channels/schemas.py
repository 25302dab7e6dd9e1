from uuid import UUID

from pydantic import model_validator

from trato.channels.limits import ChannelLimits, get_channel_limits
from trato.channels.models import Channel, ChannelType
from trato.core.schemas import OutputSchema


class ChannelOut(OutputSchema):
    id: UUID
    org_id: UUID
    type: ChannelType
    display_name: str
    limits: ChannelLimits

    @model_validator(mode="before")
    @classmethod
    def add_limits(cls, source: object) -> object:
        if not isinstance(source, Channel):
            return source
        columns = {name: getattr(source, name) for name in cls.model_fields if name != "limits"}
        return {**columns, "limits": get_channel_limits(source)}
