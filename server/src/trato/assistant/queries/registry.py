from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from trato.assistant.context import Context
from trato.assistant.queries import (
    arguments,
    cards,
    conversations,
    follow_ups,
    leads,
    records,
    totals,
)
from trato.assistant.queries.results import QueryResult
from trato.core.schemas import InputSchema

ArgumentsT = TypeVar("ArgumentsT", bound=InputSchema)


@dataclass(frozen=True)
class Query(Generic[ArgumentsT]):
    function: Callable[[Context, ArgumentsT], QueryResult]
    arguments_type: type[ArgumentsT]
    description: str


@dataclass(frozen=True)
class QueryCall:
    name: str
    arguments: InputSchema


_QUERY_LIST: list[Query[Any]] = [
    Query(
        cards.list_stalled_cards,
        arguments.StalledCardArguments,
        "Open deals that have stayed in their stage for more than `days`.",
    ),
    Query(
        totals.get_pipeline_totals,
        arguments.OpenCardArguments,
        "Count and value of open deals by stage. With `stage` or `tag`, lists the deals.",
    ),
    Query(
        cards.list_highest_value_cards,
        arguments.HighestValueArguments,
        "The open deals with the highest value.",
    ),
    Query(
        cards.list_won_cards,
        arguments.ClosedCardArguments,
        "Deals won (sales) in a period, with their count and total value.",
    ),
    Query(
        cards.list_lost_cards,
        arguments.ClosedCardArguments,
        "Deals lost in a period, with their count, total value and reasons.",
    ),
    Query(leads.list_new_leads, arguments.NewLeadArguments, "Leads created in a period."),
    Query(
        cards.list_cards_without_follow_up,
        arguments.OpenCardArguments,
        "Open deals that have no open follow-up.",
    ),
    Query(
        follow_ups.list_follow_ups,
        arguments.FollowUpArguments,
        "Follow-ups (tasks) that are due, overdue or completed.",
    ),
    Query(
        conversations.list_unanswered_conversations,
        arguments.UnansweredArguments,
        "Conversations in which the customer is waiting for a reply.",
    ),
    Query(
        conversations.list_expiring_service_windows,
        arguments.WindowArguments,
        "WhatsApp conversations whose 24-hour window closes within `hours`.",
    ),
    Query(
        conversations.get_conversation_counts,
        arguments.ConversationArguments,
        "Current counts of open, unread, unanswered, pending and unassigned conversations.",
    ),
    Query(
        totals.get_team_ranking,
        arguments.RankingArguments,
        "Users ordered by the value that they won in a period. Only for managers.",
    ),
    Query(
        records.get_record_summary,
        arguments.RecordArguments,
        "Deals, follow-ups, latest note and conversations of one lead, company or contact.",
    ),
]
QUERIES = {query.function.__name__: query for query in _QUERY_LIST}


def build_query_call(name: str, values: dict[str, Any]) -> QueryCall:
    """Raise ValidationError if the query `name` does not accept `values`. None means omitted."""
    set_values = {key: value for key, value in values.items() if value is not None}
    return QueryCall(name, QUERIES[name].arguments_type.model_validate(set_values))


def run_query(context: Context, call: QueryCall) -> QueryResult:
    return QUERIES[call.name].function(context, call.arguments)
