"""Loading, idempotent creation and versioned updates of an organization's records."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from trato.core.errors import ConflictError, InvalidFieldError, NotFoundError
from trato.core.orm import TenantModel
from trato.core.schemas import OutputSchema, VersionedUpdate
from trato.idempotency.models import Tombstone

RecordT = TypeVar("RecordT", bound=TenantModel)

_ACQUIRE_ADVISORY_LOCK = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0))
)
_SELECT_TOMBSTONE = select(Tombstone.id).filter_by(
    org_id=bindparam("org_id"), record_id=bindparam("record_id")
)


class Versioned:
    """Mixin of an editable record."""

    version: Mapped[int] = mapped_column(default=1)


def find_record(
    session: Session, org_id: UUID, model: type[RecordT], record_id: UUID, *, lock: bool = False
) -> RecordT | None:
    parameters = {"org_id": org_id, "record_id": record_id}
    record: RecordT | None = session.scalar(_select_record(model, lock=lock), parameters)
    return record


@cache
def _select_record(model: type[TenantModel], *, lock: bool) -> Select[Any]:
    statement = select(model).filter_by(org_id=bindparam("org_id"), id=bindparam("record_id"))
    if lock:
        statement = statement.with_for_update(of=model, key_share=True)
    return statement.execution_options(populate_existing=True, prepare=True)


def load_record(
    session: Session, org_id: UUID, model: type[RecordT], record_id: UUID, *, lock: bool = False
) -> RecordT:
    record = find_record(session, org_id, model, record_id, lock=lock)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


def require_reference(
    session: Session, org_id: UUID, model: type[TenantModel], record_id: object, field_name: str
) -> None:
    """Raise InvalidFieldError if `record_id` is set and the organization has no such record."""
    if isinstance(record_id, UUID) and not find_record(session, org_id, model, record_id):
        raise InvalidFieldError(field_name, f"{model.__name__} {record_id} was not found")


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Serialize the transactions that are about to insert a row with the unique value `key`."""
    session.execute(_ACQUIRE_ADVISORY_LOCK, {"key": key})


def find_created_record(
    session: Session, org_id: UUID, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier or concurrent create with `record_id` stored, if any."""
    acquire_advisory_lock(session, str(record_id))
    record = session.get(model, record_id)
    if record is None:
        require_no_tombstone(session, org_id, record_id)
    elif record.org_id != org_id:
        raise ConflictError("id_conflict", f"id {record_id} belongs to another record")
    return record


def require_no_tombstone(session: Session, org_id: UUID, record_id: UUID) -> None:
    """Refuse a create that is replayed after its record was deleted."""
    if session.scalar(_SELECT_TOMBSTONE, {"org_id": org_id, "record_id": record_id}):
        raise ConflictError("record_deleted", f"the record with id {record_id} was deleted")


def increment_version(
    record: Versioned, expected_version: int, output_schema: type[OutputSchema]
) -> None:
    """Accept one write to the locked `record`, or raise ConflictError with its current state."""
    if record.version != expected_version:
        raise ConflictError(
            "version_conflict",
            f"version must be {record.version}, got {expected_version}",
            output_schema.model_validate(record),
        )
    record.version += 1


def apply_update(
    record: Versioned, update: VersionedUpdate, output_schema: type[OutputSchema]
) -> None:
    """Copy the fields that the request set to the locked `record`."""
    increment_version(record, update.version, output_schema)
    for field_name, value in update.model_dump(exclude={"version"}).items():
        setattr(record, field_name, value)
