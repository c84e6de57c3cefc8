from dataclasses import dataclass, field
from typing import Any

import requests

TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Client:
    url: str
    headers: dict[str, str] = field(default_factory=dict)

    def send(self, method: str, path: str, **options: Any) -> requests.Response:
        headers = {"Accept-Language": "en"} | self.headers | options.pop("headers", {})
        return requests.request(
            method,
            self.url + path,
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )

    def fetch_json(self, method: str, path: str, **options: Any) -> Any:
        response = self.send(method, path, **options)
        if not response.ok:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json()

    def fetch_all_pages(self, path: str) -> list[Any]:
        page = self.fetch_json("GET", path)
        rows: list[Any] = page["results"]
        while cursor := page["nextCursor"]:
            page = self.fetch_json("GET", path, params={"cursor": cursor})
            rows += page["results"]
        return rows

    def fetch_class_id(self) -> str:
        return str(self.fetch_json("GET", "/classes")[0]["id"])


def sign_in(url: str, subject: str) -> Client:
    """`dev.seed.people` lists the subjects that have a class."""
    credential = {"identityToken": f"test-login:{subject}:{subject}"}
    session = Client(url).fetch_json("POST", "/auth/google", json=credential)
    return Client(url, {"Authorization": f"Bearer {session['token']}"})
