import pytest
import responses

from config.settings import base
from tests.accounts.identity_tokens import export_apple_client_key


@pytest.fixture
def provider_http(settings, db):
    """Selects the production verifiers, and answers their `requests` calls in-process."""
    settings.IDENTITY_VERIFIERS = base.IDENTITY_VERIFIERS
    settings.GOOGLE_CLIENT_IDS = ["ios-client", "web-client"]
    settings.APPLE_CLIENT_ID = "pl.skarbik.app"
    settings.APPLE_TEAM_ID = "TEAM"
    settings.APPLE_KEY_ID = "client-key"
    settings.APPLE_PRIVATE_KEY = export_apple_client_key()
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
