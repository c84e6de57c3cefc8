from unittest.mock import Mock

from skarbik.files.tasks import delete_orphaned_files
from skarbik.reports.balance import get_balance
from tests.client import create_client
from tests.factories import create_school
from tests.workflows.factories import get_row_counts, populate_class


def send_deletion(school):
    return create_client(school.treasurer).delete(school.url)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def test_deleting_a_fully_used_class_leaves_only_account_rows_and_orphaned_files(school):
    populate_class(school)

    assert send_deletion(school).status_code == 204

    assert {label for label, row_count in get_row_counts().items() if row_count} == {
        "accounts.DeviceToken",
        "accounts.User",
        "api.IdempotencyRecord",
        "api.ThrottleCounter",
        "files.StoredFile",
        "notifications.NotificationPreference",
        "notifications.PushToken",
    }


def test_cleanup_job_deletes_the_files_of_a_deleted_class(
    school, tmp_path, django_capture_on_commit_callbacks
):
    populate_class(school)
    assert list_files(tmp_path) != []
    send_deletion(school)

    with django_capture_on_commit_callbacks(execute=True):
        delete_orphaned_files()

    assert list_files(tmp_path) == []


def test_deleting_a_class_keeps_another_class(school):
    other_school = create_school()
    populate_class(other_school)

    send_deletion(school)

    assert get_balance(other_school.load_class()).total == 595_00


def test_deleting_a_class_closes_its_sockets(school, monkeypatch):
    publish = Mock()
    monkeypatch.setattr("skarbik.realtime.publisher.publish_on_commit", publish)

    send_deletion(school)

    publish.assert_called_once_with(f"class.{school.id}", {"type": "disconnect"})
