import csv
import io
import json
import subprocess
import sys
import zipfile
from datetime import date, datetime
from pathlib import Path
from unicodedata import normalize

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from skarbik.statements.fingerprints import compute_fingerprints
from skarbik.statements.reader.errors import StatementError
from skarbik.statements.reader.statement import read_statement
from skarbik.statements.text import extract_sender_name
from skarbik.statements.transfer import Transfer
from tests.statements.factories import SAMPLES_DIRECTORY, build_csv, build_xlsx

SAMPLE_NAMES = sorted(path.stem for path in SAMPLES_DIRECTORY.glob("*.csv"))
EXPECTED_TRANSFERS = sorted(
    tuple(transfer.values())
    for transfer in json.loads((SAMPLES_DIRECTORY / "expected.json").read_bytes())
)
ROW = "2027-01-04;EWA KOWALSKA;D1 Zofia;60,00"
BNP_HEADER = [
    "Data transakcji",
    "Data zaksięgowania",
    "Data odrzucenia",
    "Kwota",
    "Waluta",
    "Nadawca",
    "Odbiorca",
    "Opis",
    "Status",
]


def read_sample(name):
    return (SAMPLES_DIRECTORY / f"{name}.csv").read_bytes()


def read_sample_rows(name):
    encoding = "cp1250" if name in ("ing", "mbank-statement", "pko") else "utf-8-sig"
    delimiter = "," if name in ("millennium", "nest", "pko", "santander") else ";"
    return list(csv.reader(io.StringIO(read_sample(name).decode(encoding)), delimiter=delimiter))


def write_csv(rows, *, delimiter=";", encoding="utf-8"):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(rows)
    return buffer.getvalue().encode(encoding)


def list_transfers(data):
    return sorted(
        (str(transfer.date), transfer.amount, extract_sender_name(transfer.sender), transfer.title)
        for transfer in read_statement(data).transfers
    )


def get_error(data):
    with pytest.raises(StatementError) as raised:
        read_statement(data)
    return raised.value


def replace_sheet(content):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_xlsx([["Kwota"]]))) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            target.writestr(name, content if "worksheets/" in name else source.read(name))
    return buffer.getvalue()


def run_parse_command(path):
    command = [sys.executable, "-m", "skarbik.statements.parse_command", path]
    return subprocess.run(command, capture_output=True, env={}, cwd=Path(__file__).parents[2])


RESAVES = {
    "tabs in utf-16": lambda rows: write_csv(rows, delimiter="\t", encoding="utf-16"),
    "commas in cp1250": lambda rows: write_csv(rows, delimiter=",", encoding="cp1250"),
    "title rows": lambda rows: write_csv([["Wpłaty 3B, styczeń"], [], *rows]),
    "empty rows": lambda rows: write_csv([line for row in rows for line in (row, ["", ""], [])]),
    "empty first column": lambda rows: write_csv([["", *row] for row in rows]),
    "padded rows": lambda rows: write_csv([row + [""] * (25 - len(row)) for row in rows]),
    "no-break spaces": lambda rows: write_csv(rows).replace(b" ", "\u00a0".encode()),
    "decomposed letters": lambda rows: normalize("NFD", write_csv(rows).decode()).encode(),
    "total row": lambda rows: write_csv([*rows, ["Razem", "", "", "1 505,50"]]),
    "xlsx": build_xlsx,
}


@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_sample_gives_expected_transfers(name):
    assert list_transfers(read_sample(name)) == EXPECTED_TRANSFERS


@pytest.mark.parametrize("resave", RESAVES)
@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_resaved_sample_gives_expected_transfers(name, resave):
    assert list_transfers(RESAVES[resave](read_sample_rows(name))) == EXPECTED_TRANSFERS


@pytest.mark.parametrize("change_case", [str.lower, str.upper])
@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_fingerprints_do_not_depend_on_layout_or_letter_case(name, change_case):
    data = write_csv([map(change_case, row) for row in read_sample_rows(name)])

    fingerprints = compute_fingerprints(read_statement(data).transfers)

    pekao_transfers = read_statement(read_sample("pekao")).transfers
    assert sorted(fingerprints) == sorted(compute_fingerprints(pekao_transfers))


def test_workbook_is_read_from_the_first_sheet_with_a_header():
    data = build_xlsx(
        [["Podsumowanie"]], [["Data", "Tytuł", "Kwota"], ["2027-01-04", "D1 Ola", "60,00"]]
    )

    assert [transfer.amount for transfer in read_statement(data).transfers] == [60_00]


def test_bnp_workbook_keeps_only_completed_incoming_pln_rows():
    day = datetime.fromisoformat("2027-01-04")
    sender = "61109010140000071219812874\nEWA KOWALSKA\nUL. LIPOWA 4"
    data = build_xlsx(
        [
            BNP_HEADER,
            [day, 46391, None, 59.24, "PLN", sender, "ANNA NOWAK", "D1 Zofia", "Zrealizowana"],
            [day, None, day, 10, "PLN", "JAN LIS", "ANNA NOWAK", "D1 Ola", "Odrzucona"],
            [day, day, None, -10, "PLN", "ANNA NOWAK", "SKLEP", "Zakup", "Zrealizowana"],
            [day, day, None, 10, "EUR", "JAN LIS", "ANNA NOWAK", "D1 Ola", "Zrealizowana"],
        ]
    )

    statement = read_statement(data)

    assert statement.transfers == [
        Transfer(
            date=date(2027, 1, 4),
            amount=59_24,
            sender="EWA KOWALSKA, UL. LIPOWA 4",
            title="D1 Zofia",
        )
    ]
    assert (
        statement.pending_count,
        statement.outgoing_count,
        statement.foreign_currency_count,
    ) == (1, 1, 1)


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("47,5", 47_50),
        ("+47.50", 47_50),
        ("1\u00a0250,00", 1250_00),
        ("12 zł", 12_00),
        ("PLN 12", 12_00),
        ("1,250.50", 1250_50),
        ("1.250,50", 1250_50),
        ("60.0000", 60_00),
        ("80,48999999999999", 80_49),
    ],
)
def test_amount_spelling_is_read(text, expected_amount):
    assert list_transfers(build_csv(f"2027-01-04;EWA;D1;{text}"))[0][1] == expected_amount


@pytest.mark.parametrize("text", ["-5,00", "−5,00", "5,00-", "(5,00)", "0,00"])
def test_amount_that_is_not_positive_is_outgoing(text):
    assert read_statement(build_csv(f"2027-01-04;EWA;D1;{text}")).outgoing_count == 1


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-13 08:15:00",
        "2027-01-13T08:15:00",
        "2027/1/13",
        "13.1.2027 r.",
        "13.01.27",
        "13/01/2027",
        "1/13/27",
        "20270113",
        "46400",
        "13 stycznia 2027",
        "13-Jan-27",
        "Jan 13, 2027",
    ],
)
def test_date_spelling_is_read(text):
    assert list_transfers(build_csv(f"{text};EWA;D1;5"))[0][0] == "2027-01-13"


def test_one_clear_slash_date_settles_the_others():
    transfers = list_transfers(build_csv("1/4/2027;EWA;D1;5", "1/13/2027;EWA;D1;5"))

    assert transfers[0][0] == "2027-01-04"


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("2027-01-04;EWA;D1;1,234", "“1,234” is not a clear amount"),
        ("2027-01-04;EWA;D1;1e3", "“1e3” is not a clear amount"),
        ("2027-01-04;EWA;D1;", "“” is not a clear amount"),
        ("2027-01-04;EWA;D1;1000000", "the amount is above"),
        ("2027-02-30;EWA;D1;5", "“2027-02-30” is not a date"),
        (";EWA;D1;5", "“” is not a date"),
        (";SUMA JAN;D1;5", "“” is not a date"),
        ("04/01/2027;EWA;D1;5", "in “04/01/2027” the day and month are unclear"),
        ("2027-01-04;EWA;D1;2;5", "its cells do not line up"),
        ('2027-01-04;EWA;"D1;5', "a quotation mark is not closed"),
        ("2027-01-04,EWA,D1,5", "“2027-01-04,EWA,D1,5” is not a date"),
    ],
)
def test_unreadable_row_is_named_with_its_cause(row, expected_cause):
    assert f"Row 3 cannot be read: {expected_cause}" in get_error(build_csv(ROW, row, ROW)).message


def test_stray_quote_does_not_turn_balance_into_amount():
    data = build_csv(
        '"2027-01-04","okno 5"","EWA","60.00","900.00"', header="Data,Opis,Nadawca,Kwota,Saldo"
    )

    assert get_error(data).code == "unreadable_row"


def test_row_sorted_above_header_is_reported():
    assert "above the column names" in get_error(f"{ROW}\n".encode() + build_csv(ROW)).message


@pytest.mark.parametrize(
    ("header", "row"),
    [
        (
            "Data operacji;Data waluty;Typ transakcji;Kwota;Opis transakcji",
            ";2027-01-04;Blokada;+5.00;Tytuł: D1",
        ),
        (
            "#Data operacji;#Opis operacji;#Rachunek;#Kwota",
            "2027-01-04;EWA, D1  transakcja nierozliczona;eKonto;5 PLN",
        ),
        ("Data transakcji;Data księgowania;Tytuł;Kwota", "2027-01-04;;D1;5"),
    ],
)
def test_unbooked_row_is_counted_as_pending(header, row):
    assert read_statement(build_csv(row, header=header)).pending_count == 1


def test_currency_in_preamble_applies_to_rows_without_one():
    assert read_statement(b"#Waluta;\nEUR;\n" + build_csv(ROW)).foreign_currency_count == 1


def test_unsigned_debit_is_outgoing():
    data = build_csv("2027-01-04;Zakup;5,00;Obciążenie", header="Data;Opis;Kwota (PLN);Typ")

    assert read_statement(data).outgoing_count == 1


def test_phone_numbers_are_cut_from_title():
    data = build_csv("2027-01-04;EWA;D1 Zofia OD: 48600100200 DO: 486*****300;5")

    assert list_transfers(data)[0][3] == "D1 Zofia"


@pytest.mark.parametrize(
    ("build_data", "expected_code"),
    [
        (lambda: b"", "empty_file"),
        (lambda: b"%PDF-1.7", "unsupported_format"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1", "unsupported_format"),
        (lambda: build_xlsx([["Kwota"]])[:500], "unsupported_format"),
        (lambda: replace_sheet(b"<worksheet"), "unsupported_format"),
        (lambda: b"Lista zakupow\nmleko", "no_header"),
        (lambda: build_csv(header="Data;Nadawca;Tytuł"), "no_amount_column"),
        (lambda: build_csv(header="Nadawca;Tytuł;Kwota"), "no_date_column"),
        (lambda: build_csv(header="Data;Kwota"), "no_title_column"),
        (lambda: b"x" * (5 * 1024 * 1024 + 1), "file_too_large"),
        (lambda: build_csv(*[ROW] * 20_001), "too_many_rows"),
        (lambda: build_csv(*[""] * 300_000), "too_many_rows"),
        (lambda: replace_sheet(b" " * 40_000_000), "file_too_large"),
        (lambda: replace_sheet(b"<c/>" * 600_000), "file_too_large"),
        (lambda: replace_sheet(b"<row><c/></row>" * 30_000), "too_many_rows"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(build_data, expected_code):
    assert get_error(build_data()).code == expected_code


@settings(deadline=None)
@given(noise=st.text(alphabet='";,\t 0.-xł', max_size=4), position=st.integers(0, len(ROW)))
def test_damaged_row_is_refused_or_counted(noise, position):
    data = build_csv(ROW, ROW[:position] + noise + ROW[position:], ROW)

    try:
        statement = read_statement(data)
    except StatementError:
        return

    assert (
        len(statement.transfers) + statement.outgoing_count + statement.foreign_currency_count == 3
    )


def test_file_at_row_limit_is_read():
    assert len(read_statement(build_csv(*[ROW] * 20_000)).transfers) == 20_000


def test_parse_command_prints_json_without_environment():
    result = run_parse_command(SAMPLES_DIRECTORY / "pekao.csv")

    assert sorted(tuple(item.values()) for item in json.loads(result.stdout)) == EXPECTED_TRANSFERS


def test_parse_command_fails_with_cause(tmp_path):
    (tmp_path / "statement.pdf").write_bytes(b"%PDF-1.7")

    result = run_parse_command(tmp_path / "statement.pdf")

    assert (result.returncode, result.stdout) == (1, b"")
    assert b"This is a PDF" in result.stderr
