from unittest.mock import patch

import pytest
from django.contrib.contenttypes.management import create_contenttypes
from django.db import connection
from django.db.models.signals import post_migrate
from django.utils import translation

from tests.factories import create_school


@pytest.fixture(autouse=True, scope="session")
def _flush_by_deleting_rows():
    """Empty the tables after a committing test with DELETE. TRUNCATE recreates every file."""

    def build_flush_statements(style, tables, **options):
        # Foreign keys are deferred, and the statements run in one transaction.
        return [f"DELETE FROM {connection.ops.quote_name(table)}" for table in tables]

    with patch.object(connection.ops, "sql_flush", build_flush_statements):
        yield


@pytest.fixture(autouse=True, scope="session")
def _skip_model_permissions():
    """Django recreates these rows after every flush, and nothing here reads them."""
    post_migrate.disconnect(dispatch_uid="django.contrib.auth.management.create_permissions")
    post_migrate.disconnect(create_contenttypes)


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
    return create_school()
