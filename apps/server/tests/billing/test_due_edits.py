from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from skarbik.billing.models import Charge
from skarbik.billing.services.claims import confirm_claim, create_claim, reject_claim
from skarbik.billing.services.due_edits import update_due
from skarbik.billing.services.participants import set_private_amount
from skarbik.classes.models import AuditEntry
from skarbik.handovers.services import confirm_handover
from tests.billing.factories import (
    build_due_edit,
    fetch_json,
    get_credit,
    get_total,
    list_charge_amounts,
    list_credit_rows,
    list_installment_ids,
    make_handover,
    send_request,
)
from tests.factories import get_day, list_paid_amounts, make_claim, make_due, make_payment


@pytest.fixture
def due(school):
    return make_due(school, amounts=[60_00, 60_00])


@pytest.fixture
def child(school):
    return school.children[0]


def edit_due(school, due, amounts, **values):
    update_due(membership=school.treasurer, due_id=due.id, **build_due_edit(due, amounts, **values))


def claim_installment(school, child, installment_id):
    payment = {
        "id": uuid4(),
        "child_id": child.id,
        "installment_ids": [installment_id],
        "amount": 60_00,
    }
    return create_claim(membership=school.parent, id=uuid4(), payments=[payment], date=get_day())


def test_edit_saves_terms_and_next_version(school, due):
    send_request(school, "put", f"dues/{due.id}", build_due_edit(due, [70_00], title="Zoo"))

    detail = fetch_json(school, f"dues/{due.id}")
    assert (detail["title"], detail["amountPerChild"]) == ("Zoo", 70_00)
    assert (detail["installmentCount"], detail["version"]) == (1, 2)


def test_edit_keeps_installment_ids(school, due):
    old_ids = list_installment_ids(due)

    edit_due(school, due, [50_00, 50_00, 50_00])

    assert list_installment_ids(due)[:2] == old_ids


def test_installment_can_be_inserted_before_existing_ones(school, due, child):
    make_payment(school, child, due, 60_00)

    edit_due(school, due, [10_00, 60_00, 60_00], ids=[uuid4(), *list_installment_ids(due)])

    assert list_paid_amounts(child, due) == [0, 60_00, 0]


def test_stale_version_is_refused(school, due):
    edit_due(school, due, [50_00])

    response = send_request(school, "put", f"dues/{due.id}", build_due_edit(due, [40_00]))

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_installment_after_deadline_is_refused(school, due):
    data = build_due_edit(due, [60_00], deadline=get_day())

    response = send_request(school, "put", f"dues/{due.id}", data)

    assert response.json()["code"] == "installment_after_deadline"


def test_installment_of_another_due_is_refused(school, due):
    data = build_due_edit(due, [60_00], ids=list_installment_ids(make_due(school)))

    assert send_request(school, "put", f"dues/{due.id}", data).json()["code"] == "duplicate_id"


def test_repeated_installment_id_is_refused(school, due):
    data = build_due_edit(due, [60_00, 60_00], ids=list_installment_ids(due)[:1] * 2)

    assert send_request(school, "put", f"dues/{due.id}", data).json()["code"] == "duplicate_id"


def test_lower_amount_releases_surplus_to_credit(school, due, child):
    make_payment(school, child, due, 120_00)

    edit_due(school, due, [50_00, 50_00])

    assert list_credit_rows(school) == [("Antoni Bąk", 20_00, False)]
    assert get_total(school) == 620_00


def test_higher_amount_is_owed(school, due, child):
    make_payment(school, child, due, 120_00)

    edit_due(school, due, [60_00, 90_00])

    assert fetch_json(school, f"dues/{due.id}")["participants"][0]["remainingAmount"] == 30_00


@pytest.mark.parametrize("amounts", [[40_00, 80_00], [120_00], [40_00, 40_00, 40_00]])
def test_paid_due_stays_paid_under_new_schedule(school, due, child, amounts):
    make_payment(school, child, due, 120_00)

    edit_due(school, due, amounts)

    assert (list_paid_amounts(child, due), get_credit(child)) == (amounts, 0)


def test_edit_keeps_private_amount(school, due, child):
    set_private_amount(membership=school.treasurer, due_id=due.id, child_id=child.id, amount=70_00)

    edit_due(school, due, [50_00, 50_00, 50_00])

    assert list_charge_amounts(child, due) == [50_00, 20_00, 0]


def test_claim_on_dropped_installment_is_allocated_on_confirmation(school, due, child):
    claim = claim_installment(school, child, list_installment_ids(due)[1])
    edit_due(school, due, [120_00])

    confirm_claim(membership=school.treasurer, claim_id=claim.id)

    assert list_paid_amounts(child, due) == [60_00]


def test_two_claims_on_merged_installments_count_once_each(school, due, child):
    claims = [claim_installment(school, child, id) for id in list_installment_ids(due)]
    edit_due(school, due, [120_00])

    for claim in reversed(claims):
        confirm_claim(membership=school.treasurer, claim_id=claim.id)

    assert (list_paid_amounts(child, due), get_total(school)) == ([120_00], 620_00)


def test_merged_installment_stays_claimed_while_one_claim_is_open(school, due, child):
    first, second = [claim_installment(school, child, id) for id in list_installment_ids(due)]
    edit_due(school, due, [120_00])

    reject_claim(membership=school.treasurer, claim_id=first.id, reason="Not received")

    assert Charge.objects.get(child=child).open_claim == second


def test_claim_for_whole_due_covers_added_installment(school, child):
    due = make_due(school, amounts=[120_00])
    claim = make_claim(school.parent, child, due, 120_00)

    edit_due(school, due, [60_00, 60_00])

    assert claim.charges.count() == 2


def test_scheduled_handover_follows_replaced_installments(school, due, child):
    handover = make_handover(school, child, due, 120_00, date=get_day(1))
    edit_due(school, due, [100_00], ids=[uuid4()])

    with time_machine.travel(timezone.now() + timedelta(days=2)):
        confirm_handover(membership=school.treasurer, handover_id=handover.id)

    assert (list_paid_amounts(child, due), get_credit(child)) == ([100_00], 20_00)


def test_preview_describes_effect(school, due, child):
    make_payment(school, child, due, 110_00)

    data = build_due_edit(due, [50_00, 50_00])
    response = send_request(school, "post", f"dues/{due.id}/preview", data)

    assert response.json() == {
        "oldExpectedAmount": 360_00,
        "newExpectedAmount": 300_00,
        "releasedAmount": 10_00,
        "pendingPaymentCount": 0,
        "children": [
            {
                "childId": str(child.id),
                "childName": "Antoni Bąk",
                "releasedAmount": 10_00,
                "oldRemainingAmount": 10_00,
                "newRemainingAmount": 0,
            }
        ],
    }


def test_preview_changes_nothing(school, due, child, django_capture_on_commit_callbacks):
    make_payment(school, child, due, 120_00)
    old_detail = fetch_json(school, f"dues/{due.id}")

    with django_capture_on_commit_callbacks() as callbacks:
        send_request(school, "post", f"dues/{due.id}/preview", build_due_edit(due, [10_00]))

    assert fetch_json(school, f"dues/{due.id}") == old_detail
    assert not AuditEntry.objects.filter(action="due_updated").exists()
    assert callbacks == []
