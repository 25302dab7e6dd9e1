"""Reads the event log as each user may see it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from trato.conversations.events import ConversationUpdated
from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.visibility import build_visibility_filter
from trato.core.errors import ApiError
from trato.core.rows import fetch_rows
from trato.events.catalog import EVENT_ADAPTER, EventPage
from trato.events.models import EventCounter, StoredEvent
from trato.events.schemas import BaseEvent
from trato.organizations.models import Organization, PlanFeature
from trato.users.models import User

EVENT_PAGE_SIZE = 500

_SELECT_COUNTER = select(EventCounter.pruned_sequence, EventCounter.last_sequence).where(
    EventCounter.org_id == bindparam("org_id")
)
_HAS_DOCUMENTS_FEATURE = exists().where(
    Organization.id == bindparam("org_id"),
    Organization.plan_features.contains([PlanFeature.DOCUMENTS.value]),
)
# Selects each event once, with those of `user_ids` who may see it.
_SELECT_EVENTS = (
    select(
        StoredEvent.sequence,
        StoredEvent.payload,
        func.array_agg(User.id).label("viewer_ids"),
        func.array_agg(func.coalesce(UnreadCounter.unread_count, 0)).label("unread_counts"),
    )
    .join_from(StoredEvent, User, User.org_id == StoredEvent.org_id)
    .outerjoin(Conversation, Conversation.id == StoredEvent.conversation_id)
    .outerjoin(
        UnreadCounter,
        and_(UnreadCounter.user_id == User.id, UnreadCounter.conversation_id == Conversation.id),
    )
    .where(
        StoredEvent.org_id == bindparam("org_id"),
        StoredEvent.sequence > bindparam("after_sequence"),
        StoredEvent.sequence <= bindparam("last_sequence"),
        User.id == any_(bindparam("user_ids")),
        User.is_active,
        or_(StoredEvent.user_id.is_(None), StoredEvent.user_id == User.id),
        or_(StoredEvent.conversation_id.is_(None), build_visibility_filter(User)),
        or_(_HAS_DOCUMENTS_FEATURE, StoredEvent.payload["type"].astext != "document.updated"),
    )
    .group_by(StoredEvent.org_id, StoredEvent.sequence)
    .order_by(StoredEvent.sequence)
)


class CursorExpiredError(ApiError):
    status_code = 410

    def __init__(self, after_sequence: int) -> None:
        super().__init__(
            "cursor_expired", f"after_sequence {after_sequence} is outside the retained events"
        )


def read_event_pages(
    session: Session, org_id: UUID, user_ids: Collection[UUID], after_sequence: int
) -> dict[UUID, EventPage]:
    """Return the next page for each of `user_ids`, from one query."""
    counter = fetch_rows(session, _SELECT_COUNTER, {"org_id": org_id}).one()
    if not counter.pruned_sequence <= after_sequence <= counter.last_sequence:
        raise CursorExpiredError(after_sequence)
    last_sequence = min(counter.last_sequence, after_sequence + EVENT_PAGE_SIZE)
    bounds = {"after_sequence": after_sequence, "last_sequence": last_sequence}
    parameters = bounds | {"org_id": org_id, "user_ids": list(user_ids)}
    items_by_user_id: dict[UUID, list[BaseEvent]] = {user_id: [] for user_id in user_ids}
    for row in fetch_rows(session, _SELECT_EVENTS, parameters):
        event = EVENT_ADAPTER.validate_python(row.payload | {"sequence": row.sequence})
        for user_id, unread_count in zip(row.viewer_ids, row.unread_counts, strict=True):
            items_by_user_id[user_id].append(_add_unread_count(event, unread_count))
    return {
        user_id: EventPage(items=items, has_more=last_sequence < counter.last_sequence, **bounds)
        for user_id, items in items_by_user_id.items()
    }


def _add_unread_count(event: BaseEvent, unread_count: int) -> BaseEvent:
    """unread_count is the only field of a record that differs between users."""
    if not isinstance(event, ConversationUpdated):
        return event
    conversation = event.data.model_copy(update={"unread_count": unread_count})
    return event.model_copy(update={"data": conversation})
