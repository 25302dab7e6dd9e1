"""Writes XLSX. CSV has no cell types, so Excel would evaluate =1+1 and round a phone number."""

import re
from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from typing import IO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet._write_only import WriteOnlyWorksheet

# A Decimal is an amount in BRL, and a datetime is naive local time.
CellValue = str | int | Decimal | datetime | None

_FORMULA_PREFIXES = ("=", "+", "-", "@", "#")
_INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
_NUMBER_FORMATS = {str: "@", Decimal: '"R$" #,##0.00', datetime: "dd/mm/yyyy hh:mm"}


def write_workbook(
    file: IO[bytes],
    sheet_name: str,
    columns: Sequence[tuple[str, int]],
    rows: Iterable[Sequence[CellValue]],
) -> None:
    """Stream `rows` into `file`. `columns` has each column's title and width in characters."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(sheet_name)
    sheet.freeze_panes = "A2"
    header = []
    for number, (title, width) in enumerate(columns, 1):
        sheet.column_dimensions[get_column_letter(number)].width = width
        cell = _build_formatted_cell(sheet, _INVALID_XML_CHARACTERS.sub(" ", title))
        cell.font = Font(name="Calibri", size=11, bold=True)
        header.append(cell)
    sheet.append(header)
    for row in rows:
        sheet.append([_convert_value(sheet, value) for value in row])
    workbook.save(file)


def _convert_value(sheet: WriteOnlyWorksheet, value: CellValue) -> Cell | CellValue:
    """Return a Cell only for a value that needs a format, because a Cell is slower to write."""
    if isinstance(value, str):
        value = _INVALID_XML_CHARACTERS.sub(" ", value)
        if not value.startswith(_FORMULA_PREFIXES) and not value[:1].isdigit():
            return value or None
    if value is None or isinstance(value, int):
        return value
    return _build_formatted_cell(sheet, value)


def _build_formatted_cell(sheet: WriteOnlyWorksheet, value: str | Decimal | datetime) -> Cell:
    cell = WriteOnlyCell(sheet)
    cell.value = value
    # The text format keeps the value as text also after the user edits the cell.
    cell.number_format = _NUMBER_FORMATS[type(value)]
    if isinstance(value, str):
        # openpyxl infers a formula from "=" and an error value from "#".
        cell.data_type = "s"
    return cell
