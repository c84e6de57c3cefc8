"""What banks call their columns. Names are compared without case, diacritics or punctuation."""

from dataclasses import dataclass
from enum import Enum, IntEnum, auto


class Column(IntEnum):
    DATE = auto()
    BOOKING_DATE = auto()
    AMOUNT = auto()
    CREDIT = auto()
    DEBIT = auto()
    CURRENCY = auto()
    SENDER = auto()
    TITLE = auto()
    STATUS = auto()
    TYPE = auto()


# Where a header has several names of one column, the earliest listed here is used.
COLUMN_NAMES = {
    Column.DATE: [
        "Data operacji",
        "Data transakcji",
        "Data przelewu",
        "Data wpłaty",
        "Transaction date",
        "Data",
    ],
    Column.BOOKING_DATE: [
        "Data księgowania",
        "Data zaksięgowania",
        "Data rozliczenia",
        "Accounting date",
        "Booking date",
    ],
    Column.AMOUNT: [
        "Kwota w walucie rachunku",
        "Kwota transakcji (waluta rachunku)",
        "Kwota",
        "Kwota operacji",
        "Kwota transakcji",
        "Kwota przelewu",
        "Kwota wpłaty",
        "Wartość",
        "Transaction amount (account currency)",
        "Amount",
    ],
    Column.CREDIT: [
        "Uznania",
        "Uznanie",
        "Kwota uznania",
        "Wpływy",
        "Wpływ",
        "Wpłaty",
        "Wpłata",
        "Przychód",
        "Ma",
    ],
    Column.DEBIT: [
        "Obciążenia",
        "Obciążenie",
        "Kwota obciążenia",
        "Wydatki",
        "Wydatek",
        "Wypłaty",
        "Wypłata",
        "Rozchód",
        "Wn",
        "Winien",
    ],
    Column.CURRENCY: [
        "Waluta rachunku",
        "Waluta",
        "Waluta operacji",
        "Waluta transakcji",
        "Currency",
    ],
    Column.SENDER: [
        "Nazwa nadawcy",
        "Nadawca",
        "Dane nadawcy",
        "Nadawca / Odbiorca",
        "Odbiorca / Nadawca",
        "Nazwa nadawcy / odbiorcy",
        "Nazwa odbiorcy / nadawcy",
        "Dane kontrahenta",
        "Nazwa kontrahenta",
        "Kontrahent",
        "Odbiorca / Zleceniodawca",
        "Zleceniodawca",
        "Nazwa zleceniodawcy",
        "Nazwa i adres nadawcy",
        "Nazwa i adres kontrahenta",
        "Wpłacający",
        "Contractor's data",
        "Counterparty",
    ],
    Column.TITLE: [
        "Tytuł",
        "Tytułem",
        "Tytuł operacji",
        "Tytuł przelewu",
        "Tytuł transakcji",
        "Tytuł płatności",
        "Tytuł wpłaty",
        "Szczegóły transakcji",
        "Opis",
        "Opis transakcji",
        "Opis operacji",
        "Szczegóły operacji",
        "Szczegóły",
        "Title",
        "Description",
    ],
    Column.STATUS: ["Status", "Status transakcji", "Status operacji"],
    Column.TYPE: [
        "Strona",
        "Kierunek",
        "Typ transakcji",
        "Typ operacji",
        "Rodzaj transakcji",
        "Rodzaj operacji",
        "Typ",
        "Rodzaj",
    ],
}

PENDING_TITLE_SUFFIX = "transakcja nierozliczona"

# Folded cell values.
BOOKED_STATUS_PREFIXES = ("zrealizowan", "zaksiegowan", "wykonan", "rozliczon", "zakonczon")
HOLD_TYPE = "blokada"
# Types that mark an unsigned amount as outgoing.
DEBIT_TYPES = {"obciazenie", "wydatek", "wn", "winien"}
SUMMARY_WORDS = {"saldo", "suma", "razem", "lacznie", "ogolem", "podsumowanie", "obroty", "total"}
FOREIGN_CURRENCIES = {"EUR", "USD", "GBP", "CHF", "CZK", "DKK", "NOK", "SEK", "HUF", "CAD", "AUD"}


class TextFormat(Enum):
    """Where a row keeps its sender and title."""

    COLUMNS = auto()
    # Cells such as "Nazwa nadawcy: …" and "Tytuł: …", in any column.
    LABELLED = auto()
    # One cell: "NAME, TITLE  ADDRESS  TYPE  ACCOUNT".
    COMBINED = auto()


@dataclass(frozen=True)
class Layout:
    """Applies to a header that has all of `header_names` and no sender column."""

    header_names: tuple[str, ...]
    text_format: TextFormat


PKO = Layout(("Opis transakcji",), TextFormat.LABELLED)
MBANK_LIST = Layout(("Opis operacji", "Rachunek"), TextFormat.COMBINED)
LAYOUTS_WITHOUT_SENDER = [PKO, MBANK_LIST]

# Santander and Erste write no header, so this one stands in for their summary row.
SANTANDER_HEADER = [
    "Data księgowania",
    "Data operacji",
    "Tytuł",
    "Kontrahent",
    "Rachunek",
    "Kwota",
    "Saldo",
    "Lp",
]
SANTANDER_SUMMARY_PATTERNS = [
    r".*\d.*",
    r".*\d.*",
    r"['A-Z ]*\d[\d .,eE+]{4,}'?",
    r".*",
    r"[A-Za-z]{3}",
]
