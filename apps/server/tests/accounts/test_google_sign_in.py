import pytest
import requests

from skarbik.accounts.models import User
from tests.accounts.identity_tokens import INVALID_TOKEN_ARGUMENTS, export_certificates, sign_token
from tests.client import create_client

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
CLAIMS = {
    "iss": "https://accounts.google.com",
    "aud": "web-client",
    "sub": "google-subject",
    "name": "Anna Nowak",
    "email": "anna@example.com",
    "email_verified": True,
}


@pytest.fixture(autouse=True)
def _serve_certificates(provider_http):
    provider_http.get(CERTIFICATES_URL, json=export_certificates())


def sign_in(token_arguments=None, *, language="en"):
    token = sign_token(**CLAIMS | (token_arguments or {}))
    return create_client(language=language).post("/auth/google", {"identityToken": token})


@pytest.mark.parametrize("audience", ["ios-client", "web-client"])
def test_valid_token_starts_a_session(audience):
    token = sign_in({"aud": audience}).json()["token"]

    user = create_client().get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["displayName"], user["email"], user["authProvider"]) == (
        "Anna Nowak",
        "anna@example.com",
        "google",
    )


@pytest.mark.parametrize("arguments", INVALID_TOKEN_ARGUMENTS.values(), ids=INVALID_TOKEN_ARGUMENTS)
def test_invalid_token_is_refused(arguments):
    response = sign_in(arguments)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")
    assert not User.objects.exists()


@pytest.mark.parametrize("token", ["text", "a.b.c", "żółć.ą.ę", "test-login:anna:Anna"])
def test_malformed_token_is_refused(token):
    assert create_client().post("/auth/google", {"identityToken": token}).status_code == 401


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "anna@example.com"), ("true", "anna@example.com"), (False, ""), ("false", "")],
)
def test_only_a_verified_email_is_stored(email_verified, expected_email):
    assert sign_in({"email_verified": email_verified}).json()["user"]["email"] == expected_email


def test_sign_in_keeps_a_name_that_the_user_edited():
    sign_in()
    create_client(User.objects.get()).patch("/me", {"displayName": "Mama Antka"})

    assert sign_in().json()["user"]["displayName"] == "Mama Antka"


def test_long_name_is_truncated():
    assert sign_in({"name": "A" * 100}).json()["user"]["displayName"] == "A" * 70


@pytest.mark.parametrize(("header", "expected_language"), [("en-GB", "en"), ("uk", "pl")])
def test_sign_in_stores_the_request_language(header, expected_language):
    assert sign_in(language=header).json()["user"]["language"] == expected_language


@pytest.mark.parametrize(
    "failure",
    [{"status": 500}, {"body": requests.ConnectTimeout()}, {"body": "<html>"}],
    ids=["server_error", "timeout", "invalid_response"],
)
def test_failing_certificate_endpoint_gives_503(provider_http, failure):
    provider_http.replace("GET", CERTIFICATES_URL, **failure)

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_certificate_request_has_a_timeout(provider_http):
    sign_in()

    assert provider_http.calls[0].request.req_kwargs["timeout"] == 3
