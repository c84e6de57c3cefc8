from django.utils.translation import gettext as _
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Table

from skarbik.billing.models import DueStatus, PaymentState
from skarbik.billing.selectors.child_account import ChildAccount
from skarbik.classes.models import SchoolClass
from skarbik.reports.pdf.layout import build_figures, build_table, describe_class, render_document
from skarbik.reports.text import describe_allocations, format_date, get_choice_name

DATE_WIDTH = 39 * mm
AMOUNT_WIDTH = 28 * mm


def render_child_statement(account: ChildAccount, *, school_class: SchoolClass) -> bytes:
    figures = {
        _("Paid in"): account.totals.paid_amount,
        _("Refunded"): account.totals.refunded_amount,
        _("Credit"): account.totals.credit,
        _("To pay"): account.owed_amount,
    }
    body: list[Flowable] = [
        build_figures(figures),
        build_due_table(account),
        build_payment_table(account),
    ]
    if any(not refund.voided for refund in account.refunds):
        body.append(build_refund_table(account))
    return render_document(
        overline=describe_class(school_class.school, school_class.label),
        title=account.totals.child.name,
        subtitle=_("Statement of dues and payments"),
        body=body,
    )


def build_due_table(account: ChildAccount) -> Table:
    rows = []
    for item in reversed(account.dues):
        is_open = item.due.status == DueStatus.OPEN
        rows.append(
            (
                f"D{item.due.number} · {item.due.title}",
                format_date(item.due.deadline) if is_open else _("Due closed"),
                item.line.amount,
                item.line.amount - item.line.remaining_amount,
                item.line.remaining_amount if is_open else 0,
            )
        )
    billed_amount = sum(item.line.amount for item in account.dues)
    paid_amount = billed_amount - sum(item.line.remaining_amount for item in account.dues)
    return build_table(
        [_("Due"), _("Deadline"), _("Amount"), _("Paid"), _("To pay")],
        rows,
        total=[_("Total"), "", billed_amount, paid_amount, account.owed_amount],
        widths=[DATE_WIDTH, AMOUNT_WIDTH, AMOUNT_WIDTH, AMOUNT_WIDTH],
    )


def build_payment_table(account: ChildAccount) -> Table:
    """Notes are left out: one guardian does not see another's."""
    rows = [
        (
            describe_allocations(payment.sorted_allocations),
            format_date(payment.date),
            get_choice_name(payment.method),
            payment.amount,
        )
        for payment in reversed(account.payments)
        if payment.state == PaymentState.CONFIRMED
    ]
    return build_record_table(_("Payments"), rows)


def build_refund_table(account: ChildAccount) -> Table:
    rows = [
        (
            get_choice_name(refund.kind),
            format_date(refund.date),
            get_choice_name(refund.method),
            refund.amount,
        )
        for refund in reversed(account.refunds)
        if not refund.voided
    ]
    return build_record_table(_("Refunds and payouts"), rows)


def build_record_table(header: str, rows: list[tuple[str, str, str, int]]) -> Table:
    return build_table(
        [header, _("Date"), _("Method"), _("Amount")],
        rows,
        total=[_("Total"), "", "", sum(amount for *_texts, amount in rows)],
        widths=[DATE_WIDTH, AMOUNT_WIDTH, AMOUNT_WIDTH],
    )
