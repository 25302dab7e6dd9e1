import base64
import json

import pytest

from tests.support.crm import build_subject_reference, create_lead, list_invalid_fields

RECORD_ID = "00000000-0000-4000-8000-000000000000"
VALID_TIME = "2026-01-01T00:00:00Z"


def encode_cursor(*values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


def request_history(user, cursor):
    reference = build_subject_reference(create_lead(user))
    return user.get("/activities", params={**reference, "cursor": cursor})


@pytest.mark.parametrize("name", ["Ana\x00", "Ana\ud800", None], ids=ascii)
def test_cursor_with_unstorable_text_is_invalid(agent, name):
    response = agent.get("/leads", params={"cursor": encode_cursor(name, RECORD_ID)})

    assert list_invalid_fields(response) == ["cursor"]


@pytest.mark.parametrize(
    ("time", "sequence"),
    [("0001-01-01T00:00:00+01:00", 1), (VALID_TIME, 2**63)],
)
def test_cursor_with_an_out_of_range_value_is_invalid(agent, time, sequence):
    response = request_history(agent, encode_cursor(time, sequence, RECORD_ID))

    assert list_invalid_fields(response) == ["cursor"]


def test_cursor_with_the_largest_sequence_is_valid(agent):
    response = request_history(agent, encode_cursor(VALID_TIME, 2**63 - 1, RECORD_ID))

    assert response.status_code == 200
