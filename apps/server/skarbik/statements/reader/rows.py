"""Turns CSV text into numbered rows of text cells."""

import csv
import io
import re
from collections.abc import Iterator
from typing import NamedTuple

from django.utils.translation import gettext as _

from skarbik.statements.reader.errors import RowError
from skarbik.statements.reader.limits import MAX_COLUMN_COUNT

DELIMITERS = ";,\t|"
# A line with a date and several delimiters inside a cell is a row that an open quote absorbed.
ABSORBED_LINE = re.compile(r"[\r\n](?=[^\r\n]*\d[-./]\d\d?[-./]\d)(?:[^\r\n;,\t|]*[;,\t|]){2}")


class Row(NamedTuple):
    number: int
    cells: list[str]


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    """Yield the non-empty rows of `text`, numbered by the line on which each starts."""
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    row_number = 1
    try:
        for cells in reader:
            is_multiline = reader.line_num > row_number
            if is_multiline and any(ABSORBED_LINE.search(cell) for cell in cells):
                raise RowError(row_number, _("a quotation mark is not closed."))
            stripped_cells = [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
            if any(stripped_cells):
                yield Row(row_number, stripped_cells)
            row_number = reader.line_num + 1
    except csv.Error:
        raise RowError(row_number, _("a cell is too long or its quotes are not closed.")) from None
