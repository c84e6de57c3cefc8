from django.utils import timezone

from skarbik.billing.services.dues import close_due
from skarbik.classes.models import Child, ChildLink
from skarbik.events.services.attendance import set_attendance
from skarbik.events.services.registrations import withdraw_registration
from skarbik.notifications.models import Notification
from skarbik.workflows.cancel_event import cancel_event
from tests.board.factories import make_announcement, make_comment
from tests.client import create_client
from tests.events.factories import get_instant, make_event, make_registration, make_trip_with_due
from tests.factories import make_due, make_payment


def fetch_dashboard(member):
    return create_client(member).get(f"/classes/{member.school_class_id}/dashboard").json()


def make_withdrawal(school, *, paid_amount):
    trip = make_trip_with_due(school)
    registration = make_registration(school, trip, school.children[0], confirmed=True)
    if paid_amount:
        make_payment(school, school.children[0], trip.linked_due, paid_amount)
    withdraw_registration(
        membership=school.parent, event_id=trip.id, registration_id=registration.id
    )
    return trip


def test_next_events_are_the_first_three_that_have_not_ended(school):
    make_event(school, title="Past", start=get_instant(-2))
    make_event(school, title="In progress", start=get_instant(-1), end=get_instant(1))
    cancelled_event = make_event(school, title="Cancelled", start=get_instant(1))
    cancel_event(membership=school.treasurer, event_id=cancelled_event.id)
    for day_offset in [4, 3, 2]:
        make_event(school, title=f"Day {day_offset}", start=get_instant(day_offset))

    events = fetch_dashboard(school.teacher)["nextEvents"]

    assert [event["title"] for event in events] == ["In progress", "Day 2", "Day 3"]


def test_next_meeting_has_the_members_own_answer(school):
    meeting = make_event(school, type="meeting")
    set_attendance(membership=school.treasurer, event_id=meeting.id, answer="no")
    set_attendance(membership=school.parent, event_id=meeting.id, answer="yes")

    assert fetch_dashboard(school.parent)["nextEvents"][0]["ownAnswer"] == "yes"


def test_next_trip_has_seats_and_own_sign_ups(school):
    trip = make_event(school, capacity=28)
    make_registration(school, trip, school.children[0])
    make_registration(school, trip, school.children[1], confirmed=True)

    [event] = fetch_dashboard(school.parent)["nextEvents"]

    assert (event["confirmedCount"], event["requestedCount"], event["capacity"]) == (1, 1, 28)
    assert [row["childName"] for row in event["familyRegistrations"]] == ["Antoni Bąk"]


def test_latest_announcement_is_the_newest_rather_than_the_pinned(school):
    make_announcement(school.treasurer, title="Pinned", pinned=True)
    make_comment(school.parent, make_announcement(school.treasurer, title="Newest"))

    announcement = fetch_dashboard(school.parent)["latestAnnouncement"]

    assert (announcement["title"], announcement["commentCount"]) == ("Newest", 1)


def test_unread_count_excludes_read_notifications(school):
    make_announcement(school.treasurer)
    Notification.objects.update(read_at=timezone.now())
    make_announcement(school.treasurer)

    assert fetch_dashboard(school.parent)["unreadNotificationCount"] == 1


def test_overview_counts_members_active_children_and_pending_links(school):
    for child in school.children[1:]:
        ChildLink.objects.create(membership=school.parent, child=child, approved=False)
    Child.objects.filter(id=school.children[0].id).update(active=False)

    overview = fetch_dashboard(school.treasurer)["treasurer"]

    assert overview["memberCount"] == 3
    assert overview["childCount"] == 2
    assert overview["pendingLinkCount"] == 2


def test_family_credit_lists_own_children_only(school):
    due = make_due(school)
    make_payment(school, school.children[0], due, 125_00)
    make_payment(school, school.children[1], due, 150_00)

    [credit] = fetch_dashboard(school.parent)["familyCredits"]

    assert (credit["childName"], credit["amount"]) == ("Antoni Bąk", 5_00)


def test_treasurer_is_warned_only_of_a_withdrawal_that_is_still_billed(school):
    make_withdrawal(school, paid_amount=0)
    trip = make_withdrawal(school, paid_amount=30_00)

    [warning] = fetch_dashboard(school.treasurer)["treasurer"]["billedWithdrawals"]

    assert (warning["eventId"], warning["childName"]) == (str(trip.id), "Antoni Bąk")


def test_closing_the_due_ends_the_withdrawal_warning(school):
    trip = make_withdrawal(school, paid_amount=30_00)

    close_due(membership=school.treasurer, due_id=trip.linked_due_id)

    assert fetch_dashboard(school.treasurer)["treasurer"]["billedWithdrawals"] == []
