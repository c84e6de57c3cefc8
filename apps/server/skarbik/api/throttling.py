"""Rate limits. They count in the database, so they hold across processes and without Redis."""

from datetime import datetime, timedelta
from typing import Any

from django.db import connection
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from skarbik.api.models import ThrottleCounter

# One statement, so that concurrent requests cannot read the same count.
INCREMENT_QUERY = """
    INSERT INTO api_throttlecounter AS counter (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE
            WHEN counter.expires_at > %(now)s AND counter.expires_at < %(max_expires_at)s
            THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN counter.expires_at > %(now)s AND counter.expires_at < %(max_expires_at)s
            THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING request_count
"""


def increment_counter(key: str, *, window: timedelta) -> int:
    """Return the number of requests in the window of `key`, which its first request opens."""
    now = timezone.now()
    parameters: dict[str, str | datetime] = {
        "key": key,
        "now": now,
        "expires_at": now + window,
        # A later expiry means that the clock was set back. The margin covers concurrent requests.
        "max_expires_at": now + 2 * window,
    }
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_QUERY, parameters)
        return int(cursor.fetchone()[0])


class AtomicRateThrottle(ScopedRateThrottle):
    """Keeps DRF's scopes, rates and keys. DRF's own count is a read and then a write."""

    def allow_request(self, request: Request, view: Any) -> bool:
        self.scope = view.throttle_scope
        max_count, window_seconds = self.parse_rate(self.get_rate())
        assert max_count is not None
        assert window_seconds is not None
        self.key = str(self.get_cache_key(request, view))
        return increment_counter(self.key, window=timedelta(seconds=window_seconds)) <= max_count

    def wait(self) -> float:
        """Return the seconds for the Retry-After header."""
        counter = ThrottleCounter.objects.filter(key=self.key).first()
        return max((counter.expires_at - timezone.now()).total_seconds(), 1) if counter else 1
