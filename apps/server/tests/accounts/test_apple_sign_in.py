from functools import partial
from json import JSONDecodeError
from unittest.mock import Mock
from urllib.parse import parse_qsl

import jwt
import pytest
import requests

from skarbik.accounts.identity import apple
from skarbik.accounts.models import User
from tests.accounts.identity_tokens import (
    APPLE_CLIENT_KEY,
    INVALID_TOKEN_ARGUMENTS,
    export_key_set,
    sign_token,
)
from tests.client import create_client

TOKEN_URL = "https://appleid.apple.com/auth/token"
CLAIMS = {
    "iss": "https://appleid.apple.com",
    "aud": "pl.skarbik.app",
    "sub": "apple-subject",
    "nonce": "nonce",
    "email": "anna@example.com",
    "email_verified": True,
}


@pytest.fixture(autouse=True)
def fetch_keys(monkeypatch, provider_http):
    key_client = jwt.PyJWKClient(apple.apple_key_client.uri)
    key_client.fetch_data = Mock(return_value=export_key_set())
    verifier = partial(apple.verify_apple_credential, key_client=key_client)
    monkeypatch.setattr(apple, "verify_apple_credential", verifier)
    return key_client.fetch_data


def sign_in(token_arguments=None, **body):
    token = sign_token(**CLAIMS | (token_arguments or {}))
    return create_client().post("/auth/apple", {"identityToken": token, "nonce": "nonce"} | body)


def test_valid_token_starts_a_session():
    token = sign_in(displayName="Anna Nowak").json()["token"]

    user = create_client().get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["displayName"], user["email"], user["authProvider"]) == (
        "Anna Nowak",
        "anna@example.com",
        "apple",
    )


@pytest.mark.parametrize("arguments", INVALID_TOKEN_ARGUMENTS.values(), ids=INVALID_TOKEN_ARGUMENTS)
def test_invalid_token_is_refused(arguments):
    response = sign_in(arguments)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")
    assert not User.objects.exists()


@pytest.mark.parametrize("nonce", ["another-nonce", None])
def test_token_without_the_request_nonce_is_refused(nonce):
    assert sign_in({"nonce": nonce}).status_code == 401


@pytest.mark.parametrize("token", ["text", "a.b.c", "żółć.ą.ę"])
def test_malformed_token_is_refused(token):
    assert sign_in(identityToken=token).status_code == 401


def test_token_expired_within_clock_skew_is_accepted():
    assert sign_in({"lifetime_seconds": -1}).status_code == 200


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "anna@example.com"), ("true", "anna@example.com"), (False, ""), ("false", "")],
)
def test_only_a_verified_email_is_stored(email_verified, expected_email):
    assert sign_in({"email_verified": email_verified}).json()["user"]["email"] == expected_email


def test_name_from_the_first_sign_in_is_kept():
    sign_in(displayName="Anna Nowak")

    assert sign_in().json()["user"]["displayName"] == "Anna Nowak"


def test_same_email_with_another_subject_is_another_user():
    sign_in()
    sign_in({"sub": "another-subject"})

    assert User.objects.count() == 2


def test_keys_are_fetched_once_for_two_sign_ins(fetch_keys):
    sign_in()
    sign_in()

    assert fetch_keys.call_count == 1


@pytest.mark.parametrize(
    "error",
    [
        jwt.PyJWKClientConnectionError("timeout"),
        ConnectionResetError(),
        JSONDecodeError("Expecting value", "<html>", 0),
    ],
    ids=["timeout", "connection_reset", "invalid_response"],
)
def test_failing_key_endpoint_gives_503(fetch_keys, error):
    fetch_keys.side_effect = error

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_authorization_code_is_exchanged_for_a_refresh_token(provider_http):
    provider_http.post(TOKEN_URL, json={"refresh_token": "refresh"})

    sign_in(authorizationCode="code")

    fields = dict(parse_qsl(provider_http.calls[0].request.body))
    assert (fields["grant_type"], fields["code"]) == ("authorization_code", "code")
    assert User.objects.get().apple_refresh_token == "refresh"


def test_client_secret_is_signed_with_the_team_key(provider_http):
    provider_http.post(TOKEN_URL, json={"refresh_token": "refresh"})

    sign_in(authorizationCode="code")

    secret = dict(parse_qsl(provider_http.calls[0].request.body))["client_secret"]
    key = jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256")
    claims = jwt.decode(secret, key, ["ES256"], audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM", "pl.skarbik.app")
    assert jwt.get_unverified_header(secret)["kid"] == "client-key"


@pytest.mark.parametrize(
    "failure",
    [{"status": 400}, {"body": requests.ConnectTimeout()}, {"body": "<html>"}],
    ids=["refused", "timeout", "invalid_response"],
)
def test_failed_exchange_signs_in_and_keeps_the_stored_refresh_token(provider_http, failure):
    provider_http.post(TOKEN_URL, json={"refresh_token": "refresh"})
    sign_in(authorizationCode="first-code")
    provider_http.replace("POST", TOKEN_URL, **failure)

    response = sign_in(authorizationCode="second-code")

    assert response.status_code == 200
    assert User.objects.get().apple_refresh_token == "refresh"
