"""Celery helpers."""

from __future__ import annotations

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

# An unresponsive broker costs a timeout per task, and one request may enqueue dozens of tasks.
_enqueue_thread = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-enqueue")


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Task[[], None]]:
    """Declare a task that Celery beat runs every `interval`."""

    def register_task(function: Callable[[], None]) -> Task[[], None]:
        task = shared_task(function)
        seconds = interval.total_seconds()
        current_app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
        return task

    return register_task


def enqueue_on_commit(task: Task[..., None], *arguments: Any) -> None:
    """Enqueue `task` after commit, best effort. A periodic task must cover a lost message."""

    def enqueue_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            logger.warning("Task %s not enqueued: the broker is unreachable.", task.name)

    transaction.on_commit(lambda: _enqueue_thread.submit(enqueue_task))
