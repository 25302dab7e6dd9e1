"""The organization's document library. Every function requires the `documents` plan feature."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.errors import ConflictError, NotFoundError
from trato.core.pagination import Keyset, Page, PageQuery
from trato.documents.events import DocumentUpdated
from trato.documents.models import Document
from trato.documents.schemas import DocumentCreate, DocumentFields, DocumentOut, DocumentUpdate
from trato.events.publishing import publish_event, publish_removal
from trato.media.deletion import release_media
from trato.media.models import Media
from trato.media.naming import normalize_file_name, split_extension
from trato.media.service import load_readable_media
from trato.media.urls import build_media_url
from trato.organizations.models import PlanFeature

_BY_FOLDER_AND_NAME = Keyset((Document.folder, Document.name, Document.id))


def list_documents(session: Session, actor: Actor, query: PageQuery) -> Page[DocumentOut]:
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    statement = select(Document).where(Document.org_id == actor.org_id)
    documents = session.scalars(_BY_FOLDER_AND_NAME.restrict_to_page(statement, query))
    items = [_serialize_document(document, document.media) for document in documents]
    return _BY_FOLDER_AND_NAME.build_page(items, query)


def get_document(session: Session, actor: Actor, document_id: UUID) -> DocumentOut:
    document = _load_document(session, actor, document_id)
    return _serialize_document(document, document.media)


def create_document(session: Session, actor: Actor, draft: DocumentCreate) -> DocumentOut:
    """Add a file that `media.uploads.store_upload` has stored."""
    actor.require_manager()
    actor.require_plan_feature(PlanFeature.DOCUMENTS)
    if existing := session.get(Document, draft.id):
        if existing.org_id != actor.org_id:
            raise ConflictError("id_conflict", f"id {draft.id} belongs to another record")
        return _serialize_document(existing, existing.media)
    media = load_readable_media(session, actor, draft.media_id)
    document = Document(id=draft.id, org_id=actor.org_id, media_id=media.id)
    return _save_document(session, document, media, draft)


def update_document(
    session: Session, actor: Actor, document_id: UUID, update: DocumentUpdate
) -> DocumentOut:
    """Rename the document or move it to another folder."""
    actor.require_manager()
    document = _load_document(session, actor, document_id, lock=True)
    if document.version != update.version:
        raise ConflictError(
            "version_conflict",
            f"version must be {document.version}, got {update.version}",
            _serialize_document(document, document.media),
        )
    document.version += 1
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
    statement = select(Document).where(Document.id == document_id, Document.org_id == actor.org_id)
    document = session.scalar(statement.with_for_update(of=Document) if lock else statement)
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def _save_document(
    session: Session, document: Document, media: Media, fields: DocumentFields
) -> DocumentOut:
    document.folder = fields.folder
    # A customer who receives the document sees the media's file name.
    document.name = media.file_name = _build_file_name(fields.name, media)
    session.add(document)
    session.flush()
    document_out = _serialize_document(document, media)
    publish_event(session, document.org_id, DocumentUpdated(data=document_out))
    return document_out


def _build_file_name(name: str, media: Media) -> str:
    """Keep the extension of `media`, by which a phone chooses the viewer."""
    _, extension = split_extension(media.file_name)
    if not name.lower().endswith(extension.lower()):
        name += extension
    # In a typed name, such as "Tabela 01/2027", a slash is not a path separator.
    return normalize_file_name(name.replace("/", "-").replace("\\", "-"), media.mime)


def _serialize_document(document: Document, media: Media) -> DocumentOut:
    return DocumentOut(
        id=document.id,
        org_id=document.org_id,
        folder=document.folder,
        name=document.name,
        mime=media.mime,
        size=media.size,
        blob_url=build_media_url(media.id),
        media_id=media.id,
        version=document.version,
        created_at=document.created_at,
    )
