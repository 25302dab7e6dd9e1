"""Loads many subjects at once, with the records that hold their phone numbers."""

from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.companies.schemas import CompanyOut
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.core.orm import TenantModel
from trato.core.rows import SchemaT, fetch_dicts, list_schema_columns, validate_rows
from trato.core.schemas import OutputSchema
from trato.leads.models import Lead
from trato.leads.schemas import LeadOut


class SubjectProfiles(OutputSchema):
    leads: list[LeadOut]
    companies: list[CompanyOut]
    contacts: list[ContactOut]


def get_subject_profiles(
    session: Session, actor: Actor, subject_ids: list[UUID]
) -> SubjectProfiles:
    def load_rows(
        model: type[TenantModel], schema: type[SchemaT], ids: list[UUID]
    ) -> list[SchemaT]:
        statement = select(*list_schema_columns(model, schema)).where(
            model.org_id == actor.org_id, model.id == any_(bindparam("ids"))
        )
        return validate_rows(schema, fetch_dicts(session, statement, {"ids": ids}))

    leads = load_rows(Lead, LeadOut, subject_ids)
    company_ids = [lead.company_id for lead in leads if lead.company_id]
    contact_ids = [lead.contact_id for lead in leads if lead.contact_id]
    return SubjectProfiles(
        leads=leads,
        companies=load_rows(Company, CompanyOut, subject_ids + company_ids),
        contacts=load_rows(Contact, ContactOut, contact_ids),
    )
