from typing import Literal

from sqlalchemy.orm import Session

from trato.events.publishing import publish_event, publish_removal
from trato.events.schemas import BaseEvent
from trato.message_templates.models import MessageTemplate, TemplateStatus
from trato.message_templates.schemas import TemplateOut


class TemplateUpdated(BaseEvent):
    type: Literal["template.updated"] = "template.updated"
    record_type: Literal["template"] = "template"
    data: TemplateOut


EVENT_TYPES = [TemplateUpdated]


def publish_template(session: Session, template: MessageTemplate) -> None:
    """The app caches only approved templates, so any other status is published as a removal."""
    session.flush()
    if template.status == TemplateStatus.APPROVED:
        event = TemplateUpdated(data=TemplateOut.model_validate(template))
        publish_event(session, template.org_id, event)
    else:
        publish_removal(session, template.org_id, "template", template.id)
