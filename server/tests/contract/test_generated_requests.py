"""Schemathesis sends valid and invalid requests to every operation in the OpenAPI file."""

import re

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.storage import find_free_port
from tests.support.api_clients import ApiClient
from tests.support.operations import NEW_ID_FIELDS, OPENAPI_PATH, OPERATIONS
from tests.support.servers import serve_app
from trato.app import create_app

UUID_PATTERN = re.compile(r"[0-9a-f-]{36}", re.IGNORECASE)
OPERATIONS_BY_LABEL = {f"{item.method} {item.path}": item for item in OPERATIONS}

is_thorough = hypothesis.settings.get_current_profile_name() == "thorough"
config = {
    "generation": {
        "deterministic": not is_thorough,
        "max-examples": 50 if is_thorough else 8,
        "with-security-parameters": False,
    },
    "phases": {"coverage": {"enabled": is_thorough}},
    "suppress-health-check": ["all"],
}
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(config))


@pytest.fixture(scope="module")
def base_url(settings):
    with serve_app(create_app(settings), find_free_port()) as server_config:
        yield f"http://127.0.0.1:{server_config.port}"


def replace_generated_ids(value, ids_by_field, field=""):
    """Return `value` with the ids of real records: a random id gets only as far as a 404."""
    if isinstance(value, dict):
        return {
            name: replace_generated_ids(child, ids_by_field, f"{field}.{name}".lstrip("."))
            for name, child in value.items()
        }
    if isinstance(value, list):
        return [replace_generated_ids(item, ids_by_field, field) for item in value]
    if field == "version" and isinstance(value, int):
        return 1
    is_id = isinstance(value, str) and UUID_PATTERN.fullmatch(value)
    return ids_by_field.get(field, value) if is_id else value


@pytest.fixture
def access_token(client, scenario):
    return ApiClient(client, scenario.owner.user).access_token


@schema.parametrize()
def test_response_matches_the_schema_and_is_no_server_error(case, base_url, scenario, access_token):
    operation = OPERATIONS_BY_LABEL[case.operation.label]
    reference_fields = set(operation.list_id_fields()) - NEW_ID_FIELDS
    ids_by_field = {field: operation.get_id(field, scenario.owner) for field in reference_fields}
    case.path_parameters = replace_generated_ids(case.path_parameters, ids_by_field)
    case.query = replace_generated_ids(case.query, ids_by_field)
    case.body = replace_generated_ids(case.body, ids_by_field)

    case.call_and_validate(
        base_url=base_url,
        headers={"Authorization": f"Bearer {access_token}"},
        checks=[not_a_server_error, response_schema_conformance],
    )
