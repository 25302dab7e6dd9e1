"""The structured content of a message, stored as JSON in `Message.details`."""

from enum import StrEnum
from typing import Any

from pydantic import Field

from trato.core.schemas import OutputSchema
from trato.messages.models import MessageKind


class MessageLocation(OutputSchema):
    latitude: float
    longitude: float
    name: str | None = None
    address: str | None = None


class ContactCard(OutputSchema):
    name: str | None
    phones: list[str]
    emails: list[str] = Field(default=[])


class OrderItem(OutputSchema):
    product_id: str | None
    quantity: int
    unit_price_cents: int | None
    currency: str | None


class LinkKind(StrEnum):
    AD = "ad"
    PRODUCT = "product"
    SHARE = "share"
    STORY_MENTION = "story_mention"
    STORY_REPLY = "story_reply"


class MessageLink(OutputSchema):
    """Content that stays on the provider's servers."""

    kind: LinkKind
    title: str | None = None
    description: str | None = None
    url: str | None = Field(default=None, description="HTTP or HTTPS. A story's URL expires.")


class SentTemplate(OutputSchema):
    """The parts of a template that surround the message's `body`."""

    name: str
    header: str | None
    footer: str | None
    buttons: list[str]


class NumberChange(OutputSchema):
    new_phone: str | None = Field(description="Null when the customer hides their number.")


class MessageDetails(OutputSchema):
    location: MessageLocation | None = None
    contact_cards: list[ContactCard] = Field(default=[])
    order_items: list[OrderItem] = Field(default=[])
    links: list[MessageLink] = Field(default=[], description="A message of any kind can have some.")
    template: SentTemplate | None = None
    number_change: NumberChange | None = None
    is_forwarded: bool = False
    is_voice_note: bool = False
    is_button_reply: bool = False

    def derive_kind(self, body: str | None) -> MessageKind:
        """Return the kind of an inbound message that has these details, `body` and no media."""
        if self.location:
            return MessageKind.LOCATION
        if self.contact_cards:
            return MessageKind.CONTACT_CARD
        if self.order_items:
            return MessageKind.ORDER
        if body:
            return MessageKind.TEXT
        return MessageKind.LINK if self.links else MessageKind.UNSUPPORTED

    def dump_column_value(self) -> dict[str, Any] | None:
        return self.model_dump(mode="json", exclude_defaults=True) or None
