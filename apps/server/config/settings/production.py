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

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
