from uuid import uuid4

import pytest

from skarbik.billing.models import Payment
from skarbik.notifications.models import Notification
from tests.billing.factories import fetch_json, get_credit, get_total, send_request
from tests.factories import (
    build_payment_input,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_member,
    make_payment,
)


@pytest.fixture
def due(school):
    return make_due(school, amounts=[60_00])


@pytest.fixture
def claim(school, due):
    return make_claim(school.parent, school.children[0], due, 60_00)


def post_claim(school, guardian, children, due, amount=60_00):
    payments = [build_payment_input(child, due, amount) for child in children]
    data = {"payments": payments, "date": get_day()}
    return send_request(school, "post", "claims", data, member=guardian)


def test_sibling_claim_is_confirmed_once_for_both(school, due):
    siblings = school.children[1:]
    guardian = make_member(school.load_class(), children=siblings)
    claim_id = post_claim(school, guardian, siblings, due).json()["id"]

    send_request(school, "post", f"claims/{claim_id}/confirm")

    assert [list_paid_amounts(child, due) for child in siblings] == [[60_00], [60_00]]
    assert get_total(school) == 620_00


def test_sibling_claim_is_listed_as_one(school, due):
    siblings = school.children[1:]
    post_claim(school, make_member(school.load_class(), children=siblings), siblings, due)

    [listed_claim] = fetch_json(school, "claims")

    names = [payment["childName"] for payment in listed_claim["payments"]]
    assert names == ["Łucja Górska", "Zofia Kowalska"]


def test_claim_total_above_limit_is_refused(school, due):
    siblings = school.children[1:]
    guardian = make_member(school.load_class(), children=siblings)

    response = post_claim(school, guardian, siblings, due, amount=500_000_00)

    assert response.json()["code"] == "total_too_large"


def test_claim_for_another_family_is_refused(school, due):
    response = post_claim(school, school.parent, [school.children[1]], due)

    assert response.json()["code"] == "unknown_child"


@pytest.mark.usefixtures("claim")
def test_second_guardian_cannot_claim_same_installment(school, due):
    guardian = make_member(school.load_class(), children=school.children[:1])

    assert post_claim(school, guardian, school.children[:1], due).json()["code"] == "open_claim"


def test_paid_installment_cannot_be_claimed(school, due):
    make_payment(school, school.children[0], due, 60_00)

    response = post_claim(school, school.parent, school.children[:1], due)

    assert response.json()["code"] == "already_paid"


def test_confirmation_corrects_amount_and_date(school, claim):
    corrections = [{"paymentId": claim.payments.get().id, "amount": 75_00}]
    data = {"date": get_day(-2), "corrections": corrections}

    send_request(school, "post", f"claims/{claim.id}/confirm", data)

    assert Payment.objects.values_list("amount", "date").get() == (75_00, get_day(-2))
    assert get_credit(school.children[0]) == 15_00


def test_correction_of_unknown_payment_is_refused(school, claim):
    data = {"corrections": [{"paymentId": uuid4(), "amount": 1}]}

    response = send_request(school, "post", f"claims/{claim.id}/confirm", data)

    assert response.json()["fields"] == {"corrections": "This payment is not part of the claim."}


def test_rejection_needs_reason(school, claim):
    response = send_request(school, "post", f"claims/{claim.id}/reject", {"reason": " "})

    assert list(response.json()["fields"]) == ["reason"]


def test_rejection_tells_claimant_the_reason(school, claim):
    send_request(school, "post", f"claims/{claim.id}/reject", {"reason": "Not received"})

    notification = Notification.objects.get(kind="claim_rejected", user=school.parent.user)
    assert notification.parameters["reason"] == "Not received"
    assert get_total(school) == 500_00


def test_rejected_installment_can_be_claimed_again(school, due, claim):
    send_request(school, "post", f"claims/{claim.id}/reject", {"reason": "Not received"})

    assert post_claim(school, school.parent, school.children[:1], due).status_code == 201


def test_withdrawn_claim_cannot_be_confirmed(school, claim):
    send_request(school, "post", f"claims/{claim.id}/withdraw", member=school.parent)

    response = send_request(school, "post", f"claims/{claim.id}/confirm")

    assert (response.json()["code"], get_total(school)) == ("claim_not_open", 500_00)


def test_only_claimant_can_withdraw(school, claim):
    guardian = make_member(school.load_class(), children=school.children[:1])

    response = send_request(school, "post", f"claims/{claim.id}/withdraw", member=guardian)

    assert response.status_code == 404
