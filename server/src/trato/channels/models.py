from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trato.core.orm import TenantModel, build_tenant_key


class ChannelType(StrEnum):
    WHATSAPP = "whatsapp"
    INSTAGRAM = "instagram"
    MESSENGER = "messenger"
    WEBCHAT = "webchat"


class Channel(TenantModel):
    __tablename__ = "channels"
    __table_args__ = (build_tenant_key(), UniqueConstraint("external_id", "type"))

    type: Mapped[ChannelType]
    display_name: Mapped[str]
    # The provider's id: a WhatsApp phone number id, a Page id or an Instagram account id.
    external_id: Mapped[str]
    # The WhatsApp Business Account that owns the phone number.
    business_account_id: Mapped[str | None] = mapped_column(index=True)
    encrypted_credentials: Mapped[bytes | None]
    # A disconnected channel keeps its conversations, and has no credentials.
    is_connected: Mapped[bool] = mapped_column(default=True)
    # Meta's App Review granted the HUMAN_AGENT tag, which extends the reply window to 7 days.
    has_human_agent_approval: Mapped[bool] = mapped_column(default=False)
    # When a WhatsApp channel's templates are listed next. Null means as soon as possible.
    next_template_sync_at: Mapped[datetime | None]
