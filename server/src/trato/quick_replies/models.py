from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from trato.core.orm import TenantModel
from trato.core.records import Versioned


class QuickReply(Versioned, TenantModel):
    __tablename__ = "quick_replies"
    __table_args__ = (UniqueConstraint("org_id", "shortcut"),)

    shortcut: Mapped[str]
    title: Mapped[str]
    # Holds variables such as {contact.first_name}, which the app resolves.
    body: Mapped[str]
