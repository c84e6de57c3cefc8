"""Loopback services that a test can take down."""

import subprocess
import time
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from dev.sandbox import get_free_port, wait_for_port
from tests.deployment.clients import TIMEOUT_SECONDS


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


class PrivateRedis:
    def __init__(self):
        self.port = get_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_for_port(self.port, self.process)

    def stop(self):
        self.process.kill()
        self.process.wait()


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        status = self.server.status
        self.server.bodies_by_status.setdefault(status, []).append(body)
        self.send_response(status)
        self.send_header("Content-Length", "0")
        self.end_headers()


@contextmanager
def run_recording_server():
    """Yield a server that answers each POST with its `status`, and records the body under it."""
    with HTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.status = 200
        server.bodies_by_status = {}
        server.address = f"127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever).start()
        try:
            yield server
        finally:
            server.shutdown()
