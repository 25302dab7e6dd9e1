from uuid import UUID

from trato.channels.models import ChannelType
from trato.core.schemas import OutputSchema


class ChannelOut(OutputSchema):
    id: UUID
    org_id: UUID
    type: ChannelType
    display_name: str
