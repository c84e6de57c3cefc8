import pytest

from skarbik.billing.models import Refund
from skarbik.reports.settlement import get_settlement
from skarbik.workflows.school_year import book_settlement
from tests.factories import make_children


@pytest.mark.parametrize("added_child_count", [1, 27])
def test_settlement_has_constant_query_count(school, django_assert_num_queries, added_child_count):
    make_children(school.treasurer, ["Ola Lis"] * added_child_count)
    fingerprint = get_settlement(school.load_class()).fingerprint

    with django_assert_num_queries(10):
        book_settlement(membership=school.treasurer, fingerprint=fingerprint, method="cash")

    assert Refund.objects.count() == len(school.children) + added_child_count
