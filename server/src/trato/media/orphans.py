"""Deletes objects that have no row, which a crash between the two writes leaves behind."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.media.models import Media
from trato.media.object_store import use_object_store
from trato.organizations.models import Organization

# The row of a newer object may not be committed yet.
ORPHAN_RETENTION = timedelta(days=7)


def delete_orphan_objects(runtime: Runtime) -> None:
    """Only the prefixes of this database's organizations are listed; other objects are kept."""
    with runtime.sessions() as session:
        org_ids = session.scalars(select(Organization.id)).all()
    for org_id in org_ids:
        _delete_organization_orphans(runtime, org_id)


def _delete_organization_orphans(runtime: Runtime, org_id: UUID) -> None:
    cutoff_time = get_current_time() - ORPHAN_RETENTION
    with runtime.sessions() as session:
        referenced_keys = _load_object_keys(session, org_id)
    with use_object_store(runtime.settings) as store:
        for batch in store.list(str(org_id)):
            for item in batch:
                if item["last_modified"] < cutoff_time and item["path"] not in referenced_keys:
                    store.delete(item["path"])


def _load_object_keys(session: Session, org_id: UUID) -> set[str | None]:
    rows = session.execute(select(Media.object_key, Media.thumbnail_key).filter_by(org_id=org_id))
    return {key for row in rows for key in row}
