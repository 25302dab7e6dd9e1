from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from trato.channels.models import ChannelType
from trato.contacts.schemas import ContactOut
from trato.conversations.models import ConversationStatus
from trato.core.pagination import PageQuery
from trato.core.schemas import InputSchema, OutputSchema
from trato.messages.models import Direction, MessageKind


class ConversationOut(OutputSchema):
    id: UUID
    org_id: UUID
    channel_id: UUID
    channel_type: ChannelType
    contact_id: UUID
    contact: ContactOut
    assignee_id: UUID | None
    status: ConversationStatus
    unread_count: int = Field(default=0, description="Unread by the signed-in user.")
    last_message_at: datetime
    last_message_kind: MessageKind | None
    last_message_direction: Direction | None
    snippet: str
    last_inbound_at: datetime | None
    unanswered_since: datetime | None


class InboxFilter(StrEnum):
    ALL = "all"
    MINE = "mine"
    UNASSIGNED = "unassigned"
    UNREAD = "unread"
    UNANSWERED = "unanswered"


class InboxQuery(PageQuery):
    filter: InboxFilter = Field(
        default=InboxFilter.ALL,
        description="`unanswered` lists the longest wait first; the others, the newest message.",
    )
    channel_id: UUID | None = None
    status: ConversationStatus | None = Field(default=None, description="Default: not closed.")


class AssignmentUpdate(InputSchema):
    assignee_id: UUID | None
    expected_assignee_id: UUID | None = Field(description="The assignee that the caller saw.")


class ConversationStatusUpdate(InputSchema):
    status: ConversationStatus
    expected_last_inbound_at: AwareDatetime | None = Field(
        description="The last_inbound_at that the caller saw."
    )


class ReadMarker(InputSchema):
    through_sequence: int | None = Field(
        default=None,
        ge=0,
        le=2**53,
        description="Messages with a greater `sequence` stay unread. Default: none stays.",
    )
