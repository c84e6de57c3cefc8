"""Turns the statement sheet of an XLSX workbook into numbered rows of text cells."""

import io
import warnings
import zipfile
from datetime import datetime
from typing import Any

from django.utils.translation import gettext as _
from openpyxl import load_workbook

from skarbik.common.body_limit import MEGABYTE
from skarbik.statements.reader.errors import StatementError
from skarbik.statements.reader.header import find_header
from skarbik.statements.reader.limits import (
    MAX_COLUMN_COUNT,
    MAX_FILE_ROW_COUNT,
    MAX_PREAMBLE_ROW_COUNT,
    MAX_ROW_COUNT,
    TooManyRowsError,
)
from skarbik.statements.reader.rows import Row

# A bank's sheet of MAX_ROW_COUNT rows unpacks to about 20 MB and 1.7 million tags.
MAX_UNPACKED_SIZE = 32 * MEGABYTE
MAX_TAG_COUNT = 100 * MAX_ROW_COUNT
MAX_CELL_COUNT = 25 * MAX_ROW_COUNT
MAX_STYLES_SIZE = MEGABYTE
MAX_SHEET_ROW_NUMBER = 1_048_576
MAX_SHEET_COUNT = 5


class UnpackedSizeError(StatementError):
    def __init__(self) -> None:
        message = _("The workbook holds too much data once unpacked. Export a shorter period.")
        super().__init__("file_too_large", message)


def read_xlsx_rows(data: bytes) -> list[Row]:
    try:
        check_unpacked_size(data)
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            return read_statement_sheet(data)
    except StatementError:
        raise
    # zipfile and openpyxl report a malformed workbook through many unrelated exception types.
    except Exception as error:
        message = _("This file is damaged or is not an XLSX workbook. Export it again.")
        raise StatementError("unsupported_format", message) from error


def check_unpacked_size(data: bytes) -> None:
    """Apply the limits to the raw XML, which takes a fraction of the time of parsing it."""
    with zipfile.ZipFile(io.BytesIO(data)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_SIZE:
            raise UnpackedSizeError
        tag_count = 0
        for entry in archive.infolist():
            if entry.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
                raise zipfile.BadZipFile(f"Unsupported compress_type {entry.compress_type}")
            with archive.open(entry) as part:
                # The explicit size bounds decompression when `file_size` is understated.
                content = part.read(entry.file_size + 1)
            if content.count(b"</row>") > MAX_FILE_ROW_COUNT:
                raise TooManyRowsError
            tag_count += content.count(b"<")
            if tag_count > MAX_TAG_COUNT or content.count(b"<c") > MAX_CELL_COUNT:
                raise UnpackedSizeError
            if entry.filename.endswith("styles.xml") and len(content) > MAX_STYLES_SIZE:
                raise UnpackedSizeError


def read_statement_sheet(data: bytes) -> list[Row]:
    """Return the first sheet with a complete header, or else the first, whose fault is reported."""
    workbook = load_workbook(io.BytesIO(data), read_only=True, data_only=True, keep_links=False)
    sheets = []
    for sheet in workbook.worksheets[:MAX_SHEET_COUNT]:
        rows = read_sheet(sheet)
        header = find_header(rows[:MAX_PREAMBLE_ROW_COUNT])
        if header and header.is_complete:
            return rows
        sheets.append(rows)
    return sheets[0]


def read_sheet(sheet: Any) -> list[Row]:
    """`sheet` is openpyxl's read-only worksheet, whose class is private."""
    # Some exporters declare a smaller range than they fill.
    sheet.reset_dimensions()
    rows = []
    for row_number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
        cells = [format_cell(value) for value in values[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(Row(row_number, cells))
        if len(rows) > MAX_FILE_ROW_COUNT or row_number > MAX_SHEET_ROW_NUMBER:
            raise TooManyRowsError
    return rows


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    return str(value).strip()
