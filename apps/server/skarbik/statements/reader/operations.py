"""Classifies each row below the header as a transfer, a skipped operation or a note."""

import re
from enum import Enum, auto

from django.utils.translation import gettext as _

from skarbik.common.money import MAX_AMOUNT
from skarbik.statements.reader import layouts
from skarbik.statements.reader.amounts import HOME_CURRENCY, Money, parse_currency, parse_money
from skarbik.statements.reader.dates import SlashOrder, parse_date
from skarbik.statements.reader.descriptions import read_sender_and_title
from skarbik.statements.reader.errors import CellError, RowError
from skarbik.statements.reader.header import TEXT_COLUMNS, Header
from skarbik.statements.reader.layouts import Column, TextFormat
from skarbik.statements.reader.rows import Row
from skarbik.statements.text import fold_text, split_words
from skarbik.statements.transfer import Transfer

MONEY_COLUMNS = (Column.AMOUNT, Column.CREDIT, Column.DEBIT)
MAX_NOTE_CELL_COUNT = 2


class SkipReason(Enum):
    OUTGOING = auto()
    PENDING = auto()
    FOREIGN_CURRENCY = auto()


def get_date_text(row: Row, header: Header) -> str:
    """Prefer the operation date: every export of one account agrees on it."""
    return header.get_cell(row, Column.DATE) or header.get_cell(row, Column.BOOKING_DATE)


def has_amount(row: Row, header: Header) -> bool:
    return any(re.search(r"\d", header.get_cell(row, column)) for column in MONEY_COLUMNS)


def is_note(row: Row, header: Header) -> bool:
    """Tell a footer, a total or a repeated header from an operation."""
    date_text = get_date_text(row, header)
    if date_text[:1].isdigit():
        return False
    if row.cells == header.cells:
        return True
    cells = [cell for cell in row.cells if cell]
    has_sender_and_title = all(header.get_cell(row, column) for column in TEXT_COLUMNS)
    if layouts.SUMMARY_WORDS.intersection(split_words(cells[0])[:1]) and not has_sender_and_title:
        return True
    # An operation written with another delimiter arrives as one cell.
    is_unsplit_row = any(len(re.findall(r"[;,\t|]\S", cell)) >= 3 for cell in cells)
    return len(cells) <= MAX_NOTE_CELL_COUNT and not has_amount(row, header) and not is_unsplit_row


def is_operation(row: Row, header: Header) -> bool:
    try:
        parse_date(get_date_text(row, header), SlashOrder.DAY_FIRST)
        read_money(row, header)
    except CellError:
        return False
    return True


def read_operation(row: Row, header: Header, slash_order: SlashOrder) -> Transfer | SkipReason:
    if has_shifted_cells(row, header):
        raise RowError(row.number, _("its cells do not line up with the column names."))
    if is_pending(row, header):
        return SkipReason.PENDING
    try:
        operation_date = parse_date(get_date_text(row, header), slash_order)
        money = read_money(row, header)
    except CellError as error:
        raise RowError(row.number, str(error)) from None
    if money.amount <= 0 or fold_text(header.get_cell(row, Column.TYPE)) in layouts.DEBIT_TYPES:
        return SkipReason.OUTGOING
    if money.currency != HOME_CURRENCY:
        return SkipReason.FOREIGN_CURRENCY
    if money.amount > MAX_AMOUNT:
        raise RowError(row.number, _("the amount is above 999,999.99 PLN."))
    sender, title = read_sender_and_title(row, header)
    return Transfer(date=operation_date, amount=money.amount, sender=sender, title=title)


def has_shifted_cells(row: Row, header: Header) -> bool:
    """Detect a delimiter or a stray quote inside a cell, which can put a balance under "Kwota"."""
    if len(row.cells) < len(header.cells) and any(re.search('"[;,]', cell) for cell in row.cells):
        return True
    return header.text_format != TextFormat.LABELLED and any(row.cells[header.width :])


def is_pending(row: Row, header: Header) -> bool:
    status = fold_text(header.get_cell(row, Column.STATUS))
    if status:
        return not status.startswith(layouts.BOOKED_STATUS_PREFIXES)
    title = " ".join(header.get_cell(row, Column.TITLE).lower().split())
    lacks_booking_date = (
        header.has_any(Column.BOOKING_DATE)
        and not header.get_cell(row, Column.BOOKING_DATE)
        and header.get_cell(row, Column.DATE)[:1].isdigit()
    )
    return (
        lacks_booking_date
        or fold_text(header.get_cell(row, Column.TYPE)) == layouts.HOLD_TYPE
        or title.endswith(layouts.PENDING_TITLE_SUFFIX)
    )


def read_money(row: Row, header: Header) -> Money:
    if header.has_any(Column.AMOUNT):
        money = parse_money(header.get_cell(row, Column.AMOUNT))
    else:
        credit, debit = header.get_cell(row, Column.CREDIT), header.get_cell(row, Column.DEBIT)
        if debit and credit in ("", "-"):
            money = parse_money(debit)._replace(amount=0)
        else:
            money = parse_money(credit)
    if money.currency:
        return money
    currency = header.get_cell(row, Column.CURRENCY)
    return Money(money.amount, parse_currency(currency) if currency else header.account_currency)
