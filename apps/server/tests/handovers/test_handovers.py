from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from skarbik.billing.models import Payment
from skarbik.billing.services.corrections import void_payment
from skarbik.billing.services.participants import remove_participant
from skarbik.classes.models import AuditEntry
from skarbik.common.errors import ConflictError
from skarbik.handovers.services import cancel_handover, confirm_handover
from skarbik.reports.balance import get_balance
from tests.billing.factories import get_credit_by_child
from tests.client import create_client, run_concurrently
from tests.factories import (
    build_payment_input,
    create_school,
    get_day,
    list_paid_amounts,
    make_claim,
    make_due,
    make_member,
    make_payment,
)
from tests.handovers.factories import make_handover

NEW_YEAR_00_30_IN_WARSAW = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)


def post_handover(school, *, children=None, amount=60_00, **values):
    due = make_due(school)
    payments = [
        build_payment_input(child, due, amount) for child in children or school.children[:1]
    ]
    body = {"payments": payments, "date": get_day(), "giverName": "Maria Bąk"} | values
    return create_client(school.treasurer).post(f"{school.url}/handovers", body)


def post_action(school, handover, action):
    return create_client(school.treasurer).post(f"{school.url}/handovers/{handover.id}/{action}")


def get_detail(school, handover_id):
    return create_client(school.treasurer).get(f"{school.url}/handovers/{handover_id}").json()


def list_handover_ids(school, member, **query):
    page = create_client(member).get(f"{school.url}/handovers", query).json()
    return [handover["id"] for handover in page["results"]]


def get_total(school):
    return get_balance(school.load_class()).total


def move_to_tomorrow(time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=25))


@pytest.mark.parametrize("day_offset", [0, -3])
def test_handover_dated_today_or_earlier_is_confirmed_at_once(school, day_offset):
    detail = get_detail(school, post_handover(school, date=get_day(day_offset)).json()["id"])

    assert (detail["state"], detail["receiptState"]) == ("confirmed", "preparing")
    assert get_total(school) == 560_00


def test_future_handover_is_scheduled_and_counts_nothing(school):
    detail = get_detail(school, post_handover(school, date=get_day(1)).json()["id"])

    assert (detail["state"], detail["receiptNumber"]) == ("scheduled", None)
    assert get_total(school) == 500_00


def test_confirm_before_the_date_is_refused(school):
    handover = make_handover(school, date=get_day(1))

    assert post_action(school, handover, "confirm").json()["code"] == "handover_not_due"


def test_confirm_on_the_date_allocates_oldest_first(school, time_machine):
    due = make_due(school)
    handover = make_handover(school, due=due, amount=80_00, date=get_day(1))
    move_to_tomorrow(time_machine)

    post_action(school, handover, "confirm")

    assert list_paid_amounts(school.children[0], due) == [60_00, 20_00]
    assert get_total(school) == 580_00


def test_confirm_after_another_payment_allocates_only_the_remainder(school, time_machine):
    due = make_due(school)
    handover = make_handover(school, due=due, amount=120_00, date=get_day(1))
    make_payment(school, school.children[0], due, 100_00)
    move_to_tomorrow(time_machine)

    post_action(school, handover, "confirm")

    assert list_paid_amounts(school.children[0], due) == [60_00, 60_00]
    assert get_total(school) == 720_00


def test_confirm_after_the_child_left_the_due_gives_credit(school, time_machine):
    due, child = make_due(school), school.children[0]
    handover = make_handover(school, due=due, date=get_day(1))
    remove_participant(
        membership=school.treasurer, due_id=due.id, child_id=child.id, confirmed=True
    )
    move_to_tomorrow(time_machine)

    post_action(school, handover, "confirm")

    assert get_credit_by_child(school.id)[child.id] == 60_00


def test_receipt_number_of_a_voided_payment_is_not_reused(school):
    payment = make_handover(school).payments.get()
    void_payment(membership=school.treasurer, payment_id=payment.id, reason="Wrong child")

    assert make_handover(school).receipt_index == 2


def test_confirm_is_refused_while_a_claim_is_open(school, time_machine):
    due = make_due(school)
    handover = make_handover(school, due=due, date=get_day(1))
    make_claim(school.parent, school.children[0], due, 60_00)
    move_to_tomorrow(time_machine)

    assert post_action(school, handover, "confirm").json()["code"] == "open_claim"


@pytest.mark.parametrize("action", ["confirm", "cancel"])
def test_confirmed_handover_is_final(school, action):
    response = post_action(school, make_handover(school), action)

    assert response.json()["code"] == "handover_not_scheduled"
    assert get_total(school) == 560_00


def test_cancel_removes_the_payments(school):
    handover = make_handover(school, date=get_day(1))

    post_action(school, handover, "cancel")

    assert get_detail(school, handover.id)["state"] == "cancelled"
    assert Payment.objects.count() == 0


def test_cancel_is_audited(school):
    post_action(school, make_handover(school, date=get_day(1)), "cancel")

    assert AuditEntry.objects.get(action="handover_cancelled").new_values["amount"] == 60_00


def test_siblings_get_one_payment_each(school):
    siblings = school.children[1:]
    giver = make_member(school.load_class(), children=siblings)

    response = post_handover(school, children=siblings, giverName="", giverMembershipId=giver.id)

    detail = get_detail(school, response.json()["id"])
    child_names = [payment["childName"] for payment in detail["payments"]]
    assert child_names == ["Łucja Górska", "Zofia Kowalska"]
    assert (detail["amount"], detail["giverName"]) == (120_00, giver.user.display_name)


def test_children_of_two_families_are_refused(school):
    make_member(school.load_class(), children=[school.children[1]])

    assert post_handover(school, children=school.children[:2]).json()["code"] == "several_families"


def test_repeated_child_is_refused(school):
    response = post_handover(school, children=[school.children[0]] * 2)

    assert response.json()["code"] == "repeated_child"


def test_total_over_the_amount_limit_is_refused(school):
    response = post_handover(school, children=school.children[1:], amount=500_000_00)

    assert response.json()["code"] == "total_too_large"


def test_missing_giver_is_refused(school):
    assert post_handover(school, giverName="").json()["code"] == "invalid_giver"


def test_giver_from_another_class_is_refused(school):
    response = post_handover(school, giverName="", giverMembershipId=create_school().parent.id)

    assert response.json()["code"] == "unknown_giver"


def test_receiver_who_is_no_treasurer_is_refused(school):
    response = post_handover(school, receiverMembershipId=school.parent.id)

    assert response.json()["code"] == "invalid_receiver"


def test_receipt_number_restarts_at_midnight_in_warsaw(school, time_machine):
    time_machine.move_to(NEW_YEAR_00_30_IN_WARSAW - timedelta(hours=1))
    december_handover = make_handover(school)
    january_handover = make_handover(school, date=date(2027, 1, 1))
    time_machine.move_to(NEW_YEAR_00_30_IN_WARSAW)

    post_action(school, january_handover, "confirm")

    assert december_handover.receipt_number == "K/2026/0001"
    assert get_detail(school, january_handover.id)["receiptNumber"] == "K/2027/0001"


def test_each_class_has_its_own_receipt_numbers(school):
    make_handover(create_school())

    assert make_handover(school).receipt_index == 1


def test_cancelled_handover_takes_no_receipt_number(school):
    handover = make_handover(school, date=get_day(1))
    cancel_handover(membership=school.treasurer, handover_id=handover.id)

    assert make_handover(school).receipt_index == 1


def test_twenty_simultaneous_confirmations_get_consecutive_numbers(committed_school, time_machine):
    due = make_due(committed_school)
    handovers = [make_handover(committed_school, due=due, date=get_day(1)) for _ in range(20)]
    move_to_tomorrow(time_machine)
    confirm = partial(confirm_handover, membership=committed_school.treasurer)

    results = run_concurrently([partial(confirm, handover_id=item.id) for item in handovers])

    assert sorted(handover.receipt_index for handover in results) == list(range(1, 21))
    assert get_total(committed_school) == 1700_00


def test_simultaneous_confirmations_of_one_handover_count_once(committed_school, time_machine):
    handover = make_handover(committed_school, date=get_day(1))
    move_to_tomorrow(time_machine)

    def confirm():
        try:
            confirm_handover(membership=committed_school.treasurer, handover_id=handover.id)
        except ConflictError:
            return "conflict"
        return "confirmed"

    assert sorted(run_concurrently([confirm, confirm])) == ["confirmed", "conflict"]


def test_parent_lists_handovers_for_own_children_and_those_given(school):
    own_handover = make_handover(school, date=get_day(-1))
    given_handover = make_handover(school, child=school.children[1], giver=school.parent)
    make_handover(school, child=school.children[2])

    expected_ids = [str(given_handover.id), str(own_handover.id)]
    assert list_handover_ids(school, school.parent) == expected_ids


def test_handover_of_another_family_is_not_found(school):
    handover = make_handover(school, child=school.children[1])

    response = create_client(school.parent).get(f"{school.url}/handovers/{handover.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("parameter", ["state", "childId", "dueId"])
def test_list_filters_by_parameter(school, parameter):
    due, child = make_due(school), school.children[1]
    handover = make_handover(school, child=child, due=due, date=get_day(1))
    make_handover(school)
    value = {"state": "scheduled", "childId": child.id, "dueId": due.id}[parameter]

    assert list_handover_ids(school, school.treasurer, **{parameter: value}) == [str(handover.id)]


@pytest.mark.parametrize("handover_count", [1, 8])
@pytest.mark.parametrize(("role", "expected_query_count"), [("treasurer", 5), ("parent", 6)])
def test_list_has_constant_query_count(
    school, django_assert_num_queries, role, expected_query_count, handover_count
):
    for _ in range(handover_count):
        make_handover(school, giver=school.parent)
    client = create_client(getattr(school, role))

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/handovers").status_code == 200
