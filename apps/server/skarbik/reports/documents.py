"""The files that members download, named in the active language."""

import re
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from skarbik.billing.selectors.child_account import get_child_account
from skarbik.classes.models import Membership, SchoolClass
from skarbik.reports.class_report import get_class_report
from skarbik.reports.errors import InvalidPeriodError
from skarbik.reports.ledger_xlsx import render_ledger
from skarbik.reports.payment_slip import get_payment_slip
from skarbik.reports.pdf.child_statement import render_child_statement
from skarbik.reports.pdf.class_report import render_class_report
from skarbik.reports.pdf.payment_slip import render_payment_slip
from skarbik.reports.school_years import get_school_year

RESERVED_FILE_NAME_CHARACTERS = re.compile(r'[\\/:*?"<>|\x00-\x1f\x7f]')


@dataclass(frozen=True)
class Document:
    file_name: str
    content: bytes


def build_file_name(*parts: str | date, extension: str) -> str:
    stem = RESERVED_FILE_NAME_CHARACTERS.sub("-", " ".join(map(str, parts)))
    return f"{stem}.{extension}"


def export_class_report(
    school_class: SchoolClass,
    *,
    school_year: str | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> Document:
    """A missing date is that of `school_year`, by default the current one."""
    year = get_school_year(school_class, school_year)
    start_date, end_date = start_date or year.start_date, end_date or year.end_date
    if end_date < start_date:
        raise InvalidPeriodError
    report = get_class_report(school_class, start_date=start_date, end_date=end_date)
    return Document(
        build_file_name(_("Report"), year.label, start_date, end_date, extension="pdf"),
        render_class_report(report, school=school_class.school, label=year.label),
    )


def export_ledger(school_class: SchoolClass) -> Document:
    return Document(
        build_file_name(_("Ledger"), school_class.label, timezone.localdate(), extension="xlsx"),
        render_ledger(school_class),
    )


def export_child_statement(*, membership: Membership, child_id: UUID) -> Document:
    account = get_child_account(membership=membership, child_id=child_id)
    child_name = account.totals.child.name
    return Document(
        build_file_name(_("Statement"), child_name, timezone.localdate(), extension="pdf"),
        render_child_statement(account, school_class=membership.school_class),
    )


def export_payment_slip(
    *, membership: Membership, child_id: UUID, due_id: UUID | None = None
) -> Document:
    slip = get_payment_slip(membership=membership, child_id=child_id, due_id=due_id)
    return Document(
        build_file_name(_("Payment slip"), slip.child.name, extension="pdf"),
        render_payment_slip(slip, school_class=membership.school_class),
    )
