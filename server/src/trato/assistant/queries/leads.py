from sqlalchemy import select

from trato.assistant.context import Context
from trato.assistant.localization import join_details
from trato.assistant.queries.arguments import OWNER_TEAM, NewLeadArguments
from trato.assistant.queries.card_selections import filter_by_pipeline, filter_by_tag
from trato.assistant.queries.results import QueryResult, ResultLine
from trato.assistant.queries.selection import Selection
from trato.assistant.schemas import Citation, CitationType
from trato.cards.models import Card
from trato.leads.models import Lead


def list_new_leads(context: Context, arguments: NewLeadArguments) -> QueryResult:
    leads = Selection(context, Lead)
    leads.filter_by_period(Lead.created_at, arguments.period)
    # A lead has an owner and a pipeline only through its cards.
    if arguments.owner != OWNER_TEAM or arguments.pipeline:
        cards = Selection(context, Card)
        cards.filter_by_owner(Card.owner_id, arguments.owner)
        filter_by_pipeline(cards, arguments.pipeline)
        leads.add_filter(Lead.id.in_(select(Card.lead_id).where(*cards.conditions)), *cards.labels)
    filter_by_tag(leads, Lead.id, arguments.tag)
    lines = [
        ResultLine(
            join_details(lead.name, context.locale.format_datetime(lead.created_at)),
            Citation(record_type=CitationType.LEAD, id=lead.id, label=lead.name),
        )
        for lead in leads.load_rows(Lead.created_at.desc())
    ]
    title = context.locale.format_text("headings.new_leads")
    return leads.build_result(title, lines, leads.count_rows())
