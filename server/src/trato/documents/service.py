"""The organization's document library. Every function requires the `documents` plan feature."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.pagination import Keyset, Page, PageQuery
from trato.core.records import find_created_record, increment_version, load_record
from trato.documents.events import DocumentUpdated
from trato.documents.models import Document
from trato.documents.schemas import DocumentCreate, DocumentFields, DocumentOut, DocumentUpdate
from trato.events.publishing import publish_event, publish_removal
from trato.media.deletion import release_media
from trato.media.models import Media
from trato.media.naming import normalize_file_name, split_extension
from trato.media.service import load_readable_media
from trato.organizations.models import PlanFeature

_BY_FOLDER_AND_NAME = Keyset((Document.folder, Document.name, Document.id))


def list_documents(session: Session, actor: Actor, query: PageQuery) -> Page[DocumentOut]:
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    statement = select(Document).where(Document.org_id == actor.org_id)
    return _BY_FOLDER_AND_NAME.load_page(session, statement, query, DocumentOut)


def get_document(session: Session, actor: Actor, document_id: UUID) -> DocumentOut:
    document = _load_document(session, actor, document_id)
    return DocumentOut.model_validate(document)


def create_document(session: Session, actor: Actor, draft: DocumentCreate) -> DocumentOut:
    """Add a file that `media.uploads.store_upload` has stored."""
    actor.require_manager()
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    if existing := find_created_record(session, actor.org_id, Document, draft.id):
        return DocumentOut.model_validate(existing)
    media = load_readable_media(session, actor, draft.media_id)
    document = Document(id=draft.id, org_id=actor.org_id, media_id=media.id)
    return _save_document(session, document, media, draft)


def update_document(
    session: Session, actor: Actor, document_id: UUID, update: DocumentUpdate
) -> DocumentOut:
    """Rename the document or move it to another folder."""
    actor.require_manager()
    document = _load_document(session, actor, document_id, lock=True)
    increment_version(document, update.version, DocumentOut)
    return _save_document(session, document, document.media, update)


def delete_document(session: Session, actor: Actor, document_id: UUID) -> None:
    """Remove the document from the library. Messages that attached it keep the file."""
    actor.require_manager()
    document = _load_document(session, actor, document_id, lock=True)
    session.delete(document)
    release_media(session, document.media_id)
    publish_removal(session, actor.org_id, "document", document_id)


def _load_document(
    session: Session, actor: Actor, document_id: UUID, *, lock: bool = False
) -> Document:
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    return load_record(session, actor.org_id, Document, document_id, lock=lock)


def _save_document(
    session: Session, document: Document, media: Media, fields: DocumentFields
) -> DocumentOut:
    document.folder = fields.folder
    # A customer who receives the document sees the media's file name.
    document.name = media.file_name = _build_file_name(fields.name, media)
    session.add(document)
    session.flush()
    document_out = DocumentOut.model_validate(document)
    publish_event(session, document.org_id, DocumentUpdated(data=document_out))
    return document_out


def _build_file_name(name: str, media: Media) -> str:
    """Keep the extension of `media`, by which a phone chooses the viewer."""
    _, extension = split_extension(media.file_name)
    if not name.lower().endswith(extension.lower()):
        name += extension
    # In a typed name, such as "Tabela 01/2027", a slash is not a path separator.
    return normalize_file_name(name.replace("/", "-").replace("\\", "-"), media.mime)
