from textwrap import wrap
from typing import Any

from django.utils.translation import gettext as _
from reportlab.graphics.barcode.qr import QrCodeWidget
from reportlab.graphics.shapes import Drawing
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer, Table

from skarbik.classes.models import SchoolClass
from skarbik.common.money import format_amount
from skarbik.files.pdf import CAPTION_STYLE, build_paragraph
from skarbik.reports.payment_slip import PaymentSlip
from skarbik.reports.pdf import layout
from skarbik.reports.text import describe_installment, format_date
from skarbik.reports.transfer import build_qr_payload

QR_SIZE = 56 * mm
QR_COLUMN_WIDTH = QR_SIZE + 8 * mm


def render_payment_slip(slip: PaymentSlip, *, school_class: SchoolClass) -> bytes:
    rows = [
        (
            describe_installment(charge.installment),
            format_date(charge.installment.due_date),
            charge.remaining_amount,
        )
        for charge in slip.charges
    ]
    hint = _("Scan the code in your bank's app, or copy the details. Keep the title unchanged.")
    body: list[Flowable] = [
        build_transfer_panel(slip, school_class),
        Spacer(0, 3 * mm),
        build_paragraph(hint, layout.SUBTITLE_STYLE),
        layout.build_table(
            [_("Due"), _("Deadline"), _("To pay")],
            rows,
            total=[_("Total"), "", slip.amount],
            widths=[42 * mm, 34 * mm],
        ),
    ]
    return layout.render_document(
        overline=layout.describe_class(school_class.school, school_class.label),
        title=_("Payment slip"),
        subtitle=slip.child.name,
        body=body,
    )


def build_transfer_panel(slip: PaymentSlip, school_class: SchoolClass) -> Table:
    account = school_class.bank_account
    values_by_caption = {
        _("Recipient"): school_class.account_holder,
        _("Account number"): " ".join([account[:2], *wrap(account[2:], 4)]),
        _("Transfer title"): slip.title,
        _("Amount"): format_amount(slip.amount),
    }
    details: list[Flowable] = []
    for caption, value in values_by_caption.items():
        details += [
            build_paragraph(caption, CAPTION_STYLE),
            build_paragraph(value, layout.FIGURE_STYLE),
            Spacer(0, 3 * mm),
        ]
    payload = build_qr_payload(
        account=account, amount=slip.amount, recipient=school_class.account_holder, title=slip.title
    )
    qr_code = Drawing(QR_SIZE, QR_SIZE)
    qr_code.add(QrCodeWidget(payload, barLevel="L", barWidth=QR_SIZE, barHeight=QR_SIZE))
    commands: list[Any] = [
        ("BACKGROUND", (0, 0), (0, 0), layout.TINT_COLOR),
        ("BOX", (0, 0), (-1, -1), 1, layout.BRAND_COLOR),
        ("ROUNDEDCORNERS", [8, 8, 8, 8]),
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("ALIGN", (1, 0), (1, 0), "CENTER"),
        ("LEFTPADDING", (0, 0), (0, 0), 18),
        ("TOPPADDING", (0, 0), (0, 0), 14),
        ("BOTTOMPADDING", (0, 0), (0, 0), 12),
    ]
    widths = [layout.CONTENT_WIDTH - QR_COLUMN_WIDTH, QR_COLUMN_WIDTH]
    return Table([[details[:-1], qr_code]], colWidths=widths, style=commands)
