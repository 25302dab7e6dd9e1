"""Erases a person from the stored questions and answers."""

import re
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from trato.assistant.models import AssistantMessage
from trato.events.models import StoredEvent
from trato.events.publishing import publish_removal
from trato.search.terms import normalize_search_text


def erase_assistant_messages(
    session: Session, org_id: UUID, record_ids: Collection[UUID], names: Collection[str] = ()
) -> None:
    """Delete, for every user, each question and answer about a person, and their events.

    `record_ids` are the person's contact and leads. `names` finds the questions that were
    declined, which cite nothing.
    """
    is_about_person = or_(
        AssistantMessage.cited_ids.overlap(list(record_ids)),
        *(
            AssistantMessage.search_text.regexp_match(rf"\W{re.escape(name)}(\W|$)")
            for name in map(normalize_search_text, names)
            if name
        ),
    )
    exchange_id = func.coalesce(AssistantMessage.question_id, AssistantMessage.id)
    in_organization = AssistantMessage.org_id == org_id
    exchange_ids = select(exchange_id).where(in_organization, is_about_person).correlate(None)
    deleted_rows = session.execute(
        delete(AssistantMessage)
        .where(in_organization, exchange_id.in_(exchange_ids))
        .returning(AssistantMessage.id, AssistantMessage.user_id)
    ).all()
    session.execute(
        delete(StoredEvent).where(
            StoredEvent.org_id == org_id,
            StoredEvent.user_id.in_({row.user_id for row in deleted_rows}),
            StoredEvent.payload["data"]["id"].astext.in_([str(row.id) for row in deleted_rows]),
        )
    )
    for message_id, user_id in deleted_rows:
        publish_removal(session, org_id, "assistant_message", message_id, user_id=user_id)
