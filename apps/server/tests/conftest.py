import pytest
from django.core.cache import cache
from django.utils import translation

from tests.factories import create_school


@pytest.fixture(autouse=True)
def _use_english():
    with translation.override("en"):
        yield


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture
def school(db):
    """A class with a treasurer, a teacher, three children and the parent of the first."""
    return create_school()


@pytest.fixture
def committed_school(transactional_db):
    """Like `school`, but committed: for other threads, and for `on_commit` callbacks."""
    yield create_school()
    cache.clear()
