from datetime import timedelta

from django.utils import timezone

from skarbik.files.models import OwnerType, StoredFile
from skarbik.files.services import set_attachments
from skarbik.files.tasks import delete_orphaned_files
from tests.expenses.factories import make_expense
from tests.files.factories import make_attachment, make_file
from tests.handovers.factories import make_receipt


def run_job_after(time_machine, *, hours):
    time_machine.move_to(timezone.now() + timedelta(hours=hours))
    delete_orphaned_files()


def count_rows_and_objects(media_root):
    return StoredFile.objects.count(), len(list(media_root.glob("*/*")))


def test_unowned_upload_is_kept_for_a_day(school, time_machine, tmp_path):
    make_file(school.treasurer)

    run_job_after(time_machine, hours=23)

    assert count_rows_and_objects(tmp_path) == (1, 2)


def test_unowned_upload_is_deleted_with_its_thumbnail(school, time_machine, tmp_path):
    make_file(school.treasurer)

    run_job_after(time_machine, hours=25)

    assert count_rows_and_objects(tmp_path) == (0, 0)


def test_attachment_and_receipt_are_kept(school, time_machine, tmp_path):
    make_attachment(school, OwnerType.EXPENSE)
    make_receipt(school)

    run_job_after(time_machine, hours=25)

    assert count_rows_and_objects(tmp_path) == (2, 3)


def test_removed_attachment_is_deleted(school, time_machine, tmp_path):
    file = make_attachment(school, OwnerType.EVENT)
    set_attachments(
        membership=school.treasurer,
        owner_type=OwnerType.EVENT,
        owner_id=file.owner_id,
        file_keys=[],
    )

    run_job_after(time_machine, hours=25)

    assert count_rows_and_objects(tmp_path) == (0, 0)


def test_files_of_a_deleted_class_are_deleted_at_the_next_run(school, tmp_path):
    make_expense(school, file_keys=[make_file(school.treasurer).id])
    make_receipt(school)
    school.load_class().delete()

    delete_orphaned_files()

    assert count_rows_and_objects(tmp_path) == (0, 0)
