from typing import Literal

from trato.documents.schemas import DocumentOut
from trato.events.schemas import BaseEvent


class DocumentUpdated(BaseEvent):
    type: Literal["document.updated"] = "document.updated"
    record_type: Literal["document"] = "document"
    data: DocumentOut


EVENT_TYPES = [DocumentUpdated]
