"""Backs up a seeded server as docs/deployment.md describes, and restores it on an empty one.

Run `python -m reliability.backup_restore`. It starts and stops servers of its own.
"""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from dev.sandbox import Environment, create_environment, run_api, run_worker
from dev.services import run_postgres, run_redis
from reliability.checks import Checks, run_checks
from reliability.client import Client, sign_in
from reliability.receipts import is_receipt_readable, wait_for_receipts

BACKUP_COMMANDS = """
pg_dump --format=custom --file=database.dump "$DATABASE_URL"
tar -czf media.tar.gz -C "${MEDIA_ROOT:-var/media}" .
"""
RESTORE_COMMANDS = """
pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" database.dump
mkdir -p "${MEDIA_ROOT:-var/media}" && tar -xzf media.tar.gz -C "${MEDIA_ROOT:-var/media}"
"""


def run_commands(commands: str, environment: Environment, backup_directory: str) -> None:
    subprocess.run(["sh", "-ec", commands], env=environment, cwd=backup_directory, check=True)


def fetch_snapshot(client: Client, class_path: str) -> dict[str, Any]:
    handovers = client.fetch_all_pages(f"{class_path}/handovers")
    expenses = client.fetch_all_pages(f"{class_path}/expenses")
    files = [row["receiptFile"] for row in handovers if row["receiptFile"]]
    for expense in expenses:
        files += client.fetch_json("GET", f"{class_path}/expenses/{expense['id']}")["attachments"]
    return {
        "balance": client.fetch_json("GET", f"{class_path}/balance"),
        "credits": client.fetch_json("GET", f"{class_path}/credits"),
        "dues": client.fetch_json("GET", f"{class_path}/dues"),
        "expenses": expenses,
        "handovers": handovers,
        "files": [client.send("GET", f"/files/{file['fileKey']}").content for file in files],
    }


def compare_restored_server(checks: Checks, backup_directory: str, redis_url: str) -> None:
    with (
        run_postgres() as postgres,
        create_environment(DATABASE_URL=postgres.url, REDIS_URL=redis_url) as environment,
        run_worker(environment),
        run_api(environment) as url,
    ):
        client = sign_in(url, "treasurer")
        class_path = f"/classes/{client.fetch_class_id()}"
        wait_for_receipts(client, class_path)
        original = fetch_snapshot(client, class_path)
        run_commands(BACKUP_COMMANDS, environment, backup_directory)

    # The original database and files are gone by now.
    with run_postgres() as postgres:
        media_directory = str(Path(backup_directory, "restored"))
        environment = environment | {"DATABASE_URL": postgres.url, "MEDIA_ROOT": media_directory}
        run_commands(RESTORE_COMMANDS, environment, backup_directory)
        with run_api(environment) as url:
            client = Client(url, client.headers)
            restored = fetch_snapshot(client, class_path)
            for name in original:
                checks.expect_equal(f"same {name}", restored[name] == original[name], True)
            receipts = [row for row in restored["handovers"] if row["receiptFile"]]
            checks.expect_equal(
                f"{len(receipts)} receipts open, among {len(restored['files'])} files",
                {is_receipt_readable(client, row) for row in receipts},
                {True},
            )


def check_backup_restore(checks: Checks) -> None:
    with TemporaryDirectory() as directory, run_redis() as redis:
        compare_restored_server(checks, directory, redis.url)


if __name__ == "__main__":
    run_checks(check_backup_restore)
