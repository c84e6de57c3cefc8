"""Identity tokens signed with keys generated for the test run."""

import time

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

KEY_ID = "provider-key"
PROVIDER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())

# Arguments of `sign_token` that every provider's verifier must refuse.
INVALID_TOKEN_ARGUMENTS = {
    "wrong_audience": {"aud": "another-app"},
    "wrong_issuer": {"iss": "https://issuer.example.com"},
    "expired": {"lifetime_seconds": -60},
    "no_expiry": {"exp": None},
    "wrong_key": {"key": OTHER_KEY},
    "unknown_key_id": {"key_id": "unknown"},
    "unsigned": {"key": None, "algorithm": "none"},
    "symmetric_algorithm": {"key": "k" * 32, "algorithm": "HS256"},
    "other_rsa_algorithm": {"algorithm": "RS512"},
}


def sign_token(
    *, key=PROVIDER_KEY, key_id=KEY_ID, algorithm="RS256", lifetime_seconds=600, **claims
):
    """A claim set to None is left out."""
    now = int(time.time())
    claims = {"iat": now - 120, "exp": now + lifetime_seconds} | claims
    payload = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(payload, signing_key, algorithm, headers={"kid": key_id})


def export_key_set():
    key = jwt.algorithms.RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
    return {"keys": [key | {"kid": KEY_ID, "use": "sig", "alg": "RS256"}]}


def export_certificates():
    pem = PROVIDER_KEY.public_key().public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return {KEY_ID: pem.decode()}


def export_apple_client_key():
    return APPLE_CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
