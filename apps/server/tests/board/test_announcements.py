from uuid import uuid4

import pytest

from skarbik.board.models import Announcement
from skarbik.notifications.models import Notification
from tests.board.factories import make_announcement, make_comment
from tests.client import create_client
from tests.files.factories import make_file


def post(school, author, **values):
    body = {"title": "Costumes", "body": "Details"} | values
    return create_client(author).post(f"{school.url}/announcements", body)


def edit(school, editor, announcement, **values):
    body = {"title": "Edited", "body": "Details", "version": 1, "fileKeys": []} | values
    return create_client(editor).put(f"{school.url}/announcements/{announcement.id}", body)


def get_page(school, **query):
    return create_client(school.parent).get(f"{school.url}/announcements", query).json()


def list_titles(page):
    return [announcement["title"] for announcement in page["results"]]


def test_pinned_announcements_precede_the_newest(school):
    make_announcement(school.treasurer, title="Pinned", pinned=True)
    make_announcement(school.treasurer, title="Older")
    make_announcement(school.treasurer, title="Newer")

    assert list_titles(get_page(school)) == ["Pinned", "Newer", "Older"]


def test_second_page_repeats_nothing_after_a_new_post(school):
    make_announcement(school.treasurer, title="Pinned", pinned=True)
    for index in range(42):
        make_announcement(school.treasurer, title=f"Post {index}")
    cursor = get_page(school)["nextCursor"]
    make_announcement(school.treasurer, title="Latest")

    assert list_titles(get_page(school, cursor=cursor)) == ["Post 1", "Post 0"]


def test_list_has_author_comment_count_and_attachments(school):
    file_key = make_file(school.treasurer, name="Zgoda.jpg").id
    announcement = make_announcement(school.treasurer, file_keys=[file_key])
    make_comment(school.parent, announcement)
    make_comment(school.teacher, announcement)

    [result] = get_page(school)["results"]

    assert result["authorName"] == school.treasurer.user.display_name
    assert result["commentCount"] == 2
    assert [attachment["name"] for attachment in result["attachments"]] == ["Zgoda.jpg"]
    assert (result["canEdit"], result["canDelete"]) == (False, False)


def test_post_notifies_every_member_except_the_author(school):
    announcement_id = post(school, school.treasurer).json()["id"]

    notifications = Notification.objects.filter(
        kind="announcement_posted", record_id=announcement_id, parameters={"title": "Costumes"}
    )
    assert {row.user for row in notifications} == {school.parent.user, school.teacher.user}


def test_replayed_post_is_stored_once(school):
    client = create_client(school.treasurer)
    body = {"id": str(uuid4()), "title": "Costumes", "body": "Details"}
    headers = {"Idempotency-Key": str(uuid4())}

    responses = [
        client.post(f"{school.url}/announcements", body, headers=headers) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [201, 201]
    assert Announcement.objects.count() == 1


def test_body_keeps_line_breaks_and_markup_as_text(school):
    post(school, school.treasurer, body="<b>Żółć</b>\n\n=2+2")

    assert get_page(school)["results"][0]["body"] == "<b>Żółć</b>\n\n=2+2"


@pytest.mark.parametrize(
    ("field", "value"), [("title", " "), ("title", "a" * 101), ("body", ""), ("body", "a" * 4001)]
)
def test_invalid_text_is_refused_on_its_field(school, field, value):
    response = post(school, school.treasurer, **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_teacher_posts_when_the_setting_is_on(school):
    school.update_settings(teacher_can_post=True)

    assert post(school, school.teacher).status_code == 201


def test_teacher_cannot_post_pinned(school):
    school.update_settings(teacher_can_post=True)

    assert post(school, school.teacher, pinned=True).status_code == 403


def test_teacher_deletes_own_announcement_when_the_setting_is_off(school):
    announcement = make_announcement(school.teacher)

    create_client(school.teacher).delete(f"{school.url}/announcements/{announcement.id}")

    assert list_titles(get_page(school)) == []


def test_edit_marks_the_announcement_as_edited(school):
    edit(school, school.treasurer, make_announcement(school.treasurer))

    [result] = get_page(school)["results"]
    assert (result["title"], result["version"]) == ("Edited", 2)
    assert result["editedAt"] is not None


def test_stale_edit_is_refused(school):
    announcement = make_announcement(school.treasurer)
    edit(school, school.treasurer, announcement)

    assert edit(school, school.treasurer, announcement).json()["code"] == "stale_version"


def test_treasurer_cannot_edit_another_authors_announcement(school):
    assert edit(school, school.treasurer, make_announcement(school.teacher)).status_code == 403


def test_moderation_removes_the_announcement_with_its_notifications_and_attachments(school):
    upload = make_file(school.teacher)
    announcement = make_announcement(school.teacher, file_keys=[upload.id])

    create_client(school.treasurer).delete(f"{school.url}/announcements/{announcement.id}")

    upload.refresh_from_db()
    assert list_titles(get_page(school)) == []
    assert not Notification.objects.filter(record_id=announcement.id).exists()
    assert upload.owner_id is None


def test_unpinned_announcement_returns_to_date_order(school):
    announcement = make_announcement(school.treasurer, title="Older", pinned=True)
    make_announcement(school.treasurer, title="Newer")

    url = f"{school.url}/announcements/{announcement.id}/pin"
    create_client(school.treasurer).put(url, {"pinned": False})

    assert list_titles(get_page(school)) == ["Newer", "Older"]


def test_eleventh_pin_is_refused(school):
    for _ in range(10):
        make_announcement(school.treasurer, pinned=True)

    assert post(school, school.treasurer, pinned=True).json()["fields"] == {
        "pinned": "You can pin up to 10 announcements. Unpin one first."
    }
