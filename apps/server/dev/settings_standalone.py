"""The same routes with no PostgreSQL or Redis. SQLite has no row locks, so this is for demos."""

from dev.settings import *

DATABASES = {
    "default": {
        "ENGINE": "dev.sqlite",
        # The memdb VFS shares one database between threads while any connection is open.
        "NAME": "file:/skarbik?vfs=memdb",
        "OPTIONS": {"transaction_mode": "IMMEDIATE", "timeout": 20},
    }
}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
