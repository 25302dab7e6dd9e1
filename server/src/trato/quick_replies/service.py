from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.errors import InvalidFieldError
from trato.core.pagination import Keyset, Page, PageQuery
from trato.core.records import (
    acquire_advisory_lock,
    find_created_record,
    increment_version,
    load_record,
)
from trato.events.publishing import publish_event, publish_removal
from trato.quick_replies.events import QuickReplyUpdated
from trato.quick_replies.models import QuickReply
from trato.quick_replies.schemas import (
    QuickReplyCreate,
    QuickReplyFields,
    QuickReplyOut,
    QuickReplyUpdate,
)

_BY_SHORTCUT = Keyset((QuickReply.shortcut,))
_STARTER_REPLIES = [
    QuickReplyFields(
        shortcut="oi",
        title="Boas-vindas",
        body="Oi, {contact.first_name}! Aqui é {agent.name}, da equipe {organization.name}. "
        "Como posso ajudar?",
    ),
    QuickReplyFields(
        shortcut="momento",
        title="Pedir um momento",
        body="Só um momento, {contact.first_name}. Vou verificar e já te respondo.",
    ),
    QuickReplyFields(
        shortcut="retorno",
        title="Retomar a conversa",
        body="Oi, {contact.first_name}! Conseguiu ver a nossa proposta? Ficou alguma dúvida?",
    ),
    QuickReplyFields(
        shortcut="tchau",
        title="Encerrar o atendimento",
        body="Agradecemos o contato, {contact.first_name}! Se precisar, é só chamar por aqui.",
    ),
]


def list_quick_replies(session: Session, actor: Actor, query: PageQuery) -> Page[QuickReplyOut]:
    statement = select(QuickReply).where(QuickReply.org_id == actor.org_id)
    return _BY_SHORTCUT.load_page(session, statement, query, QuickReplyOut)


def get_quick_reply(session: Session, actor: Actor, reply_id: UUID) -> QuickReplyOut:
    return QuickReplyOut.model_validate(load_record(session, actor.org_id, QuickReply, reply_id))


def add_starter_quick_replies(session: Session, org_id: UUID) -> None:
    """Give a new organization the replies that suit any business."""
    for fields in _STARTER_REPLIES:
        _save_reply(session, QuickReply(org_id=org_id), fields)


def create_quick_reply(session: Session, actor: Actor, draft: QuickReplyCreate) -> QuickReplyOut:
    actor.require_manager()
    if existing := find_created_record(session, actor.org_id, QuickReply, draft.id):
        return QuickReplyOut.model_validate(existing)
    _require_unused_shortcut(session, actor, draft.id, draft.shortcut)
    return _save_reply(session, QuickReply(id=draft.id, org_id=actor.org_id), draft)


def update_quick_reply(
    session: Session, actor: Actor, reply_id: UUID, update: QuickReplyUpdate
) -> QuickReplyOut:
    actor.require_manager()
    reply = load_record(session, actor.org_id, QuickReply, reply_id, lock=True)
    _require_unused_shortcut(session, actor, reply_id, update.shortcut)
    increment_version(reply, update.version, QuickReplyOut)
    return _save_reply(session, reply, update)


def delete_quick_reply(session: Session, actor: Actor, reply_id: UUID) -> None:
    actor.require_manager()
    session.delete(load_record(session, actor.org_id, QuickReply, reply_id, lock=True))
    publish_removal(session, actor.org_id, "quick_reply", reply_id)


def _require_unused_shortcut(session: Session, actor: Actor, reply_id: UUID, shortcut: str) -> None:
    acquire_advisory_lock(session, f"quick_reply:{actor.org_id}:{shortcut}")
    owner_id = session.scalar(
        select(QuickReply.id).where(
            QuickReply.org_id == actor.org_id, QuickReply.shortcut == shortcut
        )
    )
    if owner_id not in (None, reply_id):
        message = f"{shortcut!r} belongs to quick reply {owner_id}"
        raise InvalidFieldError("shortcut", message, "shortcut_taken")


def _save_reply(session: Session, reply: QuickReply, fields: QuickReplyFields) -> QuickReplyOut:
    reply.shortcut, reply.title, reply.body = fields.shortcut, fields.title, fields.body
    session.add(reply)
    session.flush()
    reply_out = QuickReplyOut.model_validate(reply)
    publish_event(session, reply.org_id, QuickReplyUpdated(data=reply_out))
    return reply_out
