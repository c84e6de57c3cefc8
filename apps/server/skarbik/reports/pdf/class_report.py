from django.utils.translation import gettext as _
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Table

from skarbik.reports.class_report import ClassReport
from skarbik.reports.pdf.layout import build_figures, build_table, describe_class, render_document
from skarbik.reports.text import format_date, get_choice_name


def render_class_report(report: ClassReport, *, school: str, label: str) -> bytes:
    income_rows = [
        *((f"D{due.number} · {due.title}", due.amount) for due in report.due_incomes),
        (_("Payments not assigned to a due"), report.unallocated_amount),
        (_("Other income"), report.other_income),
    ]
    spending_rows = [
        *((get_choice_name(item.category), item.amount) for item in report.spending),
        (_("Refunds to families"), report.refunds),
        (_("Payouts to families"), report.payouts),
    ]
    figures = {
        _("Opening balance"): report.opening_balance,
        _("Money in"): report.inflow,
        _("Money out"): report.outflow,
        _("Closing balance"): report.closing_balance,
    }
    body: list[Flowable] = [
        build_figures(figures),
        build_amount_table(_("Money in"), income_rows, total=report.inflow),
        build_amount_table(_("Money out"), spending_rows, total=report.outflow),
    ]
    return render_document(
        overline=describe_class(school, label),
        title=_("Class fund report"),
        subtitle=f"{format_date(report.start_date)} – {format_date(report.end_date)}",
        body=body,
    )


def build_amount_table(header: str, rows: list[tuple[str, int]], *, total: int) -> Table:
    nonzero_rows = [(name, amount) for name, amount in rows if amount]
    return build_table(
        [header, _("Amount")], nonzero_rows, total=[_("Total"), total], widths=[40 * mm]
    )
