"""What a treasurer decides on before opening the next school year."""

import re
from dataclasses import dataclass

from django.utils import timezone

from skarbik.billing.models import Due, DueStatus
from skarbik.billing.selectors.dues import get_progress_by_due
from skarbik.classes.models import SchoolClass
from skarbik.reports.arrears import ChildArrears, list_arrears
from skarbik.reports.balance import get_balance

ROMAN_GRADES = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII"]
# A Roman grade is followed by at most one letter, so that "Iskierki" is not read as one.
GRADE = re.compile(r"(?<!\d)\d{1,2}(?!\d)|\b(?:VI{0,2}|IV|I{1,3})(?=[A-Ha-h]?\b)")


@dataclass(frozen=True, kw_only=True)
class OpenDue:
    due: Due
    remaining_amount: int
    unpaid_count: int
    # True once the deadline has passed and nothing is owed.
    is_closing_suggested: bool


@dataclass(frozen=True, kw_only=True)
class NextYearPreview:
    version: int
    school_year: str
    suggested_label: str
    balance: int
    children: list[ChildArrears]
    open_dues: list[OpenDue]


def get_next_year_name(name: str) -> str:
    start_year = int(name[:4]) + 1
    return f"{start_year}/{(start_year + 1) % 100:02}"


def suggest_next_label(label: str) -> str:
    """Raise the grade, as in 3B to 4B or IIIb to IVb. A label without one stays."""

    def increment_grade(match: re.Match[str]) -> str:
        grade = match[0]
        if grade.isdigit():
            return str(int(grade) + 1)
        return ROMAN_GRADES[ROMAN_GRADES.index(grade) + 1]

    return GRADE.sub(increment_grade, label, count=1)


def get_next_year_preview(school_class: SchoolClass) -> NextYearPreview:
    dues = school_class.dues.filter(status=DueStatus.OPEN).order_by("number")
    progress_by_due = get_progress_by_due(list(dues))
    today = timezone.localdate()
    open_dues = []
    for due in dues:
        progress = progress_by_due[due.id]
        remaining_amount = progress.expected_amount - progress.collected_amount
        open_dues.append(
            OpenDue(
                due=due,
                remaining_amount=remaining_amount,
                unpaid_count=progress.participant_count - progress.paid_count,
                is_closing_suggested=not remaining_amount and due.deadline < today,
            )
        )
    return NextYearPreview(
        version=school_class.version,
        school_year=get_next_year_name(school_class.school_year),
        suggested_label=suggest_next_label(school_class.label),
        balance=get_balance(school_class).total,
        children=[row for row in list_arrears(school_class.id, dues=dues) if row.child.active],
        open_dues=open_dues,
    )
