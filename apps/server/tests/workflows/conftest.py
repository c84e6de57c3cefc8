from unittest.mock import Mock

import pytest

from skarbik.classes.models import Role
from tests.factories import make_member


@pytest.fixture
def second_treasurer(school):
    return make_member(school.load_class(), role=Role.TREASURER)


@pytest.fixture
def disconnect_user(monkeypatch):
    mock = Mock()
    for module in ["child_links", "delete_account", "join_class", "members"]:
        monkeypatch.setattr(f"skarbik.workflows.{module}.disconnect_user", mock)
    return mock
