from uuid import uuid4

import pytest
from asgiref.sync import async_to_sync
from django.db import connection

from skarbik.classes.models import Role
from skarbik.files.models import OwnerType
from tests.client import create_client
from tests.factories import make_member
from tests.files.factories import encode_pdf, get_file_status, make_attachment, make_file
from tests.handovers.factories import make_receipt


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response])


def test_download_returns_the_uploaded_pdf(committed_school):
    data = b"%PDF-".ljust(600_000) + encode_pdf()
    file = make_file(committed_school.treasurer, data)

    response = create_client(committed_school.treasurer).get(f"/files/{file.id}")

    assert read_body(response) == data


def test_download_releases_the_database_connection_before_the_first_chunk(committed_school):
    file = make_file(committed_school.treasurer)
    response = create_client(committed_school.treasurer).get(f"/files/{file.id}")

    @async_to_sync
    async def read_first_chunk():
        return await anext(aiter(response))

    read_first_chunk()

    assert connection.connection is None


def test_download_is_a_private_attachment_with_an_encoded_name(school):
    file = make_file(school.treasurer, name="Żółw.jpg")

    response = create_client(school.treasurer).get(f"/files/{file.id}", HTTP_ACCEPT="image/*")

    assert response["Content-Type"] == "image/jpeg"
    assert response["Content-Disposition"] == "attachment; filename*=utf-8''%C5%BB%C3%B3%C5%82w.jpg"
    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Cache-Control"] == "private, max-age=300"


def test_thumbnail_variant_returns_the_thumbnail(committed_school):
    file = make_file(committed_school.treasurer)

    response = create_client(committed_school.treasurer).get(f"/files/{file.id}?variant=thumbnail")

    assert read_body(response) == file.thumbnail.read()


def test_pdf_has_no_thumbnail(school):
    file = make_file(school.treasurer, encode_pdf())

    assert get_file_status(school.treasurer, file.id, variant="thumbnail") == 404


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
@pytest.mark.parametrize(("is_enabled", "expected_status"), [(False, 404), (True, 200)])
def test_expense_file_follows_parents_see_expenses(school, variant, is_enabled, expected_status):
    file = make_attachment(school, OwnerType.EXPENSE)
    school.update_settings(parents_see_expenses=is_enabled)

    assert get_file_status(school.parent, file.id, variant=variant) == expected_status


def test_teacher_cannot_read_expense_file_that_parents_can(school):
    school.update_settings(parents_see_expenses=True)

    assert get_file_status(school.teacher, make_attachment(school, OwnerType.EXPENSE).id) == 404


@pytest.mark.parametrize("role", ["parent", "teacher"])
@pytest.mark.parametrize("owner_type", [OwnerType.EVENT, OwnerType.ANNOUNCEMENT])
def test_event_and_announcement_files_are_open_to_members(school, role, owner_type):
    assert get_file_status(getattr(school, role), make_attachment(school, owner_type).id) == 200


def test_former_member_cannot_read_event_file(school):
    file = make_attachment(school, OwnerType.EVENT)
    school.parent.delete()

    assert get_file_status(school.parent, file.id) == 404


def test_unowned_upload_is_readable_by_its_uploader_only(school):
    file = make_file(school.treasurer)
    other_treasurer = make_member(school.load_class(), role=Role.TREASURER)

    assert get_file_status(school.treasurer, file.id) == 200
    assert get_file_status(other_treasurer, file.id) == 404


def test_receipt_is_readable_by_giver_guardian_and_treasurer(school):
    giver = make_member(school.load_class())
    file = make_receipt(school, giver=giver)

    readers = [giver, school.parent, school.treasurer]
    assert [get_file_status(reader, file.id) for reader in readers] == [200, 200, 200]


def test_receipt_of_another_family_is_hidden_with_every_setting_on(school):
    school.update_settings(parents_see_expenses=True, parents_see_all_payments=True)
    file = make_receipt(school, child=school.children[1])

    assert get_file_status(school.parent, file.id) == 404


def test_hidden_file_answers_like_a_missing_one(school):
    file = make_attachment(school, OwnerType.EXPENSE)
    client = create_client(school.parent)

    assert client.get(f"/files/{file.id}").json() == client.get(f"/files/{uuid4()}").json()
