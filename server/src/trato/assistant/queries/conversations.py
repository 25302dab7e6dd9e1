"""Queries about conversations. They quote no message, since its sender can later delete it."""

from datetime import timedelta

from sqlalchemy import func, select

from trato.assistant.context import Context
from trato.assistant.localization import join_details
from trato.assistant.queries.arguments import (
    ConversationArguments,
    UnansweredArguments,
    WindowArguments,
)
from trato.assistant.queries.results import QueryResult, ResultLine
from trato.assistant.queries.selection import Selection
from trato.assistant.schemas import Citation, CitationType
from trato.channels.models import ChannelType
from trato.conversations.models import Conversation, ConversationStatus, UnreadCounter
from trato.conversations.schemas import ConversationOut
from trato.conversations.window import SERVICE_WINDOW
from trato.core.clock import get_current_time


def list_unanswered_conversations(context: Context, arguments: UnansweredArguments) -> QueryResult:
    locale = context.locale
    conversations = _select_open_conversations(context, arguments.owner, arguments.channel)
    min_wait = timedelta(hours=arguments.hours)
    conversations.add_filter(Conversation.unanswered_since.is_not(None))
    if min_wait:
        conversations.add_filter(
            Conversation.unanswered_since < get_current_time() - min_wait,
            locale.format_text("filters.longer_than", duration=locale.format_duration(min_wait)),
        )
    lines = [
        _build_line(context, item, locale.format_text(f"channels.{item.channel_type}"))
        for item in conversations.load_rows(Conversation.unanswered_since)
    ]
    title = locale.format_text("headings.unanswered_conversations")
    return conversations.build_result(title, lines, conversations.count_rows())


def list_expiring_service_windows(context: Context, arguments: WindowArguments) -> QueryResult:
    locale = context.locale
    conversations = _select_open_conversations(context, arguments.owner)
    now = get_current_time()
    closes_at = Conversation.last_inbound_at + SERVICE_WINDOW
    conversations.add_filter(Conversation.channel_type == ChannelType.WHATSAPP)
    conversations.add_filter(closes_at > now)
    if arguments.period:
        conversations.filter_by_period(closes_at, arguments.period)
    else:
        max_remaining = timedelta(hours=arguments.hours)
        conversations.add_filter(
            closes_at <= now + max_remaining,
            locale.format_text("filters.within", duration=locale.format_duration(max_remaining)),
        )
    lines = []
    for item in conversations.load_rows(Conversation.last_inbound_at):
        assert item.last_inbound_at is not None
        duration = locale.format_duration(item.last_inbound_at + SERVICE_WINDOW - now)
        detail = locale.format_text("details.closes_in", duration=duration)
        lines.append(_build_line(context, item, detail))
    title = locale.format_text("headings.expiring_windows")
    return conversations.build_result(title, lines, conversations.count_rows())


def get_conversation_counts(context: Context, arguments: ConversationArguments) -> QueryResult:
    locale = context.locale
    conversations = _select_open_conversations(context, arguments.owner, arguments.channel)
    unread_ids = select(UnreadCounter.conversation_id).filter_by(user_id=context.actor.id)
    subsets = {
        "unread": Conversation.id.in_(unread_ids),
        "unanswered": Conversation.unanswered_since.is_not(None),
        "pending": Conversation.status == ConversationStatus.PENDING,
        "unassigned": Conversation.assignee_id.is_(None),
    }
    statement = select(func.count(), *(func.count().filter(item) for item in subsets.values()))
    total, *counts = context.session.execute(statement.where(*conversations.conditions)).one()
    lines = [
        ResultLine(locale.format_text(f"details.{name}", count=locale.format_number(count)))
        for name, count in zip(subsets, counts, strict=True)
    ]
    title = locale.format_text("headings.conversation_counts")
    return conversations.build_result(title, lines, len(lines), locale.format_number(total))


def describe_handling(context: Context, conversation: Conversation | ConversationOut) -> str:
    """Return how long the customer has waited, if at all, and who the assignee is."""
    locale = context.locale
    wait = None
    if conversation.unanswered_since:
        duration = locale.format_duration(get_current_time() - conversation.unanswered_since)
        wait = locale.format_text("details.waiting", duration=duration)
    if conversation.assignee_id is None:
        return join_details(wait, locale.format_text("filters.unassigned"))
    return join_details(wait, context.user_names[conversation.assignee_id])


def cite_conversation(conversation: Conversation | ConversationOut) -> Citation:
    label = conversation.contact.name
    return Citation(record_type=CitationType.CONVERSATION, id=conversation.id, label=label)


def _select_open_conversations(
    context: Context, owner: str, channel: ChannelType | None = None
) -> Selection[Conversation]:
    conversations = Selection(context, Conversation)
    conversations.add_filter(Conversation.status != ConversationStatus.CLOSED)
    conversations.filter_by_owner(Conversation.assignee_id, owner)
    if channel:
        label = context.locale.format_text(f"channels.{channel}")
        conversations.add_filter(Conversation.channel_type == channel, label)
    return conversations


def _build_line(context: Context, conversation: Conversation, detail: str) -> ResultLine:
    text = join_details(conversation.contact.name, detail, describe_handling(context, conversation))
    return ResultLine(text, cite_conversation(conversation))
