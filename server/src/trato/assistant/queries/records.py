"""The summary of one lead, company or contact."""

from collections.abc import Iterator
from uuid import UUID

from stdnum.br import cnpj

from trato.assistant.context import Context
from trato.assistant.localization import join_details, truncate_text
from trato.assistant.queries.arguments import RecordArguments
from trato.assistant.queries.cards import describe_card
from trato.assistant.queries.conversations import cite_conversation, describe_handling
from trato.assistant.queries.follow_ups import describe_time
from trato.assistant.queries.results import QueryDeclinedError, QueryResult, ResultLine
from trato.assistant.queries.selection import MAX_LISTED_ROWS
from trato.assistant.schemas import Citation, CitationType
from trato.assistant.words import split_words
from trato.cards.schemas import CardQuery
from trato.cards.service import list_cards
from trato.companies.models import Company
from trato.contacts.conversations import list_contact_conversations
from trato.contacts.models import Contact
from trato.contacts.schemas import ContactQuery
from trato.contacts.service import list_contacts
from trato.conversations.service import load_visible_conversation
from trato.core.errors import NotFoundError
from trato.core.records import find_record, load_record
from trato.follow_ups.schemas import FollowUpQuery
from trato.follow_ups.service import list_follow_ups
from trato.leads.models import Lead
from trato.leads.schemas import LeadQuery
from trato.leads.service import list_leads
from trato.notes.schemas import NoteQuery
from trato.notes.service import list_notes
from trato.search.records import search_records
from trato.search.terms import parse_search_query
from trato.web.formatting import format_phone

MAX_RELATED_ROWS = 3
MAX_NOTE_LENGTH = 200

Record = Lead | Company | Contact

_CITATION_TYPES: dict[type[Record], CitationType] = {
    Lead: CitationType.LEAD,
    Company: CitationType.COMPANY,
    Contact: CitationType.CONTACT,
}


def get_record_summary(context: Context, arguments: RecordArguments) -> QueryResult:
    name = arguments.record_name or str(arguments.record_id)
    if arguments.record_id:
        records = _find_by_id(context, arguments.record_id)
    else:
        records = _find_by_name(context, name)
    if not records:
        raise QueryDeclinedError(context.locale.format_text("declines.name_not_found", name=name))
    titles = [
        _build_title(context, _CITATION_TYPES[type(record)], record.id, record.name)
        for record in records[:MAX_LISTED_ROWS]
    ]
    if len(records) > 1:
        heading = context.locale.format_text("headings.matching_records", name=name)
        return QueryResult(ResultLine(heading), titles)
    return QueryResult(titles[0], list(_describe_record(context, records[0])))


def _find_by_id(context: Context, record_id: UUID) -> list[Record]:
    """The id of a conversation that the user sees stands for its contact."""
    for model in _CITATION_TYPES:
        if record := find_record(context.session, context.actor.org_id, model, record_id):
            return [record]
    try:
        return [load_visible_conversation(context.session, context.actor, record_id).contact]
    except NotFoundError:
        return []


def _find_by_name(context: Context, name: str) -> list[Record]:
    """Return the records named `name` or, if there is none, those whose name has its words."""
    alternatives = parse_search_query(name)
    if not alternatives:
        return []
    search = (context.session, context.actor, alternatives, MAX_LISTED_ROWS)
    found: list[Record] = [
        *search_records(*search, Lead),
        *search_records(*search, Company),
        *search_records(*search, Contact),
    ]
    words = split_words(name)
    matches = [record for record in found if split_words(record.name) == words] or [
        record for record in found if set(split_words(record.name)) >= set(words)
    ]
    # The summary of a lead includes its contact.
    lead_contact_ids = {record.contact_id for record in matches if isinstance(record, Lead)}
    return [record for record in matches if record.id not in lead_contact_ids]


def _build_title(
    context: Context, record_type: CitationType, record_id: UUID, name: str
) -> ResultLine:
    type_name = context.locale.format_text(f"record_types.{record_type}")
    citation = Citation(record_type=record_type, id=record_id, label=name)
    return ResultLine(f"{name} ({type_name})", citation)


def _describe_record(context: Context, record: Record) -> Iterator[ResultLine]:
    session, actor = context.session, context.actor
    if not isinstance(record, Contact):
        yield from map(ResultLine, _describe_subject(context, record.id))
    if record.tags:
        yield ResultLine(context.locale.format_text("details.tags", tags=", ".join(record.tags)))
    match record:
        case Lead(contact_id=UUID() as contact_id):
            contact = load_record(session, actor.org_id, Contact, contact_id)
            yield from _describe_contact(context, contact)
        case Company():
            tax_id = record.tax_id and cnpj.format(record.tax_id)
            if details := join_details(_format_phone_and_email(record), tax_id):
                yield ResultLine(details)
            contact_query = ContactQuery(company_id=record.id, limit=MAX_RELATED_ROWS)
            for item in list_contacts(session, actor, contact_query).items:
                yield _build_title(context, CitationType.CONTACT, item.id, item.name)
        case Contact():
            yield from _describe_contact(context, record)
            lead_query = LeadQuery(contact_id=record.id, limit=MAX_RELATED_ROWS)
            for lead in list_leads(session, actor, lead_query).items:
                yield _build_title(context, CitationType.LEAD, lead.id, lead.name)


def _describe_subject(context: Context, subject_id: UUID) -> Iterator[str]:
    session, actor, format_text = context.session, context.actor, context.locale.format_text
    cards = list_cards(session, actor, CardQuery(subject_id=subject_id)).items
    for card in cards:
        yield join_details(context.pipelines[card.pipeline_id].name, describe_card(context, card))
    if not cards:
        yield format_text("details.no_card")
    follow_up_query = FollowUpQuery(subject_id=subject_id, is_open=True, limit=MAX_RELATED_ROWS)
    follow_ups = list_follow_ups(session, actor, follow_up_query).items
    for follow_up in follow_ups:
        title = format_text("details.follow_up", title=follow_up.title)
        yield join_details(title, describe_time(context, follow_up))
    if not follow_ups:
        yield format_text("details.no_follow_up")
    for note in list_notes(session, actor, NoteQuery(subject_id=subject_id, limit=1)).items:
        body = truncate_text(" ".join(note.body.split()), MAX_NOTE_LENGTH)
        yield format_text("details.note", body=body)


def _describe_contact(context: Context, contact: Contact) -> Iterator[ResultLine]:
    locale = context.locale
    if details := _format_phone_and_email(contact):
        yield ResultLine(details)
    for conversation in list_contact_conversations(context.session, context.actor, contact.id):
        last_message = locale.format_text(
            "details.conversation",
            channel=locale.format_text(f"channels.{conversation.channel_type}"),
            time=locale.format_datetime(conversation.last_message_at),
        )
        text = join_details(last_message, describe_handling(context, conversation))
        yield ResultLine(text, cite_conversation(conversation))


def _format_phone_and_email(record: Company | Contact) -> str:
    return join_details(record.phone and format_phone(record.phone), record.email)
