"""The console's list of contacts, and the page of one contact."""

from typing import Annotated
from uuid import UUID

from fastapi import Query, Response
from pydantic import Field

from trato.companies.service import get_company
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactOut, ContactQuery
from trato.contacts.service import list_contacts
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.schemas import InputText
from trato.privacy.personal_data import load_personal_data
from trato.search.records import search_records
from trato.search.terms import parse_search_query

router = create_console_router("/contacts")


class _DirectoryQuery(ContactQuery):
    q: InputText = Field(default="", max_length=100)


@router.get("")
def show_contacts(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    query: Annotated[_DirectoryQuery, Query()],
) -> Response:
    if not query.q:
        page = list_contacts(session, actor, query)
    elif alternatives := parse_search_query(query.q):
        matches = search_records(session, actor, alternatives, query.limit, Contact)
        page = Page(items=[ContactOut.model_validate(contact) for contact in matches])
    else:
        page = Page(items=[])
    return renderer.render_page("console/contacts/list.html", page=page, query=query)


@router.get("/{contact_id:uuid}")
def show_contact(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, contact_id: UUID
) -> Response:
    personal_data = load_personal_data(session, actor.org_id, contact_id)
    company_id = personal_data.contact.company_id
    return renderer.render_page(
        "console/contacts/contact.html",
        contact=personal_data.contact,
        conversations=personal_data.conversations,
        leads=personal_data.leads,
        company=get_company(session, actor, company_id) if company_id else None,
    )
