import gzip
import json
import os

import pytest
import requests

from dev.sandbox import run_api
from dev.services import wait_until
from tests.deployment.clients import TIMEOUT_SECONDS
from tests.deployment.services import run_recording_server
from tests.deployment.test_production_settings import REQUIRED_VARIABLES

PERSONAL_VALUE = "Kowalska"


@pytest.fixture(scope="module")
def sentry():
    with run_recording_server() as server:
        yield server


@pytest.fixture(scope="module")
def api_url(sentry):
    variables = {
        "DJANGO_SETTINGS_MODULE": "tests.deployment.settings_crash",
        "SENTRY_DSN": f"http://key@{sentry.address}/1",
    }
    with run_api(os.environ | REQUIRED_VARIABLES | variables) as url:
        yield url


def cause_crash(api_url):
    return requests.post(
        f"{api_url}/crash",
        params={"name": PERSONAL_VALUE},
        json={"name": PERSONAL_VALUE},
        headers={"Authorization": f"Bearer {PERSONAL_VALUE}", "User-Agent": PERSONAL_VALUE},
        cookies={"name": PERSONAL_VALUE},
        timeout=TIMEOUT_SECONDS,
    )


def list_events(sentry):
    envelopes = [gzip.decompress(body) for body in sentry.bodies_by_status.get(200, [])]
    items = [json.loads(line) for envelope in envelopes for line in envelope.splitlines()]
    return [item for item in items if "exception" in item]


def test_crash_report_has_stack_trace_and_no_personal_data(sentry, api_url):
    sentry.status = 200
    cause_crash(api_url)
    wait_until(lambda: list_events(sentry))

    event = list_events(sentry)[0]

    [exception] = event["exception"]["values"]
    assert exception["stacktrace"]["frames"][-1]["function"] == "raise_error"
    assert PERSONAL_VALUE not in json.dumps(event)
    assert "REMOTE_ADDR" not in json.dumps(event)
    assert not event.get("user")


def test_server_keeps_answering_while_sentry_is_down(sentry, api_url):
    sentry.status = 503
    cause_crash(api_url)
    wait_until(lambda: 503 in sentry.bodies_by_status)

    assert requests.get(f"{api_url}/unknown", timeout=TIMEOUT_SECONDS).status_code == 404
