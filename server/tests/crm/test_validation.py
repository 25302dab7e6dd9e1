from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from tests.support.crm import (
    build_subject_reference,
    create_company,
    list_invalid_fields,
    post_record,
)
from tests.support.validation_cases import VALIDATION_CASES
from trato.companies.cnpj import normalize_cnpj
from trato.contacts.phone_numbers import normalize_phone_number

deterministic = settings(derandomize=True, database=None, deadline=None, max_examples=300)


@pytest.mark.parametrize(("text", "expected"), VALIDATION_CASES["phoneNumbers"])
def test_normalize_phone_number(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize(("text", "expected"), VALIDATION_CASES["cnpjs"])
def test_normalize_cnpj(text, expected):
    assert normalize_cnpj(text) == expected


@pytest.mark.parametrize(("text", "expected"), VALIDATION_CASES["emails"])
def test_contact_email_is_normalized_or_refused(agent, text, expected):
    response = agent.post("/contacts", json={"id": str(uuid4()), "name": "Ana", "email": text})

    assert (response.is_client_error, response.json().get("email")) == (expected is None, expected)


@deterministic
@given(
    prefix=strategies.sampled_from(["", "0", "55", "+55"]),
    area_code=strategies.sampled_from(["11", "21", "31", "55", "68", "99"]),
    number=strategies.from_regex("(9[6-9]|[2-5])[0-9]{7}", fullmatch=True),
    separator=strategies.sampled_from(["", " ", "-", "."]),
)
def test_every_spelling_of_brazilian_number_has_one_value(prefix, area_code, number, separator):
    text = separator.join([prefix, area_code, number])

    assert normalize_phone_number(text) == f"+55{area_code}{number}"


@deterministic
@given(strategies.from_regex(r"\+?[0-9]{10,13}", fullmatch=True) | strategies.text())
def test_phone_normalization_is_idempotent(text):
    phone = normalize_phone_number(text)

    assert phone is None or normalize_phone_number(phone) == phone


@deterministic
@given(strategies.from_regex("[0-9A-Z]{11}[1-9]", fullmatch=True))
def test_each_cnpj_base_has_exactly_one_pair_of_check_digits(base):
    assert sum(normalize_cnpj(f"{base}-{pair:02}") is not None for pair in range(100)) == 1


def test_company_fields_are_stored_normalized(agent):
    company = create_company(
        agent, tax_id="12.abc.345/01de-35", phone="(11) 3333-4444", email=" Loja@Example.com "
    )

    assert company["tax_id"] == "12ABC34501DE35"
    assert company["phone"] == "+551133334444"
    assert company["email"] == "loja@example.com"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("name", "a" * 121),
        ("name", "a\x00"),
        ("tax_id", "12.ABC.345/01DE-36"),
        ("phone", "98765-4321"),
        ("email", "loja@example"),
        ("tags", [str(index) for index in range(21)]),
    ],
)
def test_create_and_update_name_the_invalid_field(agent, field_name, value):
    path = f"/companies/{create_company(agent)['id']}"

    created = post_record(agent, "/companies", **{"name": "Alfa", field_name: value})
    updated = agent.patch(path, json={"version": 1, field_name: value})

    assert list_invalid_fields(created) == list_invalid_fields(updated) == [field_name]


def test_every_amount_that_app_accepts_is_stored_exactly(agent, board):
    expected = [cents for _, cents in VALIDATION_CASES["amounts"] if cents is not None]

    cards = [board.add_card(agent, value_cents=cents) for cents in expected]

    assert [agent.get_json(f"/cards/{card['id']}")["value_cents"] for card in cards] == expected


@pytest.mark.parametrize("value_cents", [-1, 10**12 + 1, 10.5, "100", True])
def test_value_must_be_whole_cents_within_limits(agent, board, lead, value_cents):
    card = board.build_card(**build_subject_reference(lead), value_cents=value_cents)

    assert list_invalid_fields(agent.post("/cards", json=card)) == ["value_cents"]


@pytest.mark.parametrize("due_at", ["2027-01-08T09:00:00", "0001-01-01T00:00:00+14:00", "amanhã"])
def test_due_time_needs_time_zone_and_plausible_year(agent, lead, due_at):
    subject = build_subject_reference(lead)

    response = post_record(agent, "/follow-ups", **subject, title="Ligar", due_at=due_at)

    assert list_invalid_fields(response) == ["due_at"]
