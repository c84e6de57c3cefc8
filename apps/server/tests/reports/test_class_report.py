import random
from datetime import date

import pytest

from skarbik.billing.models import RefundKind
from skarbik.billing.services.corrections import void_payment
from skarbik.expenses.services import void_expense
from skarbik.reports.balance import list_closing_balances
from skarbik.reports.class_report import get_class_report
from tests.billing.factories import (
    fetch_json,
    get_credit,
    make_expense,
    make_income,
    make_refund,
    send_request,
)
from tests.factories import get_day, make_claim, make_due, make_payment
from tests.reports.factories import fetch_pages

REPORT = "reports/class-report"


def record_random_entries(school, generator):
    """Return the date and signed amount of each record that counts."""
    dues = [make_due(school) for _ in range(3)]
    make_claim(school.parent, school.children[0], make_due(school), 60_00)
    entries = []
    for _ in range(40):
        day, amount = get_day(-generator.randrange(90)), generator.randint(1, 150_00)
        child = generator.choice(school.children)
        match generator.choice(["payment", "payment", "income", "expense", "refund", "void"]):
            case "payment":
                make_payment(school, child, generator.choice(dues), amount, date=day)
                entries.append((day, amount))
            case "income":
                make_income(school, amount, date=day)
                entries.append((day, amount))
            case "expense":
                make_expense(school, amount, date=day)
                entries.append((day, -amount))
            case "refund":
                kind = RefundKind.REFUND if amount <= get_credit(child) else RefundKind.PAYOUT
                make_refund(school, child, amount, kind=kind, date=day)
                entries.append((day, -amount))
            case "void":
                expense = make_expense(school, amount, date=day)
                void_expense(membership=school.treasurer, expense_id=expense.id, reason="Typo")
                payment = make_payment(school, child, generator.choice(dues), amount, date=day)
                void_payment(membership=school.treasurer, payment_id=payment.id, reason="Typo")
    return entries


@pytest.mark.parametrize("seed", range(4))
def test_totals_equal_the_ledger_for_random_periods(school, seed):
    generator = random.Random(seed)
    entries = record_random_entries(school, generator)
    school_class = school.load_class()

    for _ in range(15):
        start, end = sorted(get_day(-generator.randrange(95)) for _ in range(2))
        report = get_class_report(school_class, start_date=start, end_date=end)

        amounts = [amount for day, amount in entries if start <= day <= end]
        due_income = sum(due.amount for due in report.due_incomes)
        spending = sum(item.amount for item in report.spending)
        inflow = due_income + report.unallocated_amount + report.other_income
        outflow = spending + report.refunds + report.payouts
        assert report.opening_balance == 500_00 + sum(
            amount for day, amount in entries if day < start
        )
        assert inflow == report.inflow == sum(amount for amount in amounts if amount > 0)
        assert outflow == report.outflow == -sum(amount for amount in amounts if amount < 0)
        assert report.unallocated_amount >= 0
        assert report.closing_balance == report.opening_balance + inflow - outflow
        assert report.closing_balance == list_closing_balances(school_class, [end])[0].total


def test_report_has_totals_and_no_child_name(school):
    make_payment(school, school.children[1], make_due(school), 150_00, note="From Łucja")
    make_refund(school, school.children[1], 10_00)
    make_refund(school, school.children[2], 5_00, kind=RefundKind.PAYOUT)
    school.update_settings(parents_see_expenses=True)

    [page] = fetch_pages(school, REPORT, member=school.parent)

    assert "D1 · Trip 120.00 PLN Payments not assigned to a due 30.00 PLN" in page
    assert "Closing balance 635.00 PLN" in page
    assert [word for child in school.children for word in child.name.split() if word in page] == []


def test_report_is_in_the_language_of_the_request(school):
    make_expense(school, 500_05)

    [page] = fetch_pages(school, REPORT, language="pl")

    assert "1 września 2026 – 20 listopada 2026" in page
    assert "Saldo końcowe -0,05 zł" in page


def test_markup_in_a_title_stays_text(school):
    make_payment(school, school.children[0], make_due(school, title="<b>Zoo & co"), 10_00)

    assert "<b>Zoo & co" in fetch_pages(school, REPORT)[0]


def test_long_table_repeats_its_header_on_numbered_pages(school):
    for _ in range(35):
        make_payment(school, school.children[0], make_due(school, amounts=[5_00]), 5_00)

    second_page = fetch_pages(school, REPORT)[1]

    assert "Page 2" in second_page
    assert "Money in Amount" in second_page


def test_file_name_keeps_polish_letters(school):
    school.update_settings(label="3ą Żółwie")

    response = send_request(school, "get", REPORT)

    assert response["Content-Disposition"] == (
        "attachment; filename*=utf-8''"
        "Report%203%C4%85%20%C5%BB%C3%B3%C5%82wie%202026-09-01%202026-11-20.pdf"
    )


def test_period_that_ends_before_it_starts_is_refused(school):
    response = send_request(school, "get", f"{REPORT}?startDate=2026-10-02&endDate=2026-10-01")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_period")


def test_summary_has_the_balance_at_each_month_end(school):
    make_income(school, 100_00, date=date(2026, 9, 30))
    make_expense(school, 30_00, date=date(2026, 11, 1))

    summary = fetch_json(school, "reports/summary")

    assert summary["months"] == [
        {"date": "2026-09-30", "balance": 600_00},
        {"date": "2026-10-31", "balance": 600_00},
        {"date": "2026-11-20", "balance": 570_00},
    ]
    assert summary["spending"] == [{"category": "gift", "amount": 30_00}]
