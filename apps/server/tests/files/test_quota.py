from uuid import uuid4

import pytest

from skarbik.files.models import StoredFile
from tests.factories import create_school
from tests.files.factories import encode_pdf, make_file, post_file

QUOTA = 2048 * 1024 * 1024


def fill_storage(school, *, free_size):
    """Leave `free_size` bytes of the class's quota."""
    file = make_file(school.treasurer)
    StoredFile.objects.filter(id=file.id).update(size_bytes=QUOTA - free_size)


@pytest.fixture
def pdf():
    return encode_pdf()


def test_upload_that_fills_the_quota_is_accepted(school, pdf):
    fill_storage(school, free_size=len(pdf))

    assert post_file(school.treasurer, pdf).status_code == 201


def test_upload_over_the_quota_is_refused_with_the_limit(school, pdf):
    fill_storage(school, free_size=len(pdf) - 1)

    response = post_file(school.treasurer, pdf)

    assert (response.status_code, response.json()["code"]) == (400, "storage_quota_exceeded")
    assert "2048 MB" in response.json()["fields"]["file"]


def test_files_of_another_class_do_not_count(school, pdf):
    fill_storage(create_school(), free_size=1)

    assert post_file(school.treasurer, pdf).status_code == 201


def test_retry_of_the_upload_that_filled_the_quota_succeeds(school, pdf):
    fill_storage(school, free_size=len(pdf))
    file_key = uuid4()
    post_file(school.treasurer, pdf, id=file_key)

    assert post_file(school.treasurer, pdf, id=file_key).status_code == 201
