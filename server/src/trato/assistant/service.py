"""Each user's stored questions and answers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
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
from trato.events.publishing import publish_event
from trato.leads.models import Lead
from trato.organizations.models import PlanFeature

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
