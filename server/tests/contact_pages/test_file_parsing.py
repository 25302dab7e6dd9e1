from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.spreadsheets import build_xlsx
from trato.contact_imports import spreadsheets
from trato.contact_imports.drafts import parse_row
from trato.contact_imports.errors import UnreadableFileError
from trato.contact_imports.spreadsheets import read_spreadsheet, validate_file

CLEAN_TEXT = "nome;telefone\r\nConceição;(21) 98888-7777\r\n"
EXPECTED_CONTACTS = [("Conceição", "+5521988887777")]


def read_drafts(content):
    validate_file(BytesIO(content))
    spreadsheet = read_spreadsheet(BytesIO(content))
    return [parse_row(spreadsheet.fields, row.cells) for row in spreadsheet.rows]


def read_names_and_phones(content):
    return [(draft.name, draft.phone) for draft in read_drafts(content)]


def build_zip(member_name, content):
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(member_name, content)
    return file.getvalue()


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
def test_encoding_does_not_change_the_contacts(encoding):
    assert read_names_and_phones(CLEAN_TEXT.encode(encoding)) == EXPECTED_CONTACTS


@pytest.mark.parametrize("encoding", ["cp850", "mac_roman"])
@pytest.mark.parametrize("name", ["João", "José", "Antônio"])
def test_unsupported_encoding_is_refused_with_its_cause(name, encoding):
    with pytest.raises(UnreadableFileError, match="MS-DOS ou Macintosh"):
        read_drafts(f"nome;telefone\r\n{name};21988887777\r\n".encode(encoding))


def test_short_file_with_many_accents_is_decoded():
    content = "Nº;Nome\n1º;AÇÃO É ÓTIMA\n2º;“Zé” – Açaí\n".encode("cp1252")

    assert [draft.name for draft in read_drafts(content)] == ["AÇÃO É ÓTIMA", "“Zé” – Açaí"]


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace(";", ","),
        CLEAN_TEXT.replace(";", "\t"),
        CLEAN_TEXT.replace("\r\n", "\r"),
        f"sep=;\r\n{CLEAN_TEXT}",
        f"Clientes, janeiro, 2027\r\n\r\n{CLEAN_TEXT};\r\n;\r\n",
        f"{CLEAN_TEXT}nome;telefone\r\n",
        '\ufeff"nome","telefone"\n"Conceição","21988887777"',
        " NOME COMPLETO ; Celular/WhatsApp \n Conceição ; 21988887777 ",
        'nome;telefone\nConceic\u0327a\u0303o;="21988887777"',
        "nome;telefone\nConceição\x00;21988887777\n\x1a",
        "Cliente;Contato\nConceição;21988887777",
        "CPF;Nome;Fone\n11987654321;Conceição;21988887777",
        "Conceição,(21) 98888-7777",
    ],
)
def test_layout_does_not_change_the_contacts(text):
    assert read_names_and_phones(text.encode()) == EXPECTED_CONTACTS


@pytest.mark.parametrize(
    "text",
    [
        "Name,Given Name,Additional Name,Family Name,Nickname,Group Membership,E-mail 1 - Type,"
        "E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name,"
        "Organization 1 - Title\n"
        "Ana Maria Souza,Ana,Maria,Souza,Aninha,vip ::: * myContacts,* Home,ana@example.com,"
        "Mobile,+55 21 3333-4444 ::: +55 21 98888-7777,Ótica Sol,Gerente",
        "First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Organization Title,"
        "Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value\n"
        "Ana,Maria,Souza,Ãna,Ótica Sol,Gerente,* starred ::: vip ::: * myContacts,* Home,"
        "ana@example.com,Work,(21) 3333-4444,021 98888-7777",
    ],
    ids=["old_headers", "new_headers"],
)
def test_google_contacts_file_has_every_field(text):
    [draft] = read_drafts(text.encode())

    assert draft.model_dump() == {
        "name": "Ana Maria Souza",
        "phones": ["+5521988887777", "+552133334444"],
        "email": "ana@example.com",
        "company_name": "Ótica Sol",
        "tags": ["vip"],
    }


@pytest.mark.parametrize("phone", [21988887777, 5.521988887777e12, "(21) 98888-7777"])
def test_workbook_phone_can_be_a_number(phone):
    content = build_xlsx(Plan1=[["Clientes"], [], ["Nome", "Telefone"], ["Conceição", phone]])

    assert read_names_and_phones(content) == EXPECTED_CONTACTS


def test_sheet_with_contacts_is_chosen():
    content = build_xlsx(Capa=[["Relatório"]], Dados=[["Nome"], ["Ana"]], Vazia=[])

    assert read_spreadsheet(BytesIO(content)).sheet_name == "Dados"


@pytest.mark.parametrize(
    "content",
    [
        b'Clientes\n\nnome;obs\nAna;"duas\nlinhas"\n\nBia',
        build_xlsx(Plan1=[["Clientes"], [], ["nome"], ["Ana"], [], ["Bia"]]),
    ],
    ids=["csv", "xlsx"],
)
def test_rows_have_the_numbers_that_a_spreadsheet_program_shows(content):
    assert [row.number for row in read_spreadsheet(BytesIO(content)).rows] == [4, 6]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Excel antigo", id="xls"),
        pytest.param(b"%PDF-1.7", "é um PDF", id="pdf"),
        pytest.param(b"\r\n;;\r\n", "está vazia", id="empty_rows"),
        pytest.param(b"nome;telefone", "está vazia", id="only_header"),
        pytest.param(build_xlsx(Plan1=[]), "está vazia", id="empty_workbook"),
        pytest.param(build_xlsx(Plan1=[["Ana"]])[:-100], "danificado", id="truncated_workbook"),
        pytest.param(build_zip("content.xml", "<a/>"), "outro formato", id="ods"),
        pytest.param(bytes(range(256)), "não é texto", id="binary"),
        pytest.param(b'nome\nAna\n"Bia\nCris', "linha 3 tem aspas", id="unclosed_quote"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_drafts(content)


def test_workbook_that_expands_past_the_limit_is_refused():
    content = build_zip("xl/sharedStrings.xml", bytes(spreadsheets.MAX_UNCOMPRESSED_BYTES + 1))

    with pytest.raises(UnreadableFileError, match="Descompactada, a planilha passa de 100 MB"):
        read_drafts(content)


def test_file_past_the_size_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="passa de 20 MB"):
        read_drafts(bytes(spreadsheets.MAX_UPLOAD_BYTES + 1))
