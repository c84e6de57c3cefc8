import re
import runpy
import sys

import pytest
import responses
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from tests.client import create_client

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgres://127.0.0.1/skarbik",
    "REDIS_URL": "redis://127.0.0.1/0",
    "SECRET_KEY": "secret",
    "ALLOWED_HOSTS": "127.0.0.1",
    "GOOGLE_CLIENT_IDS": "client",
    "APPLE_CLIENT_ID": "app.skarbik",
    "APPLE_TEAM_ID": "team",
    "APPLE_KEY_ID": "key",
    "APPLE_PRIVATE_KEY": "private",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:587",
    "EMAIL_SENDER": "Skarbik <skarbik@example.com>",
}


@pytest.fixture
def load_settings(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv("SENTRY_DSN", raising=False)
    monkeypatch.delitem(sys.modules, "config.settings.base")
    return lambda: runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up(load_settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_blank_variable_stops_start_up(load_settings, monkeypatch, name):
    monkeypatch.setenv(name, " ")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_email_url_configures_smtp(load_settings):
    values = load_settings()

    assert (values["EMAIL_PORT"], values["EMAIL_USE_TLS"]) == (587, True)


def test_sentry_is_not_configured_without_dsn(load_settings, monkeypatch):
    calls = []
    monkeypatch.setattr("sentry_sdk.init", lambda **options: calls.append(options))

    load_settings()

    assert calls == []


@pytest.mark.parametrize("provider", ["apple", "google"])
@responses.activate
def test_test_login_is_refused(db, load_settings, settings, provider):
    responses.get(re.compile(".*"), json={})
    values = load_settings()
    for name in ["IDENTITY_VERIFIERS", "GOOGLE_CLIENT_IDS", "APPLE_CLIENT_ID"]:
        setattr(settings, name, values[name])

    credential = {"identityToken": "test-login:anna:Anna", "nonce": "nonce"}
    response = create_client().post(f"/auth/{provider}", credential)

    assert response.status_code == 401


def test_every_scheduled_task_exists(load_settings):
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in load_settings()["CELERY_BEAT_SCHEDULE"].values()}

    assert task_names - set(celery_app.tasks) == set()
