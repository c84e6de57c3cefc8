"""A loopback HTTP service that a test can make fail."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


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
