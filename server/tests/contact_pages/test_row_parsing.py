import pytest

from trato.contact_imports.drafts import parse_row
from trato.contact_imports.errors import RejectedRowError
from trato.contact_imports.outcomes import evaluate_row


def parse_cells(**cells):
    return parse_row(list(cells), list(cells.values()))


@pytest.mark.parametrize(
    "cell",
    [
        "+55 (21) 9 8888-7777",
        "5521988887777",
        "(0xx21) 98888.7777",
        "0 15 21 98888-7777",
        "21/8888-7777",
        "（２１）９８８８８－７７７７",
        "'21988887777",
        "21988887777,00",
        "21,988,887,777",
        "5,521988887777E+12",
        "21 98888-7777 (WhatsApp)",
        "(21) 3333-4444 / 98888-7777",
        "2133334444 21988887777",
        "(21) 98888-7777 - (21) 97777-6666",
        "21 98888-7777 ou 21 97777-6666",
    ],
)
def test_phone_spelling_gives_the_first_mobile_number(cell):
    assert parse_cells(name="Ana", phone=cell).phone == "+5521988887777"


@pytest.mark.parametrize("area_code", ["21", "(21)", "021", "21,0", "2,1E+01", "２１"])
def test_area_code_column_completes_a_local_number(area_code):
    assert parse_cells(area_code=area_code, phone="98888-7777").phone == "+5521988887777"


def test_area_code_column_does_not_change_a_complete_number():
    assert parse_cells(area_code="11", phone="21 98888-7777").phone == "+5521988887777"


def test_each_phone_column_uses_its_own_area_code_column():
    fields = ["area_code", "phone", "area_code", "phone"]

    draft = parse_row(fields, ["11", "3333-4444", "21", "98888-7777"])

    assert draft.phones == ["+5521988887777", "+551133334444"]


@pytest.mark.parametrize("cell", ["-", "N/A", "não tem", "0"])
def test_null_value_is_an_empty_cell(cell):
    assert parse_cells(name="Ana", phone=cell, email=cell, company=cell) == parse_cells(name="Ana")


@pytest.mark.parametrize("name", ["Ana", "Ana Souza"])
def test_last_name_is_added_once(name):
    assert parse_cells(name=name, last_name="Souza").name == "Ana Souza"


def test_row_without_a_name_is_named_after_its_phone():
    assert parse_cells(name="", phone="21988887777").name == "+5521988887777"


def test_first_email_address_is_kept_in_lower_case():
    assert parse_cells(email="Ana <ANA@example.com>; b@example.com").email == "ana@example.com"


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"phone": "5,51199E+12"}, "O Excel cortou o telefone"),
        ({"phone": "5511990000000"}, "O Excel cortou o telefone"),
        ({"phone": "98888-7777"}, "sem um DDD"),
        ({"phone": "(21) 123"}, "telefone .* não é válido"),
        ({"email": "ana.example.com"}, "e-mail .* não é válido"),
        ({"email": "ana souza@example.com"}, "e-mail .* não é válido"),
        ({"email": "ana@example.com,br"}, "e-mail .* não é válido"),
        ({"name": "a" * 121}, "nome passa de 120"),
        ({"name": "Ana", "tags": "a" * 41}, "40 caracteres"),
        ({"tags": "vip"}, "não tem nome, telefone nem e-mail"),
        ({"name": "-----"}, "total ou um rodapé"),
        ({"name": "Total", "phone": "19999998887"}, "total ou um rodapé"),
        ({"name": "Total: 12 clientes"}, "total ou um rodapé"),
    ],
)
def test_invalid_row_is_rejected_with_its_cause(cells, expected_message):
    with pytest.raises(RejectedRowError, match=expected_message):
        parse_cells(**cells)


@pytest.mark.parametrize(
    ("field", "cells", "expected_message"),
    [
        ("phone", ["21 3333-4444 / 98888-7777"], "telefone: fica só (21) 98888-7777"),
        ("phone", ["98888-7777 / 21 3333-4444"], "telefone: fica só (21) 3333-4444"),
        ("phone", ["21988887777", "2133334444"], "telefone: fica só (21) 98888-7777"),
        ("phone", ["21988887777", "3333-444"], "telefone: fica só (21) 98888-7777"),
        ("email", ["a@example.com; b@example.com"], "e-mail: fica só a@example.com"),
        ("email", ["a@example.com", "b.example.com"], "e-mail: fica só a@example.com"),
        ("email", ["ana@example.com", "joana@example.com"], "e-mail: fica só ana@example.com"),
    ],
)
def test_omitted_value_gives_a_warning(field, cells, expected_message):
    assert expected_message in evaluate_row([field, field], 1, cells).message


@pytest.mark.parametrize(
    ("field", "cells"),
    [
        ("phone", ["+55 21 98888-7777", "(21) 8888-7777"]),
        ("phone", ["5,521988887777E+12", "não tem"]),
        ("email", ["Ana <ANA@example.com>", "ana@example.com"]),
    ],
)
def test_repeated_or_null_value_gives_no_warning(field, cells):
    assert evaluate_row([field, field], 1, cells).message is None
