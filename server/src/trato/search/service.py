from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.companies.schemas import CompanyOut
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut
from trato.leads.models import Lead
from trato.leads.schemas import LeadOut
from trato.search.messages import search_messages
from trato.search.records import search_serialized_records
from trato.search.schemas import SearchQuery, SearchResults, SearchScope
from trato.search.terms import parse_search_query


def search_organization(session: Session, actor: Actor, query: SearchQuery) -> SearchResults:
    results = SearchResults()
    alternatives = parse_search_query(query.q)
    arguments = (session, actor, alternatives, query.limit)
    if alternatives and query.scope != SearchScope.MESSAGES:
        results.leads = search_serialized_records(*arguments, model=Lead, schema=LeadOut)
        results.companies = search_serialized_records(*arguments, model=Company, schema=CompanyOut)
        results.contacts = search_serialized_records(*arguments, model=Contact, schema=ContactOut)
    if alternatives and query.scope != SearchScope.RECORDS:
        results.messages = search_messages(*arguments)
    return results
