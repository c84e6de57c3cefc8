import pytest

from skarbik.billing.models import Payment
from skarbik.billing.services.claims import confirm_claim
from skarbik.notifications.models import Notification
from tests.billing.factories import (
    fetch_json,
    get_total,
    list_charge_amounts,
    list_credit_rows,
    make_handover,
    send_request,
)
from tests.factories import (
    create_school,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_payment,
)


@pytest.fixture
def due(school):
    return make_due(school, amounts=[60_00, 60_00])


@pytest.fixture
def child(school):
    return school.children[0]


def add_child(school, due, child, **options):
    data = {"childIds": [child.id]}
    return send_request(school, "post", f"dues/{due.id}/participants", data, **options)


def remove_child(school, due, child, **data):
    return send_request(school, "post", f"dues/{due.id}/participants/{child.id}/remove", data)


def set_amount(school, due, child, amount):
    path = f"dues/{due.id}/participants/{child.id}/amount"
    return send_request(school, "put", path, {"amount": amount})


def test_added_child_is_billed_and_family_notified(school, child):
    due = make_due(school, children=[])

    add_child(school, due, child)

    assert list_charge_amounts(child, due) == [60_00, 60_00]
    assert Notification.objects.get(kind="due_created").user == school.parent.user


def test_adding_participant_again_keeps_payments(school, due, child):
    make_payment(school, child, due, 80_00)

    add_child(school, due, child)

    assert list_paid_amounts(child, due) == [60_00, 20_00]


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en", "This child is not on the class list."),
        ("pl", "Tego dziecka nie ma na liście klasy."),
    ],
)
def test_child_of_another_class_is_refused(school, due, language, expected_message):
    response = add_child(school, due, create_school().children[0], language=language)

    assert response.json()["fields"] == {"childIds": expected_message}


def test_child_without_payments_is_removed_at_once(school, due, child):
    remove_child(school, due, child)

    assert list_charge_amounts(child, due) == []


def test_removed_child_can_be_added_again(school, due, child):
    remove_child(school, due, child)

    add_child(school, due, child)

    assert list_charge_amounts(child, due) == [60_00, 60_00]


def test_removal_with_held_money_needs_confirmation(school, due, child):
    make_payment(school, child, due, 80_00)

    response = remove_child(school, due, child)

    assert (response.status_code, response.json()["code"]) == (409, "participant_has_payments")
    assert list_paid_amounts(child, due) == [60_00, 20_00]


def test_removal_with_open_claim_needs_confirmation(school, due, child):
    make_claim(school.parent, child, due, 60_00)

    assert remove_child(school, due, child).status_code == 409


def test_removal_with_scheduled_handover_needs_confirmation(school, due, child):
    make_handover(school, child, due, 60_00, date=get_day(1))

    assert remove_child(school, due, child).status_code == 409


def test_confirmed_removal_keeps_payment_and_lists_it_to_refund(school, due, child):
    make_payment(school, child, due, 80_00)

    remove_child(school, due, child, confirmed=True)

    assert list_credit_rows(school) == [("Antoni Bąk", 80_00, True)]
    assert (Payment.objects.get().state, get_total(school)) == ("confirmed", 580_00)


def test_claim_confirmed_after_removal_is_listed_to_refund(school, due, child):
    claim = make_claim(school.parent, child, due, 60_00)
    remove_child(school, due, child, confirmed=True)

    confirm_claim(membership=school.treasurer, claim_id=claim.id)

    assert list_credit_rows(school) == [("Antoni Bąk", 60_00, True)]


def test_claim_of_removed_child_still_names_its_due(school, due, child):
    make_claim(school.parent, child, due, 60_00)
    remove_child(school, due, child, confirmed=True)

    [claim] = fetch_json(school, "claims")

    assert claim["payments"][0]["installments"][0]["dueTitle"] == "Trip"


def test_open_claim_covers_child_who_is_added_again(school, due, child):
    claim = make_claim(school.parent, child, due, 120_00)
    remove_child(school, due, child, confirmed=True)

    add_child(school, due, child)

    assert claim.charges.count() == 2


@pytest.mark.parametrize(
    ("amount", "expected_amounts"),
    [(100_00, [60_00, 40_00]), (45_00, [45_00, 0]), (0, [0, 0])],
)
def test_private_amount_comes_off_last_installments(school, due, child, amount, expected_amounts):
    set_amount(school, due, child, amount)

    assert list_charge_amounts(child, due) == expected_amounts


def test_null_private_amount_restores_full_amount(school, due, child):
    set_amount(school, due, child, 0)

    set_amount(school, due, child, None)

    assert list_charge_amounts(child, due) == [60_00, 60_00]


def test_private_amount_above_due_is_refused(school, due, child):
    response = set_amount(school, due, child, 120_01)

    assert response.json()["fields"] == {"amount": "The amount cannot be more than 120.00\xa0PLN."}


def test_private_amount_lists_released_money_to_refund(school, due, child):
    make_payment(school, child, due, 120_00)

    set_amount(school, due, child, 30_00)

    assert list_credit_rows(school) == [("Antoni Bąk", 90_00, True)]


def test_detail_has_private_amount_last_method_and_credit(school, due, child):
    set_amount(school, due, child, 100_00)
    make_payment(school, child, due, 50_00, date=get_day(-1))
    make_handover(school, child, due, 60_00)

    participants = fetch_json(school, f"dues/{due.id}")["participants"]

    assert [
        (row["privateAmount"], row["lastPaymentMethod"], row["credit"]) for row in participants[:2]
    ] == [(100_00, "cash", 10_00), (None, None, 0)]
