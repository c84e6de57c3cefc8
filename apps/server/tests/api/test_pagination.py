from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from skarbik.accounts.models import User
from skarbik.api.pagination import paginate
from skarbik.common.errors import InvalidInputError
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def get_page(cursor=None, *, ordering=("-created_at", "id")):
    request = Request(APIRequestFactory().get("/", {"cursor": cursor} if cursor else {}))
    return paginate(User.objects.all(), request, ordering=ordering)


def test_pages_hold_each_row_once_when_timestamps_are_equal():
    users = UserFactory.create_batch(45, created_at=timezone.now())

    first_page, cursor = get_page()
    second_page, last_cursor = get_page(cursor)

    assert (len(first_page), len(second_page), last_cursor) == (40, 5, None)
    assert {*first_page, *second_page} == set(users)


def test_row_added_between_requests_does_not_shift_the_next_page():
    users = [UserFactory(created_at=timezone.now() - timedelta(days=age)) for age in range(41)]
    _, cursor = get_page()

    UserFactory()

    assert get_page(cursor) == ([users[40]], None)


@pytest.mark.parametrize(
    "cursor",
    ["x", "żółć", *(b64encode(query).decode() for query in [b"o=-1", b"p=text", b"p=%00"])],
)
@pytest.mark.parametrize("ordering", [("-created_at",), ("id",)])
def test_invalid_cursor_is_a_field_error(cursor, ordering):
    with pytest.raises(InvalidInputError) as error:
        get_page(cursor, ordering=ordering)

    assert (error.value.code, list(error.value.fields)) == ("invalid_cursor", ["cursor"])
