import pytest

from tests.factories import make_due


@pytest.fixture
def due(school):
    return make_due(school)
