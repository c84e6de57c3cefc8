"""A uvicorn process with production settings."""

import json
import logging
import os
import secrets
import subprocess
import sys

import pytest
import requests

from config.logs import JsonFormatter
from dev.sandbox import get_free_port, wait_for_port
from dev.settings import BASE_DIR
from tests.deployment.clients import TIMEOUT_SECONDS
from tests.deployment.test_production_settings import REQUIRED_VARIABLES
from tests.deployment.test_sentry import PERSONAL_VALUE, cause_crash

ENVIRONMENT = {
    **os.environ,
    **REQUIRED_VARIABLES,
    "SECRET_KEY": secrets.token_urlsafe(50),
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
}


def start_server(port, settings_module):
    return subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--port={port}"],
        env=ENVIRONMENT | {"DJANGO_SETTINGS_MODULE": settings_module, "UVICORN_LIFESPAN": "off"},
        cwd=BASE_DIR,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@pytest.fixture(scope="module")
def api_url():
    port = get_free_port()
    with start_server(port, "config.settings.production") as process:
        try:
            wait_for_port(port, process)
            yield f"http://127.0.0.1:{port}"
        finally:
            process.kill()


@pytest.fixture(scope="module")
def crash_log():
    port = get_free_port()
    with start_server(port, "tests.deployment.settings_crash") as process:
        try:
            wait_for_port(port, process)
            cause_crash(f"http://127.0.0.1:{port}")
        finally:
            process.kill()
        return process.stdout.read()


def request_status(url, **headers):
    response = requests.get(url, headers=headers, allow_redirects=False, timeout=TIMEOUT_SECONDS)
    return response.status_code


def test_deployment_check_has_no_warning():
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]

    result = subprocess.run(command, env=ENVIRONMENT, cwd=BASE_DIR, capture_output=True, text=True)

    assert result.returncode == 0, result.stderr


def test_probe_needs_neither_https_nor_an_allowed_host(api_url):
    assert request_status(f"{api_url}/health/live", Host="container") == 200


def test_api_redirects_plain_http(api_url):
    assert request_status(f"{api_url}/me") == 301


def test_api_accepts_https_forwarded_by_local_proxy(api_url):
    assert request_status(f"{api_url}/me", **{"X-Forwarded-Proto": "https"}) == 401


def test_log_has_the_exception_and_the_request(crash_log):
    error, request = map(json.loads, crash_log.splitlines())

    assert error["exception"] == "builtins.ValueError"
    assert error["stack"][-1].endswith("in raise_error")
    assert (request["method"], request["route"], request["status"]) == ("POST", "crash", 500)


@pytest.mark.parametrize("value", [PERSONAL_VALUE, "127.0.0.1"])
def test_log_has_no_input_or_client_address(crash_log, value):
    assert value not in crash_log


def test_library_message_that_quotes_an_exception_is_omitted():
    error = ValueError(PERSONAL_VALUE)
    record = logging.makeLogRecord(
        {"name": "celery.app.trace", "msg": f"Raised {error}", "exc_info": (None, error, None)}
    )

    assert PERSONAL_VALUE not in JsonFormatter().format(record)
