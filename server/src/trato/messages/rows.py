"""Reads messages as the API returns them, without loading entities."""

from types import SimpleNamespace
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, lazyload

from trato.core.records import RecordT
from trato.core.rows import list_schema_columns, validate_rows
from trato.media.models import Media
from trato.messages.models import MediaProperties, Message
from trato.messages.schemas import MessageOut

MessageOutT = TypeVar("MessageOutT", bound=MessageOut)

MESSAGE_COLUMNS = [*list_schema_columns(Message, MessageOut), Message.reply_to_message_id]


class _MessageRow(MediaProperties, SimpleNamespace):
    pass


def serialize_message_rows(
    session: Session, rows: list[dict[str, Any]], schema: type[MessageOutT]
) -> list[MessageOutT]:
    """Serialize `rows`, which have MESSAGE_COLUMNS and the fields that `schema` adds."""
    media_by_id = _load_by_id(session, Media, {row["media_id"] for row in rows})
    quotes_by_id = _load_by_id(session, Message, {row["reply_to_message_id"] for row in rows})
    for row in rows:
        row["media"] = media_by_id.get(row["media_id"])
        row["reply_to"] = quotes_by_id.get(row["reply_to_message_id"])
    return validate_rows(schema, [_MessageRow(**row) if row["media"] else row for row in rows])


def _load_by_id(
    session: Session, model: type[RecordT], nullable_ids: set[UUID | None]
) -> dict[UUID, RecordT]:
    if not (ids := nullable_ids - {None}):
        return {}
    statement = select(model).where(model.id.in_(ids)).options(lazyload("*"))
    return {record.id: record for record in session.scalars(statement)}
