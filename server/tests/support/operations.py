"""Builds a valid request for each operation of the OpenAPI file."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.support.user_records import SEARCH_TERM

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
# The fields that hold the id of the record that a request creates.
NEW_ID_FIELDS = {"id", "card.id"}

_DOCUMENT = json.loads(OPENAPI_PATH.read_text())
_VALUES_BY_FIELD = {"version": 1}
_VALUES_BY_TYPE = {
    "string": SEARCH_TERM,
    "integer": 0,
    "boolean": False,
    "date-time": "2030-01-01T12:00:00Z",
    "binary": b"content",
}
# What a valid request needs beyond its schema, by operation id.
_EXTRA_FIELDS = {"send_message": ["media_id"]}
_ID_NAMES = {
    "start_conversation": {"contact_id": "contact_without_conversation_id"},
    "get_subject_profiles": {"ids": "lead_id"},
}


@dataclass(frozen=True)
class Operation:
    """A field is a parameter's name or a dotted path in the body, such as "card.stage_id"."""

    id: str
    method: str
    path: str
    # An object schema for each part of the request: "path", "query", and "json" or "data".
    schemas: dict

    def __str__(self):
        return self.id

    def list_id_fields(self):
        return [field for schema in self.schemas.values() for field in _list_id_fields(schema, "")]

    def list_query_choices(self):
        """Return {name: value} for each value of each enumerated query parameter."""
        properties = self.schemas["query"]["properties"].items()
        return [
            {name: value}
            for name, schema in properties
            for value in _resolve_schema(schema).get("enum", [])
        ]

    def get_id(self, field, records):
        """Return the id that makes `field` valid for the UserRecords `records`."""
        if field in NEW_ID_FIELDS:
            return str(uuid4())
        name = _ID_NAMES.get(self.id, {}).get(field, field)
        record_id = records.ids.get(name) or records.ids.get(name.rpartition(".")[2])
        assert record_id, f"UserRecords.ids needs a record for {field} of {self.id}"
        return record_id

    def build_request(self, records, values=None):
        """Return the arguments of a request with the required fields and `values`, by field."""
        extra_ids = {field: self.get_id(field, records) for field in _EXTRA_FIELDS.get(self.id, [])}
        values = extra_ids | (values or {})
        parts = {
            name: self._build_value(schema, "", records, values)
            for name, schema in self.schemas.items()
        }
        if "file" in parts.get("data", {}):
            parts["files"] = {"file": parts["data"].pop("file")}
        path = self.path.format_map(parts.pop("path"))
        return {"method": self.method, "path": path, "params": parts.pop("query"), **parts}

    def _build_value(self, schema, field, records, values):
        schema = _resolve_schema(schema)
        if schema.get("type") == "array":
            return [self._build_value(schema["items"], field, records, values)]
        if field in values:
            return values[field]
        if "properties" in schema:
            return {
                name: self._build_value(child_schema, child, records, values)
                for name, child, child_schema in _list_properties(schema, field)
                if name in schema.get("required", [])
                or any(f"{item}.".startswith(f"{child}.") for item in values)
            }
        if schema.get("format") == "uuid":
            return self.get_id(field, records)
        if "enum" in schema:
            return schema["enum"][0]
        return _VALUES_BY_FIELD.get(field, _VALUES_BY_TYPE[schema.get("format", schema["type"])])


def _resolve_schema(schema):
    """Follow a reference, and take the first member of a union."""
    if "$ref" in schema:
        return _resolve_schema(_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def _list_properties(schema, field):
    """Return the name, the field and the schema of each property."""
    properties = schema.get("properties", {}).items()
    return [(name, f"{field}.{name}".lstrip("."), child) for name, child in properties]


def _list_id_fields(schema, field):
    schema = _resolve_schema(schema)
    if schema.get("type") == "array":
        return _list_id_fields(schema["items"], field)
    if schema.get("format") == "uuid":
        return [field]
    return [
        id_field
        for _, child, child_schema in _list_properties(schema, field)
        for id_field in _list_id_fields(child_schema, child)
    ]


def _parse_operation(path, method, definition):
    schemas = {}
    for location in ("path", "query"):
        parameters = [item for item in definition.get("parameters", []) if item["in"] == location]
        schemas[location] = {
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        schemas["json" if media_type == "application/json" else "data"] = content["schema"]
    return Operation(definition["operationId"], method.upper(), path, schemas)


OPERATIONS = [
    _parse_operation(path, method, definition)
    for path, definitions in _DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
