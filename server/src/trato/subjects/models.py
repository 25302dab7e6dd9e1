from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKeyConstraint, and_, bindparam, case, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from trato.companies.models import Company
from trato.core.orm import TenantModel, build_tenant_foreign_key
from trato.leads.models import Lead

Subject = Lead | Company


class SubjectType(StrEnum):
    LEAD = "lead"
    COMPANY = "company"


def _build_foreign_key_column(subject_type: SubjectType) -> Mapped[UUID | None]:
    expression = f"CASE WHEN subject_type = '{subject_type}' THEN subject_id END"
    return mapped_column(Computed(expression, persisted=True), deferred=True)


class SubjectRecord(TenantModel):
    """A record that belongs to a subject. Every write to it holds the subject's row lock."""

    __abstract__ = True

    subject_type: Mapped[SubjectType] = mapped_column()
    subject_id: Mapped[UUID] = mapped_column()
    # Generated, because a foreign key cannot refer to one of two tables.
    lead_id: Mapped[UUID | None] = _build_foreign_key_column(SubjectType.LEAD)
    company_id: Mapped[UUID | None] = _build_foreign_key_column(SubjectType.COMPANY)

    @classmethod
    def build_subject_filter(cls) -> ColumnElement[bool]:
        """Return a condition whose parameters are the result of `get_subject_fields`."""
        return and_(
            cls.org_id == bindparam("org_id"),
            cls.subject_type == bindparam("subject_type"),
            cls.subject_id == bindparam("subject_id"),
        )


class NamedSubjectRecord(SubjectRecord):
    """A SubjectRecord that is loaded with its subject's name."""

    __abstract__ = True

    @declared_attr
    @classmethod
    def subject_name(cls) -> Mapped[str]:
        lead_name, company_name = (
            select(model.name).where(model.id == cls.subject_id).correlate_except(model)
            for model in (Lead, Company)
        )
        return column_property(
            case(
                (cls.subject_type == SubjectType.LEAD, lead_name.scalar_subquery()),
                else_=company_name.scalar_subquery(),
            ),
            expire_on_flush=False,
        )


def build_subject_foreign_keys() -> list[ForeignKeyConstraint]:
    return [
        build_tenant_foreign_key("lead_id", "leads", "CASCADE"),
        build_tenant_foreign_key("company_id", "companies", "CASCADE"),
    ]


def get_subject_fields(subject: Subject) -> dict[str, Any]:
    """Return the column values of a SubjectRecord that belongs to `subject`."""
    subject_type = SubjectType.LEAD if isinstance(subject, Lead) else SubjectType.COMPANY
    return {"org_id": subject.org_id, "subject_type": subject_type, "subject_id": subject.id}
