from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from skarbik.billing.models import Due
from skarbik.billing.services.dues import close_due, delete_due
from skarbik.notifications.models import Notification
from tests.billing.factories import fetch_json, list_charge_amounts, send_request
from tests.factories import create_school, get_day, make_due, make_payment

WARSAW = ZoneInfo("Europe/Warsaw")


def build_due_input(amounts=(60_00, 60_00), **values):
    return {
        "title": "Trip",
        "amountPerChild": sum(amounts),
        "deadline": get_day(30),
        "installments": [{"amount": amount, "dueDate": get_day(30)} for amount in amounts],
        **values,
    }


def list_due_titles(school, query, *, member=None):
    return [due["title"] for due in fetch_json(school, f"dues?{query}", member=member)["results"]]


def get_first_status(school, due):
    return fetch_json(school, f"dues/{due.id}")["participants"][0]["status"]


def test_new_due_bills_every_child_and_has_none_paid(school):
    due_id = send_request(school, "post", "dues", build_due_input()).json()["id"]

    detail = fetch_json(school, f"dues/{due_id}")

    assert (detail["progress"]["paidCount"], detail["progress"]["participantCount"]) == (0, 3)
    assert [
        [line["status"] for line in participant["installments"]]
        for participant in detail["participants"]
    ] == [["open", "open"]] * 3


def test_opt_in_due_bills_only_chosen_children(school):
    due = make_due(school, children=[school.children[1]])

    assert [list_charge_amounts(child, due) for child in school.children] == [[], [6000, 6000], []]


def test_new_due_notifies_guardians(school):
    make_due(school)

    assert Notification.objects.get(kind="due_created").user == school.parent.user


def test_due_of_30_30_in_10_10_and_20_20_is_saved(school):
    data = build_due_input([10_10, 20_20], amountPerChild=30_30)

    assert send_request(school, "post", "dues", data).status_code == 201


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "The installments add up to 110.00\xa0PLN, but the due is 120.00\xa0PLN."),
        ("pl", "Raty dają razem 110,00\xa0zł, a składka wynosi 120,00\xa0zł."),
    ],
)
def test_wrong_installment_sum_is_refused(school, language, expected_message):
    data = build_due_input([60_00, 50_00], amountPerChild=120_00)

    response = send_request(school, "post", "dues", data, language=language)

    assert response.json()["fields"] == {"installments": expected_message}


@pytest.mark.parametrize("amount", [0, -5, 100_000_000, 10.5, "1e3"])
def test_amount_outside_limits_or_fractional_is_refused(school, amount):
    response = send_request(school, "post", "dues", build_due_input(amountPerChild=amount))

    assert response.json()["fields"] == {
        "amountPerChild": "Enter an amount from 0.01\xa0PLN to 999,999.99\xa0PLN."
    }


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title": "x" * 61}, "title"),
        ({"title": "  "}, "title"),
        ({"amounts": [1_00] * 11}, "installments"),
        ({"amounts": [1_00], "deadline": "2001-01-01"}, "installments.0.dueDate"),
        ({"mode": "optIn", "childIds": [uuid4()]}, "childIds"),
        ({"clonedFromId": uuid4()}, "clonedFromId"),
    ],
)
def test_invalid_due_names_the_field(school, values, expected_field):
    response = send_request(school, "post", "dues", build_due_input(**values))

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])


def test_clone_of_paid_due_has_no_payments(school):
    original = make_due(school)
    make_payment(school, school.children[0], original, 120_00)

    response = send_request(school, "post", "dues", build_due_input(clonedFromId=original.id))

    assert fetch_json(school, f"dues/{response.json()['id']}")["progress"]["collectedAmount"] == 0


def test_due_of_another_class_cannot_be_cloned(school):
    data = build_due_input(clonedFromId=make_due(create_school()).id)

    assert send_request(school, "post", "dues", data).json()["code"] == "unknown_due"


def test_number_of_deleted_due_is_not_reused(school):
    delete_due(membership=school.treasurer, due_id=make_due(school).id)

    assert make_due(school).number == 2


def test_due_numbers_continue_in_new_school_year(school):
    make_due(school)
    school.update_settings(school_year="2027/28")

    assert make_due(school).number == 2


def test_open_due_of_earlier_school_year_stays_listed(school):
    make_due(school, title="Arrears")
    school.update_settings(school_year="2027/28")

    assert list_due_titles(school, "filter=open") == ["Arrears"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [("filter=closed", ["New"]), ("filter=closed&schoolYear=2026/27", ["Old"])],
)
def test_closed_dues_are_listed_by_school_year(school, query, expected_titles):
    make_due(school, title="Old")
    school.update_settings(school_year="2027/28")
    make_due(school, title="New")
    for due in Due.objects.all():
        close_due(membership=school.treasurer, due_id=due.id)

    assert list_due_titles(school, query) == expected_titles


def test_overdue_filter_of_parent_ignores_other_families(school):
    due = make_due(school, deadline=get_day(-1))
    make_payment(school, school.children[0], due, 120_00)

    assert list_due_titles(school, "filter=overdue") == ["Trip"]
    assert list_due_titles(school, "filter=overdue", member=school.parent) == []


@pytest.mark.parametrize(
    ("day_offset", "paid_amount", "expected_status"),
    [(-1, 120_00, "paid"), (-1, 20_00, "overdue"), (0, 20_00, "partial"), (0, 0, "open")],
)
def test_status_precedence(school, day_offset, paid_amount, expected_status):
    due = make_due(school, deadline=get_day(day_offset))
    if paid_amount:
        make_payment(school, school.children[0], due, paid_amount)

    assert get_first_status(school, due) == expected_status


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2026, 10, 1, 23, 59, tzinfo=WARSAW), "open"),
        # Still 1 October in UTC.
        (datetime(2026, 10, 2, 0, 1, tzinfo=WARSAW), "overdue"),
    ],
)
def test_deadline_includes_its_whole_day_in_warsaw(school, now, expected_status):
    due = make_due(school, deadline=date(2026, 10, 1))

    with time_machine.travel(now.timestamp()):
        assert get_first_status(school, due) == expected_status
