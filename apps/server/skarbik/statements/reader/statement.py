"""Reads a bank's CSV or XLSX export. It needs no database."""

from collections import Counter
from dataclasses import dataclass
from itertools import islice

import charset_normalizer
from django.utils.translation import gettext as _

from skarbik.common.body_limit import MAX_STATEMENT_SIZE
from skarbik.statements.reader.dates import detect_slash_order
from skarbik.statements.reader.errors import RowError, StatementError
from skarbik.statements.reader.header import check_header, find_header
from skarbik.statements.reader.limits import (
    MAX_FILE_ROW_COUNT,
    MAX_LINE_COUNT,
    MAX_PREAMBLE_ROW_COUNT,
    MAX_ROW_COUNT,
    FileTooLargeError,
    TooManyRowsError,
)
from skarbik.statements.reader.operations import (
    SkipReason,
    get_date_text,
    is_note,
    is_operation,
    read_operation,
)
from skarbik.statements.reader.rows import DELIMITERS, Row, iterate_csv_rows
from skarbik.statements.reader.xlsx import read_xlsx_rows
from skarbik.statements.transfer import Transfer

ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# The delimiter is chosen from this many leading characters.
SAMPLE_LENGTH = 32_000


@dataclass(frozen=True, kw_only=True)
class Statement:
    """Every operation in the file is either in `transfers` or in one of the counts."""

    transfers: list[Transfer]
    outgoing_count: int
    pending_count: int
    foreign_currency_count: int


def read_statement(data: bytes) -> Statement:
    """Return the incoming transfers in `data`, or raise `StatementError` with the cause."""
    rows = read_rows(data)
    header = check_header(find_header(rows[:MAX_PREAMBLE_ROW_COUNT]))
    for row in rows[: header.row_index]:
        if is_operation(row, header):
            raise RowError(row.number, _("it is above the column names."))
    operation_rows = [row for row in rows[header.row_index + 1 :] if not is_note(row, header)]
    if len(operation_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError

    slash_order = detect_slash_order(get_date_text(row, header) for row in operation_rows)
    operations = [read_operation(row, header, slash_order) for row in operation_rows]
    skip_counts = Counter(item for item in operations if isinstance(item, SkipReason))
    return Statement(
        transfers=[item for item in operations if isinstance(item, Transfer)],
        outgoing_count=skip_counts[SkipReason.OUTGOING],
        pending_count=skip_counts[SkipReason.PENDING],
        foreign_currency_count=skip_counts[SkipReason.FOREIGN_CURRENCY],
    )


def read_rows(data: bytes) -> list[Row]:
    if len(data) > MAX_STATEMENT_SIZE:
        raise FileTooLargeError
    if not data.strip():
        raise StatementError("empty_file", _("The file is empty."))
    if data.startswith(PDF_SIGNATURE):
        message = _("This is a PDF. Export the account history from your bank as CSV or XLSX.")
        raise StatementError("unsupported_format", message)
    if data.startswith(XLS_SIGNATURE):
        message = _("This is an old XLS or a password-protected workbook. Save it as CSV or XLSX.")
        raise StatementError("unsupported_format", message)
    return read_xlsx_rows(data) if data.startswith(ZIP_SIGNATURE) else read_csv_rows(data)


def read_csv_rows(data: bytes) -> list[Row]:
    decoded = charset_normalizer.from_bytes(data, cp_isolation=["utf_8", "cp1250", "utf_16"]).best()
    if decoded is None:
        message = _("This file is not readable text. Export the account history as CSV or XLSX.")
        raise StatementError("unsupported_format", message)
    text = str(decoded)
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise TooManyRowsError
    sample = text.lstrip()[:SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda delimiter: count_known_columns(sample, delimiter))
    rows = list(islice(iterate_csv_rows(text, delimiter), MAX_FILE_ROW_COUNT + 1))
    if len(rows) > MAX_FILE_ROW_COUNT:
        raise TooManyRowsError
    return rows


def count_known_columns(sample: str, delimiter: str) -> int:
    rows = []
    try:
        for row in islice(iterate_csv_rows(sample, delimiter), MAX_PREAMBLE_ROW_COUNT):
            rows.append(row)
    except RowError:
        # Quotes do not pair up under a wrong delimiter. The full read reports a real fault.
        pass
    header = find_header(rows)
    return len(header.indexes) if header else 0
