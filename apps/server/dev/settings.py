"""Development settings: local services by default, and test logins for Apple and Google."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/skarbik")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")

from config.settings.base import *

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"

IDENTITY_VERIFIERS = dict.fromkeys(IDENTITY_VERIFIERS, "dev.test_logins.verify_test_login")

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Skarbik <skarbik@example.com>"

if not PUSH_GATEWAY_URL:
    PUSH_GATEWAY = "dev.push.RecordingPushGateway"

# The browser preview runs on another origin. A phone needs no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["content-disposition"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
