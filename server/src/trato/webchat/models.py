from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from trato.channels.models import Channel
from trato.core.orm import Base, build_tenant_foreign_key


class WebChat(Base):
    """The settings of a web chat channel. The channel's `external_id` is its public widget key."""

    __tablename__ = "web_chats"
    __table_args__ = (build_tenant_foreign_key("channel_id", "channels", "CASCADE"),)

    channel_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    # The sites that may embed the widget.
    allowed_origins: Mapped[list[str]]

    channel: Mapped[Channel] = relationship(lazy="joined", innerjoin=True, viewonly=True)
