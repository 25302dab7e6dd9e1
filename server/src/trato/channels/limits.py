"""What each channel type accepts. The server enforces it, and `ChannelOut` exposes it."""

from typing import Literal

from pydantic import Field

from trato.channels.models import Channel, ChannelType
from trato.core.schemas import OutputSchema
from trato.messages.models import MessageKind
from trato.messages.schemas import MAX_BODY_LENGTH
from trato.organizations.models import PlanFeature

SERVICE_WINDOW_HOURS = 24
HUMAN_AGENT_WINDOW_HOURS = 7 * 24

_MEGABYTE = 1024 * 1024


class MediaLimit(OutputSchema):
    kind: MessageKind
    mime_types: list[str] = Field(description="Empty: any type.")
    max_size: int = Field(description="In bytes.")
    max_caption_length: int = Field(description="0: the attachment cannot have a caption.")


class ChannelLimits(OutputSchema):
    max_text_length: int
    text_length_unit: Literal["characters", "utf8_bytes"] = "characters"
    media: list[MediaLimit] = Field(description="The first entry that matches a file applies.")
    reply_window_hours: int | None = Field(
        description="Free-form messages are accepted this long after last_inbound_at; null: always."
    )
    shows_quotes: bool = Field(
        default=False, description="Whether the customer sees the message that a reply quotes."
    )
    required_plan_feature: PlanFeature | None = None

    def measure_text(self, text: str) -> int:
        return len(text.encode() if self.text_length_unit == "utf8_bytes" else text)

    def find_media_limit(self, mime: str) -> MediaLimit | None:
        matches = (item for item in self.media if not item.mime_types or mime in item.mime_types)
        return next(matches, None)


def _build_media_limit(
    kind: MessageKind, mime_types: list[str], max_megabytes: int, max_caption_length: int = 0
) -> MediaLimit:
    return MediaLimit(
        kind=kind,
        mime_types=mime_types,
        max_size=max_megabytes * _MEGABYTE,
        max_caption_length=max_caption_length,
    )


_PHOTOS = ["image/jpeg", "image/png"]
_AUDIO = ["audio/aac", "audio/mp4", "audio/mpeg"]
_DOCUMENTS = [
    "application/pdf",
    "text/plain",
    "application/msword",
    "application/vnd.ms-excel",
    "application/vnd.ms-powerpoint",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.openxmlformats-officedocument.presentationml.presentation",
]

_LIMITS = {
    ChannelType.WHATSAPP: ChannelLimits(
        max_text_length=4096,
        media=[
            _build_media_limit(MessageKind.IMAGE, _PHOTOS, 5, max_caption_length=1024),
            _build_media_limit(MessageKind.AUDIO, [*_AUDIO, "audio/amr", "audio/ogg"], 16),
            _build_media_limit(
                MessageKind.VIDEO, ["video/mp4", "video/3gpp"], 16, max_caption_length=1024
            ),
            _build_media_limit(MessageKind.FILE, _DOCUMENTS, 100, max_caption_length=1024),
        ],
        reply_window_hours=SERVICE_WINDOW_HOURS,
        shows_quotes=True,
    ),
    ChannelType.INSTAGRAM: ChannelLimits(
        max_text_length=1000,
        text_length_unit="utf8_bytes",
        media=[
            _build_media_limit(MessageKind.IMAGE, _PHOTOS, 8),
            _build_media_limit(MessageKind.AUDIO, ["audio/aac", "audio/mp4", "audio/wav"], 25),
            _build_media_limit(MessageKind.VIDEO, ["video/mp4", "video/quicktime"], 25),
            _build_media_limit(MessageKind.FILE, ["application/pdf"], 25),
        ],
        reply_window_hours=SERVICE_WINDOW_HOURS,
        required_plan_feature=PlanFeature.INSTAGRAM,
    ),
    ChannelType.MESSENGER: ChannelLimits(
        max_text_length=1999,
        media=[
            _build_media_limit(MessageKind.IMAGE, [*_PHOTOS, "image/gif"], 25),
            _build_media_limit(MessageKind.AUDIO, _AUDIO, 25),
            _build_media_limit(MessageKind.VIDEO, ["video/mp4", "video/quicktime"], 25),
            _build_media_limit(MessageKind.FILE, [], 25),
        ],
        reply_window_hours=SERVICE_WINDOW_HOURS,
        required_plan_feature=PlanFeature.MESSENGER,
    ),
    ChannelType.WEBCHAT: ChannelLimits(
        max_text_length=MAX_BODY_LENGTH,
        media=[
            _build_media_limit(
                MessageKind.IMAGE, [*_PHOTOS, "image/gif", "image/webp"], 25, MAX_BODY_LENGTH
            ),
            _build_media_limit(MessageKind.AUDIO, _AUDIO, 25, MAX_BODY_LENGTH),
            _build_media_limit(MessageKind.VIDEO, ["video/mp4"], 100, MAX_BODY_LENGTH),
            _build_media_limit(MessageKind.FILE, [], 100, MAX_BODY_LENGTH),
        ],
        reply_window_hours=None,
    ),
}


def get_channel_limits(channel: Channel) -> ChannelLimits:
    limits = _LIMITS[channel.type]
    supports_tag = channel.type in (ChannelType.INSTAGRAM, ChannelType.MESSENGER)
    if supports_tag and channel.has_human_agent_approval:
        return limits.model_copy(update={"reply_window_hours": HUMAN_AGENT_WINDOW_HOURS})
    return limits
