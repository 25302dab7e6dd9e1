"""Each user's stored questions and answers."""

import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from trato.assistant.context import Context
from trato.assistant.engine import Answer
from trato.assistant.events import AssistantMessageCreated
from trato.assistant.localization import truncate_text
from trato.assistant.models import AssistantMessage, AssistantRole
from trato.assistant.schemas import MAX_ANSWER_LENGTH, AssistantMessageOut, ChatAnswer, ChatRequest
from trato.auth.actor import Actor
from trato.conversations.models import Conversation
from trato.conversations.visibility import build_visibility_filter
from trato.core.errors import ConflictError
from trato.core.pagination import Keyset, Page, PageQuery
from trato.core.records import find_created_record
from trato.events.models import StoredEvent
from trato.events.publishing import publish_event, publish_removal
from trato.leads.models import Lead
from trato.organizations.models import PlanFeature
from trato.search.terms import normalize_search_text

_NEWEST_FIRST = Keyset((AssistantMessage.sequence,), is_descending=True)


def list_assistant_messages(
    session: Session, actor: Actor, query: PageQuery
) -> Page[AssistantMessageOut]:
    actor.require_plan_feature(PlanFeature.AI)
    statement = select(AssistantMessage).filter_by(user_id=actor.id)
    messages = session.scalars(_NEWEST_FIRST.restrict_to_page(statement, query)).all()
    return _NEWEST_FIRST.build_page(_serialize_messages(session, actor, messages), query)


def find_stored_answer(context: Context, question_id: UUID) -> ChatAnswer | None:
    session, actor = context.session, context.actor
    question = find_created_record(session, actor.org_id, AssistantMessage, question_id)
    if question is None:
        return None
    if (question.user_id, question.role) != (actor.id, AssistantRole.USER):
        raise ConflictError("id_conflict", f"id {question_id} belongs to another record")
    answer = session.scalars(select(AssistantMessage).filter_by(question_id=question_id)).one()
    question_out, answer_out = _serialize_messages(session, actor, [question, answer])
    return ChatAnswer(**dict(answer_out), question=question_out)


def store_answer(context: Context, request: ChatRequest, answer: Answer) -> ChatAnswer:
    """Store the question with `answer`, unless a concurrent request with its id already did."""
    if stored_answer := find_stored_answer(context, request.id):
        return stored_answer
    session, actor = context.session, context.actor
    author = {"org_id": actor.org_id, "user_id": actor.id}
    question = AssistantMessage(**author, id=request.id, role=AssistantRole.USER, text=request.text)
    lead_contact_ids = _load_contact_ids(session, Lead, answer.source_ids)
    conversation_contact_ids = _load_contact_ids(session, Conversation, answer.source_ids)
    cited_ids = [*answer.source_ids, *lead_contact_ids.values(), *conversation_contact_ids.values()]
    reply = AssistantMessage(
        **author,
        role=AssistantRole.ASSISTANT,
        text=truncate_text(answer.text, MAX_ANSWER_LENGTH),
        question_id=request.id,
        query_names=answer.query_names,
        suggested_questions=answer.suggested_questions,
        citations=[citation.model_dump(mode="json") for citation in answer.citations],
        cited_ids=list(dict.fromkeys(cited_ids)),
        conversation_ids=list(conversation_contact_ids),
    )
    for message in (question, reply):
        session.add(message)
        session.flush()
        _publish_message(session, message)
    question_out, answer_out = _serialize_messages(session, actor, [question, reply])
    return ChatAnswer(**dict(answer_out), question=question_out)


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


def _load_contact_ids(
    session: Session, model: type[Lead | Conversation], record_ids: list[UUID]
) -> dict[UUID, UUID]:
    """Return the `contact_id` of each of `record_ids` that is a `model` with a contact."""
    rows = session.execute(select(model.id, model.contact_id).where(model.id.in_(record_ids)))
    return {record_id: contact_id for record_id, contact_id in rows if contact_id}


def _publish_message(session: Session, message: AssistantMessage) -> None:
    # The event log cannot redact, so other devices get an answer about conversations by listing.
    if not message.conversation_ids:
        payload = AssistantMessageCreated(data=AssistantMessageOut.model_validate(message))
        publish_event(session, message.org_id, payload, user_id=message.user_id)


def _serialize_messages(
    session: Session, actor: Actor, messages: Sequence[AssistantMessage]
) -> list[AssistantMessageOut]:
    """Redact each answer that cites a conversation which `actor` no longer sees."""
    cited_ids = {item for message in messages for item in message.conversation_ids}
    is_visible = Conversation.id.in_(cited_ids) & build_visibility_filter(actor)
    visible_ids = set(session.scalars(select(Conversation.id).where(is_visible)))
    redaction = {"text": "", "cited_ids": [], "citations": [], "is_redacted": True}
    return [
        AssistantMessageOut.model_validate(message).model_copy(
            update=None if visible_ids.issuperset(message.conversation_ids) else redaction
        )
        for message in messages
    ]
