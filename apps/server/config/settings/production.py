"""The default settings. A missing or empty secret stops the server at start-up."""

from config.sentry import configure_sentry
from config.settings.base import *


def get_required_list(name: str) -> list[str]:
    return get_required(name).replace(",", " ").split()


SECRET_KEY = get_required("SECRET_KEY")
ALLOWED_HOSTS = get_required_list("ALLOWED_HOSTS")

GOOGLE_CLIENT_IDS = get_required_list("GOOGLE_CLIENT_IDS")
APPLE_CLIENT_ID = get_required("APPLE_CLIENT_ID")
APPLE_TEAM_ID = get_required("APPLE_TEAM_ID")
APPLE_KEY_ID = get_required("APPLE_KEY_ID")
APPLE_PRIVATE_KEY = get_required("APPLE_PRIVATE_KEY")

vars().update(env.email_url_config(get_required("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required("EMAIL_SENDER")

if sentry_dsn := env.str("SENTRY_DSN", default=""):
    configure_sentry(sentry_dsn)

MIDDLEWARE = [
    "config.logs.log_requests",
    *MIDDLEWARE,
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# W003 asks for CSRF middleware. The API reads no cookie, so a forged request has no credential.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "config.logs.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"level": "ERROR"},
        "skarbik": {"level": env.str("LOG_LEVEL", default="INFO")},
        "uvicorn": {"propagate": True},
        # At INFO, these two log the client's address and the query string.
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
