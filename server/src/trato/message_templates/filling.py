"""Fills a template's parameters, for the thread and for the request to WhatsApp."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote
from uuid import UUID

from sqlalchemy.orm import Session

from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.records import find_record
from trato.message_templates.models import MessageTemplate, TemplateStatus
from trato.message_templates.parsing import PLACEHOLDER_PATTERN
from trato.message_templates.schemas import TemplateDefinition, TemplateParameter
from trato.messages.details import SentTemplate
from trato.messages.models import MessageKind

_MAX_LENGTHS = {"header": 60, "body": 1024, "button": 2000}


@dataclass(frozen=True)
class FilledTemplate:
    body: str
    details: SentTemplate
    # The `template` object of the send request, without the media header.
    request: dict[str, Any]


def load_sendable_template(
    session: Session, org_id: UUID, channel_id: UUID, template_id: UUID
) -> TemplateDefinition:
    template = find_record(session, org_id, MessageTemplate, template_id)
    if (
        template is None
        or template.channel_id != channel_id
        or template.status != TemplateStatus.APPROVED
        or template.unsupported_reason
    ):
        raise ConflictError(
            "template_unavailable", f"template {template_id} cannot be sent on channel {channel_id}"
        )
    return TemplateDefinition.model_validate(template)


def fill_template(
    template: TemplateDefinition, raw_values: Mapping[str, str], header_kind: MessageKind | None
) -> FilledTemplate:
    """`header_kind` is the kind of the attached media, which must be that of the header."""
    expected_kind = next((item.kind for item in template.parameters if item.is_media), None)
    if header_kind != expected_kind:
        detail = f"the template's media header is {expected_kind}, got {header_kind}"
        raise InvalidFieldError("media_id", detail, "template_media_mismatch")
    parameters = [item for item in template.parameters if not item.is_media]
    # WhatsApp rejects line breaks, tabs and runs of spaces in a value.
    values = {item.key: " ".join(raw_values.get(item.key, "").split()) for item in parameters}
    for parameter in parameters:
        if not values[parameter.key]:
            field = f"template.values.{parameter.key}"
            raise InvalidFieldError(field, "is required", "template_parameter_required")
        _check_length(parameter.component, values[parameter.key])
    return FilledTemplate(
        body=_render_text("body", template.body, values),
        details=SentTemplate(
            name=template.name,
            header=template.header and _render_text("header", template.header, values),
            footer=template.footer,
            buttons=template.buttons,
        ),
        request={
            "name": template.name,
            "language": {"code": template.language},
            "components": _build_components(parameters, values),
        },
    )


def _render_text(component: str, text: str, values: Mapping[str, str]) -> str:
    rendered = PLACEHOLDER_PATTERN.sub(lambda match: values[f"{component}.{match[1]}"], text)
    _check_length(component, rendered)
    return rendered


def _check_length(component: str, text: str) -> None:
    if len(text) > _MAX_LENGTHS[component]:
        raise InvalidFieldError(
            "template.values",
            f"the {component} must have at most {_MAX_LENGTHS[component]} characters, "
            f"got {len(text)}",
            "text_too_long",
        )


def _build_components(
    parameters: list[TemplateParameter], values: Mapping[str, str]
) -> list[dict[str, Any]]:
    components: list[dict[str, Any]] = []
    for component in ("header", "body"):
        texts = [
            _build_text_parameter(item, values[item.key])
            for item in parameters
            if item.component == component
        ]
        if texts:
            components.append({"type": component, "parameters": texts})
    buttons = (item for item in parameters if item.component == "button")
    return components + [_build_button(item, values[item.key]) for item in buttons]


def _build_text_parameter(parameter: TemplateParameter, value: str) -> dict[str, str]:
    name = {} if parameter.name.isdigit() else {"parameter_name": parameter.name}
    return {"type": "text", "text": value, **name}


def _build_button(parameter: TemplateParameter, value: str) -> dict[str, Any]:
    if parameter.kind == "coupon_code":
        sub_type, content = "copy_code", {"type": "coupon_code", "coupon_code": value}
    else:
        sub_type, content = "url", {"type": "text", "text": quote(value, safe="/?&=%#")}
    index = int(parameter.name)
    return {"type": "button", "sub_type": sub_type, "index": index, "parameters": [content]}
