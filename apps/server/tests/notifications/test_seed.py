from dev.seed.notifications import mark_older_notifications_read
from tests.factories import make_due


def test_only_the_newest_three_notifications_stay_unread(school):
    for title in "ABCDE":
        make_due(school, title=title)

    mark_older_notifications_read()

    unread = school.parent.user.notifications.filter(read_at=None)
    assert {notification.parameters["title"] for notification in unread} == {"C", "D", "E"}
