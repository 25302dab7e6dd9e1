"""The union of every domain's events, as the API returns it."""

import operator
from functools import reduce
from typing import TYPE_CHECKING, Annotated, Any

from pydantic import Field, TypeAdapter

from trato.core.domains import import_domain_modules
from trato.core.schemas import OutputSchema
from trato.events.schemas import BaseEvent, RecordRemoved

_EVENT_TYPES = [
    RecordRemoved,
    *(item for module in import_domain_modules("events") for item in module.EVENT_TYPES),
]

if TYPE_CHECKING:
    Event = Any
else:
    Event = Annotated[reduce(operator.or_, _EVENT_TYPES), Field(discriminator="type")]

EVENT_ADAPTER: TypeAdapter[BaseEvent] = TypeAdapter(Event)


class EventPage(OutputSchema):
    """The events in (after_sequence, last_sequence] that the user may see.

    `GET /events` returns it, and it is the only frame that the WebSocket sends.
    """

    items: list[Event]
    after_sequence: int
    last_sequence: int
    has_more: bool = False
