"""Finds the header row and maps its columns by name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from django.utils.translation import gettext as _

from skarbik.statements.reader.amounts import HOME_CURRENCY
from skarbik.statements.reader.errors import StatementError
from skarbik.statements.reader.layouts import (
    COLUMN_NAMES,
    FOREIGN_CURRENCIES,
    LAYOUTS_WITHOUT_SENDER,
    SANTANDER_HEADER,
    SANTANDER_SUMMARY_PATTERNS,
    Column,
    TextFormat,
)
from skarbik.statements.reader.rows import Row
from skarbik.statements.text import fold_text

FOLDED_COLUMN_NAMES = {
    column: [fold_text(name) for name in names] for column, names in COLUMN_NAMES.items()
}
MAX_NAME_LENGTH = 60
MIN_KNOWN_COLUMN_COUNT = 2
AMOUNT_COLUMNS = (Column.AMOUNT, Column.CREDIT)
DATE_COLUMNS = (Column.DATE, Column.BOOKING_DATE)
TEXT_COLUMNS = (Column.TITLE, Column.SENDER)
REQUIRED_COLUMNS = (AMOUNT_COLUMNS, DATE_COLUMNS, TEXT_COLUMNS)


@dataclass(frozen=True, kw_only=True)
class Header:
    row_index: int
    cells: list[str]
    indexes: dict[Column, int]
    # The number of cells up to the last named one.
    width: int
    text_format: TextFormat
    # Applies to rows that name no currency.
    account_currency: str

    def get_cell(self, row: Row, column: Column) -> str:
        index = self.indexes.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def has_any(self, *columns: Column) -> bool:
        return not self.indexes.keys().isdisjoint(columns)

    @property
    def required_column_count(self) -> int:
        return sum(self.has_any(*columns) for columns in REQUIRED_COLUMNS)

    @property
    def is_complete(self) -> bool:
        return self.required_column_count == len(REQUIRED_COLUMNS)


def find_header(rows: Sequence[Row]) -> Header | None:
    """Return the first of `rows` that names a date, an amount and a text, or else the closest."""
    candidates = []
    for row_index, row in enumerate(rows):
        names = get_column_names(row)
        if len(map_columns(names)) >= MIN_KNOWN_COLUMN_COUNT:
            header = build_header(rows[: row_index + 1], names)
            if header.is_complete:
                return header
            candidates.append(header)
    return max(candidates, key=lambda header: header.required_column_count, default=None)


def build_header(rows: Sequence[Row], names: list[str]) -> Header:
    """Describe the last of `rows`, whose cells fold to `names`."""
    indexes = map_columns(names)
    return Header(
        row_index=len(rows) - 1,
        cells=rows[-1].cells,
        indexes=indexes,
        width=max(index for index, name in enumerate(names) if name) + 1,
        text_format=TextFormat.COLUMNS if Column.SENDER in indexes else get_text_format(names),
        account_currency=get_account_currency(rows),
    )


def get_column_names(row: Row) -> list[str]:
    cells = [cell[:MAX_NAME_LENGTH] for cell in row.cells]
    offset = next(index for index, cell in enumerate(cells) if cell)
    summary_cells = cells[offset : offset + len(SANTANDER_SUMMARY_PATTERNS)]
    if len(cells) >= offset + len(SANTANDER_HEADER) and all(
        map(re.fullmatch, SANTANDER_SUMMARY_PATTERNS, summary_cells)
    ):
        cells = [""] * offset + SANTANDER_HEADER
    # "Kwota (PLN)" and "Kwota w zł" are "Kwota".
    return [re.sub(r"w?(pln|zl)$", "", fold_text(cell)) for cell in cells]


def map_columns(names: list[str]) -> dict[Column, int]:
    indexes = {}
    for column, known_names in FOLDED_COLUMN_NAMES.items():
        if name := next((name for name in known_names if name in names), None):
            indexes[column] = names.index(name)
    if Column.AMOUNT in indexes and Column.CURRENCY in indexes:
        # ING repeats "Waluta" after each of its amounts.
        next_index = indexes[Column.AMOUNT] + 1
        if names[next_index : next_index + 1] == [names[indexes[Column.CURRENCY]]]:
            indexes[Column.CURRENCY] = next_index
    return indexes


def get_text_format(names: list[str]) -> TextFormat:
    for layout in LAYOUTS_WITHOUT_SENDER:
        if all(fold_text(name) in names for name in layout.header_names):
            return layout.text_format
    return TextFormat.COLUMNS


def get_account_currency(preamble: Sequence[Row]) -> str:
    cells = {cell.upper() for row in preamble for cell in row.cells}
    if HOME_CURRENCY in cells:
        return HOME_CURRENCY
    return min(cells & FOREIGN_CURRENCIES, default=HOME_CURRENCY)


def check_header(header: Header | None) -> Header:
    if header is None:
        message = _(
            "No column names such as “Data”, “Kwota” and “Tytuł” were found. "
            "Export the account history from your bank as CSV or XLSX."
        )
        raise StatementError("no_header", message)
    if not header.has_any(*AMOUNT_COLUMNS):
        raise StatementError("no_amount_column", _("The file has no amount column (“Kwota”)."))
    if not header.has_any(*DATE_COLUMNS):
        message = _("The file has no date column (“Data operacji”).")
        raise StatementError("no_date_column", message)
    if not header.has_any(*TEXT_COLUMNS):
        raise StatementError("no_title_column", _("The file has no title column (“Tytuł”)."))
    return header
