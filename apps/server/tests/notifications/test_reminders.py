from datetime import date, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from skarbik.billing.models import Due, DueStatus, Installment
from skarbik.notifications.models import Notification
from skarbik.reminders.tasks import send_deadline_reminders
from tests.client import create_client, run_concurrently
from tests.factories import get_day, make_claim, make_due, make_member, make_payment


def count_deadline_reminders():
    return Notification.objects.filter(kind="deadline_approaching").count()


def make_near_due(school):
    return make_due(school, amounts=[60_00], deadline=get_day(3))


def post_reminder(school, due):
    return create_client(school.treasurer).post(f"{school.url}/dues/{due.id}/remind")


@pytest.mark.parametrize(
    ("deadline", "now", "expected_count"),
    [
        # Midnight in Warsaw is 23:00 UTC in winter and 22:00 UTC in summer.
        ("2040-01-20", "2040-01-16T22:59Z", 0),
        ("2040-01-20", "2040-01-16T23:00Z", 1),
        # Clocks go forward on 25 March, so these three days have 71 hours.
        ("2040-03-27", "2040-03-23T22:59Z", 0),
        ("2040-03-27", "2040-03-23T23:00Z", 1),
        # Clocks go back on 28 October, so these have 73.
        ("2040-10-30", "2040-10-26T21:59Z", 0),
        ("2040-10-30", "2040-10-26T22:00Z", 1),
        # A late scan still reminds, until the deadline's day ends.
        ("2040-10-30", "2040-10-30T22:59Z", 1),
        ("2040-10-30", "2040-10-30T23:00Z", 0),
    ],
)
def test_reminder_follows_calendar_days_in_warsaw(school, deadline, now, expected_count):
    make_due(school, amounts=[60_00], deadline=date.fromisoformat(deadline))

    with time_machine.travel(datetime.fromisoformat(now).timestamp(), tick=False):
        send_deadline_reminders()

    assert count_deadline_reminders() == expected_count


def test_scans_on_later_days_do_not_repeat_the_reminder(school):
    make_near_due(school)

    for day_count in range(3):
        with time_machine.travel(timezone.now() + timedelta(days=day_count)):
            send_deadline_reminders()

    assert count_deadline_reminders() == 1


def test_concurrent_scans_remind_once(committed_school):
    make_near_due(committed_school)

    run_concurrently([send_deadline_reminders.run] * 2)

    assert count_deadline_reminders() == 1


def test_only_the_near_installment_is_reminded(school):
    make_due(school, deadline=date(2040, 6, 1))
    Installment.objects.filter(index=1).update(due_date=date(2040, 5, 1))

    with time_machine.travel(datetime.fromisoformat("2040-04-28T10:00Z").timestamp()):
        send_deadline_reminders()
        page = create_client(school.parent).get("/notifications").json()

    assert [item["body"] for item in page["results"][:-1]] == ["Trip: pay by 1 May"]


@pytest.mark.parametrize(("paid_amount", "expected_count"), [(59_99, 1), (60_00, 0)])
def test_reminder_needs_a_remainder(school, paid_amount, expected_count):
    make_payment(school, school.children[0], make_near_due(school), paid_amount)

    send_deadline_reminders()

    assert count_deadline_reminders() == expected_count


def test_claimed_installment_is_not_reminded(school):
    make_claim(school.parent, school.children[0], make_near_due(school), 60_00)

    send_deadline_reminders()

    assert count_deadline_reminders() == 0


def test_closed_due_is_not_reminded(school):
    make_near_due(school)
    Due.objects.update(status=DueStatus.CLOSED)

    send_deadline_reminders()

    assert count_deadline_reminders() == 0


def test_treasurer_reminds_only_guardians_who_owe(school):
    make_member(school.treasurer.school_class, children=school.children[1:])
    due = make_due(school)
    make_payment(school, school.children[0], due, 120_00)

    assert post_reminder(school, due).json() == {"remindedCount": 1}
    assert not school.parent.user.notifications.filter(kind="payment_reminder").exists()


@pytest.mark.parametrize(
    ("second_time", "expected_status"), [("2040-01-16T22:59Z", 409), ("2040-01-16T23:00Z", 200)]
)
def test_treasurer_reminds_once_per_calendar_day(school, second_time, expected_status):
    due = make_due(school)
    with time_machine.travel(datetime.fromisoformat("2040-01-16T20:00Z").timestamp()):
        post_reminder(school, due)

    with time_machine.travel(datetime.fromisoformat(second_time).timestamp(), tick=False):
        assert post_reminder(school, due).status_code == expected_status


def test_reminding_nobody_does_not_use_the_daily_limit(school):
    due = make_due(school, children=school.children[1:])
    post_reminder(school, due)
    make_member(school.treasurer.school_class, children=school.children[1:2])

    assert post_reminder(school, due).json() == {"remindedCount": 1}


def test_treasurer_cannot_remind_about_a_closed_due(school):
    due = make_due(school)
    Due.objects.update(status=DueStatus.CLOSED)

    assert post_reminder(school, due).json()["code"] == "due_closed"
