import pytest

from tests.board.factories import make_announcement
from tests.client import create_client
from tests.events.factories import get_event_url, make_event, make_registration, make_trip_with_due
from tests.factories import get_day, make_children, make_member, make_payment


@pytest.mark.parametrize("trip_count", [1, 5])
@pytest.mark.parametrize(
    ("role", "path", "expected_query_count"),
    [
        ("treasurer", "dashboard", 9),
        ("parent", "dashboard", 10),
        ("teacher", "dashboard", 6),
        ("treasurer", "events", 4),
        ("parent", "events", 5),
        ("teacher", "events", 4),
    ],
)
def test_list_has_constant_query_count(
    school, django_assert_num_queries, role, path, expected_query_count, trip_count
):
    for _ in range(trip_count):
        make_registration(school, make_trip_with_due(school), school.children[0], confirmed=True)
        make_announcement(school.treasurer)
    client = create_client(getattr(school, role))
    query = {"startDate": get_day(), "endDate": get_day(30)}

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/{path}", query).status_code == 200


@pytest.mark.parametrize("child_count", [1, 3])
@pytest.mark.parametrize(
    ("role", "suffix", "expected_query_count"),
    [("treasurer", "", 10), ("parent", "", 9), ("treasurer", "/cancellation", 8)],
)
def test_trip_has_constant_query_count(
    school, django_assert_num_queries, role, suffix, expected_query_count, child_count
):
    trip = make_trip_with_due(school)
    for child in school.children[:child_count]:
        make_registration(school, trip, child, confirmed=True)
    client = create_client(getattr(school, role))

    with django_assert_num_queries(expected_query_count):
        assert client.get(get_event_url(trip) + suffix).status_code == 200


@pytest.mark.parametrize("extra_member_count", [0, 8])
def test_meeting_has_constant_query_count(school, django_assert_num_queries, extra_member_count):
    for _ in range(extra_member_count):
        make_member(school.load_class())
    meeting = make_event(school, type="meeting")
    client = create_client(school.teacher)

    with django_assert_num_queries(6):
        assert client.get(get_event_url(meeting)).status_code == 200


def make_children_with_guardians(school, child_count):
    children = make_children(school.treasurer, ["Ola Lis"] * child_count)
    for child in children:
        make_member(school.load_class(), children=[child])
    return children


@pytest.mark.parametrize("child_count", [1, 8])
def test_confirming_sign_ups_has_constant_query_count(
    school, django_assert_num_queries, child_count
):
    trip = make_trip_with_due(school)
    children = make_children_with_guardians(school, child_count)
    body = {"registrationIds": [make_registration(school, trip, child).id for child in children]}
    client = create_client(school.treasurer)

    with django_assert_num_queries(30):
        response = client.post(f"{get_event_url(trip)}/registrations/confirm", body)

    assert response.status_code == 204


@pytest.mark.parametrize("child_count", [1, 8])
def test_cancelling_a_paid_trip_has_constant_query_count(
    school, django_assert_num_queries, child_count
):
    trip = make_trip_with_due(school)
    for child in make_children_with_guardians(school, child_count):
        make_registration(school, trip, child, confirmed=True)
        make_payment(school, child, trip.linked_due, 100_00)
    client = create_client(school.treasurer)

    with django_assert_num_queries(34):
        assert client.post(f"{get_event_url(trip)}/cancellation", {}).status_code == 204
