from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Integer, false, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from trato.companies.models import Company
from trato.contacts.models import Contact
from trato.core.clock import get_current_time
from trato.core.orm import Base, TenantModel, build_tenant_foreign_key, build_tenant_key


class ImportStatus(StrEnum):
    STAGING = "staging"
    REFUSED = "refused"
    PREVIEW = "preview"
    RUNNING = "running"
    FINISHED = "finished"
    FAILED = "failed"


class ContactImport(TenantModel):
    """An uploaded spreadsheet. Staging replaces its FileChunk rows with ImportRow rows."""

    __tablename__ = "contact_imports"
    __table_args__ = (build_tenant_key(),)

    file_name: Mapped[str]
    # Set when the workbook has several sheets.
    sheet_name: Mapped[str | None]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.STAGING)
    # The cause of the status REFUSED, as text for the user.
    refusal_message: Mapped[str | None]
    # The header cell and the `columns.ContactField` of each column.
    column_titles: Mapped[list[str]] = mapped_column(default=list)
    column_fields: Mapped[list[str]] = mapped_column(default=list)
    nonempty_column_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    row_count: Mapped[int] = mapped_column(default=0)
    # Rows up to this number are processed.
    last_row_number: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    unchanged_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    # Accepted rows that have a warning.
    warning_count: Mapped[int] = mapped_column(default=0)
    # Consecutive failures of staging, or of the current batch.
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.unchanged_count + self.rejected_count


class FileChunk(Base):
    """A part of an uploaded file that is not staged yet."""

    __tablename__ = "contact_import_file_chunks"
    __table_args__ = (build_tenant_foreign_key("import_id", "contact_imports", "CASCADE"),)

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    index: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    content: Mapped[bytes]


class ImportRow(Base):
    """A row that is pending or in the report. A row accepted without a warning is deleted."""

    __tablename__ = "contact_import_rows"
    __table_args__ = (build_tenant_foreign_key("import_id", "contact_imports", "CASCADE"),)

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The number that a spreadsheet program shows beside the row.
    number: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    cells: Mapped[list[str]]
    is_rejected: Mapped[bool] = mapped_column(server_default=false())
    # The cause of the rejection, or else a warning, as text for the user.
    message: Mapped[str | None]


class ImportFingerprint(Base):
    """The hash of an accepted row. A repeated row is skipped, so it cannot undo a later edit."""

    __tablename__ = "contact_import_fingerprints"
    __table_args__ = (build_tenant_foreign_key("contact_id", "contacts", "CASCADE"),)

    # The hash covers org_id.
    digest: Mapped[bytes] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    contact_id: Mapped[UUID] = mapped_column(index=True)


# The indexes with which an import finds existing records.
Index("ix_contacts_email", Contact.email, Contact.org_id)
Index("ix_contacts_lower_name", func.lower(Contact.name), Contact.org_id)
Index("ix_companies_lower_name", func.lower(Company.name), Company.org_id)
