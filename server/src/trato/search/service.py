from sqlalchemy import select, union
from sqlalchemy.orm import Session

from trato.activities.messages import load_conversation_messages, select_visible_messages
from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.companies.schemas import CompanyOut
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.leads.models import Lead
from trato.leads.schemas import LeadOut
from trato.messages.models import Message
from trato.search.schemas import SearchQuery, SearchResults, SearchScope
from trato.search.terms import build_match_filter, parse_search_query


def search_organization(session: Session, actor: Actor, query: SearchQuery) -> SearchResults:
    results = SearchResults()
    alternatives = parse_search_query(query.q)
    if alternatives and query.scope != SearchScope.MESSAGES:
        lead_ids, company_ids, contact_ids = (
            select(model.id).where(
                model.org_id == actor.org_id, build_match_filter(model.search_text, alternatives)
            )
            for model in (Lead, Company, Contact)
        )
        all_lead_ids = union(lead_ids, select(Lead.id).where(Lead.contact_id.in_(contact_ids)))
        leads = select(Lead).where(Lead.id.in_(all_lead_ids)).limit(query.limit)
        companies = select(Company).where(Company.id.in_(company_ids)).limit(query.limit)
        contacts = select(Contact).where(Contact.id.in_(contact_ids)).limit(query.limit)
        results.leads = [LeadOut.model_validate(item) for item in session.scalars(leads)]
        results.companies = [CompanyOut.model_validate(item) for item in session.scalars(companies)]
        results.contacts = [ContactOut.model_validate(item) for item in session.scalars(contacts)]
    if alternatives and query.scope != SearchScope.RECORDS:
        results.messages = load_conversation_messages(
            session,
            select_visible_messages(actor)
            .where(Message.org_id == actor.org_id)
            .where(build_match_filter(Message.search_text, alternatives))
            .order_by(Message.created_at.desc())
            .limit(query.limit),
        )
    return results
