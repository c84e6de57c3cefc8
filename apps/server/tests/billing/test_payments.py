from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from skarbik.billing.models import Payment
from tests.billing.factories import get_credit, get_total, list_installment_ids, send_request
from tests.factories import (
    build_payment_input,
    create_school,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_payment,
)


def post_payments(school, payments, *, date=None, language="en"):
    data = {"payments": payments, "date": date or get_day(), "method": "cash"}
    return send_request(school, "post", "payments", data, language=language)


def test_payment_covers_oldest_installment_across_dues(school):
    child = school.children[0]
    later_due = make_due(school, amounts=[60_00], deadline=get_day(20))
    earlier_due = make_due(school, amounts=[60_00], deadline=get_day(10))
    payment = build_payment_input(child, later_due, 80_00)
    payment["installment_ids"] += list_installment_ids(earlier_due)

    post_payments(school, [payment])

    assert list_paid_amounts(child, earlier_due) == [60_00]
    assert list_paid_amounts(child, later_due) == [20_00]


def test_overpayment_becomes_credit(school):
    child, due = school.children[0], make_due(school)

    make_payment(school, child, due, 150_00)

    assert (list_paid_amounts(child, due), get_credit(child)) == ([60_00, 60_00], 30_00)
    assert get_total(school) == 650_00


def test_batch_records_one_payment_for_each_child(school):
    due = make_due(school, amounts=[60_00])

    post_payments(school, [build_payment_input(child, due, 60_00) for child in school.children])

    assert [list_paid_amounts(child, due) for child in school.children] == [[60_00]] * 3


def test_two_payments_in_batch_do_not_overfill_installment(school):
    child, due = school.children[0], make_due(school, amounts=[60_00])

    post_payments(school, [build_payment_input(child, due, 50_00) for _ in range(2)])

    assert (list_paid_amounts(child, due), get_credit(child)) == ([60_00], 40_00)


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "This child is not on the class list."),
        ("pl", "Tego dziecka nie ma na liście klasy."),
    ],
)
def test_batch_with_foreign_child_saves_nothing(school, language, expected_message):
    due = make_due(school)
    children = [school.children[0], create_school().children[0]]
    payments = [build_payment_input(child, due, 60_00) for child in children]

    response = post_payments(school, payments, language=language)

    assert response.json()["fields"] == {"payments.1.childId": expected_message}
    assert not Payment.objects.exists()


@pytest.mark.parametrize("is_foreign", [False, True])
@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "This child does not owe the chosen installment."),
        ("pl", "Wybrana rata nie dotyczy tego dziecka."),
    ],
)
def test_unknown_or_foreign_installment_is_refused(school, is_foreign, language, expected_message):
    payment = build_payment_input(school.children[0], make_due(create_school()), 60_00)
    if not is_foreign:
        payment["installment_ids"] = [uuid4()]

    response = post_payments(school, [payment], language=language)

    assert response.json()["fields"] == {"payments.0.installmentIds": expected_message}


def test_payment_for_claimed_installment_is_refused(school):
    child, due = school.children[0], make_due(school)
    make_claim(school.parent, child, due, 120_00)

    response = post_payments(school, [build_payment_input(child, due, 120_00)])

    assert (response.status_code, response.json()["code"]) == (409, "open_claim")


def test_future_date_is_refused(school):
    payment = build_payment_input(school.children[0], make_due(school), 60_00)

    response = post_payments(school, [payment], date=get_day(1))

    assert response.json()["fields"] == {"date": "The date cannot be in the future."}


def test_today_starts_at_midnight_in_warsaw(school):
    payment = build_payment_input(school.children[0], make_due(school), 60_00)
    now = datetime(2027, 1, 1, 0, 30, tzinfo=ZoneInfo("Europe/Warsaw"))

    with time_machine.travel(now.timestamp()):
        assert post_payments(school, [payment], date=date(2027, 1, 1)).status_code == 204
