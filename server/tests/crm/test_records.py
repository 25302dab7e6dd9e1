"""The behavior that every editable CRM record shares."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.support.crm import (
    build_subject_reference,
    create_company,
    create_contact,
    get_error,
    list_invalid_fields,
    patch_record,
    post_record,
)


@dataclass
class RecordCase:
    path: str
    event_type: str
    fields: dict
    change: dict


@pytest.fixture(params=["contacts", "companies", "leads", "cards", "notes", "follow-ups"])
def case(request, board, lead):
    subject = build_subject_reference(lead)
    follow_up = {**subject, "title": "Ligar", "due_at": "2030-01-01T12:00:00Z"}
    arguments = {
        "contacts": ("contact.updated", {"name": "Ana", "tags": ["vip"]}, {"name": "Bia"}),
        "companies": ("company.updated", {"name": "Alfa", "tags": ["vip"]}, {"name": "Beta"}),
        "leads": ("lead.updated", {"name": "Ana", "tags": ["vip"]}, {"name": "Bia"}),
        "cards": ("card.updated", {**subject, "pipeline_id": board.id}, {"value_cents": 100}),
        "notes": ("note.updated", {**subject, "body": "Antes"}, {"body": "Depois"}),
        "follow-ups": ("followup.updated", follow_up, {"title": "Visitar"}),
    }
    return RecordCase(f"/{request.param}", *arguments[request.param])


@pytest.fixture
def record(agent, case):
    return agent.create_record(case.path, **case.fields)


def test_get_list_and_event_return_created_record_to_colleague(second_agent, case, record, lead):
    assert second_agent.get_json(f"{case.path}/{record['id']}") == record
    assert record in second_agent.list_items(case.path, subject_id=lead["id"])
    assert second_agent.list_event_data(case.event_type)[-1] == record


def test_replayed_create_keeps_later_update(agent, case, record):
    updated = patch_record(agent, case.path, record, **case.change).json()

    assert agent.create_record(case.path, id=record["id"], **case.fields) == updated


def test_update_changes_only_given_fields_and_version(agent, case, record):
    updated = patch_record(agent, case.path, record, **case.change).json()

    ignored = {"updated_at": None}
    assert updated | ignored == record | case.change | {"version": 2} | ignored
    assert agent.list_event_data(case.event_type)[-1] == updated


def test_stale_version_conflicts_with_current_record(agent, case, record):
    current = patch_record(agent, case.path, record, **case.change).json()

    response = patch_record(agent, case.path, record, **case.change)

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["current"] == current


def test_replayed_update_is_applied_once(agent, case, record):
    options = {"json": {"version": 1, **case.change}, "headers": {"Idempotency-Key": str(uuid4())}}

    responses = [agent.patch(f"{case.path}/{record['id']}", **options) for _ in range(2)]

    assert [response.json()["version"] for response in responses] == [2, 2]


def test_required_field_cannot_become_null(agent, case, record):
    response = patch_record(agent, case.path, record, **dict.fromkeys(case.change))

    assert list_invalid_fields(response) == list(case.change)


def test_other_organization_cannot_read_record(other_manager, case, record, lead):
    assert other_manager.get(f"{case.path}/{record['id']}").status_code == 404
    assert other_manager.list_items(case.path, subject_id=lead["id"]) == []
    assert post_record(other_manager, case.path, id=record["id"], **case.fields).is_client_error


def test_other_organization_cannot_change_record(agent, other_manager, case, record):
    patch_record(other_manager, case.path, record, **case.change)
    other_manager.delete(f"{case.path}/{record['id']}")

    assert agent.get_json(f"{case.path}/{record['id']}") == record


@pytest.mark.parametrize("case", ["cards", "notes", "follow-ups"], indirect=True)
def test_delete_publishes_removal_and_can_be_repeated(agent, case, record):
    path = f"{case.path}/{record['id']}"

    assert [agent.delete(path).status_code for _ in range(2)] == [204, 204]
    assert agent.get(path).status_code == 404
    assert agent.list_event_data("record.removed")[0]["id"] == record["id"]


@pytest.mark.parametrize(
    ("path", "field_name", "create_reference"),
    [
        ("/contacts", "company_id", create_company),
        ("/leads", "company_id", create_company),
        ("/leads", "contact_id", create_contact),
    ],
)
def test_reference_to_other_organization_is_invalid(
    agent, other_manager, path, field_name, create_reference
):
    reference = {field_name: create_reference(other_manager)["id"]}

    assert list_invalid_fields(post_record(agent, path, name="Ana", **reference)) == [field_name]
