"""Exceeds each rate limit with concurrent clients on two API processes, while Redis is down.

Run `python -m reliability.throttles`. It starts and stops a Redis of its own.
"""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from itertools import cycle, islice

from dev.sandbox import create_environment, run_api
from dev.services import run_redis
from reliability.checks import Checks, run_checks
from reliability.client import Client, sign_in

THREAD_COUNT = 16
EXCESS_REQUEST_COUNT = 50


def count_statuses(clients: list[Client], path: str, *, request_count: int) -> Counter[int]:
    """An invalid request counts toward a limit too, so the body is empty."""

    def send_request(client: Client) -> int:
        return client.send("POST", path, json={}).status_code

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return Counter(executor.map(send_request, islice(cycle(clients), request_count)))


def check_rates(checks: Checks, urls: list[str]) -> None:
    treasurer = sign_in(urls[0], "treasurer")
    clients = [Client(url, treasurer.headers) for url in urls]
    invitations_path = f"/classes/{treasurer.fetch_class_id()}/invitations"
    invitation_id = treasurer.fetch_json("GET", invitations_path)[0]["id"]

    for name, path, allowed_count, status in [
        # The treasurer's sign-in was the first of 300, and all must be sent within a minute.
        ("sign-ins", "/auth/google", 299, HTTPStatus.BAD_REQUEST),
        ("invitation code attempts", "/invitations/preview", 30, HTTPStatus.BAD_REQUEST),
        ("uploads", "/files", 300, HTTPStatus.UNSUPPORTED_MEDIA_TYPE),
        ("mails", f"{invitations_path}/{invitation_id}/mail", 100, HTTPStatus.BAD_REQUEST),
    ]:
        request_count = allowed_count + EXCESS_REQUEST_COUNT
        checks.expect_equal(
            f"exactly {allowed_count} of {request_count} {name} pass",
            count_statuses(clients, path, request_count=request_count),
            {status: allowed_count, HTTPStatus.TOO_MANY_REQUESTS: EXCESS_REQUEST_COUNT},
        )


def check_throttles(checks: Checks) -> None:
    with (
        run_redis() as redis,
        create_environment(REDIS_URL=redis.url) as environment,
        run_api(environment) as first_url,
        run_api(environment) as second_url,
    ):
        redis.stop()
        try:
            check_rates(checks, [first_url, second_url])
        finally:
            # The environment's clean-up connects to Redis.
            redis.start()


if __name__ == "__main__":
    run_checks(check_throttles)
