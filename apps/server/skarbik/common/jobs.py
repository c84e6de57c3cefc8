import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[..., Any]", *args: Any) -> None:
    """Publish `task` once the transaction commits.

    An unreachable broker must not fail a committed write, so the caller stores its pending work
    as rows that a periodic scan publishes again.
    """

    def publish_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.warning("Broker unreachable; task %s is left to the periodic scan", task.name)

    transaction.on_commit(publish_task)
