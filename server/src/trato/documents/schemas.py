from datetime import datetime
from uuid import UUID

from pydantic import Field

from trato.core.schemas import InputSchema, InputText, OutputSchema, VersionedUpdate
from trato.media.naming import MAX_FILE_NAME_LENGTH


class DocumentOut(OutputSchema):
    id: UUID
    org_id: UUID
    folder: str
    name: str
    mime: str
    size: int
    blob_url: str = Field(description="A path relative to the API's address.")
    media_id: UUID = Field(description="Attaches the document to a message.")
    version: int
    created_at: datetime


class DocumentFields(InputSchema):
    folder: InputText = Field(min_length=1, max_length=80)
    name: InputText = Field(min_length=1, max_length=MAX_FILE_NAME_LENGTH)


class DocumentCreate(DocumentFields):
    id: UUID
    media_id: UUID


class DocumentUpdate(DocumentFields, VersionedUpdate):
    pass
