"""Routes for probes. They are outside the app's API, and need no token, HTTPS or known host."""

import redis
from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

REDIS_TIMEOUT_SECONDS = 1


@require_safe
def get_liveness(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"live": True})


@require_safe
def get_readiness(request: HttpRequest) -> JsonResponse:
    """Answer 503 without the database. Redis is only reported, since the API works without it."""
    services = {"database": is_database_reachable(), "redis": is_redis_reachable()}
    return JsonResponse(services, status=200 if services["database"] else 503)


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=None,
        ) as client:
            client.ping()
    except redis.RedisError:
        return False
    return True
