"""Reads a CSV or XLSX file as a header and a stream of numbered rows of text."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from io import SEEK_END, BytesIO, TextIOWrapper
from itertools import chain, islice
from typing import IO
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape
from openpyxl.worksheet._read_only import ReadOnlyWorksheet
from openpyxl.xml.constants import MAX_ROW

from trato.contact_imports.columns import (
    ContactField,
    SheetRow,
    count_known_titles,
    find_header,
    infer_fields,
)
from trato.contact_imports.errors import UnreadableFileError
from trato.core.text import sanitize_text
from trato.web.formatting import format_file_size, format_number

MAX_UPLOAD_BYTES = 20 * 1024**2
MAX_UNCOMPRESSED_BYTES = 100 * 1024**2
MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 300

_SAMPLE_ROW_COUNT = 50
_CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Inside a word, these are the accented letters of Excel's MS-DOS and Macintosh CSV, read as cp1252.
_MOJIBAKE = re.compile("[A-Za-z][‡‚ˆƒ¡¢£€µ¶‹‰›Æ]|[a-z]Ž|[a-z][“™][a-z]")
_CSV_DELIMITERS = ";,\t|"
# Excel reads this first line as the delimiter, and does not number it.
_DELIMITER_DECLARATION = re.compile(rb'\A"?sep=."?\r?\n', re.IGNORECASE)
# Programs write ="0123" so that Excel keeps a number as text.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
# NUL, the DOS end-of-file mark, the zero-width space and the byte order mark.
_PADDING_CHARACTERS = " \x00\x1a\u200b\ufeff"

_ZIP_SIGNATURE = b"PK\x03\x04"
_SAVE_ADVICE = "Salve a planilha como .xlsx ou “CSV UTF-8” e envie de novo."
_SPLIT_ADVICE = "Divida os contatos em arquivos menores."
_UNSUPPORTED_FORMATS = {
    b"\xd0\xcf\x11\xe0": "Este arquivo é do Excel antigo (.xls) ou está protegido por senha.",
    b"%PDF": "Este arquivo é um PDF, não uma planilha.",
    b"BEGIN:VCARD": "Este arquivo é um vCard (.vcf), não uma planilha.",
    b"\x89PNG": "Este arquivo é uma imagem, não uma planilha.",
    b"\xff\xd8\xff": "Este arquivo é uma foto, não uma planilha.",
    b"<": "Este arquivo é uma página HTML ou um XML.",
}


@dataclass(frozen=True)
class Spreadsheet:
    sheet_name: str | None
    titles: list[str]
    fields: list[ContactField]
    # The rows below the header that are not empty. Iteration can raise UnreadableFileError.
    rows: Iterator[SheetRow]


def validate_file(file: IO[bytes]) -> None:
    """Check the size and format of `file` without parsing it. Raise UnreadableFileError."""
    if file.seek(0, SEEK_END) > MAX_UPLOAD_BYTES:
        limit = format_file_size(MAX_UPLOAD_BYTES)
        raise UnreadableFileError(f"O arquivo passa de {limit}. {_SPLIT_ADVICE}")
    for signature, message in _UNSUPPORTED_FORMATS.items():
        if _has_signature(file, signature):
            raise UnreadableFileError(f"{message} {_SAVE_ADVICE}")
    if _is_workbook(file) and _read_uncompressed_size(file) > MAX_UNCOMPRESSED_BYTES:
        limit = format_file_size(MAX_UNCOMPRESSED_BYTES)
        raise UnreadableFileError(f"Descompactada, a planilha passa de {limit}. {_SPLIT_ADVICE}")


def read_spreadsheet(file: IO[bytes]) -> Spreadsheet:
    """Read a validated `file` by its content, whatever its extension. Raise UnreadableFileError."""
    sheet_name, rows = _read_workbook(file) if _is_workbook(file) else (None, _read_csv(file))
    sample_rows = list(islice(rows, _SAMPLE_ROW_COUNT))
    header = find_header(sample_rows)
    sample_rows = [row for row in sample_rows if row.number > header.number]
    if not sample_rows:
        raise UnreadableFileError("A planilha está vazia: não há nenhuma linha com contatos.")
    # A printed report repeats its header on each page.
    data_rows = (row for row in chain(sample_rows, rows) if row.cells != header.cells)
    fields = infer_fields(header, sample_rows)
    return Spreadsheet(sheet_name, header.cells, fields, _limit_row_count(data_rows))


def _has_signature(file: IO[bytes], signature: bytes) -> bool:
    file.seek(0)
    return file.read(len(signature)) == signature


def _is_workbook(file: IO[bytes]) -> bool:
    return _has_signature(file, _ZIP_SIGNATURE)


def _read_uncompressed_size(file: IO[bytes]) -> int:
    with _translate_workbook_errors(), ZipFile(file) as archive:
        # zipfile never decompresses more than the size that a member declares.
        return sum(member.file_size for member in archive.infolist())


def _read_csv(file: IO[bytes]) -> Iterator[SheetRow]:
    file.seek(0)
    content = _DELIMITER_DECLARATION.sub(b"", _convert_to_utf8(file.read()))
    delimiter = max(_CSV_DELIMITERS, key=lambda candidate: _score_delimiter(content, candidate))
    return _number_rows(_parse_csv(content, delimiter, is_strict=True))


def _convert_to_utf8(content: bytes) -> bytes:
    # The default threshold refuses a short file with many accents and typographic quotes.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=_CSV_ENCODINGS, threshold=1, preemptive_behaviour=False
    ).best()
    if match is None:
        raise UnreadableFileError(f"O conteúdo do arquivo não é texto legível. {_SAVE_ADVICE}")
    if match.encoding == "cp1252" and _MOJIBAKE.search(str(match)):
        raise UnreadableFileError(
            f"Os acentos estão ilegíveis, como em um CSV de MS-DOS ou Macintosh. {_SAVE_ADVICE}"
        )
    return match.output()


def _score_delimiter(content: bytes, delimiter: str) -> tuple[int, int]:
    """Rank `delimiter` by the header that it yields. csv.Sniffer fails on a title row."""
    records = _parse_csv(content, delimiter, is_strict=False)
    try:
        rows = list(islice(_number_rows(records), _SAMPLE_ROW_COUNT))
    except UnreadableFileError:
        return 0, 0
    header = find_header(rows)
    split_row_count = sum(len(row.cells) > 1 for row in rows)
    return count_known_titles(header), len(header.cells) or split_row_count


def _parse_csv(content: bytes, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    """Unless `is_strict`, an unclosed quote joins the remaining rows into one cell."""
    lines = TextIOWrapper(BytesIO(content), "utf-8", newline="")
    row_number = 1
    try:
        for cells in csv.reader(
            lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict
        ):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f'A linha {row_number} tem aspas (") sem par ou fora do lugar. Corrija e envie de novo.'
        ) from error


def _read_workbook(file: IO[bytes]) -> tuple[str | None, Iterator[SheetRow]]:
    """Return the rows of the sheet with the best header, and its name if there are others."""
    with _translate_workbook_errors():
        workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        sheet = max(sheets, key=_score_sheet)
    return sheet.title if len(sheets) > 1 else None, _number_rows(_parse_sheet(sheet))


def _score_sheet(sheet: ReadOnlyWorksheet) -> tuple[bool, int, int]:
    rows = list(islice(_number_rows(_parse_sheet(sheet)), _SAMPLE_ROW_COUNT))
    header = find_header(rows)
    data_row_count = sum(row.number > header.number for row in rows)
    return data_row_count > 0, count_known_titles(header), data_row_count


def _parse_sheet(sheet: ReadOnlyWorksheet) -> Iterator[list[str]]:
    # Some programs declare wrong dimensions, with which openpyxl would omit cells.
    sheet.reset_dimensions()
    with _translate_workbook_errors():
        for values in islice(sheet.values, MAX_ROW):
            yield [_format_value(value) for value in values[:MAX_COLUMN_COUNT]]


def _format_value(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else unescape(str(value))


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except UnreadableFileError:
        raise
    # For a malformed file, openpyxl raises the errors of zipfile, zlib, XML and its own parsers.
    except Exception as error:
        raise UnreadableFileError(
            f"O arquivo está danificado ou tem outro formato, como .ods ou .zip. {_SAVE_ADVICE}"
        ) from error


def _number_rows(records: Iterable[Sequence[str]]) -> Iterator[SheetRow]:
    """Yield the records that are not empty, without their trailing empty cells."""
    for number, record in enumerate(records, 1):
        cells = [cell and _clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield SheetRow(number, cells)


def _clean_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", sanitize_text(cell.strip(_PADDING_CHARACTERS))).strip()
    formula = _TEXT_FORMULA.fullmatch(text)
    return formula[1] if formula else text


def _limit_row_count(rows: Iterator[SheetRow]) -> Iterator[SheetRow]:
    yield from islice(rows, MAX_ROW_COUNT)
    if next(rows, None):
        limit = format_number(MAX_ROW_COUNT)
        raise UnreadableFileError(f"A planilha passa de {limit} linhas. {_SPLIT_ADVICE}")
