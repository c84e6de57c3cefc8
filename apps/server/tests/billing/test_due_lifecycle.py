import pytest
from django.utils import timezone

from skarbik.billing.models import Due, Payment
from skarbik.billing.services.claims import reject_claim
from skarbik.billing.services.corrections import void_payment
from skarbik.billing.services.credit import apply_credit
from skarbik.billing.services.dues import close_due
from skarbik.events.models import Event
from skarbik.notifications.models import Notification
from tests.billing.factories import fetch_json, list_installment_ids, make_handover, send_request
from tests.factories import (
    build_payment_input,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_payment,
)


@pytest.fixture
def due(school):
    return make_due(school)


@pytest.fixture
def closed_due(school, due):
    close_due(membership=school.treasurer, due_id=due.id)
    return due


def make_linked_event(school, due):
    return Event.objects.create(
        school_class_id=school.id,
        type="trip",
        title="Zoo",
        start=timezone.now(),
        end=timezone.now(),
        linked_due=due,
        created_by=school.treasurer.user,
    )


def test_closed_due_takes_no_claim(school, closed_due):
    payment = build_payment_input(school.children[0], closed_due, 60_00)
    data = {"payments": [payment], "date": get_day()}

    response = send_request(school, "post", "claims", data, member=school.parent)

    assert response.json()["code"] == "due_closed"


@pytest.mark.usefixtures("closed_due")
def test_closed_due_is_not_owed(school):
    assert fetch_json(school, "dashboard", member=school.parent)["familyInstallments"] == []


def test_closed_due_takes_late_payment(school, closed_due):
    make_payment(school, school.children[0], closed_due, 120_00)

    assert list_paid_amounts(school.children[0], closed_due) == [60_00, 60_00]


def test_reopened_due_is_owed_again(school, closed_due):
    send_request(school, "post", f"dues/{closed_due.id}/reopen")

    assert fetch_json(school, "dashboard")["treasurer"]["outstandingAmount"] == 360_00


def test_deletion_removes_due_and_its_notifications(school, due):
    send_request(school, "delete", f"dues/{due.id}")

    assert (Due.objects.count(), Notification.objects.count()) == (0, 0)


def test_confirmed_payment_blocks_deletion(school, due):
    make_payment(school, school.children[0], due, 1)

    assert send_request(school, "delete", f"dues/{due.id}").json()["code"] == "due_has_payments"


def test_applied_credit_blocks_deletion(school, due):
    child = school.children[0]
    make_payment(school, child, make_due(school), 130_00)
    apply_credit(
        membership=school.treasurer, child_id=child.id, installment_ids=list_installment_ids(due)
    )

    assert send_request(school, "delete", f"dues/{due.id}").json()["code"] == "due_has_payments"


def test_open_claim_blocks_deletion(school, due):
    make_claim(school.parent, school.children[0], due, 60_00)

    response = send_request(school, "delete", f"dues/{due.id}")

    assert response.json()["code"] == "due_has_pending_payments"


def test_scheduled_handover_blocks_deletion(school, due):
    make_handover(school, school.children[0], due, 60_00, date=get_day(1))

    response = send_request(school, "delete", f"dues/{due.id}")

    assert response.json()["code"] == "due_has_pending_payments"


def test_deletion_keeps_voided_and_rejected_payments(school, due):
    payment = make_payment(school, school.children[0], due, 60_00)
    void_payment(membership=school.treasurer, payment_id=payment.id, reason="Typo")
    claim = make_claim(school.parent, school.children[0], due, 60_00)
    reject_claim(membership=school.treasurer, claim_id=claim.id, reason="Not received")

    assert send_request(school, "delete", f"dues/{due.id}").status_code == 204
    assert Payment.objects.count() == 2


def test_detail_names_linked_event(school, due):
    event = make_linked_event(school, due)

    assert fetch_json(school, f"dues/{due.id}")["event"] == {"id": str(event.id), "title": "Zoo"}


def test_detail_of_unlinked_due_has_null_event(school, due):
    assert fetch_json(school, f"dues/{due.id}")["event"] is None


def test_deletion_keeps_linked_event(school, due):
    make_linked_event(school, due)

    send_request(school, "delete", f"dues/{due.id}")

    assert Event.objects.get().linked_due is None
