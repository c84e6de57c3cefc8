import pytest

from tests.board.factories import make_announcement, make_comment
from tests.client import create_client


@pytest.fixture
def announcement(school):
    return make_announcement(school.treasurer)


@pytest.fixture
def comments_url(school, announcement):
    return f"{school.url}/announcements/{announcement.id}/comments"


def list_bodies(page):
    return [comment["body"] for comment in page["results"]]


def test_comments_are_paged_newest_first(school, announcement, comments_url):
    for index in range(42):
        make_comment(school.parent, announcement, body=f"Comment {index}")
    client = create_client(school.teacher)

    first_page = client.get(comments_url).json()
    second_page = client.get(comments_url, {"cursor": first_page["nextCursor"]}).json()

    assert list_bodies(first_page)[0] == "Comment 41"
    assert list_bodies(second_page) == ["Comment 1", "Comment 0"]


@pytest.mark.parametrize(
    ("role", "expected_permissions"),
    [("parent", (True, True)), ("treasurer", (False, True)), ("teacher", (False, False))],
)
def test_comment_reports_the_readers_permissions(
    school, announcement, comments_url, role, expected_permissions
):
    make_comment(school.parent, announcement)

    [comment] = create_client(getattr(school, role)).get(comments_url).json()["results"]

    assert (comment["canEdit"], comment["canDelete"]) == expected_permissions


def test_stale_edit_keeps_the_first_edit(school, announcement, comments_url):
    url = f"{school.url}/comments/{make_comment(school.parent, announcement).id}"
    client = create_client(school.parent)
    client.put(url, {"body": "First", "version": 1})

    response = client.put(url, {"body": "Second", "version": 1})

    assert response.status_code == 409
    assert list_bodies(client.get(comments_url).json()) == ["First"]


def test_treasurer_deletes_another_members_comment(school, announcement, comments_url):
    comment = make_comment(school.parent, announcement)
    client = create_client(school.treasurer)

    client.delete(f"{school.url}/comments/{comment.id}")

    assert list_bodies(client.get(comments_url).json()) == []


@pytest.mark.parametrize("body", ["  ", "a" * 1001, "a\x00"])
def test_invalid_body_is_refused(school, comments_url, body):
    response = create_client(school.parent).post(comments_url, {"body": body})

    assert list(response.json()["fields"]) == ["body"]
