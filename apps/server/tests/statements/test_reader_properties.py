"""Damaged exports are read or refused with a cause. Any other exception would answer 500."""

import io
import zipfile
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from skarbik.common.money import MAX_AMOUNT
from skarbik.statements.fingerprints import compute_fingerprints
from skarbik.statements.reader.errors import StatementError
from skarbik.statements.reader.statement import read_statement
from tests.statements.factories import build_xlsx
from tests.statements.test_reader import SAMPLE_NAMES, read_sample, read_sample_rows, write_csv

seeded = settings(derandomize=True, deadline=None, max_examples=150)

sample_names = st.sampled_from(SAMPLE_NAMES)
indexes = st.integers(0, 10_000)
# Each edit replaces a slice, given by its start and length.
byte_edits = st.lists(
    st.tuples(indexes, st.integers(0, 40), st.binary(max_size=8)), min_size=1, max_size=4
)
cell_texts = st.one_of(
    st.text(max_size=20),
    st.text("0123456789 ,.-+/:²٣eE", max_size=30),
    st.dates().map(str),
    st.sampled_from(["NaN", "Infinity", "31.02.2027", "0000-00-00", "9" * 5000, "Kwota", "EUR"]),
)


def apply_edits(data, edits):
    for index, length, replacement in edits:
        start = index % (len(data) + 1)
        data = data[:start] + replacement + data[start + length :]
    return data


def assert_read_or_refused(data):
    with suppress(StatementError):
        transfers = read_statement(data).transfers
        assert all(1 <= transfer.amount <= MAX_AMOUNT for transfer in transfers)
        assert len(set(compute_fingerprints(transfers))) == len(transfers)


@seeded
@given(data=st.binary(max_size=200))
def test_arbitrary_bytes_are_read_or_refused(data):
    assert_read_or_refused(data)


@seeded
@given(name=sample_names, edits=byte_edits)
def test_csv_with_damaged_bytes_is_read_or_refused(name, edits):
    assert_read_or_refused(apply_edits(read_sample(name), edits))


@seeded
@given(name=sample_names, edits=st.lists(st.tuples(indexes, indexes, cell_texts), max_size=3))
def test_csv_with_replaced_cells_is_read_or_refused(name, edits):
    rows = [row for row in read_sample_rows(name) if row]
    for row_index, column_index, text in edits:
        row = rows[row_index % len(rows)]
        row[column_index % len(row)] = text

    assert_read_or_refused(write_csv(rows))


@settings(seeded, max_examples=50)
@given(name=sample_names, part_index=indexes, edits=byte_edits)
def test_xlsx_with_a_damaged_part_is_read_or_refused(name, part_index, edits):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_xlsx(read_sample_rows(name)))) as source,
        zipfile.ZipFile(buffer, "w") as target,
    ):
        part_names = source.namelist()
        for index, part_name in enumerate(part_names):
            part_edits = edits if index == part_index % len(part_names) else []
            target.writestr(part_name, apply_edits(source.read(part_name), part_edits))

    assert_read_or_refused(buffer.getvalue())
