"""Kills the API, the worker, PostgreSQL and Redis while clients record cash handovers.

Run `python -m reliability.crash_recovery`. It starts and stops servers of its own.
"""

import time
from collections import Counter
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, ExitStack, contextmanager, suppress
from datetime import datetime
from functools import partial
from tempfile import TemporaryDirectory
from threading import Event
from typing import Any, Protocol
from uuid import uuid4
from zoneinfo import ZoneInfo

import requests

from dev.sandbox import create_environment, get_free_port, run_api_process, run_module, run_worker
from dev.services import run_postgres, run_redis, wait_until
from dev.settings import TIME_ZONE
from reliability.checks import Checks, run_checks
from reliability.client import Client, sign_in
from reliability.receipts import is_receipt_readable, wait_for_receipts

CLIENT_COUNT = 4
ROUND_COUNT = 2
AMOUNT = 1_00
WRITE_INTERVAL_SECONDS = 0.1
OUTAGE_SECONDS = 3
# A service counts as recovered once this many more writes are acknowledged.
RECOVERY_WRITE_COUNT = 12


class Service(Protocol):
    def start(self) -> None: ...
    def stop(self) -> None: ...


class RestartableProcess:
    """`stop` sends SIGKILL, and `start` stands in for the process manager."""

    def __init__(self, run_process: Callable[[], AbstractContextManager[object]]) -> None:
        self.run_process = run_process
        self.stack = ExitStack()

    def start(self) -> None:
        self.stack.enter_context(self.run_process())

    def stop(self) -> None:
        self.stack.close()


@contextmanager
def run_cluster(port: int) -> Iterator[dict[str, Service]]:
    with ExitStack() as stack:
        postgres = stack.enter_context(run_postgres())
        redis = stack.enter_context(run_redis())
        environment = stack.enter_context(
            create_environment(DATABASE_URL=postgres.url, REDIS_URL=redis.url)
        )
        schedule_path = f"{stack.enter_context(TemporaryDirectory())}/beat"
        beat_arguments = ["celery", "--quiet", "--app=config", "beat", "--schedule", schedule_path]
        stack.enter_context(run_module(beat_arguments, environment))
        worker = RestartableProcess(partial(run_worker, environment))
        api = RestartableProcess(partial(run_api_process, environment, port))
        for process in (worker, api):
            stack.callback(process.stop)
            process.start()
        yield {"API": api, "worker": worker, "PostgreSQL": postgres, "Redis": redis}


class Load:
    """Clients that retry each write with its idempotency key, as the app's offline queue does."""

    def __init__(self, client: Client, class_path: str) -> None:
        self.client = client
        self.class_path = class_path
        self.child_id = client.fetch_json("GET", f"{class_path}/children")[0]["id"]
        self.acknowledged_ids: list[str] = []
        self.status_counts: Counter[str] = Counter()
        self.stop_event = Event()

    @contextmanager
    def run_clients(self) -> Iterator[None]:
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            futures = [executor.submit(self.write_until_stopped) for _ in range(CLIENT_COUNT)]
            try:
                yield
            finally:
                self.stop_event.set()
        for future in futures:
            future.result()

    def write_until_stopped(self) -> None:
        while not self.stop_event.wait(WRITE_INTERVAL_SECONDS):
            # The body has no id, so only the idempotency key can prevent a duplicate.
            body = {
                "payments": [{"childId": self.child_id, "installmentIds": [], "amount": AMOUNT}],
                "date": datetime.now(ZoneInfo(TIME_ZONE)).date().isoformat(),
                "giverName": "Tomasz Bąk",
            }
            self.send_until_acknowledged(body, str(uuid4()))

    def send_until_acknowledged(self, body: dict[str, Any], key: str) -> None:
        wait_until(lambda: self.send_handover(body, key))

    def send_handover(self, body: dict[str, Any], key: str) -> bool:
        """Return whether the server acknowledged the write."""
        with suppress(requests.RequestException):
            response = self.client.send(
                "POST", f"{self.class_path}/handovers", json=body, headers={"Idempotency-Key": key}
            )
            self.status_counts[str(response.status_code)] += 1
            if response.ok:
                self.acknowledged_ids.append(response.json()["id"])
            return response.ok
        self.status_counts["no response"] += 1
        return False

    def wait_for_writes(self) -> None:
        expected_count = len(self.acknowledged_ids) + RECOVERY_WRITE_COUNT
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)


def interrupt_service(name: str, service: Service, load: Load) -> None:
    service.stop()
    time.sleep(OUTAGE_SECONDS)
    start_time = time.monotonic()
    service.start()
    load.wait_for_writes()
    print(f"Killed {name}: writes flow {time.monotonic() - start_time:.1f} s after its restart")


def count_receipt_gaps(handovers: list[Any]) -> int:
    """Count the receipts whose number, such as K/2027/0007, is not their rank in its year."""
    counts_by_year: Counter[str] = Counter()
    gap_count = 0
    for number in sorted(row["receiptNumber"] for row in handovers if row["receiptNumber"]):
        _, year, sequence = number.split("/")
        counts_by_year[year] += 1
        gap_count += int(sequence) != counts_by_year[year]
    return gap_count


def check_crash_recovery(checks: Checks) -> None:
    port = get_free_port()
    with run_cluster(port) as services:
        client = sign_in(f"http://127.0.0.1:{port}", "treasurer")
        class_path = f"/classes/{client.fetch_class_id()}"
        seeded_ids = {row["id"] for row in client.fetch_all_pages(f"{class_path}/handovers")}
        initial_balance = client.fetch_json("GET", f"{class_path}/balance")["total"]

        load = Load(client, class_path)
        with load.run_clients():
            load.wait_for_writes()
            for name, service in list(services.items()) * ROUND_COUNT:
                interrupt_service(name, service, load)
        print(f"Responses: {dict(load.status_counts)}")

        handovers = wait_for_receipts(client, class_path)
        new_handovers = [row for row in handovers if row["id"] not in seeded_ids]
        checks.expect_equal(
            f"each of {len(load.acknowledged_ids)} acknowledged writes is stored once",
            sorted(row["id"] for row in new_handovers),
            sorted(load.acknowledged_ids),
        )
        checks.expect_equal(
            "the balance counts each write once",
            client.fetch_json("GET", f"{class_path}/balance")["total"],
            initial_balance + AMOUNT * len(load.acknowledged_ids),
        )
        checks.expect_equal("receipt numbers have no gaps", count_receipt_gaps(handovers), 0)
        checks.expect_equal(
            "every receipt opens",
            [row["id"] for row in new_handovers if not is_receipt_readable(client, row)],
            [],
        )


if __name__ == "__main__":
    run_checks(check_crash_recovery)
