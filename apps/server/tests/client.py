from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from skarbik.accounts.tokens import issue_token


def create_client(member=None, *, language="en"):
    """Return a client signed in as `member`, a Membership or a User, or else an anonymous one."""
    headers = {"Accept-Language": language}
    if member is not None:
        headers["Authorization"] = f"Bearer {issue_token(user=getattr(member, 'user', member))}"
    return APIClient(headers=headers)


def run_concurrently(calls):
    """Start each of `calls` at one moment, on its own connection, and return their results."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        try:
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
