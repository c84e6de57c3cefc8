from datetime import date
from uuid import uuid4

import pytest

from skarbik.reports.next_year import suggest_next_label
from tests.billing.factories import (
    fetch_json,
    get_credit,
    get_total,
    list_installment_ids,
    make_expense,
    make_income,
    send_request,
)
from tests.expenses.factories import make_expense as make_dated_expense
from tests.factories import get_day, make_due, make_payment
from tests.reports.factories import fetch_pages, start_next_year


@pytest.mark.parametrize(
    ("label", "expected_label"),
    [
        ("3B", "4B"),
        ("0a", "1a"),
        ("IIIb", "IVb"),
        ("VII C", "VIII C"),
        ("3ą Żółwie", "4ą Żółwie"),
        ("Iskierki", "Iskierki"),
    ],
)
def test_next_label_raises_the_grade(label, expected_label):
    assert suggest_next_label(label) == expected_label


def test_preview_suggests_closing_only_settled_dues_past_their_deadline(school):
    child = school.children[0]
    make_payment(school, child, make_due(school, children=[child], deadline=get_day(-1)), 120_00)
    make_payment(school, child, make_due(school, children=[child]), 120_00)
    make_due(school, deadline=get_day(-1))

    dues = fetch_json(school, "school-years/next")["openDues"]

    assert [(due["remainingAmount"], due["isClosingSuggested"]) for due in dues] == [
        (0, True),
        (0, False),
        (360_00, False),
    ]


def test_years_are_adjacent_and_start_with_the_first_record(school):
    make_income(school, 10_00, date=date(2026, 8, 25))

    start_next_year(school)

    assert [tuple(year.values()) for year in fetch_json(school, "school-years")] == [
        ("2027/28", "4B", "2026-11-20", "2026-11-20", True),
        ("2026/27", "3B", "2026-08-25", "2026-11-19", False),
    ]


def test_balance_and_credit_continue_into_the_next_year(school):
    make_payment(school, school.children[0], make_due(school), 130_00, date=get_day(-1))

    start_next_year(school)

    assert fetch_json(school, "reports/summary")["openingBalance"] == 630_00
    assert (get_total(school), get_credit(school.children[0])) == (630_00, 10_00)


def test_past_year_keeps_its_label_and_totals_in_its_report(school):
    start_next_year(school)
    make_expense(school, 100_00)

    [page] = fetch_pages(school, "reports/class-report?schoolYear=2026/27")

    assert "class 3B" in page
    assert "Closing balance 500.00 PLN" in page


def test_chosen_dues_close_and_stay_readable_under_their_year(school):
    closed_due, kept_due = make_due(school), make_due(school)

    start_next_year(school, closedDueIds=[closed_due.id])

    past_dues = fetch_json(school, "reports/overview?schoolYear=2026/27")["dues"]
    assert [due["status"] for due in past_dues] == ["closed", "open"]
    assert [due["id"] for due in fetch_json(school, "reports/overview")["dues"]] == [
        str(kept_due.id)
    ]


def test_leaving_child_is_deactivated_and_owes_what_is_not_waived(school):
    waived_ids = list_installment_ids(make_due(school))[1:]
    leaving_child = {"childId": school.children[0].id, "waivedInstallmentIds": waived_ids}

    start_next_year(school, leavingChildren=[leaving_child])

    row = fetch_json(school, "reports/overview")["children"][0]
    assert (row["active"], row["owedAmount"]) == (False, 60_00)


def test_unknown_due_changes_nothing(school):
    leaving_children = [{"childId": school.children[0].id}]

    response = start_next_year(school, leavingChildren=leaving_children, closedDueIds=[uuid4()])

    assert response.status_code == 404
    assert school.load_class().children.filter(active=True).count() == 3


@pytest.mark.parametrize(
    ("version", "expected_code"), [(1, "stale_version"), (2, "year_just_started")]
)
def test_second_request_does_not_skip_a_year(school, version, expected_code):
    start_next_year(school)

    assert start_next_year(school, version=version).json()["code"] == expected_code


def book_settlement(school, preview):
    data = {"fingerprint": preview["fingerprint"], "method": "transfer"}
    return send_request(school, "post", "settlement", data)


def test_settlement_refunds_credit_and_gives_spare_grosze_to_the_first_shares(school):
    make_payment(school, school.children[2], make_due(school), 130_00)

    lines = fetch_json(school, "settlement")["lines"]

    assert [(line["refundAmount"], line["payoutAmount"]) for line in lines] == [
        (0, 206_67),
        (0, 206_67),
        (10_00, 206_66),
    ]


def test_booked_settlement_leaves_no_balance_and_no_credit(school):
    make_payment(school, school.children[2], make_due(school), 130_00)
    start_next_year(school, leavingChildren=[{"childId": school.children[2].id}])

    book_settlement(school, fetch_json(school, "settlement"))

    assert (get_total(school), get_credit(school.children[2])) == (0, 0)


def test_settlement_is_refused_when_the_balance_changed(school):
    preview = fetch_json(school, "settlement")
    make_expense(school, 1)

    assert book_settlement(school, preview).json()["code"] == "settlement_changed"


def test_settlement_names_the_shortfall_when_credit_exceeds_the_balance(school):
    make_payment(school, school.children[0], make_due(school), 150_00)
    make_expense(school, 640_00)

    preview = fetch_json(school, "settlement")

    assert preview["shortfall"] == 20_00
    assert book_settlement(school, preview).json()["code"] == "cannot_settle"


def get_spent_amounts(school, school_year):
    """Return the year's spending according to the expense list, and to the report."""
    page = fetch_json(school, f"expenses?schoolYear={school_year}")
    report = fetch_json(school, f"reports/summary?schoolYear={school_year}")
    return page["summary"]["spentAmount"], report["outflow"]


def test_expense_dated_on_the_day_of_the_change_belongs_to_the_new_year(school):
    make_dated_expense(school, amount=10_00, date=get_day(-1))
    make_dated_expense(school, amount=25_00, date=get_day())

    start_next_year(school)

    assert get_spent_amounts(school, "2026/27") == (10_00, 10_00)
    assert get_spent_amounts(school, "2027/28") == (25_00, 25_00)


def test_backdated_expense_belongs_to_the_year_of_its_date(school):
    start_next_year(school)

    make_dated_expense(school, amount=10_00, date=get_day(-1))

    assert get_spent_amounts(school, "2026/27") == (10_00, 10_00)
    assert get_spent_amounts(school, "2027/28") == (0, 0)
