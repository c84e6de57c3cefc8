"""Clients of a server that runs in another process."""

import json
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from queue import Queue
from threading import Thread
from uuid import uuid4

import requests

from tests.factories import BANK_ACCOUNT, get_day

TIMEOUT_SECONDS = 60
SOCKET_SCRIPT = Path(__file__).with_name("socket_client.mjs")


@dataclass
class Session:
    url: str
    token: str = ""

    def request(self, method, path, data=None):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        response = requests.request(
            method, self.url + path, json=data, headers=headers, timeout=TIMEOUT_SECONDS
        )
        assert response.ok, response.text
        return response.json() if response.content else None


def sign_in(url):
    credential = {"identityToken": f"test-login:{uuid4()}:Name"}
    return Session(url, Session(url).request("POST", "/auth/google", credential)["token"])


class RemoteClass:
    """A new class with one child, created through the API."""

    def __init__(self, url):
        self.treasurer = sign_in(url)
        self.id = str(uuid4())
        self.child_id = str(uuid4())
        self.path = f"/classes/{self.id}"
        values = {
            "id": self.id,
            "school": "SP 12",
            "label": "3B",
            "schoolYear": "2026/27",
            "startingBudget": 0,
            "bankAccount": BANK_ACCOUNT,
            "accountHolder": "Anna Nowak",
            "children": [{"id": self.child_id, "name": "Antoni Bąk"}],
        }
        self.treasurer.request("POST", "/classes", values)

    def add_member(self, role):
        self.treasurer.request("POST", f"{self.path}/invitations", {"role": role})
        code = self.treasurer.request("GET", f"{self.path}/invitations")[0]["code"]
        child_ids = [self.child_id] if role == "parent" else []
        member = sign_in(self.treasurer.url)
        member.request("POST", "/invitations/accept", {"code": code, "childIds": child_ids})
        return member

    def create_due(self):
        deadline = get_day(30).isoformat()
        values = {
            "title": "Trip",
            "amountPerChild": 60_00,
            "deadline": deadline,
            "mode": "all",
            "installments": [{"amount": 60_00, "dueDate": deadline}],
        }
        self.treasurer.request("POST", f"{self.path}/dues", values)


@contextmanager
def open_socket(url, token):
    """Run socket.io-client in Node, and yield a function that returns its next event."""
    events = Queue()

    def read_events():
        for line in process.stdout:
            events.put(tuple(json.loads(line)))

    with subprocess.Popen(["node", SOCKET_SCRIPT, url, token], stdout=subprocess.PIPE) as process:
        reader = Thread(target=read_events)
        reader.start()
        try:
            yield lambda: events.get(timeout=TIMEOUT_SECONDS)
        finally:
            process.kill()
            reader.join()


@contextmanager
def connect_socket(url, session):
    with open_socket(url, session.token) as receive_event:
        assert receive_event() == ("connect", None)
        yield receive_event
