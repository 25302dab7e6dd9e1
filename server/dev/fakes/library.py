"""Lets acceptance tests create what a manager creates in the console."""

from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import create_actor
from dev.documents import add_document, build_pdf
from trato.auth.actor import Actor
from trato.core.dependencies import CurrentRuntime
from trato.documents.schemas import DocumentFields, DocumentOut
from trato.quick_replies.schemas import QuickReplyCreate, QuickReplyFields, QuickReplyOut
from trato.quick_replies.service import create_quick_reply
from trato.users.models import Role, User

router = APIRouter(prefix="/tenants/{org_id}")


class DocumentRequest(DocumentFields):
    # The file's content. By default it is a generated PDF.
    text: str | None = None


@router.post("/quick-replies")
def add_tenant_quick_reply(
    runtime: CurrentRuntime, org_id: UUID, request: QuickReplyFields
) -> QuickReplyOut:
    draft = QuickReplyCreate(id=uuid4(), **request.model_dump())
    with runtime.sessions.begin() as session:
        return create_quick_reply(session, _create_manager_actor(session, org_id), draft)


@router.post("/documents")
def add_tenant_document(
    runtime: CurrentRuntime, org_id: UUID, request: DocumentRequest
) -> DocumentOut:
    content = build_pdf(request.name, []) if request.text is None else request.text.encode()
    with runtime.sessions.begin() as session:
        manager = _create_manager_actor(session, org_id)
        return add_document(session, manager, request.folder, request.name, content)


def _create_manager_actor(session: Session, org_id: UUID) -> Actor:
    managers = select(User).where(User.org_id == org_id, User.role == Role.MANAGER)
    return create_actor(session, session.scalars(managers.limit(1)).one())
