import pytest

from skarbik.notifications.models import Notification
from tests.board.factories import make_announcement, make_comment
from tests.client import create_client
from tests.factories import make_member


@pytest.mark.parametrize("announcement_count", [1, 8])
def test_announcement_list_has_constant_query_count(
    school, django_assert_num_queries, announcement_count
):
    for _ in range(announcement_count):
        make_comment(school.parent, make_announcement(school.treasurer))
    client = create_client(school.parent)

    with django_assert_num_queries(5):
        assert client.get(f"{school.url}/announcements").status_code == 200


@pytest.mark.parametrize("comment_count", [1, 8])
def test_comment_list_has_constant_query_count(school, django_assert_num_queries, comment_count):
    announcement = make_announcement(school.treasurer)
    for _ in range(comment_count):
        make_comment(make_member(school.load_class()), announcement)
    client = create_client(school.parent)
    url = f"{school.url}/announcements/{announcement.id}/comments"

    with django_assert_num_queries(4):
        assert client.get(url).status_code == 200


@pytest.mark.parametrize(("family_count", "expected_notification_count"), [(1, 2), (60, 61)])
def test_posting_has_constant_query_count(
    school, django_assert_num_queries, family_count, expected_notification_count
):
    for _ in range(family_count - 1):
        make_member(school.load_class())
    client = create_client(school.treasurer)

    with django_assert_num_queries(14):
        client.post(f"{school.url}/announcements", {"title": "Costumes", "body": "Details"})

    assert Notification.objects.count() == expected_notification_count
