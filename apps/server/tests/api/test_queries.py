from skarbik.classes.models import Child
from skarbik.common.queries import build_once
from tests.factories import make_children


def test_query_built_once_returns_current_rows(school):
    build_query = build_once(lambda: Child.objects.filter(name="Ola Lis"))
    assert len(build_query()) == 0

    make_children(school.treasurer, ["Ola Lis"])

    assert len(build_query()) == 1
