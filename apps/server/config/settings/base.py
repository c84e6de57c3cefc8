"""Settings that every environment shares. Secrets belong to `production`."""

from pathlib import Path
from typing import Any

import environ
from boto3.s3.transfer import TransferConfig
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

from config.settings.api import *

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()


def get_required(name: str) -> str:
    value: str = env.str(name, default="", multiline=True).strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "skarbik.common",
    "skarbik.accounts",
    "skarbik.classes",
    "skarbik.files",
    "skarbik.notifications",
    "skarbik.billing",
    "skarbik.reminders",
    "skarbik.handovers",
    "skarbik.events",
    "skarbik.board",
    "skarbik.expenses",
    "skarbik.statements",
    "skarbik.reports",
    "skarbik.workflows",
    "skarbik.api",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "pl"
LANGUAGES = [("pl", "Polski"), ("en", "English")]
TIME_ZONE = "Europe/Warsaw"

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **env.db_url_config(get_required("DATABASE_URL")),
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": 10,
    # Seconds that a request waits for a connection before it fails.
    "timeout": 10,
    # The delay between reconnections doubles. Starting over keeps it short in a long outage.
    "reconnect_timeout": 5,
}

REDIS_URL = get_required("REDIS_URL")
# Deployments that share one Redis have separate key spaces, named after their databases.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_timeout": 1,
    "socket_connect_timeout": 1,
    # Without this, publishing retries the connection for six seconds inside the request.
    "max_retries": 0,
}
# By default a worker exits after 100 failed reconnections.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    "delete-expired-tokens": {
        "task": "skarbik.accounts.tasks.delete_expired_tokens",
        "schedule": 24 * 60 * 60,
    },
    "delete-expired-throttle-counters": {
        "task": "skarbik.api.tasks.delete_expired_throttle_counters",
        "schedule": 60 * 60,
    },
    "delete-orphaned-files": {
        "task": "skarbik.files.tasks.delete_orphaned_files",
        "schedule": 60 * 60,
    },
    "enqueue-pending-receipts": {
        "task": "skarbik.handovers.tasks.enqueue_pending_receipts",
        "schedule": 60,
    },
    "send-pending-deliveries": {
        "task": "skarbik.notifications.tasks.send_pending_deliveries",
        "schedule": 60,
    },
    "send-deadline-reminders": {
        "task": "skarbik.reminders.tasks.send_deadline_reminders",
        # Daytime only, so that no phone rings at midnight.
        "schedule": crontab(minute=0, hour="9-20"),
    },
    "delete-old-notifications": {
        "task": "skarbik.notifications.tasks.delete_old_notifications",
        "schedule": 24 * 60 * 60,
    },
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
CLASS_STORAGE_QUOTA_MB = env.int("CLASS_STORAGE_QUOTA_MB", default=2048)
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
}
if bucket_name := env.str("S3_BUCKET", default=""):
    # boto3 reads AWS_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY and AWS_DEFAULT_REGION itself.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            # Larger downloads are spooled to disk instead of memory.
            "max_memory_size": 1024 * 1024,
            # Each download thread would buffer a part of its own.
            "transfer_config": TransferConfig(use_threads=False),
        },
    }

PUSH_GATEWAY = "skarbik.notifications.gorush.GorushGateway"
PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", default="")

EMAIL_TIMEOUT = 10

IDENTITY_VERIFIERS = {
    "apple": "skarbik.accounts.identity.apple.verify_apple_credential",
    "google": "skarbik.accounts.identity.google.verify_google_credential",
}
GOOGLE_CLIENT_IDS: list[str] = []
APPLE_CLIENT_ID = ""
APPLE_TEAM_ID = ""
APPLE_KEY_ID = ""
APPLE_PRIVATE_KEY = ""

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"level": "ERROR"}},
}
