from trato.assistant.context import Context
from trato.assistant.localization import join_details
from trato.assistant.queries.arguments import OWNER_TEAM, FollowUpArguments
from trato.assistant.queries.results import QueryResult, ResultLine, cite_subject
from trato.assistant.queries.selection import Selection
from trato.core.clock import get_current_time
from trato.follow_ups.models import FollowUp
from trato.follow_ups.overdue import build_overdue_filter
from trato.follow_ups.schemas import FollowUpOut


def list_follow_ups(context: Context, arguments: FollowUpArguments) -> QueryResult:
    follow_ups = Selection(context, FollowUp)
    is_done = arguments.status == "done"
    filters_by_status = {
        "open": FollowUp.done_at.is_(None),
        "overdue": build_overdue_filter(get_current_time()),
        "done": FollowUp.done_at.is_not(None),
    }
    follow_ups.add_filter(filters_by_status[arguments.status])
    if arguments.period:
        column = FollowUp.done_at if is_done else FollowUp.due_at
        follow_ups.filter_by_period(column, arguments.period, is_future=arguments.status == "open")
    follow_ups.filter_by_owner(FollowUp.owner_id, arguments.owner)
    lines = []
    for item in follow_ups.load_rows(FollowUp.done_at.desc() if is_done else FollowUp.due_at):
        owner_name = context.user_names[item.owner_id] if arguments.owner == OWNER_TEAM else None
        text = join_details(item.title, item.subject_name, describe_time(context, item), owner_name)
        lines.append(ResultLine(text, cite_subject(item)))
    title = context.locale.format_text(f"headings.{arguments.status}_follow_ups")
    return follow_ups.build_result(title, lines, follow_ups.count_rows())


def describe_time(context: Context, follow_up: FollowUp | FollowUpOut) -> str:
    """Return when the follow-up was completed or, if it is open, when it is due."""
    time = context.locale.format_datetime(follow_up.done_at or follow_up.due_at)
    is_overdue = follow_up.done_at is None and follow_up.due_at < get_current_time()
    return f"{time} ({context.locale.format_text('details.overdue')})" if is_overdue else time
