import pytest
from django.db import OperationalError, connection

from dev.sandbox import get_free_port


def refuse_query(*args):
    raise OperationalError


def test_readiness_reports_both_services(db, client):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True})


def test_server_is_ready_without_redis(db, client, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{get_free_port()}"

    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


@pytest.mark.parametrize(("path", "expected_status"), [("ready", 503), ("live", 200)])
def test_server_is_live_but_not_ready_without_database(db, client, path, expected_status):
    with connection.execute_wrapper(refuse_query):
        response = client.get(f"/health/{path}")

    assert response.status_code == expected_status
