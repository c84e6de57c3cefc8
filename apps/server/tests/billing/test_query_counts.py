import pytest

from tests.client import create_client
from tests.factories import make_claim, make_due


@pytest.mark.parametrize("due_count", [1, 8])
@pytest.mark.parametrize(
    ("role", "path", "expected_query_count"),
    [
        ("treasurer", "dues", 4),
        ("parent", "dues", 5),
        ("treasurer", "claims", 4),
        ("parent", "claims", 5),
        ("treasurer", "unpaid-installments", 4),
    ],
)
def test_list_has_constant_query_count(
    school, django_assert_num_queries, role, path, expected_query_count, due_count
):
    for _ in range(due_count):
        make_claim(school.parent, school.children[0], make_due(school), 60_00)
    client = create_client(getattr(school, role))

    with django_assert_num_queries(expected_query_count):
        assert client.get(f"{school.url}/{path}").status_code == 200
