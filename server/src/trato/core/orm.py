"""Declarative base classes and the constraints that isolate tenants."""

import enum
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Text,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text()),
            dict[str, Any]: JSONB(none_as_null=True),
            enum.Enum: Enum(
                enum.Enum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class TenantModel(Base):
    """A record that belongs to one organization."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), sort_order=-1
    )


def build_tenant_key() -> UniqueConstraint:
    """Return the constraint that a table needs to be the target of a tenant foreign key."""
    return UniqueConstraint("org_id", "id")


def build_tenant_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Return a foreign key that can refer only to a row of the same organization."""
    return ForeignKeyConstraint(
        ["org_id", column_name], [f"{table_name}.org_id", f"{table_name}.id"], ondelete=ondelete
    )
