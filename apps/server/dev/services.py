"""Private PostgreSQL and Redis servers on free loopback ports, which their owner may take down."""

import os
import shutil
import subprocess
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.sandbox import get_free_port, wait_for_port

WAIT_TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object], *, timeout: float = WAIT_TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__name__} is still false after {timeout} s")
        time.sleep(0.1)


class PrivateRedis:
    """Keeps nothing on disk, so a restart loses every queued job."""

    def __init__(self) -> None:
        self.port = get_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self) -> None:
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_for_port(self.port, self.process)

    def stop(self) -> None:
        self.process.kill()
        self.process.wait()


class PrivatePostgres:
    def __init__(self, data_directory: str) -> None:
        self.data_directory = data_directory
        self.port = get_free_port()
        self.url = f"postgres://postgres@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None

    def initialize(self) -> None:
        if self.user:
            shutil.chown(self.data_directory, self.user)
        self.run_program("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8")

    def start(self) -> None:
        options = f"-h 127.0.0.1 -p {self.port} -k {self.data_directory}"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop(self) -> None:
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        if Path(self.data_directory, "postmaster.pid").exists():
            self.run_program("pg_ctl", "stop", "--mode=immediate")

    def run_program(self, name: str, *arguments: str) -> None:
        program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [Path(program_directory, name), f"--pgdata={self.data_directory}", *arguments],
            user=self.user,
            cwd=self.data_directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def run_redis() -> Iterator[PrivateRedis]:
    server = PrivateRedis()
    server.start()
    try:
        yield server
    finally:
        server.stop()


@contextmanager
def run_postgres() -> Iterator[PrivatePostgres]:
    with TemporaryDirectory() as data_directory:
        server = PrivatePostgres(data_directory)
        server.initialize()
        server.start()
        try:
            yield server
        finally:
            server.stop()
