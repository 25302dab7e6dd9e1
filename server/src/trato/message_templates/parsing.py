"""Reads a template from WhatsApp's listing."""

import re

from trato.message_templates.models import TemplateStatus, TemplateUnsupportedReason
from trato.message_templates.schemas import (
    ParameterComponent,
    ParameterKind,
    TemplateDefinition,
    TemplateParameter,
    TemplateVariable,
)
from trato.providers.payloads import PayloadNode

PLACEHOLDER_PATTERN = re.compile(r"\{\{\s*(\w+)\s*\}\}", re.ASCII)

_STATUSES = {
    "APPROVED": TemplateStatus.APPROVED,
    "PENDING": TemplateStatus.PENDING,
    "IN_APPEAL": TemplateStatus.PENDING,
    "PAUSED": TemplateStatus.PENDING,
}
_MEDIA_KINDS: dict[str, ParameterKind] = {"IMAGE": "image", "VIDEO": "video", "DOCUMENT": "file"}
_STATIC_BUTTON_TYPES = {"URL", "QUICK_REPLY", "PHONE_NUMBER", "VOICE_CALL"}
_DEFAULT_VARIABLES = {
    "nome": TemplateVariable.CONTACT_FIRST_NAME,
    "primeiro_nome": TemplateVariable.CONTACT_FIRST_NAME,
    "first_name": TemplateVariable.CONTACT_FIRST_NAME,
    "nome_cliente": TemplateVariable.CONTACT_NAME,
    "customer_name": TemplateVariable.CONTACT_NAME,
    "atendente": TemplateVariable.AGENT_NAME,
    "vendedor": TemplateVariable.AGENT_NAME,
    "agent_name": TemplateVariable.AGENT_NAME,
}


def parse_template(listed: PayloadNode) -> TemplateDefinition | None:
    name, language = listed.get_text("name"), listed.get_text("language")
    if not name or not language:
        return None
    template = TemplateDefinition(
        name=name,
        language=language,
        status=_STATUSES.get(_get_enum(listed, "status"), TemplateStatus.REJECTED),
        category=_get_enum(listed, "category").lower() or None,
    )
    for component in listed.get_items("components"):
        _add_component(template, component)
    if template.category == "authentication":
        template.unsupported_reason = TemplateUnsupportedReason.AUTHENTICATION
    return template


def _add_component(template: TemplateDefinition, component: PayloadNode) -> None:
    match _get_enum(component, "type"):
        case "HEADER":
            _add_header(template, component)
        case "BODY":
            template.body = component.get_text("text") or ""
            template.parameters += _parse_text_parameters("body", component)
        case "FOOTER":
            template.footer = component.get_text("text")
        case "BUTTONS":
            for index, button in enumerate(component.get_items("buttons")):
                _add_button(template, str(index), button)
        case _:
            template.unsupported_reason = TemplateUnsupportedReason.UNSUPPORTED_COMPONENT


def _add_header(template: TemplateDefinition, header: PayloadNode) -> None:
    header_format = _get_enum(header, "format")
    if header_format == "TEXT":
        template.header = header.get_text("text")
        template.parameters += _parse_text_parameters("header", header)
    elif header_format in _MEDIA_KINDS:
        template.parameters.append(_build_parameter("header", "media", _MEDIA_KINDS[header_format]))
    elif header_format == "LOCATION":
        template.unsupported_reason = TemplateUnsupportedReason.LOCATION_HEADER
    else:
        template.unsupported_reason = TemplateUnsupportedReason.UNSUPPORTED_COMPONENT


def _add_button(template: TemplateDefinition, index: str, button: PayloadNode) -> None:
    button_type = _get_enum(button, "type")
    example = button.get_first_item("example").get_text() or button.get_text("example")
    template.buttons.append(button.get_text("text") or "")
    url_prefix, placeholder_start, _ = (button.get_text("url") or "").partition("{{")
    if button_type == "URL" and placeholder_start:
        example = example and example.removeprefix(url_prefix)
        template.parameters.append(_build_parameter("button", index, "url_suffix", example))
    elif button_type == "COPY_CODE":
        template.parameters.append(_build_parameter("button", index, "coupon_code", example))
    elif button_type not in _STATIC_BUTTON_TYPES:
        template.unsupported_reason = TemplateUnsupportedReason.UNSUPPORTED_BUTTON


def _parse_text_parameters(
    component_name: ParameterComponent, component: PayloadNode
) -> list[TemplateParameter]:
    names = list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(component.get_text("text") or "")))
    # Positional values are sent in numeric order, wherever the text has their placeholders.
    if all(name.isdigit() for name in names):
        names.sort(key=int)
    examples = _parse_examples(component_name, component.get_child("example"))
    return [_build_parameter(component_name, name, "text", examples.get(name)) for name in names]


def _parse_examples(component_name: str, example: PayloadNode) -> dict[str | None, str | None]:
    if named := example.get_items(f"{component_name}_text_named_params"):
        return {item.get_text("param_name"): item.get_text("example") for item in named}
    positional = example.get_items("header_text") or example.get_first_item("body_text").get_items()
    return {str(number): item.get_text() for number, item in enumerate(positional, start=1)}


def _build_parameter(
    component: ParameterComponent, name: str, kind: ParameterKind, example: str | None = None
) -> TemplateParameter:
    return TemplateParameter(
        key=f"{component}.{name}",
        component=component,
        name=name,
        kind=kind,
        variable=_DEFAULT_VARIABLES.get(name),
        example=example,
    )


def _get_enum(node: PayloadNode, key: str) -> str:
    return (node.get_text(key) or "").upper()
