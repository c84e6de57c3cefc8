from datetime import timedelta

import pytest

from skarbik.workflows.children import deactivate_child
from tests.billing.factories import fetch_json, list_installment_ids
from tests.events.factories import fetch_event, make_event, make_registration, make_trip_with_due


@pytest.mark.parametrize("confirmed", [False, True])
def test_deactivation_withdraws_the_child_from_a_future_trip(school, confirmed):
    trip = make_event(school, capacity=1)
    make_registration(school, trip, school.children[0], confirmed=confirmed)
    make_registration(school, trip, school.children[1])

    deactivate_child(membership=school.treasurer, child_id=school.children[0].id)

    lines = fetch_event(school.treasurer, trip)["trip"]["registrations"]
    assert [(line["state"], line["waitingPosition"]) for line in lines] == [
        ("withdrawn", None),
        ("requested", None),
    ]


def test_deactivation_keeps_the_registration_for_a_past_trip(school, time_machine):
    trip = make_event(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)
    time_machine.move_to(trip.end + timedelta(days=1))

    deactivate_child(membership=school.treasurer, child_id=school.children[0].id)

    registration.refresh_from_db()
    assert registration.state == "confirmed"


@pytest.mark.parametrize(("waived_count", "expected_names"), [(0, ["Antoni Bąk"]), (2, [])])
def test_dashboard_lists_the_withdrawal_unless_the_due_is_waived(
    school, waived_count, expected_names
):
    trip = make_trip_with_due(school)
    make_registration(school, trip, school.children[0], confirmed=True)

    deactivate_child(
        membership=school.treasurer,
        child_id=school.children[0].id,
        waived_installment_ids=list_installment_ids(trip.linked_due)[:waived_count],
    )

    withdrawals = fetch_json(school, "dashboard")["treasurer"]["billedWithdrawals"]
    assert [withdrawal["childName"] for withdrawal in withdrawals] == expected_names
