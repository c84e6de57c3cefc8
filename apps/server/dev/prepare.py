"""Creates the database at DATABASE_URL if it is missing, migrates it and seeds it once."""

import os
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command

from dev.database import create_database_if_missing


def check_services() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3, retry=None).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot reach Redis. Start it, or set REDIS_URL. ({error})")
    try:
        create_database_if_missing(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({reason})")


def migrate_and_seed() -> None:
    # Models can be imported only after django.setup().
    from dev.seed import seed_once

    call_command("migrate", verbosity=0)
    seed_once()


if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    check_services()
    migrate_and_seed()
