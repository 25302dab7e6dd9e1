from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, model_validator

from trato.channels.limits import ChannelLimits, get_channel_limits
from trato.channels.models import Channel, ChannelType
from trato.core.schemas import InputSchema, Name, OutputSchema

_MetaId = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[0-9]{1,32}$")
]
# Printable ASCII, because the value goes into an HTTP header.
_OptionalSecret = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2048, pattern=r"^[!-~]*$")
]
_Secret = Annotated[_OptionalSecret, StringConstraints(min_length=1)]


class ChannelOut(OutputSchema):
    id: UUID
    org_id: UUID
    type: ChannelType
    display_name: str
    is_connected: bool
    limits: ChannelLimits

    @model_validator(mode="before")
    @classmethod
    def add_limits(cls, source: object) -> object:
        if not isinstance(source, Channel):
            return source
        columns = {name: getattr(source, name) for name in cls.model_fields if name != "limits"}
        return {**columns, "limits": get_channel_limits(source)}


class ChannelRename(InputSchema):
    display_name: Name


class MetaConnection(ChannelRename):
    """For Messenger and Instagram, whose Page token identifies the account."""

    access_token: _Secret
    app_secret: _Secret


class WhatsAppConnection(MetaConnection):
    phone_number_id: _MetaId
    business_account_id: _MetaId


class MetaChannelUpdate(ChannelRename):
    """An empty credential keeps the stored one."""

    access_token: _OptionalSecret = ""
    app_secret: _OptionalSecret = ""
    has_human_agent_approval: bool = False
