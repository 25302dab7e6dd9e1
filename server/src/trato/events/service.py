"""Reads the event log as each user may see it."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import and_, exists, or_, select
from sqlalchemy.orm import Session

from trato.conversations.models import Conversation, UnreadCounter
from trato.conversations.visibility import build_visibility_filter
from trato.core.errors import ApiError
from trato.events.catalog import EventPage
from trato.events.models import EventCounter, StoredEvent
from trato.organizations.models import Organization, PlanFeature
from trato.users.models import User

EVENT_PAGE_SIZE = 500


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
    counter = session.get_one(EventCounter, org_id)
    if not counter.pruned_sequence <= after_sequence <= counter.last_sequence:
        raise CursorExpiredError(after_sequence)
    last_sequence = min(counter.last_sequence, after_sequence + EVENT_PAGE_SIZE)
    has_documents_feature = exists().where(
        Organization.id == org_id,
        Organization.plan_features.contains([PlanFeature.DOCUMENTS.value]),
    )
    rows = session.execute(
        select(User.id, StoredEvent.sequence, StoredEvent.payload, UnreadCounter.unread_count)
        .join_from(StoredEvent, User, User.org_id == StoredEvent.org_id)
        .outerjoin(Conversation, Conversation.id == StoredEvent.conversation_id)
        .outerjoin(
            UnreadCounter,
            and_(
                UnreadCounter.user_id == User.id, UnreadCounter.conversation_id == Conversation.id
            ),
        )
        .where(
            StoredEvent.org_id == org_id,
            StoredEvent.sequence.between(after_sequence + 1, last_sequence),
            User.id.in_(user_ids),
            User.is_active,
            or_(StoredEvent.user_id.is_(None), StoredEvent.user_id == User.id),
            or_(StoredEvent.conversation_id.is_(None), build_visibility_filter(User)),
            or_(has_documents_feature, StoredEvent.payload["type"].astext != "document.updated"),
        )
        .order_by(StoredEvent.sequence)
    )
    items_by_user_id: dict[UUID, list[dict[str, Any]]] = {user_id: [] for user_id in user_ids}
    for user_id, sequence, payload, unread_count in rows:
        # unread_count is the only field of a record that differs between users.
        if payload["type"] == "conversation.updated":
            payload["data"]["unread_count"] = unread_count or 0
        items_by_user_id[user_id].append({**payload, "sequence": sequence})
    return {
        user_id: EventPage(
            items=items,
            after_sequence=after_sequence,
            last_sequence=last_sequence,
            has_more=last_sequence < counter.last_sequence,
        )
        for user_id, items in items_by_user_id.items()
    }
