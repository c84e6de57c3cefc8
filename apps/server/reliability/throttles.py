"""Exhausts each rate limit, alternating between two API processes.

Run `python -m reliability.throttles`.
"""

from collections.abc import Iterable
from itertools import cycle, islice
from typing import Any

from dev.sandbox import create_environment, run_api
from reliability.checks import Checks
from reliability.client import Client, sign_in

MAX_REQUEST_COUNT = 1000


def count_allowed_requests(clients: Iterable[Client], path: str, body: dict[str, Any]) -> int:
    for index, client in enumerate(islice(cycle(clients), MAX_REQUEST_COUNT)):
        if client.send("POST", path, json=body).status_code == 429:
            return index
    return MAX_REQUEST_COUNT


def check_throttles(checks: Checks, urls: list[str]) -> None:
    treasurer = sign_in(urls[0], "treasurer")
    clients = [Client(url, treasurer.headers) for url in urls]
    invitations_path = f"/classes/{treasurer.fetch_class_id()}/invitations"
    invitation_id = treasurer.fetch_json("GET", invitations_path)[0]["id"]

    # A refused attempt counts too, so the bodies need not be valid.
    limits = [
        # The treasurer's sign-in was the first of 300, and all must be sent within a minute.
        ("sign-ins", "/auth/google", {}, 299),
        ("invitation code attempts", "/invitations/preview", {"code": "AAAAAAAA"}, 30),
        ("uploads", "/files", {}, 300),
        ("invitation mails", f"{invitations_path}/{invitation_id}/mail", {}, 100),
    ]
    for name, path, body, expected_count in limits:
        allowed_count = count_allowed_requests(clients, path, body)
        checks.expect_equal(f"{name} stop after {expected_count}", allowed_count, expected_count)


if __name__ == "__main__":
    results = Checks()
    with (
        create_environment() as environment,
        run_api(environment) as first_url,
        run_api(environment) as second_url,
    ):
        check_throttles(results, [first_url, second_url])
    results.exit_on_failure()
