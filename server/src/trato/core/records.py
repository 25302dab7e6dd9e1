"""Loading, idempotent creation and versioned updates of an organization's records."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Insert, Select, Update, bindparam, exists, func, insert, select
from sqlalchemy.orm import Mapped, Session, make_transient_to_detached, mapped_column
from sqlalchemy.orm.attributes import set_committed_value

from trato.core.errors import ConflictError, InvalidFieldError, NotFoundError
from trato.core.orm import TenantModel
from trato.core.rows import ColumnSelect, fetch_rows
from trato.core.schemas import OutputSchema, VersionedUpdate
from trato.idempotency.models import Tombstone

RecordT = TypeVar("RecordT", bound=TenantModel)

_ACQUIRE_ADVISORY_LOCK = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0))
).execution_options(prepare=True)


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
    fetch_rows(session, _ACQUIRE_ADVISORY_LOCK, {"key": key})


def find_created_record(
    session: Session, org_id: UUID, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier or concurrent create with `record_id` stored, if any."""
    acquire_advisory_lock(session, str(record_id))
    is_stored = check_create_id(session, org_id, record_id, model)
    return load_record(session, org_id, model, record_id) if is_stored else None


def check_create_id(
    session: Session, org_id: UUID, record_id: UUID, *models: type[TenantModel]
) -> bool:
    """Return whether the organization has a record with `record_id` among `models`.

    Raise ConflictError if that record was deleted, or belongs to another organization.
    """
    parameters = {"org_id": org_id, "record_id": record_id}
    stored_org_id, has_tombstone = fetch_rows(session, _select_id_usage(models), parameters).one()
    if stored_org_id not in (None, org_id):
        raise ConflictError("id_conflict", f"id {record_id} belongs to another record")
    if stored_org_id is None and has_tombstone:
        raise ConflictError("record_deleted", f"the record with id {record_id} was deleted")
    return stored_org_id is not None


@cache
def _select_id_usage(models: tuple[type[TenantModel], ...]) -> ColumnSelect:
    stored_org_ids = (
        select(model.org_id).filter_by(id=bindparam("record_id")).scalar_subquery()
        for model in models
    )
    has_tombstone = exists().where(
        Tombstone.org_id == bindparam("org_id"), Tombstone.record_id == bindparam("record_id")
    )
    return select(func.coalesce(*stored_org_ids), has_tombstone).execution_options(prepare=True)


def insert_record(session: Session, record: TenantModel) -> None:
    """Insert `record` now and add it to `session`, in about two thirds of the time of a flush."""
    columns = record.__table__.columns
    fields = {name: value for name, value in vars(record).items() if name in columns}
    write_record(session, record, _build_insert(type(record)), fields)
    make_transient_to_detached(record)
    session.add(record)


@cache
def _build_insert(model: type[TenantModel]) -> Insert:
    loaded_columns = (column for column in model.__table__.columns if not column.computed)
    return insert(model).returning(*loaded_columns).execution_options(prepare=True)


def write_record(
    session: Session, record: TenantModel, statement: Insert | Update, parameters: dict[str, Any]
) -> None:
    """Execute `statement` after the pending changes, and copy the returned columns to `record`."""
    session.flush()
    for name, value in session.connection().execute(statement, parameters).one()._asdict().items():
        set_committed_value(record, name, value)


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
