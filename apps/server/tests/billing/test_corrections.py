import pytest

from skarbik.billing.models import Allocation, Payment
from tests.billing.factories import (
    fetch_json,
    get_credit,
    get_total,
    make_income,
    make_refund,
    send_request,
)
from tests.factories import list_paid_amounts, make_claim, make_due, make_payment


@pytest.fixture
def due(school):
    return make_due(school, amounts=[60_00])


@pytest.fixture
def child(school):
    return school.children[0]


def void_record(school, resource, record, reason="Typo"):
    return send_request(school, "post", f"{resource}/{record.id}/void", {"reason": reason})


def edit_note(school, payment, note):
    return send_request(school, "patch", f"payments/{payment.id}", {"version": 1, "note": note})


def test_voided_payment_is_kept_without_allocations(school, due, child):
    void_record(school, "payments", make_payment(school, child, due, 50_00))

    assert Payment.objects.values_list("state", "reason").get() == ("voided", "Typo")
    assert (Allocation.objects.count(), list_paid_amounts(child, due)) == (0, [0])


def test_voiding_payment_twice_lowers_balance_once(school, due, child):
    payment = make_payment(school, child, due, 50_00)

    responses = [void_record(school, "payments", payment) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 409]
    assert get_total(school) == 500_00


def test_voiding_needs_reason(school, due, child):
    response = void_record(school, "payments", make_payment(school, child, due, 50_00), reason="")

    assert list(response.json()["fields"]) == ["reason"]


def test_claimed_payment_cannot_be_voided(school, due, child):
    payment = make_claim(school.parent, child, due, 60_00).payments.get()

    assert void_record(school, "payments", payment).json()["code"] == "not_confirmed"


def test_voiding_is_refused_when_refunds_would_exceed_payments(school, due, child):
    payment = make_payment(school, child, due, 70_00)
    make_refund(school, child, 10_00)

    assert void_record(school, "payments", payment).json()["code"] == "payment_refunded"


def test_refund_of_voided_overpayment_is_owed_again(school, due, child):
    make_payment(school, child, due, 60_00)
    duplicate_payment = make_payment(school, child, due, 20_00)
    make_refund(school, child, 20_00)

    void_record(school, "payments", duplicate_payment)

    assert (list_paid_amounts(child, due), get_credit(child)) == ([40_00], 0)


def test_voiding_income_twice_lowers_balance_once(school):
    income = make_income(school, 200_00)

    responses = [void_record(school, "incomes", income) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 409]
    assert get_total(school) == 500_00


def test_voided_income_stays_listed_with_reason(school):
    void_record(school, "incomes", make_income(school, 200_00))

    [row] = fetch_json(school, "incomes")["results"]

    assert (row["title"], row["voided"], row["voidReason"]) == ("Fair", True, "Typo")


def test_voided_payout_stays_listed_and_counts_nothing(school, child):
    void_record(school, "refunds", make_refund(school, child, 40_00, kind="payout"))

    [row] = fetch_json(school, "refunds")["results"]

    assert (row["kind"], row["voided"], get_total(school)) == ("payout", True, 500_00)


def test_note_edit_of_stale_version_is_refused(school, due, child):
    payment = make_payment(school, child, due, 50_00)
    edit_note(school, payment, "First")

    assert edit_note(school, payment, "Second").status_code == 409
    assert Payment.objects.get().note == "First"


def test_note_edit_keeps_payment_of_deactivated_child(school, due, child):
    payment = make_payment(school, child, due, 50_00)
    send_request(school, "post", f"children/{child.id}/deactivate")

    edit_note(school, payment, "From her aunt")

    assert Payment.objects.values_list("child_id", "note").get() == (child.id, "From her aunt")
    assert (list_paid_amounts(child, due), get_total(school)) == ([50_00], 550_00)
