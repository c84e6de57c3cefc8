from datetime import datetime

import pytest

from tests.client import create_client
from tests.events.factories import make_event
from tests.factories import create_school


def add_event(school, title, start, end=None):
    start, end = datetime.fromisoformat(start), datetime.fromisoformat(end or start)
    make_event(school, title=title, start=start, end=end)


def request_range(school, start_date, end_date):
    query = {"startDate": start_date, "endDate": end_date}
    return create_client(school.parent).get(f"{school.url}/events", query).json()


def list_titles(school, start_date, end_date):
    return [event["title"] for event in request_range(school, start_date, end_date)]


def test_month_in_which_daylight_saving_starts_follows_warsaw_midnights(school):
    add_event(school, "February", "2027-02-28T22:59Z")
    add_event(school, "First minute", "2027-02-28T23:00Z")
    add_event(school, "Last minute", "2027-03-31T21:59Z")
    add_event(school, "April", "2027-03-31T22:00Z")

    assert list_titles(school, "2027-03-01", "2027-03-31") == ["First minute", "Last minute"]


def test_month_in_which_daylight_saving_ends_follows_warsaw_midnights(school):
    add_event(school, "September", "2027-09-30T21:59Z")
    add_event(school, "First minute", "2027-09-30T22:00Z")
    add_event(school, "Last minute", "2027-10-31T22:59Z")
    add_event(school, "November", "2027-10-31T23:00Z")

    assert list_titles(school, "2027-10-01", "2027-10-31") == ["First minute", "Last minute"]


def test_event_across_two_months_is_listed_in_both(school):
    add_event(school, "Camp", "2027-05-30T08:00+02:00", "2027-06-02T16:00+02:00")

    assert list_titles(school, "2027-05-01", "2027-05-31") == ["Camp"]
    assert list_titles(school, "2027-06-01", "2027-06-30") == ["Camp"]


def test_event_ending_at_midnight_is_not_listed_on_the_next_day(school):
    add_event(school, "Party", "2027-05-31T20:00+02:00", "2027-06-01T00:00+02:00")

    assert list_titles(school, "2027-06-01", "2027-06-30") == []


def test_times_are_returned_with_the_warsaw_offset(school):
    add_event(school, "Camp", "2027-03-27T07:00Z", "2027-03-28T14:00Z")

    [event] = request_range(school, "2027-03-27", "2027-03-27")

    assert event["start"] == "2027-03-27T08:00:00+01:00"
    assert event["end"] == "2027-03-28T16:00:00+02:00"


def test_events_of_another_class_are_not_listed(school):
    add_event(create_school(), "Foreign", "2027-03-10T08:00Z")

    assert list_titles(school, "2027-03-01", "2027-03-31") == []


@pytest.mark.parametrize("end_date", ["2026-12-31", "2028-02-05"])
def test_reversed_or_overlong_range_is_refused(school, end_date):
    assert request_range(school, "2027-01-01", end_date)["fields"] == {
        "endDate": "Choose a period of 1 to 400 days."
    }
