"""Access control of every operation in the OpenAPI file. A new operation is covered by default."""

from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.crm import get_error
from tests.support.database import dump_rows
from tests.support.operations import NEW_ID_FIELDS, OPERATIONS
from trato.users.models import User

PUBLIC_OPERATION_IDS = {
    "check_liveness",
    "check_readiness",
    "create_tokens",
    "revoke_session",
    "receive_webhook",
    "verify_webhook_subscription",
}
# The fields that refer to a record that only a conversation's assignee and the managers see.
PRIVATE_FIELDS = {
    "conversation_id",
    "source_conversation_id",
    "message_id",
    "reply_to_message_id",
    "media_id",
}
# These writes succeed without an unknown record, which may have been deleted while they waited.
IGNORED_REFERENCES = {
    ("create_card", "stage_id"),
    ("create_lead", "card.stage_id"),
    ("send_message", "reply_to_message_id"),
}

PROTECTED_OPERATIONS = [item for item in OPERATIONS if item.id not in PUBLIC_OPERATION_IDS]
READ_OPERATIONS = [item for item in PROTECTED_OPERATIONS if item.method == "GET"]
ID_FIELDS = [(item, field) for item in PROTECTED_OPERATIONS for field in item.list_id_fields()]
NEW_IDS = [(item, field) for item, field in ID_FIELDS if field in NEW_ID_FIELDS]
FOREIGN_REFERENCES = [
    *(("other_manager", item, field) for item, field in ID_FIELDS if field not in NEW_ID_FIELDS),
    *(("colleague", item, field) for item, field in ID_FIELDS if field in PRIVATE_FIELDS),
]


def send_request(caller, operation, values=None, records=None):
    """Call `operation` as `caller`, with `values` and otherwise the ids of `records` or its own."""
    return caller.api.send_request(**operation.build_request(records or caller, values))


def list_hidden_values(scenario, caller):
    """Return the owner's texts and ids that `caller` may not see."""
    owner = scenario.owner
    if caller is scenario.colleague:
        return [owner.private_text, owner.ids["message_id"], owner.ids["media_id"]]
    return [owner.private_text, owner.shared_text, str(owner.user.org_id), *owner.ids.values()]


def list_leaked_values(scenario, caller, response):
    """An error may repeat an id of its request."""
    request_text = f"{response.request.url} {response.request.read()}" if response.is_error else ""
    hidden_values = list_hidden_values(scenario, caller)
    return [item for item in hidden_values if item in response.text and item not in request_text]


def list_changed_rows(runtime, previous_rows):
    return sorted(dump_rows(runtime.engine) ^ previous_rows)


def test_every_operation_needs_a_token(client, scenario):
    requests = [item.build_request(scenario.owner) for item in PROTECTED_OPERATIONS]

    responses = [client.request(url=request.pop("path"), **request) for request in requests]

    assert [item.url for item in responses if item.status_code != 401] == []


def test_deactivated_user_reads_only_their_profile(runtime, scenario):
    with runtime.sessions.begin() as session:
        session.execute(update(User).values(is_active=False))

    responses = {item.id: send_request(scenario.owner, item) for item in PROTECTED_OPERATIONS}

    assert [name for name, item in responses.items() if item.status_code != 403] == ["get_profile"]


@pytest.mark.parametrize(("caller_name", "operation", "field"), FOREIGN_REFERENCES, ids=str)
def test_foreign_id_is_treated_as_an_unknown_id(runtime, scenario, caller_name, operation, field):
    caller = getattr(scenario, caller_name)

    response = send_request(caller, operation, {field: operation.get_id(field, scenario.owner)})

    assert list_leaked_values(scenario, caller, response) == []
    changed_rows = list_changed_rows(runtime, scenario.rows)
    if (operation.id, field) in IGNORED_REFERENCES:
        assert response.is_success
        assert not any(item in str(changed_rows) for item in list_hidden_values(scenario, caller))
    else:
        assert changed_rows == []
        unknown_id_response = send_request(caller, operation, {field: str(uuid4())})
        assert response.status_code == unknown_id_response.status_code
        # The id is the only reason for the refusal.
        assert send_request(caller, operation, {field: operation.get_id(field, caller)}).is_success


@pytest.mark.parametrize(("operation", "field"), NEW_IDS, ids=str)
def test_create_cannot_reuse_the_id_of_another_organization(runtime, scenario, operation, field):
    values = {field: str(uuid4())}
    send_request(scenario.owner, operation, values).raise_for_status()
    rows = dump_rows(runtime.engine)

    response = send_request(scenario.other_manager, operation, values)

    assert get_error(response) == (409, "id_conflict")
    assert response.json()["current"] is None
    assert list_changed_rows(runtime, rows) == []


def test_another_organization_cannot_repeat_the_owners_requests(runtime, scenario):
    caller, owner = scenario.other_manager, scenario.owner

    responses = [send_request(caller, item, records=owner) for item in PROTECTED_OPERATIONS]

    assert [item.url for item in responses if list_leaked_values(scenario, caller, item)] == []
    assert str(owner.user.org_id) not in str(list_changed_rows(runtime, scenario.rows))


@pytest.mark.parametrize("caller_name", ["other_manager", "colleague"])
def test_no_read_returns_a_hidden_value(scenario, caller_name):
    caller = getattr(scenario, caller_name)

    responses = [
        send_request(caller, operation, query, records)
        for operation in READ_OPERATIONS
        for query in [{}, *operation.list_query_choices()]
        for records in (caller, scenario.owner)
    ]

    assert [item.url for item in responses if list_leaked_values(scenario, caller, item)] == []


def test_the_same_reads_return_every_hidden_value_to_the_owner(scenario):
    responses = [send_request(scenario.owner, item).raise_for_status() for item in READ_OPERATIONS]

    text = "".join(response.text for response in responses)
    hidden_values = list_hidden_values(scenario, scenario.other_manager)
    assert [item for item in hidden_values if item not in text] == []
