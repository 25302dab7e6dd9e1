from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.core.errors import InvalidFieldError
from trato.core.pagination import Keyset, Page
from trato.core.records import load_record
from trato.message_templates.events import publish_template
from trato.message_templates.models import MessageTemplate, TemplateStatus
from trato.message_templates.schemas import TemplateOut, TemplateQuery, TemplateVariable

_BY_NAME = Keyset((MessageTemplate.name, MessageTemplate.id))


def list_templates(session: Session, actor: Actor, query: TemplateQuery) -> Page[TemplateOut]:
    statement = select(MessageTemplate).filter_by(
        org_id=actor.org_id, status=TemplateStatus.APPROVED, **query.get_filters("channel_id")
    )
    return _BY_NAME.load_page(session, statement, query, TemplateOut)


def set_parameter_variables(
    session: Session,
    actor: Actor,
    template_id: UUID,
    variables_by_key: Mapping[str, TemplateVariable | None],
) -> TemplateOut:
    """Set the variable that prefills each given text parameter. None removes the mapping."""
    actor.require_manager()
    template = load_record(session, actor.org_id, MessageTemplate, template_id, lock=True)
    parameters = TemplateOut.model_validate(template).parameters
    text_keys = {parameter.key for parameter in parameters if not parameter.is_media}
    if unknown_keys := variables_by_key.keys() - text_keys:
        raise InvalidFieldError("variables", f"{sorted(unknown_keys)} are not text parameter keys")
    for parameter in parameters:
        parameter.variable = variables_by_key.get(parameter.key, parameter.variable)
    template.parameters = [parameter.model_dump(mode="json") for parameter in parameters]
    publish_template(session, template)
    return TemplateOut.model_validate(template)
