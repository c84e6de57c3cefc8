import pytest
from hypothesis import given
from hypothesis import strategies as st

from skarbik.billing.selectors.credit import list_credits
from skarbik.billing.services.claims import confirm_claim
from skarbik.billing.services.dues import close_due
from skarbik.events.refunds import propose_shares
from skarbik.reports.balance import get_balance
from tests.billing.factories import get_credit_by_child
from tests.client import create_client
from tests.events.factories import (
    fetch_event,
    get_event_url,
    get_notified_users,
    make_event,
    make_event_expense,
    make_registration,
    make_trip_with_due,
)
from tests.factories import make_claim, make_payment


def make_paid_trip(school, paid_amounts=(100_00, 100_00, 100_00)):
    """All three children are confirmed, and 90.00 is spent."""
    trip = make_trip_with_due(school)
    for child, paid_amount in zip(school.children, paid_amounts, strict=True):
        make_registration(school, trip, child, confirmed=True)
        if paid_amount:
            make_payment(school, child, trip.linked_due, paid_amount)
    make_event_expense(trip, 90_00)
    return trip


def cancel(school, event, **body):
    return create_client(school.treasurer).post(f"{get_event_url(event)}/cancellation", body)


def list_credit_amounts(school):
    credit_by_child = get_credit_by_child(school.id)
    return [credit_by_child[child.id] for child in school.children]


def test_preview_proposes_refunds_and_changes_nothing(school):
    url = f"{get_event_url(make_paid_trip(school))}/cancellation"

    refunds = create_client(school.treasurer).get(url).json()["refunds"]

    assert [(row["shareAmount"], row["refundAmount"]) for row in refunds] == [(30_00, 70_00)] * 3
    assert list_credit_amounts(school) == [0, 0, 0]


def test_three_paid_100_and_90_spent_releases_70_each(school):
    cancel(school, make_paid_trip(school))

    assert list_credit_amounts(school) == [70_00, 70_00, 70_00]
    assert get_balance(school.load_class()).total == 710_00


def test_released_money_is_listed_to_refund(school):
    cancel(school, make_paid_trip(school))

    assert [totals.to_refund for totals in list_credits(membership=school.treasurer)] == [True] * 3


def test_cancellation_closes_the_due_and_notifies(school):
    trip = make_paid_trip(school)

    cancel(school, trip)

    event = fetch_event(school.parent, trip)
    assert (event["cancelled"], event["linkedDue"]["status"]) == (True, "closed")
    assert get_notified_users("event_cancelled") == {school.parent.user, school.teacher.user}


def test_cancellation_releases_money_from_a_closed_due(school):
    trip = make_paid_trip(school)
    close_due(membership=school.treasurer, due_id=trip.linked_due_id)

    cancel(school, trip)

    assert list_credit_amounts(school) == [70_00, 70_00, 70_00]


def test_child_who_paid_nothing_owes_nothing(school):
    trip = make_paid_trip(school, (0, 100_00, 100_00))

    cancel(school, trip)

    charges = trip.linked_due.charges.filter(child=school.children[0])
    assert [charge.amount for charge in charges] == [0, 0]
    assert list_credit_amounts(school) == [0, 55_00, 55_00]


def test_claim_confirmed_after_cancellation_becomes_credit(school):
    trip = make_paid_trip(school, (0, 100_00, 100_00))
    claim = make_claim(school.parent, school.children[0], trip.linked_due, 100_00)
    cancel(school, trip)

    confirm_claim(membership=school.treasurer, claim_id=claim.id)

    assert list_credit_amounts(school) == [100_00, 55_00, 55_00]


def test_claim_confirmed_after_cancellation_is_listed_to_refund(school):
    trip = make_paid_trip(school, (0, 100_00, 100_00))
    claim = make_claim(school.parent, school.children[0], trip.linked_due, 100_00)
    cancel(school, trip)

    confirm_claim(membership=school.treasurer, claim_id=claim.id)

    assert [totals.to_refund for totals in list_credits(membership=school.parent)] == [True]


def test_edited_share_replaces_the_proposed_one(school):
    cancel(school, make_paid_trip(school), shares=[{"childId": school.children[0].id, "amount": 0}])

    assert list_credit_amounts(school) == [100_00, 70_00, 70_00]


def test_share_above_the_paid_amount_cancels_nothing(school):
    trip = make_paid_trip(school, (20_00, 100_00, 100_00))

    response = cancel(school, trip, shares=[{"childId": school.children[0].id, "amount": 20_01}])

    assert list(response.json()["fields"]) == ["shares.0.amount"]
    assert fetch_event(school.parent, trip)["cancelled"] is False


def test_share_of_a_child_outside_the_due_is_refused(school):
    shares = [{"childId": school.children[0].id, "amount": 0}]

    response = cancel(school, make_trip_with_due(school), shares=shares)

    assert list(response.json()["fields"]) == ["shares.0.childId"]


def test_second_cancellation_is_refused(school):
    meeting = make_event(school, type="meeting")
    cancel(school, meeting)

    assert cancel(school, meeting).json()["code"] == "event_cancelled"


def test_cancelled_trip_takes_no_sign_ups(school):
    trip = make_event(school)
    cancel(school, trip)

    response = create_client(school.parent).post(
        f"{get_event_url(trip)}/registrations",
        {"registrations": [{"childId": school.children[0].id}]},
    )

    assert response.json()["code"] == "event_cancelled"


@pytest.mark.parametrize(
    ("paid_amounts", "spent_amount", "expected_shares"),
    [
        ([100_00, 100_00, 100_00], 100_00, [33_34, 33_33, 33_33]),
        ([100_00, 10_00, 100_00], 90_00, [40_00, 10_00, 40_00]),
        ([100_00, 50_00], 400_00, [100_00, 50_00]),
        ([100_00, 0], 0, [0, 0]),
        ([], 90_00, []),
    ],
)
def test_proposed_shares(paid_amounts, spent_amount, expected_shares):
    shares = propose_shares(dict(enumerate(paid_amounts)), spent_amount=spent_amount)

    assert shares == dict(enumerate(expected_shares))


@given(st.lists(st.integers(0, 500), max_size=12), st.integers(0, 3000))
def test_shares_cover_the_expenses_within_what_each_child_paid(paid_amounts, spent_amount):
    shares = propose_shares(dict(enumerate(paid_amounts)), spent_amount=spent_amount)

    assert sum(shares.values()) == min(spent_amount, sum(paid_amounts))
    assert all(0 <= shares[index] <= amount for index, amount in enumerate(paid_amounts))
