from functools import partial

import pytest

from skarbik.billing.services.participants import remove_participant
from tests.billing.factories import (
    fetch_json,
    get_credit,
    get_total,
    list_credit_rows,
    list_installment_ids,
    make_refund,
    send_request,
)
from tests.client import run_concurrently
from tests.factories import (
    create_school,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_payment,
)


def give_credit(school, child, amount):
    return make_payment(school, child, make_due(school, amounts=[10_00]), 10_00 + amount)


def release_payment(school, child, amount):
    due = make_due(school, amounts=[amount])
    make_payment(school, child, due, amount)
    remove_participant(
        membership=school.treasurer, due_id=due.id, child_id=child.id, confirmed=True
    )


def post_application(school, child, due):
    data = {"installmentIds": list_installment_ids(due)}
    return send_request(school, "post", f"children/{child.id}/apply-credit", data)


def post_refund(school, child, amount, *, language="en", **values):
    data = {"childId": child.id, "amount": amount, "date": get_day(), "method": "cash", **values}
    return send_request(school, "post", "refunds", data, language=language)


@pytest.fixture
def child(school):
    return school.children[0]


def test_applied_credit_pays_installments_and_keeps_balance(school, child):
    give_credit(school, child, 80_00)
    due = make_due(school)

    post_application(school, child, due)

    assert (list_paid_amounts(child, due), get_credit(child)) == ([60_00, 20_00], 0)
    assert get_total(school) == 590_00


def test_applied_credit_is_allocated_from_its_payments(school, child):
    payments = [give_credit(school, child, 20_00), give_credit(school, child, 30_00)]
    due = make_due(school)

    post_application(school, child, due)

    amounts = [payment.allocations.get(installment__due=due).amount for payment in payments]
    assert amounts == [20_00, 30_00]


def test_credit_beyond_remainder_stays_credit(school, child):
    give_credit(school, child, 150_00)

    post_application(school, child, make_due(school))

    assert get_credit(child) == 30_00


def test_refunded_credit_cannot_be_applied(school, child):
    give_credit(school, child, 50_00)
    make_refund(school, child, 30_00)
    due = make_due(school)

    post_application(school, child, due)

    assert list_paid_amounts(child, due) == [20_00, 0]


def test_application_without_credit_is_refused(school, child):
    assert post_application(school, child, make_due(school)).json()["code"] == "no_credit"


def test_application_to_claimed_installment_is_refused(school, child):
    give_credit(school, child, 50_00)
    due = make_due(school)
    make_claim(school.parent, child, due, 120_00)

    assert post_application(school, child, due).json()["code"] == "open_claim"


def test_application_to_foreign_installment_is_refused(school, child):
    give_credit(school, child, 50_00)

    response = post_application(school, child, make_due(create_school()))

    assert list(response.json()["fields"]) == ["installmentIds"]


def test_refund_lowers_credit_and_balance(school, child):
    give_credit(school, child, 50_00)

    post_refund(school, child, 30_00)

    assert (get_credit(child), get_total(school)) == (20_00, 530_00)


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "A refund cannot exceed the credit of 50.00\xa0PLN."),
        ("pl", "Zwrot nie może przekraczać nadpłaty, która wynosi 50,00\xa0zł."),
    ],
)
def test_refund_above_credit_is_refused(school, child, language, expected_message):
    give_credit(school, child, 50_00)

    response = post_refund(school, child, 50_01, language=language)

    assert response.json()["fields"] == {"amount": expected_message}


def test_simultaneous_refunds_cannot_exceed_credit(committed_school):
    child = committed_school.children[0]
    give_credit(committed_school, child, 50_00)

    responses = run_concurrently([partial(post_refund, committed_school, child, 50_00)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 400]


def test_payout_lowers_balance_and_keeps_credit(school, child):
    give_credit(school, child, 5_00)

    post_refund(school, child, 40_00, kind="payout")

    assert (get_credit(child), get_total(school)) == (5_00, 475_00)


def test_payout_to_foreign_child_is_refused(school):
    response = post_refund(school, create_school().children[0], 40_00, kind="payout")

    assert list(response.json()["fields"]) == ["childId"]


def test_partly_refunded_money_stays_listed_to_refund(school, child):
    release_payment(school, child, 60_00)

    make_refund(school, child, 20_00)

    assert list_credit_rows(school) == [("Antoni Bąk", 40_00, True)]


def test_overpayment_after_full_refund_is_not_listed_to_refund(school, child):
    release_payment(school, child, 60_00)
    make_refund(school, child, 60_00)

    give_credit(school, child, 5_00)

    assert list_credit_rows(school) == [("Antoni Bąk", 5_00, False)]


def test_voided_refund_is_listed_to_refund_again(school, child):
    release_payment(school, child, 60_00)
    refund = make_refund(school, child, 60_00)

    send_request(school, "post", f"refunds/{refund.id}/void", {"reason": "Returned by the bank"})

    assert list_credit_rows(school) == [("Antoni Bąk", 60_00, True)]
    assert get_total(school) == 560_00


def test_parent_sees_credit_of_own_child_only(school):
    for child in school.children:
        give_credit(school, child, 5_00)

    rows = fetch_json(school, "credits", member=school.parent)

    assert [row["childName"] for row in rows] == ["Antoni Bąk"]
