from tests.support.crm import (
    build_subject_reference,
    create_note,
    get_error,
    list_invalid_fields,
    patch_record,
    post_record,
)
from tests.support.times import get_past_time


def test_only_author_edits_note(agent, manager, lead):
    response = patch_record(manager, "/notes", create_note(agent, lead), body="Outro texto")

    assert get_error(response) == (403, "author_required")


def test_only_author_deletes_note(agent, manager, lead):
    response = manager.delete(f"/notes/{create_note(agent, lead)['id']}")

    assert get_error(response) == (403, "author_required")


def test_queued_note_is_ordered_by_time_of_writing(agent, lead):
    current = create_note(agent, lead)
    queued = create_note(agent, lead, created_at=get_past_time(hours=3).isoformat())

    assert agent.list_items("/notes", subject_id=lead["id"]) == [current, queued]


def test_body_over_5000_characters_is_invalid(agent, lead):
    response = post_record(agent, "/notes", **build_subject_reference(lead), body="a" * 5001)

    assert list_invalid_fields(response) == ["body"]
