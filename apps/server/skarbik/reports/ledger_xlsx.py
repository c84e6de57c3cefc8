from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from io import BytesIO

from django.utils.translation import gettext as _
from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from skarbik.billing.models import PaymentState
from skarbik.billing.selectors.child_account import build_allocations_prefetch
from skarbik.classes.models import SchoolClass
from skarbik.reports.pdf.layout import BRAND_HEX
from skarbik.reports.text import describe_allocations, get_choice_name

CellValue = str | date | Decimal | None

COLUMN_WIDTHS = (13, 20, 26, 40, 20, 32, 15, 24)


@dataclass(frozen=True, kw_only=True)
class LedgerEntry:
    date: date
    kind: str
    child_name: str = ""
    description: str = ""
    detail: str = ""
    note: str = ""
    # Negative for money that left the fund.
    amount: int
    # None unless the record is voided.
    void_reason: str | None

    def list_values(self) -> list[CellValue]:
        texts = [self.kind, self.child_name, self.description, self.detail, self.note]
        return [self.date, *texts, convert_to_zlote(self.amount)]


def render_ledger(school_class: SchoolClass) -> bytes:
    """Return a workbook with the counted records and a running balance, then the voided ones."""
    headers = [_("Date"), _("Type"), _("Child"), _("Description"), _("Method or category")]
    headers += [_("Note"), _("Amount (PLN)")]
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    ledger_sheet = add_sheet(workbook, _("Ledger"), [*headers, _("Balance (PLN)")])
    voided_sheet = add_sheet(workbook, _("Voided records"), [*headers, _("Reason")])

    balance = school_class.starting_budget
    budget = convert_to_zlote(balance)
    append_row(ledger_sheet, [None, _("Starting budget"), None, None, None, None, budget, budget])
    for entry in list_ledger_entries(school_class):
        if entry.void_reason is None:
            balance += entry.amount
            append_row(ledger_sheet, [*entry.list_values(), convert_to_zlote(balance)])
        else:
            append_row(voided_sheet, [*entry.list_values(), entry.void_reason])
    ledger_sheet.auto_filter.ref = ledger_sheet.dimensions

    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def convert_to_zlote(amount: int) -> Decimal:
    return Decimal(amount).scaleb(-2)


def add_sheet(workbook: Workbook, title: str, headers: list[str]) -> Worksheet:
    sheet: Worksheet = workbook.create_sheet(title)
    sheet.append(headers)
    sheet.freeze_panes = "A2"
    for column, width in enumerate(COLUMN_WIDTHS, start=1):
        sheet.column_dimensions[get_column_letter(column)].width = width
        sheet.cell(1, column).font = Font(bold=True, color="FFFFFF")
        sheet.cell(1, column).fill = PatternFill("solid", fgColor=BRAND_HEX)
    return sheet


def append_row(sheet: Worksheet, values: list[CellValue]) -> None:
    cells = []
    for value in values:
        cell = Cell(sheet, row=1, column=1)
        if isinstance(value, str):
            cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
            # openpyxl stores text that starts with "=" as a formula.
            cell.data_type = "s"
        else:
            cell.value = value
        if isinstance(value, Decimal):
            cell.number_format = "#,##0.00"
        cells.append(cell)
    sheet.append(cells)


def list_ledger_entries(school_class: SchoolClass) -> list[LedgerEntry]:
    """Return the entries by date. Within a day, money comes in before it goes out."""
    payments = (
        school_class.payments.filter(state__in=[PaymentState.CONFIRMED, PaymentState.VOIDED])
        .select_related("child")
        .prefetch_related(build_allocations_prefetch())
    )
    entries = [
        LedgerEntry(
            date=payment.date,
            kind=_("Payment"),
            child_name=payment.child.name,
            description=describe_allocations(payment.sorted_allocations),
            detail=get_choice_name(payment.method),
            note=payment.note,
            amount=payment.amount,
            void_reason=payment.reason if payment.state == PaymentState.VOIDED else None,
        )
        for payment in payments.order_by("created_at")
    ]
    entries += [
        LedgerEntry(
            date=income.date,
            kind=_("Other income"),
            description=income.title,
            amount=income.amount,
            void_reason=income.void_reason if income.voided else None,
        )
        for income in school_class.incomes.order_by("created_at")
    ]
    entries += [
        LedgerEntry(
            date=expense.date,
            kind=_("Expense"),
            description=expense.title,
            detail=get_choice_name(expense.category),
            note=expense.note,
            amount=-expense.amount,
            void_reason=expense.void_reason if expense.voided else None,
        )
        for expense in school_class.expenses.order_by("created_at")
    ]
    entries += [
        LedgerEntry(
            date=refund.date,
            kind=get_choice_name(refund.kind),
            child_name=refund.child.name,
            detail=get_choice_name(refund.method),
            note=refund.note,
            amount=-refund.amount,
            void_reason=refund.void_reason if refund.voided else None,
        )
        for refund in school_class.refunds.select_related("child").order_by("created_at")
    ]
    return sorted(entries, key=lambda entry: entry.date)
