import pytest

from tests.client import create_client
from tests.factories import create_school, make_invitation, make_member


@pytest.mark.parametrize("class_count", [1, 5])
def test_class_list_has_constant_query_count(school, django_assert_num_queries, class_count):
    for _ in range(class_count - 1):
        membership = create_school().parent
        membership.user = school.parent.user
        membership.save()
    client = create_client(school.parent)

    with django_assert_num_queries(3):
        assert len(client.get("/classes").json()) == class_count


@pytest.mark.parametrize("row_count", [1, 8])
@pytest.mark.parametrize(("path", "expected_query_count"), [("invitations", 3), ("members", 4)])
def test_list_has_constant_query_count(
    school, django_assert_num_queries, path, expected_query_count, row_count
):
    for _ in range(row_count):
        make_invitation(school, child_id=school.children[0].id)
        make_member(school.load_class(), children=school.children)
    client = create_client(school.treasurer)

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/{path}").status_code == 200
