"""Checks a sent template against its listed definition."""

import re

from dev.fakes.graph_api.errors import GraphApiError
from dev.fakes.graph_api.state import FakeGraphApi
from dev.webhook_payloads import Payload

# The (type, parameter_name) of each parameter, by component.
_Signature = dict[str, list[tuple[str, str | None]]]


def validate_template(graph_api: FakeGraphApi, sent: Payload) -> None:
    key = (sent["name"], sent["language"]["code"], "APPROVED")
    matches = [
        item
        for item in graph_api.templates
        if (item["name"], item["language"], item["status"]) == key
    ]
    if not matches:
        raise GraphApiError(132001, "Template name does not exist in the translation")
    signature: _Signature = {}
    for component in sent.get("components", []):
        name = component["type"]
        if name == "button":
            name = f"{component['sub_type']}.{component['index']}"
        signature[name] = [_validate_parameter(graph_api, item) for item in component["parameters"]]
    if signature != _build_expected_signature(matches[0]):
        raise GraphApiError(132000, "The parameters do not match the template")


def _validate_parameter(graph_api: FakeGraphApi, parameter: Payload) -> tuple[str, str | None]:
    parameter_type = parameter["type"]
    value = parameter[parameter_type]
    if isinstance(value, dict):
        is_valid = graph_api.has_upload(value.get("id"), parameter_type)
    else:
        is_valid = bool(value) and not re.search(r"[\n\t]| {5}", value)
    if not is_valid:
        raise GraphApiError(132018, f"Invalid {parameter_type} parameter")
    return parameter_type, parameter.get("parameter_name")


def _build_expected_signature(template: Payload) -> _Signature:
    signature: _Signature = {}
    for component in template["components"]:
        component_name = component["type"].lower()
        if component.get("format", "TEXT") != "TEXT":
            signature[component_name] = [(component["format"].lower(), None)]
        elif names := dict.fromkeys(re.findall(r"{{(\w+)}}", component.get("text", ""))):
            signature[component_name] = [
                ("text", None if name.isdigit() else name) for name in names
            ]
        for index, button in enumerate(component.get("buttons", [])):
            if "{{" in button.get("url", ""):
                signature[f"url.{index}"] = [("text", None)]
            elif button["type"] == "COPY_CODE":
                signature[f"copy_code.{index}"] = [("coupon_code", None)]
    return signature
