"""A disposable API server and worker, with their own database, files, port and Redis keys.

`python -m dev.sandbox` prints the server's URL, and stops when its standard input closes.
"""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

import redis

from dev.database import drop_database, get_database_name
from dev.settings import BASE_DIR

STARTUP_TIMEOUT_SECONDS = 90

Environment = dict[str, str]


@contextmanager
def create_environment(**overrides: str) -> Iterator[Environment]:
    """Yield the variables of a new, seeded database. `overrides` can name other servers."""
    variables = os.environ | overrides
    name = f"skarbik_sandbox_{secrets.token_hex(4)}"
    database_url = urlsplit(variables["DATABASE_URL"])._replace(path=f"/{name}").geturl()
    with TemporaryDirectory() as media_directory:
        environment = variables | {
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DATABASE_URL": database_url,
            "MEDIA_ROOT": media_directory,
        }
        try:
            command = [sys.executable, "-m", "dev.prepare"]
            subprocess.run(command, env=environment, cwd=BASE_DIR, stdout=sys.stderr, check=True)
            yield environment
        finally:
            drop_database(database_url)
            delete_redis_keys(
                redis_url=variables["REDIS_URL"], prefix=get_database_name(database_url)
            )


def delete_redis_keys(*, redis_url: str, prefix: str) -> None:
    with redis.Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)


@contextmanager
def run_module(arguments: list[str], environment: Environment) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", *arguments]
    process = subprocess.Popen(
        command, env=environment, cwd=BASE_DIR, stdin=subprocess.DEVNULL, stdout=sys.stderr
    )
    try:
        yield process
    finally:
        process.kill()
        process.wait()


def get_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.1)
    raise RuntimeError(f"No server is listening on port {port}; exit code: {process.poll()}")


@contextmanager
def run_api_process(environment: Environment, port: int) -> Iterator[subprocess.Popen[bytes]]:
    arguments = ["uvicorn", "config.asgi:application", f"--port={port}", "--lifespan=off"]
    # A slow client could otherwise reuse a connection just as the server closes it.
    arguments += ["--log-level=warning", "--timeout-keep-alive=600"]
    with run_module(arguments, environment) as process:
        wait_for_port(port, process)
        yield process


@contextmanager
def run_api(environment: Environment) -> Iterator[str]:
    """Yield the URL of a new uvicorn process."""
    port = get_free_port()
    with run_api_process(environment, port):
        yield f"http://127.0.0.1:{port}"


@contextmanager
def run_worker(environment: Environment) -> Iterator[None]:
    arguments = ["celery", "--quiet", "--app=config", "worker", "--pool=solo"]
    with run_module(arguments, environment):
        yield


if __name__ == "__main__":
    with ExitStack() as stack:
        sandbox_environment = stack.enter_context(create_environment())
        stack.enter_context(run_worker(sandbox_environment))
        print(stack.enter_context(run_api(sandbox_environment)), flush=True)
        sys.stdin.read()
